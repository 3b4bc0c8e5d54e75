import "react-native-svg";

// Phosphor's icons are imported as source, which passes this prop.
declare module "react-native-svg" {
  interface SvgProps {
    className?: string;
  }
}

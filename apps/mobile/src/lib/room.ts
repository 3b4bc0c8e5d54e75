import { useWindowDimensions } from "react-native";

// In points at the usual text size, since larger text has the effect of a smaller screen.
const CRAMPED_BELOW = 290;
const SHORT_BELOW = 600;

/** Whether there is too little width for what usually stands side by side. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < CRAMPED_BELOW;
}

/** Whether what is docked would crowd out the content. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_BELOW;
}

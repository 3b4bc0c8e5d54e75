import { useWindowDimensions } from "react-native";

/** Narrower than the smallest phone at the usual text size. */
const CRAMPED_BELOW = 320;

/** Whether large text leaves too little width for what usually stands side by side. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < CRAMPED_BELOW;
}

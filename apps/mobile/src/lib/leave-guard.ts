import { useRef } from "react";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { goBack } from "./navigation";
import { useOverlays } from "./runtime/hooks";

/** Asks before typed text is thrown away. Gives the function that leaves without asking, for after a save. */
export function useLeaveGuard(
  hasTypedText: boolean,
): (leave?: () => void) => void {
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const isSaved = useRef(false);

  usePreventRemove(hasTypedText, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isSaved.current) leave();
    else
      confirm({
        title: "Leave without saving?",
        text: "What you typed here is lost.",
        label: "Discard",
        destructive: true,
        onConfirm: leave,
      });
  });

  return (leave = goBack) => {
    isSaved.current = true;
    leave();
  };
}

import { useEffect, useRef } from "react";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { goBack } from "./navigation";
import { useOverlays } from "./runtime/hooks";

type Leave = (leave?: () => void) => void;

/** Gives the function that closes a form after a save, unless the player has left it meanwhile. */
export function useLeave(): Leave {
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  return (leave = goBack) => {
    if (isOpen.current) leave();
  };
}

/** Asks before typed text is thrown away. Gives the function that leaves without asking, for after a save. */
export function useLeaveGuard(hasTypedText: boolean): Leave {
  const leaveIfOpen = useLeave();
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

  return (leave) => {
    isSaved.current = true;
    leaveIfOpen(leave);
  };
}

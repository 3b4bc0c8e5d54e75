import { useEffect } from "react";
import { usePathname } from "expo-router";

import { sentenceOf } from "@edgeball/contract/notifications";

import { useMe } from "../auth/me";
import { openScreen, pathOf } from "../navigation";
import { useLiveEvent, useRuntime } from "../runtime/hooks";

/** Announces a notification, unless its switch is off or the player is looking at what it is about. */
export function useNotificationToasts(): void {
  const { overlays, refresh } = useRuntime();
  const { mutedKinds } = useMe();
  const pathname = usePathname();

  useLiveEvent("notification:new", (notification) => {
    const { kind, target } = notification;
    void refresh(["notifications"]);
    const isShowingProblem =
      overlays.store.getState().toast?.tone === "problem";
    if (
      mutedKinds.includes(kind) ||
      isShowingProblem ||
      pathname === pathOf(target) ||
      pathname === "/inbox"
    )
      return;
    overlays.toast({
      text: sentenceOf(notification),
      action: {
        label: "View",
        onPress: () => openScreen(target.type, target.id),
      },
    });
  });
}

export function usePush(): void {
  const { api, device } = useRuntime();

  useEffect(() => {
    const { push } = device;
    if (!push) return;

    const register = async (): Promise<void> => {
      const token = await push.requestToken();
      if (!token) return;
      await api.notifications.registerDevice.call(token);
      await push.register(token);
    };
    // The inbox carries everything, so push can wait for the next start.
    register().catch(() => undefined);
    return push.onReceive(({ target }) => openScreen(target.type, target.id));
  }, [api, device]);
}

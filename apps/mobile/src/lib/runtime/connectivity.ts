import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";

import { SECOND } from "@edgeball/rules/time";

import { useApi } from "./hooks";

const PROBE_EVERY = 3 * SECOND;

/** Whether the server can be reached. */
export const useIsOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

/** The system's report can be wrong both ways, so the server has the last word. */
export function useConnectivityWatch(): void {
  const api = useApi();
  const isOnline = useIsOnline();

  useEffect(() => {
    const probe = (): Promise<void> =>
      api.system.health.call().then(
        () => onlineManager.setOnline(true),
        () => onlineManager.setOnline(false),
      );

    void probe();
    const timer = isOnline ? undefined : setInterval(probe, PROBE_EVERY);
    const network = addNetworkStateListener(probe);
    const foreground = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      if (state === "active") void probe();
    });
    return () => {
      clearInterval(timer);
      network.remove();
      foreground.remove();
    };
  }, [api, isOnline]);
}

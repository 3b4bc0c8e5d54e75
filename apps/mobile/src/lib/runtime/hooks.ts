import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
} from "react";
import { useStore } from "zustand";

import type { ServerEvent, ServerPayloads } from "@edgeball/contract/socket";

import type { Device } from "../../device/device";
import type { Overlays } from "../overlays";
import type { Runtime } from "./create";
import type { Preference } from "./preferences";

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("Render the app through createApp");
  return runtime;
}

export const useApi = (): Runtime["api"] => useRuntime().api;
export const useDevice = (): Device => useRuntime().device;
export const useOverlays = (): Overlays => useRuntime().overlays;
export const useIsLive = (): boolean => useStore(useRuntime().live.isConnected);

/** Whether the socket is down, which it is not while the app is still starting. */
export function useIsCutOff(): boolean {
  const isStarting = useStore(useRuntime().live.isStarting);
  return !useIsLive() && !isStarting;
}

export function useLiveEvent<Event extends ServerEvent>(
  event: Event,
  listener: (payload: ServerPayloads[Event]) => void,
): void {
  const { live } = useRuntime();
  const onEvent = useEffectEvent(listener);
  useEffect(() => live.on(event, (payload) => onEvent(payload)), [live, event]);
}

export function usePreference<Value>({
  key,
  fallback,
}: Preference<Value>): [Value, (value: Value | undefined) => void] {
  const { preferences } = useRuntime();
  const value = useStore(preferences.store, () =>
    preferences.read({ key, fallback }),
  );
  return [
    value,
    useCallback((next) => preferences.write(key, next), [preferences, key]),
  ];
}

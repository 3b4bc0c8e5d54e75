import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "../../device/device";
import type { PlayerData } from "../auth/session";

const STORAGE_KEY = "edgeball.preferences";

export interface Preference<Value> {
  key: string;
  fallback: Value;
}

/** What the player chose or typed on this device. It survives a restart, but not sign-out. */
export interface Preferences extends PlayerData {
  store: StoreApi<Record<string, unknown>>;
  read<Value>(preference: Preference<Value>): Value;
  write(key: string, value: unknown): void;
}

export function createPreferences(storage: KeyValueStorage): Preferences {
  const store = createStore<Record<string, unknown>>(() => ({}));
  return {
    store,
    read: <Value>({ key, fallback }: Preference<Value>) =>
      (store.getState()[key] as Value | undefined) ?? fallback,
    write(key, value) {
      store.setState({ [key]: value });
      void storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
    },
    async restore() {
      store.setState(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? "{}"));
    },
    clear() {
      store.setState({}, true);
      void storage.removeItem(STORAGE_KEY);
    },
  };
}

import { createStore, type StoreApi } from "zustand/vanilla";

import type { TokenStore } from "../../device/device";

/** Something that the app holds for the signed-in player, and for nobody after them. */
export interface PlayerData {
  restore?(): Promise<void>;
  clear(): void;
}

interface SessionState {
  isRestored: boolean;
  token: string | null;
  /** Why the server ended the last session. */
  notice?: string;
}

export interface Session {
  store: StoreApi<SessionState>;
  restore(): Promise<void>;
  begin(token: string): Promise<void>;
  end(notice?: string): void;
}

export function createSession(
  tokenStore: TokenStore,
  playerData: PlayerData[],
): Session {
  const store = createStore<SessionState>(() => ({
    isRestored: false,
    token: null,
  }));

  function forget(notice?: string): void {
    store.setState({ isRestored: true, token: null, notice });
    for (const data of playerData) data.clear();
    void tokenStore.clear();
  }

  return {
    store,
    async restore() {
      // The secure store can fail to decrypt after a phone is restored from a backup.
      const token = await tokenStore.read().catch(() => null);
      if (!token) return forget();
      await Promise.allSettled(playerData.map((data) => data.restore?.()));
      store.setState({ isRestored: true, token });
    },
    async begin(token) {
      await tokenStore.write(token);
      store.setState({ token, notice: undefined });
    },
    end(notice) {
      if (store.getState().token) forget(notice);
    },
  };
}

import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
} from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";

import { endsSession, Refusal } from "@edgeball/contract/errors";
import { SECOND } from "@edgeball/rules/time";

import type { KeyValueStorage } from "../../device/device";
import type { PlayerData } from "../auth/session";

/** Query options for what shows offline, also after a restart. The key must hold no device position. */
export const KEPT_OFFLINE = { meta: { keptOffline: true }, gcTime: Infinity };

/** Raise it when a kept query changes shape. */
const CACHE_VERSION = "1";

export function createCache(
  storage: KeyValueStorage,
  onSessionEnded: (refusal: Refusal) => void,
): PlayerData & { queryClient: QueryClient } {
  // A call's outcome says more about the connection than the system does.
  const outcomes = {
    onSuccess: () => onlineManager.setOnline(true),
    onError(error: Error) {
      onlineManager.setOnline(error instanceof Refusal);
      if (error instanceof Refusal && endsSession(error.code))
        onSessionEnded(error);
    },
  };
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: outcomes.onError }),
    mutationCache: new MutationCache(outcomes),
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND,
        retry: (failures, error) => failures < 1 && !(error instanceof Refusal),
      },
      // By default a write made offline would wait, and go out by itself later.
      mutations: { networkMode: "always" },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });

  const persister = createAsyncStoragePersister({
    storage,
    key: "edgeball.cache",
  });
  const persistence = { queryClient, persister, buster: CACHE_VERSION };
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (!query.meta?.keptOffline || (type !== "updated" && type !== "removed"))
      return;
    void persistQueryClientSave({
      ...persistence,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) =>
          Boolean(meta?.keptOffline && state.data),
      },
    });
  });

  return {
    queryClient,
    async restore() {
      await persistQueryClientRestore({ ...persistence, maxAge: Infinity });
      // Shown at once, and read again: anything may have happened while the app was closed.
      await queryClient.invalidateQueries({ refetchType: "none" });
    },
    clear() {
      queryClient.clear();
      void persister.removeClient();
    },
  };
}

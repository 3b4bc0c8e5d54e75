import { useCallback, useEffect } from "react";
import {
  onlineManager,
  useQuery,
  type InfiniteData,
} from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";

import type { Ranking } from "@edgeball/contract/rankings";
import type { RankingScope } from "@edgeball/rules/rating";

import { useMe } from "../auth/me";
import { usePages, type Pages } from "../pages";
import { KEPT_OFFLINE } from "../runtime/cache";
import { useApi, useRuntime } from "../runtime/hooks";

const ROWS_PER_PAGE = 50;

/** Tabs stay mounted, and other players' matches send no event. */
function useRefetchOnFocus(): void {
  const { api, queryClient } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: api.rankings.key(), type: "active", stale: true },
        { cancelRefetch: false },
      );
    }, [api, queryClient]),
  );
}

export function useRanking(scope: RankingScope): Pages<Ranking> {
  const { api, queryClient } = useRuntime();
  const { homePlaceId } = useMe();
  // With the home in its key, a move never shows the old area's list under the new name.
  const key = useCallback(
    () => [...api.rankings.list.key(), homePlaceId],
    [api, homePlaceId],
  );

  // A list opens at its top. Left in, every page of an earlier scroll would be read again, one after another.
  useEffect(() => {
    if (!onlineManager.isOnline()) return;
    queryClient.setQueriesData<InfiniteData<Ranking>>(
      { queryKey: [...key(), { scope }] },
      (kept) =>
        kept && kept.pages.length > 1
          ? { pages: kept.pages.slice(0, 1), pageParams: [undefined] }
          : undefined,
      { updatedAt: 0 },
    );
  }, [queryClient, key, scope]);

  useRefetchOnFocus();
  return usePages(
    { call: api.rankings.list.call, key },
    { scope, limit: ROWS_PER_PAGE },
    KEPT_OFFLINE,
  );
}

export function useCityPosition(): number | null | undefined {
  const { list } = useApi().rankings;
  const { homePlaceId } = useMe();
  useRefetchOnFocus();
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: [...list.key(), homePlaceId, "position"],
    queryFn: () => list.call({ scope: "city", limit: 1 }),
  }).data?.me.position;
}

import { useCallback } from "react";
import { useFocusEffect } from "expo-router";

import type { Ranking } from "@edgeball/contract/rankings";
import type { RankingScope } from "@edgeball/rules/rating";

import { useMe } from "../auth/me";
import { usePages, type Pages } from "../pages";
import { KEPT_OFFLINE } from "../runtime/cache";
import { useRuntime } from "../runtime/hooks";

const ROWS_PER_PAGE = 50;

export function useRanking(scope: RankingScope): Pages<Ranking> {
  const { api, queryClient } = useRuntime();
  const { homePlaceId } = useMe();
  const { list } = api.rankings;

  // Tabs stay mounted, and other players' matches send no event.
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: api.rankings.key(), type: "active", stale: true },
        { cancelRefetch: false },
      );
    }, [api, queryClient]),
  );
  return usePages(
    // With the home in its key, a move never shows the old area's list under the new name.
    { call: list.call, key: () => [...list.key(), homePlaceId] },
    { scope, limit: ROWS_PER_PAGE },
    KEPT_OFFLINE,
  );
}

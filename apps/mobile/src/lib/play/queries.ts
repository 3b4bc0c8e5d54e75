import { useCallback } from "react";
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useThrottledCallback } from "use-debounce";

import type { Page } from "@edgeball/contract/fields";
import type { Agenda } from "@edgeball/contract/games";
import type { MatchRequest, RadiusCount } from "@edgeball/contract/requests";
import type { RadiusKm } from "@edgeball/rules/requests";
import { SECOND } from "@edgeball/rules/time";

import { usePages, type Pages } from "../pages";
import { useWhereabouts } from "../position";
import { KEPT_OFFLINE } from "../runtime/cache";
import { useApi, useIsLive, useLiveEvent, useRuntime } from "../runtime/hooks";
import { useCriteria, type PlayFilters } from "./filters";

export function useOpenRequests(
  filters: PlayFilters,
): Pages<Page<MatchRequest>> {
  const { radiusKm, sort } = filters;
  const input = {
    ...useWhereabouts().point,
    ...useCriteria(filters),
    radiusKm,
    sort,
  };
  return usePages(useApi().requests.list, input, {
    placeholderData: keepPreviousData,
  });
}

export function useRadiusCounts(
  filters: PlayFilters,
): RadiusCount[] | undefined {
  const input = { ...useWhereabouts().point, ...useCriteria(filters) };
  return useQuery(
    useApi().requests.counts.queryOptions({
      input,
      placeholderData: keepPreviousData,
    }),
  ).data?.radii;
}

export const useAgenda = (): UseQueryResult<Agenda> =>
  useQuery(useApi().games.agenda.queryOptions(KEPT_OFFLINE));

/** Keeps the requests around the player live, for as long as Play is the screen in front. */
export function useWatchArea(radiusKm: RadiusKm): void {
  const { live, refresh } = useRuntime();
  const { lat, lng } = useWhereabouts().point;
  const isLive = useIsLive();
  // A busy city changes many times a second.
  const readAgain = useThrottledCallback(
    () => void refresh(["requests"]),
    2 * SECOND,
  );

  useLiveEvent("play:changed", readAgain);
  useFocusEffect(
    useCallback(() => {
      if (!isLive) return;
      // Either call fails only with the connection, and the next one starts afresh.
      live
        .emit("play:watch", { lat, lng, radiusKm })
        .then(readAgain, () => undefined);
      return () => void live.emit("play:unwatch", {}).catch(() => undefined);
    }, [live, isLive, lat, lng, radiusKm, readAgain]),
  );
}

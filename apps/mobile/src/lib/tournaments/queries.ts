import { useCallback } from "react";
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";

import type { Tournament } from "@edgeball/contract/tournaments";
import { seedOf } from "@edgeball/rules/draws";
import type { Participant } from "@edgeball/rules/fixture-rights";

import { useMe } from "../auth/me";
import { useApi, useIsLive, useRuntime } from "../runtime/hooks";

export const useTournament = (
  id: string,
  round?: number,
): UseQueryResult<Tournament> =>
  useQuery(
    useApi().tournaments.get.queryOptions({
      input: { id, round },
      placeholderData: keepPreviousData,
      // A round is not kept, or a correction would start from an old score.
      ...(round !== undefined && { gcTime: 0 }),
    }),
  );

/** Shows the answer to a write at once, without waiting for the next read. */
export function useShowTournament(): (tournament: Tournament) => void {
  const { api, queryClient } = useRuntime();
  return (tournament) =>
    void queryClient.setQueryData(
      api.tournaments.get.queryKey({ input: { id: tournament.id } }),
      tournament,
    );
}

/** Keeps the tournament in front live, also for someone who has no part in it. */
export function useWatchTournament(id: string): void {
  const { live, refresh } = useRuntime();
  const isLive = useIsLive();
  useFocusEffect(
    useCallback(() => {
      if (!isLive) return;
      // It may have changed before the watch began. A refusal shows through the query.
      live.emit("tournament:watch", { id }).then(
        () => refresh(["tournaments"]),
        () => undefined,
      );
      return () =>
        void live.emit("tournament:unwatch", { id }).catch(() => undefined);
    }, [live, isLive, id, refresh]),
  );
}

export function useParticipant(tournament: Tournament): Participant {
  const { id } = useMe();
  return {
    id,
    seed: seedOf(tournament.entrants, id),
    isOrganiser: id === tournament.organiserId,
  };
}

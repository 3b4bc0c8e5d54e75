import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Career, Match } from "@edgeball/contract/matches";
import type { PublicProfile } from "@edgeball/contract/profiles";
import type { OpponentBar } from "@edgeball/rules/matches";

import { useApi, useLiveEvent, useRuntime } from "../runtime/hooks";

export const useMatch = (id: string): UseQueryResult<Match> =>
  useQuery(useApi().matches.get.queryOptions({ input: { id } }));

/** Shows the answer to a write at once, without waiting for the next read. */
export function useShowMatch(): (match: Match) => void {
  const { api, queryClient } = useRuntime();
  return (match) =>
    void queryClient.setQueryData(
      api.matches.get.queryKey({ input: { id: match.id } }),
      match,
    );
}

export const useProfile = (id: string): UseQueryResult<PublicProfile> =>
  useQuery(useApi().profiles.get.queryOptions({ input: { id } }));

export const useCareer = (id: string): UseQueryResult<Career> =>
  useQuery(useApi().matches.career.queryOptions({ input: { id } }));

/** What stops a result against this player. One message from them lifts a stranger's bar, so it is always read afresh. */
export function useOpponentBar(id: string): OpponentBar | null | undefined {
  const { data, refetch } = useQuery(
    useApi().matches.career.queryOptions({ input: { id }, staleTime: 0 }),
  );
  useLiveEvent("message:new", ({ senderId }) => {
    if (senderId === id && data?.opponentBar === "stranger") void refetch();
  });
  return data?.opponentBar;
}

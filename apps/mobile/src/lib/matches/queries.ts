import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Career, Match } from "@edgeball/contract/matches";
import type { OpponentBar } from "@edgeball/rules/matches";

import { useApi, useLiveEvent } from "../runtime/hooks";

export const useMatch = (id: string): UseQueryResult<Match> =>
  useQuery(useApi().matches.get.queryOptions({ input: { id } }));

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

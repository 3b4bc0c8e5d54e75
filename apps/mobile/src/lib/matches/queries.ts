import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Career, Match } from "@edgeball/contract/matches";

import { useApi } from "../runtime/hooks";

export const useMatch = (id: string): UseQueryResult<Match> =>
  useQuery(useApi().matches.get.queryOptions({ input: { id } }));

export const useCareer = (id: string): UseQueryResult<Career> =>
  useQuery(useApi().matches.career.queryOptions({ input: { id } }));

import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { League } from "@edgeball/contract/leagues";

import { useApi } from "../runtime/hooks";

export const useLeague = (id: string): UseQueryResult<League> =>
  useQuery(useApi().leagues.get.queryOptions({ input: { id } }));

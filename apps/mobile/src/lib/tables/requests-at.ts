import { usePrefetchQuery, useQuery } from "@tanstack/react-query";

import { MAX_PAGE_SIZE } from "@edgeball/contract/fields";
import type { Table } from "@edgeball/contract/locations";
import type { MatchRequest } from "@edgeball/contract/requests";

import { useDistanceTo } from "../position";
import { useApi } from "../runtime/hooks";

const useRequestsQuery = (locationId: string) =>
  useApi().requests.list.queryOptions({
    input: { locationId, limit: MAX_PAGE_SIZE },
  });

/** Asks while the table's details are still on their way. */
export const usePrefetchRequestsAt = (locationId: string): void =>
  usePrefetchQuery(useRequestsQuery(locationId));

/** Other players' open requests at a table, soonest first. */
export function useRequestsAt(table: Table): {
  data: MatchRequest[] | undefined;
  error: Error | null;
  refetch(): unknown;
} {
  const distanceKm = useDistanceTo(table);
  return useQuery({
    ...useRequestsQuery(table.id),
    select: ({ items }) => items.map((request) => ({ ...request, distanceKm })),
  });
}

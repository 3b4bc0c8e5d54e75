import { useQuery } from "@tanstack/react-query";

import { MAX_PAGE_SIZE } from "@edgeball/contract/fields";
import type { Table } from "@edgeball/contract/locations";
import type { MatchRequest } from "@edgeball/contract/requests";

import { useDistanceTo } from "../position";
import { useApi } from "../runtime/hooks";

/** Other players' open requests at a table, soonest first: the Play list of that one spot. */
export function useRequestsAt(table: Table): {
  data: MatchRequest[] | undefined;
  error: Error | null;
  refetch(): unknown;
} {
  const { id, lat, lng } = table;
  const distanceKm = useDistanceTo(table);
  return useQuery(
    useApi().requests.list.queryOptions({
      input: { lat, lng, radiusKm: 0.001, limit: MAX_PAGE_SIZE },
      select: ({ items }) =>
        items
          .filter(({ locationId }) => locationId === id)
          .map((request) => ({ ...request, distanceKm })),
    }),
  );
}

import { skipToken, useQuery } from "@tanstack/react-query";

import { MAX_PAGE_SIZE } from "@edgeball/contract/fields";
import type { Table } from "@edgeball/contract/locations";
import type { MatchRequest } from "@edgeball/contract/requests";
import type { Point } from "@edgeball/rules/geo";

import { useDistanceTo } from "../position";
import { useApi } from "../runtime/hooks";

const spotOf = ({ lat, lng }: Point) => ({
  lat,
  lng,
  radiusKm: 0.001,
  limit: MAX_PAGE_SIZE,
});

/** Asks ahead for a table whose position is known before its details are. */
export function usePrefetchRequestsAt(table: Point | undefined): void {
  useQuery(
    useApi().requests.list.queryOptions({
      input: table ? spotOf(table) : skipToken,
    }),
  );
}

/** Other players' open requests at a table, soonest first: the Play list of that one spot. */
export function useRequestsAt(table: Table): {
  data: MatchRequest[] | undefined;
  error: Error | null;
  refetch(): unknown;
} {
  const distanceKm = useDistanceTo(table);
  return useQuery(
    useApi().requests.list.queryOptions({
      input: spotOf(table),
      select: ({ items }) =>
        items
          .filter(({ locationId }) => locationId === table.id)
          .map((request) => ({ ...request, distanceKm })),
    }),
  );
}

import { useEffect, useMemo } from "react";
import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";

import type { MapArea, MapQuery, Table } from "@edgeball/contract/locations";
import {
  boxAround,
  distanceKm,
  type Box,
  type Point,
} from "@edgeball/rules/geo";
import { isInBox } from "@edgeball/rules/map";

import { useWhereabouts } from "../position";
import { useIsOnline } from "../runtime/connectivity";
import { useApi } from "../runtime/hooks";
import type { Preference } from "../runtime/preferences";
import { useKeptTables } from "./kept";

export type Layers = Pick<MapQuery, "kind" | "unconfirmed">;

export const MAP_LAYERS: Preference<Layers> = {
  key: "mapLayers",
  fallback: { unconfirmed: false },
};

/** A wider view would push the tables around town out of what is kept. */
const KEPT_UP_TO_DEGREES = 1;

const isInLayers = (table: Table, { kind, unconfirmed }: Layers): boolean =>
  (!kind || table.kind === kind) &&
  (unconfirmed || table.status === "approved");

export const nearestFirst = <Item extends Point>(
  from: Point,
  items: Item[],
): Item[] =>
  [...items].sort((a, b) => distanceKm(from, a) - distanceKm(from, b));

export interface AreaState {
  area: MapArea;
  /** The server's answer for this very box is still to come. */
  isLoading: boolean;
  error: Error | null;
  refetch(): unknown;
}

/** The tables in a box. Until the server answers, and offline, they are the kept ones. `box` and `layers` must be stable. */
export function useMapArea(box: Box, layers: Layers): AreaState {
  const isOnline = useIsOnline();
  const { tables: kept, keep } = useKeptTables();
  const { data, isPlaceholderData, error, refetch } = useQuery(
    useApi().locations.map.queryOptions({
      input: { ...box, ...layers },
      placeholderData: keepPreviousData,
      // No box comes twice.
      gcTime: 0,
    }),
  );

  const answer = isPlaceholderData ? undefined : data;
  useEffect(() => {
    if (!answer || box.north - box.south > KEPT_UP_TO_DEGREES) return;
    const isComplete = answer.clusters.length === 0;
    keep(
      answer.tables,
      (table) => isComplete && isInBox(table, box) && isInLayers(table, layers),
    );
  }, [answer, box, layers, keep]);

  const keptArea = useMemo(
    () => ({
      tables: kept.filter((table) => isInLayers(table, layers)),
      clusters: [],
    }),
    [kept, layers],
  );
  return {
    area: (isOnline ? data : answer) ?? keptArea,
    isLoading: isOnline && !answer && !error,
    error: isOnline ? error : null,
    refetch,
  };
}

const NEARBY_KM = 25;

/** Failing a table to play at, one that waits for confirmation. Null when there is neither, and the nearest kept one until the server answers. */
export function useNearestTable(
  kind: Layers["kind"],
): Table | null | undefined {
  const { point } = useWhereabouts();
  const isOnline = useIsOnline();
  const kept = useKeptTables().tables;
  const { data } = useQuery(
    useApi().locations.list.queryOptions({
      input: { ...point, kind, radiusKm: NEARBY_KM, limit: 1 },
      placeholderData: keepPreviousData,
    }),
  );
  const playable = data?.items[0];
  const around = useQuery(
    useApi().locations.map.queryOptions({
      input:
        data && !playable
          ? { ...boxAround(point, NEARBY_KM), kind, unconfirmed: true }
          : skipToken,
    }),
  ).data;
  if (isOnline && data)
    return (
      playable ?? (around && (nearestFirst(point, around.tables)[0] ?? null))
    );
  return nearestFirst(
    point,
    kept.filter((table) => isInLayers(table, { kind, unconfirmed: false })),
  )[0];
}

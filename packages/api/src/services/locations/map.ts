import type { MapArea, MapQuery } from "@edgeball/contract/locations";
import { distanceKm, type Box, type Point } from "@edgeball/rules/geo";
import { blocksOver, MAX_MARKERS } from "@edgeball/rules/map";
import { TABLE_KINDS } from "@edgeball/rules/tables";

import type { Context } from "../../context";
import {
  selectSquares,
  selectTablesIn,
  type CountedSquare,
  type Layers,
} from "../../repositories/map";

const middleOf = ({ south, north, west, east }: Box): Point => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2 + (west > east ? 180 : 0),
});

/** Each square takes a marker. The spare markers show squares table by table, from the middle outwards. */
function shareMarkers(
  squares: CountedSquare[],
  middle: Point,
): Record<"opened" | "clustered", CountedSquare[]> {
  const opened: CountedSquare[] = [];
  const clustered: CountedSquare[] = [];
  let spare = MAX_MARKERS - squares.length;
  const outwards = squares
    .map((square) => ({ square, km: distanceKm(middle, square) }))
    .sort((a, b) => a.km - b.km);
  for (const { square } of outwards) {
    spare -= square.count - 1;
    (spare >= 0 || square.count === 1 ? opened : clustered).push(square);
  }
  return { opened, clustered };
}

export async function readMap(
  ctx: Context,
  { kind, unconfirmed, ...box }: MapQuery,
): Promise<MapArea> {
  const layers: Layers = {
    kinds: kind ? [kind] : TABLE_KINDS,
    statuses: unconfirmed ? ["approved", "pending"] : ["approved"],
  };
  const squares = await Promise.all(
    blocksOver(box).map((block) => selectSquares(ctx.db, block, layers)),
  );
  const { opened, clustered } = shareMarkers(squares.flat(), middleOf(box));
  const tables = await selectTablesIn(ctx.db, opened, layers);
  return {
    // Tables may have been added since the count.
    tables: tables.slice(0, MAX_MARKERS - clustered.length),
    clusters: clustered.map(({ lat, lng, count }) => ({ lat, lng, count })),
  };
}

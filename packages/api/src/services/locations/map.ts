import type { MapArea, MapQuery } from "@edgeball/contract/locations";
import { blocksOver, MAX_MARKERS } from "@edgeball/rules/map";
import { clustersAmong, stripsAround } from "@edgeball/rules/markers";
import { TABLE_KINDS } from "@edgeball/rules/tables";

import type { Context } from "../../context";
import {
  selectSquares,
  selectTablesIn,
  type Layers,
} from "../../repositories/map";

export async function readMap(ctx: Context, view: MapQuery): Promise<MapArea> {
  const layers: Layers = {
    kinds: view.kind ? [view.kind] : TABLE_KINDS,
    statuses: view.unconfirmed ? ["approved", "pending"] : ["approved"],
  };
  const [block, beyond180] = blocksOver(view);
  const squares = await selectSquares(ctx.db, block, layers);
  if (beyond180)
    squares.push(...(await selectSquares(ctx.db, beyond180, layers)));

  const clusters = clustersAmong(squares, view);
  const strips = stripsAround(clusters, squares, block.level);
  const tables = await selectTablesIn(ctx.db, strips, layers);
  return {
    // Tables may have been added since the count.
    tables: tables.slice(0, MAX_MARKERS - clusters.length),
    clusters,
  };
}

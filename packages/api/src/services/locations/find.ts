import { z } from "zod";

import { id, type Page } from "@edgeball/contract/fields";
import type {
  NearbyTable,
  TableDetail,
  TableQuery,
} from "@edgeball/contract/locations";
import { shownDistanceKm } from "@edgeball/rules/geo";
import { TABLE_KINDS } from "@edgeball/rules/tables";

import type { PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { mapPage, pageByKey } from "../../lib/paging";
import { toSearchKey } from "../../lib/search-key";
import {
  selectLocation,
  selectNearestTables,
  type LocationRow,
  type NearestTables,
} from "../../repositories/locations";
import { selectTableDetail } from "../../repositories/table-detail";
import { originOf } from "../profiles/me";

const distanceKey = z.tuple([z.number().nonnegative(), id]);

const FIRST_STEP_KM = 2;

/** In a city a small circle fills the page, and spares measuring every table in the large one. A name seldom does. */
async function nearestTables(
  ctx: PlayerContext,
  search: NearestTables,
): ReturnType<typeof selectNearestTables> {
  const { circle, after, name, limit } = search;
  for (let stepKm = name ? circle.radiusKm : FIRST_STEP_KM; ; stepKm *= 4) {
    const radiusKm = Math.min(circle.radiusKm, (after?.[0] ?? 0) + stepKm);
    const tables = await selectNearestTables(ctx.db, {
      ...search,
      circle: { ...circle, radiusKm },
    });
    if (tables.length === limit || radiusKm === circle.radiusKm) return tables;
  }
}

export async function listTables(
  ctx: PlayerContext,
  query: TableQuery,
): Promise<Page<NearbyTable>> {
  const search = {
    viewerId: ctx.viewer.id,
    circle: { ...originOf(ctx, query), radiusKm: query.radiusKm },
    kinds: query.kind ? [query.kind] : TABLE_KINDS,
    name: toSearchKey(query.q ?? ""),
  };
  const page = await pageByKey(
    query,
    distanceKey,
    (after, limit) => nearestTables(ctx, { ...search, after, limit }),
    (table) => [table.km, table.id],
  );
  return mapPage(page, ({ km, ...table }) => ({
    ...table,
    distanceKm: shownDistanceKm(km),
  }));
}

export async function readTable(
  ctx: PlayerContext,
  locationId: string,
): Promise<TableDetail> {
  return found(
    await selectTableDetail(ctx.db, ctx.viewer.id, locationId),
    "table",
  );
}

/** A table at which the viewer may arrange play: an approved one, or their own pending one. */
export async function playableTable(
  ctx: PlayerContext,
  locationId: string,
): Promise<LocationRow> {
  const table = await selectLocation(ctx.db, locationId);
  const isPlayable =
    table?.status === "approved" ||
    (table?.status === "pending" && table.createdBy === ctx.viewer.id);
  return found(isPlayable ? table : null, "table");
}

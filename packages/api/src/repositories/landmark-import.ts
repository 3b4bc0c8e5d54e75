import { eq, getTableColumns, getTableName, sql, type SQL } from "drizzle-orm";

import type { Db } from "@edgeball/db";
import {
  addresses,
  landmarkNames,
  landmarks,
  parkPieces,
} from "@edgeball/db/schema/landmarks";
import { places } from "@edgeball/db/schema/places";
import type { Box, Point } from "@edgeball/rules/geo";

import { columnList, insertMany } from "./bulk";
import type { LandmarkRow } from "./landmarks";
import type { PlaceRow } from "./places";

export type AddressRow = typeof addresses.$inferSelect;
export type ParkPiece = typeof parkPieces.$inferSelect;
export type LandmarkName = typeof landmarkNames.$inferSelect;

type PartTable = typeof addresses | typeof parkPieces;

const staged = (table: PartTable): SQL =>
  sql.raw(`staged_${getTableName(table)}`);

/** Needs a transaction. Imports take turns, and gather their rows in temporary tables. */
export async function openStaging(db: Db): Promise<void> {
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtext('edgeball import'))`,
  );
  for (const table of [addresses, parkPieces]) {
    await db.execute(
      sql`create temporary table ${staged(table)} (like ${table})`,
    );
  }
}

export async function stage(
  db: Db,
  houses: AddressRow[],
  pieces: ParkPiece[],
): Promise<void> {
  await db.execute(insertMany(addresses, houses, staged(addresses)));
  await db.execute(insertMany(parkPieces, pieces, staged(parkPieces)));
}

/** About 300 m. An earlier row of the same name this close is the same thing, redrawn. */
const SAME_SPOT_DEGREES = 0.003;

async function merge(
  db: Db,
  table: PartTable,
  name: string[],
): Promise<string[]> {
  const identity = [...name, "lat", "lng"];
  const everything = Object.keys(getTableColumns(table));
  const same = (fields: string[]): SQL =>
    sql`(${columnList(fields, "earlier.")}) = (${columnList(fields, "fresh.")})`;

  await db.execute(sql`analyze ${staged(table)}`);
  const { rows } = await db.execute<{ key: string }>(sql`
    with redrawn as (
      delete from ${table} earlier
      where exists (
          select from ${staged(table)} fresh where ${same(name)}
            and abs(fresh.lat - earlier.lat) < ${SAME_SPOT_DEGREES}
            and abs(fresh.lng - earlier.lng) * cosd(fresh.lat) < ${SAME_SPOT_DEGREES})
        and not exists (select from ${staged(table)} fresh where ${same(identity)})
      returning key
    ), written as (
      insert into ${table}
      select * from (
        select distinct on (${columnList(identity)}) * from ${staged(table)}
        order by ${columnList([...identity, ...everything])}
      ) fresh
      where not exists (
        select from ${table} earlier
        where ${same(identity)} and row(earlier.*) is not distinct from row(fresh.*))
      on conflict (${columnList(identity)})
      do update set (${columnList(everything)}) = (${columnList(everything, "excluded.")})
      returning key
    )
    select key from redrawn union select key from written`);
  await db.execute(sql`drop table ${staged(table)}`);
  if (rows.length > 0) await db.execute(sql`analyze ${table}`);
  return rows.map(({ key }) => key);
}

/** Stores what was staged, and gives the keys of the streets and parks that changed. */
export const mergeStaging = async (db: Db): Promise<Set<string>> =>
  new Set([
    ...(await merge(db, addresses, ["key", "numberKey"])),
    ...(await merge(db, parkPieces, ["key"])),
  ]);

/** A piece of a park, or a few hundred metres of a street. Its position lies on it. */
export interface LandmarkPart
  extends Point, Box, Pick<LandmarkRow, "kind" | "key" | "name"> {
  town: string | null;
  isPlayground: boolean;
  size: number;
}

export async function selectParts(
  db: Db,
  keys: string[],
): Promise<LandmarkPart[]> {
  const hasKey = sql`key = any(${sql.param(keys)})`;
  const { rows } = await db.execute<Pick<LandmarkPart, keyof LandmarkPart>>(sql`
    select 'street' as kind, key, mode() within group (order by name) as name, town,
      (min(array[lat, lng]))[1] as lat, (min(array[lat, lng]))[2] as lng,
      min(lat) as south, max(lat) as north, min(lng) as west, max(lng) as east,
      false as "isPlayground", count(*)::float8 as size
    from addresses where ${hasKey}
    group by key, town, floor(lat * 400), floor(lng * 400)
    union all
    select 'park', key, name, null, lat, lng, south, north, west, east,
      is_playground, (north - south) * (east - west)
    from park_pieces where ${hasKey}
    order by size desc, lat, lng, town`);
  return rows;
}

export async function replaceLandmarks(
  db: Db,
  keys: string[],
  rows: LandmarkRow[],
  names: LandmarkName[],
): Promise<void> {
  await db.delete(landmarks).where(sql`key = any(${sql.param(keys)})`);
  await db.execute(insertMany(landmarks, rows));
  await db.execute(insertMany(landmarkNames, names));
}

export type NamedArea = Pick<PlaceRow, "id" | "name" | "city" | "lat" | "lng">;

export function selectAreas(db: Db): Promise<NamedArea[]> {
  const { id, name, city, lat, lng } = places;
  return db.select({ id, name, city, lat, lng }).from(places);
}

export const countPlaces = async (
  db: Db,
): Promise<Record<"addresses" | "streets" | "parks", number>> => ({
  addresses: await db.$count(addresses),
  streets: await db.$count(landmarks, eq(landmarks.kind, "street")),
  parks: await db.$count(landmarks, eq(landmarks.kind, "park")),
});

import { and, desc, getTableColumns, sql } from "drizzle-orm";

import type { Db } from "@edgeball/db";
import { importLinks, mappedTables } from "@edgeball/db/schema/imports";
import { locations } from "@edgeball/db/schema/locations";
import { boxAround, type Point } from "@edgeball/rules/geo";

import { columnList, insertMany } from "./bulk";
import type { AddressRow, ParkPiece } from "./landmark-import";
import { pieceBounds } from "./landmarks";
import type { LocationRow } from "./locations";

export type MappedTable = typeof mappedTables.$inferSelect;
export type ImportLink = typeof importLinks.$inferSelect;

export const IMPORTED_FIELDS = [
  "name",
  "searchName",
  "kind",
  "lat",
  "lng",
  "tableCount",
  "surface",
  "covered",
  "lit",
  "accessNote",
  "openingHours",
] as const;

export type ImportedLocation = Pick<
  LocationRow,
  "id" | (typeof IMPORTED_FIELDS)[number]
>;

/** No object may be in `rows` twice. */
export async function upsertMappedTables(
  db: Db,
  rows: MappedTable[],
): Promise<void> {
  const fields = Object.keys(getTableColumns(mappedTables));
  await db.execute(sql`${insertMany(mappedTables, rows)}
    on conflict (object_id, file_name)
    do update set (${columnList(fields)}) = (${columnList(fields, "excluded.")})`);
}

/** Those of the newest file come first. */
export const selectMappedTables = (db: Db): Promise<MappedTable[]> =>
  db
    .select()
    .from(mappedTables)
    .orderBy(desc(mappedTables.fileDate), mappedTables.fileName);

export const selectEveryLocation = (db: Db): Promise<LocationRow[]> =>
  db.select().from(locations).orderBy(locations.id);

export const selectLinks = (db: Db): Promise<ImportLink[]> =>
  db.select().from(importLinks);

export async function upsertLinks(db: Db, links: ImportLink[]): Promise<void> {
  await db.execute(sql`${insertMany(importLinks, links)}
    on conflict (object_id) do update set location_id = excluded.location_id`);
}

// Checked again on writing, since a player or a moderator may act during an import.
const isUntouched = sql`locations.edited_at is null and locations.status = 'approved'`;

export async function upsertImported(
  db: Db,
  imported: ImportedLocation[],
  updatedAt: Date,
): Promise<void> {
  const fields = [...IMPORTED_FIELDS, "updatedAt"];
  const rows = imported.map(
    (row) => ({ ...row, status: "approved", updatedAt }) as const,
  );
  await db.execute(sql`${insertMany(locations, rows)}
    on conflict (id) do update set (${columnList(fields)}) = (${columnList(fields, "excluded.")})
    where ${isUntouched}`);
}

/** Hides and unlinks those at which no play is planned, and gives their ids. */
export async function retireImported(
  db: Db,
  ids: string[],
  now: Date,
): Promise<string[]> {
  const rows = await db
    .update(locations)
    .set({ status: "hidden", updatedAt: now })
    .where(
      and(
        sql`id = any(${sql.param(ids)})`,
        isUntouched,
        sql`id not in (
          select location_id from match_requests where status = 'open' and ends_at > ${now}
          union select location_id from tournaments where status in ('open', 'full', 'running')
          union select location_id from games where status in ('proposed', 'on') and ends_at > ${now})`,
      ),
    )
    .returning({ id: locations.id });
  const hidden = rows.map(({ id }) => id);
  await db
    .delete(importLinks)
    .where(sql`location_id = any(${sql.param(hidden)})`);
  return hidden;
}

export async function reopenImported(
  db: Db,
  ids: string[],
  now: Date,
): Promise<void> {
  await db
    .update(locations)
    .set({ status: "approved", updatedAt: now })
    .where(sql`id = any(${sql.param(ids)})`);
}

export type Surroundings = {
  house: Pick<AddressRow, "name" | "number"> | null;
  parks: Pick<ParkPiece, "name" | "isPlayground" | "outline">[];
};

/** For each point in turn: the nearest address within reach, and the parks whose bounds are. */
export async function selectSurroundings(
  db: Db,
  points: Point[],
  reachKm: number,
): Promise<Surroundings[]> {
  const spots = points.map(({ lat, lng }, turn) => ({
    turn,
    lat,
    lng,
    ...boxAround({ lat, lng }, reachKm),
  }));
  const { rows } = await db.execute<Surroundings>(sql`
    select (
        select json_build_object('name', name, 'number', number) from addresses
        where lat between spot.south and spot.north and lng between spot.west and spot.east
        order by (lat - spot.lat) ^ 2 + ((lng - spot.lng) * cosd(spot.lat)) ^ 2, key, number_key limit 1
      ) as house, array(
        select json_build_object('name', name, 'isPlayground', is_playground, 'outline', outline) from park_pieces
        where ${pieceBounds} && box(point(spot.west, spot.south), point(spot.east, spot.north))
          and spot.west < spot.east
        order by key, lat, lng
      ) as parks
    from json_to_recordset(${JSON.stringify(spots)})
      as spot(turn int, lat float8, lng float8, south float8, north float8, west float8, east float8)
    order by turn`);
  return rows;
}

/** Search reads its indexes alone only once the tables have been vacuumed. */
export async function vacuumImported(db: Db): Promise<void> {
  await db.execute(
    sql`vacuum analyze addresses, park_pieces, landmarks, landmark_names, mapped_tables, locations`,
  );
}

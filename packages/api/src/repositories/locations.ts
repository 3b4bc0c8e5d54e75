import { and, eq, ne, sql, type SQL } from "drizzle-orm";

import type { Table, TableFacts } from "@edgeball/contract/locations";
import type { Db } from "@edgeball/db";
import { locations, withoutUmlauts } from "@edgeball/db/schema/locations";

import { circleParams, inCircle, kmFromCentre, type Circle } from "./geo";
import { prepared } from "./prepared";
import { only, param } from "./sql";

export type LocationRow = typeof locations.$inferSelect;

export const tableColumns = {
  id: locations.id,
  name: locations.name,
  kind: locations.kind,
  lat: locations.lat,
  lng: locations.lng,
  tableCount: locations.tableCount,
  lit: locations.lit,
  status: locations.status,
};

export const tableFactColumns = {
  ...tableColumns,
  surface: locations.surface,
  covered: locations.covered,
  accessNote: locations.accessNote,
  openingHours: locations.openingHours,
};

/** Each typed word is somewhere in the name, so "Wienerstraße" and "boeckler park" find their tables. */
const hasTypedName = sql`${locations.looseName} like all (array(
  select '%' || word || '%' from unnest(string_to_array(${withoutUmlauts(param("name"))}, ' ')) word))`;

const nearestFirst = (db: Db, condition?: SQL) => {
  const km = kmFromCentre(locations);
  return db
    .select({ ...tableFactColumns, km: km.as("km") })
    .from(locations)
    .where(
      and(
        inCircle(locations),
        sql`(${locations.status} = 'approved' or ${locations.status} = 'pending' and ${locations.createdBy} = ${param("viewerId")})`,
        sql`${locations.kind} = any(${param("kinds")})`,
        condition,
        sql`(${param("afterId")}::uuid is null or (${km}, ${locations.id}) > (${param("afterKm")}, ${param("afterId")}))`,
      ),
    )
    .orderBy(sql`km`, locations.id)
    .limit(param("limit"));
};

const nearestTables = prepared("nearest_tables", nearestFirst);

export interface NearestTables {
  viewerId: string;
  circle: Circle;
  kinds: readonly Table["kind"][];
  name: string;
  after?: [km: number, id: string];
  limit: number;
}

export function selectNearestTables(
  db: Db,
  { circle, after, ...rest }: NearestTables,
): Promise<(TableFacts & { km: number })[]> {
  const values = {
    afterKm: after?.[0],
    afterId: after?.[1],
    ...rest,
    ...circleParams(circle),
  };
  // A name is looked for in a wide circle, which needs a plan of its own.
  return rest.name
    ? nearestFirst(db, hasTypedName).execute(values)
    : nearestTables(db, values);
}

export async function selectLocation(
  db: Db,
  id: string,
): Promise<LocationRow | undefined> {
  const [location] = await db
    .select()
    .from(locations)
    .where(eq(locations.id, id));
  return location;
}

export async function lockLocation(
  db: Db,
  id: string,
): Promise<LocationRow | undefined> {
  const [location] = await db
    .select()
    .from(locations)
    .where(eq(locations.id, id))
    .for("no key update");
  return location;
}

/** Pending tables count, whoever added them. */
export async function selectClosestTable(
  db: Db,
  circle: Circle,
): Promise<Table | undefined> {
  const [table] = await db
    .select(tableColumns)
    .from(locations)
    .where(and(inCircle(locations), ne(locations.status, "hidden")))
    .orderBy(kmFromCentre(locations))
    .limit(1)
    .execute(circleParams(circle));
  return table;
}

export async function insertLocation(
  db: Db,
  location: typeof locations.$inferInsert,
): Promise<string> {
  return only(
    await db.insert(locations).values(location).returning({ id: locations.id }),
  ).id;
}

export async function updateLocation(
  db: Db,
  id: string,
  changes: Partial<typeof locations.$inferInsert>,
): Promise<void> {
  await db.update(locations).set(changes).where(eq(locations.id, id));
}

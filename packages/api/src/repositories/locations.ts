import { and, eq, sql } from "drizzle-orm";

import type { TableFacts } from "@edgeball/contract/locations";
import type { Db } from "@edgeball/db";
import { locations } from "@edgeball/db/schema/locations";

import { circleParams, inCircle, kmFromCentre, type Circle } from "./geo";
import { param, prepared } from "./sql";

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

const nearestTables = prepared((db) => {
  const km = kmFromCentre(locations);
  return db
    .select({ ...tableFactColumns, km: km.as("km") })
    .from(locations)
    .where(
      and(
        inCircle(locations),
        sql`(${locations.status} = 'approved' or ${locations.status} = 'pending' and ${locations.createdBy} = ${param("viewerId")})`,
        sql`strpos(${locations.searchName}, ${param("name")}) > 0`,
        sql`(${param("afterId")}::uuid is null or (${km}, ${locations.id}) > (${param("afterKm")}, ${param("afterId")}))`,
      ),
    )
    .orderBy(sql`km`, locations.id)
    .limit(param("limit"))
    .prepare("nearest_tables");
});

interface NearestTables {
  viewerId: string;
  circle: Circle;
  name: string;
  after?: [km: number, id: string];
  limit: number;
}

export const selectNearestTables = (
  db: Db,
  { circle, after, ...rest }: NearestTables,
): Promise<(TableFacts & { km: number })[]> =>
  nearestTables(db).execute({
    ...rest,
    ...circleParams(circle),
    afterKm: after?.[0],
    afterId: after?.[1],
  });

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

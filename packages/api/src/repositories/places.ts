import { desc, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Db } from "@edgeball/db";
import { places, type placeNames } from "@edgeball/db/schema/places";
import type { Point } from "@edgeball/rules/geo";

import { kmFromCentre } from "./geo";
import { param, prepared, startsWith } from "./sql";

export type PlaceRow = typeof places.$inferSelect;
export type PlaceName = typeof placeNames.$inferSelect;

/** One way to read a search: a place's name, and words about where it lies. */
export interface Reading {
  name: string;
  around: string;
  /** The name may be cut short. */
  isPrefix: boolean;
}

/** How many results are wanted, and near where. */
export interface Ranking extends Partial<Point> {
  limit: number;
}

export type Area = Pick<PlaceRow, keyof typeof areaColumns>;

export interface AreaHit {
  area: Area;
  score: number;
}

export const areaColumns = {
  id: places.id,
  name: places.name,
  cityId: places.cityId,
  city: places.city,
  region: places.region,
  countryCode: places.countryCode,
  lat: places.lat,
  lng: places.lng,
};

// Scores are on the scale of a weight, which is the logarithm of a population.
const WHOLE_NAME_BONUS = sql.raw("3");
const DISTANCE_PENALTY = sql.raw("0.6");
const CANDIDATES = sql.raw("300");

export const matchesReading = sql`key >= reading.name and key <= reading.name || case when reading.is_prefix then '{' else '' end`;

export const nameScore = (typed: SQL): SQL =>
  sql`weight + (key = ${typed})::int * ${WHOLE_NAME_BONUS}`;

/** With no origin it is the same for every row. */
export const remoteness = (row: Record<keyof Point, SQLWrapper>): SQL =>
  sql`ln(1 + ${kmFromCentre(row)}) * ${DISTANCE_PENALTY}`;

export const readingParams = (
  readings: Reading[],
): Record<string, unknown> => ({
  names: readings.map(({ name }) => name),
  arounds: readings.map(({ around }) => around),
  prefixes: readings.map(({ isPrefix }) => isPrefix),
});

const bestPlaces = prepared((db) => {
  const hits = sql`(
    select named.place_id, max(named.score) as score
    from unnest(${param("names")}::text[], ${param("arounds")}::text[], ${param("prefixes")}::boolean[])
      as reading(name, around, is_prefix)
    cross join lateral (
      select place_id, ${nameScore(sql`reading.name`)} as score
      from place_names where ${matchesReading}
      order by score desc limit ${CANDIDATES}
    ) named
    where reading.around = '' or (
      select not exists (
          select from unnest(string_to_array(reading.around, ' ')) word
          where strpos(' ' || place.surroundings, ' ' || word) = 0
        ) or (place.city_id <> place.id and length(reading.around) > 2 and exists (
          select from place_names where place_id = place.city_id and ${startsWith(sql`key`, sql`reading.around`)}
        ))
      from places place where place.id = named.place_id
    )
    group by named.place_id order by score desc, named.place_id limit ${CANDIDATES}
  ) hit`;
  const score = sql<number>`hit.score - ${remoteness(places)}`.as("rank");
  return db
    .select({ area: areaColumns, score })
    .from(places)
    .innerJoin(hits, eq(places.id, sql`hit.place_id`))
    .orderBy(desc(score), places.id)
    .limit(param("limit"))
    .prepare("best_places");
});

export const selectBestPlaces = (
  db: Db,
  readings: Reading[],
  ranking: Ranking,
): Promise<AreaHit[]> =>
  bestPlaces(db).execute({ ...ranking, ...readingParams(readings) });

export async function selectPlace(
  db: Db,
  id: string,
): Promise<PlaceRow | undefined> {
  const [place] = await db.select().from(places).where(eq(places.id, id));
  return place;
}

export async function hasPlaces(db: Db): Promise<boolean> {
  const rows = await db.select({ id: places.id }).from(places).limit(1);
  return rows.length > 0;
}

export async function insertPlaces(
  db: Db,
  rows: PlaceRow[],
  names: PlaceName[],
): Promise<void> {
  await db.execute(sql`
    insert into places (id, name, city_id, city, region, country_code, lat, lng, population, surroundings)
    select * from json_to_recordset(${JSON.stringify(rows)}) as given(
      id text, name text, "cityId" text, city text, region text, "countryCode" text,
      lat float8, lng float8, population int, surroundings text)`);
  await db.execute(sql`
    insert into place_names (key, place_id, weight)
    select * from json_to_recordset(${JSON.stringify(names)}) as given(key text, "placeId" text, weight real)`);
}

/** Search reads the index alone only once the tables have been vacuumed. */
export async function vacuumPlaces(db: Db): Promise<void> {
  await db.execute(sql`vacuum analyze places, place_names`);
}

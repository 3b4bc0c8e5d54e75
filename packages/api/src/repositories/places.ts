import { desc, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Db } from "@edgeball/db";
import { placeNames, places } from "@edgeball/db/schema/places";
import type { Point } from "@edgeball/rules/geo";

import { insertMany } from "./bulk";
import { kmFromCentre } from "./geo";
import { prepared } from "./prepared";
import { only, param, startsWith } from "./sql";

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
const DISTANCE_PENALTY = sql.raw("0.85");
const TOWNS = sql.raw("20");
const CANDIDATES = sql.raw("300");

export const matchesReading = sql`key >= reading.name and key <= reading.name || case when reading.is_prefix then '{' else '' end`;

export const nameScore = (typed: SQL): SQL =>
  sql`weight + (key = ${typed})::int * ${WHOLE_NAME_BONUS}`;

/** The places most likely meant by a reading's words about where it lies, in any language. */
export const namedAround = sql`
  select place_id from place_names where ${startsWith(sql`key`, sql`reading.around`)}
  order by ${nameScore(sql`reading.around`)} desc limit ${TOWNS}`;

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

const bestPlaces = prepared("best_places", (db) => {
  const hits = sql`(
    select named.place_id, max(named.score) as score
    from unnest(${param("names")}::text[], ${param("arounds")}::text[], ${param("prefixes")}::boolean[])
      as reading(name, around, is_prefix)
    cross join lateral (
      select array_agg(place_id) as ids from (${namedAround}) named where length(reading.around) > 2
    ) cities
    cross join lateral (
      select place_id, ${nameScore(sql`reading.name`)} as score
      from place_names where ${matchesReading}
      order by score desc limit ${CANDIDATES}
    ) named
    where reading.around = '' or (
      select not exists (
          select from unnest(string_to_array(reading.around, ' ')) word
          where strpos(' ' || place.surroundings, ' ' || word) = 0
        ) or (place.city_id <> place.id and place.city_id = any(cities.ids))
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
    .limit(param("limit"));
});

export const selectBestPlaces = (
  db: Db,
  readings: Reading[],
  ranking: Ranking,
): Promise<AreaHit[]> =>
  bestPlaces(db, { ...ranking, ...readingParams(readings) });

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
  await db.execute(
    sql`with stored as (${insertMany(places, rows)}) ${insertMany(placeNames, names)}`,
  );
}

/** One transaction. Building the index afterwards is quicker than growing it name by name. */
export const withoutNameIndex = (
  db: Db,
  load: (db: Db) => Promise<void>,
): Promise<void> =>
  db.transaction(async (tx) => {
    const { rows } = await tx.execute<{ definition: string }>(
      sql`select pg_get_indexdef('place_names_by_key'::regclass) as definition`,
    );
    await tx.execute(sql`drop index place_names_by_key`);
    await load(tx);
    await tx.execute(sql.raw(only(rows).definition));
  });

/** Search reads the index alone only once the tables have been vacuumed. */
export async function vacuumPlaces(db: Db): Promise<void> {
  await db.execute(sql`vacuum analyze places, place_names`);
}

import { desc, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Db } from "@edgeball/db";
import {
  addresses,
  landmarks,
  parkPieces,
} from "@edgeball/db/schema/landmarks";
import { places } from "@edgeball/db/schema/places";
import { KM_PER_DEGREE, type Point } from "@edgeball/rules/geo";
import type { Outline } from "@edgeball/rules/outlines";

import { circleParams, inCircle, kmFromCentre, type Circle } from "./geo";
import {
  areaColumns,
  matchesReading,
  namedAround,
  nameScore,
  readingParams,
  remoteness,
  type AreaHit,
  type Ranking,
  type Reading,
} from "./places";
import { prepared } from "./prepared";
import { only, param } from "./sql";

export type LandmarkRow = typeof landmarks.$inferSelect;
type Landmark = Pick<LandmarkRow, keyof typeof landmarkColumns>;

export interface LandmarkReading extends Reading {
  number: string;
}

interface House extends Point {
  number: string;
  numberKey: string;
}

export interface LandmarkHit extends AreaHit {
  landmark: Landmark;
  house: House | null;
}

const CANDIDATES = sql.raw("100");
const HOUSE_BONUS = sql.raw("3");
const NUMBERED_STREET_BONUS = sql.raw("1");
const TOWN_EDGE_PENALTY = sql.raw("4");
const DEGREE_KM = sql.raw(`${KM_PER_DEGREE}`);

const landmarkColumns = {
  id: landmarks.id,
  kind: landmarks.kind,
  name: landmarks.name,
  lat: landmarks.lat,
  lng: landmarks.lng,
};

/** As in the index on park pieces. */
export const pieceBounds = sql`box(point(park_pieces.west, park_pieces.south), point(park_pieces.east, park_pieces.north))`;

const isPartOfLandmark = (part: typeof addresses | typeof parkPieces): SQL =>
  sql`${part.key} = ${landmarks.key}
    and ${part.lat} between ${landmarks.south} and ${landmarks.north}
    and ${part.lng} between ${landmarks.west} and ${landmarks.east}`;

/** A house may be mapped many times: as a building, an entrance and a shop. One of them stands for it. */
const houseNumbered = (numberKey: SQLWrapper): SQL => sql`lateral (
  select number, number_key as "numberKey", lat, lng from addresses
  where ${landmarks.kind} = 'street' and ${numberKey} <> ''
    and number_key = ${numberKey} and ${isPartOfLandmark(addresses)}
  order by length(number), lat, lng limit 1
) house`;

/** Thousands of names begin with the same few letters, so only those within about 50 km are ranked. */
const isWorthRanking = sql`(length(reading.name) > 4 or spelling.key = reading.name
  or abs(spelling.lat - ${param("lat")}::float8) < 0.5 and abs(spelling.lng - ${param("lng")}::float8) < 0.75) is not false`;

const bestLandmarks = prepared("best_landmarks", (db) => {
  // Borders are unknown, so a named town stands for a circle that grows with its population.
  const towns = sql`
    select 0 as lat, 0 as lng, 'infinity'::float8 as reach where reading.around = ''
    union all
    select lat, lng, (2.5 + sqrt(population) / 80) / ${DEGREE_KM}
    from (${namedAround}) named join places on places.id = named.place_id
    where reading.around <> '' and (select min(key) from landmark_names where ${matchesReading}) is not null`;
  const shareOfReach = sql`sqrt((spelling.lat - town.lat) ^ 2
    + ((spelling.lng - town.lng) * cosd(town.lat)) ^ 2) / town.reach`;
  const hits = sql`(
    select named.landmark_id, max(named.score) as score,
      (array_agg(reading.number order by length(reading.name) desc))[1] as number
    from unnest(${param("names")}::text[], ${param("arounds")}::text[], ${param("prefixes")}::boolean[], ${param("numbers")}::text[])
      as reading(name, around, is_prefix, number)
    cross join lateral (${towns}) town
    cross join lateral (
      select landmark_id, ${nameScore(sql`reading.name`)} - ${shareOfReach} * ${TOWN_EDGE_PENALTY}
        - ${remoteness({ lat: sql`spelling.lat`, lng: sql`spelling.lng` })} as score
      from landmark_names spelling
      where ${matchesReading} and spelling.lat between town.lat - town.reach and town.lat + town.reach
        and ${isWorthRanking} and ${shareOfReach} <= 1
      order by score desc limit ${CANDIDATES}
    ) named
    group by named.landmark_id order by score desc, named.landmark_id limit ${CANDIDATES}
  ) hit`;
  const score = sql<number>`hit.score + (house.number is not null)::int * ${HOUSE_BONUS}
    + (hit.number <> '' and ${landmarks.kind} = 'street')::int * ${NUMBERED_STREET_BONUS}`;
  // "wiener str 10" does not mean the playground that is filed as "Wiener Str. 47".
  const isParkAtOtherNumber = sql`hit.number <> '' and ${landmarks.kind} = 'park' and ${landmarks.key} ~ '[0-9]'`;
  return db
    .select({
      landmark: landmarkColumns,
      area: areaColumns,
      house: sql<House | null>`to_json(house)`,
      score,
    })
    .from(landmarks)
    .innerJoin(hits, eq(landmarks.id, sql`hit.landmark_id`))
    .innerJoin(places, eq(places.id, landmarks.areaId))
    .leftJoin(houseNumbered(sql`hit.number`), sql`true`)
    .where(sql`not (${isParkAtOtherNumber})`)
    .orderBy(desc(score), landmarks.id)
    .limit(param("limit"));
});

export const selectBestLandmarks = (
  db: Db,
  readings: LandmarkReading[],
  ranking: Ranking,
): Promise<LandmarkHit[]> =>
  bestLandmarks(db, {
    ...ranking,
    ...readingParams(readings),
    numbers: readings.map(({ number }) => number),
  });

const hasId = eq(landmarks.id, param("id"));

const landmarkById = prepared("landmark_by_id", (db) =>
  db.select(landmarkColumns).from(landmarks).where(hasId),
);

export const selectLandmark = async (
  db: Db,
  id: string,
): Promise<Landmark | undefined> => (await landmarkById(db, { id }))[0];

const houseOnStreet = prepared("house_on_street", (db) =>
  db
    .select({ house: sql<House>`to_json(house)` })
    .from(landmarks)
    .innerJoin(houseNumbered(param("numberKey")), sql`true`)
    .where(hasId),
);

export const selectHouse = async (
  db: Db,
  id: string,
  numberKey: string,
): Promise<House | undefined> =>
  (await houseOnStreet(db, { id, numberKey }))[0]?.house;

const kmToStreet = prepared("km_to_street", (db) =>
  db
    .select({ km: sql<number>`min(${kmFromCentre(addresses)})` })
    .from(landmarks)
    .innerJoin(addresses, isPartOfLandmark(addresses))
    .where(hasId),
);

export const selectKmToStreet = async (
  db: Db,
  id: string,
  { lat, lng }: Point,
): Promise<number> => only(await kmToStreet(db, { id, lat, lng })).km;

const outlinesOfPark = prepared("outlines_of_park", (db) =>
  db
    .select({ outline: parkPieces.outline })
    .from(landmarks)
    .innerJoin(parkPieces, isPartOfLandmark(parkPieces))
    .where(hasId),
);

export const selectOutlines = async (db: Db, id: string): Promise<Outline[]> =>
  (await outlinesOfPark(db, { id })).map(({ outline }) => outline);

const streetDataInCircle = prepared("street_data_in_circle", (db) => {
  const nearestCorner = {
    lat: sql`greatest(south, least(north, ${param("lat")}))`,
    lng: sql`greatest(west, least(east, ${param("lng")}))`,
  };
  // The ordering keeps the planner on the index; for a bare EXISTS it would gamble on a table scan.
  return db
    .select({ isFound: sql`true` })
    .from(
      sql`(
        (select from addresses where ${inCircle(addresses)} order by lat, lng limit 1)
        union all
        select from park_pieces
        where ${pieceBounds} && box(point(${param("west")}, ${param("south")}), point(${param("east")}, ${param("north")}))
          and ${kmFromCentre(nearestCorner)} <= ${param("radiusKm")}
      ) nearby`,
    )
    .limit(1);
});

export const hasStreetData = async (db: Db, circle: Circle): Promise<boolean> =>
  (await streetDataInCircle(db, circleParams(circle))).length > 0;

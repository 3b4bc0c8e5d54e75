import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

import { boxAround, EARTH_RADIUS_KM, type Point } from "@edgeball/rules/geo";

import { param } from "./sql";

interface Positioned {
  lat: SQLWrapper;
  lng: SQLWrapper;
}

export interface Circle extends Point {
  radiusKm: number;
}

const float = (name: string): SQL => sql`${param(name)}::float8`;

/** Haversine distance from the circle's centre. */
export const kmFromCentre = (row: Positioned): SQL<number> =>
  sql<number>`${sql.raw(`${2 * EARTH_RADIUS_KM}`)} * asin(sqrt(least(1,
    (1 - cos(radians(${row.lat} - ${float("lat")}))
      + cos(radians(${row.lat})) * cos(radians(${float("lat")})) * (1 - cos(radians(${row.lng} - ${float("lng")})))) / 2)))`;

/** The box narrows a `(lat, lng)` index; the distance decides. */
export const inCircle = (row: Positioned): SQL =>
  sql`(${row.lat} between ${float("south")} and ${float("north")}
    and ${row.lng} between ${float("west")} and ${float("east")}
    and ${kmFromCentre(row)} <= ${float("radiusKm")})`;

/** The values for the placeholders of `inCircle` and `kmFromCentre`. */
export function circleParams({
  lat,
  lng,
  radiusKm,
}: Circle): Record<string, number> {
  const box = boxAround({ lat, lng }, radiusKm);
  // Across 180° the band of latitudes alone narrows the search.
  const span = box.west > box.east ? { west: -180, east: 180 } : {};
  return { lat, lng, radiusKm, ...box, ...span };
}

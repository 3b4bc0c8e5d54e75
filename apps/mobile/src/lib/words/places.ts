import type { Table } from "@edgeball/contract/locations";
import type { Me } from "@edgeball/contract/me";
import type { Place } from "@edgeball/contract/places";
import { counted } from "@edgeball/rules/text";

import { capitalised, dotted } from "./text";

/** Takes a distance that is rounded already. */
export const distanceInWords = (km: number): string =>
  km === 0 ? "under 0.5 km" : `${km} km`;

/** "Outdoor · 3 tables · lit · 1.5 km". */
export const tableLine = (table: Table, km: number): string =>
  dotted(
    table.status === "pending" && "Unconfirmed",
    capitalised(table.kind),
    counted(table.tableCount, "table"),
    table.lit && "lit",
    distanceInWords(km),
  );

/** "Hauptstraße 5" in one part of a city, and "Hauptstraße" in another. */
const areNamesakes = (a: Place, b: Place): boolean =>
  a.city === b.city &&
  a.neighbourhood !== b.neighbourhood &&
  (a.name.startsWith(b.name) || b.name.startsWith(a.name));

/** What tells a place from its namesakes: "Bavaria, Germany", "Street in Berlin, near Pankow". */
export function placeContext(place: Place, among: Place[] = []): string {
  const { kind, neighbourhood, city, region, country } = place;
  if (kind !== "area") {
    // The nearest neighbourhood's centre is often across a border, so it is named only where it helps.
    const part =
      among.some(
        (other) => other.kind !== "area" && areNamesakes(place, other),
      ) && neighbourhood?.replace(`${city} `, "");
    return `${capitalised(kind)} in ${city}, ${part ? `near ${part}` : country}`;
  }
  const parts = neighbourhood
    ? [city, !region?.includes(city) && region]
    : [region];
  return [...parts, country].filter(Boolean).join(", ");
}

export const homeArea = ({
  neighbourhood,
  city,
}: Pick<Me, "neighbourhood" | "city">): string =>
  neighbourhood ? `${neighbourhood}, ${city}` : city;

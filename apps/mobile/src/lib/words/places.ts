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

/** What tells a place from its namesakes: "Bavaria, Germany", "Park in Berlin, near Kreuzberg". */
export function placeContext({
  kind,
  neighbourhood,
  city,
  region,
  country,
}: Place): string {
  if (kind !== "area") {
    const part = neighbourhood?.startsWith(`${city} `)
      ? neighbourhood.slice(city.length + 1)
      : neighbourhood;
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

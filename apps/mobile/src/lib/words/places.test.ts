import { expect, test } from "vitest";

import type { Place } from "@edgeball/contract/places";

import { placeContext } from "./places";

const inBerlin = (kind: Place["kind"], name: string, neighbourhood: string) =>
  ({ kind, name, neighbourhood, city: "Berlin", country: "Germany" }) as Place;

test("a neighbourhood is named only to tell namesakes apart", () => {
  const found = [
    inBerlin("street", "Wiener Straße", "Berlin Treptow"),
    inBerlin("address", "Bahnhofstraße 5", "Berlin Köpenick"),
    inBerlin("street", "Bahnhofstraße", "Lichtenrade"),
  ];

  expect(found.map((place) => placeContext(place, found))).toEqual([
    "Street in Berlin, Germany",
    "Address in Berlin, near Köpenick",
    "Street in Berlin, near Lichtenrade",
  ]);
});

import { afterAll, beforeAll, expect, test } from "vitest";

import { loadGazetteer } from "@edgeball/api/services/places/gazetteer";

import { createWorld } from "../support/world";

let world;
let search;

beforeAll(async () => {
  world = await createWorld();
  await world.sql("truncate places, place_names");
  await loadGazetteer(world.ctx.db);
  const { api } = await world.player();
  search = async (q) => (await api.places.search({ q })).items;
});
afterAll(() => world.stop());

const kreuzberg = {
  neighbourhood: "Kreuzberg",
  city: "Berlin",
  countryCode: "DE",
};
const munich = {
  name: "Munich",
  neighbourhood: null,
  region: "Bavaria",
  country: "Germany",
};

test.for([
  ["kreuzb", kreuzberg],
  ["  Kreuzberg,   Berlin ", kreuzberg],
  ["Berlin-Kreuzberg", kreuzberg],
  ["kreuzberg b", kreuzberg],
  ["neukoelln", { neighbourhood: "Neukölln" }],
  ["berlin mitte", { neighbourhood: "Mitte", city: "Berlin" }],
  ["berlin", { name: "Berlin", countryCode: "DE" }],
  ["munchen", munich],
  ["Muenchen", munich],
  ["München", munich],
  ["Munich", munich],
  ["Мюнхен", munich],
  ["pasing münchen", { neighbourhood: "Pasing", city: "Munich" }],
  ["lodz", { name: "Łódź" }],
  ["wien", { name: "Vienna", countryCode: "AT" }],
  [
    "hackney london",
    { neighbourhood: "Hackney", city: "London", countryCode: "GB" },
  ],
  ["brooklyn", { neighbourhood: "Brooklyn", city: "New York City" }],
  ["new york", { name: "New York City" }],
  ["paris texas", { name: "Paris", region: "Texas" }],
  ["Paris, TX", { name: "Paris", region: "Texas" }],
  ["Potsdam", { city: "Potsdam", neighbourhood: null, countryCode: "DE" }],
])("%s comes first for what people type", async ([q, place]) => {
  expect((await search(q))[0]).toMatchObject(place);
});

test("places that share a name differ in their region", async () => {
  const springfields = (await search("springfield")).filter(
    ({ name }) => name === "Springfield",
  );
  expect(springfields.length).toBeGreaterThan(10);
  expect(
    new Set(springfields.map(({ region, country }) => `${region} ${country}`))
      .size,
  ).toBe(springfields.length);
});

test.for(["", "%", "'; drop table places; --", "qqqqzzzz"])(
  "%j finds nothing",
  async (q) => {
    expect(await search(q)).toEqual([]);
  },
);

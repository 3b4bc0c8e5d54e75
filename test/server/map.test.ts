import { expect } from "vitest";

import { boxInView, isInBox } from "@edgeball/rules/map";

import { KREUZBERG, northOf } from "../support/places";
import { allPages, expectRefusal, test } from "../support/server-test";

const PHONE = { width: 390, height: 800 };
const WORLD = { south: -90, north: 90, west: -180, east: 180 };
const ZOOMS = Array.from({ length: 21 }, (_, zoom) => zoom);

const view = (centre, zoom) => boxInView({ ...centre, zoom }, PHONE);
const names = ({ tables }) => tables.map(({ name }) => name).sort();
const total = ({ tables, clusters }) =>
  clusters.reduce((sum, { count }) => sum + count, tables.length);

/** A spiral that is dense in the middle, as a city is. */
const scatter = (world, { lat, lng }, count) =>
  world.sql(
    `insert into locations (name, search_name, kind, lat, lng, table_count, status, updated_at)
     select 'Table', 'table', 'outdoor', $1 + reach * sin(n), mod(($2 + reach * cos(n) + 540)::numeric, 360) - 180, 1, 'approved', now()
     from generate_series(1, $3) n, lateral (select 20 * (n::float8 / $3) ^ 5 as reach) spiral returning lat, lng`,
    lat,
    lng,
    count,
  );

test.for([
  ["Berlin", KREUZBERG],
  ["180°", { lat: -16.8, lng: 180 }],
])(
  "around %s, no zoom has over 300 markers or loses a table",
  async ([, centre], { world }) => {
    const { api } = await world.player();
    const all = await scatter(world, centre, 3000);

    for (const zoom of ZOOMS) {
      const box = view(centre, zoom);
      const area = await api.locations.map(box);
      const ids = area.tables.map(({ id }) => id);

      expect(ids.length + area.clusters.length).toBeLessThanOrEqual(300);
      expect(new Set(ids).size).toBe(ids.length);
      expect(area.clusters.filter(({ count }) => count < 2)).toEqual([]);
      expect(total(area)).toBeGreaterThanOrEqual(
        all.filter((table) => isInBox(table, box)).length,
      );
      expect(total(area)).toBeLessThanOrEqual(
        all.filter((table) => isInBox(table, view(centre, zoom - 1))).length,
      );
    }
  },
);

test("a few tables are pins at every zoom, at the poles and on 180° too", async ({
  world,
}) => {
  const { api } = await world.player();
  const spots = {
    a: [90, 0],
    b: [-90, 10],
    c: [0, 180],
    d: [10, -180],
    e: [0, 0],
  };
  for (const [name, [lat, lng]] of Object.entries(spots))
    await world.table({ name, lat, lng });

  expect(names(await api.locations.map(WORLD))).toEqual(Object.keys(spots));
  for (const zoom of ZOOMS)
    expect(
      names(await api.locations.map(view({ lat: 0, lng: 0 }, zoom))),
    ).toContain("e");
});

test.for([5, 14])(
  "at zoom %i the layers choose the tables",
  async (zoom, { world }) => {
    const { api } = await world.player();
    await world.table({ name: "Park" });
    await world.table({ name: "Hall", kind: "indoor" });
    await world.table({ name: "New", status: "pending" });
    await world.table({ name: "Gone", status: "hidden" });
    const shown = async (layers) =>
      names(await api.locations.map({ ...view(KREUZBERG, zoom), ...layers }));

    expect(await shown({})).toEqual(["Hall", "Park"]);
    expect(await shown({ kind: "indoor" })).toEqual(["Hall"]);
    expect(await shown({ kind: "outdoor", unconfirmed: false })).toEqual([
      "Park",
    ]);
    expect(await shown({ unconfirmed: true })).toEqual(["Hall", "New", "Park"]);
    expect((await api.locations.list({ kind: "indoor" })).items).toMatchObject([
      { name: "Hall" },
    ]);
  },
);

test("the list runs nearest first out to its radius, whatever the page size", async ({
  world,
}) => {
  const { api } = await world.player();
  const within = [0, 0.5, 1.9, 2.1, 7.9, 8.1, 24.9];
  for (const km of [25.1, ...within])
    await world.table({ name: `${km}`, ...northOf(KREUZBERG, km) });

  for (const limit of [1, 3, 20]) {
    const tables = await allPages(api.locations.list, { limit });
    expect(tables.map(({ name }) => Number(name))).toEqual(within);
  }
});

test("a table is found by its name as people type it", async ({ world }) => {
  const { api } = await world.player();
  const typed = {
    Böcklerpark: ["boeckler", "Böckler Park", "BOCKLERP"],
    "Wiener Straße 10": ["Wienerstraße", "wiener str. 10", "10 wiener stras"],
    "Goerli, Blaue Halle": ["görli", "blaue", "halle goerli"],
  };
  for (const name of Object.keys(typed)) await world.table({ name });

  for (const [name, queries] of Object.entries(typed)) {
    for (const q of queries)
      expect((await api.locations.list({ q })).items, q).toMatchObject([
        { name },
      ]);
  }
});

test("clusters follow whoever moves, hides or deletes tables", async ({
  world,
}) => {
  const { api } = await world.player();
  await scatter(world, KREUZBERG, 1000);
  const some = (count) =>
    `id in (select id from locations where status = 'approved' and lat > 0 limit ${count})`;

  await world.sql(`update locations set status = 'hidden' where ${some(100)}`);
  await world.sql(`delete from locations where ${some(50)}`);
  await world.sql(
    `update locations set lat = -33, lng = 151 where ${some(400)}`,
  );

  const area = await api.locations.map(WORLD);
  expect(total(area)).toBe(850);
  expect(area.clusters).toContainEqual({ lat: -33, lng: 151, count: 400 });
});

test("refuses a box that is upside down", async ({ world }) => {
  const { api } = await world.player();
  await expectRefusal(
    api.locations.map({
      ...WORLD,
      south: northOf(KREUZBERG, 1).lat,
      north: KREUZBERG.lat,
    }),
    "BAD_REQUEST",
    /"south" can't be above "north"/,
  );
});

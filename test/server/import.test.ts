import { readFile } from "node:fs/promises";
import { gzipSync } from "node:zlib";

import { expect } from "vitest";

import { DAY } from "@edgeball/rules/time";

import { collection, KIEZ, mappedTable, test } from "../support/map-files";
import { KREUZBERG, northOf } from "../support/places";

const at = (metres) => northOf(KREUZBERG, 0.5 + metres / 1000);

const tablesOf = (world) =>
  world.sql(`select id, name, kind, lat, lng, table_count, surface, covered, lit, access_note, opening_hours
    from locations where status = 'approved' order by search_name`);

test("public tables become named locations, once", async ({ world, load }) => {
  await load(KIEZ);
  expect(await tablesOf(world)).toMatchObject([
    {
      name: "Kreuzberg, 700 m south",
      kind: "outdoor",
      lit: null,
      covered: null,
    },
    { name: "Lübecker Straße 10", table_count: 1, lat: 52.5004, lng: 13.41 },
    { name: "Lübecker Straße 30", kind: "indoor" },
    {
      name: "Möwenpark",
      table_count: 3,
      lit: true,
      covered: false,
      surface: "Paving stones",
      access_note: "Free.",
    },
    {
      name: "TTC Kantenglück",
      kind: "indoor",
      table_count: 12,
      opening_hours: "Mo-Fr 17:00-22:00",
    },
  ]);

  const everything = () =>
    Promise.all(
      ["locations", "addresses", "landmarks", "import_links"].map((table) =>
        world.sql(`select * from ${table} order by 1, 2`),
      ),
    );
  const before = await everything();
  expect(await load(KIEZ)).toMatchObject({
    added: 0,
    updated: 0,
    unchanged: 5,
  });
  expect(await everything()).toEqual(before);
});

test("tables take the names of streets and parks that come later", async ({
  world,
  file,
  load,
}) => {
  const { features } = JSON.parse(await readFile(KIEZ, "utf8"));
  const isTable = ({ properties }) => properties?.sport;
  await load(await file(features.filter(isTable)));
  const before = await tablesOf(world);
  expect(new Set(before.map(({ name }) => name)).size).toBe(5);

  const places = collection(features.filter((feature) => !isTable(feature)));
  await load(await file(gzipSync(`\uFEFF${places}`), "places.geojson.gz"));
  expect((await tablesOf(world)).map(({ name }) => name)).toContain(
    "Möwenpark",
  );
  expect(await load(KIEZ)).toMatchObject({
    added: 0,
    updated: 0,
    unchanged: 5,
  });
});

test("neighbours never share a name", async ({ world, file, load }) => {
  await world.table({ name: "Schulhof", ...at(900) });
  const tables = [0, 40].map((metres, id) =>
    mappedTable(id, at(metres), { name: "Schulhof" }),
  );
  await load(await file(tables));
  expect((await tablesOf(world)).map(({ name }) => name)).toEqual([
    "Schulhof",
    "Schulhof (2)",
    "Schulhof (3)",
  ]);
});

test("overlapping files count a table once, in either order", async ({
  world,
  file,
  load,
}) => {
  const merged = await file([mappedTable(1, at(5), { capacity: "3" })]);
  const single = await file(
    [1, 2, 3].map((id) => mappedTable(id, at(id * 20))),
  );
  await load(merged);
  await load(single);
  const oneWay = await tablesOf(world);
  expect(oneWay).toMatchObject([{ table_count: 3 }]);

  await world.sql("delete from locations");
  await world.sql("delete from mapped_tables");
  await load(single);
  await load(merged);
  expect(await tablesOf(world)).toEqual(oneWay);
});

test("a re-import updates tables, but not those that people have touched", async ({
  world,
  file,
  load,
}) => {
  const { id: createdBy } = await world.player();
  await world.table({ name: "Own", createdBy, ...at(610) });
  const mapped = (tags) =>
    ["Edited", "Hidden", "Plain", "Twin"].map((name, index) =>
      mappedTable(index, at(index * 200), { name, ...tags }),
    );
  await load(await file(mapped({ lit: "no", capacity: "4" })));
  await world.sql(
    "update locations set lat = lat + 0.05, edited_at = now() where name = 'Edited'",
  );
  await world.sql(
    "update locations set status = 'hidden' where name = 'Hidden'",
  );

  const counts = await load(await file(mapped({ lit: "yes", capacity: "3" })));
  expect(counts).toMatchObject({ added: 0, updated: 1, leftAlone: 3 });
  expect(await tablesOf(world)).toMatchObject([
    { name: "Edited", lit: false, lat: expect.closeTo(at(0).lat + 0.05, 5) },
    { name: "Own", lit: null },
    { name: "Plain", lit: true, table_count: 3 },
  ]);
});

test("a table that closes is hidden once no play is planned there, until it opens again", async ({
  world,
  file,
  load,
}) => {
  await load(await file([mappedTable(1, at(0))]));
  const [{ id }] = await tablesOf(world);
  await world.post(await world.player(), { locationId: id });
  const closed = await file([mappedTable(1, at(0), { access: "private" })]);
  expect(await load(closed)).toMatchObject({ hidden: 0 });

  world.advance(DAY);
  expect(await load(closed)).toMatchObject({ hidden: 1 });
  expect(await tablesOf(world)).toEqual([]);

  const open = await file([mappedTable(1, at(0), { access: "yes" })]);
  expect(await load(open)).toMatchObject({ added: 0, updated: 1 });
  expect(await tablesOf(world)).toMatchObject([{ id }]);

  await world.sql("update locations set status = 'hidden'");
  expect(await load(open)).toMatchObject({ updated: 0, leftAlone: 1 });
});

test("a new table between two locations makes them one", async ({
  world,
  file,
  load,
}) => {
  await load(await file([mappedTable(1, at(0)), mappedTable(2, at(50))]));
  await load(await file([mappedTable(3, at(25))]));
  expect(await tablesOf(world)).toMatchObject([{ table_count: 3 }]);
});

test("two imports at once make no doubles", async ({ world, load }) => {
  await Promise.all([load(KIEZ), load(KIEZ)]);
  expect(await tablesOf(world)).toHaveLength(5);
});

test("a broken file is named with its cause, and nothing is imported", async ({
  world,
  file,
  load,
}) => {
  const good = collection([mappedTable(1, at(0), { name: "Möwe" })]);
  const projected = mappedTable(2, { lat: 6891041, lng: 1491681 });
  for (const [name, content, cause] of [
    ["cut.geojson", good.slice(0, -30), /ends too early/],
    ["cut.geojson.gz", gzipSync(good).subarray(0, 60), /ends too early/],
    ["plain.geojson.gz", good, /not compressed/],
    ["empty.geojson", "", /is empty/],
    ["typo.geojson", good.replace('"sport":', '"sport"'), /not valid JSON/],
    [
      "page.geojson",
      "<html>Too many requests</html>",
      /not valid JSON: Unexpected "<" after 0 features/,
    ],
    ["overpass.json", '{"elements":[]}', /not a GeoJSON/],
    ["latin.geojson", Buffer.from(good, "latin1"), /not UTF-8/],
    ["metres.geojson", [projected], /Feature 1 .* in degrees/],
    ["region.osm.pbf", "", /osmium tags-filter .*\n *osmium export/],
  ]) {
    const path = await file(content, name);
    const { message } = await load(KIEZ, path).catch((error) => error);
    expect(message).toContain(path);
    expect(message).toMatch(cause);
  }
  await expect(load(KIEZ, "gone.geojson")).rejects.toThrow(/no such file/);
  for (const table of ["locations", "mapped_tables", "addresses"])
    expect(await world.sql(`table ${table}`)).toEqual([]);
});

import { dirname } from "node:path";

import { expect, vi } from "vitest";

import { inTransaction } from "@edgeball/api/services/transaction";
import { importDataDir } from "@edgeball/dev-server/data-dir";
import { addAddresses } from "@edgeball/dev-server/demo/addresses";
import { STREETS } from "@edgeball/dev-server/demo/streets";
import { addTables, PARKS, SITES } from "@edgeball/dev-server/demo/tables";
import { distanceKm } from "@edgeball/rules/geo";

import { house, KIEZ, mappedTable, spot, test } from "../support/map-files";
import { KREUZBERG, MUNICH, northOf, POTSDAM } from "../support/places";
import { allPages, expectRefusal } from "../support/server-test";

async function searcher(world, profile = {}) {
  const { api } = await world.player(profile);
  const search = async (q, more = {}) =>
    (await api.places.search({ q, ...more })).items;
  const check = async (q, { lat, lng }) =>
    api.places.checkPin({ id: (await search(q))[0].id, lat, lng });
  return { api, search, check };
}

test("addresses, streets and parks are found as people type them", async ({
  world,
  load,
}) => {
  await addAddresses(world.ctx);
  await load(KIEZ);
  const { search } = await searcher(world);
  for (const [kind, name, ...queries] of [
    ["address", "Wiener Straße 10", "wiener str 10", "Wienerstraße 10, Berlin"],
    [
      "address",
      "Wiener Straße 10",
      "10 wiener strasse",
      "Berlin, Wiener Str.10",
    ],
    ["address", "Wiener Straße 10", "Wiener Straße 10, 10999 Berlin, Germany"],
    ["address", "Wiener Straße 10", "wienerstr10", "wiener 10 kreuzberg"],
    ["address", "Lübecker Straße 12b", "luebecker str 12 B", "lubecker 12b"],
    ["street", "Wiener Straße", "wiener", "wiener stras", "wiener str 999"],
    ["park", "Görlitzer Park", "gorlitzer park", "Goerlitzer Park, Kreuzberg"],
    ["park", "Volkspark Hasenheide", "hasenheide"],
    ["area", "Vienna", "wien"],
    ["area", "Friedrichshain", "friedrichshain"],
  ]) {
    for (const q of queries)
      expect((await search(q))[0], q).toMatchObject({ kind, name });
  }
  expect(await search("möwenpark")).toMatchObject([{ city: "Berlin" }]);
  expect(await search("wiener str 10 münchen")).toEqual([]);
});

test("a house number means the street, and not a green that is filed under it", async ({
  world,
  file,
  load,
}) => {
  const green = (name) => spot(KREUZBERG, { leisure: "park", name });
  await load(
    await file([
      house("Netzweg", "10", KREUZBERG),
      green("Netzweg 47-48"),
      green("Netzweg"),
    ]),
  );
  const { search } = await searcher(world);
  const park = { kind: "park", name: "Netzweg" };

  expect(await search("netzweg 10")).toMatchObject([{ kind: "address" }, park]);
  expect(await search("netzweg 5")).toMatchObject([{ kind: "street" }, park]);
  expect(await search("netzweg 47")).toHaveLength(3);
});

test("a few letters find the streets nearby, and a whole name finds them anywhere", async ({
  world,
  file,
  load,
}) => {
  await load(
    await file([
      house("Xqzweg", "1", POTSDAM),
      house("Xqzweg", "1", MUNICH),
      house("Qxz", "1", MUNICH),
    ]),
  );
  const { search } = await searcher(world);

  expect(await search("xqz")).toMatchObject([{ city: "Potsdam" }]);
  expect(await search("xqzwe")).toHaveLength(2);
  expect(await search("qxz")).toMatchObject([{ city: "Munich" }]);
});

test("the nearer of two namesakes comes first, unless a town is named", async ({
  world,
  file,
  load,
}) => {
  const towns = [KREUZBERG, POTSDAM, MUNICH];
  await load(await file(towns.map((town) => house("Netzweg", "1", town))));
  const { api, search } = await searcher(world, { home: POTSDAM });
  const cities = (places) => places.map(({ city }) => city);

  const fromHome = await allPages(api.places.search, {
    q: "netzweg",
    limit: 1,
  });
  expect(cities(fromHome)).toEqual(["Potsdam", "Berlin", "Munich"]);
  expect(cities(await search("netzweg 1", northOf(MUNICH, 1)))[0]).toBe(
    "Munich",
  );
  expect(cities(await search("netzweg 1 münchen"))).toEqual(["Munich"]);
});

test("a street that runs through two villages has each one's numbers", async ({
  world,
  file,
  load,
}) => {
  const border = { lat: 47.153, lng: 9.514 };
  const inSchaan = northOf(border, 0.6);
  await load(
    await file([
      house("Netzweg", "1", border, "Vaduz"),
      house("Netzweg", "1", inSchaan, "Schaan"),
    ]),
  );
  const { check } = await searcher(world);
  expect(await check("netzweg 1 schaan", inSchaan)).toMatchObject({
    metres: 0,
  });
  expect(await check("netzweg 1 vaduz", inSchaan)).toMatchObject({
    metres: 600,
  });
});

test("a home is always an area", async ({ world, load }) => {
  await load(KIEZ);
  const { api, search } = await searcher(world);
  expect(await search("möwenpark", { only: "areas" })).toEqual([]);
  const [{ id }] = await search("möwenpark");
  await expectRefusal(api.me.update({ homePlaceId: id }), "BAD_REQUEST");
});

test("a pin is measured to the address, the street's nearest address or the park's outline", async ({
  world,
  load,
}) => {
  await load(KIEZ);
  const { api, check } = await searcher(world);
  for (const [q, edge] of [
    ["lübecker str 10", { lat: 52.5, lng: 13.41 }],
    ["lübecker str", { lat: 52.5, lng: 13.418 }],
    ["möwenpark", { lat: 52.502, lng: 13.402 }],
  ]) {
    expect(await check(q, northOf(edge, 0.095))).toMatchObject({
      metres: 95,
      verdict: "near",
    });
    expect(await check(q, northOf(edge, 0.105))).toMatchObject({
      verdict: "too_far",
      message: expect.stringMatching(/105 m from .* within 100 m/),
    });
  }
  const inside = { lat: 52.501, lng: 13.401 };
  expect(await check("möwenpark", inside)).toMatchObject({ metres: 0 });
  await expectRefusal(
    api.places.checkPin({ id: "a_b", ...inside }),
    "NOT_FOUND",
  );
});

test("a town stands as the address only where there is no street data", async ({
  world,
  file,
  load,
}) => {
  const park = spot(MUNICH, { leisure: "park", name: "Netzpark" });
  await load(await file([house("Netzweg", "1", POTSDAM), park]));
  const { check } = await searcher(world);
  for (const [q, town] of Object.entries({
    potsdam: POTSDAM,
    munich: MUNICH,
  })) {
    const checks = await Promise.all(
      [0, 4.9, 5.1, 9.9, 10.1].map((km) => check(q, northOf(town, km))),
    );
    expect(checks.map(({ verdict }) => verdict).join()).toBe(
      "too_far,too_far,unchecked,unchecked,too_far",
    );
  }
});

test("each demo table is within 100 m of a demo street or park", async ({
  world,
}) => {
  await addAddresses(world.ctx);
  const { api, search } = await searcher(world);
  const found = await Promise.all(
    [...STREETS, ...PARKS].map(([name]) => search(name)),
  );
  for (const [name, lat, lng] of SITES) {
    const checks = await Promise.all(
      found
        .flat()
        .filter((place) => distanceKm(place, { lat, lng }) < 0.8)
        .map(({ id }) => api.places.checkPin({ id, lat, lng })),
    );
    expect(
      checks.map(({ verdict }) => verdict),
      name,
    ).toContain("near");
  }
});

const WIENER_10 = { lat: 52.4991, lng: 13.4281 };
const GOERLI = { lat: 52.4971, lng: 13.4365 };

test.for(["the command", "DATA_DIR"])(
  "data from %s replaces the demo's, and doubles nothing",
  async (way, { world, file, load }) => {
    await addTables(world.ctx);
    await addAddresses(world.ctx);
    const path = await file([
      house("Wiener Straße", "10", WIENER_10),
      spot(GOERLI, { leisure: "park", name: "Görlitzer Park" }),
      mappedTable(1, GOERLI),
    ]);
    vi.spyOn(console, "log").mockReturnValue();
    await (way === "DATA_DIR"
      ? importDataDir(world.ctx, dirname(path))
      : load(path));

    const { search } = await searcher(world);
    expect(await search("wiener str 10")).toMatchObject([WIENER_10]);
    expect(await search("gorlitzer park")).toMatchObject([GOERLI]);
    expect(await world.sql("table locations")).toHaveLength(SITES.length);
  },
);

test("DATA_DIR reads a file again only when it has changed", async ({
  world,
  file,
}) => {
  const log = vi.spyOn(console, "log").mockReturnValue();
  const write = () => file([mappedTable(1, MUNICH)], "tables.geojson");
  const folder = dirname(await write());
  await importDataDir(world.ctx, folder);
  log.mockClear();
  await importDataDir(world.ctx, folder);
  expect(log).not.toHaveBeenCalled();

  await write();
  await importDataDir(world.ctx, folder);
  expect(log).toHaveBeenCalledWith("Reading tables.geojson");
  log.mockRestore();
});

test("a demo that comes after an import doubles nothing either", async ({
  world,
  file,
  load,
}) => {
  await load(
    await file([
      house("Wiener Straße", "10", WIENER_10),
      mappedTable(1, GOERLI, { name: "Görlitzer Park" }),
    ]),
  );
  await inTransaction(world.ctx, async (ctx) => {
    await addTables(ctx);
    await addAddresses(ctx);
  });
  const { search } = await searcher(world);
  expect(await search("wiener str 10")).toMatchObject([WIENER_10]);
  expect(await world.sql("table locations")).toHaveLength(SITES.length);
});

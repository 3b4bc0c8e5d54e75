import { expect } from "vitest";

import { addAddresses } from "@edgeball/dev-server/demo/addresses";

import { house, KIEZ, spot, test } from "../support/map-files";
import { KREUZBERG, MUNICH, northOf, POTSDAM } from "../support/places";
import { searcher } from "../support/searcher";
import { allPages, expectRefusal } from "../support/server-test";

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

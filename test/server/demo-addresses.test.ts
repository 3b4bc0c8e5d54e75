import { dirname } from "node:path";

import { expect, vi } from "vitest";

import { inTransaction } from "@edgeball/api/services/transaction";
import { importDataDir } from "@edgeball/dev-server/data-dir";
import { addAddresses } from "@edgeball/dev-server/demo/addresses";
import { STREETS } from "@edgeball/dev-server/demo/streets";
import { addTables, PARKS, SITES } from "@edgeball/dev-server/demo/tables";
import { distanceKm } from "@edgeball/rules/geo";

import { house, mappedTable, spot, test } from "../support/map-files";
import { MUNICH } from "../support/places";
import { searcher } from "../support/searcher";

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

import { mkdtemp, rm, utimes, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { importFiles } from "@edgeball/api/services/import/files";

import { test as base } from "./server-test";

/** A made-up corner of Kreuzberg, as osmium would write it. */
export const KIEZ = fileURLToPath(
  new URL("../fixtures/kiez.geojson", import.meta.url),
);

export const spot = ({ lat, lng }, properties) => ({
  type: "Feature",
  properties,
  geometry: { type: "Point", coordinates: [lng, lat] },
});

export const mappedTable = (id, point, tags = {}) =>
  spot(point, { "@id": `node/${id}`, sport: "table_tennis", ...tags });

export const house = (street, number, point, town = undefined) =>
  spot(point, {
    "addr:street": street,
    "addr:housenumber": number,
    "addr:city": town,
  });

export const collection = (features) =>
  JSON.stringify({ type: "FeatureCollection", features });

export const test = base.extend({
  /** Writes a file, newer than the last, from features or from its raw content. */
  async file({ world }, use) {
    const folder = await mkdtemp(join(tmpdir(), "edgeball-"));
    let seconds = world.now().getTime() / 1000;
    await use(async (content, name = `${seconds}.geojson`) => {
      const path = join(folder, name);
      await writeFile(
        path,
        Array.isArray(content) ? collection(content) : content,
      );
      await utimes(path, ++seconds, seconds);
      return path;
    });
    await rm(folder, { recursive: true });
  },
  load: ({ world }, use) =>
    use((...paths) => importFiles(world.ctx, paths, () => {})),
});

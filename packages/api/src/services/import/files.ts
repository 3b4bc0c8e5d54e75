import { stat } from "node:fs/promises";
import { basename } from "node:path";

import { countPlaces } from "../../repositories/landmark-import";
import { vacuumImported } from "../../repositories/table-import";
import { BrokenFile, featuresIn, refuseRawOsm } from "./geojson";
import type { LocationCounts } from "./locations";
import { toMapObject, type MapObject } from "./map-object";
import {
  figure,
  importSources,
  type ImportContext,
  type Report,
  type Source,
} from "./sources";

async function* objectsIn(path: string): AsyncGenerator<MapObject[]> {
  let number = 0;
  try {
    for await (const features of featuresIn(path))
      yield features.flatMap((feature) => toMapObject(feature, ++number) ?? []);
  } catch (cause) {
    throw new BrokenFile(path, cause);
  }
}

async function toSource(path: string): Promise<Source> {
  try {
    refuseRawOsm(path);
    const { mtime } = await stat(path);
    return {
      fileName: basename(path),
      fileDate: mtime,
      objects: objectsIn(path),
    };
  } catch (cause) {
    throw new BrokenFile(path, cause);
  }
}

/** Imports OpenStreetMap GeoJSON. With a `BrokenFile` among them, none is imported. */
export async function importFiles(
  ctx: ImportContext,
  paths: string[],
  report: Report,
): Promise<LocationCounts> {
  const sources = await Promise.all(paths.map(toSource));
  // Of two files with one name, the newer has the last word.
  sources.sort((a, b) => a.fileDate.getTime() - b.fileDate.getTime());
  const counts = await importSources(ctx, sources, report);
  await vacuumImported(ctx.db);

  const totals = await countPlaces(ctx.db);
  const summary = {
    "Locations added": counts.added,
    "Locations updated": counts.updated,
    "Locations unchanged": counts.unchanged,
    "Left as people made them": counts.leftAlone,
    "Hidden as closed or merged": counts.hidden,
    "Addresses in all": totals.addresses,
    "Streets in all": totals.streets,
    "Parks in all": totals.parks,
  };
  report("");
  for (const [label, count] of Object.entries(summary))
    report(label.padEnd(28) + figure(count).padStart(10));
  return counts;
}

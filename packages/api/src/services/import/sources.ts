import type { Db } from "@edgeball/db";

import type { Context } from "../../context";
import {
  mergeStaging,
  openStaging,
  stage,
} from "../../repositories/landmark-import";
import {
  selectMappedTables,
  upsertMappedTables,
  type MappedTable,
} from "../../repositories/table-import";
import { areaFinder } from "./areas";
import { batches } from "./collections";
import { rebuildLandmarks } from "./landmarks";
import { updateLocations, type LocationCounts } from "./locations";
import type { MapObject } from "./map-object";
import { toAddresses, toParkPiece } from "./place-tags";
import { nameSites } from "./site-names";
import { toSites } from "./sites";
import { toTable } from "./table-tags";

export type ImportContext = Pick<Context, "db" | "now">;
export type Report = (line: string) => void;

export interface Source {
  fileName: string;
  fileDate: Date;
  objects: AsyncIterable<MapObject[]> | MapObject[][];
}

const PROGRESS_STEP = 100_000;

export const figure = (count: number): string => count.toLocaleString("en");

async function read(
  db: Db,
  { fileName, fileDate, objects }: Source,
  report: Report,
): Promise<void> {
  // Keyed by id, since osmium writes a closed way twice.
  const tables = new Map<string, MappedTable>();
  let seen = 0;
  let placeCount = 0;
  report(`Reading ${fileName}`);
  for await (const batch of objects) {
    for (const table of batch.flatMap((object) => toTable(object) ?? []))
      tables.set(table.objectId, { ...table, fileName, fileDate });
    const houses = batch.flatMap(toAddresses);
    const pieces = batch.flatMap((object) => toParkPiece(object) ?? []);
    await stage(db, houses, pieces);

    placeCount += houses.length + pieces.length;
    seen += batch.length;
    if (seen % PROGRESS_STEP < batch.length)
      report(`  ${figure(seen - (seen % PROGRESS_STEP))} features so far`);
  }

  const rows = [...tables.values()];
  for (const batch of batches(rows)) await upsertMappedTables(db, batch);
  const closed = rows.filter(({ isPublic }) => isPublic === false).length;
  report(
    rows.length + placeCount === 0
      ? "  Nothing in it has the OpenStreetMap tags of a table, an address or a named park."
      : `  Features: ${figure(seen)}. Public tables: ${figure(rows.length - closed)}. Closed to the public: ${figure(closed)}.`,
  );
}

/** All or nothing. Tables are named last, so that they find their streets and parks in any source. */
export const importSources = (
  ctx: ImportContext,
  sources: Source[],
  report: Report,
): Promise<LocationCounts> =>
  ctx.db.transaction(async (db) => {
    await openStaging(db);
    for (const source of sources) await read(db, source, report);

    report("Working out streets and parks");
    const changedKeys = await mergeStaging(db);
    const areasAround = await areaFinder(db);
    await rebuildLandmarks(db, [...changedKeys], areasAround);

    report("Merging and naming tables");
    const sites = toSites(await selectMappedTables(db));
    const named = await nameSites(db, sites, areasAround);
    return updateLocations(db, named, ctx.now());
  });

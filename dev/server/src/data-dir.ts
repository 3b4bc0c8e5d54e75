import { readdir, stat } from "node:fs/promises";
import { resolve } from "node:path";

import { sql } from "drizzle-orm";

import type { ImportContext } from "@edgeball/api/services/import/sources";
import { CommandError } from "@edgeball/server/command";
import { importAloud } from "@edgeball/server/import-files";

import { addAddresses, removeAddresses } from "./demo/addresses";

const MAP_FILE = /^[^.].*\.geojson(\.gz)?$/i;

interface MapFile {
  path: string;
  stamp: string;
}

async function mapFilesIn(folder: string): Promise<MapFile[]> {
  const names = await readdir(folder).catch(({ message }: Error) => {
    throw new CommandError(`Can't read DATA_DIR (${message}).`);
  });
  return Promise.all(
    names
      .filter((name) => MAP_FILE.test(name))
      .map(async (name) => {
        const path = resolve(folder, name);
        const { size, mtimeMs } = await stat(path);
        return { path, stamp: `${name} ${size} ${mtimeMs}` };
      }),
  );
}

/** Imports the folder's files that this database has not seen as they are now. */
export async function importDataDir(
  ctx: ImportContext,
  folder: string,
): Promise<void> {
  const files = await mapFilesIn(folder);
  if (files.length === 0)
    console.log(`${folder} has no .geojson files. See docs/map-data.md.`);

  await ctx.db.execute(
    sql`create table if not exists dev_imported_files (stamp text not null)`,
  );
  const { rows } = await ctx.db.execute(sql`table dev_imported_files`);
  const unseen = files.filter(
    ({ stamp }) => !rows.some((row) => row.stamp === stamp),
  );
  if (unseen.length === 0) return;

  const paths = unseen.map(({ path }) => path);
  await removeAddresses(ctx);
  await importAloud(ctx, paths).finally(() => addAddresses(ctx));
  for (const { stamp } of unseen)
    await ctx.db.execute(sql`insert into dev_imported_files values (${stamp})`);
}

import { importFiles } from "@edgeball/api/services/import/files";
import { BrokenFile } from "@edgeball/api/services/import/geojson";
import type { ImportContext } from "@edgeball/api/services/import/sources";

import { CommandError } from "./command";

/** An import that talks to the terminal. */
export async function importAloud(
  ctx: ImportContext,
  paths: string[],
): Promise<void> {
  try {
    await importFiles(ctx, paths, console.log);
  } catch (error) {
    if (!(error instanceof BrokenFile)) throw error;
    throw new CommandError(`${error.message}\nNothing was imported.`);
  }
}

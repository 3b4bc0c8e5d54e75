import { runMigrations } from "graphile-worker";
import type { Logger } from "pino";

import { loadGazetteer } from "@edgeball/api/services/places/gazetteer";
import {
  asDb,
  migrate,
  openPool,
  withSetupLock,
  type Db,
  type Pool,
} from "@edgeball/db";

import { CommandError } from "./command";
import { workerLogger } from "./worker-log";

export const connect = (databaseUrl: string, size: number, log: Logger): Pool =>
  openPool(databaseUrl, size, (err) =>
    log.warn({ err }, "database connection lost"),
  );

export function unreachable(databaseUrl: string, cause: unknown): CommandError {
  const shown = new URL(databaseUrl);
  shown.password = "";
  shown.search = "";
  const { message, code } = cause as NodeJS.ErrnoException;
  return new CommandError(
    `Can't use PostgreSQL at ${shown.href} (${message || code}). Start it and make the README's role, or set DATABASE_URL.`,
  );
}

/** Brings a database up to date. Any number of processes may do so at once. */
export async function prepareDatabase(
  databaseUrl: string,
  log: Logger,
  loadPlaces: (db: Db) => Promise<void> = loadGazetteer,
): Promise<void> {
  const pool = connect(databaseUrl, 3, log);
  try {
    await pool
      .query("select 1")
      .catch((cause: unknown) =>
        Promise.reject(unreachable(databaseUrl, cause)),
      );
    await withSetupLock(pool, async () => {
      await migrate(asDb(pool));
      await runMigrations({ pgPool: pool, logger: workerLogger(log) });
      await loadPlaces(asDb(pool));
    });
  } finally {
    await pool.end();
  }
}

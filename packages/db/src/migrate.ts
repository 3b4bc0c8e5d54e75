import { fileURLToPath } from "node:url";

import { migrate as applyMigrations } from "drizzle-orm/node-postgres/migrator";

import type { Db, Pool } from "./connection";

export const migrate = (db: Db): Promise<void> =>
  applyMigrations(db, {
    migrationsFolder: fileURLToPath(new URL("./migrations", import.meta.url)),
  });

/** Processes that start together take turns, since two migrators collide. */
export async function withSetupLock(
  pool: Pool,
  setUp: () => Promise<void>,
): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('edgeball setup'))");
    await setUp();
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}

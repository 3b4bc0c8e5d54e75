import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";

export type Pool = pg.Pool;

/** The database, or a transaction on it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

/**
 * Drizzle keeps a connection that breaks at BEGIN, and Socket.IO's adapter one that breaks while it
 * listens. Each restart of PostgreSQL would shrink the pool for good.
 */
function reclaimBrokenConnections(pool: Pool): void {
  const lent = new WeakSet<pg.PoolClient>();
  pool.on("acquire", (client) => lent.add(client));
  pool.on("release", (_error, client) => lent.delete(client));
  pool.on("connect", (client) =>
    client.once("end", () => {
      if (!lent.has(client)) return;
      client.release(true);
      // A borrower that does give it back must not be told off for doing so twice.
      client.release = () => undefined;
    }),
  );
}

export function openPool(
  url: string,
  size: number,
  onError: (error: Error) => void,
): Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    // Compiling a query with a high estimate takes longer than running it.
    options: "-c jit=off",
    idleTimeoutMillis: 300_000,
    connectionTimeoutMillis: 30_000,
    // A connection that only listens would never notice that its peer is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  });
  // A client with no listener of its own takes the process down when PostgreSQL restarts.
  pool.on("connect", (client) => client.on("error", onError));
  pool.on("error", onError);
  reclaimBrokenConnections(pool);
  return pool;
}

export const asDb = (pool: Pool): Db => drizzle(pool, { casing: "snake_case" });

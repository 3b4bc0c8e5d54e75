import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";

export type Pool = pg.Pool;

/** The database, or a transaction on it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export function openPool(
  url: string,
  size: number,
  onError: (error: Error) => void,
): Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    idleTimeoutMillis: 300_000,
    connectionTimeoutMillis: 30_000,
  });
  // A client with no listener of its own takes the process down when PostgreSQL restarts.
  pool.on("connect", (client) => client.on("error", onError));
  pool.on("error", onError);
  return pool;
}

export const asDb = (pool: Pool): Db => drizzle(pool, { casing: "snake_case" });

import pg from "pg";

import { readDatabaseUrl } from "@edgeball/env";
import { unreachable } from "@edgeball/server/database";

const README_DATABASE = "postgres://edgeball:edgeball@localhost:5432/edgeball";
const NO_SUCH_DATABASE = "3D000";

/** `DATABASE_URL` or the README's, pointed at another database if one is named. */
export function devDatabaseUrl(name?: string): string {
  const url = new URL(
    readDatabaseUrl({
      DATABASE_URL: process.env.DATABASE_URL || README_DATABASE,
    }),
  );
  if (name) url.pathname = name;
  return url.href;
}

const quotedName = (url: string): string =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

export async function withClient<Result>(
  url: string,
  use: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  return use(client).finally(() => client.end());
}

/** Runs the statements in turn, on one connection. */
export const runAt = (url: string, ...statements: string[]): Promise<void> =>
  withClient(url, async (client) => {
    for (const statement of statements) await client.query(statement);
  });

const administer = (statement: string): Promise<void> =>
  runAt(devDatabaseUrl("postgres"), statement).catch((cause: unknown) =>
    Promise.reject(unreachable(devDatabaseUrl(), cause)),
  );

export const createDatabase = (
  url: string,
  templateUrl?: string,
): Promise<void> =>
  administer(
    `create database ${quotedName(url)} encoding 'UTF8' template ${templateUrl ? quotedName(templateUrl) : "template0"}`,
  );

export const renameDatabase = (url: string, newUrl: string): Promise<void> =>
  administer(
    `alter database ${quotedName(url)} rename to ${quotedName(newUrl)}`,
  );

export const dropDatabase = (url: string): Promise<void> =>
  administer(`drop database if exists ${quotedName(url)}`);

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await runAt(url, "select 1");
  } catch (cause) {
    if (!(cause instanceof pg.DatabaseError && cause.code === NO_SUCH_DATABASE))
      throw unreachable(url, cause);
    await createDatabase(url);
  }
}

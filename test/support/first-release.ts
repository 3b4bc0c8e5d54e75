import { createHash } from "node:crypto";
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";

import { createDatabase } from "@edgeball/dev-server/database";

const MIGRATIONS = join(
  import.meta.dirname,
  "../../packages/db/src/migrations",
);
const JOURNAL = "meta/_journal.json";
const ROWS = new URL("../fixtures/first-release.sql", import.meta.url);

const journal = JSON.parse(await readFile(join(MIGRATIONS, JOURNAL), "utf8"));
const MIGRATIONS_BY_RELEASE = { first: 20, latest: 23 };

export async function digestOfReleasedMigrations() {
  const hash = createHash("sha256");
  for (const { tag } of journal.entries.slice(0, MIGRATIONS_BY_RELEASE.latest))
    hash.update(await readFile(join(MIGRATIONS, `${tag}.sql`)));
  return hash.digest("hex");
}

/** A database as the first release left it. */
export async function createReleasedDatabase(url) {
  const migrationsFolder = await mkdtemp(join(tmpdir(), "edgeball-"));
  await cp(MIGRATIONS, migrationsFolder, { recursive: true });
  const entries = journal.entries.slice(0, MIGRATIONS_BY_RELEASE.first);
  await writeFile(
    join(migrationsFolder, JOURNAL),
    JSON.stringify({ ...journal, entries }),
  );

  await createDatabase(url);
  const db = drizzle(url);
  try {
    await migrate(db, { migrationsFolder });
    await db.$client.query(await readFile(ROWS, "utf8"));
  } finally {
    await db.$client.end();
    await rm(migrationsFolder, { recursive: true });
  }
}

/** The id of the row that the fixture gives this name. */
export const idOf = (name) =>
  createHash("md5")
    .update(name)
    .digest("hex")
    .replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");

import { expect, test } from "vitest";

import { createClubWorld } from "../support/club-world";
import { createWorld } from "../support/world";

const FILLED_TABLES = `select relname from pg_stat_user_tables
  where query_to_xml(format('select 1 from %s limit 1', relid::regclass), false, true, '')::text <> ''
  order by relname collate "C"`;

async function inNextWorld(statement) {
  const world = await createWorld();
  const rows = await world.sql(statement).finally(world.stop);
  return { rows, databaseUrl: world.options.databaseUrl };
}

test("a world finds nothing of the one that used its database before", async () => {
  const { world } = await createClubWorld();
  await world.stop();

  const { rows, databaseUrl } = await inNextWorld(FILLED_TABLES);

  expect(databaseUrl).toBe(world.options.databaseUrl);
  expect(rows.map(({ relname }) => relname)).toEqual([
    "__drizzle_migrations",
    "migrations",
    "place_names",
    "places",
  ]);
});

test.for([
  "alter table messages add check (false) not valid",
  "update places set name = 'Bearlin' where name = 'Berlin'",
])("no world gets a database after %j", async (statement) => {
  const changed = await inNextWorld(statement);
  const next = await inNextWorld("select");

  expect(next.databaseUrl).not.toBe(changed.databaseUrl);
});

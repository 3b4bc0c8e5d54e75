import { expect, test } from "vitest";

import { createClubWorld } from "../support/club-world";
import { createWorld } from "../support/world";

const FILLED_TABLES = `select relname from pg_stat_user_tables
  where query_to_xml(format('select 1 from %s limit 1', relid::regclass), false, true, '')::text <> ''
  order by relname collate "C"`;

const databaseOf = (world) =>
  world.sql("select oid from pg_database where datname = current_database()");

async function inNextWorld(statement) {
  const world = await createWorld();
  const database = await databaseOf(world);
  return { database, rows: await world.sql(statement).finally(world.stop) };
}

test("a world finds nothing of the one that used its database before", async () => {
  const { world } = await createClubWorld();
  const used = await databaseOf(world).finally(world.stop);

  const { rows, database } = await inNextWorld(FILLED_TABLES);

  expect(database).toEqual(used);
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

  expect(next.database).not.toEqual(changed.database);
});

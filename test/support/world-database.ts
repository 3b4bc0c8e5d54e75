import {
  dropDatabase,
  renameDatabase,
  withClient,
} from "@edgeball/dev-server/database";

import { copyTemplate, throwAwayUrl } from "./template";

// Emptying the tables restores neither the schema nor the gazetteer. A write to either changes this.
const FINGERPRINT = [
  "pg_class",
  "pg_attribute",
  "pg_trigger",
  "places",
  "place_names",
]
  .map((table) => `select count(*), max(xmin::text::bigint) from ${table}`)
  .join(" union all ");

const USED_TABLES = `select oid::regclass as name from pg_class
  where relkind = 'r' and relnamespace::regnamespace::text in ('public', 'graphile_worker')
    and relname not in ('places', 'place_names', 'migrations') and pg_relation_size(oid) > 0`;

const fingerprintOf = async (client) =>
  JSON.stringify((await client.query(FINGERPRINT)).rows);

async function emptyTables(client) {
  const tables = (await client.query(USED_TABLES)).rows.map(({ name }) => name);
  if (tables.length === 0) return;
  // One statement, so that no foreign key minds the order. Triggers write counts, which the second takes out.
  const deleteAll = `with ${tables.map((name, index) => `d${index} as (delete from ${name})`)} select`;
  await client.query(`${deleteAll}; ${deleteAll}`);
  // So that rows are again stored in the order of their insertion.
  await client.query(`vacuum ${tables}`);
}

const spares = [];

/** A database as the template is. Emptying a used copy costs a fraction of dropping it and making another. */
export async function borrowDatabase() {
  const { url, fingerprint } = spares.pop() ?? (await newCopy());
  async function release() {
    // Refused if the test has left a connection open, and none can come back later.
    const nextUrl = throwAwayUrl();
    await renameDatabase(url, nextUrl);
    const isReusable = await withClient(nextUrl, async (client) => {
      if ((await fingerprintOf(client)) !== fingerprint) return false;
      await emptyTables(client);
      return true;
    });
    if (isReusable) spares.push({ url: nextUrl, fingerprint });
    else await dropDatabase(nextUrl);
  }
  return { url, release };
}

async function newCopy() {
  const url = throwAwayUrl();
  await copyTemplate(url);
  return { url, fingerprint: await withClient(url, fingerprintOf) };
}

import { randomBytes } from "node:crypto";

import { loadGazetteer } from "@edgeball/api/services/places/gazetteer";
import { readGeoNames } from "@edgeball/api/services/places/geonames";
import {
  createDatabase,
  devDatabaseUrl,
  dropDatabase,
  withClient,
} from "@edgeball/dev-server/database";
import { runCommand } from "@edgeball/server/command";
import { prepareDatabase } from "@edgeball/server/database";
import { createLog } from "@edgeball/server/log";

const withSuffix = (name) => `${name}_${randomBytes(6).toString("hex")}`;

/** Whatever is made here is dropped when the run ends. */
export const throwAwayUrl = () =>
  devDatabaseUrl(withSuffix(process.env.TEMPLATE_DATABASE));

export const copyTemplate = (url) =>
  createDatabase(url, devDatabaseUrl(process.env.TEMPLATE_DATABASE));

async function dropAllNamed(prefix) {
  const { rows } = await withClient(devDatabaseUrl("postgres"), (client) =>
    client.query("select datname from pg_database where datname ^@ $1", [
      prefix,
    ]),
  );
  for (const { datname } of rows) await dropDatabase(devDatabaseUrl(datname));
}

// Berlin, Brandenburg, Liechtenstein and the world's big cities: small enough to copy for each world.
const somePlaces = async () =>
  (await readGeoNames()).filter(
    ({ admin, population }) =>
      /^(DE\.1[16]|LI)\./.test(admin.join(".")) || population > 300_000,
  );

/** Global setup: the migrated database that every test world starts as a copy of. */
export default async function makeTemplate() {
  const name = withSuffix("edgeball_test");
  const url = devDatabaseUrl(name);
  await runCommand(() => createDatabase(url));
  await prepareDatabase(url, createLog("warn"), (db) =>
    loadGazetteer(db, somePlaces),
  );
  process.env.TEMPLATE_DATABASE = name;
  return () => dropAllNamed(name);
}

import { randomBytes } from "node:crypto";

import { loadGazetteer } from "@edgeball/api/services/places/gazetteer";
import { readGeoNames } from "@edgeball/api/services/places/geonames";
import {
  createDatabase,
  devDatabaseUrl,
  dropDatabase,
} from "@edgeball/dev-server/database";
import { runCommand } from "@edgeball/server/command";
import { prepareDatabase } from "@edgeball/server/database";
import { createLog } from "@edgeball/server/log";

export const throwAwayUrl = () =>
  devDatabaseUrl(`edgeball_test_${randomBytes(6).toString("hex")}`);

export const copyTemplate = (url) =>
  createDatabase(url, process.env.TEMPLATE_DATABASE_URL);

// Berlin, Brandenburg, Liechtenstein and the world's big cities: small enough to copy for each world.
const somePlaces = async () =>
  (await readGeoNames()).filter(
    ({ admin, population }) =>
      /^(DE\.1[16]|LI)\./.test(admin.join(".")) || population > 300_000,
  );

/** Global setup: the migrated database that every test world starts as a copy of. */
export default async function makeTemplate() {
  const url = throwAwayUrl();
  await runCommand(() => createDatabase(url));
  await prepareDatabase(url, createLog("warn"), (db) =>
    loadGazetteer(db, somePlaces),
  );
  process.env.TEMPLATE_DATABASE_URL = url;
  return () => dropDatabase(url);
}

import { resolve } from "node:path";

import { asDb } from "@edgeball/db";
import { readDatabaseUrl } from "@edgeball/env";

import { CommandError, readEnvironment, runCommand } from "../command";
import { connect, prepareDatabase } from "../database";
import { importAloud } from "../import-files";
import { createLog } from "../log";

const USAGE = `Usage: npm run data:import -- FILE...
Imports tables, addresses and parks from OpenStreetMap GeoJSON (.geojson or .geojson.gz). See docs/map-data.md.`;

await runCommand(async () => {
  const names = process.argv.slice(2);
  if (names.length === 0 || names.some((name) => name.startsWith("-")))
    throw new CommandError(USAGE);
  // npm runs a script from the project's root, and says in INIT_CWD where it was typed.
  const paths = names.map((name) => resolve(process.env.INIT_CWD ?? "", name));
  const databaseUrl = readDatabaseUrl(readEnvironment());
  const log = createLog("warn");

  console.log("Preparing the database");
  await prepareDatabase(databaseUrl, log);
  const pool = connect(databaseUrl, 1, log);
  try {
    await importAloud({ db: asDb(pool), now: () => new Date() }, paths);
  } finally {
    await pool.end();
  }
});

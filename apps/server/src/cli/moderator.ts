import {
  changeRole,
  listModerators,
} from "@edgeball/api/services/moderation/roles";
import { emailForm } from "@edgeball/contract/auth";
import { asDb, type Db } from "@edgeball/db";
import { readDatabaseUrl } from "@edgeball/env";

import { CommandError, readEnvironment, runCommand } from "../command";
import { connect, prepareDatabase } from "../database";
import { createLog } from "../log";

const USAGE = `Usage: npm run moderator -- grant EMAIL | revoke EMAIL | list
Gives a player the moderator role, or takes it away. See docs/moderation.md.`;

type Task = (db: Db) => Promise<string>;

const now = (): Date => new Date();

// Quoted, since a player's name could otherwise carry control characters to the terminal.
const named = (player: { displayName: string; email: string }): string =>
  `${JSON.stringify(player.displayName)} <${player.email}>`;

const list: Task = async (db) =>
  (await listModerators({ db, now })).map(named).join("\n") ||
  "There are no moderators.";

function setRole(role: "moderator" | "player", typed: string): Task {
  const email = emailForm.safeParse({ email: typed }).data?.email;
  if (!email) throw new CommandError(`"${typed}" is not an e-mail address.`);

  return async (db) => {
    const before = await changeRole({ db, now }, email, role);
    if (!before)
      throw new CommandError(
        `No player has the address ${email}. They must sign in and set up a profile first.`,
      );
    const [changed, unchanged] =
      role === "moderator" ? ["now", "already"] : ["no longer", "not"];
    return `${named(before)} is ${before.role === role ? unchanged : changed} a moderator.`;
  };
}

function taskOf([verb, ...rest]: string[]): Task {
  const [email] = rest;
  if (verb === "list" && rest.length === 0) return list;
  if (email && rest.length === 1) {
    if (verb === "grant") return setRole("moderator", email);
    if (verb === "revoke") return setRole("player", email);
  }
  throw new CommandError(USAGE);
}

await runCommand(async () => {
  const task = taskOf(process.argv.slice(2));
  const databaseUrl = readDatabaseUrl(readEnvironment());
  const log = createLog("warn");
  const withoutPlaces = async (): Promise<void> => {};

  await prepareDatabase(databaseUrl, log, withoutPlaces);
  const pool = connect(databaseUrl, 1, log);
  try {
    console.log(await task(asDb(pool)));
  } finally {
    await pool.end();
  }
});

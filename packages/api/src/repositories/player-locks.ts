import { sql } from "drizzle-orm";

import type { Db } from "@edgeball/db";

import { lockProfiles } from "./profiles";

/**
 * Reads rows and locks their players, inside a transaction. If another player arrives in
 * between, it lets go and starts again, since locking that one late would break the id order.
 */
export async function lockPlayersOf<Rows>(
  db: Db,
  read: () => Promise<Rows>,
  playersOf: (rows: Rows) => string[],
): Promise<Rows> {
  let rows = await read();
  await db.execute(sql`savepoint before_player_locks`);
  for (;;) {
    const locked = new Set(playersOf(rows));
    await lockProfiles(db, [...locked]);
    rows = await read();
    if (playersOf(rows).every((id) => locked.has(id))) break;
    await db.execute(sql`rollback to savepoint before_player_locks`);
  }
  await db.execute(sql`release savepoint before_player_locks`);
  return rows;
}

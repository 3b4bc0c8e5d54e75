import { sql } from "drizzle-orm";

import type { Db } from "@edgeball/db";

export async function pingDatabase(db: Db): Promise<void> {
  await db.execute(sql`select 1`);
}

/** Queued in the caller's transaction, so a job exists exactly when its cause does. */
export async function insertJob(
  db: Db,
  name: string,
  id: string,
): Promise<void> {
  await db.execute(
    sql`select graphile_worker.add_job(${name}, ${JSON.stringify({ id })}::json)`,
  );
}

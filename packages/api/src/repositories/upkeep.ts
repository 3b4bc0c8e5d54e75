import { lt, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

import type { Db } from "@edgeball/db";
import {
  authSessions,
  authVerifications,
  spentIdentityTokens,
} from "@edgeball/db/schema/auth";
import { notifications } from "@edgeball/db/schema/notifications";
import { rateLimits, rememberedAnswers } from "@edgeball/db/schema/plumbing";

const BATCH = 2000;

/** In batches that pass over locked rows, so that no player waits for a clean-up. */
async function deleteAll(db: Db, table: PgTable, isDue: SQL): Promise<void> {
  const batch = sql`delete from ${table} where ctid = any(array(
    select ctid from ${table} where ${isDue} limit ${BATCH} for update skip locked))`;
  while ((await db.execute(batch)).rowCount === BATCH);
}

export const deleteExpiredSessions = (db: Db, before: Date): Promise<void> =>
  deleteAll(db, authSessions, lt(authSessions.expiresAt, before));

export const deleteExpiredCodes = (db: Db, before: Date): Promise<void> =>
  deleteAll(db, authVerifications, lt(authVerifications.expiresAt, before));

export const deleteExpiredIdentityTokens = (
  db: Db,
  before: Date,
): Promise<void> =>
  deleteAll(db, spentIdentityTokens, lt(spentIdentityTokens.expiresAt, before));

export const deleteExpiredRates = (db: Db, before: Date): Promise<void> =>
  deleteAll(db, rateLimits, lt(rateLimits.expire, before.getTime()));

export const deleteOldAnswers = (db: Db, before: Date): Promise<void> =>
  deleteAll(db, rememberedAnswers, lt(rememberedAnswers.createdAt, before));

/** A question that still waits for its answer stays, however old. */
export const deleteOldNotifications = (
  db: Db,
  before: Date,
  now: Date,
): Promise<void> =>
  deleteAll(
    db,
    notifications,
    sql`${lt(notifications.createdAt, before)}
      and (${notifications.questionId} is null or ${lt(notifications.expiresAt, now)})`,
  );

import { and, eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { LogEntry } from "@edgeball/contract/moderation";
import type { Db } from "@edgeball/db";
import { locations } from "@edgeball/db/schema/locations";
import { moderationLog } from "@edgeball/db/schema/moderation";
import { profiles } from "@edgeball/db/schema/profiles";

import { latestFirst, type AgeSlice } from "./by-age";
import { iso } from "./sql";

const moderators = alias(profiles, "moderators");

export async function insertLogEntry(
  db: Db,
  entry: typeof moderationLog.$inferInsert,
): Promise<void> {
  await db.insert(moderationLog).values(entry);
}

export function selectLog(
  db: Db,
  slice: AgeSlice,
  aboutId?: string,
): Promise<LogEntry[]> {
  const { id, action, targetType, targetId, createdAt } = moderationLog;
  const { onward, order } = latestFirst(createdAt, id, slice);
  return db
    .select({
      id,
      action,
      targetType,
      targetId,
      targetName: sql<string>`coalesce(${locations.name}, ${profiles.displayName}, 'Deleted table')`,
      moderatorName: moderators.displayName,
      since: iso(createdAt),
    })
    .from(moderationLog)
    .leftJoin(moderators, eq(moderators.id, moderationLog.moderatorId))
    .leftJoin(locations, eq(locations.id, targetId))
    .leftJoin(profiles, eq(profiles.id, targetId))
    .where(and(aboutId ? eq(targetId, aboutId) : undefined, onward))
    .orderBy(order)
    .limit(slice.limit);
}

import { and, eq, sql } from "drizzle-orm";

import type { ListedPlayer } from "@edgeball/contract/moderation";
import type { Db } from "@edgeball/db";
import { authSessions } from "@edgeball/db/schema/auth";
import { deviceTokens } from "@edgeball/db/schema/notifications";
import { profiles } from "@edgeball/db/schema/profiles";

import { latestFirst, type AgeSlice } from "./by-age";
import { playerColumns } from "./profiles";
import { iso } from "./sql";

const isSuspended = sql`${profiles.suspendedAt} is not null and ${profiles.deletedAt} is null`;

export function selectSuspendedPlayers(
  db: Db,
  name: string,
  slice: AgeSlice,
): Promise<ListedPlayer[]> {
  const { suspendedAt, id, city, searchName } = profiles;
  const { onward, order } = latestFirst(suspendedAt, id, slice);
  return db
    .select({ ...playerColumns(profiles), town: city, since: iso(suspendedAt) })
    .from(profiles)
    .where(and(isSuspended, sql`strpos(${searchName}, ${name}) > 0`, onward))
    .orderBy(order)
    .limit(slice.limit);
}

export function selectSuspendedOnPlay(
  db: Db,
  now: Date,
): Promise<{ id: string }[]> {
  const isUnfinished = sql`status in ('on', 'proposed') and ends_at > ${now}`;
  return db
    .select({ id: profiles.id })
    .from(profiles)
    .where(
      sql`${isSuspended} and exists(
        select from match_requests where creator_id = ${profiles.id} and status = 'open' and ends_at > ${now}
        union all select from games where host_id = ${profiles.id} and ${isUnfinished}
        union all select from games where guest_id = ${profiles.id} and ${isUnfinished})`,
    );
}

export async function deleteDevicesOf(
  db: Db,
  profileId: string,
): Promise<void> {
  await db.delete(deviceTokens).where(eq(deviceTokens.profileId, profileId));
}

export async function deleteSessionsOf(db: Db, authId: string): Promise<void> {
  await db.delete(authSessions).where(eq(authSessions.userId, authId));
}

import { and, eq, inArray, ne, not, sql } from "drizzle-orm";

import type { PlayAlert } from "@edgeball/contract/alerts";
import type { Db } from "@edgeball/db";
import { playAlerts } from "@edgeball/db/schema/requests";
import { ALERTS_PER_DAY, WIDEST_RADIUS_KM } from "@edgeball/rules/requests";
import { after, DAY } from "@edgeball/rules/time";

import { circleParams, inCircle, kmFromCentre } from "./geo";
import { isBlockedWith, isFriendOf } from "./relations";
import type { RequestRow } from "./requests";

type NewAlert = typeof playAlerts.$inferInsert;

export async function selectAlert(
  db: Db,
  profileId: string,
): Promise<PlayAlert | undefined> {
  const [alert] = await db
    .select()
    .from(playAlerts)
    .where(and(eq(playAlerts.profileId, profileId), playAlerts.isOn));
  return alert;
}

export async function upsertAlert(db: Db, alert: NewAlert): Promise<void> {
  await db
    .insert(playAlerts)
    .values(alert)
    .onConflictDoUpdate({ target: playAlerts.profileId, set: alert });
}

export async function updateAlert(
  db: Db,
  profileId: string,
  changes: Partial<NewAlert>,
): Promise<void> {
  await db
    .update(playAlerts)
    .set(changes)
    .where(eq(playAlerts.profileId, profileId));
}

/** Spends one of the day's alerts for each player who should hear of the request, and returns them. */
export async function claimAlerts(
  db: Db,
  request: RequestRow,
  now: Date,
): Promise<string[]> {
  const { profileId, lastSentAt } = playAlerts;
  const cap = sql.raw(`${ALERTS_PER_DAY}`);
  const due = db
    .select({ profileId })
    .from(playAlerts)
    .where(
      and(
        playAlerts.isOn,
        inCircle(playAlerts),
        sql`${kmFromCentre(playAlerts)} <= ${playAlerts.radiusKm}`,
        sql`(cardinality(${playAlerts.types}) = 0 or ${request.type} = any(${playAlerts.types}))`,
        sql`int4range(${playAlerts.minRating}, ${playAlerts.maxRating}, '[]') @> ${request.creatorRating}::int`,
        sql`coalesce(${lastSentAt}[${cap}] <= ${after(now, -DAY)}, true)`,
        ne(profileId, request.creatorId),
        not(isBlockedWith(request.creatorId, profileId)),
        request.friendsOnly
          ? isFriendOf(request.creatorId, profileId)
          : undefined,
      ),
    )
    .orderBy(profileId)
    .for("no key update");

  const claimed = await db
    .update(playAlerts)
    .set({ lastSentAt: sql`(${now}::timestamptz || ${lastSentAt})[1:${cap}]` })
    .where(inArray(profileId, due))
    .returning({ profileId })
    .execute(circleParams({ ...request, radiusKm: WIDEST_RADIUS_KM }));
  return claimed.map((alert) => alert.profileId);
}

import { and, desc, eq, not, sql, type SQL } from "drizzle-orm";

import type { EventRef } from "@edgeball/contract/invites";
import type { Player } from "@edgeball/contract/profiles";
import type { Db } from "@edgeball/db";
import { invitations, inviteCodes } from "@edgeball/db/schema/invites";
import { profiles } from "@edgeball/db/schema/profiles";

import type { Slice } from "../lib/paging";
import { prepared } from "./prepared";
import { playerColumns } from "./profiles";
import { isBlockedWith, isFriendOf } from "./relations";
import { only, param, type Operand } from "./sql";

/** False if another event has this code. */
export async function insertCode(
  db: Db,
  event: EventRef,
  code: string,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(inviteCodes)
    .values({ code, eventKind: event.kind, eventId: event.id })
    .onConflictDoNothing({ target: inviteCodes.code });
  return rowCount === 1;
}

export async function deleteCode(db: Db, eventId: string): Promise<void> {
  await db.delete(inviteCodes).where(eq(inviteCodes.eventId, eventId));
}

/** Selects an event's code. */
export const codeOf = (eventId: Operand<string>): SQL<string> =>
  sql<string>`(select code from invite_codes where event_id = ${eventId})`;

export async function selectCode(db: Db, eventId: string): Promise<string> {
  const { rows } = await db.execute<{ code: string }>(
    sql`select ${codeOf(eventId)}`,
  );
  return only(rows).code;
}

export async function selectEventByCode(
  db: Db,
  code: string,
): Promise<EventRef | undefined> {
  const [event] = await db
    .select({ kind: inviteCodes.eventKind, id: inviteCodes.eventId })
    .from(inviteCodes)
    .where(eq(inviteCodes.code, code));
  return event;
}

/** The player was invited to the event, or has shown its code. */
export const isGuestOf = (
  eventId: Operand<string>,
  profileId: Operand<string>,
): SQL<boolean> =>
  sql<boolean>`exists(select from invitations guest where guest.event_id = ${eventId} and guest.profile_id = ${profileId})`;

/** Returns those who had no invitation waiting. Skips anyone across a block from the inviter. */
export async function insertInvitations(
  db: Db,
  event: EventRef,
  inviterId: string,
  profileIds: string[],
  now: Date,
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    insert into invitations (event_kind, event_id, profile_id, inviter_id, is_waiting, created_at)
    select ${event.kind}, ${event.id}, id, ${inviterId}, true, ${now}
    from (select distinct unnest(${sql.param(profileIds)}::uuid[]) as id) invitee
    where not ${isBlockedWith(inviterId, sql`invitee.id`)}
    on conflict (event_id, profile_id) do update
      set inviter_id = excluded.inviter_id, is_waiting = true, created_at = excluded.created_at
      where not invitations.is_waiting
    returning profile_id as id`);
  return rows.map(({ id }) => id);
}

export async function insertCodeHolder(
  db: Db,
  event: EventRef,
  profileId: string,
  createdAt: Date,
): Promise<void> {
  await db
    .insert(invitations)
    .values({
      profileId,
      createdAt,
      eventKind: event.kind,
      eventId: event.id,
      isWaiting: false,
    })
    .onConflictDoNothing();
}

// A block deletes the pair's invitations, but one may be sent at the same moment.
const waitsFor = (profileId: Operand<string>): SQL | undefined =>
  and(
    eq(invitations.profileId, profileId),
    invitations.isWaiting,
    not(isBlockedWith(profileId, invitations.inviterId)),
  );

const waiting = prepared("waiting_invitations", (db) =>
  db
    .select({
      kind: invitations.eventKind,
      id: invitations.eventId,
      inviter: playerColumns(profiles),
    })
    .from(invitations)
    .innerJoin(profiles, eq(profiles.id, invitations.inviterId))
    .where(waitsFor(param("viewerId")))
    .orderBy(desc(invitations.createdAt), invitations.eventId)
    .offset(param("offset"))
    .limit(param("limit")),
);

export const selectWaitingInvitations = (
  db: Db,
  viewerId: string,
  slice: Slice,
): Promise<(EventRef & { inviter: Player })[]> =>
  waiting(db, { viewerId, ...slice });

export const hasWaitingInvitation = async (
  db: Db,
  event: EventRef,
  profileId: string,
): Promise<boolean> =>
  (await db.$count(
    invitations,
    and(
      eq(invitations.eventKind, event.kind),
      eq(invitations.eventId, event.id),
      waitsFor(profileId),
    ),
  )) > 0;

const isTo = (eventId: string, profileId?: string): SQL | undefined =>
  and(
    eq(invitations.eventId, eventId),
    profileId ? eq(invitations.profileId, profileId) : undefined,
  );

export async function selectInvitedFriendIds(
  db: Db,
  eventId: string,
  viewerId: string,
): Promise<string[]> {
  const rows = await db
    .select({ id: invitations.profileId })
    .from(invitations)
    .where(
      and(
        isTo(eventId),
        invitations.isWaiting,
        isFriendOf(viewerId, invitations.profileId),
      ),
    );
  return rows.map(({ id }) => id);
}

/** For one player or for all. Returns those whose invitation was waiting. */
export async function endWaiting(
  db: Db,
  eventId: string,
  profileId?: string,
): Promise<string[]> {
  const rows = await db
    .update(invitations)
    .set({ isWaiting: false })
    .where(and(isTo(eventId, profileId), invitations.isWaiting))
    .returning({ id: invitations.profileId });
  return rows.map(({ id }) => id);
}

/** For one player or for all. */
export async function deleteInvitations(
  db: Db,
  eventId: string,
  profileId?: string,
): Promise<void> {
  await db.delete(invitations).where(isTo(eventId, profileId));
}

export async function deleteInvitationsBetween(
  db: Db,
  a: string,
  b: string,
): Promise<void> {
  await db.delete(invitations).where(
    sql`(${invitations.profileId}, ${invitations.inviterId}) in ((${a}, ${b}), (${b}, ${a}))
      and ${invitations.isWaiting}`,
  );
}

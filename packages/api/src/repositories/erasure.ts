import { and, eq, inArray, isNotNull, lt, ne, or, sql } from "drizzle-orm";

import type { Db } from "@edgeball/db";
import { chatMembers, chats, messages } from "@edgeball/db/schema/chats";
import { invitations } from "@edgeball/db/schema/invites";
import { locationEdits, locationPhotos } from "@edgeball/db/schema/locations";
import { hiddenEdits } from "@edgeball/db/schema/moderation";
import { notifications } from "@edgeball/db/schema/notifications";
import { blocks, friendships } from "@edgeball/db/schema/people";
import { photos } from "@edgeball/db/schema/photos";
import { socketAttachments } from "@edgeball/db/schema/plumbing";
import { reports } from "@edgeball/db/schema/reports";
import {
  matchRequests,
  playAlerts,
  requestReleases,
} from "@edgeball/db/schema/requests";
import { recruitments } from "@edgeball/db/schema/tournaments";

import type { Erasure } from "./accounts";
import { partnerId, type Membership } from "./chats";

/** Those whose apps may be showing the player: in a chat, a list of people or the inbox. */
export async function selectAcquaintanceIds(
  db: Db,
  id: string,
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select others.profile_id as id from chat_members own join chat_members others using (chat_id)
      where own.profile_id = ${id} and others.profile_id <> ${id}
    union select addressee_id from friendships where requester_id = ${id}
    union select requester_id from friendships where addressee_id = ${id}
    union select blocker_id from blocks where blocked_id = ${id}
    union select profile_id from notifications where actor_id = ${id}`);
  return rows.map((row) => row.id);
}

export const selectChatsOf = (
  db: Db,
  id: string,
): Promise<Pick<Membership, "id" | "kind" | "partnerId">[]> =>
  db
    .select({ id: chats.id, kind: chats.kind, partnerId })
    .from(chatMembers)
    .innerJoin(chats, eq(chats.id, chatMembers.chatId))
    .where(eq(chatMembers.profileId, id));

export async function deleteChats(db: Db, chatIds: string[]): Promise<void> {
  await db.delete(chats).where(inArray(chats.id, chatIds));
}

export const selectChatsWrittenIn = (
  db: Db,
  id: string,
): Promise<{ chatId: string }[]> =>
  db
    .selectDistinct({ chatId: messages.chatId })
    .from(messages)
    .where(eq(messages.senderId, id));

export async function deleteMessagesOf(
  db: Db,
  id: string,
  chatId: string,
): Promise<void> {
  await db.execute(sql`
    with marked as (update chats set has_gaps = true where id = ${chatId} returning id)
    delete from messages where sender_id = ${id} and chat_id = (select id from marked)`);
}

/** Others keep what concerns their results, and the news that the deletion itself brought. */
export async function eraseNotifications(
  db: Db,
  { profileId, startedAt }: Erasure,
): Promise<void> {
  const isByPlayer = eq(notifications.actorId, profileId);
  const isSpent = and(
    ne(notifications.kind, "results"),
    or(
      lt(notifications.createdAt, startedAt),
      isNotNull(notifications.questionId),
    ),
  );
  await db.delete(notifications).where(eq(notifications.profileId, profileId));
  await db.delete(notifications).where(and(isByPlayer, isSpent));
  await db
    .update(notifications)
    .set({ targetType: "player", targetId: profileId })
    .where(and(isByPlayer, eq(notifications.targetType, "chat")));
}

/** A player who leaves because of a message does not take the evidence along. */
export async function eraseReports(db: Db, id: string): Promise<void> {
  const isByPlayer = eq(reports.reporterId, id);
  await db
    .delete(reports)
    .where(
      or(
        eq(reports.targetId, id),
        and(isByPlayer, sql`${reports.excerpt} is null`),
      ),
    );
  await db
    .update(reports)
    .set({ reason: "The reporter has deleted their account." })
    .where(isByPlayer);
}

export async function eraseTies(db: Db, id: string): Promise<void> {
  await db
    .delete(friendships)
    .where(
      or(eq(friendships.requesterId, id), eq(friendships.addresseeId, id)),
    );
  await db
    .delete(blocks)
    .where(or(eq(blocks.blockerId, id), eq(blocks.blockedId, id)));
  await db.delete(invitations).where(eq(invitations.profileId, id));
  await db.delete(recruitments).where(eq(recruitments.profileId, id));
  await db.delete(requestReleases).where(eq(requestReleases.profileId, id));
}

/** Deletes some of the player's unanswered invitations, and gives their invitees. */
export async function deleteInvitationsFrom(
  db: Db,
  id: string,
  limit: number,
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    delete from invitations where is_waiting and (event_id, profile_id) in (
      select event_id, profile_id from invitations where inviter_id = ${id} and is_waiting limit ${limit})
    returning profile_id as id`);
  return rows.map((row) => row.id);
}

export async function eraseBelongings(db: Db, id: string): Promise<void> {
  const tablePhotos = db
    .select({ id: locationPhotos.id })
    .from(locationPhotos)
    .where(eq(locationPhotos.uploadedBy, id));
  await db.delete(photos).where(inArray(photos.id, tablePhotos));
  await db.delete(locationEdits).where(eq(locationEdits.proposedBy, id));
  await db.delete(hiddenEdits).where(eq(hiddenEdits.proposedBy, id));
  await db.delete(playAlerts).where(eq(playAlerts.profileId, id));
  await db
    .update(matchRequests)
    .set({ note: null })
    .where(and(eq(matchRequests.creatorId, id), isNotNull(matchRequests.note)));
}

/** The table holds a minute of unusually long events, so it needs no index. */
export async function eraseSocketEvents(db: Db, id: string): Promise<void> {
  await db
    .delete(socketAttachments)
    .where(
      sql`position(${Buffer.from(id)} in ${socketAttachments.payload}) > 0`,
    );
}

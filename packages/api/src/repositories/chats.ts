import { and, eq, lt, sql, type SQL } from "drizzle-orm";

import type { Player } from "@edgeball/contract/profiles";
import type { Db } from "@edgeball/db";
import { chatMembers, chats } from "@edgeball/db/schema/chats";
import { profiles } from "@edgeball/db/schema/profiles";
import type { ChatKind } from "@edgeball/rules/chat";

import { prepared } from "./prepared";
import { playerColumns } from "./profiles";
import { only, param } from "./sql";

/** A chat, as one of its members reaches it. */
export interface Membership {
  id: string;
  kind: ChatKind;
  name: string | null;
  /** The other player of a direct chat. */
  partnerId: string | null;
  lastSeq: number;
}

export const partnerId: SQL<string | null> =
  sql`case when ${chats.firstId} = ${chatMembers.profileId} then ${chats.secondId} else ${chats.firstId} end`;

const membership = prepared("chat_membership", (db) =>
  db
    .select({
      id: chats.id,
      kind: chats.kind,
      name: chats.name,
      partnerId,
      lastSeq: chats.lastSeq,
    })
    .from(chatMembers)
    .innerJoin(chats, eq(chats.id, chatMembers.chatId))
    .where(
      and(
        eq(chatMembers.chatId, param("chatId")),
        eq(chatMembers.profileId, param("profileId")),
      ),
    ),
);

export async function selectMembership(
  db: Db,
  chatId: string,
  profileId: string,
): Promise<Membership | undefined> {
  const [chat] = await membership(db, { chatId, profileId });
  return chat;
}

const members = prepared("chat_members", (db) =>
  db
    .select({ ...playerColumns(profiles), readSeq: chatMembers.readSeq })
    .from(chatMembers)
    .innerJoin(profiles, eq(profiles.id, chatMembers.profileId))
    .where(eq(chatMembers.chatId, param("chatId")))
    .orderBy(profiles.searchName),
);

export const selectChatMembers = (
  db: Db,
  chatId: string,
): Promise<(Player & { readSeq: number })[]> => members(db, { chatId });

/** The pair's one direct chat, made if need be. */
export async function upsertDirectChat(
  db: Db,
  a: string,
  b: string,
  now: Date,
): Promise<string> {
  const [firstId, secondId] = a < b ? [a, b] : [b, a];
  await db
    .insert(chats)
    .values({ kind: "direct", firstId, secondId, activeAt: now })
    .onConflictDoNothing();
  // A separate statement, which sees the chat if another transaction has just made it.
  const { id } = only(
    await db
      .select({ id: chats.id })
      .from(chats)
      .where(and(eq(chats.firstId, firstId), eq(chats.secondId, secondId))),
  );
  await insertChatMembers(db, id, [a, b]);
  return id;
}

export async function insertGroupChat(
  db: Db,
  kind: Exclude<ChatKind, "direct">,
  name: string,
  now: Date,
): Promise<string> {
  return only(
    await db
      .insert(chats)
      .values({ kind, name, activeAt: now })
      .returning({ id: chats.id }),
  ).id;
}

export async function lockChat(db: Db, id: string): Promise<void> {
  await db
    .select({ id: chats.id })
    .from(chats)
    .where(eq(chats.id, id))
    .for("no key update");
}

export async function updateChatName(
  db: Db,
  id: string,
  name: string,
): Promise<void> {
  await db.update(chats).set({ name }).where(eq(chats.id, id));
}

export async function deleteChat(db: Db, id: string): Promise<void> {
  await db.delete(chats).where(eq(chats.id, id));
}

/** New members start with nothing unread. */
export async function insertChatMembers(
  db: Db,
  chatId: string,
  profileIds: string[],
): Promise<void> {
  const readSeq = sql`(select last_seq from chats where id = ${chatId})`;
  await db
    .insert(chatMembers)
    .values(profileIds.map((profileId) => ({ chatId, profileId, readSeq })))
    .onConflictDoNothing();
}

const isMember = (chatId: string, profileId: string): SQL | undefined =>
  and(eq(chatMembers.chatId, chatId), eq(chatMembers.profileId, profileId));

export async function deleteChatMember(
  db: Db,
  chatId: string,
  profileId: string,
): Promise<void> {
  await db.delete(chatMembers).where(isMember(chatId, profileId));
}

/** False if the member had read that far already. */
export async function raiseReadSeq(
  db: Db,
  chatId: string,
  profileId: string,
  readSeq: number,
): Promise<boolean> {
  const { rowCount } = await db
    .update(chatMembers)
    .set({ readSeq })
    .where(and(isMember(chatId, profileId), lt(chatMembers.readSeq, readSeq)));
  return rowCount === 1;
}

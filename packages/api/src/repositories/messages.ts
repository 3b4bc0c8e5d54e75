import {
  and,
  asc,
  desc,
  eq,
  gt,
  lt,
  sql,
  type SQL,
  type SQLWrapper,
} from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

import type { Message } from "@edgeball/contract/chats";
import type { Db } from "@edgeball/db";
import { chatMembers, chats, messages } from "@edgeball/db/schema/chats";
import { REBUFFS } from "@edgeball/rules/chat";

import { prepared } from "./prepared";
import { blockedWith, isBlockedWith } from "./relations";
import { iso, only, param } from "./sql";

const nameOf = (profileId: SQLWrapper): SQL<Message["sender"]> =>
  sql`(select json_build_object('id', named.id, 'displayName', named.display_name) from profiles named where named.id = ${profileId})`;

type StoredField = keyof typeof messages.$inferSelect;

type MessageColumns<Row extends Record<StoredField, AnyPgColumn>> = Pick<
  Row,
  Exclude<StoredField, "subjectId" | "createdAt">
> & { [Field in "sender" | "subject" | "createdAt"]: SQL<Message[Field]> };

const columnsOf = <Row extends Record<StoredField, AnyPgColumn>>(
  row: Row,
): MessageColumns<Row> => ({
  id: row.id,
  chatId: row.chatId,
  seq: row.seq,
  kind: row.kind,
  senderId: row.senderId,
  sender: nameOf(row.senderId),
  subject: nameOf(row.subjectId),
  text: row.text,
  refId: row.refId,
  clientId: row.clientId,
  createdAt: iso(row.createdAt),
});

export const messageColumns = columnsOf(messages);

/** In a group, two players with a block between them do not see each other's messages. */
export const isShownToViewer = sql`(${chats.kind} = 'direct' or ${isBlockedWith(param("viewerId"), messages.senderId)} is not true)`;

// One statement: the chat's row lock numbers the message, and a failure leaves no gap.
const appendMessage = prepared("append_message", (db) => {
  const chatId = param("chatId");
  const senderId = param("senderId");
  const raised = db.$with("raised").as(
    db
      .update(chats)
      .set({
        lastSeq: sql`${chats.lastSeq} + 1`,
        activeAt: sql`${param("createdAt")}`,
      })
      .where(eq(chats.id, chatId))
      .returning({ lastSeq: chats.lastSeq, kind: chats.kind }),
  );
  const seq = sql`(select last_seq from raised)`;
  // Whoever writes has the chat open. A line can be caused from elsewhere, and reads nothing.
  const hasReadAll = sql`${param("kind")} = 'text' or ${chatMembers.readSeq} = ${seq} - 1`;
  const spoken = db.$with("spoken").as(
    db
      .update(chatMembers)
      .set({
        hasSpoken: sql`${chatMembers.hasSpoken} or ${param("kind")}::text <> all(${sql.param(REBUFFS)})`,
        readSeq: sql`case when ${hasReadAll} then ${seq} else ${chatMembers.readSeq} end`,
      })
      .where(
        and(
          eq(chatMembers.chatId, chatId),
          eq(chatMembers.profileId, senderId),
        ),
      ),
  );
  const appended = db.$with("appended").as(
    db
      .insert(messages)
      .values({
        chatId,
        seq,
        senderId,
        kind: param("kind"),
        subjectId: param("subjectId"),
        text: param("text"),
        refId: param("refId"),
        clientId: param("clientId"),
        createdAt: param("createdAt"),
      })
      .returning(),
  );
  return db
    .with(raised, spoken, appended)
    .select({
      ...columnsOf(appended),
      readerIds: sql<
        string[]
      >`array(select profile_id from chat_members where chat_id = ${chatId}
        and ((select kind from raised) = 'direct' or profile_id <> all(${blockedWith(senderId)})))`,
    })
    .from(appended);
});

export type NewMessage = Omit<typeof messages.$inferInsert, "id" | "seq">;

const UNSET = { senderId: null, subjectId: null, refId: null, clientId: null };

/** Rejects if the sender has used the `clientId` in this chat before. */
export const insertMessage = (
  db: Db,
  message: NewMessage,
): Promise<Message & { readerIds: string[] }> =>
  appendMessage(db, { ...UNSET, ...message }).then(only);

export async function selectSentMessage(
  db: Db,
  chatId: string,
  senderId: string,
  clientId: string,
): Promise<Message | undefined> {
  const [message] = await db
    .select(messageColumns)
    .from(messages)
    .where(
      and(
        eq(messages.senderId, senderId),
        eq(messages.chatId, chatId),
        eq(messages.clientId, clientId),
      ),
    );
  return message;
}

export async function selectMessage(
  db: Db,
  id: string,
): Promise<Message | undefined> {
  const [message] = await db
    .select(messageColumns)
    .from(messages)
    .where(eq(messages.id, id));
  return message;
}

export type Direction = "older" | "newer";

const history = (direction: Direction) =>
  prepared(`${direction}_messages`, (db) => {
    const [beyond, order] = direction === "older" ? [lt, desc] : [gt, asc];
    return db
      .select(messageColumns)
      .from(messages)
      .innerJoin(chats, eq(chats.id, messages.chatId))
      .where(
        and(
          eq(messages.chatId, param("chatId")),
          beyond(messages.seq, param("seq")),
          isShownToViewer,
        ),
      )
      .orderBy(order(messages.seq))
      .limit(param("limit"));
  });

const histories = { older: history("older"), newer: history("newer") };

export const selectMessages = (
  db: Db,
  direction: Direction,
  from: { viewerId: string; chatId: string; seq: number; limit: number },
): Promise<Message[]> => histories[direction](db, from);

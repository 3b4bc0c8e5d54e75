import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { CHAT_KINDS, type MessageKind } from "@edgeball/rules/chat";

import { instant, primaryId } from "../columns";
import { profileRef } from "./profiles";

export const chatKind = pgEnum("chat_kind", CHAT_KINDS);

export const chats = pgTable(
  "chats",
  {
    id: primaryId(),
    kind: chatKind().notNull(),
    name: text(),
    // The two players of a direct chat, in id order.
    firstId: profileRef(),
    secondId: profileRef(),
    lastSeq: integer().notNull().default(0),
    /** A deleted player's messages were taken out, so some numbers have no message. */
    hasGaps: boolean().notNull().default(false),
    activeAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex("chats_one_per_pair").on(table.firstId, table.secondId),
    check(
      "chats_direct_have_an_ordered_pair",
      sql`(${table.kind} = 'direct') = coalesce(${table.firstId} < ${table.secondId}, false)`,
    ),
  ],
);

export const chatRef = () =>
  uuid()
    .notNull()
    .references(() => chats.id, { onDelete: "cascade" });

export const chatMembers = pgTable(
  "chat_members",
  {
    chatId: chatRef(),
    profileId: profileRef().notNull(),
    readSeq: integer().notNull().default(0),
    hasSpoken: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.chatId, table.profileId] }),
    index("chat_members_by_profile").on(table.profileId),
  ],
);

export const messages = pgTable(
  "messages",
  {
    id: primaryId(),
    chatId: chatRef(),
    seq: integer().notNull(),
    kind: text().$type<MessageKind>().notNull(),
    senderId: profileRef(),
    subjectId: profileRef(),
    text: text().notNull(),
    refId: uuid(),
    clientId: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex("messages_in_order").on(table.chatId, table.seq),
    uniqueIndex("messages_sent_once").on(
      table.senderId,
      table.chatId,
      table.clientId,
    ),
  ],
);

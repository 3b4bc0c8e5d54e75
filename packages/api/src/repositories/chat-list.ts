import { and, desc, eq, gt, sql } from "drizzle-orm";

import type { ChatPreview } from "@edgeball/contract/chats";
import type { Db } from "@edgeball/db";
import { chatMembers, chats, messages } from "@edgeball/db/schema/chats";
import { profiles } from "@edgeball/db/schema/profiles";

import { partnerId } from "./chats";
import { isShownToViewer, messageColumns } from "./messages";
import { prepared } from "./prepared";
import { playerColumns } from "./profiles";
import { blockedWith } from "./relations";
import { iso, only, param } from "./sql";

const viewer = param("viewerId");

// The chat's own numbers answer at once, unless some of its messages are erased or a block may hide them.
const seesAll = sql`(${chats.kind} = 'direct' or (not ${chats.hasGaps} and cardinality(${blockedWith(viewer)}) = 0))`;
const shownMessages = sql`from ${messages} where ${messages.chatId} = ${chats.id} and ${isShownToViewer}`;

const unread = sql<number>`case when ${seesAll} then ${chats.lastSeq} - ${chatMembers.readSeq}
  else (select count(*)::int ${shownMessages} and ${messages.seq} > ${chatMembers.readSeq}) end`;

const lastShownSeq = sql<number>`case when ${seesAll} then ${chats.lastSeq} else (select max(${messages.seq}) ${shownMessages}) end`;

const chatList = prepared("chat_list", (db) => {
  const page = db
    .select({
      id: chats.id,
      kind: chats.kind,
      name: chats.name,
      activeAt: chats.activeAt,
      partnerId: partnerId.as("partner_id"),
      unread: unread.as("unread"),
      lastShownSeq: lastShownSeq.as("last_shown_seq"),
    })
    .from(chatMembers)
    .innerJoin(chats, eq(chats.id, chatMembers.chatId))
    .where(
      and(
        eq(chatMembers.profileId, viewer),
        sql`(${chats.kind} <> 'direct' or ${chats.lastSeq} > 0)`,
        sql`(${param("beforeId")}::uuid is null or (${chats.activeAt}, ${chats.id}) < (${param("beforeAt")}, ${param("beforeId")}))`,
      ),
    )
    .orderBy(desc(chats.activeAt), desc(chats.id))
    .limit(param("limit"))
    .as("page");

  return db
    .select({
      id: page.id,
      kind: page.kind,
      name: sql<string>`coalesce(${page.name}, ${profiles.displayName})`,
      activeAt: iso(page.activeAt),
      unread: page.unread,
      partner: playerColumns(profiles),
      lastMessage: messageColumns,
    })
    .from(page)
    .leftJoin(profiles, eq(profiles.id, page.partnerId))
    .leftJoin(
      messages,
      and(eq(messages.chatId, page.id), eq(messages.seq, page.lastShownSeq)),
    )
    .orderBy(desc(page.activeAt), desc(page.id));
});

export const selectChatPreviews = (
  db: Db,
  viewerId: string,
  before: [activeAt: string, id: string] | undefined,
  limit: number,
): Promise<(ChatPreview & { activeAt: string })[]> =>
  chatList(db, {
    viewerId,
    beforeAt: before?.[0],
    beforeId: before?.[1],
    limit,
  });

const unreadChats = prepared("unread_chats", (db) =>
  db
    .select({ count: sql<number>`count(*)::int` })
    .from(chatMembers)
    .innerJoin(chats, eq(chats.id, chatMembers.chatId))
    .where(and(eq(chatMembers.profileId, viewer), gt(unread, 0))),
);

export const countUnreadChats = async (
  db: Db,
  viewerId: string,
): Promise<number> => only(await unreadChats(db, { viewerId })).count;

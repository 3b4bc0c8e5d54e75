import { z } from "zod";

import { id, type Page, type Paging } from "@edgeball/contract/fields";
import type { Badges, Notification } from "@edgeball/contract/notifications";

import type { PlayerContext } from "../../context";
import { instantKey, pageByKey } from "../../lib/paging";
import { countUnreadChats } from "../../repositories/chat-list";
import {
  countInboxNews,
  markNotificationsRead,
  selectInbox,
} from "../../repositories/notifications";

const inboxKey = z.tuple([z.boolean(), instantKey, id]);

export const listInbox = (
  ctx: PlayerContext,
  paging: Paging,
): Promise<Page<Notification>> =>
  pageByKey(
    paging,
    inboxKey,
    (before, limit) =>
      selectInbox(
        ctx.db,
        { viewerId: ctx.viewer.id, now: ctx.now(), limit },
        before,
      ),
    (notification) => [
      notification.question !== null,
      notification.createdAt,
      notification.id,
    ],
  );

export async function readBadges({
  db,
  viewer,
  now,
}: PlayerContext): Promise<Badges> {
  const [inbox, chats] = await Promise.all([
    countInboxNews(db, viewer.id, now()),
    countUnreadChats(db, viewer.id),
  ]);
  return { inbox, chats };
}

export const markInboxRead = (
  ctx: PlayerContext,
  until: string,
): Promise<void> =>
  markNotificationsRead(ctx.db, ctx.viewer.id, new Date(until));

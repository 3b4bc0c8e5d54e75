import { z } from "zod";

import type { Chat, ChatPreview } from "@edgeball/contract/chats";
import { id, type Page, type Paging } from "@edgeball/contract/fields";
import { contactBar } from "@edgeball/rules/chat";

import type { PlayerContext } from "../../context";
import { instantKey, pageByKey } from "../../lib/paging";
import { selectChatPreviews } from "../../repositories/chat-list";
import {
  raiseReadSeq,
  selectChatMembers,
  upsertDirectChat,
} from "../../repositories/chats";
import { selectGamesInChat } from "../../repositories/games";
import { emitTo } from "../live";
import { latestResultsIn } from "../matches/view";
import { standingOf, withPlayer } from "../profiles/others";
import { assertMayContact, memberChat } from "./access";

const activityKey = z.tuple([instantKey, id]);

export const listChats = (
  ctx: PlayerContext,
  paging: Paging,
): Promise<Page<ChatPreview>> =>
  pageByKey(
    paging,
    activityKey,
    (before, limit) => selectChatPreviews(ctx.db, ctx.viewer.id, before, limit),
    (chat) => [chat.activeAt, chat.id],
  );

export async function readChat(
  ctx: PlayerContext,
  chatId: string,
): Promise<Chat> {
  const chat = await memberChat(ctx, chatId);
  const { kind, name, partnerId } = chat;
  const members = await selectChatMembers(ctx.db, chatId);
  const partner = members.find((member) => member.id === partnerId);
  const standing = partner && (await standingOf(ctx, partner.id));
  return {
    id: chatId,
    kind,
    name: name ?? partner?.displayName ?? "",
    members,
    partner: partner ?? null,
    games: partner
      ? await selectGamesInChat(ctx.db, ctx.viewer.id, chatId)
      : [],
    results: partner ? await latestResultsIn(ctx, chat) : [],
    partnerReadSeq: partner?.readSeq ?? 0,
    isFriend: standing?.isFriend ?? false,
    blockedByMe: standing?.blockedByMe ?? false,
    contactBar: standing ? contactBar(standing) : null,
  };
}

export const openDirectChat = (
  outer: PlayerContext,
  otherId: string,
): Promise<Chat> =>
  withPlayer(outer, otherId, async (ctx, other) => {
    assertMayContact(other);
    return readChat(
      ctx,
      await upsertDirectChat(ctx.db, ctx.viewer.id, otherId, ctx.now()),
    );
  });

export async function markChatRead(
  ctx: PlayerContext,
  chatId: string,
  upTo: number,
): Promise<void> {
  const { partnerId, lastSeq } = await memberChat(ctx, chatId);
  const seq = Math.min(upTo, lastSeq);
  const isNews = await raiseReadSeq(ctx.db, chatId, ctx.viewer.id, seq);
  if (isNews && partnerId)
    emitTo(ctx, [partnerId], "chat:read", { chatId, seq });
}

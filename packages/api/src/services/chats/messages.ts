import { z } from "zod";

import type { HistoryQuery, Message } from "@edgeball/contract/chats";
import type { Page } from "@edgeball/contract/fields";
import type { ClientPayload } from "@edgeball/contract/socket";

import type { Context, PlayerContext } from "../../context";
import { pageByKey } from "../../lib/paging";
import {
  insertMessage,
  selectMessages,
  selectSentMessage,
  type NewMessage,
} from "../../repositories/messages";
import { emitTo } from "../live";
import { pushToListeners } from "../notifications/push";
import { standingOf } from "../profiles/others";
import { assertMayContact, memberChat } from "./access";

/** Stores a message of any kind, and sends it to the members who may see it. */
export async function postMessage(
  ctx: Context,
  draft: Omit<NewMessage, "createdAt" | "text"> & { text?: string },
): Promise<Message> {
  const { readerIds, ...message } = await insertMessage(ctx.db, {
    text: "",
    ...draft,
    createdAt: ctx.now(),
  });
  emitTo(ctx, readerIds, "message:new", message);
  if (message.kind === "text" && message.sender) {
    await pushToListeners(
      ctx,
      readerIds.filter((id) => id !== message.senderId),
      "messages",
      {
        title: message.sender.displayName,
        body: message.text,
        target: { type: "chat", id: message.chatId },
      },
    );
  }
  return message;
}

export const sentBefore = async (
  ctx: PlayerContext,
  { chatId, clientId }: { chatId: string; clientId?: string },
): Promise<Message | undefined> =>
  clientId
    ? selectSentMessage(ctx.db, chatId, ctx.viewer.id, clientId)
    : undefined;

export async function sendMessage(
  ctx: PlayerContext,
  draft: ClientPayload<"message:send">,
): Promise<Message> {
  await ctx.limiter.spend("messages", ctx.viewer.id);
  const { partnerId } = await memberChat(ctx, draft.chatId);
  if (partnerId) assertMayContact(await standingOf(ctx, partnerId));

  try {
    return await postMessage(ctx, {
      ...draft,
      kind: "text",
      senderId: ctx.viewer.id,
    });
  } catch (error) {
    const repeated = await sentBefore(ctx, draft);
    if (repeated) return repeated;
    // The chat may have just gone with a deleted account.
    await memberChat(ctx, draft.chatId);
    throw error;
  }
}

const seqKey = z.int32().min(0);

export async function listMessages(
  ctx: PlayerContext,
  query: HistoryQuery,
): Promise<Page<Message>> {
  const chat = await memberChat(ctx, query.id);
  const direction = query.after === undefined ? "older" : "newer";
  const start = query.after ?? chat.lastSeq + 1;
  return pageByKey(
    query,
    seqKey,
    (seq = start, limit) =>
      selectMessages(ctx.db, direction, {
        viewerId: ctx.viewer.id,
        chatId: chat.id,
        seq,
        limit,
      }),
    (message) => message.seq,
  );
}

import type { EventKind } from "@edgeball/rules/invites";

import type { Context, PlayerContext } from "../../context";
import {
  deleteChatMember,
  insertChatMembers,
  insertGroupChat,
  selectChatMembers,
  selectMembership,
} from "../../repositories/chats";
import { markStale } from "../live";
import { postMessage } from "./messages";
import { renameChat } from "./rename";

// A league's or a tournament's chat follows the event. The caller holds the event's lock.

async function refreshMembers(ctx: Context, chatId: string): Promise<void> {
  const members = await selectChatMembers(ctx.db, chatId);
  markStale(
    ctx,
    members.map(({ id }) => id),
    "chats",
  );
}

/** Starts the chat with the viewer in it, and returns its id. */
export async function openEventChat(
  ctx: PlayerContext,
  kind: EventKind,
  name: string,
): Promise<string> {
  const chatId = await insertGroupChat(ctx.db, kind, name, ctx.now());
  await joinEventChat(ctx, chatId, ctx.viewer.id);
  return chatId;
}

/** Does nothing for a player who is in the chat. */
export async function joinEventChat(
  ctx: Context,
  chatId: string,
  senderId: string,
): Promise<void> {
  if (await selectMembership(ctx.db, chatId, senderId)) return;
  await insertChatMembers(ctx.db, chatId, [senderId]);
  await postMessage(ctx, { chatId, senderId, kind: "member_joined" });
  await refreshMembers(ctx, chatId);
}

/** Does nothing for a player who is not in the chat. */
export async function leaveEventChat(
  ctx: Context,
  chatId: string,
  senderId: string,
): Promise<void> {
  if (!(await selectMembership(ctx.db, chatId, senderId))) return;
  await refreshMembers(ctx, chatId);
  await deleteChatMember(ctx.db, chatId, senderId);
  await postMessage(ctx, { chatId, senderId, kind: "member_left" });
}

export async function renameEventChat(
  ctx: PlayerContext,
  chatId: string,
  name: string,
): Promise<void> {
  await renameChat(ctx, chatId, name);
  await refreshMembers(ctx, chatId);
}

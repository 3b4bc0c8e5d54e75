import type { Chat, GroupForm } from "@edgeball/contract/chats";
import { Refusal } from "@edgeball/contract/errors";
import { MAX_GROUP_MEMBERS } from "@edgeball/rules/chat";

import type { PlayerContext } from "../../context";
import {
  deleteChat,
  deleteChatMember,
  insertChatMembers,
  insertGroupChat,
  lockChat,
  selectChatMembers,
} from "../../repositories/chats";
import { markStale } from "../live";
import { assertAllFriends } from "../people/friends";
import { inTransaction } from "../transaction";
import { memberChat } from "./access";
import { readChat } from "./chats";
import { postMessage } from "./messages";
import { renameChat } from "./rename";

export const startGroup = (
  outer: PlayerContext,
  { name, memberIds }: GroupForm,
): Promise<Chat> =>
  inTransaction(outer, async (ctx) => {
    await assertAllFriends(ctx, memberIds);
    const chatId = await insertGroupChat(ctx.db, "group", name, ctx.now());
    await insertChatMembers(ctx.db, chatId, [ctx.viewer.id, ...memberIds]);
    await postMessage(ctx, {
      chatId,
      kind: "group_created",
      senderId: ctx.viewer.id,
    });
    return readChat(ctx, chatId);
  });

const changeGroup = (
  outer: PlayerContext,
  chatId: string,
  change: (ctx: PlayerContext, memberIds: string[]) => Promise<void>,
): Promise<void> =>
  inTransaction(outer, async (ctx) => {
    await lockChat(ctx.db, chatId);
    const { kind } = await memberChat(ctx, chatId);
    if (kind !== "group")
      throw new Refusal(
        "BAD_REQUEST",
        "Only a group of friends can be changed here.",
      );

    const memberIds = (await selectChatMembers(ctx.db, chatId)).map(
      ({ id }) => id,
    );
    await change(ctx, memberIds);
    markStale(
      ctx,
      memberIds.filter((id) => id !== ctx.viewer.id),
      "chats",
    );
  });

export async function renameGroup(
  outer: PlayerContext,
  chatId: string,
  name: string,
): Promise<Chat> {
  await changeGroup(outer, chatId, async (ctx) => {
    await renameChat(ctx, chatId, name);
  });
  return readChat(outer, chatId);
}

export async function addToGroup(
  outer: PlayerContext,
  chatId: string,
  friendIds: string[],
): Promise<Chat> {
  await changeGroup(outer, chatId, async (ctx, memberIds) => {
    await assertAllFriends(ctx, friendIds);
    const newcomers = [...new Set(friendIds)].filter(
      (id) => !memberIds.includes(id),
    );
    if (memberIds.length + newcomers.length > MAX_GROUP_MEMBERS) {
      throw new Refusal(
        "FULL",
        `A group holds up to ${MAX_GROUP_MEMBERS} players.`,
      );
    }
    for (const subjectId of newcomers) {
      await insertChatMembers(ctx.db, chatId, [subjectId]);
      await postMessage(ctx, {
        chatId,
        kind: "member_added",
        senderId: ctx.viewer.id,
        subjectId,
      });
    }
  });
  return readChat(outer, chatId);
}

export const leaveGroupChat = (
  outer: PlayerContext,
  chatId: string,
): Promise<void> =>
  changeGroup(outer, chatId, async (ctx, memberIds) => {
    if (memberIds.length === 1) return deleteChat(ctx.db, chatId);
    await deleteChatMember(ctx.db, chatId, ctx.viewer.id);
    await postMessage(ctx, {
      chatId,
      kind: "member_left",
      senderId: ctx.viewer.id,
    });
  });

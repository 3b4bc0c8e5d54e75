import type { Context } from "@edgeball/api";
import { openDirectChat } from "@edgeball/api/services/chats/chats";
import { startGroup } from "@edgeball/api/services/chats/groups";
import { sendMessage } from "@edgeball/api/services/chats/messages";
import { befriend } from "@edgeball/api/services/people/friends";
import { notifications } from "@edgeball/db/schema/notifications";
import { DAY, HOUR, MINUTE } from "@edgeball/rules/time";

import { actAs, idOf } from "./acting";

const FRIENDS = {
  "Alex Kern": [
    "Mara Vogt",
    "Piet Adler",
    "Lena Roth",
    "Sam Okoro",
    "Jonas Beck",
    "Tara Engel",
    "Aylin Kaya",
    "Dan Moss",
  ],
  "Mara Vogt": ["Lena Roth", "Piet Adler", "Sofia Marin", "Kim Weber"],
  "Tomek Lis": ["Jonas Beck", "Nam Tran", "Wei Chen"],
};

export type Script = [speaker: string, text: string][];

/** Plays a conversation that ended `ago`, a line every two minutes. */
export async function converse(
  ctx: Context,
  chatId: string,
  ago: number,
  script: Script,
): Promise<void> {
  for (const [index, [speaker, text]] of script.entries()) {
    await sendMessage(
      await actAs(ctx, speaker, ago + (script.length - index) * 2 * MINUTE),
      { chatId, text },
    );
  }
}

async function chatBetween(
  ctx: Context,
  a: string,
  b: string,
): Promise<string> {
  return (await openDirectChat(await actAs(ctx, a), await idOf(ctx, b))).id;
}

export async function addFriendsAndChats(ctx: Context): Promise<void> {
  for (const [name, friends] of Object.entries(FRIENDS)) {
    for (const [index, friend] of friends.entries()) {
      const ago = (190 - index) * DAY;
      await befriend(await actAs(ctx, friend, ago), await idOf(ctx, name));
      await befriend(await actAs(ctx, name, ago), await idOf(ctx, friend));
    }
  }
  await ctx.db.update(notifications).set({ isRead: true });
  await befriend(
    await actAs(ctx, "Elif Demir", 3 * HOUR),
    await idOf(ctx, "Alex Kern"),
  );

  await converse(
    ctx,
    await chatBetween(ctx, "Alex Kern", "Lena Roth"),
    2 * DAY,
    [
      ["Lena Roth", "Good games today. That backhand serve is new?"],
      ["Alex Kern", "Three weeks of practice against a wall."],
      ["Lena Roth", "It shows. Rematch next week?"],
      ["Alex Kern", "Any evening but Monday."],
    ],
  );
  await converse(ctx, await chatBetween(ctx, "Mara Vogt", "Tomek Lis"), DAY, [
    ["Mara Vogt", "Do you know if the Lobeck hall lends out bats?"],
    ["Tomek Lis", "They do, but bring your own. Theirs have no grip left."],
  ]);

  const memberIds = [];
  for (const name of ["Mara Vogt", "Piet Adler", "Aylin Kaya", "Sam Okoro"])
    memberIds.push(await idOf(ctx, name));
  const group = await startGroup(await actAs(ctx, "Alex Kern", 9 * DAY), {
    name: "Görli regulars",
    memberIds,
  });
  await converse(ctx, group.id, 5 * HOUR, [
    ["Alex Kern", "Round the table on Sunday, if it stays dry?"],
    ["Piet Adler", "In. I'll bring the squeegee."],
    ["Aylin Kaya", "Me too, from about two."],
  ]);
}

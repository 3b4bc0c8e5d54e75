import type { Context } from "@edgeball/api";
import { toSearchKey } from "@edgeball/api/lib/search-key";
import { insertLocation } from "@edgeball/api/repositories/locations";
import { openDirectChat } from "@edgeball/api/services/chats/chats";
import { sendMessage } from "@edgeball/api/services/chats/messages";
import { editTable } from "@edgeball/api/services/locations/edits";
import { hideEdit } from "@edgeball/api/services/moderation/edits";
import { suspendPlayer } from "@edgeball/api/services/moderation/players";
import { changeRole } from "@edgeball/api/services/moderation/roles";
import { hideTable } from "@edgeball/api/services/moderation/tables";
import { fileReport } from "@edgeball/api/services/people/reports";
import { DAY, HOUR } from "@edgeball/rules/time";

import { actAs, idOf, stableId } from "./acting";
import { emailOf, MODERATOR, TROUBLEMAKERS } from "./players";

const { rude, spammer } = TROUBLEMAKERS;

const TABLE_REPORTS = [
  [
    "Böcklerpark",
    "Elif Demir",
    "Broken or unplayable: Both nets are bent flat.",
  ],
  [
    "Böcklerpark",
    "Luca Ferri",
    "Not open to the public: Fenced off for building work.",
  ],
  ["Besselpark", "Ida Brandt", "The table is gone"],
] as const;

async function reportMessage(
  ctx: Context,
  ago: number,
  [sender, text]: [string, string],
  [reader, reason]: [string, string],
): Promise<void> {
  const writing = await actAs(ctx, sender, ago + HOUR);
  const chat = await openDirectChat(writing, await idOf(ctx, reader));
  const message = await sendMessage(writing, { chatId: chat.id, text });
  await fileReport(await actAs(ctx, reader, ago), {
    reason,
    targetType: "profile",
    targetId: writing.viewer.id,
    messageId: message.id,
  });
}

async function addOpenReports(ctx: Context): Promise<void> {
  for (const [index, [table, by, reason]] of TABLE_REPORTS.entries()) {
    await fileReport(await actAs(ctx, by, (30 - 12 * index) * HOUR), {
      reason,
      targetType: "location",
      targetId: stableId(table),
    });
  }
  await fileReport(await actAs(ctx, "Hanna Wolff", 2 * DAY), {
    reason: "Did not show up: I waited 40 minutes and got no message.",
    targetType: "profile",
    targetId: await idOf(ctx, rude),
  });
  await reportMessage(
    ctx,
    3 * HOUR,
    [rude, "You play like a child. Stay off my table or you'll regret it."],
    ["Noor Haddad", "Rude or threatening"],
  );
}

async function addEarlierDecisions(ctx: Context): Promise<void> {
  const name = "Schulhof Reichenberger Straße";
  const lastWeek = await actAs(ctx, MODERATOR, 6.4 * DAY);
  const schoolyard = await insertLocation(ctx.db, {
    name,
    searchName: toSearchKey(name),
    kind: "outdoor",
    lat: 52.4946,
    lng: 13.4322,
    tableCount: 2,
    status: "approved",
    updatedAt: lastWeek.now(),
  });
  await hideTable(lastWeek, schoolyard);

  const { edits } = await editTable(await actAs(ctx, spammer, 5 * DAY), {
    id: stableId("Waldeckpark"),
    name: "Cheap bats at bats.example",
  });
  for (const edit of edits)
    await hideEdit(await actAs(ctx, MODERATOR, 4.6 * DAY), edit.id);

  await reportMessage(
    ctx,
    4 * DAY,
    [spammer, "Pro bats for 9 euros, today only. Pay first at bats.example"],
    ["Mateo Ruiz", "Spam or scam"],
  );
  await suspendPlayer(await actAs(ctx, MODERATOR, 3.7 * DAY), {
    id: await idOf(ctx, spammer),
    reason: "Spam or scams.",
  });
}

export async function addModeration(ctx: Context): Promise<void> {
  const lastMonth = await actAs(ctx, MODERATOR, 30 * DAY);
  await changeRole(lastMonth, emailOf(MODERATOR), "moderator");
  await addEarlierDecisions(ctx);
  await addOpenReports(ctx);
}

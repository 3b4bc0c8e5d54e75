import { contract, type Resource } from "@edgeball/contract";
import { after, MINUTE } from "@edgeball/rules/time";

import type { Context, PlayerContext } from "../../context";
import { found } from "../../lib/found";
import {
  deleteErasure,
  selectErasures,
  type Erasure,
} from "../../repositories/accounts";
import {
  deleteChats,
  deleteInvitationsFrom,
  deleteMessagesOf,
  eraseBelongings,
  eraseNotifications,
  eraseReports,
  eraseSocketEvents,
  eraseTies,
  selectAcquaintanceIds,
  selectChatsOf,
  selectChatsWrittenIn,
} from "../../repositories/erasure";
import { lockProfiles } from "../../repositories/profiles";
import { forgetAnswersAbout } from "../../repositories/remembered-answers";
import { selectViewer } from "../../repositories/sessions";
import { leaveGroupChat } from "../chats/groups";
import { leaveAllLeagues } from "../leagues/leave";
import { markStale } from "../live";
import { withdrawFromPlay } from "../profiles/withdraw";
import { leaveAllTournaments } from "../tournaments/departures";
import { inTransaction } from "../transaction";

const EVERYTHING = Object.keys(contract) as Resource[];

const INVITEES_AT_ONCE = 250;

/** Recruitment may have invited a whole city. Questions in the inbox go with the player's notifications. */
async function withdrawInvitations(ctx: PlayerContext): Promise<void> {
  let inviteeIds: string[];
  do {
    inviteeIds = await deleteInvitationsFrom(
      ctx.db,
      ctx.viewer.id,
      INVITEES_AT_ONCE,
    );
    markStale(ctx, inviteeIds, "invites");
  } while (inviteeIds.length > 0);
}

async function leaveAllChats(ctx: PlayerContext): Promise<void> {
  const { id } = ctx.viewer;
  const chats = await selectChatsOf(ctx.db, id);
  const direct = chats.filter(({ kind }) => kind === "direct");
  await inTransaction(ctx, async ({ db }) => {
    // Their games go with them, and a game is changed under its pair's lock.
    await lockProfiles(db, [
      id,
      ...direct.flatMap((chat) => chat.partnerId ?? []),
    ]);
    await deleteChats(
      db,
      direct.map((chat) => chat.id),
    );
  });
  for (const group of chats.filter(({ kind }) => kind === "group"))
    await leaveGroupChat(ctx, group.id);
  for (const { chatId } of await selectChatsWrittenIn(ctx.db, id))
    await deleteMessagesOf(ctx.db, id, chatId);
}

/**
 * Each step commits by itself and can be repeated. One transaction for all of them would hold
 * events, profiles and chats in an order that could deadlock with other players.
 */
async function runSteps(outer: Context, erasure: Erasure): Promise<void> {
  const { db } = outer;
  const id = erasure.profileId;
  const ctx = { ...outer, viewer: found(await selectViewer(db, id), "player") };
  const acquaintanceIds = await selectAcquaintanceIds(db, id);

  await withdrawFromPlay(ctx);
  await withdrawInvitations(ctx);
  await leaveAllLeagues(ctx);
  await leaveAllTournaments(ctx);
  await leaveAllChats(ctx);
  await inTransaction(ctx, async ({ db }) => {
    await lockProfiles(db, [id, ...acquaintanceIds]);
    await eraseNotifications(db, erasure);
    await eraseTies(db, id);
  });
  await eraseBelongings(db, id);
  await eraseReports(db, id);
  await eraseSocketEvents(db, id);
  await forgetAnswersAbout(db, id);
  await deleteErasure(db, id);
  markStale(ctx, acquaintanceIds, ...EVERYTHING);
}

/** Removes what a closed account leaves behind. After a failure, `resumeErasures` tries again. */
export const erase = (ctx: Context, erasure: Erasure): Promise<void> =>
  runSteps(ctx, erasure).catch((err: unknown) =>
    ctx.log.error({ err }, "erasure interrupted"),
  );

export async function resumeErasures(ctx: Context): Promise<void> {
  for (const erasure of await selectErasures(ctx.db, after(ctx.now(), -MINUTE)))
    await erase(ctx, erasure);
}

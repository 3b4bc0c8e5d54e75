import { Refusal } from "@edgeball/contract/errors";

import type { Context, PlayerContext } from "../../context";
import { deleteChat } from "../../repositories/chats";
import { deleteCode, deleteInvitations } from "../../repositories/invites";
import {
  deleteLeague,
  deleteLeagueMember,
  lockLeaguesOf,
  selectLeague,
  selectLeagueMemberIds,
  updateLeague,
  type LeagueFacts,
} from "../../repositories/leagues";
import { leaveEventChat } from "../chats/event-chat";
import { settleInvitations } from "../invites/issue";
import { notify } from "../notifications/notify";
import { inTransaction } from "../transaction";
import { assertOwner, refreshLeague, withLeague } from "./access";

/** Its matches stay in their players' histories. */
async function closeLeague(
  ctx: Context,
  { id, chatId }: LeagueFacts,
): Promise<void> {
  await settleInvitations(ctx, { kind: "league", id });
  await deleteInvitations(ctx.db, id);
  await deleteCode(ctx.db, id);
  await deleteLeague(ctx.db, id);
  await deleteChat(ctx.db, chatId);
}

async function handOver(
  ctx: Context,
  { id, name }: LeagueFacts,
  ownerId: string,
): Promise<void> {
  await updateLeague(ctx.db, id, { ownerId });
  await notify(ctx, [ownerId], {
    kind: "leagues",
    text: `You now organise the league “${name}”.`,
    target: { type: "league", id },
  });
}

async function dropMember(
  ctx: Context,
  league: LeagueFacts,
  profileId: string,
): Promise<void> {
  await refreshLeague(ctx, league.id);
  await deleteLeagueMember(ctx.db, league.id, profileId);
  await leaveEventChat(ctx, league.chatId, profileId);
  if (profileId !== league.ownerId) return;

  const [earliest] = await selectLeagueMemberIds(ctx.db, league.id);
  if (earliest) await handOver(ctx, league, earliest);
  else await closeLeague(ctx, league);
}

export const leaveLeague = (outer: PlayerContext, id: string): Promise<void> =>
  withLeague(outer, id, (ctx, league) =>
    dropMember(ctx, league, ctx.viewer.id),
  );

/** Leagues are locked before profiles, so call this before locking the viewer's. */
export const leaveAllLeagues = (outer: PlayerContext): Promise<void> =>
  inTransaction(outer, async (ctx) => {
    const { db, viewer } = ctx;
    for (const { id } of await lockLeaguesOf(db, viewer.id)) {
      const league = await selectLeague(db, id, viewer.id);
      if (league?.isMember) await dropMember(ctx, league, viewer.id);
    }
  });

export const removeLeagueMember = (
  outer: PlayerContext,
  { id, profileId }: { id: string; profileId: string },
): Promise<void> =>
  withLeague(outer, id, async (ctx, league) => {
    const { viewer } = ctx;
    assertOwner(ctx, league);
    if (profileId === viewer.id)
      throw new Refusal("BAD_REQUEST", "To go yourself, leave the league.");
    if (!(await selectLeagueMemberIds(ctx.db, id)).includes(profileId)) return;

    await dropMember(ctx, league, profileId);
    await notify(ctx, [profileId], {
      kind: "leagues",
      actor: viewer,
      text: `removed you from the league “${league.name}”.`,
      target: { type: "player", id: viewer.id },
    });
  });

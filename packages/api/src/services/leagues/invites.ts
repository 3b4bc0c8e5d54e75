import { Refusal } from "@edgeball/contract/errors";
import { MAX_LEAGUE_MEMBERS } from "@edgeball/rules/leagues";

import type { PlayerContext } from "../../context";
import { found } from "../../lib/found";
import {
  insertLeagueMember,
  lockLeague,
  selectLeague,
  selectLeagueMemberIds,
  type LeagueFacts,
} from "../../repositories/leagues";
import { joinEventChat } from "../chats/event-chat";
import type { InvitePolicy } from "../invites/policy";
import { notify } from "../notifications/notify";
import { memberLeague, refreshLeague } from "./access";

const anyLeague = async (
  { db, viewer }: PlayerContext,
  id: string,
): Promise<LeagueFacts> =>
  found(await selectLeague(db, id, viewer.id), "league");

function refusalToJoin(league: LeagueFacts): Refusal | null {
  if (league.isMember) return null;
  if (league.isBlockedWithOwner)
    return new Refusal("UNAVAILABLE", "You can't join this league.");
  if (league.memberCount < MAX_LEAGUE_MEMBERS) return null;
  return new Refusal(
    "FULL",
    `This league is full. It holds ${MAX_LEAGUE_MEMBERS} members.`,
  );
}

export const leagueInvites: InvitePolicy = {
  lock: (ctx, id) => lockLeague(ctx.db, id),

  async preview(ctx, id) {
    const league = await anyLeague(ctx, id);
    return {
      id,
      kind: "league",
      name: league.name,
      description: league.description,
      host: league.owner,
      playerCount: league.memberCount,
      maxPlayers: MAX_LEAGUE_MEMBERS,
      startsAt: null,
      tableName: null,
      isIn: league.isMember,
      whyNot: refusalToJoin(league)?.message ?? null,
    };
  },

  async admit(ctx, id) {
    const { viewer } = ctx;
    const league = await anyLeague(ctx, id);
    const refusal = refusalToJoin(league);
    if (refusal) throw refusal;

    await insertLeagueMember(ctx.db, {
      leagueId: id,
      profileId: viewer.id,
      joinedAt: ctx.now(),
    });
    await joinEventChat(ctx, league.chatId, viewer.id);
    await notify(ctx, [league.ownerId], {
      kind: "leagues",
      actor: viewer,
      text: `joined your league “${league.name}”.`,
      target: { type: "league", id },
    });
    await refreshLeague(ctx, id);
  },

  async hosting(ctx, id) {
    const { name, ownerId } = await memberLeague(ctx, id);
    return {
      name,
      mayRenew: ownerId === ctx.viewer.id,
      joinedIds: await selectLeagueMemberIds(ctx.db, id),
    };
  },
};

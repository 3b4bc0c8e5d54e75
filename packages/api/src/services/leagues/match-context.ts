import { Refusal } from "@edgeball/contract/errors";
import { MIN_LEAGUE_MEMBERS } from "@edgeball/rules/leagues";
import { playersOf } from "@edgeball/rules/matches";

import {
  lockLeague,
  selectLeague,
  selectLeagueMemberIds,
} from "../../repositories/leagues";
import { markStale } from "../live";
import type { MatchPolicy } from "../matches/policy";
import { memberLeague } from "./access";

export const leagueMatches: MatchPolicy = {
  lock: (ctx, id) => lockLeague(ctx.db, id),

  async assertMayRecord(ctx, id, pairing) {
    await memberLeague(ctx, id);
    const memberIds = await selectLeagueMemberIds(ctx.db, id);
    if (memberIds.length < MIN_LEAGUE_MEMBERS)
      throw new Refusal(
        "CONFLICT",
        "This league is waiting for players. Invite someone first.",
      );
    if (!playersOf(pairing).every((player) => memberIds.includes(player)))
      throw new Refusal("FORBIDDEN", "This player is not in the league.");
  },

  async changed(ctx, id) {
    const memberIds = await selectLeagueMemberIds(ctx.db, id);
    markStale(ctx, memberIds, "leagues", "matches");
  },

  async nameFor({ db, viewer }, id) {
    const league = await selectLeague(db, id, viewer.id);
    return league?.isMember ? league.name : null;
  },
};

import { Refusal } from "@edgeball/contract/errors";
import { FORMAT_NAMES, mayInvite } from "@edgeball/rules/tournaments";

import type { PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { selectEnteredIds } from "../../repositories/entries";
import {
  selectViewedTournament,
  type ViewedTournament,
} from "../../repositories/tournaments";
import type { InvitePolicy } from "../invites/policy";
import { assertUpcoming, lockTournament, visibleTournament } from "./access";
import { enter, entryRefusal } from "./entries";

const asGuest = async (
  { db, viewer }: PlayerContext,
  id: string,
): Promise<ViewedTournament> =>
  found(await selectViewedTournament(db, viewer.id, id), "tournament");

export const tournamentInvites: InvitePolicy = {
  lock: lockTournament,

  async preview(ctx, id) {
    const tournament = await asGuest(ctx, id);
    const isIn = tournament.myEntry === "entered";
    return {
      kind: "tournament",
      id,
      name: tournament.name,
      description: `${FORMAT_NAMES[tournament.format]}, best of ${tournament.bestOf}`,
      host: tournament.organiser,
      playerCount: tournament.entrantCount,
      maxPlayers: tournament.maxPlayers,
      startsAt: tournament.startsAt,
      tableName: tournament.location.name,
      isIn,
      whyNot: isIn ? null : (entryRefusal(ctx, tournament)?.message ?? null),
    };
  },

  admit: async (ctx, id) => enter(ctx, await asGuest(ctx, id)),

  async hosting(ctx, id) {
    const tournament = await visibleTournament(ctx, id);
    const { name, status, organiserId } = tournament;
    assertUpcoming(status);
    if (!mayInvite(tournament, ctx.viewer.id))
      throw new Refusal("FORBIDDEN", "Ask the organiser to invite players.");
    const entered = await selectEnteredIds(ctx.db, id);
    return {
      name,
      mayRenew: organiserId === ctx.viewer.id,
      joinedIds: [...new Set([organiserId, ...entered])],
    };
  },
};

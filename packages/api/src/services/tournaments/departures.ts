import { isOver } from "@edgeball/rules/tournaments";

import type { Context, PlayerContext } from "../../context";
import { selectEnteredIds } from "../../repositories/entries";
import {
  lockTournaments,
  selectLiveTournamentsAt,
  selectTournamentIdsOf,
  updateTournament,
  type TournamentRow,
} from "../../repositories/tournaments";
import { leaveEventChat } from "../chats/event-chat";
import { inTransaction } from "../transaction";
import { leaveTournament } from "./entries";
import { cancelTournament } from "./organise";
import { tellOf, tournamentChanged } from "./tell";

async function leaveForGood(
  ctx: PlayerContext,
  tournament: TournamentRow,
): Promise<void> {
  const { db, viewer } = ctx;
  const { id, name } = tournament;
  // A forfeit can be what finishes it.
  const { status } = isOver(tournament.status)
    ? tournament
    : await leaveTournament(ctx, id);
  await leaveEventChat(ctx, tournament.chatId, viewer.id);
  if (tournament.organiserId !== viewer.id) return;

  const entered = await selectEnteredIds(db, id);
  const organiserId = entered.find((other) => other !== viewer.id);
  if (organiserId) {
    await updateTournament(db, id, { organiserId });
    await tournamentChanged(ctx, tournament);
  }
  if (isOver(status)) return;
  if (organiserId)
    await tellOf(ctx, tournament, [organiserId], {
      text: `You now organise “${name}”, since its organiser has left.`,
    });
  else await cancelTournament(ctx, id);
}

/**
 * For a deletion. The viewer withdraws or forfeits, and leaves the chats. What they
 * organise passes to its earliest other entrant, or is cancelled. Call it before locking any profile.
 */
export const leaveAllTournaments = (outer: PlayerContext): Promise<void> =>
  inTransaction(outer, async (ctx) => {
    const ids = await selectTournamentIdsOf(ctx.db, ctx.viewer.id);
    for (const tournament of await lockTournaments(ctx.db, ids))
      await leaveForGood(ctx, tournament);
  });

/** For a table that has been hidden. */
export async function warnOrganisersAt(
  ctx: Context,
  locationId: string,
): Promise<void> {
  for (const tournament of await selectLiveTournamentsAt(ctx.db, locationId)) {
    await tellOf(ctx, tournament, [tournament.organiserId], {
      text: `The table for “${tournament.name}” was taken off the map. Choose another.`,
      eventAt: tournament.startsAt,
    });
    await tournamentChanged(ctx, tournament);
  }
}

import { isOver, isUpcoming } from "@edgeball/rules/tournaments";

import type { Context, PlayerContext } from "../../context";
import { selectEnteredIds } from "../../repositories/entries";
import {
  lockTournaments,
  selectLiveTournaments,
  selectTournamentIdsOf,
  updateTournament,
  type TournamentRow,
} from "../../repositories/tournaments";
import { leaveEventChat } from "../chats/event-chat";
import { inTransaction } from "../transaction";
import { leaveTournament } from "./entries";
import { cancelTournament } from "./organise";
import { tellEntrants, tellOf, tournamentChanged } from "./tell";

async function tellOfHandOver(
  ctx: Context,
  tournament: TournamentRow,
): Promise<void> {
  const { organiserId, name } = tournament;
  await tellOf(ctx, tournament, [organiserId], {
    text: `You now organise “${name}”, since its organiser has left.`,
  });
  await tellEntrants(ctx, tournament, {
    text: `“${name}” has a new organiser.`,
  });
}

async function leaveForGood(
  ctx: PlayerContext,
  tournament: TournamentRow,
): Promise<void> {
  const { db, viewer } = ctx;
  const { id } = tournament;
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
  if (organiserId) await tellOfHandOver(ctx, { ...tournament, organiserId });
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

/** For a suspension, which is the organiser's own business and so is not named. */
export async function tellOfOrganiser(
  ctx: Context,
  organiserId: string,
  news: "away" | "back",
): Promise<void> {
  const held = await selectLiveTournaments(ctx.db, "organiserId", organiserId);
  for (const tournament of held) {
    const meanwhile = isUpcoming(tournament.status)
      ? "It can't start until they are back."
      : "Results still count, but walkovers must wait.";
    const state = news === "back" ? "back." : `unavailable. ${meanwhile}`;
    await tellEntrants(ctx, tournament, {
      text: `The organiser of “${tournament.name}” is ${state}`,
    });
  }
}

/** For a table that has been hidden. */
export async function warnOrganisersAt(
  ctx: Context,
  locationId: string,
): Promise<void> {
  const held = await selectLiveTournaments(ctx.db, "locationId", locationId);
  for (const tournament of held) {
    await tellOf(ctx, tournament, [tournament.organiserId], {
      text: `The table for “${tournament.name}” was taken off the map. Choose another.`,
      eventAt: tournament.startsAt,
    });
    await tournamentChanged(ctx, tournament);
  }
}

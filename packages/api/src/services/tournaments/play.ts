import type { Entrant } from "@edgeball/contract/tournaments";
import {
  absentSeeds,
  entrantAt,
  rivalIn,
  seedOf,
  stageName,
  type Fixture,
} from "@edgeball/rules/draws";
import {
  carryForward,
  championOf,
  isComplete,
  nextToPlay,
  withFixtures,
  type Draw,
} from "@edgeball/rules/progress";
import type { GameScore } from "@edgeball/rules/scores";

import type { Context } from "../../context";
import { selectEntrants } from "../../repositories/entries";
import {
  insertFixtures,
  selectFixtures,
  updateFixtures,
} from "../../repositories/fixtures";
import {
  selectTournament,
  updateTournament,
  type TournamentRow,
} from "../../repositories/tournaments";
import { tellEach, tellOf, tournamentChanged } from "./tell";

/** A tournament from its draw on, read under its lock. */
export interface Play extends Draw {
  tournament: TournamentRow;
  entrants: Entrant[];
}

/**
 * Give `pair` to change only the fixture between those two. In a round robin that concerns nobody
 * else unless it is the last, so while they have others to play, only their fixtures are read.
 */
export async function loadPlay(
  { db }: Context,
  id: string,
  pair?: string[],
): Promise<Play> {
  const tournament = await selectTournament(db, id);
  const entrants = await selectEntrants(db, id);
  const field = { tournament, entrants, format: tournament.format };
  if (pair && field.format === "round_robin") {
    const seeds = pair.flatMap((player) => seedOf(entrants, player) ?? []);
    const fixtures = await selectFixtures(db, id, seeds);
    const open = fixtures.filter(({ outcome }) => !outcome);
    if (open.length > 1) return { ...field, fixtures };
  }
  return { ...field, fixtures: await selectFixtures(db, id) };
}

/** The fixture once this result counts. */
export const decidedBy = (
  { entrants }: Play,
  fixture: Fixture,
  result: { id: string; winnerId: string; games: GameScore[] },
): Fixture => ({
  ...fixture,
  outcome: "played",
  winner: seedOf(entrants, result.winnerId),
  games: result.games,
  matchId: result.id,
});

async function tellNextOpponents(
  ctx: Context,
  { tournament, format, entrants, fixtures: before }: Play,
  fixtures: Fixture[],
): Promise<void> {
  const roundCount = fixtures.at(-1)?.round ?? 0;
  const news = entrants.flatMap(({ id, seed }) => {
    const [old, next] = [nextToPlay(before, seed), nextToPlay(fixtures, seed)];
    if (!next || (old && rivalIn(old, seed) === rivalIn(next, seed))) return [];
    return {
      profileIds: [id],
      actor: entrantAt(entrants, rivalIn(next, seed)),
      text: `is your next opponent in “${tournament.name}” (${stageName(format, next.round, roundCount).toLowerCase()}).`,
    };
  });
  await tellEach(ctx, tournament, news);
}

async function finish(ctx: Context, play: Play): Promise<void> {
  const { tournament, entrants } = play;
  const winner = entrantAt(entrants, championOf(play, absentSeeds(entrants)));
  const winnerId = winner?.id ?? null;
  await updateTournament(ctx.db, tournament.id, {
    status: "finished",
    winnerId,
  });
  // A correction after the end comes here again.
  if (!winner || winnerId === tournament.winnerId) return;

  const others = entrants
    .filter(({ status }) => status === "entered")
    .map(({ id }) => id)
    .concat(tournament.organiserId)
    .filter((id) => id !== winnerId);
  const text = `won “${tournament.name}”.`;
  await tellOf(ctx, tournament, others, { actor: winner, text });
  await tellOf(ctx, tournament, [winner.id], { text: `You ${text}` });
}

/** Stores the draw with all that follows from it, and tells those whom that concerns. */
export async function saveDraw(
  ctx: Context,
  play: Play,
  draw: Draw,
): Promise<void> {
  const fixtures = carryForward(draw, absentSeeds(play.entrants));
  const store = play.fixtures.length > 0 ? updateFixtures : insertFixtures;
  await store(
    ctx.db,
    play.tournament.id,
    fixtures.filter((fixture, index) => fixture !== play.fixtures[index]),
  );
  await tellNextOpponents(ctx, play, fixtures);
  const saved = { ...play, fixtures };
  if (isComplete(saved)) await finish(ctx, saved);
  await tournamentChanged(ctx, play.tournament);
}

export const saveFixtures = (
  ctx: Context,
  play: Play,
  changed: Fixture[],
): Promise<void> => saveDraw(ctx, play, withFixtures(play, changed));

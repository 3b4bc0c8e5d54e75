import { Refusal } from "@edgeball/contract/errors";
import type {
  FixtureKey,
  FixtureScore,
  ShownFixture,
} from "@edgeball/contract/tournaments";
import { entrantAt, fixtureAt, playsIn, seedOf } from "@edgeball/rules/draws";
import {
  fixtureProblem,
  type FixtureAct,
} from "@edgeball/rules/fixture-rights";
import { millis } from "@edgeball/rules/time";
import { WHY_NO_ENTRY } from "@edgeball/rules/tournaments";

import type { PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { selectPlayerIdsAt } from "../../repositories/fixtures";
import { postMessage } from "../chats/messages";
import {
  recordFixtureMatch,
  replaceFixtureMatch,
  voidFixtureMatch,
} from "../matches/fixtures";
import { withTournament } from "./access";
import { decidedBy, loadPlay, saveFixtures, type Play } from "./play";
import { withResults } from "./view";

/** A transaction in which the viewer is known to be allowed this act on this fixture. */
const actOn = <Result>(
  act: FixtureAct,
  outer: PlayerContext,
  key: FixtureKey,
  work: (
    ctx: PlayerContext,
    play: Play,
    fixture: ShownFixture,
  ) => Promise<Result>,
): Promise<Result> =>
  withTournament(outer, key.id, async (ctx, { status, organiserId }) => {
    if (status === "cancelled")
      throw new Refusal("CONFLICT", WHY_NO_ENTRY.cancelled);
    const pair = await selectPlayerIdsAt(ctx.db, key);
    const play = await loadPlay(ctx, key.id, pair);
    const stored = fixtureAt(play.fixtures, key);
    const [shown] = await withResults(ctx, stored ? [stored] : []);
    const fixture = found(shown, "match");

    const { id } = ctx.viewer;
    const seed = seedOf(play.entrants, id);
    const isOrganiser = id === organiserId;
    const who = { id, seed, isOrganiser };
    const problem = fixtureProblem(act, play, fixture, who);
    const hasRole = isOrganiser || (act === "score" && playsIn(fixture, seed));
    if (problem) throw new Refusal(hasRole ? "CONFLICT" : "FORBIDDEN", problem);
    return work(ctx, play, fixture);
  });

export const scoreFixture = (
  outer: PlayerContext,
  { games, ...key }: FixtureScore,
): Promise<{ matchId: string }> =>
  actOn("score", outer, key, async (ctx, { tournament, entrants }, fixture) => {
    const match = fixture.matchId
      ? await replaceFixtureMatch(ctx, fixture.matchId, games)
      : await recordFixtureMatch(ctx, key.id, {
          playerAId: found(entrantAt(entrants, fixture.a), "player").id,
          playerBId: found(entrantAt(entrants, fixture.b), "player").id,
          bestOf: tournament.bestOf,
          games,
        });
    return { matchId: match.id };
  });

export const acceptResult = (
  outer: PlayerContext,
  { asOf, ...key }: FixtureKey & { asOf?: string },
): Promise<void> =>
  actOn("accept", outer, key, async (ctx, play, fixture) => {
    const result = found(fixture.result, "result");
    if (asOf && millis(asOf) < millis(result.submittedAt))
      throw new Refusal(
        "CONFLICT",
        "The score has just been corrected. Look at it again.",
      );
    await saveFixtures(ctx, play, [decidedBy(play, fixture, result)]);
  });

export const awardWalkover = (
  outer: PlayerContext,
  { winnerId, ...key }: FixtureKey & { winnerId: string | null },
): Promise<void> =>
  actOn("walkover", outer, key, async (ctx, play, fixture) => {
    const winner = seedOf(play.entrants, winnerId);
    if (winnerId && !playsIn(fixture, winner))
      throw new Refusal("BAD_REQUEST", "That player is not in this match.");

    await saveFixtures(ctx, play, [
      { ...fixture, outcome: "walkover", winner, games: [], matchId: null },
    ]);
    if (fixture.matchId) await voidFixtureMatch(ctx, fixture.matchId);
    await postMessage(ctx, {
      chatId: play.tournament.chatId,
      kind: winnerId ? "walkover" : "both_absent",
      senderId: ctx.viewer.id,
      subjectId: winnerId,
    });
  });

import type { Score } from "@edgeball/contract/matches";
import type { Pairing } from "@edgeball/rules/matches";
import type { GameScore } from "@edgeball/rules/scores";

import type { Context, PlayerContext } from "../../context";
import type { MatchRow } from "../../repositories/matches";
import { inTransaction } from "../transaction";
import { assertUnconfirmed } from "./answer";
import { eventOf, lockMeeting, withMatch, type Meeting } from "./events";
import { markVoid, openResult, resubmitResult } from "./transitions";

// What a tournament does to its fixtures' matches. A fixture must be played,
// so neither a block nor the limit on unconfirmed results applies.

/** The viewer, a player or the organiser, records it. Side a is the fixture's first player. */
export const recordFixtureMatch = (
  outer: PlayerContext,
  tournamentId: string,
  { playerAId, playerBId, bestOf, games }: Pairing & Score,
): Promise<MatchRow> =>
  inTransaction(outer, async (ctx) => {
    const meeting: Meeting = {
      playerAId,
      playerBId,
      context: "tournament",
      contextId: tournamentId,
    };
    await lockMeeting(ctx, meeting);
    await eventOf(meeting)?.policy.assertMayRecord(ctx, tournamentId, meeting);
    return openResult(ctx, meeting, { bestOf, games });
  });

/** Replaces an unconfirmed score, whoever recorded it. The caller has checked that the viewer may. */
export const replaceFixtureMatch = (
  outer: PlayerContext,
  matchId: string,
  games: GameScore[],
): Promise<MatchRow> =>
  withMatch(outer, matchId, (ctx, match) => {
    assertUnconfirmed(match);
    return resubmitResult(ctx, match, { bestOf: match.bestOf, games });
  });

/** Sets an unconfirmed result aside. Refuses a confirmed one, and leaves a void one as it is. */
export const voidFixtureMatch = (
  outer: Context,
  matchId: string,
): Promise<MatchRow> =>
  withMatch(outer, matchId, async (ctx, match) => {
    if (match.status === "void") return match;
    assertUnconfirmed(match);
    return markVoid(ctx, match, "overruled");
  });

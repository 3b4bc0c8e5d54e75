import { Refusal } from "@edgeball/contract/errors";
import type { Score } from "@edgeball/contract/matches";
import {
  confirmerOf,
  playersOf,
  type Pairing,
  type VoidReason,
} from "@edgeball/rules/matches";
import { ratingChange } from "@edgeball/rules/rating";
import { scoreFault, winningSide } from "@edgeball/rules/scores";

import type { Context, PlayerContext } from "../../context";
import {
  insertMatch,
  updateMatch,
  type MatchRow,
} from "../../repositories/matches";
import { lockProfile, type ProfileRow } from "../../repositories/profiles";
import {
  insertRatingSteps,
  type NewRatingStep,
} from "../../repositories/ratings";
import { markStale } from "../live";
import { eventOf, type Meeting } from "./events";
import type { MatchChange } from "./policy";
import {
  askConfirmer,
  stopAsking,
  tellConfirmed,
  tellDisputed,
  tellVoided,
} from "./tell";

// Every change to a match, in any context, is one of these five. The caller
// holds the locks and has checked who is asking.

async function announce(
  ctx: Context,
  match: MatchRow,
  change: MatchChange,
): Promise<MatchRow> {
  markStale(ctx, [...playersOf(match), match.recordedBy], "matches", "games");
  const event = eventOf(match);
  await event?.policy.changed(ctx, event.id, match, change);
  return match;
}

type Submission = Score &
  Pick<
    MatchRow,
    | "winnerId"
    | "recordedBy"
    | "confirmerId"
    | "status"
    | "submittedAt"
    | "reminded"
  >;

function submission(
  ctx: PlayerContext,
  pairing: Pairing,
  { bestOf, games }: Score,
): Submission {
  // Checked here too, since a fixture's format is not the caller's to choose.
  const fault = scoreFault(bestOf, games);
  if (fault)
    throw new Refusal(
      "BAD_REQUEST",
      `Game ${fault.game + 1}: ${fault.message}`,
    );

  const recordedBy = ctx.viewer.id;
  const winnerId =
    winningSide(bestOf, games) === "a" ? pairing.playerAId : pairing.playerBId;
  return {
    bestOf,
    games,
    winnerId,
    recordedBy,
    confirmerId: confirmerOf({ ...pairing, recordedBy, winnerId }),
    status: "awaiting_confirmation",
    submittedAt: ctx.now(),
    reminded: false,
  };
}

export async function openResult(
  ctx: PlayerContext,
  meeting: Meeting,
  score: Score,
): Promise<MatchRow> {
  const match = await insertMatch(ctx.db, {
    ...meeting,
    ...submission(ctx, meeting, score),
    playedAt: ctx.now(),
  });
  await askConfirmer(ctx, match, "recorded");
  return announce(ctx, match, "recorded");
}

/** The viewer becomes its recorder, and the 72 hours start again. */
export async function resubmitResult(
  ctx: PlayerContext,
  old: MatchRow,
  score: Score,
): Promise<MatchRow> {
  const match = await updateMatch(ctx.db, old.id, submission(ctx, old, score));
  await stopAsking(ctx, match);
  await askConfirmer(ctx, match, "corrected");
  return announce(ctx, match, "corrected");
}

export async function markDisputed(
  ctx: Context,
  { id }: MatchRow,
): Promise<MatchRow> {
  const match = await updateMatch(ctx.db, id, {
    status: "disputed",
    wasDisputed: true,
  });
  await stopAsking(ctx, match);
  await tellDisputed(ctx, match);
  return announce(ctx, match, "disputed");
}

export async function markVoid(
  ctx: Context,
  { id }: MatchRow,
  voidReason: VoidReason,
  causedBy?: string,
): Promise<MatchRow> {
  const match = await updateMatch(ctx.db, id, {
    status: "void",
    voidReason,
    settledAt: ctx.now(),
  });
  await stopAsking(ctx, match);
  await tellVoided(ctx, match, voidReason, causedBy);
  return announce(ctx, match, "voided");
}

/** Confirms the match and rates it, from both ratings as they stood before. */
export async function markConfirmed(
  ctx: Context,
  { id, playerAId, playerBId, winnerId }: MatchRow,
  confirmedBy?: string,
): Promise<MatchRow> {
  const stepOf = (player: ProfileRow, opponent: ProfileRow): NewRatingStep => {
    const won = player.id === winnerId;
    return {
      won,
      matchId: id,
      profileId: player.id,
      seq: player.ratedMatches + 1,
      before: player.rating,
      after: player.rating + ratingChange(player, opponent, won),
      at: ctx.now(),
    };
  };
  const playerA = await lockProfile(ctx.db, playerAId);
  const playerB = await lockProfile(ctx.db, playerBId);
  const a = stepOf(playerA, playerB);
  const b = stepOf(playerB, playerA);
  await insertRatingSteps(ctx.db, [a, b]);

  const match = await updateMatch(ctx.db, id, {
    status: "confirmed",
    settledAt: ctx.now(),
    ratingDeltaA: a.after - a.before,
    ratingDeltaB: b.after - b.before,
  });
  await stopAsking(ctx, match);
  await tellConfirmed(ctx, match, confirmedBy);
  markStale(ctx, playersOf(match), "me", "profiles", "rankings", "requests");
  return announce(ctx, match, "confirmed");
}

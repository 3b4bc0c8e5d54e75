import { Refusal } from "@edgeball/contract/errors";
import type { Match, ResultAnswer, Score } from "@edgeball/contract/matches";
import {
  answerDeadline,
  isUnconfirmed,
  type MatchStatus,
} from "@edgeball/rules/matches";
import { millis } from "@edgeball/rules/time";

import type { PlayerContext } from "../../context";
import type { MatchRow } from "../../repositories/matches";
import { withMatch } from "./events";
import { assertAvailable } from "./record";
import {
  markConfirmed,
  markDisputed,
  markVoid,
  resubmitResult,
} from "./transitions";
import { readMatch, readOpponent } from "./view";

const WHY_CLOSED: Record<MatchStatus, string> = {
  awaiting_confirmation: "The 72 hours to answer this result are over.",
  confirmed: "This result is confirmed, and that is final.",
  disputed: "This result is disputed, and back with the one who recorded it.",
  void: "This result is void.",
};

const WHOSE_TURN = {
  confirmerId: "This result is not yours to confirm or dispute.",
  recordedBy: "Only the one who recorded a result can change it.",
};

const closed = (match: MatchRow): Refusal =>
  new Refusal("CONFLICT", WHY_CLOSED[match.status]);

export function assertUnconfirmed(match: MatchRow): void {
  if (!isUnconfirmed(match.status)) throw closed(match);
}

/** Changes a match in which the viewer has the role, and returns it. */
const actAs = (
  role: keyof typeof WHOSE_TURN,
  outer: PlayerContext,
  id: string,
  change: (ctx: PlayerContext, match: MatchRow) => Promise<unknown>,
): Promise<Match> =>
  withMatch(outer, id, async (ctx, match) => {
    if (match[role] !== ctx.viewer.id) {
      // To someone who may not see it, the match is "not found".
      await readMatch(ctx, id);
      throw new Refusal("FORBIDDEN", WHOSE_TURN[role]);
    }
    await change(ctx, match);
    return readMatch(ctx, id);
  });

function assertAnswerable(match: MatchRow, asOf: string | undefined): void {
  if (match.status !== "awaiting_confirmation") throw closed(match);
  if (asOf && millis(asOf) < millis(match.submittedAt))
    throw new Refusal(
      "CONFLICT",
      "The score has just been corrected. Look at it again.",
    );
}

export const confirmMatch = (
  outer: PlayerContext,
  { id, asOf }: ResultAnswer,
): Promise<Match> =>
  actAs("confirmerId", outer, id, async (ctx, match) => {
    if (match.status === "confirmed") return;
    assertAnswerable(match, asOf);
    const isLate = answerDeadline(match) <= ctx.now();
    if (isLate && (await readMatch(ctx, id)).needsAnswer) throw closed(match);
    await markConfirmed(ctx, match, ctx.viewer.id);
  });

export const disputeMatch = (
  outer: PlayerContext,
  { id, asOf }: ResultAnswer,
): Promise<Match> =>
  actAs("confirmerId", outer, id, async (ctx, match) => {
    // A second tap is not a second dispute.
    if (match.status === "disputed") return;
    assertAnswerable(match, asOf);
    if (answerDeadline(match) <= ctx.now()) throw closed(match);
    if (match.wasDisputed)
      await markVoid(ctx, match, "disputed_twice", ctx.viewer.id);
    else await markDisputed(ctx, match);
  });

export const correctMatch = (
  outer: PlayerContext,
  { id, ...score }: Score & { id: string },
): Promise<Match> =>
  actAs("recordedBy", outer, id, async (ctx, match) => {
    assertUnconfirmed(match);
    if (match.context !== "tournament")
      assertAvailable(await readOpponent(ctx, match.confirmerId));
    else if (score.bestOf !== match.bestOf)
      throw new Refusal(
        "BAD_REQUEST",
        `This tournament plays best of ${match.bestOf}.`,
      );
    await resubmitResult(ctx, match, score);
  });

export const withdrawMatch = (
  outer: PlayerContext,
  id: string,
): Promise<Match> =>
  actAs("recordedBy", outer, id, async (ctx, match) => {
    if (match.status === "void") return;
    assertUnconfirmed(match);
    await markVoid(ctx, match, "withdrawn", ctx.viewer.id);
  });

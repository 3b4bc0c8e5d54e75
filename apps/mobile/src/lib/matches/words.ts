import dayjs from "dayjs";

import type { Match, MatchSummary } from "@edgeball/contract/matches";
import type { Player } from "@edgeball/contract/profiles";
import {
  answerDeadline,
  playersOf,
  sideOf,
  WHY_VOID,
} from "@edgeball/rules/matches";
import { seenFrom, type GameScore } from "@edgeball/rules/scores";
import { counted } from "@edgeball/rules/text";
import { HOUR, MINUTE } from "@edgeball/rules/time";

import { sideNames } from "./names";

export interface Outcome {
  player: Player;
  opponent: Player;
  won: boolean;
  /** The player's own points first. */
  games: GameScore[];
  ratingDelta: number | null;
}

/** The match from one player's side. An onlooker gets side a. */
export function outcomeFor(match: MatchSummary, profileId: string): Outcome {
  const side = sideOf(match, profileId);
  const opponent = side === "a" ? match.playerB : match.playerA;
  return {
    player: side === "a" ? match.playerA : match.playerB,
    opponent,
    won: match.winnerId !== opponent.id,
    games: seenFrom(side, match.games),
    ratingDelta: side === "a" ? match.ratingDeltaA : match.ratingDeltaB,
  };
}

/** The viewer's side first, whoever recorded, so that a win never reads "1–2". */
export function bothSides(
  match: MatchSummary,
  viewerId: string,
): [Outcome, Outcome] {
  const first = outcomeFor(match, viewerId);
  return [first, outcomeFor(match, first.opponent.id)];
}

/** Starts a sentence. Whoever acts on a match and does not play in it is the organiser. */
export function actorName(
  match: MatchSummary,
  actorId: string,
  viewerId: string,
): string {
  if (actorId === viewerId) return "You";
  const names = sideNames(match.playerA, match.playerB, viewerId);
  return playersOf(match).includes(actorId)
    ? names[sideOf(match, actorId)]
    : "The organiser";
}

/** "8 Jan", or "Jan 2026" once the year is no longer obvious. */
export const briefDate = (at: string): string =>
  dayjs(at).format(dayjs().diff(at, "month") < 10 ? "D MMM" : "MMM YYYY");

/** "71 hours left", "20 minutes left". */
export function timeLeft(match: MatchSummary, now: Date): string {
  const left = answerDeadline(match).getTime() - now.getTime();
  if (left <= 0) return "Time is up";
  return left < HOUR
    ? `${counted(Math.ceil(left / MINUTE), "minute")} left`
    : `${counted(Math.round(left / HOUR), "hour")} left`;
}

/** Where the result stands, and what happens next. */
export function statusInWords(match: Match, viewerId: string): string {
  const confirmer = actorName(match, match.confirmerId, viewerId);
  const recorder = actorName(match, match.recordedBy, viewerId);
  switch (match.status) {
    case "awaiting_confirmation":
      return `${confirmer} can confirm or dispute. ${
        match.needsAnswer
          ? "An earlier result was void, so with no answer this one is void too."
          : "With no answer, the result is confirmed."
      }`;
    case "disputed":
      return `${confirmer} disputed this result. ${recorder} can correct or withdraw it.`;
    case "confirmed":
      return "This result is final, and counts for both ratings.";
    case "void":
      return `This result does not count, since ${WHY_VOID[match.voidReason ?? "withdrawn"]}.`;
  }
}

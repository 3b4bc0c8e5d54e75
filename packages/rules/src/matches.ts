import type { MessageKind } from "./chat";
import { sameGames, seenFrom, type GameScore, type Side } from "./scores";
import { after, DAY, HOUR, type Instant } from "./time";

export const MATCH_CONTEXTS = ["friendly", "league", "tournament"] as const;

export const MATCH_STATUSES = [
  "awaiting_confirmation",
  "confirmed",
  "disputed",
  "void",
] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

export const VOID_REASONS = [
  "withdrawn",
  "disputed_twice",
  "unanswered",
  "overruled",
] as const;
export type VoidReason = (typeof VOID_REASONS)[number];

/** Each follows "since". */
export const WHY_VOID: Record<VoidReason, string> = {
  withdrawn: "it was withdrawn",
  disputed_twice: "it was disputed twice",
  unanswered: "it was not confirmed in time",
  overruled: "the tournament set it aside",
};

export const TIME_TO_ANSWER = 72 * HOUR;
export const RESULT_REMINDER_AFTER = 48 * HOUR;
/** For so long after a void, silence confirms none of that recorder's results against that opponent. */
export const DISTRUST_AFTER_VOID = 30 * DAY;
export const TWIN_WINDOW = 2 * HOUR;
export const MAX_UNCONFIRMED_PER_PAIR = 3;
/** For so long after its end, a game offers "Record match". */
export const RECORD_OFFER = DAY;

/** What makes its sender a chat partner. Turning someone away does not. */
export const ANSWER_KINDS: MessageKind[] = [
  "text",
  "proposal",
  "result",
  "joined",
  "accepted",
  "moved",
];

export const OPPONENT_BARS = ["unavailable", "stranger"] as const;
export type OpponentBar = (typeof OPPONENT_BARS)[number];

export interface Acquaintance {
  isActive: boolean;
  isBlocked: boolean;
  isFriend: boolean;
  hasAnswered: boolean;
}

/** What stops a friendly result against this player, or null if nothing does. */
export function opponentBar(other: Acquaintance): OpponentBar | null {
  if (other.isBlocked || !other.isActive) return "unavailable";
  return other.isFriend || other.hasAnswered ? null : "stranger";
}

export const WHY_NO_OPPONENT: Record<OpponentBar, string> = {
  unavailable: "You can't record a match against this player.",
  stranger:
    "You can record a match once this player is your friend, or has answered you in a chat.",
};

export const isUnconfirmed = (status: MatchStatus): boolean =>
  status === "awaiting_confirmation" || status === "disputed";

export const answerDeadline = (match: { submittedAt: Instant }): Date =>
  after(match.submittedAt, TIME_TO_ANSWER);

export interface Pairing {
  playerAId: string;
  playerBId: string;
}

export const playersOf = (match: Pairing): string[] => [
  match.playerAId,
  match.playerBId,
];

/** An onlooker sees the match from side a. */
export const sideOf = (match: Pairing, profileId: string): Side =>
  profileId === match.playerBId ? "b" : "a";

export const opponentOf = (match: Pairing, profileId: string): string =>
  profileId === match.playerAId ? match.playerBId : match.playerAId;

/** The recorder's opponent answers a result. When a third party recorded it, the loser does. */
export const confirmerOf = (
  match: Pairing & { recordedBy: string; winnerId: string },
): string =>
  opponentOf(
    match,
    playersOf(match).includes(match.recordedBy)
      ? match.recordedBy
      : match.winnerId,
  );

interface Recorded extends Pairing {
  status: MatchStatus;
  recordedBy: string;
  games: GameScore[];
}

/** Whether the opponent recorded this match with the games that the player is now sending. */
export const isTwin = (
  match: Recorded,
  draft: { opponentId: string; games: GameScore[] },
): boolean =>
  match.status !== "void" &&
  match.recordedBy === draft.opponentId &&
  sameGames(
    seenFrom(sideOf(match, draft.opponentId), match.games),
    seenFrom("b", draft.games),
  );

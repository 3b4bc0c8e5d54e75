import type { Level } from "./players";

export const STARTING_RATING: Record<Level, number> = {
  beginner: 1000,
  intermediate: 1200,
  advanced: 1400,
};
export const LOWEST_RATING = 100;
export const HIGHEST_RATING_BOUND = 10_000;
export const MATCHES_TO_BE_RANKED = 3;
const NEAR = 150;

/** Inclusive. A missing bound is open. */
export interface RatingRange {
  minRating?: number | null;
  maxRating?: number | null;
}

export const inRange = (rating: number, range: RatingRange): boolean =>
  rating >= (range.minRating ?? -Infinity) &&
  rating <= (range.maxRating ?? Infinity);

export const rangeNear = (
  rating: number,
): { minRating: number; maxRating: number } => ({
  minRating: Math.max(LOWEST_RATING, rating - NEAR),
  maxRating: rating + NEAR,
});

/** Elo's expected score. */
export const winChance = (rating: number, opponentRating: number): number =>
  1 / (1 + 10 ** ((opponentRating - rating) / 400));

export type LevelFit =
  "much_weaker" | "weaker" | "even" | "stronger" | "much_stronger";

export function levelFit(rating: number, opponentRating: number): LevelFit {
  const gap = opponentRating - rating;
  if (Math.abs(gap) <= NEAR) return "even";
  if (Math.abs(gap) <= 2 * NEAR) return gap > 0 ? "stronger" : "weaker";
  return gap > 0 ? "much_stronger" : "much_weaker";
}

export const RANKING_SCOPES = [
  "friends",
  "neighbourhood",
  "city",
  "country",
] as const;
export type RankingScope = (typeof RANKING_SCOPES)[number];

export interface Strength {
  rating: number;
  ratedMatches: number;
}

/** A new player's rating moves twice as fast, to find its level. */
export const kFactor = (ratedMatches: number): number =>
  ratedMatches < 10 ? 32 : 16;

/** What one match does to the player's rating, after rounding and the floor. */
export function ratingChange(
  player: Strength,
  opponent: Pick<Strength, "rating">,
  won: boolean,
): number {
  const surprise = Number(won) - winChance(player.rating, opponent.rating);
  const exact = player.rating + kFactor(player.ratedMatches) * surprise;
  return Math.max(LOWEST_RATING, Math.round(exact)) - player.rating;
}

/** "+16", "−8", "±0". */
export const signed = (change: number): string =>
  change === 0 ? "±0" : `${change > 0 ? "+" : "−"}${Math.abs(change)}`;

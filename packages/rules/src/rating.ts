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

import {
  HIGHEST_RATING_BOUND,
  LOWEST_RATING,
  rangeNear,
  type RatingRange,
} from "@edgeball/rules/rating";

export interface Bounds {
  minRating: number;
  maxRating: number;
}

/** "near" follows the player's rating as it changes. */
export type Band = "any" | "near" | Bounds;

export function boundsOf(band: Band, rating: number): Bounds | undefined {
  if (band === "any") return undefined;
  return band === "near" ? rangeNear(rating) : band;
}

export function bandOf(
  { minRating, maxRating }: RatingRange,
  rating: number,
): Band {
  if (minRating == null && maxRating == null) return "any";
  const near = rangeNear(rating);
  if (minRating === near.minRating && maxRating === near.maxRating)
    return "near";
  return {
    minRating: minRating ?? LOWEST_RATING,
    maxRating: maxRating ?? HIGHEST_RATING_BOUND,
  };
}

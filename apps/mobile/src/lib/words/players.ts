import type { Player } from "@edgeball/contract/profiles";
import {
  MATCHES_TO_BE_RANKED,
  type LevelFit,
  type RatingRange,
} from "@edgeball/rules/rating";
import { counted } from "@edgeball/rules/text";

import { dotted } from "./text";

export const firstName = ({
  displayName,
}: Pick<Player, "displayName">): string =>
  displayName.split(" ")[0] ?? displayName;

export const matchCount = (count: number): string =>
  counted(count, "match", "matches");

export const isNewPlayer = (player: Player): boolean =>
  player.ratedMatches < MATCHES_TO_BE_RANKED;

/** "1240 · 18 matches". */
export const ratingLine = (player: Player): string =>
  dotted(
    player.rating,
    isNewPlayer(player) ? "new player" : matchCount(player.ratedMatches),
  );

export const FIT_IN_WORDS: Record<LevelFit, string> = {
  much_weaker: "much weaker",
  weaker: "weaker",
  even: "about your level",
  stronger: "stronger",
  much_stronger: "much stronger",
};

/** "1100 – 1400", or null for a range with no bounds. */
export function rangeInWords({
  minRating,
  maxRating,
}: RatingRange): string | null {
  if (minRating == null) return maxRating == null ? null : `up to ${maxRating}`;
  return maxRating == null
    ? `${minRating} and up`
    : `${minRating} – ${maxRating}`;
}

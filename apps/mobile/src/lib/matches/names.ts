import type { Player } from "@edgeball/contract/profiles";
import type { Side } from "@edgeball/rules/scores";

import { firstName } from "../words/players";

export const nameOrYou = (player: Player, viewerId: string): string =>
  player.id === viewerId ? "You" : player.displayName;

/** "You", or the first name. */
export const shortName = (player: Player, viewerId: string): string =>
  player.id === viewerId ? "You" : firstName(player);

/** Short names for the two sides, unless they would be the same. */
export function sideNames(
  a: Player,
  b: Player,
  viewerId: string,
): Record<Side, string> {
  const nameOf =
    shortName(a, viewerId) === shortName(b, viewerId) ? nameOrYou : shortName;
  return { a: nameOf(a, viewerId), b: nameOf(b, viewerId) };
}

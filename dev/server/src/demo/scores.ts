import { winChance } from "@edgeball/rules/rating";
import {
  gameFault,
  winningSide,
  type BestOf,
  type GameScore,
} from "@edgeball/rules/scores";

import type { Random } from "../random";

/** Plays a match point by point between players of these strengths. */
export function playOut(
  random: Random,
  bestOf: BestOf,
  strengthA: number,
  strengthB: number,
): GameScore[] {
  // A small edge in each rally is a large one over a match.
  const rallyChance = 0.5 + (winChance(strengthA, strengthB) - 0.5) / 6;
  const games: GameScore[] = [];
  while (!winningSide(bestOf, games)) {
    const game = { a: 0, b: 0 };
    while (gameFault(game)) game[random.fraction() < rallyChance ? "a" : "b"]++;
    games.push(game);
  }
  return games;
}

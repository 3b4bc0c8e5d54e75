import {
  BEST_OF,
  gameFault,
  gamesToWin,
  gamesWon,
  MAX_POINTS,
  otherSide,
  POINTS_TO_WIN,
  SURPLUS_GAME,
  winningSide,
  type BestOf,
  type GameScore,
  type Side,
} from "@edgeball/rules/scores";

/** One game, as typed. */
export type TypedGame = Record<Side, string>;

export const BLANK_GAME: TypedGame = { a: "", b: "" };
export const MAX_DIGITS = `${MAX_POINTS}`.length;

export const typedGames = (games: GameScore[]): TypedGame[] =>
  Array.from({ length: Math.max(...BEST_OF) }, (_, index) => {
    const game = games[index];
    return game ? { a: `${game.a}`, b: `${game.b}` } : BLANK_GAME;
  });

const isBlank = ({ a, b }: TypedGame): boolean => a + b === "";

export const scoreOf = ({ a, b }: TypedGame): GameScore | null =>
  a && b ? { a: Number(a), b: Number(b) } : null;

/** Whether no further digit is to be expected: "1" may become 11, and "2" may become 21 unless the other side has 11. */
export function isWholeNumber(game: TypedGame, side: Side): boolean {
  if (game[side] === "2") return game[otherSide(side)] === `${POINTS_TO_WIN}`;
  return game[side] !== "" && game[side] !== "1";
}

export interface SheetRow {
  game: TypedGame;
  winner: Side | null;
  fault: string | null;
  /** It follows the game that decided the match. */
  isSurplus: boolean;
}

export interface ScoreSheet {
  /** What is typed, and as many games more as the match needs at the least. */
  rows: SheetRow[];
  /** The legal games from the first one on. */
  games: GameScore[];
  winner: Side | null;
}

export function readSheet(bestOf: BestOf, typed: TypedGame[]): ScoreSheet {
  const games: GameScore[] = [];
  for (const score of typed.map(scoreOf)) {
    if (!score || gameFault(score) || winningSide(bestOf, games)) break;
    games.push(score);
  }
  const winner = winningSide(bestOf, games);
  const won = gamesWon(games);
  const needed = games.length + gamesToWin(bestOf) - Math.max(won.a, won.b);
  const used = typed.map(isBlank).lastIndexOf(false) + 1;

  const rows = typed
    .slice(0, Math.max(needed, used))
    .map((game, index): SheetRow => {
      const score = scoreOf(game);
      const isSurplus =
        winner !== null && index >= games.length && !isBlank(game);
      const fault = isSurplus ? SURPLUS_GAME : score && gameFault(score);
      const leader = score && (score.a > score.b ? "a" : "b");
      return { game, fault, isSurplus, winner: fault ? null : leader };
    });
  return { rows, games, winner };
}

export const BEST_OF = [3, 5] as const;
export type BestOf = (typeof BEST_OF)[number];

export const POINTS_TO_WIN = 11;
export const MAX_POINTS = 99;

export type Side = "a" | "b";
export type GameScore = Record<Side, number>;

export const otherSide = (side: Side): Side => (side === "a" ? "b" : "a");

export const gamesToWin = (bestOf: BestOf): number => Math.ceil(bestOf / 2);

/** Why no game can end on this score, or null if one can. */
export function gameFault({ a, b }: GameScore): string | null {
  const high = Math.max(a, b);
  const lead = Math.abs(a - b);
  if (high < POINTS_TO_WIN) return "A game goes to 11 points.";
  if (lead < 2) return "A game needs a two-point lead.";
  if (high > POINTS_TO_WIN && lead > 2)
    return "Past 11, a game ends at a lead of exactly two.";
  return null;
}

/** Games won by each side. */
export const gamesWon = (games: GameScore[]): GameScore => ({
  a: games.filter(({ a, b }) => a > b).length,
  b: games.filter(({ a, b }) => b > a).length,
});

/** The side that has won enough games, or null while the match is undecided. */
export function winningSide(bestOf: BestOf, games: GameScore[]): Side | null {
  const won = gamesWon(games);
  if (won.a >= gamesToWin(bestOf)) return "a";
  return won.b >= gamesToWin(bestOf) ? "b" : null;
}

export const SURPLUS_GAME = "The match was decided before this game.";

export interface ScoreFault {
  /** The index of the game at fault, or of the one that is missing. */
  game: number;
  message: string;
}

/** The first thing that keeps these games from being a whole match. */
export function scoreFault(
  bestOf: BestOf,
  games: GameScore[],
): ScoreFault | null {
  for (const [game, score] of games.entries()) {
    const message = winningSide(bestOf, games.slice(0, game))
      ? SURPLUS_GAME
      : gameFault(score);
    if (message) return { game, message };
  }
  if (winningSide(bestOf, games)) return null;
  return {
    game: games.length,
    message: `Enter this game. The winner needs ${gamesToWin(bestOf)}.`,
  };
}

/** The same games, with this side's points first. */
export const seenFrom = (side: Side, games: GameScore[]): GameScore[] =>
  games.map((game) => ({ a: game[side], b: game[otherSide(side)] }));

export const sameGames = (one: GameScore[], other: GameScore[]): boolean =>
  one.length === other.length &&
  one.every(({ a, b }, game) => a === other[game]?.a && b === other[game].b);

/** "11–9". */
export const scoreText = ({ a, b }: GameScore): string => `${a}–${b}`;

/** "11–9, 10–12, 11–7". */
export const gamesText = (games: GameScore[]): string =>
  games.map(scoreText).join(", ");

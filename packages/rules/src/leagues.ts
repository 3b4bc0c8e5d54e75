export const MIN_LEAGUE_MEMBERS = 2;
export const MAX_LEAGUE_MEMBERS = 50;
export const MAX_LEAGUE_DESCRIPTION_LENGTH = 300;
export const POINTS_FOR_A_WIN = 2;

/** A result that counts: confirmed, or provisional until it is. */
export interface LeagueResult {
  winnerId: string;
  loserId: string;
  winnerGames: number;
  loserGames: number;
  isProvisional: boolean;
}

interface Totals {
  played: number;
  won: number;
  lost: number;
  gamesFor: number;
  gamesAgainst: number;
  points: number;
  longestWinStreak: number;
  isProvisional: boolean;
}

export interface TableLine extends Totals {
  position: number;
  /** Wins against each line of the table, in the table's order. */
  winsAgainst: number[];
}

interface Season extends Totals {
  streak: number;
  beaten: Map<string, number>;
}

const newSeason = (): Season => ({
  played: 0,
  won: 0,
  lost: 0,
  gamesFor: 0,
  gamesAgainst: 0,
  points: 0,
  longestWinStreak: 0,
  isProvisional: false,
  streak: 0,
  beaten: new Map(),
});

const winsOver = (season: Season, id: string): number =>
  season.beaten.get(id) ?? 0;

function addResult(season: Season, result: LeagueResult, won: boolean): void {
  season.played++;
  season.gamesFor += won ? result.winnerGames : result.loserGames;
  season.gamesAgainst += won ? result.loserGames : result.winnerGames;
  season.isProvisional ||= result.isProvisional;
  season.streak = won ? season.streak + 1 : 0;
  season.longestWinStreak = Math.max(season.longestWinStreak, season.streak);
  if (won) {
    season.won++;
    season.points += POINTS_FOR_A_WIN;
    season.beaten.set(result.loserId, winsOver(season, result.loserId) + 1);
  } else season.lost++;
}

/**
 * Orders by points, then points between the tied, then game difference.
 * Players still level share a position, and keep the order they came in.
 * `results` are in the order played.
 */
export function leagueTable<Player extends { id: string }>(
  players: Player[],
  results: LeagueResult[],
): (Player & TableLine)[] {
  const entries = players.map((player) => ({ player, season: newSeason() }));
  const seasons = new Map(entries.map((one) => [one.player.id, one.season]));
  for (const result of results)
    for (const id of [result.winnerId, result.loserId]) {
      const season = seasons.get(id);
      if (season) addResult(season, result, id === result.winnerId);
    }

  const contenders = entries.map(({ player, season }) => ({
    player,
    season,
    winsAmongTied: entries
      .filter((other) => other.season.points === season.points)
      .reduce((sum, other) => sum + winsOver(season, other.player.id), 0),
    gameDifference: season.gamesFor - season.gamesAgainst,
  }));
  type Contender = (typeof contenders)[number];
  const compare = (a: Contender, b: Contender): number =>
    b.season.points - a.season.points ||
    b.winsAmongTied - a.winsAmongTied ||
    b.gameDifference - a.gameDifference;

  return contenders.sort(compare).map((one, _, table) => {
    const { streak: _streak, beaten: _beaten, ...totals } = one.season;
    return {
      ...one.player,
      ...totals,
      position: 1 + table.findIndex((other) => compare(one, other) === 0),
      winsAgainst: table.map(({ player }) => winsOver(one.season, player.id)),
    };
  });
}

export interface LeagueRecord {
  count: number;
  holderIds: string[];
}

/** The highest figure in this column and everyone who has it, or null before any result. */
export function recordIn(
  table: (TableLine & { id: string })[],
  column: "longestWinStreak" | "played",
): LeagueRecord | null {
  const count = Math.max(0, ...table.map((line) => line[column]));
  const holders = table.filter((line) => line[column] === count);
  return count ? { count, holderIds: holders.map(({ id }) => id) } : null;
}

export interface Rivalry<Line> {
  opponent: Line;
  wins: number;
  losses: number;
}

/** This player's wins and losses against each opponent whom they have met. */
export function rivalriesOf<Line extends TableLine & { id: string }>(
  table: Line[],
  playerId: string,
): Rivalry<Line>[] {
  const own = table.findIndex(({ id }) => id === playerId);
  return table
    .map((opponent, index) => ({
      opponent,
      wins: table[own]?.winsAgainst[index] ?? 0,
      losses: opponent.winsAgainst[own] ?? 0,
    }))
    .filter(({ wins, losses }) => wins + losses > 0);
}

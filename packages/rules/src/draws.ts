import type { GameScore } from "./scores";
import type { EntryStatus, Format } from "./tournaments";

/** Within a draw, a player is known by their seed. */
export type Seed = number;

/** A walkover is awarded by the organiser. A forfeit follows from someone being out of the tournament. */
export const OUTCOMES = ["played", "walkover", "forfeit", "bye"] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** Rounds count from 1, and slots from 0 at the top. */
export interface Spot {
  round: number;
  slot: number;
}

export interface Fixture extends Spot {
  /** Null until the player is known, or for good once there is an outcome. */
  a: Seed | null;
  b: Seed | null;
  /** Null until it is decided. */
  outcome: Outcome | null;
  /** Stays null when neither player came. */
  winner: Seed | null;
  /** The score that counts. */
  games: GameScore[];
  /** Its recorded result, which may not count yet. */
  matchId: string | null;
}

type Pair = [Seed | null, Seed | null];

export const UNDECIDED = { outcome: null, winner: null, games: [] };

const upTo = (length: number): number[] =>
  Array.from({ length }, (_, index) => index);

/** Seeds from top to bottom, placed so that the better two are, the later they meet. */
function bracketLines(size: number): Seed[] {
  if (size === 1) return [1];
  return bracketLines(size / 2).flatMap((seed, line) =>
    line % 2 ? [size + 1 - seed, seed] : [seed, size + 1 - seed],
  );
}

function knockoutRounds(size: number): Pair[][] {
  const rounds = Math.ceil(Math.log2(size));
  const lines = 2 ** rounds;
  const first = bracketLines(lines / 2).map((seed): Pair => {
    const opponent = lines + 1 - seed <= size ? lines + 1 - seed : null;
    return seed === 2 ? [opponent, seed] : [seed, opponent];
  });
  const later = upTo(rounds - 1).map((round) =>
    upTo(lines / 2 ** (round + 2)).map((): Pair => [null, null]),
  );
  return [first, ...later];
}

/** The circle method: seed 1 stays, the others move on a seat each round, and 1 meets 2 last. */
function roundRobinRounds(size: number): Pair[][] {
  const seats = size + (size % 2);
  const seedAt = (seat: number, round: number): Seed =>
    seat === 0 ? 1 : 2 + ((seat + seats - 2 - round) % (seats - 1));
  return upTo(seats - 1).map((round) =>
    upTo(seats / 2).flatMap((seat): Pair[] => {
      const pair = [seedAt(seat, round), seedAt(seats - 1 - seat, round)];
      const [a, b] = [Math.min(...pair), Math.max(...pair)];
      return b > size ? [] : [[a, b]];
    }),
  );
}

/** Every fixture for this many players, in order, with none decided. */
export const drawFixtures = (format: Format, size: number): Fixture[] =>
  (format === "knockout" ? knockoutRounds : roundRobinRounds)(size).flatMap(
    (pairs, index) =>
      pairs.map(([a, b], slot) => ({
        round: index + 1,
        slot,
        a,
        b,
        matchId: null,
        ...UNDECIDED,
      })),
  );

export const fixtureAt = <Item extends Spot>(
  fixtures: Item[],
  { round, slot }: Spot,
): Item | undefined =>
  fixtures.find((fixture) => fixture.round === round && fixture.slot === slot);

/** Where a knockout fixture's winner plays next. */
export const spotAfter = ({ round, slot }: Spot): Spot => ({
  round: round + 1,
  slot: Math.floor(slot / 2),
});

export const playsIn = ({ a, b }: Fixture, seed: Seed | null): boolean =>
  seed !== null && (a === seed || b === seed);

export const rivalIn = ({ a, b }: Fixture, seed: Seed | null): Seed | null =>
  a === seed ? b : a;

interface Seeded {
  id: string;
  seed: Seed | null;
}

export const seedOf = (entrants: Seeded[], id: string | null): Seed | null =>
  entrants.find((entrant) => entrant.id === id)?.seed ?? null;

/** Of those who withdrew or were removed after the draw. */
export const absentSeeds = (
  entrants: (Seeded & { status: EntryStatus })[],
): Seed[] =>
  entrants.flatMap(({ seed, status }) =>
    seed && status !== "entered" ? seed : [],
  );

/** The entrants are in seed order. */
export const entrantAt = <Entrant extends Seeded>(
  entrants: Entrant[],
  seed: Seed | null,
): Entrant | undefined => (seed ? entrants[seed - 1] : undefined);

const LAST_ROUNDS = ["Final", "Semi-final", "Quarter-final"];

/** What one fixture of this round is called: "Semi-final", "Round of 16", "Round 3". */
export function stageName(
  format: Format,
  round: number,
  roundCount: number,
): string {
  if (format === "round_robin") return `Round ${round}`;
  const toGo = roundCount - round;
  return LAST_ROUNDS[toGo] ?? `Round of ${2 ** (toGo + 1)}`;
}

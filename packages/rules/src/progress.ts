import {
  fixtureAt,
  playsIn,
  rivalIn,
  spotAfter,
  UNDECIDED,
  type Fixture,
  type Seed,
  type Spot,
} from "./draws";
import { groupTable } from "./group-table";
import type { Format } from "./tournaments";

export interface Draw {
  format: Format;
  /** By round, then slot. */
  fixtures: Fixture[];
}

const isDecided = (fixture: Fixture): boolean => fixture.outcome !== null;

function withForfeit(fixture: Fixture, absent: Seed[]): Fixture {
  const { a, b, round } = fixture;
  const present = [a, b].filter((seed) => seed && !absent.includes(seed));
  if (present.length === 2) return fixture;
  return {
    ...fixture,
    outcome: round === 1 && !(a && b) ? "bye" : "forfeit",
    winner: present[0] ?? null,
    matchId: null,
  };
}

/**
 * Moves winners on, and decides what needs no play: byes, and the fixtures of
 * those who are out. A fixture that does not change stays the same object.
 */
export function carryForward(draw: Draw, absent: Seed[]): Fixture[] {
  const carried: Fixture[] = [];

  function carry(fixture: Fixture): Fixture {
    if (draw.format === "round_robin" || fixture.round === 1)
      return isDecided(fixture) ? fixture : withForfeit(fixture, absent);

    const round = fixture.round - 1;
    const upper = fixtureAt(carried, { round, slot: 2 * fixture.slot });
    const lower = fixtureAt(carried, { round, slot: 2 * fixture.slot + 1 });
    const [a, b] = [upper?.winner ?? null, lower?.winner ?? null];
    const isFed = Boolean(upper?.outcome && lower?.outcome);
    const stands =
      a === fixture.a && b === fixture.b && (isFed || !isDecided(fixture));
    // A correction also takes back a forfeit that followed from the old result.
    const filled = stands ? fixture : { ...fixture, ...UNDECIDED, a, b };
    return isFed && !isDecided(filled) ? withForfeit(filled, absent) : filled;
  }

  for (const fixture of draw.fixtures) carried.push(carry(fixture));
  return carried;
}

export const withFixtures = (draw: Draw, changed: Fixture[]): Draw => ({
  format: draw.format,
  fixtures: draw.fixtures.map((old) => fixtureAt(changed, old) ?? old),
});

export const isComplete = (draw: Draw): boolean =>
  draw.fixtures.every(isDecided);

/** The winner's next fixture has a result, so this one's winner can no longer change. */
export function isBuiltOn(draw: Draw, spot: Spot): boolean {
  const next =
    draw.format === "knockout" && fixtureAt(draw.fixtures, spotAfter(spot));
  if (!next) return false;
  // Nobody played a forfeit, so it can be taken back while the tournament runs.
  if (next.outcome === "forfeit" && !isComplete(draw))
    return isBuiltOn(draw, next);
  return isDecided(next) || next.matchId !== null;
}

/** The fixture once its result is void: open again if it can be, or else standing, unrated. */
export const afterVoid = (draw: Draw, fixture: Fixture): Fixture => ({
  ...fixture,
  ...(!isBuiltOn(draw, fixture) && !isComplete(draw) && UNDECIDED),
  matchId: null,
});

/** Both players are known, and it has no result yet. */
export const isPlayable = ({ a, b, outcome, matchId }: Fixture): boolean =>
  a !== null && b !== null && !outcome && !matchId;

/** The first fixture that this player can go and play. */
export const nextToPlay = <Item extends Fixture>(
  fixtures: Item[],
  seed: Seed | null,
): Item | undefined =>
  fixtures.find((fixture) => playsIn(fixture, seed) && isPlayable(fixture));

/** Those with a claim to the title, best first. */
function contenders({ format, fixtures }: Draw, absent: Seed[]): Seed[] {
  if (format === "round_robin")
    return groupTable(fixtures, absent).flatMap(({ seed, points }) =>
      points > 0 ? seed : [],
    );
  const final = fixtures.at(-1);
  if (!final?.winner) return [];
  return [final.winner, rivalIn(final, final.winner) ?? []].flat();
}

/** The best of those who are still in. Null until the end, and for a tournament that nobody stayed to win. */
export function championOf(draw: Draw, absent: Seed[]): Seed | null {
  if (!isComplete(draw)) return null;
  return (
    contenders(draw, absent).find((seed) => !absent.includes(seed)) ?? null
  );
}

import type { Fixture, Seed } from "./draws";
import { otherSide } from "./scores";

export interface GroupRow {
  seed: Seed;
  won: number;
  lost: number;
  gamesFor: number;
  gamesAgainst: number;
  ralliesFor: number;
  ralliesAgainst: number;
  /** 2 for a win, 1 for a played loss, 0 for any other. */
  points: number;
}

const SIDES = ["a", "b"] as const;

function tally(seeds: Seed[], fixtures: Fixture[]): GroupRow[] {
  const rows = new Map<Seed | null, GroupRow>(
    seeds.map((seed) => [
      seed,
      {
        seed,
        won: 0,
        lost: 0,
        gamesFor: 0,
        gamesAgainst: 0,
        ralliesFor: 0,
        ralliesAgainst: 0,
        points: 0,
      },
    ]),
  );
  for (const fixture of fixtures) {
    for (const side of SIDES) {
      const row = rows.get(fixture[side]);
      if (!row || !fixture.outcome) continue;
      const hasWon = fixture.winner === row.seed;
      row[hasWon ? "won" : "lost"]++;
      row.points += hasWon ? 2 : Number(fixture.outcome === "played");
      for (const game of fixture.games) {
        const [own, other] = [game[side], game[otherSide(side)]];
        row[own > other ? "gamesFor" : "gamesAgainst"]++;
        row.ralliesFor += own;
        row.ralliesAgainst += other;
      }
    }
  }
  return [...rows.values()];
}

/** Sorts as the ratio does, and has a value when nothing was lost or played. */
const share = (won: number, lost: number): number =>
  won + lost === 0 ? 0.5 : won / (won + lost);

type Measure = (row: GroupRow) => number;

const byPoints: Measure = (row) => row.points;
const CRITERIA: Measure[] = [
  byPoints,
  (row) => share(row.gamesFor, row.gamesAgainst),
  (row) => share(row.ralliesFor, row.ralliesAgainst),
];

/** Best first. Those still level start again, on the matches between them alone. */
function rankedBy(
  measure: Measure,
  rows: GroupRow[],
  fixtures: Fixture[],
): Seed[] {
  const levels = [...new Set(rows.map(measure))].sort((x, y) => y - x);
  return levels.flatMap((level) =>
    untied(
      rows.filter((row) => measure(row) === level).map((row) => row.seed),
      fixtures,
    ),
  );
}

function untied(seeds: Seed[], fixtures: Fixture[]): Seed[] {
  if (seeds.length === 1) return seeds;
  const group = new Set<Seed | null>(seeds);
  const between = fixtures.filter(({ a, b }) => group.has(a) && group.has(b));
  const rows = tally(seeds, between);
  const measure = CRITERIA.find((each) => new Set(rows.map(each)).size > 1);
  return measure ? rankedBy(measure, rows, between) : seeds;
}

/**
 * A round robin's table, best first, in the order of ITTF regulation 3.7.5. Seed decides last.
 * Those who have dropped out follow everyone who is still in, whatever their points.
 */
export function groupTable(fixtures: Fixture[], absent: Seed[]): GroupRow[] {
  const seeds = [...new Set(fixtures.flatMap(({ a, b }) => [a, b]))]
    .filter((seed) => seed !== null)
    .sort((x, y) => x - y);
  const rows = tally(seeds, fixtures);
  const order = [
    rows.filter(({ seed }) => !absent.includes(seed)),
    rows.filter(({ seed }) => absent.includes(seed)),
  ].flatMap((part) => rankedBy(byPoints, part, fixtures));
  return rows.sort((x, y) => order.indexOf(x.seed) - order.indexOf(y.seed));
}

import fc from "fast-check";
import { expect, test } from "vitest";

import { drawFixtures } from "./draws";
import { groupTable } from "./group-table";

const played = (a, b, gamesA, gamesB, margin = 6) => ({
  a,
  b,
  outcome: "played",
  winner: gamesA > gamesB ? a : b,
  games: [
    ...Array(gamesA).fill({ a: 11, b: 11 - margin }),
    ...Array(gamesB).fill({ a: 11 - margin, b: 11 }),
  ],
});

/** Results read "A-B 3-2", with an optional margin in each game. `seeding` is best first. */
function order(seeding, results, droppedOut = "") {
  const absent = [...droppedOut].map((name) => seeding.indexOf(name) + 1);
  const fixtures = results.split(", ").map((result) => {
    const [a, b, ...numbers] = result.split(/[- ]/);
    return played(
      seeding.indexOf(a) + 1,
      seeding.indexOf(b) + 1,
      ...numbers.map(Number),
    );
  });
  return groupTable(fixtures, absent)
    .map(({ seed }) => seeding[seed - 1])
    .join("");
}

test("two who are level are split by their own match, whatever their games overall", () => {
  expect(
    order("DCBA", "A-B 3-2, A-C 3-2, D-A 3-0, B-C 3-0, B-D 3-0, C-D 3-2"),
  ).toBe("ABCD");
});

test("three who are level are split by games ratio, then points ratio, then seed", () => {
  expect(order("BCA", "A-B 2-0, B-C 2-1, C-A 2-1")).toBe("ACB");
  expect(order("ABC", "A-B 2-0 2, B-C 2-0 9, C-A 2-0 8")).toBe("BCA");
  expect(order("BAC", "A-B 2-0, B-C 2-0, C-A 2-0")).toBe("BAC");
});

test("once someone is placed, those still level start again", () => {
  // All five win twice. Games put D first and E last, and leave A, B and C level.
  // The matches between those three then decide, although C has the better points ratio.
  const results =
    "A-B 3-1, B-C 3-1 2, C-D 3-1 11, D-E 3-0, E-A 3-2, A-C 3-1, B-D 3-1, C-E 3-1 11, D-A 3-0, E-B 3-1";
  expect(order("ECBAD", results)).toBe("DABCE");
});

test("those who have dropped out come last, and take no part in a tie-break", () => {
  const results = "A-B 2-0, A-C 2-0, A-D 2-0, B-C 2-0, B-D 2-0, C-D 2-0";
  expect(order("ABCD", results, "A")).toBe("BCDA");
  expect(order("ABCD", results, "CA")).toBe("BDAC");
  expect(order("BCA", "A-B 2-0, B-C 2-1, C-A 2-1", "A")).toBe("BCA");
});

test("a win is 2 points, a played loss 1 and a walkover loss 0", () => {
  const table = groupTable(
    [
      { a: 1, b: 3, outcome: "walkover", winner: 3, games: [] },
      played(2, 3, 1, 2),
      { a: 1, b: 2, outcome: null, winner: null, games: [] },
    ],
    [],
  );
  expect(table).toMatchObject([
    { seed: 3, points: 4, won: 2, lost: 0, gamesFor: 2, gamesAgainst: 1 },
    { seed: 2, points: 1, lost: 1 },
    { seed: 1, points: 0, lost: 1 },
  ]);
});

test("any table lists everyone once, by points, and a tied pair by their match", () => {
  const scores = fc.infiniteStream(
    fc.constantFrom([2, 0], [2, 1], [1, 2], [0, 2]),
  );
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 64 }), scores, (size, stream) => {
      const fixtures = drawFixtures("round_robin", size).map(({ a, b }) =>
        played(a, b, ...stream.next().value),
      );
      const table = groupTable(fixtures, []);
      const points = table.map((row) => row.points);

      expect(new Set(table.map(({ seed }) => seed)).size).toBe(size);
      expect(points).toEqual(points.toSorted((x, y) => y - x));
      for (const level of new Set(points)) {
        const tied = table
          .filter((row) => row.points === level)
          .map(({ seed }) => seed);
        const meeting = fixtures.find(
          ({ a, b }) => tied.includes(a) && tied.includes(b),
        );
        if (tied.length === 2) expect(meeting.winner).toBe(tied[0]);
      }
    }),
    { numRuns: 40 },
  );
});

import { expect, test } from "vitest";

import { drawFixtures, stageName } from "./draws";
import { carryForward, withFixtures } from "./progress";

const upTo = (last, first = 1) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
const sorted = (seeds) => seeds.filter(Boolean).sort((x, y) => x - y);
const pairOf = ({ a, b }) => sorted([a, b]).join("-");

const format = "knockout";
const knockout = (size) =>
  carryForward({ format, fixtures: drawFixtures(format, size) }, []);
const playable = (fixtures) =>
  fixtures.filter(({ a, b, outcome }) => a && b && !outcome);

test("with 5 players 4 plays 5, and 2 v 3 is playable at once", () => {
  expect(playable(knockout(5)).map(pairOf)).toEqual(["4-5", "2-3"]);
});

test("with 13 players the first round is 8-9, 4-13, 5-12, 6-11 and 7-10", () => {
  expect(playable(knockout(13)).map(pairOf).sort()).toEqual(
    ["8-9", "4-13", "5-12", "6-11", "7-10"].sort(),
  );
});

test.each(upTo(64, 4))("a knockout of %i is drawn by seed", (size) => {
  let fixtures = knockout(size);
  const lines = 2 ** Math.ceil(Math.log2(size));
  const first = fixtures.filter(({ round }) => round === 1);
  const byes = fixtures.filter(({ outcome }) => outcome);

  expect(fixtures).toHaveLength(lines - 1);
  expect(sorted(first.flatMap(({ a, b }) => [a, b]))).toEqual(upTo(size));
  expect([first[0].a, first.at(-1).b]).toEqual([1, 2]);
  expect(byes.every(({ outcome, winner }) => outcome === "bye" && winner)).toBe(
    true,
  );
  expect(sorted(byes.map(({ winner }) => winner))).toEqual(upTo(lines - size));

  // If the favourites win, each round holds exactly the best seeds.
  while (playable(fixtures).length > 0) {
    const won = playable(fixtures).map((fixture) => ({
      ...fixture,
      outcome: "played",
      winner: Math.min(fixture.a, fixture.b),
    }));
    fixtures = carryForward(withFixtures({ format, fixtures }, won), []);
  }
  for (const round of upTo(Math.log2(lines), 2)) {
    const seeds = fixtures
      .filter((fixture) => fixture.round === round)
      .flatMap(({ a, b }) => [a, b]);
    expect(sorted(seeds)).toEqual(upTo(seeds.length));
  }
});

test.each(upTo(64, 3))("in a round robin of %i all meet once", (size) => {
  const fixtures = drawFixtures("round_robin", size);
  const rounds = size % 2 ? size : size - 1;

  expect(fixtures).toHaveLength((size * (size - 1)) / 2);
  expect(new Set(fixtures.map(pairOf)).size).toBe(fixtures.length);
  expect(fixtures.every(({ a, b }) => a >= 1 && a < b && b <= size)).toBe(true);
  expect(fixtures.find((each) => pairOf(each) === "1-2").round).toBe(rounds);
  for (const round of upTo(rounds)) {
    const seeds = fixtures
      .filter((fixture) => fixture.round === round)
      .flatMap(({ a, b }) => [a, b]);
    expect([seeds.length, new Set(seeds).size]).toEqual([
      size - (size % 2),
      size - (size % 2),
    ]);
  }
});

test("a knockout's rounds are named back from the final", () => {
  expect(upTo(5).map((round) => stageName(format, round, 5))).toEqual([
    "Round of 32",
    "Round of 16",
    "Quarter-final",
    "Semi-final",
    "Final",
  ]);
});

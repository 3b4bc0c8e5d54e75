import fc from "fast-check";
import { expect, test } from "vitest";

import { drawFixtures, fixtureAt, playsIn, spotAfter } from "./draws";
import { fixtureProblem } from "./fixture-rights";
import {
  afterVoid,
  carryForward,
  championOf,
  isComplete,
  withFixtures,
} from "./progress";

const ORGANISER = { id: "organiser", seed: null, isOrganiser: true };

function tournament(format, size) {
  const draw = { format, fixtures: drawFixtures(format, size), absent: [] };
  save(draw);
  return draw;
}

function save(draw, ...changed) {
  draw.fixtures = carryForward(withFixtures(draw, changed), draw.absent);
}

const won = (fixture, side) => ({
  ...fixture,
  outcome: "played",
  winner: fixture[side],
  matchId: "match",
});

const mayDecide = (draw, fixture) =>
  !fixtureProblem("score", draw, { ...fixture, result: null }, ORGANISER);

const EVENTS = {
  report: (fixture) =>
    fixture.outcome ? fixture : { ...fixture, matchId: "match" },
  firstWins: (fixture) => won(fixture, "a"),
  secondWins: (fixture) => won(fixture, "b"),
  walkover: (fixture) => ({
    ...won(fixture, "b"),
    outcome: "walkover",
    matchId: null,
  }),
  bothAbsent: (fixture) => ({
    ...fixture,
    outcome: "walkover",
    winner: null,
    matchId: null,
  }),
};

function apply(draw, size, [event, pick]) {
  if (event === "removal") {
    draw.absent.push(1 + (pick % size));
    return save(draw);
  }
  // Within the first rounds of a large round robin, so that events meet on one fixture.
  const allowed = draw.fixtures
    .slice(0, 63)
    .filter((fixture) =>
      event === "void" ? fixture.matchId : mayDecide(draw, fixture),
    );
  const fixture = allowed[pick % allowed.length];
  if (fixture)
    save(
      draw,
      event === "void" ? afterVoid(draw, fixture) : EVENTS[event](fixture),
    );
}

function isSound(draw, fixture) {
  const { a, b, outcome, winner, slot } = fixture;
  const next =
    draw.format === "knockout" && fixtureAt(draw.fixtures, spotAfter(fixture));
  if (next && next[slot % 2 ? "b" : "a"] !== winner) return false;
  if (outcome) return winner === null || playsIn(fixture, winner);
  const waitsOnAbsentee =
    a && b && (draw.absent.includes(a) || draw.absent.includes(b));
  return winner === null && !waitsOnAbsentee && !next?.outcome;
}

const histories = fc.array(
  fc.tuple(
    fc.constantFrom("removal", "void", ...Object.keys(EVENTS)),
    fc.nat(10_000),
  ),
  { minLength: 10, maxLength: 150, size: "max" },
);

const sizes = Array.from({ length: 62 }, (_, index) => index + 3);

test.each([
  ...sizes.slice(1).map((size) => ["knockout", size]),
  ...sizes.map((size) => ["round_robin", size]),
])(
  "a %s of %i can finish after any results, removals and corrections",
  (format, size) => {
    fc.assert(
      fc.property(histories, (history) => {
        const draw = tournament(format, size);
        for (const step of history) {
          const wasComplete = isComplete(draw);
          apply(draw, size, step);
          expect(
            draw.fixtures.find((each) => !isSound(draw, each)),
          ).toBeUndefined();
          if (wasComplete) expect(isComplete(draw)).toBe(true);
        }
        for (let round = 1; round <= 6; round++) {
          draw.fixtures = draw.fixtures.map((fixture) =>
            !fixture.outcome && mayDecide(draw, fixture)
              ? won(fixture, "a")
              : fixture,
          );
          save(draw);
        }
        expect(isComplete(draw)).toBe(true);
        expect(draw.absent).not.toContain(championOf(draw, draw.absent));
      }),
      { numRuns: size <= 16 ? 12 : 3 },
    );
  },
);

test("two absentees send their next opponent through", () => {
  const draw = tournament("knockout", 4);
  save(draw, EVENTS.bothAbsent(draw.fixtures[0]));
  expect(championOf(draw, [])).toBeNull();
  save(draw, won(draw.fixtures[1], "a"));
  expect(championOf(draw, [])).toBe(3);
});

test.each(["knockout", "round_robin"])(
  "the title of a %s passes over those who have dropped out",
  (format) => {
    const draw = tournament(format, 4);
    for (const index of draw.fixtures.keys()) {
      const fixture = draw.fixtures[index];
      save(draw, won(fixture, fixture.a < fixture.b ? "a" : "b"));
    }
    expect(championOf(draw, [])).toBe(1);
    expect(championOf(draw, [1])).toBe(2);
    expect(championOf(draw, [1, 2, 3, 4])).toBeNull();
  },
);

test("a void reopens a fixture, unless the winner's next has a result or all is over", () => {
  const draw = tournament("knockout", 4);
  save(draw, won(draw.fixtures[0], "a"), won(draw.fixtures[1], "b"));
  expect(afterVoid(draw, draw.fixtures[0])).toMatchObject({
    outcome: null,
    winner: null,
  });

  const stands = { outcome: "played", winner: 1, matchId: null };
  save(draw, EVENTS.report(draw.fixtures[2]));
  expect(afterVoid(draw, draw.fixtures[0])).toMatchObject(stands);
  save(draw, won(draw.fixtures[2], "a"));
  expect(afterVoid(draw, draw.fixtures[2])).toMatchObject(stands);
});

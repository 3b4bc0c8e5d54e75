import fc from "fast-check";
import { expect, test } from "vitest";

import {
  BEST_OF,
  gameFault,
  MAX_POINTS,
  otherSide,
  scoreFault,
  seenFrom,
  winningSide,
} from "./scores";

test.each([
  [11, 0],
  [11, 9],
  [12, 10],
  [28, 26],
])("a game can end %i-%i", (a, b) => {
  expect([gameFault({ a, b }), gameFault({ a: b, b: a })]).toEqual([
    null,
    null,
  ]);
});

test.each([
  [11, 10, /two-point lead/],
  [12, 9, /exactly two/],
  [15, 12, /exactly two/],
  [15, 3, /exactly two/],
  [10, 8, /goes to 11/],
])("a game cannot end %i-%i", (a, b, cause) => {
  expect(gameFault({ a, b })).toMatch(cause);
  expect(gameFault({ a: b, b: a })).toMatch(cause);
});

test("the legal scores are exactly those at which play, point by point, stops", () => {
  const reached = new Set(["0-0"]);
  for (let a = 0; a <= MAX_POINTS; a++) {
    for (let b = 0; b <= MAX_POINTS; b++) {
      const isReached = reached.has(`${a}-${b}`);
      const isOver = Math.max(a, b) >= 11 && Math.abs(a - b) >= 2;
      if (isReached && !isOver)
        reached.add(`${a + 1}-${b}`).add(`${a}-${b + 1}`);
      expect(gameFault({ a, b }) === null, `${a}-${b}`).toBe(
        isReached && isOver,
      );
    }
  }
});

test("a third game after 2-0 in a best of 3 is refused", () => {
  const won = { a: 11, b: 4 };
  expect(scoreFault(3, [won, won, won])).toEqual({
    game: 2,
    message: expect.stringMatching(/decided/),
  });
  expect(scoreFault(5, [won, won, won])).toBeNull();
});

test("games are a match only when the last one is the winner's deciding game, from either side", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...BEST_OF),
      fc.array(fc.boolean(), { maxLength: 6 }),
      (bestOf, wins) => {
        const games = wins.map((won) =>
          won ? { a: 11, b: 7 } : { a: 12, b: 14 },
        );
        const needed = (bestOf + 1) / 2;
        const byLastWinner = wins.filter((won) => won === wins.at(-1)).length;
        const isMatch =
          byLastWinner === needed && wins.length - byLastWinner < needed;

        expect(scoreFault(bestOf, games) === null).toBe(isMatch);
        if (!isMatch) return;
        const winner = wins.at(-1) ? "a" : "b";
        expect(winningSide(bestOf, games)).toBe(winner);
        expect(winningSide(bestOf, seenFrom("b", games))).toBe(
          otherSide(winner),
        );
      },
    ),
  );
});

import fc from "fast-check";
import { expect, test } from "vitest";

import { kFactor, LOWEST_RATING, ratingChange } from "./rating";

test.each([
  [1200, 0, 1200, 0, 1216, 1184],
  [1200, 0, 1000, 9, 1208, 992],
  [105, 0, 105, 0, 121, 100],
  [1200, 9, 1200, 10, 1216, 1192],
  [1802, 10, 1186, 10, 1802, 1186],
])(
  "%i (%i matches) beats %i (%i matches): %i and %i",
  (rating, ratedMatches, loserRating, loserMatches, ...after) => {
    const winner = { rating, ratedMatches };
    const loser = { rating: loserRating, ratedMatches: loserMatches };
    expect([
      winner.rating + ratingChange(winner, loser, true),
      loser.rating + ratingChange(loser, winner, false),
    ]).toEqual(after);
  },
);

const strength = fc.record({
  rating: fc.integer({ min: LOWEST_RATING, max: 3000 }),
  ratedMatches: fc.nat(20),
});

test("a win never costs, a loss never pays, neither moves more than K, and the floor holds", () => {
  fc.assert(
    fc.property(strength, strength, (player, opponent) => {
      const gain = ratingChange(player, opponent, true);
      const loss = ratingChange(player, opponent, false);
      for (const size of [gain, -loss]) {
        expect(size).toBeGreaterThanOrEqual(0);
        expect(size).toBeLessThanOrEqual(kFactor(player.ratedMatches));
      }
      expect(player.rating + loss).toBeGreaterThanOrEqual(LOWEST_RATING);
      expect(
        ratingChange(player, { rating: opponent.rating + 50 }, true),
      ).toBeGreaterThanOrEqual(gain);
    }),
  );
});

import fc from "fast-check";
import { expect, test } from "vitest";

import { eligibility, isListed } from "./eligibility";
import { REQUEST_STATUSES } from "./requests";
import { after } from "./time";

const now = new Date("2027-03-26T17:00Z");
const player = { id: "me", rating: 1200 };
const bound = fc.constantFrom(null, 1199, 1200, 1201);

const requests = fc.record({
  creatorId: fc.constantFrom("me", "other", "other"),
  joinedBy: fc.constantFrom(null, "me", "third"),
  status: fc.constantFrom("open", "open", ...REQUEST_STATUSES),
  endsAt: fc.constantFrom(-1, 0, 1, 1000).map((offset) => after(now, offset)),
  minRating: bound,
  maxRating: bound,
  friendsOnly: fc.boolean(),
  isFriend: fc.boolean(),
  isBlocked: fc.boolean(),
  wasReleased: fc.boolean(),
});

test("a request is listed when nothing but the range stands in the way, and joinable when that fits too", () => {
  fc.assert(
    fc.property(requests, (request) => {
      const isLive = request.status === "open" && request.endsAt > now;
      const isForMe =
        request.creatorId !== "me" &&
        !request.isBlocked &&
        !request.wasReleased &&
        (request.isFriend || !request.friendsOnly);
      const fits = request.minRating !== 1201 && request.maxRating !== 1199;

      const verdict = eligibility(request, player, now);

      expect(isListed(verdict)).toBe(isLive && isForMe);
      expect(verdict === "eligible").toBe(isLive && isForMe && fits);
    }),
    { numRuns: 3000 },
  );
});

test("a block hides a request whatever its state", () => {
  fc.assert(
    fc.property(requests, (request) => {
      expect(
        eligibility(
          { ...request, creatorId: "other", isBlocked: true },
          player,
          now,
        ),
      ).toBe("hidden");
    }),
  );
});

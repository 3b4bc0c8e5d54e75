import fc from "fast-check";
import { expect, test } from "vitest";

import { freshList, steadyList } from "./steady";

const requests = fc
  .shuffledSubarray([..."abcdefgh"])
  .map((ids) => ids.map((id) => ({ id, startsAt: id })));

test("no card that is shown ever moves, and every new request is shown or counted", () => {
  fc.assert(
    fc.property(requests, requests, (before, latest) => {
      const { listings, heldBack } = steadyList(
        freshList(before).listings,
        latest,
        true,
      );
      const isLatest = ({ id }) => latest.some((request) => request.id === id);

      expect(
        listings.slice(0, before.length).map(({ request }) => request),
      ).toEqual(before);
      expect(listings.map(({ isGone }) => !isGone)).toEqual(
        listings.map(isLatest),
      );
      expect(listings.filter(isLatest).length + heldBack).toBe(latest.length);
    }),
  );
});

test("a card that was only pushed onto the next page is not called gone", () => {
  const [a, b, c] = [..."abc"].map((id) => ({ id, startsAt: id }));
  expect(steadyList(freshList([b, c]).listings, [a, b], false)).toMatchObject({
    listings: [{ isGone: false }, { isGone: false }],
    heldBack: 1,
  });
});

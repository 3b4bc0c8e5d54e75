import fc from "fast-check";
import { expect, test } from "vitest";

import { after, DAY, HOUR } from "@edgeball/rules/time";
import { scheduleProblem } from "@edgeball/rules/tournaments";

import { postponedSchedule } from "./draft";

test("postponing begins with a schedule that can be saved, however late it is", () => {
  const startsAt = new Date("2027-01-16T13:00Z");
  const before = { startsAt, entryDeadline: after(startsAt, -HOUR) };
  fc.assert(
    fc.property(fc.integer({ min: -3 * HOUR, max: DAY }), (lateBy) => {
      const now = after(startsAt, lateBy);
      expect(
        scheduleProblem(postponedSchedule(before, now), now, before),
      ).toBeNull();
    }),
  );
  expect(postponedSchedule(before, after(startsAt, -DAY))).toEqual(before);
});

import fc from "fast-check";
import { expect, test } from "vitest";

import { windowProblem } from "@edgeball/rules/requests";

import { dayAndTime } from "../words/time";
import { suggestedStart, USUAL_LENGTH, windowOf } from "./when";

test.for([
  ["2027-01-08T09:00", "Tonight 18:00"],
  ["2027-01-08T17:55", "Tonight 18:30"],
  ["2027-01-08T22:35", "Tonight 23:00"],
  ["2027-01-08T23:50", "Tomorrow 18:00"],
  ["2027-03-27T23:10", "Tomorrow 18:00"],
  ["2027-03-28T23:10", "Tomorrow 18:00"],
])("at %s the form suggests %s", ([time, suggestion]) => {
  const now = new Date(time);
  expect(dayAndTime(suggestedStart(now), now)).toBe(suggestion);
});

test("the suggestion can always be posted as it is", () => {
  fc.assert(
    fc.property(
      fc.date({
        min: new Date("2027-01-01"),
        max: new Date("2028-01-01"),
        noInvalidDate: true,
      }),
      (now) => {
        expect(
          windowProblem(
            windowOf({ startsAt: suggestedStart(now), length: USUAL_LENGTH }),
            now,
          ),
        ).toBeNull();
      },
    ),
    { numRuns: 1000 },
  );
});

import { expect, test } from "vitest";

import { after, HOUR } from "./time";
import { entryBar, scheduleProblem, startProblem } from "./tournaments";

const now = new Date("2027-01-08T12:00:00Z");
const open = {
  status: "open",
  format: "knockout",
  startsAt: after(now, HOUR),
  entryDeadline: after(now, HOUR),
  maxPlayers: 8,
  entrantCount: 4,
  minRating: 1100,
  maxRating: 1300,
  myEntry: null,
};

test("now < deadline ≤ start", () => {
  const fault = (entryDeadline) =>
    scheduleProblem({ ...open, entryDeadline }, now)?.field;
  expect([0, 1, HOUR, HOUR + 1].map((wait) => fault(after(now, wait)))).toEqual(
    ["entryDeadline", undefined, undefined, "entryDeadline"],
  );
});

test("the rating range is inclusive, and entries close at the deadline", () => {
  expect(
    [1099, 1100, 1300, 1301].map((rating) => entryBar(open, rating, now)),
  ).toEqual(["out_of_range", null, null, "out_of_range"]);
  expect(entryBar(open, 1200, after(open.entryDeadline, -1))).toBeNull();
  expect(entryBar(open, 1200, open.entryDeadline)).toBe("closed");
});

test("it starts at or after its time, with 4 for a knockout and 3 for a round robin", () => {
  const canStart = (facts, at = open.startsAt) =>
    !startProblem({ ...open, ...facts }, at);
  expect(canStart({})).toBe(true);
  expect(canStart({}, after(open.startsAt, -1))).toBe(false);
  expect(canStart({ entrantCount: 3 })).toBe(false);
  expect(canStart({ format: "round_robin", entrantCount: 3 })).toBe(true);
  expect(canStart({ format: "round_robin", entrantCount: 2 })).toBe(false);
});

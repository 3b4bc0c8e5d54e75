import { expect } from "vitest";

import { HOUR } from "@edgeball/rules/time";

import { LOSS, ratingOf, WIN } from "../support/results";
import {
  expectRefusal,
  inboxOf,
  inboxTextsOf,
  race,
  test,
} from "../support/server-test";
import { linesOf, underWay } from "../support/tournaments";

test("a player's result advances on confirmation or acceptance, and only confirmation rates it", async ({
  world,
}) => {
  const { seed, organiser, enter, between } = await underWay(world, 4);
  const confirmed = await enter(4, 1, { by: seed(4) });
  const accepted = await enter(2, 3, { by: seed(2) });
  expect((await between(1, 4)).outcome).toBeNull();
  const { key } = await between(2, 3);
  await expectRefusal(seed(2).api.tournaments.accept(key), "FORBIDDEN");
  await expectRefusal(enter(3, 2, { by: seed(1) }), "FORBIDDEN");
  await expectRefusal(
    organiser.api.tournaments.accept({ ...key, asOf: "2020-01-01T00:00:00Z" }),
    "CONFLICT",
    /corrected/,
  );

  await seed(1).api.matches.confirm(confirmed);
  await organiser.api.tournaments.accept(key);

  expect(await between(4, 2)).toMatchObject({ round: 2, outcome: null });
  expect(await ratingOf(seed(4))).toBe(1787);
  expect(await ratingOf(seed(2))).toBe(1790);
  expect((await inboxOf(seed(4)))[0]).toMatchObject({
    actor: { id: seed(2).id },
    text: expect.stringMatching(/next opponent.*\(final\)/),
  });
  world.advance(72 * HOUR);
  await world.runJobs();
  expect(await seed(2).api.matches.get(accepted)).toMatchObject({
    status: "confirmed",
    contextName: "Canal Cup",
  });
});

test("when both players and the organiser enter a result at once, there is one match", async ({
  world,
}) => {
  const { seed, enter, between } = await underWay(world, 4);
  await race([
    enter(1, 4, { by: seed(1) }),
    enter(1, 4, { by: seed(4) }),
    enter(4, 1),
  ]);
  expect(await world.sql("select from matches")).toHaveLength(1);
  expect((await between(1, 4)).winner).toBe(4);
});

test("a score must fit the tournament's format", async ({ world }) => {
  const { id, organiser, enter } = await underWay(world, 4, { bestOf: 5 });
  await expectRefusal(enter(1, 4), "BAD_REQUEST", /needs 3/);
  const score = (round, slot) =>
    organiser.api.tournaments.score({ id, round, slot, games: WIN });
  await expectRefusal(score(2, 0), "CONFLICT", /waiting for its players/);
  await expectRefusal(score(9, 9), "NOT_FOUND");
});

test("the organiser corrects until the winner's next fixture has a result, or it is confirmed", async ({
  world,
}) => {
  const cup = await underWay(world, 4);
  const { seed, organiser, enter, walkover, between, read } = cup;
  await walkover(1, 4);
  const semi = await enter(1, 4);
  await enter(2, 3, { by: seed(2) });
  const other = await enter(3, 2);
  expect(await enter(4, 1)).toEqual(semi);
  expect(await between(4, 3)).toMatchObject({ round: 2 });

  await expectRefusal(seed(3).api.matches.confirm(other), "FORBIDDEN");
  await seed(2).api.matches.confirm(other);
  await expectRefusal(enter(2, 3), "CONFLICT", /final/);
  await expectRefusal(walkover(2, 3), "CONFLICT", /final/);

  const final = await enter(4, 3);
  await expectRefusal(enter(1, 4), "CONFLICT", /next match/);
  await expectRefusal(
    organiser.api.matches.correct({ ...semi, bestOf: 3, games: WIN }),
    "CONFLICT",
    /next match/,
  );
  expect(await read()).toMatchObject({
    status: "finished",
    winnerId: seed(4).id,
  });

  await walkover(3, 4);
  expect((await read()).winnerId).toBe(seed(3).id);
  expect((await organiser.api.matches.get(final)).status).toBe("void");
  expect(await inboxTextsOf(seed(3))).toContain("You won “Canal Cup”.");
  expect(await linesOf(cup)).toEqual([
    "walkover Seed1",
    "corrected Seed1",
    "corrected Seed3",
    "corrected Seed4",
    "walkover Seed3",
  ]);
});

test("in their own fixture the organiser is a player, who can also mark the opponent absent", async ({
  world,
}) => {
  const { seed, organiser, enter, walkover, between } = await underWay(
    world,
    4,
    { organiserSeed: 1 },
  );
  await enter(1, 4);
  const { key, outcome } = await between(1, 4);
  expect(outcome).toBeNull();
  await expectRefusal(
    organiser.api.tournaments.accept(key),
    "CONFLICT",
    /own match/,
  );
  await walkover(1, 4);
  await enter(2, 3);

  await enter(2, 1, { by: seed(2) });
  await expectRefusal(enter(1, 2), "CONFLICT", /has a result/);
  await expectRefusal(walkover(1, 2), "CONFLICT", /Confirm or dispute/);
  expect(await ratingOf(organiser)).toBe(1800);
});

test("a void reopens the fixture, unless play has moved on: then the advance stands, unrated", async ({
  world,
}) => {
  const { seed, organiser, enter, between, read } = await underWay(world, 4);
  const first = await enter(1, 4);
  await seed(4).api.matches.dispute(first);
  expect((await between(1, 4)).winner).toBe(1);
  await enter(1, 4);
  await seed(4).api.matches.dispute(first);
  expect((await read()).fixtures).toMatchObject([
    { outcome: null, result: null },
    {},
    { a: null },
  ]);

  const second = await enter(4, 1);
  await enter(2, 3);
  const final = await enter(4, 2, { by: seed(4) });
  await organiser.api.matches.withdraw(second);
  await organiser.api.tournaments.accept((await between(4, 2)).key);
  await seed(4).api.matches.withdraw(final);

  const stands = { outcome: "played", winner: 4, result: null };
  expect(await read()).toMatchObject({
    winnerId: seed(4).id,
    fixtures: [stands, {}, stands],
  });
  expect(await ratingOf(seed(4))).toBe(1770);
});

test("a player who changes the winner of an accepted result takes the advance back", async ({
  world,
}) => {
  const { seed, organiser, enter, between, read } = await underWay(world, 4);
  const match = await enter(1, 4, { by: seed(4) });
  await organiser.api.tournaments.accept((await between(1, 4)).key);

  await seed(4).api.matches.correct({ ...match, bestOf: 3, games: LOSS });
  await seed(1).api.matches.dispute(match);

  expect((await read()).fixtures).toMatchObject([
    { outcome: null },
    {},
    { a: null },
  ]);
  expect(await inboxOf(organiser)).toMatchObject([
    { actor: { id: seed(1).id }, text: "disputed a result in “Canal Cup”." },
  ]);
});

test("a cancelled tournament takes no results, and a waiting one is still rated", async ({
  world,
}) => {
  const { id, seed, organiser, enter, read } = await underWay(world, 4);
  const match = await enter(1, 4, { by: seed(1) });
  const withdrawn = await enter(2, 3, { by: seed(2) });
  await organiser.api.tournaments.cancel({ id });
  await seed(2).api.matches.withdraw(withdrawn);

  await expectRefusal(enter(2, 3), "CONFLICT", /cancelled/);
  await seed(4).api.matches.confirm(match);

  expect(await ratingOf(seed(1))).toBe(1815);
  expect(await read()).toMatchObject({
    status: "cancelled",
    fixtures: [{ outcome: null }, { result: null }, {}],
  });
});

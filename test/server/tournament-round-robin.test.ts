import { expect } from "vitest";

import { games } from "../support/results";
import { inboxOf, test } from "../support/server-test";
import { underWay } from "../support/tournaments";

test("a round robin tells only the two players who is next, and ends with its last result", async ({
  world,
}) => {
  const { seed, players, enter, read } = await underWay(world, 4, {
    format: "round_robin",
  });
  const opponentsOf = async (player) =>
    (await inboxOf(player))
      .filter(({ text }) => text.includes("next opponent"))
      .map(({ actor }) => actor.displayName)
      .sort();

  await enter(1, 4);
  expect(await Promise.all(players.map(opponentsOf))).toEqual([
    ["Seed3", "Seed4"],
    ["Seed3"],
    ["Seed2"],
    ["Seed1", "Seed2"],
  ]);

  for (const rival of [2, 3]) {
    await enter(rival, 1);
    await enter(rival, 4);
  }
  expect((await read()).status).toBe("running");
  await enter(3, 2);
  expect(await read()).toMatchObject({
    status: "finished",
    winnerId: seed(3).id,
  });
});

test("a round robin keeps a leaver's played results, and serves one round at a time", async ({
  world,
}) => {
  const { id, seed, organiser, enter, read } = await underWay(world, 5, {
    format: "round_robin",
  });
  expect(await read()).toMatchObject({
    round: 1,
    roundCount: 5,
    fixtures: { length: 2 },
  });
  await enter(5, 1, { games: games("11-5 5-11 11-5") });
  await enter(3, 5, { by: seed(3) });
  const asked = await organiser.api.tournaments.get({ id, round: 2 });
  expect(asked.fixtures.map(({ round }) => round)).toEqual([2, 2, 3]);

  const { standings } = await seed(5).api.tournaments.leave({ id });

  expect(standings.at(-1)).toEqual({
    seed: 5,
    won: 1,
    lost: 3,
    points: 3,
    gamesFor: 2,
    gamesAgainst: 3,
  });
  expect(standings.map(({ points }) => points)).toEqual([2, 2, 2, 1, 3]);
});

import { expect } from "vitest";

import { selectViewer } from "@edgeball/api/repositories/sessions";
import { leaveAllTournaments } from "@edgeball/api/services/tournaments/departures";

import { ratingOf } from "../support/results";
import { expectRefusal, inboxTextsOf, test } from "../support/server-test";
import { announce, linesOf, underWay } from "../support/tournaments";

const WAYS_OUT = {
  "is removed": ({ id, organiser }, leader) =>
    organiser.api.tournaments.remove({ id, profileId: leader.id }),
  withdraws: ({ id }, leader) => leader.api.tournaments.leave({ id }),
  "deletes their account": (_, leader) => leader.api.me.remove(),
};

for (const [how, dropOut] of Object.entries(WAYS_OUT)) {
  test(`a round robin's leader who ${how} does not win it`, async ({
    world,
  }) => {
    const cup = await underWay(world, 3, { format: "round_robin" });
    await cup.enter(1, 2);
    await cup.enter(1, 3);

    await dropOut(cup, cup.seed(1));
    await cup.enter(3, 2);

    expect(await cup.read()).toMatchObject({
      status: "finished",
      winnerId: cup.seed(3).id,
      standings: [
        { seed: 3, points: 3 },
        { seed: 2, points: 2 },
        { seed: 1, points: 4 },
      ],
    });
  });
}

test("a dropout who won under release 1.0 still leads the table", async ({
  world,
}) => {
  const cup = await underWay(world, 3, { format: "round_robin" });
  await cup.enter(1, 2);
  await cup.enter(1, 3);
  await WAYS_OUT.withdraws(cup, cup.seed(1));
  await cup.enter(3, 2);

  await world.sql(`update tournaments set winner_id = '${cup.seed(1).id}'`);

  const { standings } = await cup.read();
  expect(standings.map(({ seed }) => seed)).toEqual([1, 3, 2]);
});

test("removal forfeits what is left, and two absentees send their next opponent through", async ({
  world,
}) => {
  const cup = await underWay(world, 5);
  const { id, seed, organiser, enter, between, read } = cup;
  await organiser.api.tournaments.walkover({
    ...(await between(4, 5)).key,
    winnerId: null,
  });
  await enter(3, 2, { by: seed(3) });
  await organiser.api.tournaments.remove({ id, profileId: seed(3).id });
  expect(await between(1, 2)).toMatchObject({ round: 3, outcome: null });

  await seed(1).api.tournaments.leave({ id });

  expect(await read()).toMatchObject({
    status: "finished",
    winnerId: seed(2).id,
  });
  expect(await ratingOf(seed(2))).toBe(1790);
  expect(await linesOf(cup)).toEqual(["both_absent"]);
});

test("two who were marked absent can still play, until the one sent through has played", async ({
  world,
}) => {
  const { organiser, enter, between, read } = await underWay(world, 5);
  const { key } = await between(4, 5);
  const bothAbsent = () =>
    organiser.api.tournaments.walkover({ ...key, winnerId: null });
  await bothAbsent();
  await enter(2, 3);
  expect(await between(1, 2)).toMatchObject({ round: 3 });

  await enter(5, 4);
  expect(await between(1, 5)).toMatchObject({ round: 2, outcome: null });
  expect((await read()).fixtures.at(-1)).toMatchObject({ a: null, b: 2 });

  await bothAbsent();
  await enter(1, 2);
  await expectRefusal(enter(5, 4), "CONFLICT", /next match/);
});

test("a player who leaves for good withdraws, forfeits, and hands over or cancels", async ({
  world,
}) => {
  const running = await underWay(world, 4, { organiserSeed: 1 });
  const { organiser: leaver, seed } = running;
  const entered = await announce(world, seed(2), {}, [leaver]);
  const handed = await announce(world, leaver, { name: "Handed" }, [
    leaver,
    seed(3),
    seed(2),
  ]);
  const lonely = await announce(world, leaver, {}, [leaver]);

  await leaveAllTournaments({
    ...world.ctx,
    viewer: await selectViewer(world.ctx.db, leaver.id),
  });

  const read = ({ id }) => seed(2).api.tournaments.get({ id });
  expect(await read(running)).toMatchObject({
    status: "running",
    organiserId: seed(4).id,
  });
  expect(await running.between(4, 1)).toMatchObject({
    outcome: "forfeit",
    winner: 4,
  });
  expect((await read(entered)).entrants).toEqual([]);
  expect(await read(handed)).toMatchObject({
    organiserId: seed(3).id,
    entrantCount: 2,
  });
  expect((await read(lonely)).status).toBe("cancelled");
  expect(await inboxTextsOf(seed(3))).toContain(
    "You now organise “Handed”, since its organiser has left.",
  );
  expect(await inboxTextsOf(seed(2))).toContain(
    "“Handed” has a new organiser.",
  );
  expect(
    await world.sql(
      "select from chat_members where profile_id = $1",
      leaver.id,
    ),
  ).toEqual([]);
});

import { expect } from "vitest";

import { sweeps } from "@edgeball/api";
import { DAY, HOUR, MINUTE } from "@edgeball/rules/time";

import { friends, LOSS, questionsOf, record } from "../support/results";
import { expectRefusal, inboxOf, race, test } from "../support/server-test";
import { underWay } from "../support/tournaments";

async function statusAfter(world, wait, { id }) {
  world.advance(wait);
  await world.runJobs();
  const [{ status }] = await world.sql(
    "select status from matches where id = $1",
    id,
  );
  return status;
}

test("the opponent is reminded at 48 hours, and the job confirms at 72", async ({
  world,
}) => {
  const [ana, ben] = await friends(world);
  const match = await record(ana, ben);
  const socket = await ben.socket();

  await statusAfter(world, 48 * HOUR - MINUTE, match);
  expect(await socket.heard("notification:new")).toEqual([]);
  await statusAfter(world, MINUTE, match);
  expect(await statusAfter(world, 24 * HOUR - MINUTE, match)).toBe(
    "awaiting_confirmation",
  );
  expect(await socket.heard("notification:new")).toMatchObject([
    { text: expect.stringMatching(/still waits/) },
  ]);
  expect(await questionsOf(ben)).toHaveLength(1);

  expect(await statusAfter(world, MINUTE, match)).toBe("confirmed");
  expect(await ana.api.matches.get({ id: match.id })).toMatchObject({
    playerA: { rating: 1216 },
    playerB: { rating: 1184 },
  });
  expect(await questionsOf(ben)).toEqual([]);
  expect((await inboxOf(ben))[0].text).toMatch(/0–2 loss .*Rating −16/);
});

test("after days with no job run, it is too late to dispute, and the first run confirms", async ({
  world,
}) => {
  const [ana, ben] = await friends(world);
  const match = await record(ana, ben);
  world.advance(9 * DAY);

  await expectRefusal(ben.api.matches.dispute(match), "CONFLICT", /72 hours/);
  expect(await statusAfter(world, 0, match)).toBe("confirmed");
});

test("a disputed match never confirms by itself, and a correction restarts the 72 hours", async ({
  world,
}) => {
  const [ana, ben] = await friends(world);
  const match = await record(ana, ben);
  await ben.api.matches.dispute(match);
  await ben.api.matches.dispute(match);

  expect(await statusAfter(world, 10 * DAY, match)).toBe("disputed");
  expect(await questionsOf(ben)).toEqual([]);

  await ana.api.matches.correct({ ...match, games: LOSS });

  expect(await questionsOf(ben)).toHaveLength(1);
  expect(await statusAfter(world, 71 * HOUR, match)).toBe(
    "awaiting_confirmation",
  );
  expect(await statusAfter(world, HOUR, match)).toBe("confirmed");
  expect(await ben.api.me.get()).toMatchObject({ rating: 1216 });
});

test("a second dispute voids a match, and for 30 days silence confirms nothing from that recorder", async ({
  world,
}) => {
  const [ana, ben] = await friends(world);
  const [match, spare] = [await record(ana, ben), await record(ana, ben)];
  await ben.api.matches.dispute(match);
  await ana.api.matches.correct(match);

  expect(await ben.api.matches.dispute(match)).toMatchObject({
    status: "void",
    voidReason: "disputed_twice",
  });

  const afresh = await record(ana, ben);
  expect(afresh.needsAnswer).toBe(true);
  expect(await statusAfter(world, 72 * HOUR, afresh)).toBe("void");
  expect(await statusAfter(world, 0, spare)).toBe("void");
  expect(await questionsOf(ben)).toEqual([]);
  expect(await world.sql("select from rating_history")).toEqual([]);

  expect(await ben.api.matches.confirm(await record(ana, ben))).toMatchObject({
    status: "confirmed",
  });
  expect(await statusAfter(world, 72 * HOUR, await record(ben, ana))).toBe(
    "confirmed",
  );
  world.advance(27 * DAY);
  expect(await statusAfter(world, 72 * HOUR, await record(ana, ben))).toBe(
    "confirmed",
  );
});

test("withdrawing makes a result void, and takes its question away", async ({
  world,
}) => {
  const [ana, ben] = await friends(world);
  const [waiting, disputed] = [await record(ana, ben), await record(ana, ben)];
  await ben.api.matches.dispute(disputed);

  for (const match of [waiting, disputed])
    expect(await ana.api.matches.withdraw(match)).toMatchObject({
      status: "void",
      voidReason: "withdrawn",
    });

  expect(await questionsOf(ben)).toEqual([]);
  await expectRefusal(ben.api.matches.confirm(waiting), "CONFLICT", /void/);
});

test("an organiser hears when a result that they recorded becomes void", async ({
  world,
}) => {
  const { organiser, seed, enter } = await underWay(world, 4);

  for (let time = 0; time < 2; time++)
    await seed(4).api.matches.dispute(await enter(1, 4));

  expect((await inboxOf(organiser))[0].text).toMatch(
    /you recorded is void, since it was disputed twice/,
  );
});

test.for(["deleted_at", "suspended_at"])(
  "results still settle and show once a player has a %s",
  async (column, { world }) => {
    const [ana, ben] = await friends(world);
    const [own, theirs, disputed] = [
      await record(ana, ben),
      await record(ben, ana),
      await record(ben, ana),
    ];
    await ana.api.matches.dispute(disputed);

    await world.sql(
      `update profiles set ${column} = now() where id = $1`,
      ben.id,
    );

    await ana.api.matches.confirm(theirs);
    expect(await statusAfter(world, 0, disputed)).toBe("void");
    expect(await statusAfter(world, 72 * HOUR, own)).toBe("confirmed");
    expect((await ana.api.matches.career({ id: ana.id })).recent).toMatchObject(
      [{ id: own.id }, { id: theirs.id }],
    );
  },
);

test("confirm, dispute and the job, racing on one match, apply it at most once", async ({
  world,
}) => {
  const late = { ...world.ctx, now: () => new Date(Date.now() + 73 * HOUR) };
  for (let round = 0; round < 15; round++) {
    const [ana, ben] = await friends(world);
    const { id } = await record(ana, ben);
    const job = async () => {
      await new Promise((resolve) => setTimeout(resolve, round));
      await sweeps.settleOverdueResults(late);
    };
    const answers = round % 2 ? ["confirm", "dispute"] : ["dispute", "confirm"];

    const { refused } = await race([
      job(),
      ...[...answers, ...answers].map((verb) => ben.api.matches[verb]({ id })),
      job(),
    ]);

    const { status, playerA, playerB } = await ana.api.matches.get({ id });
    const steps = await world.sql(
      "select from rating_history where match_id = $1",
      id,
    );
    expect([
      ["confirmed", 1216, 1184, 2],
      ["disputed", 1200, 1200, 0],
    ]).toContainEqual([status, playerA.rating, playerB.rating, steps.length]);
    expect(refused).toEqual(["CONFLICT", "CONFLICT"]);
  }
});

import { expect } from "vitest";

import { DAY } from "@edgeball/rules/time";

import {
  expectRefusal,
  idsOf,
  inboxOf,
  race,
  test,
} from "../support/server-test";

test("of 16 players who join at once, one wins", async ({ world }) => {
  const [ana, ...others] = await world.players(17);
  const { id } = await world.post(ana);

  const { won, refused } = await race(
    others.map(({ api }) => api.requests.join({ id })),
  );

  expect(won).toHaveLength(1);
  expect(refused).toEqual(Array(15).fill("TAKEN"));
  expect(await world.sql("select chat_id from games")).toEqual([
    { chat_id: won[0].chatId },
  ]);
});

test("joining pins the game in the pair's one chat, and joining again changes nothing", async ({
  world,
}) => {
  const [ana, ben, cem] = await world.players(3);
  const earlier = await ben.api.chats.open({ profileId: ana.id });
  const { id, startsAt } = await world.post(ana);

  expect(await ben.api.requests.join({ id })).toEqual({ chatId: earlier.id });
  expect(await ben.api.requests.join({ id })).toEqual({ chatId: earlier.id });

  expect((await ana.api.chats.get({ id: earlier.id })).games).toMatchObject([
    { status: "on", startsAt, isMyRequest: true },
  ]);
  expect(await inboxOf(ana)).toMatchObject([
    { actor: { id: ben.id }, text: "joined your request at Böcklerpark." },
  ]);
  expect(await ana.api.requests.get({ id })).toMatchObject({
    status: "matched",
    joinedBy: ben.id,
  });
  expect(await cem.api.requests.get({ id })).toMatchObject({
    eligibility: "taken",
    joinedBy: null,
  });
  await expectRefusal(ana.api.requests.join({ id }), "BAD_REQUEST", /your own/);
});

test("the wanted range is inclusive, binds Join, and leaves room to ask anyway", async ({
  world,
}) => {
  const [ana, below, edge] = await Promise.all([
    world.player(),
    world.player({ rating: 1099 }),
    world.player({ rating: 1100 }),
  ]);
  const { id } = await world.post(ana, { minRating: 1100, maxRating: 1300 });

  expect((await below.api.requests.list({})).items).toMatchObject([
    { id, eligibility: "out_of_range" },
  ]);
  await expectRefusal(below.api.requests.join({ id }), "OUT_OF_RANGE");
  await below.api.chats.open({ profileId: ana.id });
  await expect(edge.api.requests.join({ id })).resolves.toHaveProperty(
    "chatId",
  );
});

test("leaving reopens the request, unless the creator has three others or it has ended", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  const { id } = await world.post(ana);
  await ben.api.requests.join({ id });
  expect(await ben.api.requests.leave({ id })).toMatchObject({
    status: "open",
    joinedBy: null,
  });
  expect((await inboxOf(ana))[0].text).toMatch(/can't make your game/);

  await ben.api.requests.join({ id });
  const [later] = await Promise.all([1, 2, 3].map(() => world.post(ana)));
  expect(await ben.api.requests.leave({ id })).toMatchObject({
    status: "cancelled",
  });

  await ben.api.requests.join({ id: later.id });
  world.advance(DAY);
  expect(await ben.api.requests.leave({ id: later.id })).toMatchObject({
    status: "cancelled",
  });
});

test("a released player is told, and cannot join again", async ({ world }) => {
  const [ana, ben, cem] = await world.players(3);
  const { id } = await world.post(ana);
  await ben.api.requests.join({ id });

  await expectRefusal(ben.api.requests.release({ id }), "FORBIDDEN");
  expect(await ana.api.requests.release({ id })).toMatchObject({
    status: "open",
  });

  expect((await inboxOf(ben))[0].text).toMatch(/released you/);
  expect(idsOf(await ben.api.requests.list({}))).toEqual([]);
  await expectRefusal(ben.api.requests.join({ id }), "FORBIDDEN");
  await expect(cem.api.requests.join({ id })).resolves.toHaveProperty("chatId");
});

test("joins, leaves and cancellations that race leave a request and its game in step", async ({
  world,
}) => {
  const [ana, ben, cem] = await world.players(3);
  for (let round = 0; round < 15; round++) {
    const { id } = await world.post(ana);
    await ben.api.requests.join({ id });
    const { refused } = await race([
      ben.api.requests.leave({ id }),
      cem.api.requests.join({ id }),
      ana.api.requests.release({ id }),
      ana.api.requests.cancel({ id }),
    ]);
    expect(refused).not.toContain("INTERNAL_SERVER_ERROR");
  }
  expect(
    await world.sql("select from match_requests where status <> 'cancelled'"),
  ).toEqual([]);
  expect(await world.sql("select from games where status = 'on'")).toEqual([]);
});

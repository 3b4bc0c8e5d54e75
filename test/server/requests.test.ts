import { expect } from "vitest";

import { DAY, HOUR, MINUTE } from "@edgeball/rules/time";

import {
  expectRefusal,
  idsOf,
  inboxOf,
  race,
  test,
} from "../support/server-test";

test("of 16 requests posted at once by one player, three stand", async ({
  world,
}) => {
  const ana = await world.player();
  const { won, refused } = await race(
    Array.from({ length: 16 }, () => world.post(ana)),
  );

  expect(won).toHaveLength(3);
  expect(refused).toEqual(Array(13).fill("LIMIT_REACHED"));
});

test("expiry holds on read, before any job has run", async ({ world }) => {
  const [ana, ben] = await world.players(2);
  const early = await world.post(ana, world.window(HOUR));
  await world.post(ana, world.window(DAY));
  await world.post(ana, world.window(DAY));
  world.advance(2 * HOUR);

  expect(idsOf(await ben.api.requests.list({}))).not.toContain(early.id);
  expect(await ben.api.requests.get({ id: early.id })).toMatchObject({
    status: "expired",
  });
  await expectRefusal(
    ben.api.requests.join({ id: early.id }),
    "CONFLICT",
    /ended/,
  );
  await expect(world.post(ana)).resolves.toMatchObject({ status: "open" });

  await world.runJobs();
  expect(
    await world.sql("select id from match_requests where status = 'expired'"),
  ).toEqual([{ id: early.id }]);
});

test("refuses a request that breaks a rule, and says which", async ({
  world,
}) => {
  const ana = await world.player();
  for (const [fields, message] of [
    [world.window(-MINUTE), /in the future/],
    [world.window(14 * DAY + MINUTE), /14 days/],
    [world.window(HOUR, 29 * MINUTE), /30 minutes to 4 hours/],
    [world.window(HOUR, 4 * HOUR + MINUTE), /30 minutes to 4 hours/],
    [{ minRating: 1300, maxRating: 1200 }, /lowest rating/],
    [{ note: "x".repeat(201) }, /200 characters/],
  ]) {
    await expectRefusal(world.post(ana, fields), "BAD_REQUEST", message);
  }
  await expect(
    world.post(ana, {
      ...world.window(14 * DAY, 4 * HOUR),
      note: "🏓".repeat(200),
    }),
  ).resolves.toHaveProperty("id");
});

test("a player may post at their own pending table only", async ({ world }) => {
  const [ana, ben] = await world.players(2);
  const pending = await world.table({ status: "pending", createdBy: ana.id });
  const hidden = await world.table({ status: "hidden" });

  await world.post(ana, { locationId: pending.id });

  expect((await ben.api.requests.list({})).items).toMatchObject([
    { location: { status: "pending" } },
  ]);
  await expect(
    ben.api.locations.get({ id: pending.id }),
  ).resolves.toMatchObject({ name: pending.name });
  await expectRefusal(world.post(ben, { locationId: pending.id }), "NOT_FOUND");
  await expectRefusal(world.post(ana, { locationId: hidden.id }), "NOT_FOUND");
});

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

test("the creator alone edits while it is open, and cancels at any time", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  const { id, locationId, startsAt, endsAt } = await world.post(
    ana,
    world.window(MINUTE),
  );
  const edit = {
    id,
    locationId,
    startsAt,
    endsAt,
    type: "casual",
    note: " Already here ",
  };
  world.advance(10 * MINUTE);

  await expectRefusal(ben.api.requests.update(edit), "FORBIDDEN");
  await expectRefusal(ben.api.requests.cancel({ id }), "FORBIDDEN");
  expect(await ana.api.requests.update(edit)).toMatchObject({
    type: "casual",
    note: "Already here",
  });

  await ben.api.requests.join({ id });
  await expectRefusal(ana.api.requests.update(edit), "CONFLICT");
  expect(await ana.api.requests.cancel({ id })).toMatchObject({
    status: "cancelled",
  });
  expect((await ben.api.games.agenda()).games).toEqual([]);
  expect((await inboxOf(ben))[0].text).toMatch(/called off/);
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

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

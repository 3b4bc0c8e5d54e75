import { expect } from "vitest";

import { DAY, HOUR } from "@edgeball/rules/time";

import { inboxOf, test } from "../support/server-test";

const count = async (world, table) =>
  (await world.sql(`select from ${table}`)).length;

test("clears the sessions, codes and rates that have expired, and no others", async ({
  world,
}) => {
  await world.player();
  await world.client().auth.sendCode({ email: "old@example.com" });
  await world.sql(
    "update auth_sessions set expires_at = now() - interval '1 second'",
  );
  await world.sql(
    "update auth_verifications set expires_at = now() - interval '25 hours'",
  );
  await world.sql("update rate_limits set expire = $1", Date.now() - 1);
  const current = await world.player();
  const email = "new@example.com";
  await world.client().auth.sendCode({ email });

  await world.runJobs();

  expect(await count(world, "auth_sessions")).toBe(1);
  expect(await count(world, "auth_verifications")).toBe(1);
  expect(await count(world, "rate_limits")).toBe(2);
  await current.api.me.get();
  await world
    .client()
    .auth.verifyCode({ email, code: world.mailbox.latestCode(email) });
});

test("clears a backlog of several batches in one run", async ({ world }) => {
  await world.sql(`insert into spent_identity_tokens (digest, expires_at)
    select n, now() - interval '2 hours' * sign(n) from generate_series(0, 4500) n`);
  await world.runJobs();
  expect(await world.sql("select digest from spent_identity_tokens")).toEqual([
    { digest: "0" },
  ]);
});

test("remembers an answer for a day", async ({ world }) => {
  const [ana, ben] = await world.players(2);
  await ana.api.chats.open(
    { profileId: ben.id },
    { context: { idempotencyKey: "once" } },
  );

  world.advance(23 * HOUR);
  await world.runJobs();
  expect(await count(world, "remembered_answers")).toBe(1);

  world.advance(2 * HOUR);
  await world.runJobs();
  expect(await count(world, "remembered_answers")).toBe(0);
});

test("keeps news for 90 days, and a question until it is answered", async ({
  world,
}) => {
  const [ana, ben, cem] = await world.players(3);
  await world.befriend(ana, ben);
  await cem.api.friends.add({ profileId: ana.id });
  const actors = async () => (await inboxOf(ana)).map(({ actor }) => actor.id);

  world.advance(89 * DAY);
  await world.runJobs();
  expect(await actors()).toEqual([cem.id, ben.id]);

  world.advance(2 * DAY);
  await world.runJobs();
  expect(await actors()).toEqual([cem.id]);
});

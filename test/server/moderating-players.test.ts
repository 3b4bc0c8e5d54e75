import { expect } from "vitest";

import { clearSuspendedPlayers } from "@edgeball/api/services/moderation/players";
import { signInAs } from "@edgeball/dev-server/test-logins";
import { HOUR } from "@edgeball/rules/time";

import { aModerator, report } from "../support/moderators";
import {
  allPages,
  expectRefusal,
  idsOf,
  inboxOf,
  race,
  test,
} from "../support/server-test";

const suspend = ({ api }, { id }) =>
  api.moderation.suspendPlayer({ id, reason: "Spam." });

test("reports are grouped by player, and only those that were seen are resolved", async ({
  world,
}) => {
  const { moderation } = (await aModerator(world)).api;
  const [ana, ben, cleo] = await world.players(3);
  const request = await world.post(ana, { note: "No losers" });
  await report(ben, ana, "Rude", { requestId: request.id });
  await report(ana, cleo, "Did not show up");
  await report(ben, ana, "Spam");

  expect(await moderation.counts()).toMatchObject({ reportedPlayers: 2 });
  expect(
    await allPages(moderation.reportedPlayers, { limit: 1 }),
  ).toMatchObject([
    { id: ana.id, reportCount: 2, firstReason: "Rude" },
    { id: cleo.id, reportCount: 1 },
  ]);
  const seen = await moderation.player({ id: ana.id });
  expect(seen).toMatchObject({
    reporterCount: 1,
    reports: [{ excerpt: null }, { excerpt: "No losers" }],
  });

  await report(cleo, ana, "False results");
  await moderation.resolveReports({ ids: seen.reports.map(({ id }) => id) });
  expect((await moderation.reportedPlayers({})).items).toMatchObject([
    { id: cleo.id },
    { id: ana.id, reportCount: 1, firstReason: "False results" },
  ]);
  expect((await moderation.player({ id: ana.id })).history).toMatchObject([
    { action: "resolve_reports", moderatorName: "Mod Meyer" },
  ]);
});

test("a moderator neither sees nor resolves reports about them, and can't be suspended", async ({
  world,
}) => {
  const [accused, other] = [await aModerator(world), await aModerator(world)];
  const { moderation } = accused.api;
  const request = await world.post(accused);
  const { id } = await report(await world.player(), accused, "Rude");

  expect(await moderation.counts()).toMatchObject({ reportedPlayers: 0 });
  expect(idsOf(await moderation.reportedPlayers({}))).toEqual([]);
  await expectRefusal(moderation.player({ id: accused.id }), "NOT_FOUND");
  await moderation.resolveReports({ ids: [id] });
  await expectRefusal(suspend(other, accused), "CONFLICT", /revoke/);

  expect(idsOf(await other.api.moderation.reportedPlayers({}))).toEqual([
    accused.id,
  ]);
  expect(idsOf(await other.api.requests.list({}))).toEqual([request.id]);
});

test("a suspended player is signed out on every process and told why, until restored", async ({
  world,
}) => {
  const mod = await aModerator(world);
  const ana = await world.player({ displayName: "Ana Möller" });
  await world.sql(
    "update profiles set rated_matches = 3 where id = $1",
    ana.id,
  );
  await ana.api.notifications.registerDevice({
    token: "phone",
    platform: "ios",
  });
  const ranked = async () =>
    idsOf(await mod.api.rankings.list({ scope: "city" }));
  const socket = await world.socket(ana.token, await world.anotherServer());

  await suspend(mod, ana);

  await expect.poll(() => socket.connected).toBe(false);
  await expectRefusal(ana.api.me.get(), "SUSPENDED", /Spam\.$/);
  await expectRefusal(signInAs(world.ctx, ana.email), "SUSPENDED", /Spam\.$/);
  expect(await ranked()).toEqual([]);
  expect(await world.sql("table device_tokens")).toEqual([]);
  expect(
    idsOf(await mod.api.moderation.suspendedPlayers({ q: "moller" })),
  ).toEqual([ana.id]);

  await mod.api.moderation.restorePlayer({ id: ana.id });

  await expectRefusal(ana.api.me.get(), "UNAUTHORIZED");
  expect(await signInAs(world.ctx, ana.email)).toMatchObject({
    hasProfile: true,
  });
  expect(await ranked()).toEqual([ana.id]);
  expect(await allPages(mod.api.moderation.log, { limit: 1 })).toMatchObject([
    { action: "restore_player", targetName: "Ana Möller" },
    { action: "suspend_player" },
    { action: "grant_role" },
  ]);
  expect(JSON.stringify(await world.sql("table moderation_log"))).not.toMatch(
    /Ana|Meyer|Spam/,
  );
});

test("a suspension ends the player's requests, games, proposals and alert", async ({
  world,
}) => {
  const mod = await aModerator(world);
  const [ana, ben, cleo] = await world.players(3);
  await world.post(ana);
  const { chatId } = await ben.api.requests.join({
    id: (await world.post(ana)).id,
  });
  const cleos = await world.post(cleo);
  await ana.api.requests.join({ id: cleos.id });
  await world.sql(
    "insert into play_alerts (profile_id, lat, lng, radius_km, types) values ($1, 0, 0, 5, '{}')",
    ana.id,
  );
  await (
    await ana.socket()
  ).emitWithAck("match:propose", {
    chatId,
    locationId: cleos.locationId,
    ...world.window(9 * HOUR),
  });

  await suspend(mod, ana);

  expect(idsOf(await mod.api.requests.list({}))).toEqual([cleos.id]);
  expect(await world.sql("select status from games")).toEqual(
    Array(3).fill({ status: "cancelled" }),
  );
  expect(await world.sql("select is_on from play_alerts")).toEqual([
    { is_on: false },
  ]);
  const inbox = await inboxOf(ben);
  expect(inbox.filter(({ question }) => question)).toEqual([]);
  expect(inbox.map(({ text }) => text)).toContain(
    "called off your game at Böcklerpark.",
  );
});

test("suspensions that race with joins and posts never deadlock, and leave nothing on", async ({
  world,
}) => {
  const mod = await aModerator(world);
  const players = await world.players(6);
  const requests = await Promise.all(players.map((each) => world.post(each)));

  const { refused } = await race(
    players.flatMap((player, index) => [
      player.api.requests.join({ id: requests.at(index - 1).id }),
      suspend(mod, player),
      world.post(player, { locationId: requests[0].locationId }),
    ]),
  );
  await clearSuspendedPlayers(world.ctx);

  expect(
    refused.filter((code) => !["SUSPENDED", "CONFLICT"].includes(code)),
  ).toEqual([]);
  expect(idsOf(await mod.api.moderation.suspendedPlayers({}))).toHaveLength(6);
  expect(idsOf(await mod.api.requests.list({}))).toEqual([]);
  expect(await world.sql("select from games where status = 'on'")).toEqual([]);
});

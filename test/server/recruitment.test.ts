import { expect } from "vitest";

import { jobs } from "@edgeball/api";
import { DAY, HOUR } from "@edgeball/rules/time";

import { northOf } from "../support/places";
import { expectRefusal, idsOf, inboxOf, test } from "../support/server-test";
import { announce } from "../support/tournaments";

const appealsTo = async (player) =>
  (await inboxOf(player)).filter(({ kind }) => kind === "recruitment").length;

test("recruitment reaches a home at 24.9 km and not at 25.1, and skips those it should", async ({
  world,
}) => {
  const [organiser, near, far, entered, blocked, muted] =
    await world.players(6);
  const tooWeak = await world.player({ rating: 1199 });
  const table = await world.table();
  for (const [{ id }, km] of [
    [near, 24.9],
    [far, 25.1],
  ])
    await world.sql(
      "update profiles set home_lat = $2 where id = $1",
      id,
      northOf(table, km).lat,
    );
  await blocked.api.blocks.add({ profileId: organiser.id });
  await muted.api.me.update({ mutedKinds: ["recruitment"] });
  const fields = {
    recruit: true,
    locationId: table.id,
    minRating: 1200,
    maxRating: 1200,
  };
  const { id } = await announce(world, organiser, fields, [entered]);

  const pushes = [];
  const push = { send: async (to, { body }) => pushes.push([to, body]) };
  await jobs.recruitPlayers({ ...world.ctx, push }, id);

  expect(pushes).toEqual([
    [near.id, "“Canal Cup” at Böcklerpark is looking for players."],
  ]);
  const everyone = [near, far, organiser, entered, blocked, muted, tooWeak];
  expect(await Promise.all(everyone.map(appealsTo))).toEqual([
    1, 0, 0, 0, 0, 0, 0,
  ]);
});

test("five tournaments recruiting at once send a player three, and a week later there is room again", async ({
  world,
}) => {
  const [player, ...organisers] = await world.players(6);
  const five = await Promise.all(
    organisers.map((each) => announce(world, each, { recruit: true })),
  );

  await Promise.all(five.map(({ id }) => jobs.recruitPlayers(world.ctx, id)));
  expect(await appealsTo(player)).toBe(3);

  for (const [wait, total] of [
    [7 * DAY - HOUR, 3],
    [HOUR, 4],
  ]) {
    world.advance(wait);
    await announce(world, organisers[0], { recruit: true });
    await world.runJobs();
    expect(await appealsTo(player)).toBe(total);
  }
});

test("the switch works later, and however often it is turned a player hears once", async ({
  world,
}) => {
  const [organiser, player] = await world.players(2);
  const { id } = await announce(world, organiser);
  for (const [turns, total] of [
    [[true, false], 0],
    [[true], 1],
    [[false, true], 1],
  ]) {
    for (const recruit of turns)
      await organiser.api.tournaments.update({ id, recruit });
    await world.runJobs();
    expect(await appealsTo(player)).toBe(total);
  }
});

test("those recruited for a private tournament become its invitees", async ({
  world,
}) => {
  const [organiser, player] = await world.players(2);
  const { id } = await announce(world, organiser, {
    visibility: "private",
    recruit: true,
  });
  await expectRefusal(player.api.tournaments.get({ id }), "NOT_FOUND");

  await world.runJobs();

  expect(idsOf(await player.api.invites.received({}))).toEqual([id]);
  expect((await player.api.tournaments.join({ id })).myEntry).toBe("entered");
  expect(idsOf(await player.api.invites.received({}))).toEqual([]);
});

test.for(["start", "cancel"])(
  "to %s a private tournament closes its invitations, and its invitees still see it",
  async (act, { world }) => {
    const [organiser, invitee, ...entrants] = await world.players(6);
    const fields = { visibility: "private", recruit: true };
    const { id } = await announce(world, organiser, fields);
    const other = await announce(world, organiser, fields);
    await world.runJobs();
    for (const { api } of entrants) await api.tournaments.join({ id });

    world.advance(2 * HOUR);
    await organiser.api.tournaments[act]({ id });
    await world.runJobs();

    expect(idsOf(await invitee.api.invites.received({}))).toEqual([other.id]);
    expect(await invitee.api.tournaments.get({ id })).toMatchObject({ id });
  },
);

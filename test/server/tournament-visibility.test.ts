import { expect } from "vitest";

import { DAY, HOUR } from "@edgeball/rules/time";

import { KREUZBERG, northOf } from "../support/places";
import {
  expectRefusal,
  idsOf,
  inboxTextsOf,
  test,
} from "../support/server-test";
import { announce, scheduleIn, underWay } from "../support/tournaments";

test("nearby lists others' public tournaments within 25 km, and mine lists my own", async ({
  world,
}) => {
  const [me, other, blocked] = await world.players(3);
  const at = async (km) => ({
    locationId: (await world.table(northOf(KREUZBERG, km))).id,
  });
  const later = await announce(world, other, {
    ...(await at(24.9)),
    ...scheduleIn(world, 48),
  });
  const sooner = await announce(world, other);
  const far = await announce(world, other, await at(25.1));
  const entered = await announce(world, other, scheduleIn(world, 9), [me]);
  const cancelled = await announce(world, other, {}, [me]);
  const own = await announce(world, me);
  await announce(world, blocked);
  await blocked.api.blocks.add({ profileId: me.id });
  await other.api.tournaments.cancel({ id: cancelled.id });
  const { nearby, mine } = me.api.tournaments;

  expect(idsOf(await nearby({}))).toEqual([sooner.id, later.id]);
  expect(idsOf(await nearby(northOf(KREUZBERG, 50)))).toEqual([far.id]);
  expect(idsOf(await mine({}))).toEqual([own.id, entered.id, cancelled.id]);
  expect(await inboxTextsOf(me)).toEqual(["“Canal Cup” is cancelled."]);
  world.advance(DAY + 2 * HOUR);
  expect(idsOf(await nearby({}))).toEqual([later.id]);
});

test("a private tournament is absent from every list, detail and socket event of an outsider", async ({
  world,
}) => {
  const [organiser, outsider, ...guests] = await world.players(5);
  const socket = await outsider.socket();
  const {
    id,
    chatId,
    inviteCode: code,
  } = await announce(world, organiser, {
    visibility: "private",
    format: "round_robin",
  });
  expect(await socket.emitWithAck("tournament:watch", { id })).toMatchObject({
    error: { code: "NOT_FOUND" },
  });
  const { api } = outsider;
  await expectRefusal(api.tournaments.join({ id }), "NOT_FOUND");
  await expectRefusal(
    api.invites.guestList({ kind: "tournament", id }),
    "NOT_FOUND",
  );

  for (const guest of guests) await guest.api.invites.join({ code });
  expect((await guests[0].api.tournaments.get({ id })).inviteCode).toBeNull();
  world.advance(2 * HOUR);
  await organiser.api.tournaments.start({ id });
  const input = {
    id,
    round: 1,
    slot: 0,
    games: [
      { a: 11, b: 1 },
      { a: 11, b: 1 },
    ],
  };
  const { matchId } = await organiser.api.tournaments.score(input);

  for (const verb of [
    "get",
    "leave",
    "start",
    "cancel",
    "update",
    "postpone",
    "remove",
    "score",
    "accept",
    "walkover",
  ])
    await expectRefusal(
      api.tournaments[verb]({
        ...input,
        ...scheduleIn(world, 9),
        profileId: outsider.id,
        winnerId: null,
      }),
      "NOT_FOUND",
      /^This tournament is not available/,
    );
  await expectRefusal(api.matches.get({ id: matchId }), "NOT_FOUND");
  await expectRefusal(api.chats.get({ id: chatId }), "NOT_FOUND");
  for (const list of [
    api.tournaments.nearby,
    api.tournaments.mine,
    api.invites.received,
  ])
    expect(idsOf(await list({}))).toEqual([]);
  await socket.heard("stale");
  expect(socket.events).toEqual([]);
});

test("an invited friend sees a private tournament, and enters by accepting", async ({
  world,
}) => {
  const [organiser, friend] = await world.players(2);
  await world.befriend(organiser, friend);
  const { id } = await announce(world, organiser, { visibility: "private" });
  await organiser.api.invites.send({
    kind: "tournament",
    id,
    profileIds: [friend.id],
  });

  expect((await friend.api.tournaments.get({ id })).myEntry).toBeNull();
  expect(
    await friend.api.invites.accept({ kind: "tournament", id }),
  ).toMatchObject({
    isIn: true,
    playerCount: 1,
    description: "Knockout, best of 3",
  });
});

test("an onlooker hears of a public tournament's changes while watching it", async ({
  world,
}) => {
  const { id, enter } = await underWay(world, 4);
  const socket = await (await world.player()).socket();
  await socket.emitWithAck("tournament:watch", { id });
  await enter(1, 4);
  await expect.poll(() => socket.heard("stale")).toHaveLength(1);
  await socket.emitWithAck("tournament:unwatch", { id });
  await enter(2, 3);
  expect(await socket.heard("stale")).toEqual([{ resources: ["tournaments"] }]);
});

import { expect } from "vitest";

import { selectViewer } from "@edgeball/api/repositories/sessions";
import {
  leaveAllTournaments,
  warnOrganisersAt,
} from "@edgeball/api/services/tournaments/departures";
import { DAY, HOUR } from "@edgeball/rules/time";

import { KREUZBERG, northOf } from "../support/places";
import {
  expectRefusal,
  idsOf,
  inboxOf,
  race,
  test,
} from "../support/server-test";
import { announce, scheduleIn, underWay } from "../support/tournaments";

const textsOf = async (player) =>
  (await inboxOf(player)).map(({ text }) => text);

test("of 16 players racing for the last place, one gets it", async ({
  world,
}) => {
  const [organiser, ...players] = await world.players(20);
  const { id } = await announce(
    world,
    organiser,
    { maxPlayers: 4 },
    players.slice(0, 3),
  );

  const { won, refused } = await race(
    players.slice(3).map(({ api }) => api.tournaments.join({ id })),
  );

  expect(won).toMatchObject([
    { status: "full", entrantCount: 4, myEntry: "entered" },
  ]);
  expect(refused).toEqual(Array(15).fill("FULL"));
  expect(await organiser.api.tournaments.get({ id })).toMatchObject({
    myEntry: null,
    entrants: { length: 4 },
  });
});

test("leaving reopens it only before the deadline, and postponing opens it again", async ({
  world,
}) => {
  const [organiser, late, ...four] = await world.players(6);
  const { id } = await announce(world, organiser, { maxPlayers: 4 }, four);
  const { tournaments } = four[0].api;

  expect((await tournaments.join({ id })).entrantCount).toBe(4);
  expect((await tournaments.leave({ id })).status).toBe("open");
  expect((await tournaments.join({ id })).entrants.at(-1).id).toBe(four[0].id);
  world.advance(HOUR);
  expect((await tournaments.leave({ id })).status).toBe("full");
  await expectRefusal(late.api.tournaments.join({ id }), "CONFLICT", /closed/);

  const schedule = scheduleIn(world, 24);
  expect(
    (await organiser.api.tournaments.postpone({ id, ...schedule })).status,
  ).toBe("open");
  expect(await inboxOf(four[1])).toMatchObject([
    { text: "“Canal Cup” is postponed.", eventAt: schedule.startsAt },
  ]);
  await expectRefusal(
    organiser.api.tournaments.postpone({ id, ...scheduleIn(world, 5) }),
    "BAD_REQUEST",
    /later/,
  );
  expect((await late.api.tournaments.join({ id })).status).toBe("full");
});

test("a bad form is refused with its cause", async ({ world }) => {
  const organiser = await world.player();
  for (const [fields, cause] of [
    [{ name: "  " }, /name/],
    [{ maxPlayers: 3 }, /4 to 64/],
    [{ maxPlayers: 65 }, /4 to 64/],
    [{ bestOf: 7 }, /best of/],
    [{ minRating: 1300, maxRating: 1200 }, /lowest/],
    [scheduleIn(world, 0.5), /deadline must be in the future/],
    [{ entryDeadline: scheduleIn(world, 3).startsAt }, /close by the start/],
  ])
    await expectRefusal(
      announce(world, organiser, fields),
      "BAD_REQUEST",
      cause,
    );
  const hidden = await world.table({ status: "hidden" });
  await expectRefusal(
    announce(world, organiser, { locationId: hidden.id }),
    "NOT_FOUND",
  );
});

test("the range binds entry, a removed player cannot return, and the chat follows", async ({
  world,
}) => {
  const [organiser, player] = await world.players(2);
  const strong = await world.player({ rating: 1201 });
  const {
    id,
    chatId,
    inviteCode: code,
  } = await announce(world, organiser, { maxRating: 1200 }, [player]);
  await expectRefusal(strong.api.tournaments.join({ id }), "OUT_OF_RANGE");
  expect(await strong.api.tournaments.get({ id })).toMatchObject({
    chatId: null,
    inviteCode: null,
  });
  expect((await player.api.chats.get({ id: chatId })).name).toBe("Canal Cup");

  for (const verb of ["start", "cancel", "postpone", "update", "remove"])
    await expectRefusal(
      player.api.tournaments[verb]({
        id,
        profileId: player.id,
        ...scheduleIn(world, 9),
      }),
      "FORBIDDEN",
    );
  await organiser.api.tournaments.remove({ id, profileId: player.id });

  await expectRefusal(
    player.api.tournaments.join({ id }),
    "FORBIDDEN",
    /removed/,
  );
  await expectRefusal(
    player.api.invites.join({ code }),
    "FORBIDDEN",
    /removed/,
  );
  await expectRefusal(player.api.chats.get({ id: chatId }), "NOT_FOUND");
  expect(await textsOf(player)).toEqual([
    "The organiser removed you from “Canal Cup”.",
  ]);
});

test("seeds follow rating and then entry, and freeze at the start", async ({
  world,
}) => {
  const [organiser, first, second, third] = await world.players(4);
  const best = await world.player({ rating: 1500 });
  const { id } = await announce(world, organiser, {}, [first, second, third]);
  const start = () => organiser.api.tournaments.start({ id });
  await expectRefusal(start(), "CONFLICT", /needs 4/);
  await best.api.tournaments.join({ id });
  await expectRefusal(start(), "CONFLICT", /start time/);
  world.advance(2 * HOUR);

  expect((await race([start(), start()])).refused).toEqual(["CONFLICT"]);
  await world.sql("update profiles set rating = 2000 where id = $1", third.id);

  expect((await first.api.tournaments.get({ id })).entrants).toMatchObject(
    [best, first, second, third].map((player, index) => ({
      id: player.id,
      seed: index + 1,
    })),
  );
  expect(await inboxOf(best)).toMatchObject([
    {
      actor: { id: third.id },
      text: "is your next opponent in “Canal Cup” (semi-final).",
      target: { type: "tournament", id },
    },
  ]);
});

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
  expect(await textsOf(me)).toEqual(["“Canal Cup” is cancelled."]);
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
  expect(await textsOf(seed(3))).toContain(
    "You now organise “Handed”, since its organiser has left.",
  );
  expect(
    await world.sql(
      "select from chat_members where profile_id = $1",
      leaver.id,
    ),
  ).toEqual([]);
});

test("organisers at a hidden table are told, and can move", async ({
  world,
}) => {
  const [organiser, former, entrant] = await world.players(3);
  const { id, locationId } = await announce(world, organiser, {}, [entrant]);
  await former.api.tournaments.cancel({
    id: (await announce(world, former, { locationId })).id,
  });

  await warnOrganisersAt(world.ctx, locationId);
  await organiser.api.tournaments.update({
    id,
    locationId: (await world.table({ name: "Mauerpark" })).id,
  });

  expect(await textsOf(organiser)).toEqual([
    "The table for “Canal Cup” was taken off the map. Choose another.",
  ]);
  expect(await textsOf(former)).toEqual([]);
  expect(await textsOf(entrant)).toEqual([
    "“Canal Cup” has moved to Mauerpark.",
  ]);
});

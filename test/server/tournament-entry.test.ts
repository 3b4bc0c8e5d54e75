import { expect } from "vitest";

import { HOUR } from "@edgeball/rules/time";

import {
  expectRefusal,
  inboxOf,
  inboxTextsOf,
  race,
  test,
} from "../support/server-test";
import { announce, scheduleIn } from "../support/tournaments";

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
  expect(await inboxTextsOf(player)).toEqual([
    "The organiser removed you from “Canal Cup”.",
  ]);
});

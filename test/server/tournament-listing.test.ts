import { expect } from "vitest";

import { aModerator } from "../support/moderators";
import { KREUZBERG, northOf } from "../support/places";
import {
  expectRefusal,
  idsOf,
  inboxOf,
  inboxTextsOf,
  test,
} from "../support/server-test";
import { announce, scheduleIn, underWay } from "../support/tournaments";

test("a tournament is listed where its table is now", async ({ world }) => {
  const [me, organiser] = await world.players(2);
  const away = northOf(KREUZBERG, 60);
  const { id } = await announce(world, organiser);
  const listed = async () => ({
    here: idsOf(await me.api.tournaments.nearby({})),
    away: idsOf(await me.api.tournaments.nearby(away)),
  });

  const { id: locationId } = await world.table(away);
  await organiser.api.tournaments.update({ id, locationId });
  expect(await listed()).toEqual({ here: [], away: [id] });

  await world.sql(`update locations set lat = ${KREUZBERG.lat}`);
  expect(await listed()).toEqual({ here: [id], away: [] });
});

test("a suspended organiser's tournament is closed to newcomers until they are restored", async ({
  world,
}) => {
  const [me, entrant, organiser] = await world.players(3);
  const { moderation } = (await aModerator(world)).api;
  const { id, inviteCode: code } = await announce(
    world,
    organiser,
    { recruit: true },
    [entrant],
  );

  await moderation.suspendPlayer({ id: organiser.id, reason: "Abuse." });
  await world.runJobs();
  expect(await inboxOf(me)).toEqual([]);
  expect(idsOf(await me.api.tournaments.nearby({}))).toEqual([]);
  await expectRefusal(me.api.tournaments.join({ id }), "NOT_FOUND");
  await expectRefusal(me.api.invites.join({ code }), "UNAVAILABLE");
  expect(await entrant.api.tournaments.leave({ id })).toMatchObject({
    entrantCount: 0,
  });

  await moderation.restorePlayer({ id: organiser.id });
  expect(idsOf(await me.api.tournaments.nearby({}))).toEqual([id]);
});

test("entrants hear that a suspended organiser is away, and when they are back", async ({
  world,
}) => {
  const { moderation } = (await aModerator(world)).api;
  const { organiser, seed } = await underWay(world, 4);
  const waiting = await world.player();
  await announce(world, organiser, { name: "Next Cup" }, [waiting]);

  await moderation.suspendPlayer({ id: organiser.id, reason: "Abuse." });
  await moderation.suspendPlayer({ id: organiser.id, reason: "Abuse." });
  await moderation.restorePlayer({ id: organiser.id });

  expect(await inboxTextsOf(waiting)).toEqual([
    "The organiser of “Next Cup” is back.",
    "The organiser of “Next Cup” is unavailable. It can't start until they are back.",
  ]);
  expect(await inboxTextsOf(seed(1))).toContain(
    "The organiser of “Canal Cup” is unavailable. Results still count, but walkovers must wait.",
  );
});

test("nearby tournaments come page by page, soonest first", async ({
  world,
}) => {
  const [me, organiser] = await world.players(2);
  const [third, first, second] = await Promise.all(
    [9, 3, 6].map((hours) =>
      announce(world, organiser, scheduleIn(world, hours)),
    ),
  );

  const page = await me.api.tournaments.nearby({ limit: 2 });
  expect(idsOf(page)).toEqual([first.id, second.id]);
  expect(
    idsOf(await me.api.tournaments.nearby({ cursor: page.nextCursor })),
  ).toEqual([third.id]);
});

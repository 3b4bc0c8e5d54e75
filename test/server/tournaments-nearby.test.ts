import { expect } from "vitest";

import { KREUZBERG, northOf } from "../support/places";
import { idsOf, test } from "../support/server-test";
import { announce, scheduleIn } from "../support/tournaments";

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

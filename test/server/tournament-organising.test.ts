import { expect } from "vitest";

import { warnOrganisersAt } from "@edgeball/api/services/tournaments/departures";
import { HOUR } from "@edgeball/rules/time";

import {
  expectRefusal,
  inboxOf,
  inboxTextsOf,
  race,
  test,
} from "../support/server-test";
import { announce, scheduleIn } from "../support/tournaments";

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

  expect(await inboxTextsOf(organiser)).toEqual([
    "The table for “Canal Cup” was taken off the map. Choose another.",
  ]);
  expect(await inboxTextsOf(former)).toEqual([]);
  expect(await inboxTextsOf(entrant)).toEqual([
    "“Canal Cup” has moved to Mauerpark.",
  ]);
});

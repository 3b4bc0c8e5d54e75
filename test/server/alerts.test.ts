import { expect } from "vitest";

import { jobs } from "@edgeball/api";
import { DAY } from "@edgeball/rules/time";

import { KREUZBERG, MUNICH, northOf } from "../support/places";
import { inboxOf, test } from "../support/server-test";

test("an alert is off until chosen, and keeps its filters around home", async ({
  world,
}) => {
  const [ana, ben, silent] = await world.players(3);
  const strong = await world.player({ rating: 1600 });
  await ben.api.alerts.set({ radiusKm: 2, types: ["match"], maxRating: 1300 });

  const wanted = await world.post(ana);
  await world.post(ana, { type: "casual" });
  await world.post(ana, {
    locationId: (await world.table(northOf(KREUZBERG, 2.1))).id,
  });
  await world.post(strong);
  await world.post(ben);
  await world.runJobs();

  expect(await inboxOf(ben)).toMatchObject([
    {
      kind: "alerts",
      text: "wants a match at Böcklerpark.",
      target: { type: "request", id: wanted.id },
    },
  ]);
  expect(await inboxOf(silent)).toEqual([]);

  await ben.api.me.update({ homePlaceId: MUNICH.id });
  await world.post(silent);
  await world.runJobs();
  expect(await inboxOf(ben)).toHaveLength(1);
});

test("turning the alert on also turns its kind back on", async ({ world }) => {
  const [ana, ben] = await world.players(2);
  await ben.api.me.update({ mutedKinds: ["alerts", "games"] });

  await ben.api.alerts.set({ radiusKm: 5 });
  await world.post(ana);
  await world.runJobs();

  expect(await inboxOf(ben)).toMatchObject([{ kind: "alerts" }]);
  expect(await ben.api.me.get()).toMatchObject({ mutedKinds: ["games"] });
});

test("an alert sends at most three a day, even when it is toggled", async ({
  world,
}) => {
  const [ben, ...posters] = await world.players(7);
  await ben.api.alerts.set({ radiusKm: 5 });
  const requests = await Promise.all(
    posters.map((poster) => world.post(poster)),
  );
  await Promise.all(requests.map(({ id }) => jobs.sendAlerts(world.ctx, id)));
  expect(await inboxOf(ben)).toHaveLength(3);

  expect(await ben.api.alerts.remove()).toEqual({ alert: null });
  await ben.api.alerts.set({ radiusKm: 10 });
  await world.runJobs();
  expect(await inboxOf(ben)).toHaveLength(3);

  world.advance(DAY);
  await world.post(posters[0]);
  await world.runJobs();
  expect(await inboxOf(ben)).toHaveLength(4);
});

import { expect } from "vitest";

import { seededRandom } from "@edgeball/dev-server/random";
import { RADII_KM, REQUEST_TYPES } from "@edgeball/rules/requests";
import { DAY, HOUR } from "@edgeball/rules/time";

import { KREUZBERG, MUNICH, northOf } from "../support/places";
import { allPages, idsOf, test } from "../support/server-test";

/** By the chord between two points, so that it shares no formula with the server. */
function kmBetween(a, b) {
  const onSphere = ({ lat, lng }) => {
    const [phi, lambda] = [lat, lng].map(
      (degrees) => (degrees * Math.PI) / 180,
    );
    return [
      Math.cos(phi) * Math.cos(lambda),
      Math.cos(phi) * Math.sin(lambda),
      Math.sin(phi),
    ];
  };
  const [p, q] = [a, b].map(onSphere);
  return (
    2 *
    6371.0088 *
    Math.asin(Math.hypot(...p.map((value, axis) => value - q[axis])) / 2)
  );
}

const CENTRES = {
  Berlin: KREUZBERG,
  "70°N": { lat: 70, lng: 23 },
  "180°": { lat: -16.8, lng: 179.99 },
};

test.for(Object.keys(CENTRES))(
  "the list and its counts equal a brute-force filter at %s",
  async (name, { world }) => {
    const random = seededRandom(name.length);
    const centre = CENTRES[name];
    const scatter = (degrees) => ({
      lat: centre.lat + (random.fraction() - 0.5) * degrees,
      lng:
        ((centre.lng +
          ((random.fraction() - 0.5) * degrees) /
            Math.cos((centre.lat * Math.PI) / 180) +
          540) %
          360) -
        180,
    });

    const viewer = await world.player();
    await world.post(viewer, {
      locationId: (await world.table(scatter(0))).id,
      ...world.window(DAY),
    });
    const starts = [1, 5, 6, 30].map((hours) => world.window(hours * HOUR));
    const visible = [];
    for (const creator of await world.players(40)) {
      const [isFriend, friendsOnly, isBlocked] = [0.3, 0.3, 0.15].map(
        (share) => random.fraction() < share,
      );
      const rating = random.int(9, 15) * 100;
      for (let count = 0; count < 3; count++) {
        const table = await world.table(scatter(random.pick([0.05, 0.2, 0.6])));
        const window = random.pick(starts);
        const request = await world.post(creator, {
          locationId: table.id,
          type: random.pick(REQUEST_TYPES),
          ...window,
        });
        const isCancelled = random.fraction() < 0.1;
        if (isCancelled) await creator.api.requests.cancel({ id: request.id });
        if (
          !isCancelled &&
          window !== starts[0] &&
          !isBlocked &&
          (isFriend || !friendsOnly)
        )
          visible.push({ ...request, rating });
      }
      // After posting, so that the copies on the requests have to follow.
      await world.sql(
        "update profiles set rating = $2 where id = $1",
        creator.id,
        rating,
      );
      if (friendsOnly)
        await creator.api.me.update({ contactPref: "friends_only" });
      if (isFriend) await world.befriend(viewer, creator);
      const [blocker, blocked] = random.pick([
        [viewer, creator],
        [creator, viewer],
      ]);
      if (isBlocked) await blocker.api.blocks.add({ profileId: blocked.id });
    }
    world.advance(3 * HOUR);

    let listed = 0;
    for (let round = 0; round < 24; round++) {
      const origin = scatter(0.05);
      const filters = {
        types: REQUEST_TYPES.filter(() => random.fraction() < 0.5),
        ...random.pick([
          {},
          { minRating: 1100, maxRating: 1300 },
          { minRating: 1200 },
        ]),
      };
      const [radiusKm, sort] = [
        random.pick(RADII_KM),
        random.pick(["soonest", "nearest"]),
      ];
      const km = (request) => kmBetween(origin, request.location);
      const within = (radius) =>
        visible.filter((request) => km(request) <= radius);
      const passes = ({ type, rating }) =>
        (filters.types.length === 0 || filters.types.includes(type)) &&
        rating >= (filters.minRating ?? 0) &&
        rating <= (filters.maxRating ?? 9999);
      const order =
        sort === "nearest"
          ? (a, b) => km(a) - km(b)
          : (a, b) => (a.startsAt + a.id < b.startsAt + b.id ? -1 : 1);

      const items = await allPages(viewer.api.requests.list, {
        ...origin,
        ...filters,
        radiusKm,
        sort,
        limit: 7,
      });

      expect(items.map(({ id, distanceKm }) => [id, distanceKm])).toEqual(
        within(radiusKm)
          .filter(passes)
          .sort(order)
          .map((request) => [request.id, Math.round(km(request) * 2) / 2]),
      );
      expect(
        (await viewer.api.requests.counts({ ...origin, ...filters })).radii,
      ).toEqual(
        RADII_KM.map((radius) => ({
          radiusKm: radius,
          matching: within(radius).filter(passes).length,
          unfiltered: within(radius).length,
        })),
      );
      listed += items.length;
    }
    expect(listed).toBeGreaterThan(100);
  },
);

test("filters on the true distance from home, and shows the rounded one", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  for (const km of [0.2, 1.9, 2.1])
    await world.post(ana, {
      locationId: (await world.table(northOf(KREUZBERG, km))).id,
    });

  expect(
    (await ben.api.requests.list({ radiusKm: 2 })).items.map(
      ({ distanceKm }) => distanceKm,
    ),
  ).toEqual([0, 2]);
});

test("finds the requests that overlap a window", async ({ world }) => {
  const [ana, ben] = await world.players(2);
  const [, overlapping] = [
    await world.post(ana, world.window(HOUR)),
    await world.post(ana, world.window(3 * HOUR)),
    await world.post(ana, world.window(6 * HOUR)),
  ];
  const { startsAt: from, endsAt: until } = world.window(3.5 * HOUR);

  expect(idsOf(await ben.api.requests.list({ from, until }))).toEqual([
    overlapping.id,
  ]);
});

test("live changes reach only those who look at the area", async ({
  world,
}) => {
  const [ana, ben, cem] = await world.players(3);
  const [near, far, gone] = await Promise.all([
    ben.socket(),
    cem.socket(),
    cem.socket(),
  ]);
  await near.emitWithAck("play:watch", { ...KREUZBERG, radiusKm: 2 });
  await far.emitWithAck("play:watch", { ...KREUZBERG, radiusKm: 25 });
  await far.emitWithAck("play:watch", { ...MUNICH, radiusKm: 25 });
  await gone.emitWithAck("play:watch", { ...KREUZBERG, radiusKm: 5 });
  await gone.emitWithAck("play:unwatch");

  const request = await world.post(ana);
  await ana.api.requests.update({ ...request, note: "Edited" });
  await cem.api.requests.join({ id: request.id });
  await ana.api.requests.cancel({ id: request.id });

  expect(await near.heard("play:changed")).toEqual([{}, {}, {}, {}]);
  expect(await far.heard("play:changed")).toEqual([]);
  expect(await gone.heard("play:changed")).toEqual([]);
});

test("lists the requests at one table, however far it is", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  const spot = northOf(KREUZBERG, 40);
  const [{ id: locationId }, twin] = [
    await world.table(spot),
    await world.table(spot),
  ];
  const { id } = await world.post(ben, { locationId });
  await world.post(ben, { locationId: twin.id, ...world.window(HOUR) });
  await world.post(ben);

  for (const sort of ["soonest", "nearest"])
    expect(
      await ana.api.requests.list({ locationId, sort, limit: 1 }),
    ).toMatchObject({ items: [{ id, distanceKm: 40 }], nextCursor: null });
});

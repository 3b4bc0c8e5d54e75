import fc from "fast-check";
import { expect, test } from "vitest";

import { boxAround, distanceKm, shownDistanceKm } from "./geo";
import { cellAt, cellsAround } from "./grid";
import { RADII_KM } from "./requests";

const between = (min, max) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);

const neighbours = fc
  .tuple(
    between(-90, 90),
    between(-180, 180),
    between(-1, 1),
    between(-3, 3),
    fc.constantFrom(...RADII_KM),
  )
  .map(([lat, lng, north, east, radiusKm]) => ({
    radiusKm,
    centre: { lat, lng },
    point: {
      lat: Math.max(-90, Math.min(90, lat + (north * radiusKm) / 111)),
      lng: ((lng + (east * radiusKm) / 111 + 540) % 360) - 180,
    },
  }))
  .filter(
    ({ centre, point, radiusKm }) => distanceKm(centre, point) <= radiusKm,
  );

test("Berlin is 504 km from Munich", () => {
  expect(
    distanceKm({ lat: 52.52, lng: 13.405 }, { lat: 48.137, lng: 11.575 }),
  ).toBeCloseTo(504.3, 0);
});

test("distances are shown to half a kilometre", () => {
  expect([0.24, 0.25, 1.3, 1.76].map(shownDistanceKm)).toEqual([
    0, 0.5, 1.5, 2,
  ]);
});

test("the box holds every point within the radius", () => {
  fc.assert(
    fc.property(neighbours, ({ centre, point, radiusKm }) => {
      const { south, north, west, east } = boxAround(centre, radiusKm);
      const inSpan =
        west <= east
          ? point.lng >= west && point.lng <= east
          : point.lng >= west || point.lng <= east;
      expect(inSpan && point.lat >= south && point.lat <= north).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

test("a few cells hold every point within the radius", () => {
  fc.assert(
    fc.property(neighbours, ({ centre, point, radiusKm }) => {
      const cells = cellsAround(centre, radiusKm);
      expect(cells).toContain(cellAt(point, radiusKm));
      expect(cells.length).toBeLessThan(30);
    }),
    { numRuns: 2000 },
  );
});

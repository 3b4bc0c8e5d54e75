import fc from "fast-check";
import { expect, test } from "vitest";

import { distanceKm } from "./geo";
import { kmToOutline, type Outline } from "./outlines";

const square = (lat: number, half: number): Outline[number] => [
  [-half, lat - half],
  [half, lat - half],
  [half, lat + half],
  [-half, lat + half],
  [-half, lat - half],
];

const within = (max: number) => fc.double({ min: -max, max, noNaN: true });

test("the distance to a square is that to its nearest point", () => {
  const clamp = (degrees: number) => Math.max(-0.002, Math.min(0.002, degrees));
  fc.assert(
    fc.property(within(75), within(0.005), within(0.005), (lat, north, lng) => {
      const point = { lat: lat + north, lng };
      const nearest = { lat: lat + clamp(north), lng: clamp(lng) };
      expect(kmToOutline(point, [square(lat, 0.002)])).toBeCloseTo(
        distanceKm(point, nearest),
        4,
      );
    }),
  );
});

test("a hole is outside", () => {
  const withPond = [square(0, 0.01), square(0, 0.001)];
  expect(kmToOutline({ lat: 0, lng: 0 }, withPond)).toBeCloseTo(0.111, 3);
  expect(kmToOutline({ lat: 0, lng: 0.005 }, withPond)).toBe(0);
});

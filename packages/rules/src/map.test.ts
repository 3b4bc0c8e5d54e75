import fc from "fast-check";
import { expect, test } from "vitest";

import { blocksOver, boxInView, boxOfBlock, isInBox, MAX_MARKERS } from "./map";

const between = (min, max) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
const cameras = fc.record({
  lat: between(-84, 84),
  lng: between(-180, 180),
  zoom: between(0, 20),
});
const sizes = fc.record({
  width: between(200, 2000),
  height: between(200, 2000),
});

test("a view holds its own centre, and at most 300 squares cover all its corners", () => {
  fc.assert(
    fc.property(cameras, sizes, (camera, size) => {
      const box = boxInView(camera, size);
      const blocks = blocksOver(box);
      const squares = blocks.map(
        ({ left, right, top, bottom }) =>
          (right - left + 1) * (bottom - top + 1),
      );

      expect(isInBox(camera, box)).toBe(true);
      expect(squares.reduce((a, b) => a + b)).toBeLessThanOrEqual(MAX_MARKERS);
      for (const lat of [box.south, camera.lat, box.north])
        for (const lng of [box.west, camera.lng, box.east])
          expect(
            blocks.some((block) => isInBox({ lat, lng }, boxOfBlock(block))),
          ).toBe(true);
    }),
  );
});

test("a view across 180° holds both sides and not the rest of the world", () => {
  const box = boxInView(
    { lat: -17, lng: 179.9, zoom: 7 },
    { width: 390, height: 800 },
  );

  expect([179, -179, 0].map((lng) => isInBox({ lat: -17, lng }, box))).toEqual([
    true,
    true,
    false,
  ]);
  expect(blocksOver(box)).toHaveLength(2);
});

import fc from "fast-check";
import { expect, test } from "vitest";

import { MAX_MARKERS } from "./map";
import { clustersAmong, stripsAround } from "./markers";

const VIEW = { south: 0, north: 12, west: 0, east: 12 };

const grids = fc
  .uniqueArray(fc.tuple(fc.nat(143), fc.integer({ min: 1, max: 20 })), {
    selector: ([index]) => index,
    size: "large",
  })
  .map((cells) =>
    cells
      .sort(([a], [b]) => a - b)
      .map(([index, count]) => {
        const [x, y] = [index % 12, Math.floor(index / 12)];
        return { x, y, count, lat: y, lng: x };
      }),
  );

test("each square is a cluster or lies in one strip, and the markers suffice", () => {
  fc.assert(
    fc.property(grids, (squares) => {
      const clusters = clustersAmong(squares, VIEW);
      const strips = stripsAround(clusters, squares, 5);
      let markers = 0;
      for (const square of squares) {
        const { x, y, count } = square;
        const holding = strips.filter(
          ({ left, right, top }) => top === y && left <= x && x <= right,
        );
        expect(holding).toHaveLength(clusters.includes(square) ? 0 : 1);
        markers += clusters.includes(square) ? 1 : count;
      }
      expect(markers).toBeLessThanOrEqual(MAX_MARKERS);
    }),
  );
});

test("the squares nearest the middle open first", () => {
  const [far, near] = [0, 6].map((at) => ({
    x: at,
    y: at,
    lat: at,
    lng: at,
    count: 200,
  }));
  expect(clustersAmong([far, near], VIEW)).toEqual([far]);
});

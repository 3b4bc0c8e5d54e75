import { distanceKm, type Box, type Point } from "./geo";
import { MAX_MARKERS, type Block } from "./map";

/** A square that holds tables. Its position is the mean of theirs. */
export interface CountedSquare extends Point {
  x: number;
  y: number;
  count: number;
}

const middleOf = ({ south, north, west, east }: Box): Point => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2 + (west > east ? 180 : 0),
});

/** Each square takes a marker. The spare markers show squares table by table, from the middle outwards. These are left. */
export function clustersAmong(
  squares: CountedSquare[],
  view: Box,
): CountedSquare[] {
  const middle = middleOf(view);
  let spare = MAX_MARKERS - squares.length;
  return squares
    .filter(({ count }) => count > 1)
    .map((square) => ({ square, km: distanceKm(middle, square) }))
    .sort((a, b) => a.km - b.km)
    .map(({ square }) => square)
    .filter(({ count }) => (spare -= count - 1) < 0);
}

/** Covers all but the clusters with few blocks, each one row high. The squares come row by row. */
export function stripsAround(
  clusters: CountedSquare[],
  squares: CountedSquare[],
  level: number,
): Block[] {
  const avoided = new Set(clusters);
  const strips: Block[] = [];
  let strip: Block | undefined;
  for (const square of squares) {
    const { x, y } = square;
    if (avoided.has(square)) strip = undefined;
    else if (strip?.top === y && strip.right < x) strip.right = x;
    else strips.push((strip = { level, left: x, right: x, top: y, bottom: y }));
  }
  return strips;
}

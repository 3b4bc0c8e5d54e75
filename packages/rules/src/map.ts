import { radians, type Box, type Point } from "./geo";

export const MAX_MARKERS = 300;

/** At zoom 0 the world is 256 points wide, and each step doubles it. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** On the Mercator map, from 0 to 1 eastwards and southwards. */
interface Projected {
  x: number;
  y: number;
}

/** The world is 2^level squares wide and high. */
export interface Square extends Projected {
  level: number;
}

/** A rectangle of squares, with both ends included. */
export interface Block {
  level: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Across 180° a box takes two blocks. */
type Cover = [Block] | [Block, Block];

const FINEST_LEVEL = 22;
const HIGHEST_LATITUDE = 85;

export function project({ lat, lng }: Point): Projected {
  const drawn = Math.max(-HIGHEST_LATITUDE, Math.min(HIGHEST_LATITUDE, lat));
  return {
    x: (lng + 180) / 360,
    y: 0.5 - Math.asinh(Math.tan(radians(drawn))) / (2 * Math.PI),
  };
}

function latitudeAt(y: number): number {
  const lat = Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / radians(1);
  // The map's edge also stands for everything between it and the pole.
  return Math.abs(lat) > HIGHEST_LATITUDE ? 90 * Math.sign(lat) : lat;
}

/** What a camera shows on a map of this size. */
export function boxInView(camera: Camera, { width, height }: Size): Box {
  const { x, y } = project(camera);
  const world = 256 * 2 ** camera.zoom;
  const longitudeAt = (at: number): number => (at - Math.floor(at)) * 360 - 180;
  return {
    north: latitudeAt(y - height / 2 / world),
    south: latitudeAt(y + height / 2 / world),
    west: width < world ? longitudeAt(x - width / 2 / world) : -180,
    east: width < world ? longitudeAt(x + width / 2 / world) : 180,
  };
}

export const isInBox = ({ lat, lng }: Point, box: Box): boolean =>
  lat >= box.south &&
  lat <= box.north &&
  (box.west <= box.east
    ? lng >= box.west && lng <= box.east
    : lng >= box.west || lng <= box.east);

function blocksAt(from: Projected, to: Projected, level: number): Cover {
  const last = (1 << level) - 1;
  const index = (at: number): number =>
    Math.min(Math.floor(at * (last + 1)), last);
  const [top, bottom] = [index(from.y), index(to.y)];
  const columns = (left: number, right: number): Block => ({
    level,
    left,
    right,
    top,
    bottom,
  });
  const [left, right] = [index(from.x), index(to.x)];

  if (from.x <= to.x) return [columns(left, right)];
  if (left === right) return [columns(0, last)];
  return [columns(left, last), columns(0, right)];
}

const squaresIn = (blocks: Block[]): number =>
  blocks.reduce(
    (sum, { left, right, top, bottom }) =>
      sum + (right - left + 1) * (bottom - top + 1),
    0,
  );

/** Covers a box with the smallest squares of which each could have a marker. */
export function blocksOver(box: Box): Cover {
  const from = project({ lat: box.north, lng: box.west });
  const to = project({ lat: box.south, lng: box.east });
  // At any finer level, the rows alone would be too many.
  const finest = Math.floor(Math.log2(MAX_MARKERS / Math.abs(to.y - from.y)));
  for (let level = Math.min(finest, FINEST_LEVEL); ; level--) {
    const blocks = blocksAt(from, to, level);
    if (squaresIn(blocks) <= MAX_MARKERS) return blocks;
  }
}

/** A hair too large, so that rounding loses no table on an edge. */
export function boxOfBlock({ level, left, right, top, bottom }: Block): Box {
  const side = 2 ** -level;
  const hair = 1e-9;
  return {
    north: latitudeAt(top * side) + hair,
    south: latitudeAt((bottom + 1) * side) - hair,
    west: left * side * 360 - 180 - hair,
    east: (right + 1) * side * 360 - 180 + hair,
  };
}

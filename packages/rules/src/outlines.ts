import { distanceKm, radians, type Point } from "./geo";

/** Closed rings of `[lng, lat]`. A ring inside another is a hole, and a ring of one position is a spot. */
export type Outline = [lng: number, lat: number][][];

function* edgesOf(outline: Outline): Generator<[Point, Point]> {
  for (const ring of outline) {
    let previous: Point | undefined;
    for (const [lng, lat] of ring) {
      const corner = { lat, lng };
      yield [previous ?? corner, corner];
      previous = corner;
    }
  }
}

const along = (a: Point, b: Point, share: number): Point => ({
  lat: a.lat + (b.lat - a.lat) * share,
  lng: a.lng + (b.lng - a.lng) * share,
});

function nearestOnEdge(point: Point, a: Point, b: Point): Point {
  const squeeze = Math.cos(radians(point.lat)) ** 2;
  const dot = (to: Point): number =>
    (to.lat - a.lat) * (b.lat - a.lat) +
    (to.lng - a.lng) * (b.lng - a.lng) * squeeze;
  return along(a, b, Math.min(1, Math.max(0, dot(point) / dot(b) || 0)));
}

const passesEastOf = (point: Point, a: Point, b: Point): boolean =>
  a.lat > point.lat !== b.lat > point.lat &&
  along(a, b, (point.lat - a.lat) / (b.lat - a.lat)).lng > point.lng;

/** Zero for a point inside. */
export function kmToOutline(point: Point, outline: Outline): number {
  let isInside = false;
  let km = Infinity;
  for (const [a, b] of edgesOf(outline)) {
    if (passesEastOf(point, a, b)) isInside = !isInside;
    km = Math.min(km, distanceKm(point, nearestOnEdge(point, a, b)));
  }
  return isInside ? 0 : km;
}

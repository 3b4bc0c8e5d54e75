export interface Point {
  lat: number;
  lng: number;
}

/** `west` is greater than `east` when the box crosses 180°. */
export interface Box {
  south: number;
  north: number;
  west: number;
  east: number;
}

export const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

const wrapLongitude = (lng: number): number => ((lng + 540) % 360) - 180;

export function distanceKm(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export const shownDistanceKm = (km: number): number => Math.round(km * 2) / 2;

/** The smallest box that holds every point within the radius. */
export function boxAround(centre: Point, radiusKm: number): Box {
  const latSpan = radiusKm / KM_PER_DEGREE;
  const south = Math.max(-90, centre.lat - latSpan);
  const north = Math.min(90, centre.lat + latSpan);
  if (south === -90 || north === 90)
    return { south, north, west: -180, east: 180 };

  const lngSpan =
    Math.asin(Math.sin(radians(latSpan)) / Math.cos(radians(centre.lat))) /
    radians(1);
  return {
    south,
    north,
    west: wrapLongitude(centre.lng - lngSpan),
    east: wrapLongitude(centre.lng + lngSpan),
  };
}

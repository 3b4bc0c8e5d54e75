import type L from "leaflet";

import type { Point } from "@edgeball/rules/geo";

/** Leaflet repeats the world sideways. This is the point's copy that is nearest to the view. */
export const nearestCopy = (map: L.Map, { lat, lng }: Point): Point => ({
  lat,
  lng: lng + 360 * Math.round((map.getCenter().lng - lng) / 360),
});

import Supercluster from "supercluster";

import type {
  Cluster,
  MapArea,
  TableFacts,
} from "@edgeball/contract/locations";
import { distanceKm, type Box } from "@edgeball/rules/geo";
import { MAX_MARKERS, type Camera } from "@edgeball/rules/map";

/** One table, or a number that stands for several. */
export type Pin = Cluster & { table?: TableFacts };

/** Closer than this every table has its own pin. */
const CLOSEST_CLUSTER_ZOOM = 17;
const CROWDED_WITHIN_POINTS = 44;

export type PinIndex = Supercluster<Pin, { count: number }>;

export function indexPins({ tables, clusters }: MapArea): PinIndex {
  // In a fixed order, so that the same tables make the same clusters after a pan.
  const singles = [...tables]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .map((table) => ({ lat: table.lat, lng: table.lng, count: 1, table }));
  return new Supercluster<Pin, { count: number }>({
    extent: 256,
    radius: CROWDED_WITHIN_POINTS,
    maxZoom: CLOSEST_CLUSTER_ZOOM,
    map: ({ count }) => ({ count }),
    reduce: (sum, { count }) => void (sum.count += count),
  }).load(
    [...clusters, ...singles].map((pin) => ({
      type: "Feature",
      properties: pin,
      geometry: { type: "Point", coordinates: [pin.lng, pin.lat] },
    })),
  );
}

/** Leaves room for two more markers: the player's own, and the searched place. */
export const pinsIn = (index: PinIndex, box: Box, camera: Camera): Pin[] =>
  index
    .getClusters([box.west, box.south, box.east, box.north], camera.zoom + 0.25)
    .map(({ properties, geometry }): Pin => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      return "cluster" in properties
        ? { lat, lng, count: properties.count }
        : properties;
    })
    .sort((a, b) => distanceKm(camera, a) - distanceKm(camera, b))
    .slice(0, MAX_MARKERS - 2);

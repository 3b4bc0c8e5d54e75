import { feature, mesh } from "topojson-client";
import atlas from "world-atlas/countries-50m.json";

import { project } from "@edgeball/rules/map";

type Topology = Parameters<typeof mesh>[0];
type Collection = Extract<
  Parameters<typeof mesh>[1],
  { type: "GeometryCollection" }
>;

/** The paths' world is this wide. */
export const WORLD_WIDTH = 4096;

function pathOf(lines: number[][][]): Path2D {
  const path = new Path2D();
  for (const line of lines) {
    let before: number | undefined;
    for (const [lng = 0, lat = 0] of line) {
      const { x, y } = project({ lat, lng });
      // A line that crosses 180° carries on into the next copy of the world.
      const onward = x + Math.round((before ?? x) - x);
      path[before === undefined ? "moveTo" : "lineTo"](
        onward * WORLD_WIDTH,
        y * WORLD_WIDTH,
      );
      before = onward;
    }
  }
  return path;
}

function trace(): Record<"land" | "borders", Path2D> {
  const world = atlas as unknown as Topology;
  const { land, countries } = world.objects as Record<
    "land" | "countries",
    Collection
  >;
  return {
    land: pathOf(
      feature(world, land).features.flatMap(({ geometry }) =>
        geometry.type === "MultiPolygon" ? geometry.coordinates.flat() : [],
      ),
    ),
    borders: pathOf(mesh(world, countries, (a, b) => a !== b).coordinates),
  };
}

let traced: ReturnType<typeof trace> | undefined;

/** Natural Earth's outlines, traced when they are first needed. */
export const coastlines = (): ReturnType<typeof trace> => (traced ??= trace());

import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

import { project, type Square } from "@edgeball/rules/map";

const TILE = 256;
/** In tiles: a wide line just outside a tile still shows in it. */
const LINE_REACH = 0.2;
const DRAWN_FILES = /(^basemap[\\/].*|parks)\.geojson(\.gz)?$/;
const FIRST_ZOOM = {
  water: 10,
  river: 10,
  canal: 11,
  park: 10,
  mainRoad: 10,
  street: 13,
};

export type Layer = keyof typeof FIRST_ZOOM;
type Line = [lng: number, lat: number][];

interface Feature {
  properties: Record<string, string> | null;
  geometry: { type: string; coordinates: unknown[] } | null;
}

/** A line or a ring, projected. */
export interface Shape {
  layer: Layer;
  points: { x: number; y: number }[];
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const LINE_DEPTH: Record<string, number> = {
  LineString: 0,
  MultiLineString: 1,
  Polygon: 1,
  MultiPolygon: 2,
};

function layerOf({
  highway,
  natural,
  leisure,
}: Record<string, string>): Layer | undefined {
  if (highway)
    return /^(motorway|trunk|primary|secondary)/.test(highway)
      ? "mainRoad"
      : "street";
  if (natural === "water") return "water";
  return leisure === "park" ? "park" : undefined;
}

export function toShape(layer: Layer, line: Line): Shape {
  const points = line.map(([lng, lat]) => project({ lat, lng }));
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return {
    layer,
    points,
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

function shapesOf({ properties, geometry }: Feature): Shape[] {
  const layer = layerOf(properties ?? {});
  const depth = LINE_DEPTH[geometry?.type ?? ""];
  if (!layer || !geometry || depth === undefined) return [];

  return ([geometry.coordinates].flat(depth) as Line[]).map((line) =>
    toShape(layer, line),
  );
}

export const readShapes = (dataDir: string): Shape[] =>
  readdirSync(dataDir, { recursive: true, encoding: "utf8" })
    .filter((file) => DRAWN_FILES.test(file))
    .flatMap((file) => {
      const bytes = readFileSync(join(dataDir, file));
      const text = new TextDecoder().decode(
        file.endsWith(".gz") ? gunzipSync(bytes) : bytes,
      );
      return (JSON.parse(text) as { features: Feature[] }).features.flatMap(
        shapesOf,
      );
    });

/** One SVG path for each layer. */
export function drawTile(
  shapes: Shape[],
  tile: Square,
): Partial<Record<Layer, string>> {
  const tiles = 2 ** tile.level;
  const isDrawn = ({ layer, left, right, top, bottom }: Shape): boolean =>
    tile.level >= FIRST_ZOOM[layer] &&
    right * tiles > tile.x - LINE_REACH &&
    left * tiles < tile.x + 1 + LINE_REACH &&
    bottom * tiles > tile.y - LINE_REACH &&
    top * tiles < tile.y + 1 + LINE_REACH;
  const offset = (at: number, start: number): string =>
    ((at * tiles - start) * TILE).toFixed(1);

  const paths: Partial<Record<Layer, string>> = {};
  for (const { layer, points } of shapes.filter(isDrawn)) {
    const line = points.map(
      ({ x, y }) => `${offset(x, tile.x)} ${offset(y, tile.y)}`,
    );
    paths[layer] = `${paths[layer] ?? ""}M${line.join(" ")}`;
  }
  return paths;
}

import L from "leaflet";

import { MAP_COLORS } from "@edgeball/mobile/src/device/map-style";

import { coastlines, WORLD_WIDTH } from "./coastlines";

const TILE = 256;

/** Any closer, the coarse outline would put harbour towns in the sea. */
const CLOSEST_COAST_ZOOM = 10;

/** SVG paths in the tile's own points. Null where the dev server has no streets. */
type Shapes = Partial<
  Record<"park" | "water" | "street" | "mainRoad", string>
> | null;

function drawCoast(pen: CanvasRenderingContext2D, { x, y, z }: L.Coords): void {
  const { land, borders } = coastlines();
  const scale = (TILE * 2 ** z) / WORLD_WIDTH;
  pen.fillStyle = MAP_COLORS.water;
  pen.fillRect(0, 0, TILE, TILE);
  for (const copy of [-1, 0, 1]) {
    pen.save();
    pen.translate((copy * 2 ** z - x) * TILE, -y * TILE);
    pen.scale(scale, scale);
    pen.fillStyle = MAP_COLORS.ground;
    pen.fill(land, "evenodd");
    pen.strokeStyle = MAP_COLORS.mainRoad;
    pen.lineWidth = 1 / scale;
    if (copy === 0) pen.stroke(borders);
    pen.restore();
  }
}

/** Bare ground would not show that it moves. */
function drawGrid(pen: CanvasRenderingContext2D): void {
  pen.fillStyle = MAP_COLORS.street;
  pen.globalAlpha = 0.45;
  for (let at = 0; at < TILE; at += TILE / 4) {
    pen.fillRect(at, 0, 1, TILE);
    pen.fillRect(0, at, TILE, 1);
  }
  pen.globalAlpha = 1;
}

function drawShapes(
  pen: CanvasRenderingContext2D,
  shapes: NonNullable<Shapes>,
  zoom: number,
): void {
  for (const area of ["park", "water"] as const) {
    pen.fillStyle = MAP_COLORS[area];
    pen.fill(new Path2D(shapes[area]), "evenodd");
  }
  pen.lineCap = pen.lineJoin = "round";
  for (const [road, width] of [
    ["street", 1],
    ["mainRoad", 1.8],
  ] as const) {
    pen.strokeStyle = MAP_COLORS[road];
    pen.lineWidth = width * 1.55 ** (zoom - 13);
    pen.stroke(new Path2D(shapes[road]));
  }
}

export function groundLayer(
  serverUrl: string,
  onTiles: (areLoaded: boolean) => void,
): L.GridLayer {
  class Ground extends L.GridLayer {
    override createTile(coords: L.Coords): HTMLElement {
      const { x, y, z } = coords;
      const canvas = document.createElement("canvas");
      canvas.width = canvas.height = TILE * devicePixelRatio;
      const pen = canvas.getContext("2d") as CanvasRenderingContext2D;
      pen.scale(devicePixelRatio, devicePixelRatio);

      if (z <= CLOSEST_COAST_ZOOM) drawCoast(pen, coords);
      if (z >= CLOSEST_COAST_ZOOM)
        fetch(`${serverUrl}/dev/basemap/tile?x=${x}&y=${y}&zoom=${z}`)
          .then((response) => response.json() as Promise<Shapes>)
          .then(
            (shapes) => {
              if (shapes) drawShapes(pen, shapes, z);
              else if (z > CLOSEST_COAST_ZOOM) drawGrid(pen);
              onTiles(true);
            },
            () => onTiles(false),
          );
      return canvas;
    }
  }
  return new Ground();
}

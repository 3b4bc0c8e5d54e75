import L from "leaflet";

import { MAP_COLORS } from "@edgeball/mobile/src/device/map-style";

import { coastlines, WORLD_WIDTH } from "./coastlines";

const TILE = 256;

/** Any closer, the coarse outline would put harbour towns in the sea. */
const CLOSEST_COAST_ZOOM = 10;

/** Each with its colour and its width at zoom 13. */
const LINES = [
  ["river", MAP_COLORS.water, 9],
  ["canal", MAP_COLORS.water, 3.5],
  ["street", MAP_COLORS.street, 1],
  ["mainRoad", MAP_COLORS.mainRoad, 1.6],
] as const;

interface Tile {
  /** SVG paths in the tile's own points. */
  paths: Partial<Record<"park" | "water" | (typeof LINES)[number][0], string>>;
  hasSurvey: boolean;
}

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
  pen.globalAlpha = 0.3;
  for (let at = 0; at < TILE; at += TILE / 4) {
    pen.fillRect(at, 0, 1, TILE);
    pen.fillRect(0, at, TILE, 1);
  }
  pen.globalAlpha = 1;
}

function drawPaths(
  pen: CanvasRenderingContext2D,
  paths: Tile["paths"],
  zoom: number,
): void {
  pen.fillStyle = MAP_COLORS.park;
  pen.fill(new Path2D(paths.park));
  pen.fillStyle = MAP_COLORS.water;
  pen.fill(new Path2D(paths.water), "evenodd");
  pen.lineCap = pen.lineJoin = "round";
  for (const [layer, color, width] of LINES) {
    pen.strokeStyle = color;
    pen.lineWidth = width * 1.55 ** (zoom - 13);
    pen.stroke(new Path2D(paths[layer]));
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
          .then((response) => response.json() as Promise<Tile>)
          .then(
            ({ paths, hasSurvey }) => {
              if (!hasSurvey && z > CLOSEST_COAST_ZOOM) drawGrid(pen);
              drawPaths(pen, paths, z);
              onTiles(true);
            },
            () => onTiles(false),
          );
      return canvas;
    }
  }
  return new Ground();
}

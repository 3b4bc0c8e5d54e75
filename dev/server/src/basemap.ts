import { and, between, desc, gte, lte, or, sql } from "drizzle-orm";

import type { Context } from "@edgeball/api";
import { parkPieces } from "@edgeball/db/schema/landmarks";
import { places } from "@edgeball/db/schema/places";
import { boxOfBlock, type Square } from "@edgeball/rules/map";

import {
  drawTile,
  readShapes,
  toShape,
  type Layer,
  type Shape,
} from "./basemap-shapes";
import { BERLIN_SKETCH } from "./demo/sketch";
import type { DevRoutes } from "./dev-routes";

const NEIGHBOURHOODS_FROM_ZOOM = 11;

function placeNames(ctx: Context, query: URLSearchParams): Promise<unknown> {
  const value = (name: string): number => Number(query.get(name));
  const isTown = sql<boolean>`${places.id} = ${places.cityId}`;
  const eastAndWest = value("west") <= value("east") ? and : or;
  return ctx.db
    .select({ name: places.name, lat: places.lat, lng: places.lng, isTown })
    .from(places)
    .where(
      and(
        between(places.lat, value("south"), value("north")),
        eastAndWest(
          gte(places.lng, value("west")),
          lte(places.lng, value("east")),
        ),
        value("zoom") < NEIGHBOURHOODS_FROM_ZOOM ? isTown : undefined,
      ),
    )
    .orderBy(desc(places.population))
    .limit(80);
}

const SKETCH = Object.entries(BERLIN_SKETCH).flatMap(([layer, lines]) =>
  lines.map((line) => toShape(layer as Layer, line)),
);

async function storedParks(
  ctx: Context,
  { level, x, y }: Square,
): Promise<Shape[]> {
  const { south, north, west, east } = boxOfBlock({
    level,
    left: x,
    right: x,
    top: y,
    bottom: y,
  });
  const parks = await ctx.db
    .select({ outline: parkPieces.outline })
    .from(parkPieces)
    .where(
      sql`box(point(west, south), point(east, north)) && box(point(${west}, ${south}), point(${east}, ${north}))`,
    );
  return parks.flatMap(({ outline }) =>
    outline.map((ring) => toShape("park", ring)),
  );
}

/** What the browser's map draws: names from the gazetteer, and the data folder's streets, water and parks or else the demo's. */
export function basemapRoutes(ctx: Context, dataDir?: string): DevRoutes {
  let surveyed: Shape[] | undefined;
  return {
    "/dev/basemap/names": (query) => placeNames(ctx, query),
    async "/dev/basemap/tile"(query) {
      const tile = {
        level: Number(query.get("zoom")),
        x: Number(query.get("x")),
        y: Number(query.get("y")),
      };
      surveyed ??= dataDir ? readShapes(dataDir) : [];
      const hasSurvey = surveyed.length > 0;
      const paths = drawTile(
        hasSurvey ? surveyed : [...SKETCH, ...(await storedParks(ctx, tile))],
        tile,
      );
      return { paths, hasSurvey };
    },
  };
}

import { and, between, desc, gte, lte, or, sql } from "drizzle-orm";

import type { Context } from "@edgeball/api";
import { places } from "@edgeball/db/schema/places";

import { drawTile, readShapes, type Shape } from "./basemap-shapes";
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

/** What the browser's map draws: names from the gazetteer, and any streets, water and parks in the data folder. */
export function basemapRoutes(ctx: Context, dataDir?: string): DevRoutes {
  let shapes: Shape[] | undefined;
  return {
    "/dev/basemap/names": (query) => placeNames(ctx, query),
    "/dev/basemap/tile": (query) =>
      drawTile((shapes ??= dataDir ? readShapes(dataDir) : []), {
        level: Number(query.get("zoom")),
        x: Number(query.get("x")),
        y: Number(query.get("y")),
      }),
  };
}

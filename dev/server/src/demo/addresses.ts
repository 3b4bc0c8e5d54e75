import { and, between, eq, or } from "drizzle-orm";

import { areaFinder } from "@edgeball/api/services/import/areas";
import { rebuildLandmarks } from "@edgeball/api/services/import/landmarks";
import {
  toMapObject,
  type MapObject,
} from "@edgeball/api/services/import/map-object";
import {
  toAddresses,
  toParkPiece,
} from "@edgeball/api/services/import/place-tags";
import {
  importSources,
  type ImportContext,
} from "@edgeball/api/services/import/sources";
import { addresses, parkPieces } from "@edgeball/db/schema/landmarks";
import { boxAround, type Point } from "@edgeball/rules/geo";

import { STREETS } from "./streets";
import { PARKS } from "./tables";

const INNER_CITY = boxAround({ lat: 52.51, lng: 13.4 }, 8);

const asObject = (properties: object, geometry: object): MapObject | [] =>
  toMapObject({ properties, geometry }, 0) ?? [];

const HOUSES = STREETS.flatMap(([street, [first, lat, lng], to]) => {
  const [last, lastLat, lastLng] = to;
  return Array.from({ length: last - first + 1 }, (_, step) => {
    const share = step / (last - first);
    const coordinates = [
      lng + (lastLng - lng) * share,
      lat + (lastLat - lat) * share,
    ];
    return asObject(
      { "addr:street": street, "addr:housenumber": first + step },
      { type: "Point", coordinates },
    );
  }).flat();
});

// prettier-ignore
const LAWN = [[-1, -0.4], [-0.3, -0.8], [0.9, -0.7], [1, 0.3], [0.4, 0.8], [-0.8, 0.7], [-1, -0.4]] as const;

const LAWNS = PARKS.filter(
  ([name]) => !STREETS.some(([street]) => street === name),
).flatMap(([name, lat, lng]) => {
  const { north, east } = boxAround(
    { lat, lng },
    /platz|promenade/i.test(name) ? 0.08 : 0.2,
  );
  const ring = LAWN.map(([x, y]) => [
    lng + x * (east - lng),
    lat + y * (north - lat),
  ]);
  return asObject(
    { leisure: "park", name },
    { type: "Polygon", coordinates: [ring] },
  );
});

type PartTable = typeof addresses | typeof parkPieces;

/** With this many names, Berlin's streets or parks count as imported. */
const COVERED = 100;

/** Made-up addresses and parks around the demo's tables, where real ones are missing. */
export async function addAddresses(ctx: ImportContext): Promise<void> {
  async function missing(
    table: PartTable,
    madeUp: MapObject[],
  ): Promise<MapObject[]> {
    const { south, north, west, east } = INNER_CITY;
    const real = await ctx.db
      .selectDistinct({ key: table.key })
      .from(table)
      .where(
        and(between(table.lat, south, north), between(table.lng, west, east)),
      );
    if (real.length >= COVERED) return [];
    return madeUp.filter((object) => {
      const part = toParkPiece(object) ?? toAddresses(object)[0];
      return !real.some(({ key }) => key === part?.key);
    });
  }
  const objects = [
    await missing(addresses, HOUSES),
    await missing(parkPieces, LAWNS),
  ];
  if (objects.flat().length === 0) return;
  const source = { fileName: "demo", fileDate: ctx.now(), objects };
  await importSources(ctx, [source], () => {});
}

/** Makes way for real ones. */
export async function removeAddresses({ db }: ImportContext): Promise<void> {
  const remove = (
    table: PartTable,
    rows: (Point & { key: string })[],
  ): Promise<{ key: string }[]> => {
    const matches = rows.map(({ key, lat, lng }) =>
      and(eq(table.key, key), eq(table.lat, lat), eq(table.lng, lng)),
    );
    return db
      .delete(table)
      .where(or(...matches))
      .returning({ key: table.key });
  };
  const pieces = LAWNS.flatMap((lawn) => toParkPiece(lawn) ?? []);
  const removed = [
    ...(await remove(addresses, HOUSES.flatMap(toAddresses))),
    ...(await remove(parkPieces, pieces)),
  ];
  const keys = new Set(removed.map(({ key }) => key));
  await rebuildLandmarks(db, [...keys], await areaFinder(db));
}

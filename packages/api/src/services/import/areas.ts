import type { Db } from "@edgeball/db";
import type { Point } from "@edgeball/rules/geo";

import {
  selectAreas,
  type NamedArea,
} from "../../repositories/landmark-import";
import { nearbyFinder } from "./collections";

/** The towns and neighbourhoods around a point, nearest first. */
export type AreasAround = (point: Point) => NamedArea[];

const REACHES_KM = [6, 60, 1000];

export async function areaFinder(db: Db): Promise<AreasAround> {
  const areas = await selectAreas(db);
  const finders: Record<number, AreasAround> = {};
  return (point) => {
    for (const km of REACHES_KM) {
      const around = (finders[km] ??= nearbyFinder(areas, km))(point);
      if (around.length > 0) return around;
    }
    return [];
  };
}

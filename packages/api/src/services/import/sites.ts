import { TABLE_COUNT, type TableFields } from "@edgeball/rules/tables";

import type { MappedTable } from "../../repositories/table-import";
import {
  boundsOf,
  clusters,
  groupBy,
  middleOf,
  nearestTo,
  type Group,
} from "./collections";
import { isOsmId } from "./map-object";

export const SAME_SITE_KM = 0.03;

/** Public tables that stand together, and so make one location. */
export interface Site extends Omit<TableFields, "name"> {
  objectIds: string[];
  mappedName: string | null;
}

interface TableObject extends MappedTable {
  records: MappedTable[];
}

const firstStated = <Fact extends keyof MappedTable>(
  tables: MappedTable[],
  fact: Fact,
): MappedTable[Fact] | null =>
  tables.find((table) => table[fact] !== null)?.[fact] ?? null;

/**
 * One file may list three tables where another has one with a capacity of 3,
 * so capacities add up only within a file.
 */
function countTables(objects: TableObject[], records: MappedTable[]): number {
  const newest =
    records.find(({ capacity }) => capacity !== null) ?? records[0];
  const listed = records
    .filter(({ fileName }) => fileName === newest?.fileName)
    .reduce((sum, { capacity }) => sum + (capacity ?? 1), 0);
  const distinct = objects.filter(({ objectId }) => isOsmId(objectId)).length;
  return Math.min(TABLE_COUNT.max, Math.max(listed, distinct));
}

function toSite(objects: Group<TableObject>): Site {
  const records = objects
    .flatMap((object) => object.records)
    .sort((a, b) => b.fileDate.getTime() - a.fileDate.getTime());
  // A pin on a real table keeps two sites over 30 m apart; their middles might not be.
  const { lat, lng } = nearestTo(middleOf(boundsOf(objects)), objects);
  const isIndoor = objects.some((object) =>
    firstStated(object.records, "isIndoor"),
  );
  return {
    objectIds: objects.map(({ objectId }) => objectId),
    mappedName: firstStated(records, "name"),
    lat,
    lng,
    kind: isIndoor ? "indoor" : "outdoor",
    tableCount: countTables(objects, records),
    surface: firstStated(records, "surface"),
    covered: firstStated(records, "covered"),
    lit: firstStated(records, "lit"),
    accessNote: firstStated(records, "accessNote"),
    openingHours: firstStated(records, "openingHours"),
  };
}

/** `records` come newest first. Where files disagree, the newest one that states a fact is right. */
export function toSites(records: MappedTable[]): Site[] {
  const objects = [...groupBy(records, ({ objectId }) => objectId).values()]
    .filter((records) => firstStated(records, "isPublic") !== false)
    .map((records) => ({
      ...records[0],
      records: records.filter(({ isPublic }) => isPublic !== false),
    }))
    .sort((a, b) => (a.objectId < b.objectId ? -1 : 1));
  return clusters(objects, SAME_SITE_KM).map(toSite);
}

import { and, sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { TableFacts } from "@edgeball/contract/locations";
import type { Db } from "@edgeball/db";
import { locations, mapSquares } from "@edgeball/db/schema/locations";
import { boxOfBlock, type Block } from "@edgeball/rules/map";
import type { CountedSquare } from "@edgeball/rules/markers";

import { tableFactColumns } from "./locations";
import { prepared } from "./prepared";
import { param } from "./sql";

export interface Layers {
  kinds: readonly TableFacts["kind"][];
  statuses: readonly TableFacts["status"][];
}

/** The levels at which the triggers on `locations` keep `map_squares`. */
const KEPT_LEVELS = [4, 7, 10, 12, 14];

const inLayers = (row: { kind: SQLWrapper; status: SQLWrapper }): SQL =>
  sql`${row.kind} = any(${param("kinds")}) and ${row.status} = any(${param("statuses")})`;

type Edge = (name: string) => SQLWrapper;

// Spelled as the index `locations_on_map` is.
const inBox = (edge: Edge): SQL =>
  sql`${locations.status} <> 'hidden' and point(${locations.lng}, ${locations.lat})
    <@ box(point(${edge("west")}, ${edge("south")}), point(${edge("east")}, ${edge("north")}))`;

const inBlock = ({ x, y }: Record<"x" | "y", SQLWrapper>, edge: Edge): SQL =>
  sql`${x} between ${edge("left")} and ${edge("right")} and ${y} between ${edge("top")} and ${edge("bottom")}`;

const squareOfTable = (level: SQLWrapper): Record<"x" | "y", SQL<number>> => ({
  x: sql`map_column(${locations.lng}, ${level})`,
  y: sql`map_row(${locations.lat}, ${level})`,
});

const ROW_BY_ROW = sql`2, 1`;

const keptSquares = prepared("kept_map_squares", (db) => {
  const count = sql`sum(${mapSquares.count})`;
  return db
    .select({
      x: sql<number>`${mapSquares.x} >> ${param("finerBy")}`,
      y: sql<number>`${mapSquares.y} >> ${param("finerBy")}`,
      count: sql<number>`${count}::int`,
      lat: sql<number>`sum(${mapSquares.latSum}) / ${count}`,
      lng: sql<number>`sum(${mapSquares.lngSum}) / ${count}`,
    })
    .from(mapSquares)
    .where(
      and(
        sql`${mapSquares.level} = ${param("level")} and ${mapSquares.count} > 0`,
        inBlock(mapSquares, param),
        inLayers(mapSquares),
      ),
    )
    .groupBy(ROW_BY_ROW)
    .orderBy(ROW_BY_ROW);
});

const holdsTable = (edge: Edge): SQL | undefined =>
  and(
    inBox(edge),
    inBlock(squareOfTable(edge("level")), edge),
    inLayers(locations),
  );

const countedSquares = prepared("counted_map_squares", (db) =>
  db
    .select({
      ...squareOfTable(param("level")),
      count: sql<number>`count(*)::int`,
      lat: sql<number>`avg(${locations.lat})`,
      lng: sql<number>`avg(${locations.lng})`,
    })
    .from(locations)
    .where(holdsTable(param))
    .groupBy(ROW_BY_ROW)
    .orderBy(ROW_BY_ROW),
);

/** The same area, in the squares of a finer level. */
function refined(block: Block, level: number): Block & { finerBy: number } {
  const finerBy = level - block.level;
  return {
    level,
    finerBy,
    left: block.left << finerBy,
    top: block.top << finerBy,
    right: ((block.right + 1) << finerBy) - 1,
    bottom: ((block.bottom + 1) << finerBy) - 1,
  };
}

/** The squares of a block that hold tables, row by row. Small ones are counted on the spot. */
export function selectSquares(
  db: Db,
  block: Block,
  layers: Layers,
): Promise<CountedSquare[]> {
  const kept = KEPT_LEVELS.find((level) => level >= block.level);
  return kept
    ? keptSquares(db, { ...layers, ...refined(block, kept) })
    : countedSquares(db, { ...layers, ...block, ...boxOfBlock(block) });
}

const tablesInBlocks = prepared("tables_in_map_blocks", (db) =>
  db
    .select(tableFactColumns)
    .from(locations)
    .innerJoin(
      sql`rows from (
        json_to_recordset(${param("blocks")}) as (level int, "left" int, "right" int, top int, bottom int),
        json_to_recordset(${param("boxes")}) as (west float8, south float8, east float8, north float8)) as block`,
      holdsTable((edge) => sql.raw(`block.${edge}`)),
    ),
);

export const selectTablesIn = (
  db: Db,
  blocks: Block[],
  layers: Layers,
): Promise<TableFacts[]> =>
  tablesInBlocks(db, {
    blocks: JSON.stringify(blocks),
    boxes: JSON.stringify(blocks.map(boxOfBlock)),
    ...layers,
  });

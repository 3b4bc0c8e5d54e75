import { and, sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Cluster, TableFacts } from "@edgeball/contract/locations";
import type { Db } from "@edgeball/db";
import { locations, mapSquares } from "@edgeball/db/schema/locations";
import { boxOfBlock, type Block, type Square } from "@edgeball/rules/map";

import { prepareList } from "./lists";
import { tableFactColumns } from "./locations";
import { param, prepared } from "./sql";

export interface Layers {
  kinds: readonly TableFacts["kind"][];
  statuses: readonly TableFacts["status"][];
}

/** Its position is the mean of its tables'. */
export type CountedSquare = Square & Cluster;

/** The levels at which the triggers on `locations` keep `map_squares`. */
const KEPT_LEVELS = [4, 7, 10, 12, 14];

const inLayers = (row: { kind: SQLWrapper; status: SQLWrapper }): SQL =>
  sql`${row.kind} = any(${param("kinds")}) and ${row.status} = any(${param("statuses")})`;

// Spelled as the index `locations_on_map` is.
const inBox = (edge: (name: string) => SQLWrapper): SQL =>
  sql`${locations.status} <> 'hidden' and point(${locations.lng}, ${locations.lat})
    <@ box(point(${edge("west")}, ${edge("south")}), point(${edge("east")}, ${edge("north")}))`;

const inBlock = (x: SQLWrapper, y: SQLWrapper): SQL =>
  sql`${x} between ${param("left")} and ${param("right")} and ${y} between ${param("top")} and ${param("bottom")}`;

const keptSquares = prepared((db) => {
  const count = sql`sum(${mapSquares.count})`;
  return prepareList(
    db,
    "kept_map_squares",
    db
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
          inBlock(mapSquares.x, mapSquares.y),
          inLayers(mapSquares),
        ),
      )
      .groupBy(sql`1, 2`),
  );
});

const countedSquares = prepared((db) => {
  const x = sql<number>`map_column(${locations.lng}, ${param("level")})`;
  const y = sql<number>`map_row(${locations.lat}, ${param("level")})`;
  return prepareList(
    db,
    "counted_map_squares",
    db
      .select({
        x,
        y,
        count: sql<number>`count(*)::int`,
        lat: sql<number>`avg(${locations.lat})`,
        lng: sql<number>`avg(${locations.lng})`,
      })
      .from(locations)
      .where(and(inBox(param), inBlock(x, y), inLayers(locations)))
      .groupBy(sql`1, 2`),
  );
});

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

/** The squares of a block that hold tables. Small ones are counted on the spot. */
export async function selectSquares(
  db: Db,
  block: Block,
  layers: Layers,
): Promise<CountedSquare[]> {
  const kept = KEPT_LEVELS.find((level) => level >= block.level);
  const squares = await (kept
    ? keptSquares(db).execute({ ...layers, ...refined(block, kept) })
    : countedSquares(db).execute({
        ...layers,
        ...block,
        ...boxOfBlock(block),
      }));
  return squares.map((square) => ({ ...square, level: block.level }));
}

const tablesInSquares = prepared((db) =>
  prepareList(
    db,
    "tables_in_map_squares",
    db
      .select(tableFactColumns)
      .from(locations)
      .innerJoin(
        sql`json_to_recordset(${param("squares")}) as square(level int, x int, y int, west float8, south float8, east float8, north float8)`,
        and(
          inBox((edge) => sql.raw(`square.${edge}`)),
          sql`map_column(${locations.lng}, square.level) = square.x and map_row(${locations.lat}, square.level) = square.y`,
        ),
      )
      .where(inLayers(locations)),
  ),
);

export const selectTablesIn = (
  db: Db,
  squares: Square[],
  layers: Layers,
): Promise<TableFacts[]> =>
  tablesInSquares(db).execute({
    ...layers,
    squares: JSON.stringify(
      squares.map(({ level, x, y }) => ({
        level,
        x,
        y,
        ...boxOfBlock({ level, left: x, right: x, top: y, bottom: y }),
      })),
    ),
  });

import { Column, is, isSQLWrapper, type Query } from "drizzle-orm";

import type { Db } from "@edgeball/db";

type Reader = (row: unknown[]) => unknown;

/** A group whose first field is null, as after a left join, is null. */
function fieldReader(field: object, position: { next: number }): Reader {
  const index = position.next;
  if (!isSQLWrapper(field)) {
    const readGroup = groupReader(field, position);
    return (row) => (row[index] === null ? null : readGroup(row));
  }
  position.next++;
  if (!is(field, Column)) return (row) => row[index];
  return (row) =>
    row[index] === null ? null : field.mapFromDriverValue(row[index]);
}

function groupReader(fields: object, position = { next: 0 }): Reader {
  const members = Object.entries(fields).map(([name, field]) => ({
    name,
    read: fieldReader(field, position),
  }));
  return (row) => {
    const group: Record<string, unknown> = {};
    for (const { name, read } of members) group[name] = read(row);
    return group;
  };
}

interface Select<Row> extends PromiseLike<Row[]> {
  _: { selectedFields: object };
  toSQL(): Query;
}

/** Takes a value for each `param`. */
export type Prepared<Row> = (
  db: Db,
  values: Record<string, unknown>,
) => Promise<Row[]>;

/**
 * A select whose SQL and row shape are worked out once. Drizzle's own `prepare` would build the SQL again in each
 * transaction, and inspect every field of every row. Expressions arrive as the driver gives them: cast, don't `mapWith`.
 */
export function prepared<Row>(
  name: string,
  build: (db: Db) => Select<Row>,
): Prepared<Row> {
  let plan: { query: Query; readRows(rows: unknown[][]): Row[] } | undefined;
  return (db, values) => {
    if (!plan) {
      const select = build(db);
      const read = groupReader(select._.selectedFields);
      plan = {
        query: select.toSQL(),
        readRows: (rows) => rows.map(read) as Row[],
      };
    }
    return db._.session
      .prepareQuery<{
        execute: Row[];
        all: never;
        values: never;
      }>(plan.query, undefined, name, true, plan.readRows)
      .execute(values);
  };
}

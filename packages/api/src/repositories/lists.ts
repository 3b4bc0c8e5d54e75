import { Column, is, isSQLWrapper, type Query } from "drizzle-orm";

import type { Db } from "@edgeball/db";

type Reader = (row: unknown[]) => unknown;

/** Works out once how a row becomes an object. A group whose first field is null, as after a left join, is null. */
function readerOf(field: object, position: { next: number }): Reader {
  const index = position.next;
  if (isSQLWrapper(field)) {
    position.next++;
    if (!is(field, Column)) return (row) => row[index];
    return (row) =>
      row[index] === null ? null : field.mapFromDriverValue(row[index]);
  }

  const members = Object.entries(field).map(([name, member]) => ({
    name,
    read: readerOf(member, position),
  }));
  return (row) => {
    if (row[index] === null) return null;
    const group: Record<string, unknown> = {};
    for (const { name, read } of members) group[name] = read(row);
    return group;
  };
}

interface Select<Row> extends PromiseLike<Row[]> {
  _: { selectedFields: object };
  toSQL(): Query;
}

/**
 * As `select.prepare(name)`, for the busiest lists. Drizzle inspects every field of every row anew, which
 * is a sixth of such a request. Expressions arrive as the driver gives them, so cast instead of `mapWith`.
 */
export function prepareList<Row>(
  db: Db,
  name: string,
  select: Select<Row>,
): { execute(values: Record<string, unknown>): Promise<Row[]> } {
  const read = readerOf(select._.selectedFields, { next: 0 });
  return db._.session.prepareQuery<{
    execute: Row[];
    all: never;
    values: never;
  }>(select.toSQL(), undefined, name, true, (rows) => rows.map(read) as Row[]);
}

import { Column, is, isSQLWrapper, type Query } from "drizzle-orm";

import type { Db } from "@edgeball/db";

/** Writes the object literal for a selection, and collects its fields in the order of the row. */
function literalOf(selection: object, fields: object[]): string {
  const members = Object.entries(selection).map(([name, field]) => {
    const index = fields.length;
    const member = `${JSON.stringify(name)}: row[${index}]`;
    // A group whose first field is null, as after a left join, is null.
    if (!isSQLWrapper(field))
      return `${member} === null ? null : ${literalOf(field, fields)}`;
    fields.push(field);
    return is(field, Column)
      ? `${member} === null ? null : fields[${index}].mapFromDriverValue(row[${index}])`
      : member;
  });
  return `{ ${members.join()} }`;
}

function compileReader<Row>(selection: object): (rows: unknown[][]) => Row[] {
  const fields: object[] = [];
  const literal = literalOf(selection, fields);
  return new Function(
    "fields",
    `return (rows) => rows.map((row) => (${literal}))`,
  )(fields);
}

interface Select<Row> extends PromiseLike<Row[]> {
  _: { selectedFields: object };
  toSQL(): Query;
}

/** Takes a value for each `param`. */
type Prepared<Row> = (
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
      plan = {
        query: select.toSQL(),
        readRows: compileReader(select._.selectedFields),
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

import { getTableColumns, sql, type SQL, type Table } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

/** `["isIndoor", "lit"]` and `"old."` give `old.is_indoor, old.lit`. */
export const columnList = (fields: readonly string[], prefix = ""): SQL =>
  sql.raw(fields.map((field) => prefix + toSnakeCase(field)).join(", "));

/** An insert with one JSON parameter, far quicker to build than one parameter for each value. */
export function insertMany<Target extends Table>(
  table: Target,
  rows: Target["$inferInsert"][],
  into: SQL = sql`${table}`,
): SQL {
  const given = Object.entries(getTableColumns<Table>(table)).filter(
    ([field]) => !rows[0] || field in rows[0],
  );
  const types = given.map(
    ([field, column]) => `"${field}" ${column.getSQLType()}`,
  );
  return sql`insert into ${into} (${columnList(given.map(([field]) => field))})
    select * from json_to_recordset(${JSON.stringify(rows)}) as given(${sql.raw(types.join())})`;
}

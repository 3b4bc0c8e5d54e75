import { sql, type Placeholder, type SQL, type SQLWrapper } from "drizzle-orm";

/** A value, a column, or a prepared statement's placeholder. */
export type Operand<Value> = Value | SQLWrapper;

export const param = (name: string): Placeholder => sql.placeholder(name);

/** Selects a timestamp as the ISO text that it travels as. */
export const iso = <Text extends string | null = string>(
  instant: SQLWrapper,
): SQL<NoInfer<Text>> =>
  sql<Text>`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** A range, which unlike LIKE uses the index in a prepared statement. "{" follows "z". */
export const startsWith = (key: SQLWrapper, prefix: Operand<string>): SQL =>
  sql`(${key} >= ${prefix} and ${key} < ${prefix} || '{')`;

/** The row of a statement that always returns one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("Expected a row");
  return row;
}

import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** One page of a list that is sorted by an instant. */
export interface AgeSlice {
  after?: [since: string, id: string];
  limit: number;
}

interface AgeOrder {
  onward: SQL | undefined;
  order: SQL;
}

export const oldestFirst = (
  since: SQLWrapper,
  id: SQLWrapper,
  { after }: AgeSlice,
): AgeOrder => ({
  onward: after && sql`(${since}, ${id}) > (${after[0]}, ${after[1]})`,
  order: sql`${since}, ${id}`,
});

export const latestFirst = (
  since: SQLWrapper,
  id: SQLWrapper,
  { after }: AgeSlice,
): AgeOrder => ({
  onward: after && sql`(${since}, ${id}) < (${after[0]}, ${after[1]})`,
  order: sql`${since} desc, ${id} desc`,
});

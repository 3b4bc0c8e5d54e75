import { z } from "zod";

import { Refusal } from "@edgeball/contract/errors";
import type { Page, Paging } from "@edgeball/contract/fields";

/** An instant in a cursor, in the one form that the server writes. */
export const instantKey = z.iso.datetime({ precision: 3 }).regex(/^[1-9]/);

function readCursor<Key>(cursor: string, key: z.ZodType<Key>): Key {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new Refusal("BAD_REQUEST", '"cursor" is not from this list.');
  }
}

/** One page of a list that is sorted by a key. `select` gets the last key seen. */
export async function pageByKey<
  Key extends number | [unknown, ...unknown[]],
  Row,
>(
  { limit, cursor }: Paging,
  key: z.ZodType<Key>,
  select: (after: Key | undefined, limit: number) => Promise<Row[]>,
  keyOf: (row: Row, after: Key | undefined) => Key,
): Promise<Page<Row>> {
  const after = cursor ? readCursor(cursor, key) : undefined;
  const rows = await select(after, limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last
      ? Buffer.from(JSON.stringify(keyOf(last, after))).toString("base64url")
      : null,
  };
}

export interface Slice {
  offset: number;
  limit: number;
}

const offsetKey = z.int32().min(0);

/** For short lists and search results, which have no key to resume from. */
export const pageByOffset = <Row>(
  paging: Paging,
  select: (slice: Slice) => Promise<Row[]>,
): Promise<Page<Row>> =>
  pageByKey(
    paging,
    offsetKey,
    (offset = 0, limit) => select({ offset, limit }),
    (_, offset = 0) => offset + paging.limit,
  );

export const mapPage = <Row, Item>(
  page: Page<Row>,
  toItem: (row: Row) => Item,
): Page<Item> => ({
  items: page.items.map(toItem),
  nextCursor: page.nextCursor,
});

export const EMPTY_PAGE: Page<never> = { items: [], nextCursor: null };

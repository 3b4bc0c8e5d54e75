import {
  customType,
  doublePrecision,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Milliseconds, as in JavaScript, so that a cursor names an instant exactly. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const position = () => ({
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** Sorted bytewise, so that a prefix is a range of a btree in any locale. */
export const searchKey = customType<{ data: string }>({
  dataType: () => 'text COLLATE "C"',
});

import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  real,
  text,
} from "drizzle-orm/pg-core";

import type { Outline } from "@edgeball/rules/outlines";

import { position, searchKey } from "../columns";

const bounds = () => ({
  south: doublePrecision().notNull(),
  north: doublePrecision().notNull(),
  west: doublePrecision().notNull(),
  east: doublePrecision().notNull(),
});

/** `key` and `name` are those of the street. */
export const addresses = pgTable(
  "addresses",
  {
    key: searchKey().notNull(),
    numberKey: searchKey().notNull(),
    ...position(),
    name: text().notNull(),
    number: text().notNull(),
    town: text(),
  },
  (table) => [
    primaryKey({
      name: "addresses_by_street",
      columns: [table.key, table.numberKey, table.lat, table.lng],
    }),
    index("addresses_by_position").on(table.lat, table.lng),
  ],
);

/** A park may be mapped in many pieces. */
export const parkPieces = pgTable(
  "park_pieces",
  {
    key: searchKey().notNull(),
    ...position(),
    name: text().notNull(),
    isPlayground: boolean().notNull(),
    ...bounds(),
    outline: jsonb().$type<Outline>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.key, table.lat, table.lng] }),
    index("park_pieces_by_bounds").using(
      "gist",
      sql`box(point(west, south), point(east, north))`,
    ),
  ],
);

export const landmarkKind = pgEnum("landmark_kind", ["street", "park"]);

/** A street or a park: the addresses or pieces that have its key and lie within its bounds. */
export const landmarks = pgTable(
  "landmarks",
  {
    id: text().primaryKey(),
    kind: landmarkKind().notNull(),
    key: searchKey().notNull(),
    name: text().notNull(),
    areaId: text().notNull(),
    ...position(),
    ...bounds(),
  },
  (table) => [index("landmarks_by_key").on(table.key)],
);

/** Every spelling that finds a landmark. With the position here, the index alone ranks them. */
export const landmarkNames = pgTable(
  "landmark_names",
  {
    landmarkId: text()
      .notNull()
      .references(() => landmarks.id, { onDelete: "cascade" }),
    key: searchKey().notNull(),
    weight: real().notNull(),
    ...position(),
  },
  (table) => [
    index("landmark_names_by_landmark").on(table.landmarkId),
    index("landmark_names_by_key").on(
      table.key,
      table.lat,
      table.lng,
      table.weight,
      table.landmarkId,
    ),
  ],
);

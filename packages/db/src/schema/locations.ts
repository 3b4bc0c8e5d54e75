import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import {
  TABLE_KINDS,
  TABLE_STATUSES,
  type TableChanges,
} from "@edgeball/rules/tables";

import { instant, position, primaryId, searchKey } from "../columns";
import { photos } from "./photos";
import { profileRef } from "./profiles";

export const tableKind = pgEnum("table_kind", TABLE_KINDS);
export const tableStatus = pgEnum("table_status", TABLE_STATUSES);

export const withoutUmlauts = (key: SQLWrapper): SQL =>
  sql`replace(replace(replace(${key}, 'ae', 'a'), 'oe', 'o'), 'ue', 'u')`;

export const locations = pgTable(
  "locations",
  {
    id: primaryId(),
    name: text().notNull(),
    searchName: searchKey().notNull(),
    /** What typed words are looked for in. */
    looseName: searchKey().generatedAlwaysAs(
      sql`replace(${withoutUmlauts(sql`search_name`)}, ' ', '')`,
    ),
    kind: tableKind().notNull(),
    ...position(),
    tableCount: integer().notNull(),
    surface: text(),
    covered: boolean(),
    lit: boolean(),
    accessNote: text(),
    openingHours: text(),
    status: tableStatus().notNull(),
    confirmations: integer().notNull().default(0),
    createdBy: profileRef(),
    updatedAt: instant().notNull(),
    /** When a player's edit was last applied. An import leaves such a table alone. */
    editedAt: instant(),
    /** The pin was placed where the server has no street data to check it against. */
    addressUnchecked: boolean().notNull().default(false),
  },
  (table) => [
    index("locations_by_position").on(table.lat, table.lng),
    index("locations_on_map")
      .using("gist", sql`point(${table.lng}, ${table.lat})`)
      .where(sql`${table.status} <> 'hidden'`),
    index("locations_pending")
      .on(table.updatedAt, table.id)
      .where(sql`${table.status} = 'pending'`),
    index("locations_hidden")
      .on(table.id, table.searchName)
      .where(sql`${table.status} = 'hidden'`),
    check("locations_table_count", sql`${table.tableCount} between 1 and 50`),
  ],
);

const locationRef = () =>
  uuid()
    .notNull()
    .references(() => locations.id, { onDelete: "cascade" });

export const locationConfirmations = pgTable(
  "location_confirmations",
  { locationId: locationRef(), profileId: profileRef().notNull() },
  (table) => [primaryKey({ columns: [table.locationId, table.profileId] })],
);

/** Edits that wait for approval. Applying or discarding one deletes it. */
export const locationEdits = pgTable(
  "location_edits",
  {
    id: primaryId(),
    locationId: locationRef(),
    proposedBy: profileRef().notNull(),
    changes: jsonb().$type<TableChanges>().notNull(),
    addressUnchecked: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex("location_edits_one_per_player").on(
      table.locationId,
      table.proposedBy,
    ),
    index("location_edits_by_age").on(table.createdAt, table.id),
    index("location_edits_by_proposer").on(table.proposedBy),
  ],
);

export const editConfirmations = pgTable(
  "edit_confirmations",
  {
    editId: uuid()
      .notNull()
      .references(() => locationEdits.id, { onDelete: "cascade" }),
    profileId: profileRef().notNull(),
  },
  (table) => [primaryKey({ columns: [table.editId, table.profileId] })],
);

/** Deleting the photo deletes this row too. */
export const locationPhotos = pgTable(
  "location_photos",
  {
    id: uuid()
      .primaryKey()
      .references(() => photos.id, { onDelete: "cascade" }),
    locationId: locationRef(),
    uploadedBy: profileRef().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("location_photos_by_location").on(table.locationId, table.createdAt),
    index("location_photos_by_uploader").on(table.uploadedBy),
  ],
);

/** How many tables each square of the map holds, at a few sizes. Only triggers write it. */
export const mapSquares = pgTable(
  "map_squares",
  {
    level: integer().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    kind: tableKind().notNull(),
    status: tableStatus().notNull(),
    count: integer().notNull(),
    latSum: doublePrecision().notNull(),
    lngSum: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({
      columns: [table.level, table.x, table.y, table.kind, table.status],
    }),
  ],
);

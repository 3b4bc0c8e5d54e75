import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { instant, position } from "../columns";
import { locations } from "./locations";

/**
 * What each imported file says of each table object; null where it says nothing.
 * Locations are worked out from all of it, so the order of imports does not matter.
 */
export const mappedTables = pgTable(
  "mapped_tables",
  {
    objectId: text().notNull(),
    fileName: text().notNull(),
    fileDate: instant().notNull(),
    ...position(),
    name: text(),
    isPublic: boolean(),
    isIndoor: boolean(),
    capacity: integer(),
    surface: text(),
    covered: boolean(),
    lit: boolean(),
    accessNote: text(),
    openingHours: text(),
  },
  (table) => [primaryKey({ columns: [table.objectId, table.fileName] })],
);

/** The location that a table object became, wherever players have moved it since. */
export const importLinks = pgTable(
  "import_links",
  {
    objectId: text().primaryKey(),
    locationId: uuid()
      .notNull()
      .references(() => locations.id, { onDelete: "cascade" }),
  },
  (table) => [index("import_links_by_location").on(table.locationId)],
);

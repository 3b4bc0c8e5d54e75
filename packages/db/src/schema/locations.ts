import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
} from "drizzle-orm/pg-core";

import { TABLE_KINDS, TABLE_STATUSES } from "@edgeball/rules/tables";

import { instant, position, primaryId, searchKey } from "../columns";
import { profileRef } from "./profiles";

export const tableKind = pgEnum("table_kind", TABLE_KINDS);
export const tableStatus = pgEnum("table_status", TABLE_STATUSES);

export const locations = pgTable(
  "locations",
  {
    id: primaryId(),
    name: text().notNull(),
    searchName: searchKey().notNull(),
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
  },
  (table) => [
    index("locations_by_position").on(table.lat, table.lng),
    check("locations_table_count", sql`${table.tableCount} between 1 and 50`),
  ],
);

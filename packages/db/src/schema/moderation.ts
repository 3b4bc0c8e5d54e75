import {
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import type { ModerationAction } from "@edgeball/rules/moderation";
import type { TableChanges } from "@edgeball/rules/tables";

import { instant, primaryId } from "../columns";
import { locations, tableStatus } from "./locations";
import { profileRef } from "./profiles";
import { reportTarget } from "./reports";

/** It holds ids and no text, so a rename or a deletion leaves no name behind. */
export const moderationLog = pgTable(
  "moderation_log",
  {
    id: primaryId(),
    /** Null for the server command. */
    moderatorId: profileRef(),
    action: text().$type<ModerationAction>().notNull(),
    targetType: reportTarget().notNull(),
    targetId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("moderation_log_by_age").on(table.createdAt, table.id),
    index("moderation_log_by_target").on(table.targetId, table.createdAt),
  ],
);

const locationRef = () =>
  uuid().references(() => locations.id, { onDelete: "cascade" });

/** The tables that a moderator hid. Those that an import retired have no row. */
export const hiddenTables = pgTable(
  "hidden_tables",
  {
    id: locationRef().primaryKey(),
    earlierStatus: tableStatus().notNull(),
    hiddenAt: instant().notNull(),
  },
  (table) => [index("hidden_tables_by_age").on(table.hiddenAt, table.id)],
);

export const hiddenEdits = pgTable(
  "hidden_edits",
  {
    id: uuid().primaryKey(),
    locationId: locationRef().notNull(),
    proposedBy: profileRef().notNull(),
    changes: jsonb().$type<TableChanges>().notNull(),
    addressUnchecked: boolean().notNull(),
    createdAt: instant().notNull(),
    hiddenAt: instant().notNull(),
  },
  (table) => [
    index("hidden_edits_by_age").on(table.hiddenAt, table.id),
    index("hidden_edits_by_proposer").on(table.proposedBy),
  ],
);

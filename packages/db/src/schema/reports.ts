import { sql } from "drizzle-orm";
import { index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { REPORT_TARGETS } from "@edgeball/rules/players";

import { instant, primaryId } from "../columns";
import { profileRef } from "./profiles";

export const reportTarget = pgEnum("report_target", REPORT_TARGETS);
export const reportStatus = pgEnum("report_status", ["open", "resolved"]);

export const reports = pgTable(
  "reports",
  {
    id: primaryId(),
    targetType: reportTarget().notNull(),
    targetId: uuid().notNull(),
    reporterId: profileRef().notNull(),
    reason: text().notNull(),
    /** The message or note that was reported: all that a moderator sees of a chat. */
    excerpt: text(),
    status: reportStatus().notNull().default("open"),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("reports_by_target").on(table.targetId),
    index("reports_by_reporter").on(table.reporterId),
    index("reports_open_by_target")
      .on(table.targetType, table.targetId)
      .where(sql`${table.status} = 'open'`),
    index("reports_open")
      .on(table.targetType, table.createdAt)
      .where(sql`${table.status} = 'open'`),
  ],
);

import type { Report } from "@edgeball/contract/reports";
import type { Db } from "@edgeball/db";
import { reports } from "@edgeball/db/schema/reports";

import { only } from "./sql";

export const insertReport = (
  db: Db,
  report: typeof reports.$inferInsert,
): Promise<Report> => db.insert(reports).values(report).returning().then(only);

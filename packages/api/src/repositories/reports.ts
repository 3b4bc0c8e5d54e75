import { and, countDistinct, desc, eq, inArray, ne, sql } from "drizzle-orm";

import type { FiledReport } from "@edgeball/contract/moderation";
import type { Report } from "@edgeball/contract/reports";
import type { Db } from "@edgeball/db";
import { reports } from "@edgeball/db/schema/reports";

import { iso, only } from "./sql";

export const isOpenReport = sql`${reports.status} = 'open'`;

export const insertReport = (
  db: Db,
  report: typeof reports.$inferInsert,
): Promise<Report> => db.insert(reports).values(report).returning().then(only);

export const selectReportsOn = (
  db: Db,
  targetId: string,
  limit: number,
): Promise<FiledReport[]> =>
  db
    .select({
      id: reports.id,
      reason: reports.reason,
      excerpt: reports.excerpt,
      status: reports.status,
      createdAt: iso(reports.createdAt),
    })
    .from(reports)
    .where(eq(reports.targetId, targetId))
    .orderBy(reports.status, desc(reports.createdAt))
    .limit(limit);

export async function countReporters(
  db: Db,
  targetId: string,
): Promise<number> {
  const rows = await db
    .select({ count: countDistinct(reports.reporterId) })
    .from(reports)
    .where(and(eq(reports.targetId, targetId), isOpenReport));
  return only(rows).count;
}

export async function resolveReportsOn(
  db: Db,
  targetId: string,
): Promise<void> {
  await db
    .update(reports)
    .set({ status: "resolved" })
    .where(and(eq(reports.targetId, targetId), isOpenReport));
}

/** Gives the reports that it changed. Those about the moderator stay open. */
export const resolveReportsAs = (
  db: Db,
  moderatorId: string,
  ids: string[],
): Promise<Pick<Report, "targetType" | "targetId">[]> =>
  db
    .update(reports)
    .set({ status: "resolved" })
    .where(
      and(
        inArray(reports.id, ids),
        isOpenReport,
        ne(reports.targetId, moderatorId),
      ),
    )
    .returning({ targetType: reports.targetType, targetId: reports.targetId });

import { and, eq, ne, sql, type SQL } from "drizzle-orm";

import type {
  Complaints,
  ListedEdit,
  ListedPlayer,
  ListedTable,
  PendingTable,
  QueueCounts,
} from "@edgeball/contract/moderation";
import type { Db } from "@edgeball/db";
import { locationEdits, locations } from "@edgeball/db/schema/locations";
import { profiles } from "@edgeball/db/schema/profiles";
import { reports } from "@edgeball/db/schema/reports";
import { QUEUE_COUNT_CAP } from "@edgeball/rules/moderation";

import { oldestFirst, type AgeSlice } from "./by-age";
import {
  approvalColumns,
  editColumns,
  placedTableColumns,
} from "./moderation-reviews";
import { playerColumns } from "./profiles";
import { isOpenReport } from "./reports";
import { iso, only } from "./sql";

const isPending = sql`${locations.status} = 'pending'`;

const editedTableIsShown = sql`not exists(select from locations hidden where hidden.id = ${locationEdits.locationId} and hidden.status = 'hidden')`;

const openOnSameTarget = sql`from reports other where other.target_id = ${reports.targetId} and other.status = 'open'`;

/** A table or a player stands in its queue once, in the place of its oldest open report. */
const isOldestOpen = sql`${isOpenReport} and not exists(select ${openOnSameTarget}
  and (other.created_at, other.id) < (${reports.createdAt}, ${reports.id}))`;

const isOnTable = eq(reports.targetType, "location");

const isOnPlayerBesides = (moderatorId: string): SQL | undefined =>
  and(eq(reports.targetType, "profile"), ne(reports.targetId, moderatorId));

const complaintColumns = {
  since: iso(reports.createdAt),
  firstReason: reports.reason,
  reportCount: sql<number>`(select count(*)::int ${openOnSameTarget})`,
};

export async function countQueues(
  db: Db,
  moderatorId: string,
): Promise<QueueCounts> {
  const count = (rows: SQL): SQL =>
    sql`(select count(*)::int from (select from ${rows} limit ${QUEUE_COUNT_CAP}) waiting)`;
  const countTargets = (condition: SQL | undefined): SQL =>
    count(
      sql`reports where ${and(isOpenReport, condition)} group by target_id order by target_id`,
    );
  const { rows } = await db.execute<QueueCounts>(sql`select
    ${count(sql`locations where ${isPending}`)} as "pendingTables",
    ${count(sql`location_edits where ${editedTableIsShown}`)} as "pendingEdits",
    ${countTargets(isOnTable)} as "reportedTables",
    ${countTargets(isOnPlayerBesides(moderatorId))} as "reportedPlayers"`);
  return only(rows);
}

export function selectPendingTables(
  db: Db,
  slice: AgeSlice,
): Promise<PendingTable[]> {
  const { updatedAt, id } = locations;
  const { onward, order } = oldestFirst(updatedAt, id, slice);
  return db
    .select({
      ...placedTableColumns,
      ...approvalColumns,
      since: iso(updatedAt),
    })
    .from(locations)
    .where(and(isPending, onward))
    .orderBy(order)
    .limit(slice.limit);
}

export function selectPendingEdits(
  db: Db,
  slice: AgeSlice,
): Promise<ListedEdit[]> {
  const { id, createdAt } = locationEdits;
  const { onward, order } = oldestFirst(createdAt, id, slice);
  return db
    .select({
      ...editColumns(locationEdits),
      confirmations: sql<number>`(select count(*)::int from edit_confirmations where edit_id = ${id})`,
      since: iso(createdAt),
    })
    .from(locationEdits)
    .innerJoin(locations, eq(locations.id, locationEdits.locationId))
    .where(and(editedTableIsShown, onward))
    .orderBy(order)
    .limit(slice.limit);
}

export function selectReportedTables(
  db: Db,
  slice: AgeSlice,
): Promise<(ListedTable & Complaints)[]> {
  const { createdAt, targetId } = reports;
  const { onward, order } = oldestFirst(createdAt, targetId, slice);
  return db
    .select({ ...placedTableColumns, ...complaintColumns })
    .from(reports)
    .innerJoin(locations, eq(locations.id, targetId))
    .where(and(isOnTable, isOldestOpen, onward))
    .orderBy(order)
    .limit(slice.limit);
}

export function selectReportedPlayers(
  db: Db,
  moderatorId: string,
  slice: AgeSlice,
): Promise<(ListedPlayer & Complaints)[]> {
  const { createdAt, targetId } = reports;
  const { onward, order } = oldestFirst(createdAt, targetId, slice);
  return db
    .select({
      ...playerColumns(profiles),
      ...complaintColumns,
      town: profiles.city,
    })
    .from(reports)
    .innerJoin(profiles, eq(profiles.id, targetId))
    .where(and(isOnPlayerBesides(moderatorId), isOldestOpen, onward))
    .orderBy(order)
    .limit(slice.limit);
}

import { and, eq, gt, inArray, sql, type SQL } from "drizzle-orm";

import type { ListedEdit, ListedTable } from "@edgeball/contract/moderation";
import type { Db } from "@edgeball/db";
import { games } from "@edgeball/db/schema/games";
import { locations } from "@edgeball/db/schema/locations";
import { hiddenEdits, hiddenTables } from "@edgeball/db/schema/moderation";
import { matchRequests } from "@edgeball/db/schema/requests";

import { latestFirst, type AgeSlice } from "./by-age";
import type { GameRow } from "./games";
import { editColumns, placedTableColumns } from "./moderation-reviews";
import { isOpen, type RequestRow } from "./requests";
import { iso, type Operand } from "./sql";

type HiddenTable = typeof hiddenTables.$inferSelect;
type HiddenEdit = typeof hiddenEdits.$inferSelect;

// Lets a search read the names from the index `locations_hidden`.
const isHidden = sql`${locations.status} = 'hidden'`;

const tableIsNamed = (name: string): SQL =>
  sql`strpos(${locations.searchName}, ${name}) > 0`;

export async function insertHiddenTable(
  db: Db,
  table: HiddenTable,
): Promise<void> {
  await db.insert(hiddenTables).values(table);
}

export async function takeHiddenTable(
  db: Db,
  id: string,
): Promise<HiddenTable | undefined> {
  const [taken] = await db
    .delete(hiddenTables)
    .where(eq(hiddenTables.id, id))
    .returning();
  return taken;
}

export function selectHiddenTables(
  db: Db,
  name: string,
  slice: AgeSlice,
): Promise<ListedTable[]> {
  const { hiddenAt, id } = hiddenTables;
  const { onward, order } = latestFirst(hiddenAt, id, slice);
  return db
    .select({ ...placedTableColumns, since: iso(hiddenAt) })
    .from(hiddenTables)
    .innerJoin(locations, eq(locations.id, id))
    .where(and(isHidden, tableIsNamed(name), onward))
    .orderBy(order)
    .limit(slice.limit);
}

export async function insertHiddenEdit(
  db: Db,
  edit: HiddenEdit,
): Promise<void> {
  await db.insert(hiddenEdits).values(edit);
}

export async function takeHiddenEdit(
  db: Db,
  id: string,
): Promise<HiddenEdit | undefined> {
  const [taken] = await db
    .delete(hiddenEdits)
    .where(eq(hiddenEdits.id, id))
    .returning();
  return taken;
}

export function selectHiddenEdits(
  db: Db,
  tableName: string,
  slice: AgeSlice,
): Promise<ListedEdit[]> {
  const { id, hiddenAt } = hiddenEdits;
  const { onward, order } = latestFirst(hiddenAt, id, slice);
  return db
    .select({
      ...editColumns(hiddenEdits),
      confirmations: sql<number>`0`,
      since: iso(hiddenAt),
    })
    .from(hiddenEdits)
    .innerJoin(locations, eq(locations.id, hiddenEdits.locationId))
    .where(and(tableIsNamed(tableName), onward))
    .orderBy(order)
    .limit(slice.limit);
}

const isOpenAt = (table: Operand<string>, now: Date): SQL | undefined =>
  and(
    eq(matchRequests.locationId, table),
    isOpen,
    gt(matchRequests.endsAt, now),
  );

export const selectOpenRequestsAt = (
  db: Db,
  locationId: string,
  now: Date,
): Promise<RequestRow[]> =>
  db.select().from(matchRequests).where(isOpenAt(locationId, now));

export const selectUnfinishedGamesAt = (
  db: Db,
  locationId: string,
  now: Date,
): Promise<GameRow[]> =>
  db
    .select()
    .from(games)
    .where(
      and(
        eq(games.locationId, locationId),
        inArray(games.status, ["on", "proposed"]),
        gt(games.endsAt, now),
      ),
    );

export const selectHiddenTablesOnPlay = (
  db: Db,
  now: Date,
): Promise<{ id: string }[]> =>
  db
    .select({ id: hiddenTables.id })
    .from(hiddenTables)
    // A count, since PostgreSQL would turn `exists` into a scan of every open request.
    .where(gt(db.$count(matchRequests, isOpenAt(hiddenTables.id, now)), 0));

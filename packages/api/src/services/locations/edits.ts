import { isDeepStrictEqual } from "node:util";

import { Refusal } from "@edgeball/contract/errors";
import type { TableDetail } from "@edgeball/contract/locations";
import type { TableEditForm } from "@edgeball/contract/table-forms";
import {
  changesTo,
  CONFIRMATIONS_NEEDED,
  movedPin,
  type TableChanges,
} from "@edgeball/rules/tables";

import type { Context, PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { toSearchKey } from "../../lib/search-key";
import { updateLocation, type LocationRow } from "../../repositories/locations";
import {
  addEditConfirmation,
  deleteConfirmations,
  deleteEdit,
  insertEdit,
  selectEdit,
  selectEditBy,
  selectEditsOf,
  updateEdit,
  type EditRow,
} from "../../repositories/table-contributions";
import { refreshPlayAround } from "../live";
import { acceptPin } from "./add";
import { contribute, tellContributor, withTable } from "./contribute";

type CheckedChanges = Pick<EditRow, "changes" | "addressUnchecked">;

async function checked(
  ctx: Context,
  changes: TableChanges,
  placeId: string | undefined,
  earlier: EditRow | undefined,
): Promise<CheckedChanges> {
  const pin = movedPin(changes);
  if (!pin) return { changes, addressUnchecked: false };
  if (earlier && isDeepStrictEqual(pin, movedPin(earlier.changes)))
    return { changes, addressUnchecked: earlier.addressUnchecked };
  return { changes, ...(await acceptPin(ctx, placeId, pin)) };
}

const tellApproved = (
  ctx: Context,
  table: LocationRow,
  edit: EditRow,
): Promise<void> =>
  tellContributor(
    ctx,
    edit.proposedBy,
    table.id,
    `Your edit to “${table.name}” is approved.`,
  );

/** Players often suggest the same thing. What has come true leaves the edits that still wait. */
async function trimWaitingEdits(
  ctx: Context,
  table: LocationRow,
  applied: TableChanges,
): Promise<void> {
  for (const edit of await selectEditsOf(ctx.db, table.id)) {
    const changes = changesTo({ ...table, ...applied }, edit.changes);
    if (Object.keys(changes).length === 0) {
      await deleteEdit(ctx.db, edit.id);
      await tellApproved(ctx, table, edit);
    } else if (!isDeepStrictEqual(changes, edit.changes))
      await updateEdit(ctx.db, edit.id, { changes });
  }
}

async function changeTable(
  ctx: Context,
  table: LocationRow,
  { changes, addressUnchecked }: CheckedChanges,
): Promise<void> {
  const pin = movedPin(changes);
  const startsOver = pin !== null && table.status === "pending";
  if (startsOver) await deleteConfirmations(ctx.db, table.id);
  await updateLocation(ctx.db, table.id, {
    ...changes,
    ...(pin && { addressUnchecked }),
    ...(startsOver && { confirmations: 0 }),
    searchName: toSearchKey(changes.name ?? table.name),
    updatedAt: ctx.now(),
    editedAt: ctx.now(),
  });
  await trimWaitingEdits(ctx, table, changes);
  refreshPlayAround(ctx, table);
  if (pin) refreshPlayAround(ctx, pin);
}

/** A creator changes their pending table at once. Any other edit waits, in place of that player's earlier one. */
export const editTable = (
  outer: PlayerContext,
  { id, placeId, ...wanted }: TableEditForm,
): Promise<TableDetail> =>
  contribute(outer, id, async (ctx, table) => {
    const changes = changesTo(table, wanted);
    const earlier = await selectEditBy(ctx.db, id, ctx.viewer.id);
    if (isDeepStrictEqual(changes, earlier?.changes)) return;
    if (earlier) await deleteEdit(ctx.db, earlier.id);
    if (Object.keys(changes).length === 0) return;

    const edit = await checked(ctx, changes, placeId, earlier);
    if (table.status === "pending" && table.createdBy === ctx.viewer.id)
      return changeTable(ctx, table, edit);
    await insertEdit(ctx.db, {
      ...edit,
      locationId: id,
      proposedBy: ctx.viewer.id,
      createdAt: ctx.now(),
    });
  });

export const withdrawEdit = (
  ctx: PlayerContext,
  id: string,
): Promise<TableDetail> => editTable(ctx, { id });

/** Takes an edit out of the queue, exactly once. */
async function settleEdit(
  outer: Context,
  editId: string,
  settle: (ctx: Context, table: LocationRow, edit: EditRow) => Promise<void>,
): Promise<void> {
  const { locationId } = found(await selectEdit(outer.db, editId), "edit");
  await withTable(outer, locationId, async (ctx, table) => {
    const edit = found(await selectEdit(ctx.db, editId), "edit");
    await deleteEdit(ctx.db, editId);
    await settle(ctx, table, edit);
  });
}

export const applyEdit = (outer: Context, editId: string): Promise<void> =>
  settleEdit(outer, editId, async (ctx, table, edit) => {
    await changeTable(ctx, table, edit);
    await tellApproved(ctx, table, edit);
  });

export const discardEdit = (outer: Context, editId: string): Promise<void> =>
  settleEdit(outer, editId, (ctx, table, edit) =>
    tellContributor(
      ctx,
      edit.proposedBy,
      table.id,
      `Your edit to “${table.name}” was not accepted.`,
    ),
  );

export const confirmEdit = (
  outer: PlayerContext,
  id: string,
  editId: string,
): Promise<TableDetail> =>
  contribute(outer, id, async (ctx) => {
    const stored = await selectEdit(ctx.db, editId);
    const edit = found(stored?.locationId === id ? stored : null, "edit");
    if (edit.proposedBy === ctx.viewer.id)
      throw new Refusal(
        "FORBIDDEN",
        "You suggested this edit, so other players must confirm it.",
      );

    const count = await addEditConfirmation(ctx.db, editId, ctx.viewer.id);
    if (count >= CONFIRMATIONS_NEEDED) await applyEdit(ctx, editId);
  });

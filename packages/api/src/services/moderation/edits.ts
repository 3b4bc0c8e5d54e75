import { Refusal } from "@edgeball/contract/errors";

import type { PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { insertHiddenEdit, takeHiddenEdit } from "../../repositories/hidden";
import {
  insertEdit,
  selectEdit,
  selectEditBy,
} from "../../repositories/table-contributions";
import { tellContributor, withTable } from "../locations/contribute";
import { applyEdit, discardEdit } from "../locations/edits";
import { inTransaction } from "../transaction";
import { logAction } from "./log";
import { assertNotHidden } from "./tables";

export async function approveEdit(
  outer: PlayerContext,
  id: string,
): Promise<void> {
  const { locationId } = found(await selectEdit(outer.db, id), "edit");
  await withTable(outer, locationId, async (ctx, table) => {
    assertNotHidden(table);
    await applyEdit(ctx, id);
    await logAction(ctx, "approve_edit", "location", locationId);
  });
}

export const hideEdit = (outer: PlayerContext, id: string): Promise<void> =>
  inTransaction(outer, async (ctx) => {
    const edit = found(await selectEdit(ctx.db, id), "edit");
    await discardEdit(ctx, id);
    await insertHiddenEdit(ctx.db, { ...edit, hiddenAt: ctx.now() });
    await logAction(ctx, "hide_edit", "location", edit.locationId);
  });

/** The edit waits for approval again, with no confirmations. */
export const restoreEdit = (outer: PlayerContext, id: string): Promise<void> =>
  inTransaction(outer, async (taking) => {
    const { hiddenAt, ...edit } = found(
      await takeHiddenEdit(taking.db, id),
      "edit",
    );
    await withTable(taking, edit.locationId, async (ctx, table) => {
      assertNotHidden(table);
      if (await selectEditBy(ctx.db, table.id, edit.proposedBy))
        throw new Refusal(
          "CONFLICT",
          "A newer edit has taken the place of this one. Decide on that first.",
        );
      await insertEdit(ctx.db, edit);
      await logAction(ctx, "restore_edit", "location", table.id);
      await tellContributor(
        ctx,
        edit.proposedBy,
        table.id,
        `Your edit to “${table.name}” is waiting for approval again.`,
      );
    });
  });

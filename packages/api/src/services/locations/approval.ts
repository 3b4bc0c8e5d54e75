import { Refusal } from "@edgeball/contract/errors";
import type { TableDetail } from "@edgeball/contract/locations";
import { CONFIRMATIONS_NEEDED } from "@edgeball/rules/tables";

import type { Context, PlayerContext } from "../../context";
import { updateLocation } from "../../repositories/locations";
import { addConfirmation } from "../../repositories/table-contributions";
import { refreshPlayAround } from "../live";
import { contribute, tellContributor, withTable } from "./contribute";

/** Puts a pending table on the map. Any other stays as it is. */
export const approveTable = (outer: Context, id: string): Promise<void> =>
  withTable(outer, id, async (ctx, table) => {
    if (table.status !== "pending") return;
    await updateLocation(ctx.db, id, {
      status: "approved",
      updatedAt: ctx.now(),
    });
    refreshPlayAround(ctx, table);
    await tellContributor(
      ctx,
      table.createdBy,
      id,
      `Your table “${table.name}” is approved, and on the map for everyone.`,
    );
  });

export const confirmTable = (
  outer: PlayerContext,
  id: string,
): Promise<TableDetail> =>
  contribute(outer, id, async (ctx, table) => {
    if (table.createdBy === ctx.viewer.id)
      throw new Refusal(
        "FORBIDDEN",
        "You added this table, so other players must confirm it.",
      );
    if (table.status !== "pending") return;

    const confirmations = await addConfirmation(ctx.db, id, ctx.viewer.id);
    await updateLocation(ctx.db, id, { confirmations });
    if (confirmations >= CONFIRMATIONS_NEEDED) await approveTable(ctx, id);
  });

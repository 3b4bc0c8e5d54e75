import type { TableDetail } from "@edgeball/contract/locations";

import type { Context, PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { lockLocation, type LocationRow } from "../../repositories/locations";
import { markStale } from "../live";
import { notify } from "../notifications/notify";
import { inTransaction } from "../transaction";
import { readTable } from "./find";

/** Whatever changes a table, its edits or its confirmations, or adds a photo, holds the table's lock. */
export const withTable = <Ctx extends Context, Result>(
  outer: Ctx,
  id: string,
  work: (ctx: Ctx, table: LocationRow) => Promise<Result>,
): Promise<Result> =>
  inTransaction(outer, async (ctx) =>
    work(ctx, found(await lockLocation(ctx.db, id), "table")),
  );

/** A player's change to a table that is not hidden. Gives the table as it is afterwards. */
export const contribute = (
  outer: PlayerContext,
  id: string,
  change: (ctx: PlayerContext, table: LocationRow) => Promise<void>,
): Promise<TableDetail> =>
  withTable(outer, id, async (ctx, table) => {
    await change(ctx, found(table.status === "hidden" ? null : table, "table"));
    return readTable(ctx, id);
  });

/** It names no actor, since who confirmed or moderated is nobody's business. An imported table has no contributor. */
export async function tellContributor(
  ctx: Context,
  profileId: string | null,
  locationId: string,
  text: string,
): Promise<void> {
  if (!profileId) return;
  markStale(ctx, [profileId], "locations");
  await notify(ctx, [profileId], {
    kind: "tables",
    text,
    target: { type: "table", id: locationId },
  });
}

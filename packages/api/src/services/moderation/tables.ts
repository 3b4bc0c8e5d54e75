import { Refusal } from "@edgeball/contract/errors";

import type { Context, PlayerContext } from "../../context";
import {
  insertHiddenTable,
  selectHiddenTablesOnPlay,
  selectOpenRequestsAt,
  selectUnfinishedGamesAt,
  takeHiddenTable,
} from "../../repositories/hidden";
import { updateLocation, type LocationRow } from "../../repositories/locations";
import { lockPlayersOf } from "../../repositories/player-locks";
import { resolveReportsOn } from "../../repositories/reports";
import { updateRequest } from "../../repositories/requests";
import { markStale } from "../live";
import { approveTable } from "../locations/approval";
import { tellContributor, withTable } from "../locations/contribute";
import { notify } from "../notifications/notify";
import { requestChanged } from "../requests/post";
import { warnOrganisersAt } from "../tournaments/departures";
import { logAction } from "./log";

export function assertNotHidden(table: LocationRow): void {
  if (table.status === "hidden")
    throw new Refusal("CONFLICT", "This table is hidden. Restore it first.");
}

export const approvePendingTable = (
  outer: PlayerContext,
  id: string,
): Promise<void> =>
  withTable(outer, id, async (ctx, table) => {
    assertNotHidden(table);
    if (table.status === "approved") return;
    await approveTable(ctx, id);
    await logAction(ctx, "approve_table", "location", id);
  });

async function cancelRequestsAt(
  ctx: Context,
  table: LocationRow,
): Promise<void> {
  const requests = await lockPlayersOf(
    ctx.db,
    () => selectOpenRequestsAt(ctx.db, table.id, ctx.now()),
    (open) => open.map((request) => request.creatorId),
  );
  for (const request of requests) {
    await updateRequest(ctx.db, request.id, { status: "cancelled" });
    requestChanged(ctx, request);
    await notify(ctx, [request.creatorId], {
      kind: "games",
      text: `“${table.name}” was taken off the map, so your request there is cancelled.`,
      eventAt: request.startsAt,
      target: { type: "request", id: request.id },
    });
  }
}

/** The game stays on, since its two players may know better, or just move. */
async function warnPlayersAt(ctx: Context, table: LocationRow): Promise<void> {
  const games = await selectUnfinishedGamesAt(ctx.db, table.id, ctx.now());
  for (const { hostId, guestId, startsAt, chatId } of games) {
    markStale(ctx, [hostId, guestId], "games", "chats", "locations");
    await notify(ctx, [hostId, guestId], {
      kind: "games",
      text: `“${table.name}” was taken off the map. Agree on another table for your game.`,
      eventAt: startsAt,
      target: { type: "chat", id: chatId },
    });
  }
}

export const hideTable = (outer: PlayerContext, id: string): Promise<void> =>
  withTable(outer, id, async (ctx, table) => {
    if (table.status === "hidden") return;
    const { db } = ctx;
    const hiddenAt = ctx.now();
    await cancelRequestsAt(ctx, table);
    await updateLocation(db, id, { status: "hidden", updatedAt: hiddenAt });
    await insertHiddenTable(db, { id, hiddenAt, earlierStatus: table.status });
    await resolveReportsOn(db, id);
    await logAction(ctx, "hide_table", "location", id);

    await warnPlayersAt(ctx, table);
    await warnOrganisersAt(ctx, id);
    await tellContributor(
      ctx,
      table.createdBy,
      id,
      `A moderator took your table “${table.name}” off the map.`,
    );
  });

/** A table that was pending waits again, so restoring approves nothing. */
export const restoreTable = (outer: PlayerContext, id: string): Promise<void> =>
  withTable(outer, id, async (ctx, table) => {
    if (table.status !== "hidden") return;
    const hidden = await takeHiddenTable(ctx.db, id);
    await updateLocation(ctx.db, id, {
      // An import retires only approved tables.
      status: hidden?.earlierStatus ?? "approved",
      updatedAt: ctx.now(),
    });
    await logAction(ctx, "restore_table", "location", id);
    await tellContributor(
      ctx,
      table.createdBy,
      id,
      `A moderator restored your table “${table.name}”.`,
    );
  });

export async function clearHiddenTables(outer: Context): Promise<void> {
  for (const { id } of await selectHiddenTablesOnPlay(outer.db, outer.now())) {
    await withTable(outer, id, async (ctx, table) => {
      if (table.status === "hidden") await cancelRequestsAt(ctx, table);
    });
  }
}

import type { Resource } from "@edgeball/contract";
import type { ServerEvent, ServerPayloads } from "@edgeball/contract/socket";
import type { Point } from "@edgeball/rules/geo";
import { cellAt } from "@edgeball/rules/grid";
import { RADII_KM } from "@edgeball/rules/requests";

import type { Context } from "../context";
import { rooms } from "../ports/realtime";
import { afterCommit } from "./transaction";

export function emitTo<Event extends ServerEvent>(
  ctx: Context,
  profileIds: string[],
  event: Event,
  payload: ServerPayloads[Event],
): void {
  afterCommit(ctx, () =>
    ctx.realtime.emit(profileIds.map(rooms.player), event, payload),
  );
}

/** Makes these players' apps read the resources again. */
export function markStale(
  ctx: Context,
  profileIds: string[],
  ...resources: Resource[]
): void {
  emitTo(ctx, profileIds, "stale", { resources });
}

/** Reaches the players whose Play list may hold a request at this table. */
export function refreshPlayAround(ctx: Context, table: Point): void {
  const areas = RADII_KM.map((radiusKm) => rooms.area(cellAt(table, radiusKm)));
  afterCommit(ctx, () => ctx.realtime.emit(areas, "play:changed", {}));
}

import { Refusal } from "@edgeball/contract/errors";
import type { Suspension } from "@edgeball/contract/moderation";

import type { Context, PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { lockProfiles, updateProfileRow } from "../../repositories/profiles";
import { resolveReportsOn } from "../../repositories/reports";
import { selectViewer } from "../../repositories/sessions";
import {
  deleteDevicesOf,
  deleteSessionsOf,
  selectSuspendedOnPlay,
} from "../../repositories/suspensions";
import { withdrawFromPlay } from "../profiles/withdraw";
import { tellOfOrganiser } from "../tournaments/departures";
import { inTransaction } from "../transaction";
import { logAction } from "./log";

async function takeOffPlay(ctx: Context, id: string): Promise<void> {
  const viewer = found(await selectViewer(ctx.db, id), "player");
  await withdrawFromPlay({ ...ctx, viewer });
}

/** Their sessions stay, good for nothing but being told the reason on each device. */
export const suspendPlayer = (
  outer: PlayerContext,
  { id, reason }: Suspension,
): Promise<void> =>
  inTransaction(outer, async (ctx) => {
    // First, for the order of its locks. A refusal below rolls it back.
    await takeOffPlay(ctx, id);
    const [stored] = await lockProfiles(ctx.db, [id]);
    const player = found(stored?.deletedAt ? null : stored, "player");
    if (player.suspendedAt) return;
    if (player.role === "moderator")
      throw new Refusal(
        "CONFLICT",
        "A moderator can't be suspended. Whoever runs the server must revoke the role first.",
      );

    await updateProfileRow(ctx.db, id, {
      suspendedAt: ctx.now(),
      suspensionReason: reason,
    });
    await deleteDevicesOf(ctx.db, id);
    await resolveReportsOn(ctx.db, id);
    await tellOfOrganiser(ctx, id, "away");
    await logAction(ctx, "suspend_player", "profile", id);
  });

export const restorePlayer = (
  outer: PlayerContext,
  id: string,
): Promise<void> =>
  inTransaction(outer, async (ctx) => {
    const [player] = await lockProfiles(ctx.db, [id]);
    const authId = found(player?.authId, "player");
    if (!player?.suspendedAt) return;

    // Their devices were signed out, so the old tokens must not come back to life.
    await deleteSessionsOf(ctx.db, authId);
    await updateProfileRow(ctx.db, id, {
      suspendedAt: null,
      suspensionReason: null,
    });
    await tellOfOrganiser(ctx, id, "back");
    await logAction(ctx, "restore_player", "profile", id);
  });

export async function clearSuspendedPlayers(ctx: Context): Promise<void> {
  for (const { id } of await selectSuspendedOnPlay(ctx.db, ctx.now()))
    await takeOffPlay(ctx, id);
}

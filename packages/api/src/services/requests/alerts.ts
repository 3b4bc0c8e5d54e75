import type { AlertForm, AlertState } from "@edgeball/contract/alerts";
import { statusAt, WANTS } from "@edgeball/rules/requests";

import type { Context, PlayerContext } from "../../context";
import {
  claimAlerts,
  selectAlert,
  updateAlert,
  upsertAlert,
} from "../../repositories/alerts";
import {
  selectRequest,
  selectViewedRequest,
} from "../../repositories/requests";
import { notify } from "../notifications/notify";
import { changeProfile, originOf, readMe } from "../profiles/me";
import { inTransaction } from "../transaction";

export const readAlert = async (ctx: PlayerContext): Promise<AlertState> => ({
  alert: (await selectAlert(ctx.db, ctx.viewer.id)) ?? null,
});

export async function turnAlertOn(
  ctx: PlayerContext,
  form: AlertForm,
): Promise<AlertState> {
  const { radiusKm, types = [], minRating = null, maxRating = null } = form;
  // With its kind switched off, the alert would never be heard.
  const { mutedKinds } = await readMe(ctx);
  if (mutedKinds.includes("alerts"))
    await changeProfile(ctx, {
      mutedKinds: mutedKinds.filter((kind) => kind !== "alerts"),
    });
  await upsertAlert(ctx.db, {
    ...originOf(ctx),
    profileId: ctx.viewer.id,
    radiusKm,
    types,
    minRating,
    maxRating,
    isOn: true,
  });
  return readAlert(ctx);
}

export async function turnAlertOff(ctx: PlayerContext): Promise<AlertState> {
  await updateAlert(ctx.db, ctx.viewer.id, { isOn: false });
  return { alert: null };
}

export const sendAlerts = (outer: Context, requestId: string): Promise<void> =>
  inTransaction(outer, async (ctx) => {
    const request = await selectRequest(ctx.db, requestId);
    const shown =
      request &&
      (await selectViewedRequest(ctx.db, request.creatorId, requestId));
    if (!shown || statusAt(request, ctx.now()) !== "open") return;

    await notify(ctx, await claimAlerts(ctx.db, request, ctx.now()), {
      kind: "alerts",
      actor: shown.creator,
      text: `${WANTS[request.type]} at ${shown.location.name}.`,
      eventAt: request.startsAt,
      target: { type: "request", id: requestId },
    });
  });

import { Refusal } from "@edgeball/contract/errors";
import type { TableDetail } from "@edgeball/contract/locations";
import type { NewTableForm } from "@edgeball/contract/table-forms";
import type { Point } from "@edgeball/rules/geo";
import { DUPLICATE_WITHIN_METRES } from "@edgeball/rules/tables";

import type { Context, PlayerContext } from "../../context";
import { toSearchKey } from "../../lib/search-key";
import {
  insertLocation,
  selectClosestTable,
} from "../../repositories/locations";
import { checkPin } from "../places/pin-check";
import { readTable } from "./find";

/** Refuses a pin that is too far from its address. */
export async function acceptPin(
  ctx: Context,
  placeId: string | undefined,
  pin: Point,
): Promise<{ addressUnchecked: boolean }> {
  if (!placeId)
    throw new Refusal(
      "BAD_REQUEST",
      "To move the pin, search for its address.",
    );
  const { verdict, message } = await checkPin(ctx, placeId, pin);
  if (verdict === "too_far") throw new Refusal("BAD_REQUEST", message);
  return { addressUnchecked: verdict === "unchecked" };
}

async function refuseDuplicate(ctx: Context, pin: Point): Promise<void> {
  const neighbour = await selectClosestTable(ctx.db, {
    ...pin,
    radiusKm: DUPLICATE_WITHIN_METRES / 1000,
  });
  if (neighbour)
    throw new Refusal(
      "POSSIBLE_DUPLICATE",
      `“${neighbour.name}” is within ${DUPLICATE_WITHIN_METRES} m of this pin. Is yours another table?`,
    );
}

export async function addTable(
  ctx: PlayerContext,
  { placeId, isDistinct, ...fields }: NewTableForm,
): Promise<TableDetail> {
  const pin = { lat: fields.lat, lng: fields.lng };
  const check = await acceptPin(ctx, placeId, pin);
  if (!isDistinct) await refuseDuplicate(ctx, pin);

  const id = await insertLocation(ctx.db, {
    ...fields,
    ...check,
    searchName: toSearchKey(fields.name),
    status: "pending",
    createdBy: ctx.viewer.id,
    updatedAt: ctx.now(),
  });
  return readTable(ctx, id);
}

import { Refusal } from "@edgeball/contract/errors";
import type {
  RequestDetail,
  RequestForm,
  Slot,
} from "@edgeball/contract/requests";
import type { Point } from "@edgeball/rules/geo";
import { MAX_OPEN_REQUESTS, windowProblem } from "@edgeball/rules/requests";
import type { TimeWindow } from "@edgeball/rules/time";

import type { Context, PlayerContext } from "../../context";
import { lockProfile, type ProfileRow } from "../../repositories/profiles";
import {
  countOpenRequests,
  insertRequest,
  markEndedRequestsExpired,
  updateRequest,
  type NewRequest,
} from "../../repositories/requests";
import { markStale, refreshPlayAround } from "../live";
import { playableTable } from "../locations/find";
import { enqueue } from "../queue";
import { inTransaction } from "../transaction";
import { readRequest } from "./view";

export function checkedWindow(
  ctx: Context,
  slot: Slot,
  before?: TimeWindow,
): { startsAt: Date; endsAt: Date } {
  const problem = windowProblem(slot, ctx.now(), before);
  if (problem) throw new Refusal("BAD_REQUEST", problem);
  return { startsAt: new Date(slot.startsAt), endsAt: new Date(slot.endsAt) };
}

export const creatorFacts = (
  creator: ProfileRow,
): Pick<NewRequest, "creatorRating" | "friendsOnly"> => ({
  creatorRating: creator.rating,
  friendsOnly: creator.contactPref === "friends_only",
});

export function requestChanged(
  ctx: Context,
  request: Point & { creatorId: string },
): void {
  refreshPlayAround(ctx, request);
  markStale(ctx, [request.creatorId], "games", "requests");
}

async function fieldsOf(
  ctx: PlayerContext,
  form: RequestForm,
  before?: TimeWindow,
): Promise<
  Omit<NewRequest, "creatorId" | "createdAt" | "creatorRating" | "friendsOnly">
> {
  const window = checkedWindow(ctx, form, before);
  const {
    id: locationId,
    lat,
    lng,
  } = await playableTable(ctx, form.locationId);
  const { type, minRating = null, maxRating = null, note } = form;
  return {
    ...window,
    locationId,
    lat,
    lng,
    type,
    minRating,
    maxRating,
    note: note || null,
  };
}

export const postRequest = (
  outer: PlayerContext,
  form: RequestForm,
): Promise<RequestDetail> =>
  inTransaction(outer, async (ctx) => {
    const fields = await fieldsOf(ctx, form);
    const creator = await lockProfile(ctx.db, ctx.viewer.id);
    if (
      (await countOpenRequests(ctx.db, creator.id, ctx.now())) >=
      MAX_OPEN_REQUESTS
    ) {
      throw new Refusal(
        "LIMIT_REACHED",
        `You have reached the limit of ${MAX_OPEN_REQUESTS} open requests. Cancel one to post another.`,
      );
    }

    const request = await insertRequest(ctx.db, {
      ...fields,
      ...creatorFacts(creator),
      creatorId: creator.id,
      createdAt: ctx.now(),
    });
    requestChanged(ctx, request);
    await enqueue(ctx, "sendAlerts", request.id);
    return readRequest(ctx, request.id);
  });

/** Every change to a request holds its creator's lock, so what this reads stays true. */
export async function lockOwnRequest(
  ctx: PlayerContext,
  id: string,
): Promise<RequestDetail> {
  await lockProfile(ctx.db, ctx.viewer.id);
  const request = await readRequest(ctx, id);
  if (request.eligibility !== "own")
    throw new Refusal(
      "FORBIDDEN",
      "Only the player who posted a request can change it.",
    );
  return request;
}

export const editRequest = (
  outer: PlayerContext,
  id: string,
  form: RequestForm,
): Promise<RequestDetail> =>
  inTransaction(outer, async (ctx) => {
    const before = await lockOwnRequest(ctx, id);
    if (before.status !== "open")
      throw new Refusal(
        "CONFLICT",
        "This request is no longer open, so it can't be edited.",
      );

    const request = await updateRequest(
      ctx.db,
      id,
      await fieldsOf(ctx, form, before),
    );
    requestChanged(ctx, request);
    if (request.locationId !== before.locationId)
      refreshPlayAround(ctx, before.location);
    return readRequest(ctx, id);
  });

export const expireRequests = (ctx: Context): Promise<void> =>
  markEndedRequestsExpired(ctx.db, ctx.now());

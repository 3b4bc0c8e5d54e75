import { Refusal } from "@edgeball/contract/errors";
import type { Game } from "@edgeball/contract/games";
import type { RequestDetail } from "@edgeball/contract/requests";

import type { PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { selectGameOfRequest } from "../../repositories/games";
import {
  insertRelease,
  selectViewedRequest,
  updateRequest,
} from "../../repositories/requests";
import { callOff, cancelGame } from "../games/call-off";
import { inTransaction } from "../transaction";
import { lockOwnRequest, requestChanged } from "./post";
import { presentRequest, readRequest } from "./view";

async function joinedGame(
  ctx: PlayerContext,
  requestId: string,
): Promise<Game> {
  const game = await selectGameOfRequest(ctx.db, ctx.viewer.id, requestId);
  if (!game) throw new Refusal("CONFLICT", "Nobody has joined this request.");
  return game;
}

export const leaveRequest = (
  outer: PlayerContext,
  id: string,
): Promise<RequestDetail> =>
  inTransaction(outer, async (ctx) => {
    const { eligibility } = await readRequest(ctx, id);
    if (eligibility !== "joined")
      throw new Refusal("CONFLICT", "You haven't joined this request.");
    await cancelGame(ctx, (await joinedGame(ctx, id)).id);
    // Leaving can hide a friends-only request from the leaver, who still gets this answer.
    return presentRequest(
      ctx,
      found(await selectViewedRequest(ctx.db, ctx.viewer.id, id), "request"),
    );
  });

export const releaseJoiner = (
  outer: PlayerContext,
  id: string,
): Promise<RequestDetail> =>
  inTransaction(outer, async (ctx) => {
    await lockOwnRequest(ctx, id);
    const game = await joinedGame(ctx, id);
    await insertRelease(ctx.db, id, game.partner.id);
    await callOff(ctx, game, "released");
    return readRequest(ctx, id);
  });

export const cancelRequest = (
  outer: PlayerContext,
  id: string,
): Promise<RequestDetail> =>
  inTransaction(outer, async (ctx) => {
    const { status } = await lockOwnRequest(ctx, id);
    if (status === "matched") await callOff(ctx, await joinedGame(ctx, id));
    if (status === "open")
      requestChanged(
        ctx,
        await updateRequest(ctx.db, id, { status: "cancelled" }),
      );
    return readRequest(ctx, id);
  });

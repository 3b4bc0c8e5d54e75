import { Refusal, type ErrorCode } from "@edgeball/contract/errors";
import { WHY_NOT_JOINABLE } from "@edgeball/rules/eligibility";

import type { PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { upsertDirectChat } from "../../repositories/chats";
import { insertGame } from "../../repositories/games";
import { lockProfiles } from "../../repositories/profiles";
import { selectRequest, updateRequest } from "../../repositories/requests";
import { tellPartner } from "../games/tell";
import { inTransaction } from "../transaction";
import { requestChanged } from "./post";
import { readRequest } from "./view";

const REFUSAL_CODES: Record<keyof typeof WHY_NOT_JOINABLE, ErrorCode> = {
  out_of_range: "OUT_OF_RANGE",
  own: "BAD_REQUEST",
  hidden: "NOT_FOUND",
  released: "FORBIDDEN",
  taken: "TAKEN",
  expired: "CONFLICT",
  cancelled: "CONFLICT",
};

export const joinRequest = (
  outer: PlayerContext,
  id: string,
): Promise<{ chatId: string }> =>
  inTransaction(outer, async (ctx) => {
    const { db, viewer } = ctx;
    const { creatorId } = found(await selectRequest(db, id), "request");
    await lockProfiles(db, [creatorId, viewer.id]);

    const { eligibility, creator, location } = await readRequest(ctx, id);
    if (eligibility !== "eligible" && eligibility !== "joined") {
      throw new Refusal(
        REFUSAL_CODES[eligibility],
        WHY_NOT_JOINABLE[eligibility],
      );
    }
    const chatId = await upsertDirectChat(db, creatorId, viewer.id, ctx.now());
    if (eligibility === "joined") return { chatId };

    const request = await updateRequest(db, id, {
      status: "matched",
      joinedBy: viewer.id,
    });
    const { locationId, startsAt, endsAt } = request;
    const game = await insertGame(db, {
      chatId,
      locationId,
      startsAt,
      endsAt,
      hostId: creatorId,
      guestId: viewer.id,
      requestId: id,
      status: "on",
      createdAt: ctx.now(),
    });
    requestChanged(ctx, request);
    await tellPartner(ctx, { ...game, partner: creator, location }, "joined");
    return { chatId };
  });

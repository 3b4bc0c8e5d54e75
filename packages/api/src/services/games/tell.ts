import type { Game } from "@edgeball/contract/games";
import type { Instant } from "@edgeball/rules/time";

import type { PlayerContext } from "../../context";
import { postMessage } from "../chats/messages";
import { markStale } from "../live";
import { notify } from "../notifications/notify";

/** Each is followed by the table's name. */
const NEWS = {
  joined: "joined your request at",
  left: "can't make your game at",
  released: "released you from the game at",
  called_off: "called off your game at",
  accepted: "accepted your proposal to play at",
  declined: "declined your proposal to play at",
  withdrawn: "withdrew the proposal to play at",
  moved: "agreed to the new time at",
};
export type GameNews = keyof typeof NEWS;

export function gamesChanged(ctx: PlayerContext, partnerId: string): void {
  markStale(ctx, [ctx.viewer.id, partnerId], "games", "chats", "requests");
}

/** Puts what the viewer did in the pair's chat and in the partner's inbox. */
export async function tellPartner(
  ctx: PlayerContext,
  game: Pick<Game, "id" | "chatId" | "partner" | "location"> & {
    startsAt: Instant;
  },
  news: GameNews,
): Promise<void> {
  const { chatId, partner } = game;
  await postMessage(ctx, {
    chatId,
    kind: news,
    senderId: ctx.viewer.id,
    subjectId: partner.id,
    refId: game.id,
  });
  await notify(ctx, [partner.id], {
    kind: "games",
    actor: ctx.viewer,
    text: `${NEWS[news]} ${game.location.name}.`,
    eventAt: game.startsAt,
    target: { type: "chat", id: chatId },
  });
  gamesChanged(ctx, partner.id);
}

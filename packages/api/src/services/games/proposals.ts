import type { Message } from "@edgeball/contract/chats";
import { Refusal } from "@edgeball/contract/errors";
import type { Game } from "@edgeball/contract/games";
import type { Table } from "@edgeball/contract/locations";
import type { ClientPayload } from "@edgeball/contract/socket";
import { MAX_WAITING_PROPOSALS } from "@edgeball/rules/requests";
import { hasEnded } from "@edgeball/rules/time";

import type { PlayerContext } from "../../context";
import {
  insertGame,
  selectTableOfPair,
  selectUnfinishedGames,
  updateGame,
} from "../../repositories/games";
import { updateRequest } from "../../repositories/requests";
import { assertMayContact, memberChat } from "../chats/access";
import { postMessage, sentBefore } from "../chats/messages";
import { playableTable } from "../locations/find";
import { notify, settleQuestion } from "../notifications/notify";
import { withPlayer } from "../profiles/others";
import { checkedWindow } from "../requests/post";
import { changeGame, readGame } from "./agenda";
import { callOff, closeGame } from "./call-off";
import { gamesChanged, tellPartner } from "./tell";

type Proposal = ClientPayload<"match:propose">;

/** Checks the proposal against the pair's other games, and returns its table. */
async function proposedTable(
  ctx: PlayerContext,
  { chatId, locationId, replacesId }: Proposal,
): Promise<Table> {
  const unfinished = await selectUnfinishedGames(
    ctx.db,
    ctx.viewer.id,
    ctx.now(),
  );
  const games = unfinished.filter((game) => game.chatId === chatId);
  if (
    games.filter((game) => game.status === "proposed" && game.proposedByMe)
      .length >= MAX_WAITING_PROPOSALS
  ) {
    throw new Refusal(
      "LIMIT_REACHED",
      `You have ${MAX_WAITING_PROPOSALS} proposals waiting here. Withdraw one first.`,
    );
  }

  if (
    replacesId &&
    !games.some(({ id, status }) => id === replacesId && status === "on")
  )
    throw new Refusal(
      "CONFLICT",
      "That game is no longer on. Propose a new one.",
    );
  // The pair can meet again at the partner's unconfirmed table.
  const known = await selectTableOfPair(ctx.db, chatId, locationId);
  return known?.status === "pending" ? known : playableTable(ctx, locationId);
}

export async function proposeGame(
  outer: PlayerContext,
  proposal: Proposal,
): Promise<Message> {
  const { chatId, clientId, replacesId } = proposal;
  await outer.limiter.spend("messages", outer.viewer.id);
  const { partnerId } = await memberChat(outer, chatId);
  if (!partnerId)
    throw new Refusal(
      "BAD_REQUEST",
      "Propose a game in a chat with one player.",
    );

  return withPlayer(outer, partnerId, async (ctx, partner) => {
    assertMayContact(partner);
    const repeated = await sentBefore(ctx, proposal);
    if (repeated) return repeated;

    const window = checkedWindow(ctx, proposal);
    const table = await proposedTable(ctx, proposal);
    const game = await insertGame(ctx.db, {
      ...window,
      chatId,
      replacesId,
      hostId: ctx.viewer.id,
      guestId: partnerId,
      locationId: table.id,
      status: "proposed",
      createdAt: ctx.now(),
    });
    await notify(ctx, [partnerId], {
      kind: "games",
      actor: ctx.viewer,
      text: `proposes ${replacesId ? "a new time" : "a game"} at ${table.name}.`,
      eventAt: game.startsAt,
      target: { type: "chat", id: chatId },
      question: { type: "proposal", id: game.id },
      expiresAt: game.endsAt,
    });
    gamesChanged(ctx, partnerId);
    return postMessage(ctx, {
      chatId,
      clientId,
      kind: "proposal",
      senderId: ctx.viewer.id,
      refId: game.id,
    });
  });
}

function assertAnswerable(game: Game): void {
  if (game.proposedByMe)
    throw new Refusal("FORBIDDEN", "The other player answers your proposal.");
  if (game.status !== "proposed")
    throw new Refusal("CONFLICT", "This proposal is no longer open.");
}

/** The new game takes over the old one's request, which then reopens at the time last agreed. */
async function replaceGame(
  ctx: PlayerContext,
  replacedId: string,
  by: Game,
): Promise<string | null> {
  const { requestId } = await readGame(ctx, replacedId);
  await closeGame(ctx, replacedId, "replaced");
  if (requestId) {
    await updateRequest(ctx.db, requestId, {
      locationId: by.location.id,
      startsAt: new Date(by.startsAt),
      endsAt: new Date(by.endsAt),
    });
  }
  return requestId;
}

export const acceptProposal = (
  outer: PlayerContext,
  id: string,
): Promise<Game> =>
  changeGame(outer, id, async (ctx, game) => {
    if (game.status === "on" && !game.proposedByMe) return;
    assertAnswerable(game);
    if (hasEnded(game, ctx.now()))
      throw new Refusal("CONFLICT", "The proposed time has passed.");
    if (game.location.status === "hidden")
      throw new Refusal("CONFLICT", "That table is no longer on the map.");

    const requestId =
      game.replacesId && (await replaceGame(ctx, game.replacesId, game));
    await updateGame(ctx.db, id, { status: "on", requestId });
    await settleQuestion(ctx, { type: "proposal", id });
    await tellPartner(ctx, game, game.replacesId ? "moved" : "accepted");
  });

export const declineProposal = (
  outer: PlayerContext,
  id: string,
): Promise<Game> =>
  changeGame(outer, id, async (ctx, game) => {
    if (game.status === "declined") return;
    assertAnswerable(game);
    await callOff(ctx, game);
  });

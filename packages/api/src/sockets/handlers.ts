import type { Socket } from "socket.io";

import { Refusal } from "@edgeball/contract/errors";
import { DONE } from "@edgeball/contract/fields";
import type {
  ClientEvent,
  ClientPayload,
  ClientResults,
  ServerPayloads,
} from "@edgeball/contract/socket";
import { cellsAround } from "@edgeball/rules/grid";

import type { PlayerContext } from "../context";
import { rooms } from "../ports/realtime";
import { sendMessage } from "../services/chats/messages";
import { proposeGame } from "../services/games/proposals";
import { visibleTournament } from "../services/tournaments/access";

type Handlers = {
  [Event in ClientEvent]: (
    ctx: PlayerContext,
    payload: ClientPayload<Event>,
    socket: Socket,
  ) => Promise<ClientResults[Event]>;
};

const signalBlock =
  (socket: Socket, chatId: string) =>
  (error: unknown): never => {
    if (
      error instanceof Refusal &&
      (error.code === "UNAVAILABLE" || error.code === "FRIENDS_ONLY")
    ) {
      const refusal: ServerPayloads["chat:blocked"] = {
        chatId,
        code: error.code,
        message: error.message,
      };
      socket.emit("chat:blocked", refusal);
    }
    throw error;
  };

async function watchCells(
  socket: Socket,
  cells: string[],
): Promise<typeof DONE> {
  for (const room of [...socket.rooms]) {
    if (room.startsWith(rooms.area(""))) await socket.leave(room);
  }
  await socket.join(cells.map(rooms.area));
  return DONE;
}

export const handlers: Handlers = {
  "message:send": (ctx, draft, socket) =>
    sendMessage(ctx, draft).catch(signalBlock(socket, draft.chatId)),
  "match:propose": (ctx, proposal, socket) =>
    proposeGame(ctx, proposal).catch(signalBlock(socket, proposal.chatId)),
  "play:watch": (_ctx, area, socket) =>
    watchCells(socket, cellsAround(area, area.radiusKm)),
  "play:unwatch": (_ctx, _nothing, socket) => watchCells(socket, []),
  async "tournament:watch"(ctx, { id }, socket) {
    await visibleTournament(ctx, id);
    await socket.join(rooms.tournament(id));
    return DONE;
  },
  async "tournament:unwatch"(_ctx, { id }, socket) {
    await socket.leave(rooms.tournament(id));
    return DONE;
  },
};

import type { Server, Socket } from "socket.io";

import { Refusal } from "@edgeball/contract/errors";
import {
  clientEvents,
  type ClientEvent,
  type ClientPayload,
} from "@edgeball/contract/socket";

import type { Context } from "../context";
import { toErrorBody } from "../lib/error-body";
import { rooms, type Realtime } from "../ports/realtime";
import { authenticate, viewerOf } from "../services/auth/sessions";
import { handlers } from "./handlers";

const MAX_WAITING_EVENTS = 1000;

export const socketRealtime = (io: Server): Realtime => ({
  emit(to, event, payload) {
    // To Socket.IO, no rooms means everybody.
    if (to.length > 0) io.to(to).emit(event as string, payload);
  },
  disconnect: (room) => io.in(room).disconnectSockets(true),
});

function tokenOf(socket: Socket): string {
  const token: unknown = socket.handshake.auth.token;
  return typeof token === "string" ? token : "";
}

async function answer<Event extends ClientEvent>(
  ctx: Context,
  socket: Socket,
  event: Event,
  payload: unknown,
): Promise<unknown> {
  try {
    // Checked for every event, so a session that has ended can do nothing more.
    const viewer = viewerOf(await authenticate(ctx, tokenOf(socket)));
    const parsed = clientEvents[event].safeParse(payload);
    if (parsed.error)
      throw new Refusal("BAD_REQUEST", parsed.error.issues[0]?.message ?? "");
    return await handlers[event](
      { ...ctx, viewer },
      parsed.data as ClientPayload<Event>,
      socket,
    );
  } catch (error) {
    return { error: toErrorBody(error, ctx.log) };
  }
}

/** One socket's events run in turn, so that its messages are numbered as they were sent. */
function listen(ctx: Context, socket: Socket): void {
  let queue = Promise.resolve();
  let waiting = 0;
  for (const event of Object.keys(clientEvents) as ClientEvent[]) {
    socket.on(event, (...args: unknown[]) => {
      if (++waiting > MAX_WAITING_EVENTS) return void socket.disconnect(true);
      const acknowledge =
        typeof args.at(-1) === "function"
          ? (args.pop() as (result: unknown) => void)
          : undefined;
      queue = queue.then(async () => {
        const result = await answer(ctx, socket, event, args[0]);
        waiting--;
        acknowledge?.(result);
      });
    });
  }
}

export function serveSockets(io: Server, ctx: Context): void {
  io.use(async (socket, next) => {
    try {
      const session = await authenticate(ctx, tokenOf(socket));
      socket.data = {
        rooms: [
          rooms.player(viewerOf(session).id),
          rooms.session(session.sessionId),
        ],
      };
      next();
    } catch (error) {
      const data = toErrorBody(error, ctx.log);
      next(Object.assign(new Error(data.message), { data }));
    }
  });
  io.on("connection", (socket) => {
    void socket.join(socket.data.rooms);
    listen(ctx, socket);
  });
}

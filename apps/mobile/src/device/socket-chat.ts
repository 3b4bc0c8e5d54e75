import { io } from "socket.io-client";

import { endsSession, type ErrorBody } from "@edgeball/contract/errors";
import { SECOND } from "@edgeball/rules/time";

import type { ConnectChat } from "./chat-transport";

const LONGEST_WAIT = 5 * SECOND;

export const socketChat =
  (serverUrl: string, firstWait = SECOND / 2): ConnectChat =>
  (token, listener) => {
    const socket = io(serverUrl, {
      auth: { token },
      // With no polling, servers need no sticky sessions.
      transports: ["websocket"],
      forceNew: true,
      reconnectionDelay: firstWait,
      reconnectionDelayMax: LONGEST_WAIT,
    });

    // Socket.IO gives up after a refused handshake, and when the server hangs up.
    let retry: ReturnType<typeof setTimeout> | undefined;
    let wait = firstWait;
    function keepTrying(): void {
      if (socket.active) return;
      retry = setTimeout(() => socket.connect(), wait);
      wait = Math.min(2 * wait, LONGEST_WAIT);
    }

    socket.onAny(listener.onEvent);
    socket.on("connect", () => {
      wait = firstWait;
      listener.onConnectionChange(true);
    });
    socket.on("disconnect", () => {
      listener.onConnectionChange(false);
      keepTrying();
    });
    socket.on("connect_error", ({ data }: Error & { data?: ErrorBody }) => {
      if (data && endsSession(data.code)) listener.onSessionEnded(data);
      else keepTrying();
    });

    return {
      async emit(event, payload) {
        // Socket.IO would buffer it, and send it long after the player gave up.
        if (!socket.connected) throw new Error("Not connected");
        return socket
          .timeout(15 * SECOND)
          .emitWithAck(event as string, payload);
      },
      close() {
        clearTimeout(retry);
        socket.off().offAny().disconnect();
      },
    };
  };

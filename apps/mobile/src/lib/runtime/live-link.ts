import { createStore, type StoreApi } from "zustand/vanilla";

import { Refusal, type ErrorBody } from "@edgeball/contract/errors";
import type {
  ClientEvent,
  ClientPayload,
  ClientResults,
  ServerEvent,
  ServerPayloads,
} from "@edgeball/contract/socket";

import type { ChatTransport, ConnectChat } from "../../device/chat-transport";

/** The socket as the app sees it: one object across connections and sessions. */
export interface LiveLink {
  isConnected: StoreApi<boolean>;
  /** Returns the way to close it. */
  open(token: string): () => void;
  on<Event extends ServerEvent>(
    event: Event,
    listener: (payload: ServerPayloads[Event]) => void,
  ): () => void;
  /** Rejects as an API call does. */
  emit<Event extends ClientEvent>(
    event: Event,
    payload: ClientPayload<Event>,
  ): Promise<ClientResults[Event]>;
}

export function createLiveLink(
  connect: ConnectChat,
  onSessionEnded: (reason: ErrorBody) => void,
): LiveLink {
  const isConnected = createStore(() => false);
  const listeners = new Set<(event: ServerEvent, payload: unknown) => void>();
  let transport: ChatTransport | undefined;

  return {
    isConnected,
    open(token) {
      const opened = connect(token, {
        onEvent: (event, payload) =>
          listeners.forEach((listener) => listener(event, payload)),
        onConnectionChange: (connected) => isConnected.setState(connected),
        onSessionEnded,
      });
      transport = opened;
      return () => {
        opened.close();
        isConnected.setState(false);
      };
    },
    on(wanted, listener) {
      const filtered = (event: ServerEvent, payload: unknown): void => {
        if (event === wanted)
          listener(payload as ServerPayloads[typeof wanted]);
      };
      listeners.add(filtered);
      return () => listeners.delete(filtered);
    },
    async emit(event, payload) {
      if (!transport) throw new Error("Not connected");
      const answer = await transport.emit(event, payload);
      if ("error" in answer)
        throw new Refusal(answer.error.code, answer.error.message);
      return answer;
    },
  };
}

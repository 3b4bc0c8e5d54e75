import { createStore, type StoreApi } from "zustand/vanilla";

import {
  endsSession,
  Refusal,
  type ErrorBody,
} from "@edgeball/contract/errors";
import type {
  ClientEvent,
  ClientPayload,
  ClientResults,
  ServerEvent,
  ServerPayloads,
} from "@edgeball/contract/socket";
import { SECOND } from "@edgeball/rules/time";

import type { ChatTransport, ConnectChat } from "../../device/chat-transport";

const FIRST_HANDSHAKE = 10 * SECOND;

/** The socket as the app sees it: one object across connections and sessions. */
export interface LiveLink {
  isConnected: StoreApi<boolean>;
  /** The first handshake is under way, and what is emitted waits for it. */
  isStarting: StoreApi<boolean>;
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
  const isStarting = createStore(() => false);
  const listeners = new Set<(event: ServerEvent, payload: unknown) => void>();
  let transport: ChatTransport | undefined;

  const started = (): Promise<void> =>
    new Promise((resolve) => {
      const stop = isStarting.subscribe(() => {
        stop();
        resolve();
      });
    });

  return {
    isConnected,
    isStarting,
    open(token) {
      isStarting.setState(true);
      const patience = setTimeout(report, FIRST_HANDSHAKE, false);
      function report(connected: boolean): void {
        clearTimeout(patience);
        isConnected.setState(connected);
        isStarting.setState(false);
      }

      const opened = connect(token, {
        onEvent: (event, payload) =>
          listeners.forEach((listener) => listener(event, payload)),
        onConnectionChange: report,
        onSessionEnded,
      });
      transport = opened;
      return () => {
        opened.close();
        report(false);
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
      const line = transport;
      if (!line) throw new Error("Not connected");
      if (isStarting.getState()) await started();

      const answer = await line.emit(event, payload);
      if (!("error" in answer)) return answer;
      if (endsSession(answer.error.code)) onSessionEnded(answer.error);
      throw new Refusal(answer.error.code, answer.error.message);
    },
  };
}

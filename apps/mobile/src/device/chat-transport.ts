import type { ErrorBody } from "@edgeball/contract/errors";
import type {
  Acknowledgement,
  ClientEvent,
  ClientPayload,
  ServerEvent,
  ServerPayloads,
} from "@edgeball/contract/socket";

export interface ChatListener {
  onEvent<Event extends ServerEvent>(
    event: Event,
    payload: ServerPayloads[Event],
  ): void;
  onConnectionChange(isConnected: boolean): void;
  onSessionEnded(reason: ErrorBody): void;
}

export interface ChatTransport {
  /** Rejects if the connection is down or drops. Nothing is sent later. */
  emit<Event extends ClientEvent>(
    event: Event,
    payload: ClientPayload<Event>,
  ): Promise<Acknowledgement<Event>>;
  close(): void;
}

/** Connects, and keeps reconnecting until it is closed or the session ends. */
export type ConnectChat = (
  token: string,
  listener: ChatListener,
) => ChatTransport;

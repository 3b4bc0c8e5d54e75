import type {
  DeviceToken,
  PushPayload,
} from "@edgeball/contract/notifications";

/** What a push vendor implements. The app is complete without one. */
export interface PushService {
  /** Asks the player's leave. Null if it is refused. */
  requestToken(): Promise<DeviceToken | null>;
  /** Starts delivery, once the server knows the token. */
  register(token: DeviceToken): Promise<void>;
  /** Calls the handler when the player opens a push. Returns the way to stop. */
  onReceive(handler: (payload: PushPayload) => void): () => void;
}

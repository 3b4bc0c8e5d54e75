import { z } from "zod";

import { MAX_MESSAGE_LENGTH } from "@edgeball/rules/chat";

import type { Resource } from ".";
import type { Message } from "./chats";
import type { ErrorBody } from "./errors";
import { byId, id, line, point, prose, type DONE } from "./fields";
import type { Notification } from "./notifications";
import { radiusChoice, slot } from "./requests";

export const messageText = prose(
  1,
  MAX_MESSAGE_LENGTH,
  "A message has 1 to 2,000 characters.",
);

const inChat = z.object({
  chatId: id,
  /** The same id twice makes one message. */
  clientId: line(1, 100, '"clientId" has 1 to 100 characters.').optional(),
});

/** What the app may emit. Every event needs a player, and is acknowledged. */
export const clientEvents = {
  "message:send": inChat.extend({ text: messageText }),
  "match:propose": inChat.extend({ ...slot.shape, replacesId: id.optional() }),
  "play:watch": point.extend({ radiusKm: radiusChoice }),
  "play:unwatch": z.object({}).default({}),
  /** Brings `stale` for each change to a tournament that the player may see. */
  "tournament:watch": byId,
  "tournament:unwatch": byId,
};
export type ClientEvent = keyof typeof clientEvents;
export type ClientPayload<Event extends ClientEvent> = z.infer<
  (typeof clientEvents)[Event]
>;

export interface ClientResults {
  "message:send": Message;
  "match:propose": Message;
  "play:watch": typeof DONE;
  "play:unwatch": typeof DONE;
  "tournament:watch": typeof DONE;
  "tournament:unwatch": typeof DONE;
}
export type Acknowledgement<Event extends ClientEvent> =
  ClientResults[Event] | { error: ErrorBody };

export interface ServerPayloads {
  "message:new": Message;
  "chat:read": { chatId: string; seq: number };
  "chat:blocked": ErrorBody & { chatId: string };
  "notification:new": Omit<Notification, "id" | "isRead" | "createdAt">;
  /** Some request changed in the watched area. It names none, so it can reveal none. */
  "play:changed": Record<string, never>;
  /** What the app holds of these resources is out of date. */
  stale: { resources: Resource[] };
}
export type ServerEvent = keyof ServerPayloads;

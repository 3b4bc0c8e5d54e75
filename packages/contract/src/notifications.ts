import { z } from "zod";

import {
  NOTIFICATION_KINDS,
  QUESTION_TYPES,
  TARGET_TYPES,
} from "@edgeball/rules/notifications";
import { PLATFORMS } from "@edgeball/rules/players";

import {
  done,
  instant,
  line,
  ownId,
  ownInstant,
  pageOf,
  paging,
} from "./fields";
import { playerSchema } from "./profiles";
import { route } from "./route";

const targetSchema = z.object({ type: z.enum(TARGET_TYPES), id: ownId });
export type Target = z.infer<typeof targetSchema>;

const questionSchema = z.object({ type: z.enum(QUESTION_TYPES), id: ownId });
export type Question = z.infer<typeof questionSchema>;

const notificationSchema = z.object({
  id: ownId,
  kind: z.enum(NOTIFICATION_KINDS),
  actor: playerSchema.nullable(),
  text: z.string().describe("Follows the actor's name, if there is an actor"),
  eventAt: ownInstant.nullable().describe("When the game or event takes place"),
  target: targetSchema,
  question: questionSchema
    .nullable()
    .describe("Set while it waits for an answer"),
  isRead: z.boolean(),
  createdAt: ownInstant,
});
export type Notification = z.infer<typeof notificationSchema>;

export const sentenceOf = ({
  actor,
  text,
}: Pick<Notification, "actor" | "text">): string =>
  actor ? `${actor.displayName} ${text}` : text;

export interface PushPayload {
  title: string;
  body: string;
  target: Target;
}

const deviceTokenSchema = z.object({
  token: line(1, 500, "A device token has 1 to 500 characters."),
  platform: z.enum(PLATFORMS),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

const badgesSchema = z.object({ inbox: z.number(), chats: z.number() });
export type Badges = z.infer<typeof badgesSchema>;

export const notifications = {
  list: route(
    "player",
    "GET",
    "/notifications",
    "List your inbox: questions first, then newest first",
  )
    .input(paging)
    .output(pageOf(notificationSchema)),
  badges: route(
    "player",
    "GET",
    "/me/badges",
    "Count what is new in the inbox, and the unread chats",
  ).output(badgesSchema),
  markRead: route(
    "player",
    "POST",
    "/notifications/read",
    "Mark the inbox read up to an instant",
  )
    .input(z.object({ until: instant }))
    .output(done),
  registerDevice: route(
    "player",
    "PUT",
    "/me/device-token",
    "Receive push on this device until it signs out",
  )
    .input(deviceTokenSchema)
    .output(done),
};

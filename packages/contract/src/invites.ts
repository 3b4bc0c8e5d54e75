import { z } from "zod";

import {
  bareCode,
  codeFault,
  EVENT_KINDS,
  MAX_INVITED_AT_ONCE,
} from "@edgeball/rules/invites";

import { done, id, ownId, ownInstant, pageOf, paging } from "./fields";
import { playerSchema } from "./profiles";
import { route } from "./route";

export const byCode = z.object({
  code: z
    .string()
    .overwrite(bareCode)
    .superRefine((code, ctx) => {
      const message = codeFault(code);
      if (message) ctx.addIssue({ code: "custom", message });
    }),
});

export const inviteeIds = z
  .array(id)
  .max(
    MAX_INVITED_AT_ONCE,
    `Invite up to ${MAX_INVITED_AT_ONCE} friends at once.`,
  );

const eventRefSchema = z.object({ kind: z.enum(EVENT_KINDS), id });
/** A league or a tournament. */
export type EventRef = z.infer<typeof eventRefSchema>;

const eventPreviewSchema = eventRefSchema.extend({
  name: z.string(),
  description: z.string().nullable(),
  host: playerSchema,
  playerCount: z.number(),
  maxPlayers: z.number(),
  startsAt: ownInstant.nullable(),
  tableName: z.string().nullable(),
  isIn: z.boolean(),
  whyNot: z.string().nullable().describe("Why you can't join, fit to show"),
});
/** What a code or an invitation shows of its event. */
export type EventPreview = z.infer<typeof eventPreviewSchema>;

const invitationSchema = eventPreviewSchema.extend({ inviter: playerSchema });
export type Invitation = z.infer<typeof invitationSchema>;

const guestListSchema = z.object({
  name: z.string(),
  code: z.string(),
  mayRenew: z.boolean(),
  joinedIds: z.array(ownId),
  invitedIds: z.array(ownId).describe("Your friends who have yet to answer"),
});
export type GuestList = z.infer<typeof guestListSchema>;

const withCode = (verb: string, summary: string) =>
  route("player", "POST", `/invites/{code}/${verb}`, summary)
    .input(byCode)
    .output(eventPreviewSchema);

const answer = (verb: string, summary: string) =>
  route("player", "POST", `/me/invitations/{kind}/{id}/${verb}`, summary).input(
    eventRefSchema,
  );

export const invites = {
  preview: route(
    "player",
    "GET",
    "/invites/{code}",
    "See the league or tournament that a code is for",
  )
    .input(byCode)
    .output(eventPreviewSchema),
  join: withCode("accept", "Join by code"),
  keep: withCode("keep", "See a private tournament without entering it"),
  received: route(
    "player",
    "GET",
    "/me/invitations",
    "List the invitations that wait for your answer, newest first",
  )
    .input(paging)
    .output(pageOf(invitationSchema)),
  accept: answer("accept", "Accept an invitation").output(eventPreviewSchema),
  decline: answer("decline", "Decline an invitation, silently").output(done),
  guestList: route(
    "player",
    "GET",
    "/events/{kind}/{id}/invitations",
    "Read an event's code, and who is in or invited",
  )
    .input(eventRefSchema)
    .output(guestListSchema),
  send: route(
    "player",
    "POST",
    "/events/{kind}/{id}/invitations",
    "Invite friends",
  )
    .input(eventRefSchema.extend({ profileIds: inviteeIds }))
    .output(guestListSchema),
  renew: route(
    "player",
    "POST",
    "/events/{kind}/{id}/code",
    "Replace an event's code, so that the old one stops working",
  )
    .input(eventRefSchema)
    .output(guestListSchema),
};

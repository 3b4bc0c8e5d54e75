import { z } from "zod";

import { NOTIFICATION_KINDS } from "@edgeball/rules/notifications";
import {
  CONTACT_PREFS,
  LEVELS,
  NAME_LENGTH,
  ROLES,
} from "@edgeball/rules/players";

import { done, line, ownInstant, photoFile } from "./fields";
import { playerSchema } from "./profiles";
import { route } from "./route";

export const DELETED_NAME = "Deleted player";

/** The sections of the text "delete-account" that the app shows before it deletes. */
export const DELETION_HEADINGS = { goes: "What goes", stays: "What stays" };

export const profileForm = z.object({
  displayName: line(
    NAME_LENGTH.min,
    NAME_LENGTH.max,
    `A name has ${NAME_LENGTH.min} to ${NAME_LENGTH.max} characters.`,
  ).refine(
    (name) => name.toLowerCase() !== DELETED_NAME.toLowerCase(),
    "That name is kept for deleted accounts.",
  ),
  homePlaceId: line(1, 100, "Choose your home area."),
  level: z.enum(LEVELS, "Choose your level."),
  contactPref: z.enum(CONTACT_PREFS, "Choose who can message you."),
});
export type ProfileForm = z.infer<typeof profileForm>;

const mutedKinds = z
  .array(z.enum(NOTIFICATION_KINDS))
  .max(NOTIFICATION_KINDS.length);

const profileChanges = profileForm.extend({ mutedKinds }).partial();
export type ProfileChanges = z.infer<typeof profileChanges>;

const meSchema = playerSchema.extend({
  email: z.string(),
  level: z.enum(LEVELS),
  contactPref: z.enum(CONTACT_PREFS),
  role: z.enum(ROLES),
  homePlaceId: z.string(),
  neighbourhood: z.string().nullable(),
  city: z.string(),
  countryCode: z.string(),
  homeLat: z.number(),
  homeLng: z.number(),
  mutedKinds,
  createdAt: ownInstant,
});
export type Me = z.infer<typeof meSchema>;

const deletionSchema = done.extend({
  isStillLinkedToApple: z
    .boolean()
    .describe("Apple's token could not be revoked"),
});
export type Deletion = z.infer<typeof deletionSchema>;

export const me = {
  create: route("account", "POST", "/me", "Set up your profile")
    .input(profileForm)
    .output(meSchema),
  get: route("player", "GET", "/me", "Read your profile").output(meSchema),
  update: route(
    "player",
    "PATCH",
    "/me",
    "Change your profile or notification switches",
  )
    .input(profileChanges)
    .output(meSchema),
  remove: route("account", "DELETE", "/me", "Delete your account").output(
    deletionSchema,
  ),
  setPhoto: route("player", "PUT", "/me/photo", "Set your photo")
    .input(z.object({ file: photoFile }))
    .output(meSchema),
  removePhoto: route(
    "player",
    "DELETE",
    "/me/photo",
    "Remove your photo",
  ).output(meSchema),
};

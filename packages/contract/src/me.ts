import { z } from "zod";

import { NOTIFICATION_KINDS } from "@edgeball/rules/notifications";
import {
  CONTACT_PREFS,
  LEVELS,
  NAME_LENGTH,
  ROLES,
} from "@edgeball/rules/players";

import { line, ownInstant, photoFile } from "./fields";
import { playerSchema } from "./profiles";
import { route } from "./route";

export const profileForm = z.object({
  displayName: line(
    NAME_LENGTH.min,
    NAME_LENGTH.max,
    `A name has ${NAME_LENGTH.min} to ${NAME_LENGTH.max} characters.`,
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

import { z } from "zod";

import { CONTACT_BARS } from "@edgeball/rules/chat";
import { LEVELS } from "@edgeball/rules/players";

import { byId, ownId, ownInstant, pageOf, paging, searchText } from "./fields";
import { route } from "./route";

/** How a player appears wherever their name is shown. */
export const playerSchema = z.object({
  id: ownId,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  rating: z.number(),
  ratedMatches: z.number(),
});
export type Player = z.infer<typeof playerSchema>;

export const friendshipState = z.enum(["none", "sent", "received", "friends"]);
export type FriendshipState = z.infer<typeof friendshipState>;

export const publicProfileSchema = playerSchema.extend({
  level: z.enum(LEVELS),
  city: z.string().nullable(),
  countryCode: z.string().nullable(),
  createdAt: ownInstant,
  isDeleted: z.boolean(),
  friendship: friendshipState,
  blockedByMe: z.boolean(),
  contactBar: z.enum(CONTACT_BARS).nullable(),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const profiles = {
  search: route(
    "player",
    "GET",
    "/profiles",
    "Find players by name, your own city first",
  )
    .input(paging.extend({ q: searchText }))
    .output(pageOf(playerSchema.extend({ city: z.string().nullable() }))),
  get: route("player", "GET", "/profiles/{id}", "Read a public profile")
    .input(byId)
    .output(publicProfileSchema),
};

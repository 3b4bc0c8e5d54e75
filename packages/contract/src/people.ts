import type { z } from "zod";

import { byProfileId, pageOf, paging } from "./fields";
import { friendshipState, playerSchema, publicProfileSchema } from "./profiles";
import { route } from "./route";

const friendSchema = playerSchema.extend({ friendship: friendshipState });
export type Friend = z.infer<typeof friendSchema>;

const friendQuery = paging.extend({
  only: friendshipState.exclude(["none"]).optional(),
});
export type FriendQuery = z.infer<typeof friendQuery>;

const relate = (method: "PUT" | "DELETE", list: string, summary: string) =>
  route("player", method, `/${list}/{profileId}`, summary)
    .input(byProfileId)
    .output(publicProfileSchema);

export const friends = {
  list: route(
    "player",
    "GET",
    "/friends",
    "List requests received, then friends, then requests sent",
  )
    .input(friendQuery)
    .output(pageOf(friendSchema)),
  add: relate("PUT", "friends", "Ask to be friends, or accept"),
  remove: relate("DELETE", "friends", "Decline, withdraw or end a friendship"),
};

export const blocks = {
  list: route("player", "GET", "/blocks", "List the players whom you blocked")
    .input(paging)
    .output(pageOf(playerSchema)),
  add: relate("PUT", "blocks", "Block a player"),
  remove: relate("DELETE", "blocks", "Unblock a player"),
};

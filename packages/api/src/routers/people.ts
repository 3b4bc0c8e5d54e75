import { block, listBlocked, unblock } from "../services/people/blocks";
import { befriend, listFriends, unfriend } from "../services/people/friends";
import { fileReport } from "../services/people/reports";
import { findPlayers, readProfile } from "../services/profiles/others";
import { player } from "./gates";

export const profileRoutes = {
  search: player.profiles.search.handler(({ context, input }) =>
    findPlayers(context, input),
  ),
  get: player.profiles.get.handler(({ context, input }) =>
    readProfile(context, input.id),
  ),
};

export const friendRoutes = {
  list: player.friends.list.handler(({ context, input }) =>
    listFriends(context, input),
  ),
  add: player.friends.add.handler(({ context, input }) =>
    befriend(context, input.profileId),
  ),
  remove: player.friends.remove.handler(({ context, input }) =>
    unfriend(context, input.profileId),
  ),
};

export const blockRoutes = {
  list: player.blocks.list.handler(({ context, input }) =>
    listBlocked(context, input),
  ),
  add: player.blocks.add.handler(({ context, input }) =>
    block(context, input.profileId),
  ),
  remove: player.blocks.remove.handler(({ context, input }) =>
    unblock(context, input.profileId),
  ),
};

export const reportRoutes = {
  create: player.reports.create.handler(({ context, input }) =>
    fileReport(context, input),
  ),
};

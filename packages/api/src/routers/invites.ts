import {
  acceptInvitation,
  declineInvitation,
  joinByCode,
  keepCode,
  listInvitations,
  previewCode,
} from "../services/invites/guest";
import {
  inviteFriends,
  readGuestList,
  renewCode,
} from "../services/invites/host";
import { done, player } from "./gates";

export const inviteRoutes = {
  preview: player.invites.preview.handler(({ context, input }) =>
    previewCode(context, input.code),
  ),
  join: player.invites.join.handler(({ context, input }) =>
    joinByCode(context, input.code),
  ),
  keep: player.invites.keep.handler(({ context, input }) =>
    keepCode(context, input.code),
  ),
  received: player.invites.received.handler(({ context, input }) =>
    listInvitations(context, input),
  ),
  accept: player.invites.accept.handler(({ context, input }) =>
    acceptInvitation(context, input),
  ),
  decline: player.invites.decline.handler(({ context, input }) =>
    done(declineInvitation(context, input)),
  ),
  guestList: player.invites.guestList.handler(({ context, input }) =>
    readGuestList(context, input),
  ),
  send: player.invites.send.handler(
    ({ context, input: { profileIds, ...event } }) =>
      inviteFriends(context, event, profileIds),
  ),
  renew: player.invites.renew.handler(({ context, input }) =>
    renewCode(context, input),
  ),
};

import {
  listInbox,
  markInboxRead,
  readBadges,
} from "../services/notifications/inbox";
import { registerDevice } from "../services/notifications/push";
import { done, player } from "./gates";

export const notificationRoutes = {
  list: player.notifications.list.handler(({ context, input }) =>
    listInbox(context, input),
  ),
  badges: player.notifications.badges.handler(({ context }) =>
    readBadges(context),
  ),
  markRead: player.notifications.markRead.handler(({ context, input }) =>
    done(markInboxRead(context, input.until)),
  ),
  registerDevice: player.notifications.registerDevice.handler(
    ({ context, input }) => done(registerDevice(context, input)),
  ),
};

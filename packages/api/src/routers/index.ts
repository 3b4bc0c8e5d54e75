import { alertRoutes } from "./alerts";
import { authRoutes } from "./auth";
import { chatRoutes } from "./chats";
import { gameRoutes } from "./games";
import { anyone } from "./gates";
import { locationRoutes } from "./locations";
import { meRoutes } from "./me";
import { notificationRoutes } from "./notifications";
import {
  blockRoutes,
  friendRoutes,
  profileRoutes,
  reportRoutes,
} from "./people";
import { placeRoutes } from "./places";
import { requestRoutes } from "./requests";
import { systemRoutes } from "./system";

export const router = anyone.router({
  alerts: alertRoutes,
  auth: authRoutes,
  blocks: blockRoutes,
  chats: chatRoutes,
  friends: friendRoutes,
  games: gameRoutes,
  locations: locationRoutes,
  me: meRoutes,
  notifications: notificationRoutes,
  places: placeRoutes,
  profiles: profileRoutes,
  reports: reportRoutes,
  requests: requestRoutes,
  system: systemRoutes,
});

import { alertRoutes } from "./alerts";
import { authRoutes } from "./auth";
import { chatRoutes } from "./chats";
import { gameRoutes } from "./games";
import { anyone } from "./gates";
import { inviteRoutes } from "./invites";
import { leagueRoutes } from "./leagues";
import { locationRoutes } from "./locations";
import { matchRoutes } from "./matches";
import { meRoutes } from "./me";
import { moderationRoutes } from "./moderation";
import { notificationRoutes } from "./notifications";
import {
  blockRoutes,
  friendRoutes,
  profileRoutes,
  reportRoutes,
} from "./people";
import { placeRoutes } from "./places";
import { rankingRoutes } from "./rankings";
import { requestRoutes } from "./requests";
import { systemRoutes } from "./system";
import { tournamentRoutes } from "./tournaments";

export const router = anyone.router({
  alerts: alertRoutes,
  auth: authRoutes,
  blocks: blockRoutes,
  chats: chatRoutes,
  friends: friendRoutes,
  games: gameRoutes,
  invites: inviteRoutes,
  leagues: leagueRoutes,
  locations: locationRoutes,
  matches: matchRoutes,
  me: meRoutes,
  moderation: moderationRoutes,
  notifications: notificationRoutes,
  places: placeRoutes,
  profiles: profileRoutes,
  rankings: rankingRoutes,
  reports: reportRoutes,
  requests: requestRoutes,
  system: systemRoutes,
  tournaments: tournamentRoutes,
});

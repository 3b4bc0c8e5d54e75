import { alerts } from "./alerts";
import { auth } from "./auth";
import { chats } from "./chats";
import { games } from "./games";
import { invites } from "./invites";
import { leagues } from "./leagues";
import { locations } from "./locations";
import { matches } from "./matches";
import { me } from "./me";
import { moderation } from "./moderation";
import { notifications } from "./notifications";
import { blocks, friends } from "./people";
import { places } from "./places";
import { profiles } from "./profiles";
import { rankings } from "./rankings";
import { reports } from "./reports";
import { requests } from "./requests";
import { system } from "./system";
import { tournaments } from "./tournaments";

export const contract = {
  alerts,
  auth,
  blocks,
  chats,
  friends,
  games,
  invites,
  leagues,
  locations,
  matches,
  me,
  moderation,
  notifications,
  places,
  profiles,
  rankings,
  reports,
  requests,
  system,
  tournaments,
};

export type Contract = typeof contract;
export type Resource = keyof Contract;

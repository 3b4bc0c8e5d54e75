import { alerts } from "./alerts";
import { auth } from "./auth";
import { chats } from "./chats";
import { games } from "./games";
import { locations } from "./locations";
import { me } from "./me";
import { notifications } from "./notifications";
import { blocks, friends } from "./people";
import { places } from "./places";
import { profiles } from "./profiles";
import { reports } from "./reports";
import { requests } from "./requests";
import { system } from "./system";

export const contract = {
  alerts,
  auth,
  blocks,
  chats,
  friends,
  games,
  locations,
  me,
  notifications,
  places,
  profiles,
  reports,
  requests,
  system,
};

export type Contract = typeof contract;
export type Resource = keyof Contract;

import type { Context } from "../context";
import { resumeErasures } from "../services/deletion/erase";
import { remindOfGames } from "../services/games/reminders";
import {
  remindOfResults,
  settleOverdueResults,
  voidAbandonedDisputes,
} from "../services/matches/deadlines";
import { clearSuspendedPlayers } from "../services/moderation/players";
import { clearHiddenTables } from "../services/moderation/tables";
import { sendAlerts } from "../services/requests/alerts";
import { expireRequests } from "../services/requests/post";
import {
  closeInvitations,
  recruitPlayers,
} from "../services/tournaments/recruit";
import { clearExpiredSignIns, clearOldRecords } from "../services/upkeep";

/** Work that a service queues for one id. */
export const jobs = {
  sendAlerts,
  recruitPlayers,
  closeInvitations,
} satisfies Record<string, (ctx: Context, id: string) => Promise<void>>;

export type JobName = keyof typeof jobs;

/** Deadlines. Each runs every minute and is idempotent, so downtime or a crash only delays it. */
export const sweeps = {
  expireRequests,
  remindOfGames,
  settleOverdueResults,
  voidAbandonedDisputes,
  remindOfResults,
  // These two catch a request or a game whose call was already under way when a moderator acted.
  clearHiddenTables,
  clearSuspendedPlayers,
  resumeErasures,
  clearExpiredSignIns,
  clearOldRecords,
} satisfies Record<string, (ctx: Context) => Promise<void>>;

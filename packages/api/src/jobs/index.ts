import type { Context } from "../context";
import { remindOfGames } from "../services/games/reminders";
import { sendAlerts } from "../services/requests/alerts";
import { expireRequests } from "../services/requests/post";
import { matchSweeps } from "./matches";
import { moderationSweeps } from "./moderation";
import { tournamentJobs } from "./tournaments";
import { upkeepSweeps } from "./upkeep";

/** Work that a service queues for one id. */
export const jobs = {
  sendAlerts,
  ...tournamentJobs,
} satisfies Record<string, (ctx: Context, id: string) => Promise<void>>;

export type JobName = keyof typeof jobs;

/** Deadlines. Each runs every minute and is idempotent, so downtime or a crash only delays it. */
export const sweeps = {
  expireRequests,
  remindOfGames,
  ...upkeepSweeps,
  ...matchSweeps,
  ...moderationSweeps,
} satisfies Record<string, (ctx: Context) => Promise<void>>;

import type { Context } from "../context";
import type { JobName } from "../jobs";
import { insertJob } from "../repositories/system";

/** Runs the job for this id in the background, once the transaction has committed. */
export const enqueue = (
  ctx: Context,
  job: JobName,
  id: string,
): Promise<void> => insertJob(ctx.db, job, id);

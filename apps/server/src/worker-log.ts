import { Logger as WorkerLogger } from "graphile-worker";
import type { Logger } from "pino";

/** Passes on the worker's failures without their text, which can quote what players wrote. */
export const workerLogger = (log: Logger): WorkerLogger =>
  new WorkerLogger((scope) => (level, _text, meta) => {
    if (level === "error")
      log.error(
        { job: scope.taskIdentifier, err: meta?.error },
        "background work failed",
      );
  });

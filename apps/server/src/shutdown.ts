import type { Logger } from "pino";

// Under the 30 seconds after which most supervisors kill a process.
const DEADLINE_MS = 25_000;

/** Ends the process: in good order on a signal, and at once on a fault that nothing caught. */
export function superviseProcess(log: Logger, stop: () => Promise<void>): void {
  // Node would print the error's message, which can quote what players wrote.
  process.on("uncaughtException", (err) => {
    log.fatal({ err }, "crashed");
    process.exit(1);
  });

  let isStopping = false;
  async function stopOnce(signal: string): Promise<void> {
    // Under npm, Ctrl-C arrives twice.
    if (isStopping) return;
    isStopping = true;
    log.info({ signal }, "stopping");
    setTimeout(() => {
      log.error("stopped with work unfinished");
      process.exit(1);
    }, DEADLINE_MS);
    await stop();
    log.info("stopped");
    process.exit(0);
  }
  process.on("SIGINT", stopOnce).on("SIGTERM", stopOnce);
}

import { setTimeout as sleep } from "node:timers/promises";

import { run, type Runner, type TaskList } from "graphile-worker";

import { jobs, sweeps, type Context } from "@edgeball/api";
import type { Pool } from "@edgeball/db";

import { connect } from "./database";
import { workerLogger } from "./worker-log";

const CONCURRENCY = 3;
const RESTART_AFTER_MS = 1000;

export function taskList(ctx: Context): TaskList {
  const tasks: TaskList = {};
  for (const [name, job] of Object.entries(jobs))
    tasks[name] = (payload) => job(ctx, (payload as { id: string }).id);
  for (const [name, sweep] of Object.entries(sweeps))
    tasks[name] = () => sweep(ctx);
  return tasks;
}

const startRunner = (ctx: Context, pool: Pool): Promise<Runner> =>
  run({
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: workerLogger(ctx.log),
    taskList: taskList(ctx),
    // A failed sweep is not retried: the next minute's does its work.
    crontab: Object.keys(sweeps)
      .map((name) => `* * * * * ${name} ?max=1`)
      .join("\n"),
    // Unbatched, a job that ends during an outage crashes the process. Batched, it only stops the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });

/** Runs jobs and sweeps until it is stopped, with a new runner whenever an outage ends one. */
export async function startWorker(
  ctx: Context,
  databaseUrl: string,
): Promise<{ stop(): Promise<void> }> {
  const pool = connect(databaseUrl, CONCURRENCY + 1, ctx.log);
  const lostRunners = new Set<string>();
  let runner: Runner | undefined = await startRunner(ctx, pool);
  let isStopping = false;

  async function restart(): Promise<void> {
    // Their jobs would stay locked for four hours.
    await pool.query("select graphile_worker.force_unlock_workers($1)", [
      [...lostRunners],
    ]);
    lostRunners.clear();
    runner = await startRunner(ctx, pool);
    if (isStopping) await runner.stop();
  }

  async function supervise(): Promise<void> {
    while (!isStopping) {
      runner?.events.on("pool:fatalError", ({ workerPool }) =>
        lostRunners.add(workerPool.id),
      );
      await runner?.promise;
      runner = undefined;
      if (isStopping) return;
      await sleep(RESTART_AFTER_MS);
      await restart().catch((err: unknown) =>
        ctx.log.warn({ err }, "background work is waiting"),
      );
    }
  }
  const supervising = supervise();

  return {
    async stop() {
      isStopping = true;
      // A runner that is ending by itself refuses to be stopped.
      await Promise.allSettled([runner?.stop(), supervising]);
      await pool.end();
    },
  };
}

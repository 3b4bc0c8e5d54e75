import { run, type TaskList } from "graphile-worker";

import { jobs, sweeps, type Context } from "@edgeball/api";

import { connect } from "./database";
import { workerLogger } from "./worker-log";

const CONCURRENCY = 3;

export function taskList(ctx: Context): TaskList {
  const tasks: TaskList = {};
  for (const [name, job] of Object.entries(jobs))
    tasks[name] = (payload) => job(ctx, (payload as { id: string }).id);
  for (const [name, sweep] of Object.entries(sweeps))
    tasks[name] = () => sweep(ctx);
  return tasks;
}

export async function startWorker(
  ctx: Context,
  databaseUrl: string,
): Promise<{ stop(): Promise<void> }> {
  const pool = connect(databaseUrl, CONCURRENCY + 1, ctx.log);
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: workerLogger(ctx.log),
    taskList: taskList(ctx),
    // A failed sweep is not retried: the next minute's does its work.
    crontab: Object.keys(sweeps)
      .map((name) => `* * * * * ${name} ?max=1`)
      .join("\n"),
  });
  return {
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}

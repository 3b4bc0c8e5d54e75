import pg from "pg";
import { expect } from "vitest";

import { createApiClient } from "@edgeball/contract/client";
import { startServer } from "@edgeball/server";
import { createLog } from "@edgeball/server/log";
import { startWorker } from "@edgeball/server/worker";

import { startRelay } from "../support/relay";
import { test as base, expectRefusal } from "../support/server-test";

const test = base.extend({
  /** A second server, whose line to the world's database can be cut. */
  async fragile({ world }, use) {
    const database = new URL(world.options.databaseUrl);
    const target = { host: database.hostname, port: database.port || 5432 };
    const line = await startRelay(() => target);
    database.host = `127.0.0.1:${line.port}`;
    const server = await startServer({
      ...world.options,
      databaseUrl: database.href,
      log: createLog("silent"),
    });
    const url = `http://127.0.0.1:${server.port}`;
    const { token, email } = await world.player();
    await use({
      line,
      url,
      databaseUrl: database.href,
      context: server.context,
      token,
      email,
      api: createApiClient(url, () => token),
    });
    await server.stop();
    line.stop();
  },
});

test("answers 503 while the database is away, and recovers by itself", async ({
  world,
  fragile,
}) => {
  const { line, url, token, email, api } = fragile;
  await api.me.get();

  line.cut();
  expect((await fetch(`${url}/api/health`)).status).toBe(503);
  await expectRefusal(api.me.get(), "SERVICE_UNAVAILABLE", /try again/);
  await expectRefusal(api.auth.sendCode({ email }), "SERVICE_UNAVAILABLE");
  await expectRefusal(
    api.auth.verifyCode({ email, code: "123456" }),
    "SERVICE_UNAVAILABLE",
  );
  await expect(world.socket(token, url)).rejects.toMatchObject({
    data: { code: "SERVICE_UNAVAILABLE" },
  });
  expect((await fetch(`${url}/about/privacy`)).status).toBe(200);

  line.mend();
  expect(await api.system.health()).toEqual({ ok: true });
  expect(await api.me.get()).toMatchObject({ email });
});

test("connections that break as a transaction begins or ends do not use the pool up", async ({
  fragile,
}) => {
  const { line, api } = fragile;
  for (const statement of ["begin", "commit"]) {
    line.cutAt(statement);
    for (let attempt = 0; attempt < 12; attempt++)
      await expectRefusal(
        api.me.update({ displayName: "Ana" }),
        "SERVICE_UNAVAILABLE",
      );
  }

  line.mend();
  expect(await api.me.update({ displayName: "Ana" })).toMatchObject({
    displayName: "Ana",
  });
});

test("a job that ends during an outage takes neither the process nor later jobs with it", async ({
  world,
  fragile,
}) => {
  const { line, databaseUrl, context } = fragile;
  const queue = () =>
    world.sql("select graphile_worker.add_job('expireRequests')");
  const queued = () => world.sql("select from graphile_worker.jobs");
  const worker = await startWorker(context, databaseUrl);

  await Promise.all([
    line.cutAt('delete from "graphile_worker"._private_jobs'),
    queue(),
  ]);
  line.mend();
  await queue();

  await expect.poll(queued).toEqual([]);
  await worker.stop();
});

test("a stopping server takes nothing new, and finishes the request under way", async ({
  world,
}) => {
  const { token } = await world.player();
  const server = await startServer(world.options);
  const url = `http://127.0.0.1:${server.port}`;
  const socket = await world.socket(token, url);
  const holder = new pg.Client(world.options.databaseUrl);
  await holder.connect();
  await holder.query("begin; select from profiles for update");
  const underWay = createApiClient(url, () => token).me.update({
    displayName: "Just in time",
  });
  await expect
    .poll(() =>
      world.sql(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      ),
    )
    .toHaveLength(1);

  const stopping = server.stop();
  await expect.poll(() => socket.connected).toBe(false);
  await expect(fetch(`${url}/api/health`)).rejects.toThrow();
  await holder.end();

  expect(await underWay).toMatchObject({ displayName: "Just in time" });
  await stopping;
});

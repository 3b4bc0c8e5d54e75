import pg from "pg";
import { onTestFinished } from "vitest";

import { createApiClient } from "@edgeball/contract/client";
import { dropDatabase } from "@edgeball/dev-server/database";

import { connectApp } from "../support/app-client";
import {
  requiredSettings,
  signUpByMail,
  startBuiltServer,
  startSmtp,
} from "../support/built-server";
import { startRelay } from "../support/relay";
import { copyTemplate, throwAwayUrl } from "../support/template";

/** Two production processes on one database, until the test ends. */
export async function deploy() {
  const databaseUrl = throwAwayUrl();
  await copyTemplate(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const smtp = await startSmtp();
  onTestFinished(smtp.stop);

  const servers = [];
  async function start(slot) {
    const server = await startBuiltServer(requiredSettings(databaseUrl, smtp));
    onTestFinished(() => server.stop("SIGKILL"));
    servers[slot] = server;
  }
  await Promise.all([start(0), start(1)]);

  /** Reaches the process in `slot` while it runs, and otherwise the other, as through a load balancer. */
  async function player(name, slot) {
    const balancer = await startRelay(() => ({
      host: "127.0.0.1",
      port: servers[servers[slot].isRunning() ? slot : 1 - slot].port,
    }));
    onTestFinished(balancer.stop);
    const me = await signUpByMail(servers[slot], smtp, name);
    const url = `http://127.0.0.1:${balancer.port}`;
    const account = { ...me, api: createApiClient(url, () => me.token) };
    return { ...account, ...connectApp(url, account) };
  }

  async function sql(text, ...values) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    return (await client.query(text, values).finally(() => client.end())).rows;
  }

  return { servers, start, player, sql };
}

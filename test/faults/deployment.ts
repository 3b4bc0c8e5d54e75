import pg from "pg";
import { onTestFinished } from "vitest";

import { createApiClient } from "@edgeball/contract/client";
import { dropDatabase } from "@edgeball/dev-server/database";
import { socketChat } from "@edgeball/mobile/src/device/socket-chat";
import { createConversations } from "@edgeball/mobile/src/lib/chat/conversations";
import { createLiveLink } from "@edgeball/mobile/src/lib/runtime/live-link";
import { createPreferences } from "@edgeball/mobile/src/lib/runtime/preferences";

import {
  requiredSettings,
  signUpByMail,
  startBuiltServer,
  startSmtp,
} from "../support/built-server";
import { startRelay } from "../support/relay";
import { copyTemplate, throwAwayUrl } from "../support/template";

/** The app's own client code, without its screens. */
function connectApp(url, token) {
  const endings = [];
  const api = createApiClient(url, () => token);
  const live = createLiveLink(socketChat(url), ({ code }) =>
    endings.push(code),
  );
  const preferences = createPreferences({ setItem() {} });
  let connections = 0;
  live.isConnected.subscribe((isConnected) => isConnected && connections++);
  return {
    api,
    connections: () => connections,
    endings,
    conversations: createConversations(api, live, preferences),
    isConnected: () => live.isConnected.getState(),
    close: live.open(token),
  };
}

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
    const app = connectApp(`http://127.0.0.1:${balancer.port}`, me.token);
    onTestFinished(app.close);
    return { ...me, ...app };
  }

  async function sql(text, ...values) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    return (await client.query(text, values).finally(() => client.end())).rows;
  }

  return { servers, start, player, sql };
}

import { STANDARD_RATES } from "@edgeball/api/services/rates";
import { startServer } from "@edgeball/server";
import { runCommand } from "@edgeball/server/command";
import { prepareDatabase } from "@edgeball/server/database";
import { createLog } from "@edgeball/server/log";
import { startWorker } from "@edgeball/server/worker";

import { basemapRoutes } from "./basemap";
import { startBrowserApp } from "./browser-app";
import { importDataDir } from "./data-dir";
import { devDatabaseUrl, ensureDatabase } from "./database";
import { loadDemo } from "./demo";
import { TEST_LOGINS } from "./demo/players";
import { withDevRoutes } from "./dev-routes";
import { createLocalIdentity } from "./local-identity";
import { createLocalPush } from "./local-push";
import { createMailbox } from "./mailbox";
import { testLoginRoutes } from "./test-logins";

await runCommand(async () => {
  const port = Number(process.env.PORT || 3000);
  const appPort = Number(process.env.APP_PORT || 8081);
  const serverUrl = `http://localhost:${port}`;
  const databaseUrl = devDatabaseUrl();
  const dataDir = process.env.DATA_DIR;
  const log = createLog("warn");
  const mailbox = createMailbox(console.log);
  const push = createLocalPush(console.log);
  const identity = await createLocalIdentity();

  await ensureDatabase(databaseUrl);
  console.log(
    "Preparing the database and the app. The first start takes a minute or two.",
  );
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.once(signal, () => process.exit());

  async function startBackend(): Promise<void> {
    await prepareDatabase(databaseUrl, log);
    const { context } = await startServer({
      databaseUrl,
      port,
      trustedProxies: 0,
      publicUrl: serverUrl,
      secret: "a secret that protects only a developer's demo data",
      codeSender: mailbox,
      pushVendor: push.vendor,
      identity: identity.providers,
      operator: { email: "support@example.com" },
      rates: STANDARD_RATES,
      now: () => new Date(),
      log,
      extend: (listener, ctx) =>
        withDevRoutes(listener, {
          ...mailbox.routes,
          ...push.routes,
          ...identity.routes,
          ...testLoginRoutes(ctx),
          ...basemapRoutes(ctx, dataDir),
        }),
    });
    await loadDemo(context);
    if (dataDir) await importDataDir(context, dataDir);
    await startWorker(context, databaseUrl);
  }
  await Promise.all([startBrowserApp(appPort, serverUrl), startBackend()]);

  console.log(`
Edgeball is running. Ctrl-C stops it.

  App    http://localhost:${appPort}   (each tab is its own player)
  API    ${serverUrl}/api/openapi.json
  Mail   ${serverUrl}/dev/mail

Sign in with any e-mail address (its code appears here), or tap a test login:
${TEST_LOGINS.map(({ name, email }) => `  ${name.padEnd(14)}${email}`).join("\n")}
`);
});

import { STANDARD_RATES } from "@edgeball/api/services/rates";
import { startServer } from "@edgeball/server";
import { prepareDatabase } from "@edgeball/server/database";
import { createLog } from "@edgeball/server/log";
import { startWorker } from "@edgeball/server/worker";

import { basemapRoutes } from "./basemap";
import { importDataDir } from "./data-dir";
import { devDatabaseUrl, ensureDatabase } from "./database";
import { loadDemo } from "./demo";
import { withDevRoutes } from "./dev-routes";
import { createLocalIdentity } from "./local-identity";
import { createLocalPush } from "./local-push";
import { createMailbox } from "./mailbox";
import { testLoginRoutes } from "./test-logins";

/** The real server and its worker, with the stand-ins and the demo. */
export async function startBackend(
  port: number,
  publicUrl: string,
): Promise<void> {
  const databaseUrl = devDatabaseUrl();
  const dataDir = process.env.DATA_DIR;
  const log = createLog("warn");
  const mailbox = createMailbox(console.log);
  const push = createLocalPush(console.log);
  const identity = await createLocalIdentity();

  await ensureDatabase(databaseUrl);
  await prepareDatabase(databaseUrl, log);
  const { context } = await startServer({
    databaseUrl,
    port,
    trustedProxies: 0,
    publicUrl,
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

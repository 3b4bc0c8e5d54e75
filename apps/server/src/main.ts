import { STANDARD_RATES } from "@edgeball/api/services/rates";
import { readServerSettings } from "@edgeball/env";

import { runCommand } from "./command";
import { prepareDatabase } from "./database";
import { createLog } from "./log";
import { startServer } from "./server";
import { smtpCodeSender } from "./smtp";
import { startWorker } from "./worker";

await runCommand(async () => {
  const settings = readServerSettings(process.env);
  const log = createLog();

  await prepareDatabase(settings.DATABASE_URL, log);
  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    port: settings.PORT,
    trustedProxies: settings.TRUST_PROXY,
    publicUrl: settings.PUBLIC_URL,
    secret: settings.AUTH_SECRET,
    codeSender: smtpCodeSender(settings.SMTP_URL, settings.MAIL_FROM),
    rates: STANDARD_RATES,
    now: () => new Date(),
    log,
  });
  const worker = await startWorker(server.context, settings.DATABASE_URL);
  log.info({ port: server.port }, "listening");

  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, async () => {
      log.info({ signal }, "stopping");
      await worker.stop();
      await server.stop();
    });
  }
});

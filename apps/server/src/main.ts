import { STANDARD_RATES } from "@edgeball/api/services/rates";
import { readServerSettings } from "@edgeball/env";

import { readEnvironment, runCommand } from "./command";
import { prepareDatabase } from "./database";
import { identityProviders } from "./identity/providers";
import { batched, createLog } from "./log";
import { startServer } from "./server";
import { superviseProcess } from "./shutdown";
import { smtpCodeSender } from "./smtp";
import { startWorker } from "./worker";

await runCommand(async () => {
  const settings = readServerSettings(readEnvironment());
  const log = createLog(settings.LOG_LEVEL, batched());

  await prepareDatabase(settings.DATABASE_URL, log);
  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    port: settings.PORT,
    trustedProxies: settings.TRUST_PROXY,
    publicUrl: settings.PUBLIC_URL,
    secret: settings.AUTH_SECRET,
    codeSender: smtpCodeSender(settings.SMTP_URL, settings.MAIL_FROM),
    identity: identityProviders(settings),
    operator: { name: settings.OPERATOR, email: settings.SUPPORT_EMAIL },
    rates: STANDARD_RATES,
    now: () => new Date(),
    log,
  });
  const worker = await startWorker(server.context, settings.DATABASE_URL);

  superviseProcess(log, async () => {
    await worker.stop();
    await server.stop();
  });
  log.info({ port: server.port }, "listening");
});

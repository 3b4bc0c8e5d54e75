import { deleteAccountOf } from "@edgeball/api/services/deletion/account";
import { STANDARD_RATES } from "@edgeball/api/services/rates";
import { emailForm } from "@edgeball/contract/auth";
import { readServerSettings } from "@edgeball/env";

import { CommandError, readEnvironment, runCommand } from "../command";
import { identityProviders } from "../identity/providers";
import { createLog } from "../log";
import { startServer } from "../server";
import { smtpCodeSender } from "../smtp";

const USAGE = `Usage: npm run account:delete -- EMAIL
Deletes the account as its player would in the app. It can't be undone.`;

await runCommand(async () => {
  const { data } = emailForm.safeParse({ email: process.argv[2] });
  if (!data || process.argv.length > 3) throw new CommandError(USAGE);
  const settings = readServerSettings(readEnvironment());

  // A server of its own, so that it reaches the sockets of the running ones.
  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    host: "127.0.0.1",
    port: 0,
    trustedProxies: 0,
    publicUrl: settings.PUBLIC_URL,
    secret: settings.AUTH_SECRET,
    codeSender: smtpCodeSender(settings.SMTP_URL, settings.MAIL_FROM),
    identity: identityProviders(settings),
    rates: STANDARD_RATES,
    now: () => new Date(),
    log: createLog("warn"),
  });
  const deletion = await deleteAccountOf(server.context, data.email).finally(
    server.stop,
  );

  if (!deletion)
    throw new CommandError(`No account has the address ${data.email}.`);
  console.log(`Deleted the account of ${data.email}.`);
  if (deletion.isStillLinkedToApple)
    console.log(
      "Apple's token was not revoked. The player can remove Edgeball in their Apple Account.",
    );
});

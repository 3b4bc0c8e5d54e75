import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { SMTPServer } from "smtp-server";

import { createApiClient } from "@edgeball/contract/client";

import { KREUZBERG } from "./places";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));

export const run = promisify(execFile);

export async function buildServer() {
  await run("npm", ["run", "build"], { cwd: ROOT });
}

/** A real SMTP server on loopback, which wants a password. */
export async function startSmtp() {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      done(password === "p@ss" ? null : new Error("Wrong password"), {
        user: username,
      }),
    async onData(stream, { envelope }, done) {
      mails.push({
        to: envelope.rcptTo.map(({ address }) => address),
        raw: await text(stream),
      });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  return {
    mails,
    url: `smtp://edgeball:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    latestCode: (email) =>
      /code is (\d{6})/.exec(
        mails.findLast(({ to }) => to.includes(email)).raw,
      )[1],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

export const requiredSettings = (databaseUrl, smtp) => ({
  DATABASE_URL: databaseUrl,
  AUTH_SECRET: "a secret that protects only the data of one test",
  PUBLIC_URL: "https://edgeball.test",
  SMTP_URL: smtp.url,
  MAIL_FROM: "Edgeball <hello@edgeball.test>",
});

/** Runs the production bundle with these settings alone. Rejects with its output if it exits before it listens. */
export async function startBuiltServer(settings, cwd = import.meta.dirname) {
  const child = spawn(process.execPath, [`${ROOT}apps/server/dist/main.js`], {
    cwd,
    env: { PORT: "0", ...settings },
  });
  const lines = [];
  const exited = once(child, "close").then(([code]) => code);
  const port = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr])
      createInterface({ input }).on("line", (line) => {
        lines.push(line);
        if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).port);
      });
    exited.then((code) =>
      reject(Object.assign(new Error(lines.join("\n")), { code })),
    );
  });

  const url = `http://127.0.0.1:${port}`;
  return {
    port,
    url,
    lines,
    client: (token = null) => createApiClient(url, () => token),
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** Resolves to the exit code. */
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
}

export async function signUpByMail(server, smtp, displayName) {
  const email = `${displayName.toLowerCase()}@example.com`;
  await server.client().auth.sendCode({ email });
  const { token } = await server
    .client()
    .auth.verifyCode({ email, code: smtp.latestCode(email) });
  const me = await server.client(token).me.create({
    displayName,
    level: "intermediate",
    contactPref: "chat_only",
    homePlaceId: KREUZBERG.id,
  });
  return { ...me, token };
}

import { runCommand } from "@edgeball/server/command";

import { startBrowserApp } from "./browser-app";

await runCommand(async () => {
  const port = Number(process.env.PORT || 3000);
  const appPort = Number(process.env.APP_PORT || 8081);
  const serverUrl = `http://localhost:${port}`;

  console.log(
    "Preparing the database and the app. The first start takes a minute or two.",
  );
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.once(signal, () => process.exit());

  // The server's modules take seconds to load, which the bundler need not wait for.
  await Promise.all([
    startBrowserApp(appPort, serverUrl),
    import("./backend").then(({ startBackend }) =>
      startBackend(port, serverUrl),
    ),
  ]);
  const { TEST_LOGINS } = await import("./demo/players");

  console.log(`
Edgeball is running. Ctrl-C stops it.

  App    http://localhost:${appPort}   (each tab is its own player)
  API    ${serverUrl}/api/openapi.json
  Mail   ${serverUrl}/dev/mail

Sign in with any e-mail address (its code appears here), or tap a test login:
${TEST_LOGINS.map(({ name, email }) => `  ${name.padEnd(14)}${email}`).join("\n")}
`);
});

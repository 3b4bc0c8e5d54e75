import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { setTimeout as sleep } from "node:timers/promises";

import { CommandError } from "@edgeball/server/command";

export const BROWSER_ENTRY = new URL("../../browser/", import.meta.url);

/** Node's arguments for Expo's CLI. Babel's syntax trees outgrow the default space for new objects. */
export const EXPO_CLI = [
  "--max-semi-space-size=64",
  createRequire(BROWSER_ENTRY).resolve("expo/bin/cli"),
];

/** The browser entry needs nothing of Expo's services. */
export const EXPO_SETTINGS = {
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_TELEMETRY: "1",
};

/** Asks for the bundle once, so that the first visit does not wait for it. False if it does not build. */
async function warmUp(appUrl: string): Promise<boolean> {
  let page: Response | undefined;
  while (!(page = await fetch(appUrl).catch(() => undefined))) await sleep(200);
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? "";
  const bundle = await fetch(new URL(bundlePath, appUrl));
  await bundle.arrayBuffer();
  return bundle.ok;
}

export async function startBrowserApp(
  port: number,
  serverUrl: string,
): Promise<void> {
  const expo = spawn(
    process.execPath,
    [...EXPO_CLI, "start", "--port", `${port}`],
    {
      cwd: BROWSER_ENTRY,
      stdio: ["ignore", "ignore", "pipe"],
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        ...EXPO_SETTINGS,
      },
    },
  );
  process.once("exit", () => expo.kill());

  // Leaflet's stylesheet draws harmless warnings, so what is said while starting shows only on failure.
  let startLog = "";
  const hold = (text: Buffer): void => void (startLog += text);
  expo.stderr.on("data", hold);

  const stopped = once(expo, "exit").then(() => {
    throw new CommandError(
      `${startLog}The app's bundler stopped. If port ${port} is taken, set APP_PORT.`,
    );
  });
  const isBuilt = await Promise.race([
    stopped,
    warmUp(`http://localhost:${port}`),
  ]);
  if (!isBuilt) console.error(startLog);
  expo.stderr.off("data", hold).pipe(process.stderr);
}

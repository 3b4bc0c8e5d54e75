import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { setTimeout as sleep } from "node:timers/promises";

import { CommandError } from "@edgeball/server/command";

export const BROWSER_ENTRY = new URL("../../browser/", import.meta.url);

/** The browser entry needs nothing of Expo's services. */
export const EXPO_SETTINGS = {
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_TELEMETRY: "1",
};

/** Asks for the bundle once, so that the first visit does not wait for it. */
async function warmUp(appUrl: string): Promise<void> {
  let page: Response | undefined;
  while (!(page = await fetch(appUrl).catch(() => undefined))) await sleep(200);
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? "";
  await (await fetch(new URL(bundlePath, appUrl))).arrayBuffer();
}

export async function startBrowserApp(
  port: number,
  serverUrl: string,
): Promise<void> {
  const expoCli = createRequire(BROWSER_ENTRY).resolve("expo/bin/cli");
  const expo = spawn(
    process.execPath,
    [expoCli, "start", "--port", `${port}`],
    {
      cwd: BROWSER_ENTRY,
      stdio: ["ignore", "ignore", "inherit"],
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        ...EXPO_SETTINGS,
      },
    },
  );
  process.once("exit", () => expo.kill());

  const stopped = once(expo, "exit").then(() => {
    throw new CommandError(
      `The app's bundler stopped. If port ${port} is taken, set APP_PORT.`,
    );
  });
  await Promise.race([stopped, warmUp(`http://localhost:${port}`)]);
}

import { execSync } from "node:child_process";
import { fileURLToPath } from "node:url";

const BROWSER_ENTRY = fileURLToPath(
  new URL("../../dev/browser", import.meta.url),
);

export const BROWSER_BUILD = `${BROWSER_ENTRY}/dist`;

/** Global setup. With KEEP_BUILD set, the last build serves again. */
export default function buildBrowserApp() {
  if (process.env.KEEP_BUILD) return;
  execSync("npx expo export --platform web --no-minify", {
    cwd: BROWSER_ENTRY,
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_SERVER_URL: undefined,
    },
  });
}

import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";

import { buildSync } from "esbuild";
import sirv from "sirv";

import type { ServerOptions } from "@edgeball/server";
import { CommandError } from "@edgeball/server/command";

import { basemapRoutes } from "./basemap";
import { BROWSER_ENTRY, EXPO_CLI, EXPO_SETTINGS } from "./browser-app";
import { withDevRoutes, type DevRoutes } from "./dev-routes";

const DIST = fileURLToPath(new URL("dist", BROWSER_ENTRY));
const SERVER_PATH = /^\/(api|open|about)\//;

export function findChromium(): string {
  const onPath = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) =>
        join(folder, name),
      ),
    );
  const path = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!path)
    throw new CommandError(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH.",
    );
  return path;
}

/** Leaves each page load less to parse, in a second or two. Names stay, for stack traces. */
function compactScripts(): void {
  buildSync({
    absWorkingDir: DIST,
    entryPoints: ["./**/*.js"],
    outbase: ".",
    outdir: ".",
    allowOverwrite: true,
    minifyWhitespace: true,
    tsconfigRaw: {},
    logLevel: "error",
  });
}

/** The browser entry as static files, for tests and the benchmark. With KEEP_BUILD set, the last build serves again. */
export function buildBrowserApp(): void {
  if (process.env.KEEP_BUILD) return;
  const command = [...EXPO_CLI, "export", "--platform", "web", "--no-minify"];
  execFileSync(process.execPath, command, {
    cwd: BROWSER_ENTRY,
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      ...EXPO_SETTINGS,
      EXPO_PUBLIC_SERVER_URL: undefined,
    },
  });
  compactScripts();
}

/** Serves that build beside the API. */
export function besideApi(devRoutes: DevRoutes = {}): ServerOptions["extend"] {
  const serveApp = sirv(DIST, { single: true });
  return (listener, ctx) =>
    withDevRoutes(
      (request, response) =>
        (SERVER_PATH.test(request.url ?? "") ? listener : serveApp)(
          request,
          response,
        ),
      {
        "/dev/logins": () => [],
        "/dev/push": () => [],
        ...basemapRoutes(ctx, process.env.DATA_DIR),
        ...devRoutes,
      },
    );
}

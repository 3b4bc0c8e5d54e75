import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { defineConfig } from "@playwright/test";

function findChromium() {
  const onPath = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) =>
        join(folder, name),
      ),
    );
  const path = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!path)
    throw new Error(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH.",
    );
  return path;
}

export default defineConfig({
  testDir: "browser",
  outputDir: "results",
  globalSetup: ["./support/template.ts", "./support/browser-build.ts"],
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-quic", "--disable-gpu"],
    },
    viewport: { width: 390, height: 844 },
    timezoneId: "Europe/Berlin",
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});

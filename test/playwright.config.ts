import { defineConfig } from "@playwright/test";

import { findChromium } from "@edgeball/dev-server/browser-build";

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

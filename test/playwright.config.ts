import { defineConfig } from "@playwright/test";

import { findChromium } from "@edgeball/dev-server/browser-build";

const UNWANTED_FEATURES = [
  // Each new window would load the address bar's two pop-up pages, at over a second of CPU.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // This list replaces Playwright's own. These of its entries keep Chromium off the network,
  "AimEnabled",
  "HttpsUpgrades",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
  // and these make a page behave as Playwright expects.
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "LensOverlay",
  "PaintHolding",
];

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
      args: [
        "--disable-quic",
        "--disable-gpu",
        `--disable-features=${UNWANTED_FEATURES.join()}`,
      ],
    },
    viewport: { width: 390, height: 844 },
    timezoneId: "Europe/Berlin",
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});

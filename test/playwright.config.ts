import { defineConfig } from "@playwright/test";

import { findChromium } from "@edgeball/dev-server/browser-build";

const UNWANTED_FEATURES = [
  // Each new window would load the address bar's two pop-up pages, at over a second of CPU.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // Each would also start a second renderer, which no test uses.
  "SpareRendererForSitePerProcess",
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
        // No toolbar to draw.
        "--kiosk",
        // A page lives for seconds, too briefly to repay the optimising compilers.
        "--js-flags=--no-turbofan --no-maglev",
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

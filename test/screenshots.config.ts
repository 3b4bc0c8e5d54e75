import { defineConfig } from "@playwright/test";

import base from "./playwright.config";

// The demo's evenings are in the server's zone, and must be in the browser's too.
process.env.TZ = base.use.timezoneId;

export default defineConfig(base, {
  testDir: "screenshots",
  testMatch: "*.shots.ts",
  timeout: 600_000,
});

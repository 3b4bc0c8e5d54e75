import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps,packages}/*/src/**/*.test.ts", "test/server/**/*.test.ts"],
    globalSetup: "test/support/template.ts",
    setupFiles: "test/support/seeded-properties.ts",
    env: { TZ: "Europe/Berlin" },
    // Loading the server costs more than most files' tests do. Its state is all in each test's own database.
    isolate: false,
    restoreMocks: true,
    // Each worker runs servers with pools of their own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    // Fewer garbage collections.
    execArgv: ["--max-semi-space-size=64"],
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 20_000 } },
  },
});

import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { getLaunchOptions, PHONE_CONTEXT } from "./tests/support/browser";

const MAX_WORKER_COUNT = 4;

export default defineConfig({
  fullyParallel: true,
  // The default is half of the cores, but the tests often wait for the simulated radio.
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: true,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_CONTEXT,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
  projects: [
    "browser",
    "languages",
    "conformance",
    "screenshots",
    "gallery",
  ].map((name) => ({
    name,
    testDir: `tests/${name}`,
  })),
});

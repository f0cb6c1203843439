import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import {
  getLaunchOptions,
  PHONE_CONTEXT,
} from "./tests/support/browser/browserSetup";

const MAX_WORKER_COUNT = 4;
/** A test changes screens so quickly that a scan can wait 30 s for Android's rate limit. */
const STEP_TIMEOUT_MS = 60_000;

export default defineConfig({
  fullyParallel: true,
  // The default is half of the cores, but the tests often wait for the simulated radio.
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: true,
  reporter: "list",
  timeout: 300_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  use: {
    ...PHONE_CONTEXT,
    launchOptions: getLaunchOptions(),
    actionTimeout: STEP_TIMEOUT_MS,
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

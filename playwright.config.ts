import { defineConfig } from "@playwright/test";
import { getLaunchOptions, PHONE_CONTEXT } from "./tests/support/browser";

export default defineConfig({
  fullyParallel: true,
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

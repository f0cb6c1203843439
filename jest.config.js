const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// A zone with daylight saving time exposes errors in local-day arithmetic.
process.env.TZ = "Europe/Berlin";

const ES_MODULE_PACKAGES =
  "immer|react-redux|@reduxjs|d3-|internmap|@noble|@exodus|@formatjs|html-escaper";

const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transform: { "\\.[jt]sx?$": "babel-jest", "\\.mjs$": "babel-jest" },
  modulePathIgnorePatterns: ["<rootDir>/dev/dist"],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES}|`),
  ),
};

module.exports = {
  // With a cold cache, the first test that renders also transforms what React Native loads lazily.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "core",
      testMatch: ["<rootDir>/tests/core/**/*.test.ts"],
      // Globals are slow to look up through Jest's sandbox.
      sandboxInjectedGlobals: ["Math"],
    },
    ...["android", "ios"].map((platform) => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      // The preset supplies the platform's own transform for the other extensions.
      transform: { "\\.mjs$": "babel-jest" },
      setupFilesAfterEnv: [
        "<rootDir>/tests/support/phone/loadPhoneDecoder.ts",
        "<rootDir>/tests/support/phone/renderCounter.ts",
      ],
      testMatch: ["<rootDir>/tests/phone/**/*.test.{ts,tsx}"],
    })),
  ],
};

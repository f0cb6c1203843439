const { readdirSync } = require("node:fs");
const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

/** Each layer may import only those after it. */
const LAYERS = [
  ["app"],
  ["components"],
  ["hooks"],
  ["contexts"],
  ["store"],
  ["service"],
  ["utils", "constants", "types", "config", "locales"],
];
const APP_DIRECTORIES = LAYERS.flat();
const APP_FILES = [
  "index.ts",
  ...APP_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
];

/** Inside service/, each entry may import only those after it. */
const SERVICE_LAYERS = [
  "facade",
  "appCore.ts",
  "round",
  "commands",
  "queries",
  "radioContext.ts",
  "import",
  "backup",
  "report",
  "export",
  "download",
  "connection",
  "passwords",
  "scan",
  "recovery",
  "storageContext.ts",
  "places",
  "migration",
  "preferences",
  "restores",
  "verdict",
  "notes",
  "excursions",
  "placeHistory",
  "sensors",
  "log",
  "dating",
  "history",
  "logbook",
  "statistics",
  "tasks",
  "jobs",
  "families",
  "bluetooth",
  "database",
  "platform",
  "diagnostics",
].map((entry) => `service/${entry}`);

for (const entry of readdirSync("service")) {
  if (!entry.startsWith(".") && !SERVICE_LAYERS.includes(`service/${entry}`))
    throw new Error(`service/${entry} is missing from SERVICE_LAYERS`);
}

const layerZones = [
  ...LAYERS.map((directories, index) => ({
    target: directories,
    from: [
      "dev",
      "tests",
      "bench",
      "scripts",
      ...LAYERS.slice(0, index).flat(),
    ],
  })),
  ...SERVICE_LAYERS.slice(1).map((target, index) => ({
    target,
    from: SERVICE_LAYERS.slice(0, index + 1),
    message: "Imports run down SERVICE_LAYERS only.",
  })),
  {
    target: ["app", "components", "hooks", "contexts", "store"],
    from: "service",
    except: ["./facade"],
    message: "The user interface imports only service/facade.",
  },
];

const HERMES_MESSAGE = "Hermes does not implement this built-in.";
const NETWORK_MESSAGE = "The app makes no network calls.";

const MISSING_ON_HERMES = [
  { property: "toSorted" },
  { property: "throwIfAborted" },
  { property: "formatToParts" },
  { property: "toBase64" },
  { object: "signal", property: "reason" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Uint8Array", property: "fromBase64" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Segmenter" },
];

const ITERATOR_HELPER_SELECTOR =
  "MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]" +
  " > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]";

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "test-results"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.strict],
    settings: { "import/cache": { lifetime: 600 } },
    rules: {
      "import/no-duplicates": "error",
      // These parse every imported file again, for errors that tsc reports.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "never",
        },
      ],
      "@typescript-eslint/consistent-type-imports": "error",
    },
  },
  {
    // The rule builds the import graph anew for each entry point, and every test and benchmark is one.
    files: [...APP_FILES, "dev/**/*.{ts,tsx}"],
    rules: { "import/no-cycle": ["error", { ignoreExternal: true }] },
  },
  {
    files: APP_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "no-console": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: "index.ts", from: "dev" }] },
      ],
      "no-restricted-globals": [
        "error",
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...["Buffer", "Iterator"].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: ["expo/fetch", "axios", "node:*"],
              message: "Not available offline on a phone.",
            },
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_ON_HERMES.map((entry) => ({
          ...entry,
          message: HERMES_MESSAGE,
        })),
        ...[...NETWORK_GLOBALS, "sendBeacon", "downloadFileAsync"].map(
          (property) => ({ property, message: NETWORK_MESSAGE }),
        ),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
]);

import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";

const HERMES_MAGIC = "c61fbc03";
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "dewline-phone-"));

function runTool(toolArguments: string[]): string {
  const env = {
    ...process.env,
    CI: "1",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
  };
  return execFileSync("npx", ["--no-install", ...toolArguments], {
    env,
    encoding: "utf8",
    maxBuffer: Infinity,
  });
}

function readOutput(relativePath: string): string {
  return readFileSync(path.join(temporaryDirectory, relativePath), "utf8");
}

function readBundleFile(platform: string, extension: string): Buffer {
  const bundleDirectory = path.join(
    temporaryDirectory,
    "bundles/_expo/static/js",
    platform,
  );
  const fileName = readdirSync(bundleDirectory).find((name) =>
    name.endsWith(extension),
  );
  assert.ok(fileName, `No ${extension} file for platform=${platform}`);
  return readFileSync(path.join(bundleDirectory, fileName));
}

function findPermissionElement(sourceSet: string, permission: string): string {
  const manifest = readOutput(
    `android/app/src/${sourceSet}/AndroidManifest.xml`,
  );
  const elements = manifest.match(
    new RegExp(
      `<uses-permission[^>]*"android.permission.${permission}"[^>]*>`,
      "g",
    ),
  );
  assert.equal(
    elements?.length,
    1,
    `Expected one ${permission} element in sourceSet=${sourceSet}`,
  );
  return elements[0];
}

before(() => {
  const bundleDirectory = path.join(temporaryDirectory, "bundles");
  runTool([
    "expo",
    "export",
    "--platform",
    "android",
    "--platform",
    "ios",
    "--source-maps",
    "--output-dir",
    bundleDirectory,
  ]);
  for (const entry of [
    "app.json",
    "package.json",
    "assets",
    "plugins",
    "modules",
  ]) {
    cpSync(entry, path.join(temporaryDirectory, entry), { recursive: true });
  }
  symlinkSync(
    path.resolve("node_modules"),
    path.join(temporaryDirectory, "node_modules"),
  );
  runTool(["expo", "prebuild", temporaryDirectory, "--no-install"]);
});

after(() => rmSync(temporaryDirectory, { recursive: true }));

for (const platform of ["android", "ios"]) {
  test(`the ${platform} bundle is Hermes bytecode`, () => {
    assert.equal(
      readBundleFile(platform, ".hbc").toString("hex", 0, 4),
      HERMES_MAGIC,
    );
  });

  test(`the ${platform} bundle contains the app and nothing from dev/`, () => {
    const { sources }: { sources: string[] } = JSON.parse(
      readBundleFile(platform, ".map").toString(),
    );
    const projectSources = sources.filter(
      (source) => !source.includes("node_modules"),
    );
    assert.ok(projectSources.some((source) => source.endsWith("app/App.tsx")));
    assert.deepEqual(
      projectSources.filter((source) =>
        /(^|\/)(dev|tests|bench)\//.test(source),
      ),
      [],
    );
  });
}

test("Android declares the Bluetooth permissions", () => {
  for (const permission of [
    "BLUETOOTH_SCAN",
    "BLUETOOTH_CONNECT",
    "ACCESS_FINE_LOCATION",
    "ACCESS_COARSE_LOCATION",
  ]) {
    assert.doesNotMatch(
      findPermissionElement("main", permission),
      /tools:node="remove"/,
    );
  }
});

test("Android removes the flag that hides beacon frames", () => {
  assert.match(
    findPermissionElement("main", "BLUETOOTH_SCAN"),
    /tools:remove="android:usesPermissionFlags"/,
  );
});

test("Android removes the storage permissions", () => {
  for (const permission of [
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
  ]) {
    assert.match(
      findPermissionElement("main", permission),
      /tools:node="remove"/,
    );
  }
});

test("only an Android release removes INTERNET", () => {
  assert.match(
    findPermissionElement("release", "INTERNET"),
    /tools:node="remove"/,
  );
  assert.doesNotMatch(
    findPermissionElement("main", "INTERNET"),
    /tools:node="remove"/,
  );
});

test("Android backup is off", () => {
  const manifest = readOutput("android/app/src/main/AndroidManifest.xml");
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules=/);
});

test("Android requires API level 26, below which no sensor reads as connectable", () => {
  assert.match(
    readOutput("android/gradle.properties"),
    /^android\.minSdkVersion=26$/m,
  );
});

test("Android keeps its activity when the theme changes", () => {
  assert.match(
    readOutput("android/app/src/main/AndroidManifest.xml"),
    /android:configChanges="[^"]*uiMode/,
  );
});

test("Android's dialogs have a light and a dark theme", () => {
  assert.match(
    readOutput("android/app/src/main/res/values/styles.xml"),
    /name="AppTheme" parent="[^"]*DayNight/,
  );
});

test("iOS lets the app choose its theme", () => {
  assert.match(
    readOutput("ios/Dewline/Info.plist"),
    /UIUserInterfaceStyle<\/key>\s*<string>Automatic/,
  );
});

test("iOS declares a scene delegate, without which iOS 27 stops the app at launch", () => {
  assert.match(
    readOutput("ios/Dewline/Info.plist"),
    /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
  );
});

test("the iOS app delegate leaves the window to the scene delegate", () => {
  const appDelegate = readOutput("ios/Dewline/AppDelegate.swift");
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /UIWindow\(frame:/);
});

test("iOS has a usage description for Bluetooth", () => {
  assert.match(
    readOutput("ios/Dewline/Info.plist"),
    /NSBluetoothAlwaysUsageDescription<\/key>\s*<string>Dewline uses Bluetooth/,
  );
});

test("iOS links the module that excludes the database from backups", () => {
  const linkedModules = runTool([
    "expo-modules-autolinking",
    "resolve",
    "--platform",
    "apple",
    "--json",
  ]);
  assert.match(
    linkedModules,
    /"podName":"BackupExclusion".*?"BackupExclusionSubscriber"/,
  );
});

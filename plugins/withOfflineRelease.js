const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"/>
</manifest>
`;

/** Removes network access from Android release builds. Debug builds keep it, to reach Metro. */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const releaseDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/release",
      );
      await mkdir(releaseDirectory, { recursive: true });
      await writeFile(
        path.join(releaseDirectory, "AndroidManifest.xml"),
        RELEASE_MANIFEST,
      );
      return modConfig;
    },
  ]);
};

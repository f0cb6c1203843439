const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { getTransformOptions } = require("../config/metroTransform");

/** Configures Metro for a browser entry in a subdirectory of the repository. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // The app's source is outside the entry's Expo project.
  config.watchFolders = [path.dirname(require.resolve("../package.json"))];
  // expo-sqlite runs as WebAssembly in a browser.
  config.resolver.assetExts.push("wasm");
  config.transformer.getTransformOptions = getTransformOptions;
  return config;
}

module.exports = { createMetroConfig };

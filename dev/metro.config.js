const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The app's source is outside this Expo project.
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

module.exports = config;

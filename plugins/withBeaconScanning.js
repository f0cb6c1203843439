const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const REMOVED_ATTRIBUTES = {
  "android.permission.BLUETOOTH_SCAN": "android:usesPermissionFlags",
  "android.permission.ACCESS_FINE_LOCATION": "android:maxSdkVersion",
  "android.permission.ACCESS_COARSE_LOCATION": "android:maxSdkVersion",
};

/**
 * The Bluetooth library's own manifest sets `neverForLocation`, which makes Android drop the
 * Eddystone and iBeacon results in which KKM, Govee and Jaalee sensors advertise.
 * List this plugin before react-native-ble-plx: mods run in reverse order.
 */
module.exports = function withBeaconScanning(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(
      modConfig.modResults,
    );
    for (const { $: attributes } of [
      ...manifest["uses-permission"],
      ...manifest["uses-permission-sdk-23"],
    ]) {
      const removedAttribute = REMOVED_ATTRIBUTES[attributes["android:name"]];
      if (removedAttribute) attributes["tools:remove"] = removedAttribute;
    }
    return modConfig;
  });
};

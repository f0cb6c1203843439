import {
  Linking,
  PermissionsAndroid,
  Platform,
  type Permission,
} from "react-native";
import type { PermissionService } from "@/types/platform/services.types";

const FIRST_NEARBY_DEVICES_API_LEVEL = 31;
const SETTINGS_INTENTS = {
  bluetooth: "android.settings.BLUETOOTH_SETTINGS",
  location: "android.settings.LOCATION_SOURCE_SETTINGS",
};

/**
 * Location is required at every level, because the manifest omits `neverForLocation`:
 * that flag hides the beacon frames in which KKM, Govee and Jaalee sensors advertise.
 */
function getRequiredPermissions(): Permission[] {
  if (Platform.OS !== "android") return [];
  if (Platform.Version < FIRST_NEARBY_DEVICES_API_LEVEL)
    return ["android.permission.ACCESS_FINE_LOCATION"];
  return [
    "android.permission.BLUETOOTH_SCAN",
    "android.permission.BLUETOOTH_CONNECT",
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.ACCESS_COARSE_LOCATION",
  ];
}

/** iOS needs no request here: it prompts by itself and reports a denial as an adapter state. */
export const permissionService: PermissionService = {
  isLocationRequired: Platform.OS === "android",
  async checkPermission() {
    const results = await Promise.all(
      getRequiredPermissions().map((permission) =>
        PermissionsAndroid.check(permission),
      ),
    );
    return results.every(Boolean);
  },
  async requestPermission() {
    if (await permissionService.checkPermission()) return true;
    const results = await PermissionsAndroid.requestMultiple(
      getRequiredPermissions(),
    );
    return Object.values(results).every((result) => result === "granted");
  },
  // iOS lets an app open only its own page.
  openSettings: (page) =>
    Platform.OS === "android" && page !== "app"
      ? Linking.sendIntent(SETTINGS_INTENTS[page])
      : Linking.openSettings(),
};

import { Linking, PermissionsAndroid, Platform } from "react-native";
import { permissionService } from "@/service/platform/permissions.service";

const LOCATION = ["android.permission.ACCESS_FINE_LOCATION"];
const NEARBY_DEVICES = [
  "android.permission.BLUETOOTH_SCAN",
  "android.permission.BLUETOOTH_CONNECT",
  ...LOCATION,
  "android.permission.ACCESS_COARSE_LOCATION",
];
const isAndroid = Platform.OS === "android";

/** Returns the list that collects every requested permission. */
function fakePermissions(apiLevel, getAnswer = () => "granted") {
  const requested = [];
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(false);
  jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockImplementation(async (permissions) => {
      requested.push(...permissions);
      return Object.fromEntries(
        permissions.map((permission) => [permission, getAnswer(permission)]),
      );
    });
  return requested;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [24, LOCATION],
  [30, LOCATION],
  [31, NEARBY_DEVICES],
  [36, NEARBY_DEVICES],
])("API level %p requests %j, on Android only", async (apiLevel, expected) => {
  const requested = fakePermissions(apiLevel);
  await permissionService.requestPermission();
  expect(requested).toEqual(isAndroid ? expected : []);
});

test("one denied Android permission denies the whole request", async () => {
  fakePermissions(34, (permission) =>
    permission.endsWith("CONNECT") ? "never_ask_again" : "granted",
  );
  expect(await permissionService.requestPermission()).toBe(!isAndroid);
});

test("checking never shows a dialog", async () => {
  const requested = fakePermissions(34);
  await permissionService.checkPermission();
  expect(requested).toEqual([]);
});

test("the Bluetooth settings open on Android, and the app's own on iOS", async () => {
  await permissionService.openSettings("bluetooth");
  expect(Linking.sendIntent.mock.calls).toEqual(
    isAndroid ? [["android.settings.BLUETOOTH_SETTINGS"]] : [],
  );
  expect(Linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

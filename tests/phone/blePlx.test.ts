import { NativeModules, Platform } from "react-native";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { SOAK_FAMILIES } from "@/tests/soak/soakCase";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { DEVICE_ID, launchApp } from "@/tests/support/core/testApp";
import { buildLog } from "@/tests/support/logs";
import { createFakeBleNativeModule } from "@/tests/support/phone/fakeBleNativeModule";
import { advanceTime, START_TIME } from "@/tests/support/virtualTime";

// The library reads its native module once, when it is first imported.
NativeModules.BlePlx = {};
const { BleManager } = jest.requireActual("react-native-ble-plx");

const BLE_ID =
  Platform.OS === "ios" ? "5B1F0C52-0000-4000-8000-000000000001" : DEVICE_ID;

registerVirtualTime();
afterEach(() => new BleManager().destroy());

function launchOnBlePlx(sensor = {}) {
  const scenario = {
    phone: { platform: Platform.OS },
    sensors: [{ id: BLE_ID, log: buildLog(200, START_TIME - 60), ...sensor }],
  };
  return launchApp(scenario, {
    wrapBleClient(simulatedPhone) {
      Object.assign(
        NativeModules.BlePlx,
        createFakeBleNativeModule(simulatedPhone),
      );
      return new BleManager();
    },
  });
}

test("a scan delivers decoded adverts", async () => {
  expect(await (await launchOnBlePlx()).scanSensors()).toMatchObject([
    {
      deviceId: BLE_ID,
      temperature: 2315,
      humidity: 4620,
      battery: { percent: 87 },
    },
  ]);
});

test("switching Bluetooth off during a scan is reported", async () => {
  const app = await launchOnBlePlx();
  app.core.scanner.startScan();
  await advanceTime(500);
  app.simulation.updatePhone({ bluetooth: "off" });
  expect(app.core.scanState.getValue().status).toBe("bluetoothOff");
});

test("a wrong password is refused", async () => {
  await expect(
    (await launchOnBlePlx()).connectSensor({
      password: `not-${TEST_PASSWORD}`,
    }),
  ).rejects.toMatchObject({ code: "wrongPassword" });
});

test("a native connection error is parsed and retried", async () => {
  expect(
    (
      await (
        await launchOnBlePlx({ faults: { failedConnectCount: 1 } })
      ).downloadHistory()
    ).state,
  ).toBe("done");
});

test.each(SOAK_FAMILIES)("a %s history downloads", async (family) => {
  // A Govee logs every minute, so wider steps read as lost frames.
  const log = buildLog(200, START_TIME - 60, family === "govee" ? 60 : 300);
  const app = await launchOnBlePlx({ family, log });
  expect(await app.downloadHistory()).toMatchObject({
    outcome: { addedCount: 200 },
  });
});

test("a lost link fails the download", async () => {
  const app = await launchOnBlePlx({ faults: { powerOffAfterRecords: 90 } });
  expect(await app.downloadHistory()).toMatchObject({
    state: "failed",

    error: { code: "disconnected" },
  });
});

test("disconnecting ends every monitor", async () => {
  await (await launchOnBlePlx()).downloadHistory();
  expect(NativeModules.BlePlx.countMonitors()).toBe(0);
});

import { parseAdvertLine } from "@/scripts/advertLine";
import { createAppStore } from "@/store/appStore";
import { selectScanProblem } from "@/store/selectors";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { DEVICE_ID, launchApp } from "@/tests/support/core/testApp";
import { advanceTime, skipTime, START_TIME } from "@/tests/support/virtualTime";
import { classifySensorStatus } from "@/utils/sensor/sensorStatus";

registerVirtualTime();

const GOVEE_ADVERT = {
  id: DEVICE_ID,
  manufacturerData: "88ec000208d20564020101",
};
const GOVEE_IBEACON = `4c000215${Buffer.from("INTELLI_ROCKS_HW").toString("hex")}5075f2ffc2`;
const BTHOME_UUID = "0000fcd2-0000-1000-8000-00805f9b34fb";

async function scanForDuration({ core }, durationMs) {
  core.scanner.startScan();
  await advanceTime(durationMs);
  return core.scanState.getValue();
}

function buildSensors(sensorCount, getOverrides) {
  return Array.from({ length: sensorCount }, (_sensor, index) => ({
    id: `sensor-${index}`,
    ...getOverrides(index),
  }));
}

describe.each(["android", "ios"])("scanning on %s", (platform) => {
  test.each([
    [14_900, "scanning"],
    [15_100, "finished"],
  ])("after %p ms the status is %s", async (durationMs, status) => {
    expect(
      await scanForDuration(
        await launchWithSensor({}, { platform }),
        durationMs,
      ),
    ).toEqual({ status, cause: null });
  });

  test("a denied permission is reported", async () => {
    const app = await launchWithSensor({}, { platform, permission: "denied" });
    expect((await scanForDuration(app, 500)).status).toBe("permissionNeeded");
  });

  test("Bluetooth being off is reported", async () => {
    const app = await launchWithSensor({}, { platform, bluetooth: "off" });
    expect((await scanForDuration(app, 500)).status).toBe("bluetoothOff");
  });

  test("a paused scan starts when Bluetooth is switched on", async () => {
    const app = await launchWithSensor({}, { platform, bluetooth: "off" });
    await scanForDuration(app, 20_000);
    app.simulation.updatePhone({ bluetooth: "on" });
    await advanceTime(500);
    expect(app.core.nearby.sensors.getValue()).toHaveLength(1);
  });

  test("readings update during a scan", async () => {
    const app = await launchWithSensor({}, { platform });
    await scanForDuration(app, 500);
    app.device.spec.temperatureC = -3;
    await advanceTime(1500);
    expect(app.core.nearby.sensors.getValue()[0].temperature).toBe(-300);
  });

  test("a reading followed by a second manufacturer section is found", async () => {
    const id =
      platform === "ios" ? "5B1F0C52-0000-4000-8000-000000000001" : DEVICE_ID;
    const app = await launchApp({
      phone: { platform },
      adverts: [
        { ...GOVEE_ADVERT, id, scanResponseManufacturerData: GOVEE_IBEACON },
      ],
    });
    expect(await app.scanSensors()).toMatchObject([
      { temperature: 2050, humidity: 1490 },
    ]);
  });
});

test("Location being off is the cause of a stopped scan", async () => {
  expect(
    await scanForDuration(await launchWithSensor({}, { location: "off" }), 500),
  ).toEqual({ status: "stopped", cause: "locationOff" });
});

describe("returning to the list 8 times in 20 s", () => {
  let app;
  beforeEach(async () => {
    app = await launchWithSensor();
    for (let count = 0; count < 8; count++) {
      app.core.scanner.stopScan();
      await scanForDuration(app, 2500);
    }
  });

  test("starts at most 5 scans", () => {
    expect(app.bleClient.scanner.startTimesMs).toHaveLength(5);
  });

  test("shows no error", () => {
    expect(selectScanProblem(createAppStore(app.facade).getState())).toBeNull();
  });

  test.each([
    [0, "deferred"],
    [11_000, null],
  ])("is scanning %p ms later, with the cause %p", async (delayMs, cause) => {
    await advanceTime(delayMs);
    expect(app.core.scanState.getValue()).toEqual({
      status: "scanning",
      cause,
    });
  });

  test("starts the deferred scan once it is allowed", async () => {
    await advanceTime(11_000);
    expect(app.bleClient.scanner.activeScans).toHaveLength(1);
  });
});

test("the scan stops in the background", async () => {
  const app = await launchWithSensor();
  await scanForDuration(app, 500);
  app.setForeground(false);
  expect(app.bleClient.scanner.activeScans).toHaveLength(0);
});

test.each([
  [59, 1],
  [62, 0],
])(
  "a refresh %p s after the last advert keeps %p sensors",
  async (ageSeconds, expectedCount) => {
    const app = await launchWithSensor();
    await app.scanSensors();
    skipTime(ageSeconds);
    app.core.scanner.refreshScan();
    expect(app.core.nearby.sensors.getValue()).toHaveLength(expectedCount);
  },
);

test("a connected sensor never goes stale", async () => {
  const app = await launchWithSensor();
  await app.connectSensor();
  skipTime(600);
  app.core.scanner.refreshScan();
  expect(app.core.nearby.sensors.getValue()).toHaveLength(1);
});

test("sensors are listed by signal strength", async () => {
  const app = await launchApp({
    sensors: buildSensors(3, (index) => ({ rssi: [-70, -50, -69][index] })),
  });
  expect((await app.scanSensors()).map(({ rssi }) => rssi)).toEqual([
    -50, -69, -70,
  ]);
});

test("40 sensors with ±8 dB of noise keep their order in most of 15 updates", async () => {
  const app = await launchApp({
    sensors: buildSensors(40, (index) => ({
      rssi: -45 - index,
      rssiNoiseDb: 8,
      advertIntervalMs: 250,
    })),
  });
  const getOrder = () =>
    app.core.nearby.sensors.getValue().map(({ deviceId }) => deviceId);
  await scanForDuration(app, 10_000);
  const distinctOrders = new Set();
  app.core.nearby.sensors.addListener(() =>
    distinctOrders.add(getOrder().join()),
  );
  await advanceTime(4500);
  expect(distinctOrders.size).toBeLessThanOrEqual(5);
});

test("cards keep their order under a finger", async () => {
  const app = await launchApp({
    sensors: buildSensors(2, (index) => ({ rssi: -50 - 10 * index })),
  });
  await scanForDuration(app, 500);
  app.core.nearby.setOrderLocked(true);
  app.device.spec.rssi = -99;
  await advanceTime(12_000);
  expect(app.core.nearby.sensors.getValue()[0].deviceId).toBe("sensor-0");
});

test("200 sensors at ten adverts a second change the store at most four times a second", async () => {
  const app = await launchApp({
    sensors: buildSensors(200, () => ({ advertIntervalMs: 100 })),
  });
  const store = createAppStore(app.facade);
  await scanForDuration(app, 500);
  const handleChange = jest.fn();
  store.subscribe(handleChange);
  await advanceTime(3000);
  expect(handleChange.mock.calls.length).toBeLessThanOrEqual(12);
});

test("alternating BTHome packets are merged", async () => {
  const app = await launchWithSensor({
    family: "pvvx",
    advertFormat: "bthome",
  });
  expect(await app.scanSensors()).toMatchObject([
    {
      name: "Freezer A",
      temperature: 2315,
      battery: { percent: 87, isEstimate: false },
    },
  ]);
});

test("a battery-only device gets no card", async () => {
  const app = await launchApp({
    adverts: [{ id: DEVICE_ID, serviceData: { [BTHOME_UUID]: "400157" } }],
  });
  expect(await app.scanSensors()).toEqual([]);
});

test("a percentage derived from a voltage is marked as an estimate", async () => {
  const app = await launchWithSensor({ family: "ruuvi", batteryPct: 50 });
  expect((await app.scanSensors())[0].battery).toEqual({
    percent: 50,
    isEstimate: true,
  });
});

test("two channels of one device get two cards", async () => {
  const adverts = ["010001010003215d640000", "010001010183215d640000"].map(
    (manufacturerData) => ({
      id: DEVICE_ID,
      localName: "B51780001",
      manufacturerData,
    }),
  );
  expect(
    (await (await launchApp({ adverts })).scanSensors()).map(
      ({ temperature }) => temperature,
    ),
  ).toEqual([2050, -2050]);
});

test("a reading beyond limits that the phone stores is an alarm", async () => {
  const app = await launchApp({ adverts: [GOVEE_ADVERT] });
  const [nearby] = await app.scanSensors();
  await app.core.sensorSettings.saveAlarms(nearby, {
    temperatureLow: 200,
    temperatureHigh: 800,
    humidityLow: null,
    humidityHigh: null,
  });
  expect(classifySensorStatus(nearby, app.getPlace().limits)).toEqual({
    status: "temperatureHigh",
    tone: "alarm",
  });
});

test("spot readings are stored at most once a minute", async () => {
  const app = await launchApp({ adverts: [GOVEE_ADVERT] });
  await app.core.sensors.setKeepsSpotReadings(
    (await app.scanSensors())[0],
    true,
  );
  app.core.scanner.startContinuousScan();
  await advanceTime(150_000);
  expect(app.getStoredSensor().history).toMatchObject({
    recordCount: 3,
    isSpotData: true,
  });
});

test("spot readings are not mixed into a downloaded log", async () => {
  const app = await launchWithSensor({ log: [[START_TIME - 600, 5, 50]] });
  await app.downloadHistory();
  await app.core.sensors.setKeepsSpotReadings(
    app.core.nearby.findSensor(DEVICE_ID),
    true,
  );
  expect(app.getStoredSensor()).toMatchObject({
    history: { recordCount: 1, isSpotData: false },
    spotHistory: { recordCount: 1, isSpotData: true },
  });
});

test("a spot reading omits a quantity that was last advertised long before", async () => {
  const app = await launchApp({
    adverts: [{ id: DEVICE_ID, serviceData: { [BTHOME_UUID]: "4002c6f8" } }],
  });
  await app.scanSensors();
  skipTime(3600);
  app.core.nearby.handleAdvert({
    ...parseAdvertLine({ serviceData: { fcd2: "402e2e" } }),
    bleId: DEVICE_ID,
  });
  await app.core.sensors.setKeepsSpotReadings(
    app.core.nearby.findSensor(DEVICE_ID),
    true,
  );
  expect(await app.readRecords()).toMatchObject([
    { temperature: null, humidity: 4600 },
  ]);
});

test("a BTHome sensor without the pvvx service is remembered as broadcast-only", async () => {
  const app = await launchApp({
    adverts: [{ id: DEVICE_ID, serviceData: { [BTHOME_UUID]: "4002c6f8" } }],
  });
  await expect(app.connectSensor()).rejects.toMatchObject({
    code: "serviceMissing",
  });
  expect((await app.restartApp()).getStoredSensor().lacksService).toBe(true);
});

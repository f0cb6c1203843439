import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { getLogRestriction } from "@/service/facade/sensor.facade";
import {
  launchWithHistory,
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { buildFridge, launchRound } from "@/tests/support/core/roundFixtures";
import { DEVICE_ID } from "@/tests/support/core/testApp";
import { buildLog } from "@/tests/support/logs";
import {
  advanceTime,
  runUntilSettled,
  START_TIME,
} from "@/tests/support/virtualTime";

registerVirtualTime();

test("an encrypted log is still known as such after a restart", async () => {
  const app = await launchWithSensor({
    family: "govee",
    name: "GVH5075_0001",
    isEncrypted: true,
  });
  await expect(app.connectSensor()).rejects.toMatchObject({
    code: "logEncrypted",
  });
  const restarted = await app.restartApp();
  const [nearby] = await restarted.scanSensors();
  expect(getLogRestriction(nearby, restarted.getStoredSensor())).toBe(
    "logEncrypted",
  );
});

test("forgetting a sensor during its download leaves no sensor, password or link", async () => {
  const app = await launchWithSensor(
    { log: buildLog(1000, START_TIME) },
    { bytesPerSecond: 2000 },
  );
  await app.connectSensor({ password: TEST_PASSWORD, shouldRemember: true });
  void app.core.downloads.downloadHistory();
  await advanceTime(2000);
  await runUntilSettled(
    app.facade.sensors.forgetSensor(app.getStoredSensor().id),
  );
  expect([
    app.getStoredSensor(),
    app.passwords.size,
    app.bleClient.countOpenResources(),
  ]).toEqual([undefined, 0, 0]);
});

test("a log that is no longer encrypted is offered after the next connection", async () => {
  const app = await launchWithSensor({
    family: "switchbot",
    isEncrypted: true,
  });
  await expect(app.connectSensor()).rejects.toMatchObject({
    code: "logEncrypted",
  });
  app.device.spec.isEncrypted = false;
  const [nearby] = await app.scanSensors();
  await app.connectSensor();
  expect(getLogRestriction(nearby, app.getStoredSensor())).toBeNull();
});

describe("during a download", () => {
  let app;
  let download;

  beforeEach(async () => {
    app = await launchRound([{ log: buildLog(1000, START_TIME) }, {}]);
    app.simulation.updatePhone({ bytesPerSecond: 2000 });
    await app.connectSensor();
    download = app.core.downloads.downloadHistory();
    await advanceTime(2000);
  });

  const forgetOtherSensor = () =>
    runUntilSettled(
      app.facade.sensors.forgetSensor(app.getStoredSensor("1").id),
    );

  test("deleting its sensor's history cancels it, and leaves no record or outcome", async () => {
    await runUntilSettled(
      app.facade.sensors.deleteHistory(app.getStoredSensor().id),
    );
    await runUntilSettled(download);
    expect(app.getStoredSensor().history.recordCount).toBe(0);
    expect(app.core.downloads.jobs.getValue()).toEqual({});
  });

  test("forgetting another sensor lets it finish", async () => {
    await forgetOtherSensor();
    expect((await runUntilSettled(download)).state).toBe("done");
  });

  test("forgetting another sensor deletes only that one's password", async () => {
    await forgetOtherSensor();
    expect(
      app.core.preferences.current.getValue().rememberedPasswordIds,
    ).toEqual(["0"]);
  });

  test.each([
    [
      "is cancelled",
      (settings) => settings.cancelWrite({ deviceId: "0", kind: "unit" }),
    ],
    ["has been sent", () => undefined],
  ])(
    "a write is no longer listed as waiting once it %s",
    async (_outcome, endWait) => {
      const { sensorSettings } = app.facade;
      const saving = sensorSettings.saveUnit("0", "F");
      endWait(sensorSettings);
      await runUntilSettled(Promise.allSettled([saving]));
      expect(sensorSettings.waitingWrites.getValue()).toEqual([]);
    },
  );

  test("restored sensors cannot be matched", async () => {
    await expect(app.facade.sensors.confirmMatches([])).rejects.toMatchObject({
      code: "connectionBusy",
    });
  });
});

test.each([
  [
    "forgetting a sensor",
    (app) => app.facade.sensors.forgetSensor(app.getStoredSensor().id),
  ],
  ["matching restored sensors", (app) => app.facade.sensors.confirmMatches([])],
])("%s is refused during a round", async (_command, runCommand) => {
  const app = await launchRound([{}]);
  app.device.setPower(false);
  void app.facade.round.startRound();
  await advanceTime(1000);
  await expect(runCommand(app)).rejects.toMatchObject({
    code: "connectionBusy",
  });
});

test.each(["F", "C"])(
  "a saved unit of °%s applies to the sensor and to the display",
  async (unit) => {
    const app = await launchWithSensor();
    await app.connectSensor();
    await runUntilSettled(app.facade.sensorSettings.saveUnit(DEVICE_ID, unit));
    expect(app.core.connections.state.getValue().config.unit).toBe(unit);
    expect(app.core.preferences.current.getValue().displayUnit).toBe(unit);
  },
);

test("a stored sensor's id is resolved while it is out of range", async () => {
  const { app, sensor } = await launchWithHistory({});
  expect(await app.core.sensors.resolveSensorId(DEVICE_ID)).toBe(sensor.id);
});

test("a nearby sensor is stored when its id is resolved", async () => {
  const app = await launchWithSensor();
  await app.scanSensors();
  const sensorId = await app.core.sensors.resolveSensorId(DEVICE_ID);
  expect(app.getStoredSensor().id).toBe(sensorId);
});

test("switching Keep readings off stores no reading", async () => {
  const app = await launchWithSensor();
  const [nearby] = await app.scanSensors();
  await app.core.sensors.setKeepsSpotReadings(nearby, false);
  expect(app.getStoredSensor().spotHistory).toBeNull();
});

test("a connection stores the sensor's firmware", async () => {
  const app = await launchWithSensor({ family: "kbeacon" });
  await app.connectSensor();
  expect(app.getStoredSensor().firmware).toMatch(/\d\.\d/);
});

test("a failed connection does not mark an ambiguous advert as another product", async () => {
  const app = await launchWithSensor({
    family: "pvvx",
    faults: { failedConnectCount: 99 },
  });
  await expect(app.connectSensor()).rejects.toMatchObject({
    code: "connectFailed",
  });
  expect(app.getStoredSensor().lacksService).toBe(false);
});

test("a failed connection names its sensor", async () => {
  const app = await launchWithSensor({ password: "different" });
  await expect(app.connectSensor()).rejects.toMatchObject({
    code: "wrongPassword",
  });
  expect(app.core.connections.state.getValue()).toMatchObject({
    status: "failed",
    deviceId: DEVICE_ID,
  });
});

test("a connection that fails after its login closes the link", async () => {
  const app = await launchWithSensor(buildFridge());
  app.sqlFaults.beforeStatement = (statement) => {
    if (statement.includes("INSERT INTO logbook_entry"))
      throw new Error("Injected write failure");
  };
  await expect(app.connectSensor()).rejects.toThrow("Injected");
  expect(app.bleClient.connections.size).toBe(0);
});

test.each([
  ["reference", 80],
  ["ruuvi", null],
])(
  "a kept reading of a %s has the battery level %p, which is never an estimate",
  async (family, batteryPercent) => {
    const app = await launchWithSensor({ family, batteryPct: 80 });
    const [nearby] = await app.scanSensors();
    await app.core.sensors.setKeepsSpotReadings(nearby, true);
    expect(await app.readRecords()).toMatchObject([{ batteryPercent }]);
  },
);

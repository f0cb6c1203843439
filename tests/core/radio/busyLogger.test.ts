import { getLogRestriction } from "@/service/facade/sensor.facade";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { getEntry } from "@/tests/support/core/roundFixtures";
import { DEVICE_ID } from "@/tests/support/core/testApp";
import { buildLog } from "@/tests/support/logs";
import {
  advanceTime,
  runUntilSettled,
  START_TIME,
} from "@/tests/support/virtualTime";

registerVirtualTime();

let app;
let nearby;
beforeEach(async () => {
  app = await launchWithSensor({
    family: "pvvx",
    isBusy: true,
    log: buildLog(100, START_TIME - 60),
  });
  [nearby] = await app.scanSensors();
});

test("a logger that another phone is using is not taken for one that only broadcasts", () => {
  expect(getLogRestriction(nearby, undefined)).toBeNull();
});

test("a busy logger can be named on the phone", async () => {
  await app.facade.sensorSettings.saveName(nearby, "First");
  expect(app.getStoredSensor().name).toBe("First");
});

test("a later rename replaces the name given while the logger was busy", async () => {
  await app.facade.sensorSettings.saveName(nearby, "First");
  app.device.spec.isBusy = false;
  await app.connectSensor();
  await runUntilSettled(
    app.facade.sensorSettings.saveName(
      app.core.nearby.findSensor(DEVICE_ID),
      "Second",
    ),
  );
  expect(app.getStoredSensor().name).toBe("Second");
});

test("a restore does not bring back the name that a rename replaced", async () => {
  await app.facade.sensorSettings.saveName(nearby, "First");
  const backup = await createBackup(app);
  app.device.spec.isBusy = false;
  await app.connectSensor();
  await runUntilSettled(
    app.facade.sensorSettings.saveName(
      app.core.nearby.findSensor(DEVICE_ID),
      "Second",
    ),
  );
  await restoreText(app, backup);
  expect(app.getPlace().name).toBe("Second");
});

test("a round waits for a busy logger and then downloads its log", async () => {
  await app.facade.round.addSensors([nearby], {});
  const completion = app.facade.round.startRound();
  await advanceTime(180_000);
  app.device.spec.isBusy = false;
  await runUntilSettled(completion);
  expect(app.getStoredSensor().history.recordCount).toBe(100);
});

test("a round says why a busy logger waits", async () => {
  await app.facade.round.addSensors([nearby], {});
  void app.facade.round.startRound();
  await advanceTime(3000);
  expect(getEntry(app)).toMatchObject({
    status: "waiting",
    visit: { cause: "busy" },
  });
});

test("a logger that was downloaded earlier in the launch is recognized as busy, also with Keep readings", async () => {
  app.device.spec.isBusy = false;
  await app.downloadHistory();
  await app.facade.sensors.setKeepsSpotReadings(nearby, true);
  app.device.spec.isBusy = true;
  await advanceTime(60_000);
  void app.facade.round.startRound();
  await advanceTime(3000);
  expect(getEntry(app)).toMatchObject({
    status: "waiting",
    visit: { cause: "busy" },
  });
});

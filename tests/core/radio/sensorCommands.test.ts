import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { getLogRestriction } from "@/service/facade/sensor.facade";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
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

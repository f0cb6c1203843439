import { HOUR_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildFridge,
  getEntry,
  getOutcomes,
  launchRound,
  runRound,
  walkRound,
} from "@/tests/support/core/roundFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import {
  advanceTime,
  runUntilSettled,
  skipTime,
} from "@/tests/support/virtualTime";

registerVirtualTime();

test("a download from Details keeps the reading from before its connection", async () => {
  const app = await launchRound([buildFridge()]);
  app.device.setPower(false);
  await walkRound(app);
  app.device.setPower(true);
  app.device.spec.temperatureC = 11;
  await app.scanSensors();
  await app.connectSensor();
  await advanceTime(90_000);
  await runUntilSettled(app.core.downloads.downloadHistory());
  await advanceTime(1000);
  expect(getEntry(app).visit.check.figures).toMatchObject({
    status: "outOfRange",
    presentReading: { temperature: 1100 },
  });
});

test("a download from Details counts after a connection of three hours", async () => {
  const app = await launchRound([buildFridge()]);
  app.device.setPower(false);
  await walkRound(app);
  app.device.setPower(true);
  await app.scanSensors();
  await app.connectSensor();
  skipTime(3 * HOUR_SECONDS);
  await runUntilSettled(app.core.downloads.downloadHistory());
  expect(getEntry(app).visit).toMatchObject({
    status: "read",
    readout: { reading: null },
  });
});

test("a first download counts for the round that it adds its sensor to", async () => {
  const app = await launchApp({
    sensors: ["0", "1"].map((id) => buildFridge(undefined, { id })),
  });
  await app.downloadHistory("0");
  await walkRound(app);
  await app.downloadHistory("1");
  expect(getOutcomes(app)[1]).toBe("read");
});

test("a download from Details still counts after a restart", async () => {
  const app = await runRound([
    buildFridge(undefined, { password: "different" }),
  ]);
  await app.connectSensor({ password: "different" });
  await runUntilSettled(app.core.downloads.downloadHistory());
  expect(getOutcomes(await app.restartApp())).toEqual({ 0: "read" });
});

import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import {
  createBackup,
  restoreText,
  swapBackups,
} from "@/tests/support/core/backupFixtures";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { accessPlace } from "@/tests/support/core/placeFixtures";
import {
  buildFridge,
  findPreset,
  launchRound,
  walkRound,
} from "@/tests/support/core/roundFixtures";
import { launchSecondPhone } from "@/tests/support/core/runningLogger";
import { launchApp } from "@/tests/support/core/testApp";

registerVirtualTime();

let app;

async function addAsFreezer(phone) {
  const [nearby] = await phone.scanSensors();
  await phone.facade.round.addSensors(
    [nearby],
    { password: TEST_PASSWORD, shouldRemember: true },
    { setups: { [nearby.deviceId]: { preset: findPreset("frozenFood") } } },
  );
}

beforeEach(async () => {
  app = await launchWithSensor(buildFridge());
});

test("a preset that was withdrawn does not clear the sensor's alarms", async () => {
  await addAsFreezer(app);
  await accessPlace(app, app.getPlace().id).withdrawEntry({ value: -1800 });

  await walkRound(app);

  expect(app.device.spec.alarms).toMatchObject({ tempLowC: 2, tempHighC: 8 });
});

test("a preset whose link closes just before its write is sent by the next round", async () => {
  await addAsFreezer(app);
  const removeListener = app.core.downloads.jobs.addListener((jobs) => {
    if (jobs[app.getStoredSensor().id].state !== "done") return;
    removeListener();
    app.sqlFaults.beforeStatement = () => {
      app.sqlFaults.beforeStatement = undefined;
      void app.core.connections.disconnectSensor();
    };
  });
  await walkRound(app);
  expect(app.getPlace().conflictingSensorLimits).toMatchObject({
    temperatureHigh: 800,
  });

  await walkRound(app);

  expect(app.device.spec.alarms.tempHighC).toBe(-18);
});

test("a preset is written to a sensor that turns out to be a restored one", async () => {
  await app.downloadHistory();
  const iphone = await launchApp(undefined, {
    simulation: app.simulation.addPhone({ platform: "ios" }),
  });
  await restoreText(iphone, await createBackup(app));
  await addAsFreezer(iphone);

  await walkRound(iphone);

  expect(app.device.spec.alarms.tempHighC).toBe(-18);
});

test("a preset without a low limit clears the one that a colleague had taken from the sensor", async () => {
  await app.downloadHistory();
  const other = await launchSecondPhone(app);
  await addAsFreezer(other);

  await swapBackups(app, other);

  expect(other.getPlace().limits).toMatchObject({
    temperatureLow: null,
    temperatureHigh: -1800,
  });
});

test("an unsent preset survives a restart", async () => {
  await addAsFreezer(app);
  await walkRound(await app.restartApp());
  expect(app.device.spec.alarms.tempHighC).toBe(-18);
});

test("an unsent preset survives a new name for its place", async () => {
  await addAsFreezer(app);
  await app.facade.places.renamePlace(app.getPlace().id, "Cellar");
  await walkRound(app);
  expect(app.device.spec.alarms.tempHighC).toBe(-18);
});

describe("of two added sensors", () => {
  const FREEZER_SETUP = { preset: findPreset("frozenFood") };
  const launchPair = (setups) =>
    launchRound([buildFridge(), buildFridge()], [], { setups });
  const listHighAlarms = ({ simulation }) =>
    simulation.sensors.map(({ spec }) => spec.alarms.tempHighC);

  test("each gets its preset", async () => {
    const phone = await launchPair({ 0: FREEZER_SETUP, 1: FREEZER_SETUP });
    await walkRound(phone, 30_000);
    expect(listHighAlarms(phone)).toEqual([-18, -18]);
  });

  test("the one without a preset is not sent its place's limits", async () => {
    const phone = await launchPair({ 0: FREEZER_SETUP });
    await accessPlace(phone, phone.getPlace("1").id).setLimits({
      temperatureHigh: 1000,
    });
    await walkRound(phone, 30_000);
    expect(listHighAlarms(phone)).toEqual([-18, 8]);
  });
});

test("a preset that was edited to a value that the sensor cannot hold is not written", async () => {
  const phone = await launchWithSensor(
    buildFridge(undefined, { family: "kbeacon" }),
  );
  await addAsFreezer(phone);
  await accessPlace(phone, phone.getPlace().id).setLimits({
    temperatureHigh: -1750,
  });
  await walkRound(phone);
  expect(phone.device.spec.alarms.tempHighC).toBe(8);
});

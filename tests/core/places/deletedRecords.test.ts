import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  accessPlace,
  addLogger,
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import {
  downloadAfter,
  launchWithLogger,
  LOG_FAMILIES,
} from "@/tests/support/core/runningLogger";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const GAP = [hoursAgo(10), hoursAgo(8), undefined];

const readReasons = async (place, period = "24h") =>
  (await place.readVerdict(period)).reasons;

describe("after a day's log with a gap was deleted", () => {
  let app;
  let sensor;
  let fridge;
  let backup;

  beforeEach(async () => {
    ({ app, sensor, fridge } = await launchFridgeDay([GAP]));
    backup = await createBackup(app);
    await app.facade.sensors.deleteHistory(sensor.id);
  });

  test("each part of a week has its own reason", async () => {
    skipTime(HOUR_SECONDS);
    expect(await readReasons(fridge, "7d")).toMatchObject([
      { type: "beforeLog" },
      { type: "deleted", from: daysAgo(1) },
      { type: "gap", from: hoursAgo(10) },
      { type: "deleted", from: hoursAgo(8) },
      { type: "notDownloaded", from: START_TIME + 300 },
    ]);
  });

  test("the report says so", async () => {
    const { text } = await printReport(app, { period: "24h" });
    expect(text).toContain("14 h · The records were deleted from the phone.");
  });

  test("what the next download does not bring back is still deleted", async () => {
    await sensor.insertRows(buildRows(hoursAgo(12), START_TIME));
    expect(await readReasons(fridge)).toMatchObject([
      { type: "deleted", from: daysAgo(1), to: hoursAgo(12) - 1 },
    ]);
  });

  test("a second deletion adds to the first", async () => {
    await sensor.insertRows(buildRows(hoursAgo(12), START_TIME));
    await app.facade.sensors.deleteHistory(sensor.id);
    expect(await readReasons(fridge)).toMatchObject([
      { type: "deleted", from: daysAgo(1), to: START_TIME },
    ]);
  });

  test("a backup without those records leaves their time deleted", async () => {
    const expected = await readReasons(fridge);
    await restoreText(app, await createBackup(app));
    expect(await readReasons(fridge)).toEqual(expected);
  });

  test("a restore leaves only the gap", async () => {
    await restoreText(app, backup);
    expect(await readReasons(fridge)).toMatchObject([{ type: "gap" }]);
  });
});

test("a forgotten logger's time in a place is deleted", async () => {
  const { app, sensor, fridge } = await launchFridgeDay();
  const spare = await addLogger(app, { name: "Spare", downloadedAt: null });
  await fridge.putSensor(spare, hoursAgo(5));
  await app.facade.sensors.forgetSensor(sensor.id);
  expect(await readReasons(fridge)).toMatchObject([
    { type: "deleted", from: daysAgo(1) },
    { type: "notDownloaded", from: hoursAgo(5) },
  ]);
});

test("the time of deleted spot readings is deleted", async () => {
  const { app, sensor, fridge } = await launchFridgeDay([], { rows: [] });
  await accessHistory(app.core, sensor.id).addSpotRows([
    [daysAgo(1), 5, null],
    [START_TIME, 5, null],
  ]);
  await app.facade.sensors.deleteHistory(sensor.id);
  expect(await readReasons(fridge)).toMatchObject([{ type: "deleted" }]);
});

test.each(LOG_FAMILIES)(
  "no time stays deleted once a %s is downloaded again",
  async (family) => {
    const app = await launchWithLogger({ family });
    await downloadAfter(app, DAY_SECONDS);
    await app.facade.sensors.deleteHistory(app.getStoredSensor().id);
    await downloadAfter(app, HOUR_SECONDS + 17);
    const fridge = accessPlace(app, app.getPlace().id);
    expect(await readReasons(fridge, "7d")).toMatchObject([
      { type: "beforeLog" },
    ]);
  },
);

test("what an unfinished download has skipped is not downloaded", async () => {
  const { app, sensor, fridge } = await launchFridgeDay([GAP], {
    downloadedAt: hoursAgo(10) - 60,
  });
  await app.core.registry.updateProfile(sensor.id, {
    unfinishedJob: { state: "cancelled" },
  });
  expect(await readReasons(fridge)).toMatchObject([
    { type: "notDownloaded", from: hoursAgo(10), to: hoursAgo(8) - 1 },
  ]);
});

test("all of a deleted log's time is deleted, although it had a spot reading", async () => {
  const { app, sensor, fridge } = await launchFridgeDay();
  await accessHistory(app.core, sensor.id).addSpotRows([
    [hoursAgo(2), 5, null],
  ]);
  await app.facade.sensors.deleteHistory(sensor.id);
  expect(await readReasons(fridge)).toMatchObject([
    { type: "deleted", from: daysAgo(1), to: START_TIME },
  ]);
});

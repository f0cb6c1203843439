import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  addLogger,
  daysAgo,
  hoursAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { GOVEE_ADVERT } from "@/tests/support/core/roundFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { advanceTime, skipTime, START_TIME } from "@/tests/support/virtualTime";
import { isReadingOutdated } from "@/utils/sensor/latestMeasurement";
import { getCurrentTime } from "@/utils/time/timeSpan";

registerVirtualTime();

const YEAR_SECONDS = 365 * DAY_SECONDS;

async function runWithDateAhead(operation, seconds = YEAR_SECONDS) {
  skipTime(seconds);
  const result = await operation();
  skipTime(-seconds);
  return result;
}

describe.each([
  ["a limit", ({ fridge }) => fridge.setLimits({ temperatureHigh: 400 })],
  [
    "a cleared limit",
    ({ fridge }) => fridge.setLimits({ temperatureLow: null }),
  ],
  [
    "a replaced sensor",
    async ({ app, fridge }) =>
      fridge.putSensor(
        await addLogger(app, { name: "Spare" }),
        getCurrentTime(),
      ),
  ],
  [
    "time not in use",
    ({ fridge }) =>
      fridge.applyChange({
        type: "notInUse",
        from: getCurrentTime(),
        to: null,
      }),
  ],
  [
    "a return to use",
    async ({ fridge }) => {
      await fridge.applyChange({
        type: "notInUse",
        from: daysAgo(2),
        to: null,
      });
      await fridge.applyChange({ type: "backInUse", from: getCurrentTime() });
    },
  ],
])("%s, saved while the phone's date was a year ahead", (_name, saveChange) => {
  let fridge;

  beforeEach(async () => {
    const launched = await launchFridge();
    ({ fridge } = launched);
    await runWithDateAhead(() => saveChange(launched));
  });

  test("makes the verdict incomplete", async () => {
    expect(await fridge.readVerdict()).toMatchObject({
      status: "incomplete",
      reasons: [{ type: "futureChange" }],
    });
  });

  test("has no effect once it is withdrawn", async () => {
    await fridge.withdrawEntry({ enteredAt: START_TIME + YEAR_SECONDS });

    expect((await fridge.readVerdict()).status).toBe("inRange");
  });
});

test("a limit from a wrong date judges new records once it is saved again", async () => {
  const { sensor, fridge } = await launchFridge();
  await runWithDateAhead(() => fridge.setLimits({ temperatureHigh: 600 }));

  await fridge.setLimits({ temperatureHigh: 600 });
  skipTime(300);
  await sensor.insertRows([[START_TIME + 300, 7, 50]]);

  expect(await fridge.readVerdict()).toMatchObject({
    status: "outOfRange",
    reasons: [],
  });
});

test("a limit from a phone that is two minutes ahead leaves the verdict alone", async () => {
  const { fridge } = await launchFridge();

  await runWithDateAhead(
    () => fridge.setLimits({ temperatureHigh: 600 }),
    2 * MINUTE_SECONDS,
  );

  expect((await fridge.readVerdict()).status).toBe("inRange");
});

test("a restored download time that lies ahead does not replace this phone's", async () => {
  const other = await launchFridge([], {
    downloadedAt: START_TIME + YEAR_SECONDS,
  });
  const { app, fridge } = await launchFridge([], { downloadedAt: hoursAgo(1) });

  await restoreText(app, await createBackup(other.app));

  expect(fridge.getOverview().lastDownloadAt).toBe(hoursAgo(1));
});

describe("a sensor that was heard while the phone's date was a year ahead", () => {
  let app;
  const getSensor = () => app.getStoredSensor(GOVEE_ADVERT.id);

  async function scanAfter(seconds) {
    skipTime(seconds);
    await app.scanSensors();
    await advanceTime(1000);
  }

  beforeEach(async () => {
    app = await launchApp({ adverts: [GOVEE_ADVERT] });
    await runWithDateAhead(async () => {
      const [nearby] = await app.scanSensors();
      await app.facade.sensors.setKeepsSpotReadings(nearby, true);
    });
  });

  test("has an outdated reading", () => {
    const nearby = app.core.nearby.findSensor(GOVEE_ADVERT.id);

    expect(isReadingOutdated(nearby, getCurrentTime())).toBe(true);
  });

  test("leaves the list at a refresh", () => {
    app.core.nearby.removeStaleSensors(null);

    expect(app.core.nearby.sensors.getValue()).toEqual([]);
  });

  test("still has its readings kept, at most one a minute", async () => {
    await scanAfter(HOUR_SECONDS);
    await scanAfter(20);
    await scanAfter(HOUR_SECONDS);

    expect(getSensor().spotHistory.recordCount).toBe(3);
  });

  test("still has its last-seen time stored", async () => {
    await scanAfter(HOUR_SECONDS);

    expect(getSensor().lastSeenAt).toBeLessThanOrEqual(getCurrentTime());
  });
});

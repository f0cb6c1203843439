import { HOUR_SECONDS } from "@/constants/time";
import { addSpotReadings } from "@/service/history/spotReadings";
import { writeRecords } from "@/service/history/writeRecords";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import {
  accessPlace,
  addLogger,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { convertRowToRecord } from "@/tests/support/logs";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";
import { getOwnPlaceId } from "@/utils/place/placeId";

registerVirtualTime();

test("in a site's report, a log that stopped days ago is incomplete", async () => {
  const { app, fridge } = await launchFridge();
  const stopped = await addLogger(app, {
    name: "Stopped",
    rows: buildRows(daysAgo(10), daysAgo(6)),
    limits: FRIDGE_LIMITS,
  });
  const reports = await app.facade.reports.readReports({
    placeIds: [fridge.id, stopped.home.id],
    period: "all",
  });
  expect(reports.map(({ verdict }) => verdict)).toMatchObject([
    { status: "inRange", judgedQuantities: ["temperature"] },
    {
      status: "incomplete",
      reasons: [{ type: "gap", from: daysAgo(6) + 300, to: START_TIME }],
    },
  ]);
});

test.each([
  [2 * HOUR_SECONDS, []],
  [2 * HOUR_SECONDS + 1, [{ type: "notDownloaded", from: START_TIME + 300 }]],
])(
  "%p s after a complete download, the reasons are %j",
  async (seconds, reasons) => {
    const { fridge } = await launchFridge();
    skipTime(seconds);
    expect((await fridge.readVerdict("24h")).reasons).toMatchObject(reasons);
  },
);

test("a log that stopped an hour before its download is not excused", async () => {
  const { fridge } = await launchFridge([
    [hoursAgo(1), START_TIME + 1, undefined],
  ]);
  expect((await fridge.readVerdict("24h")).status).toBe("incomplete");
});

test("a period after the last reading is not in range, however recent the download", async () => {
  const { fridge } = await launchFridge();
  skipTime(HOUR_SECONDS);
  expect(
    (await fridge.readVerdict({ from: START_TIME + 300, to: START_TIME + 900 }))
      .status,
  ).toBe("incomplete");
});

test("a report made over a day after the last download says so", async () => {
  const { fridge } = await launchFridge();
  skipTime(25 * HOUR_SECONDS);
  expect(await fridge.readReport()).toMatchObject({
    verdict: { status: "inRange" },
    isDownloadOutdated: true,
  });
});

test("a period without records still has a report", async () => {
  const { fridge } = await launchFridge();
  const span = { from: daysAgo(40), to: daysAgo(30) };
  expect(await fridge.readVerdict(span)).toMatchObject({
    status: "incomplete",
    reasons: [span],
  });
});

test("missing values are a reason, with their dates", async () => {
  const { fridge } = await launchFridge([[hoursAgo(5), hoursAgo(4), null]]);
  expect((await fridge.readVerdict()).reasons).toMatchObject([
    {
      type: "missingValues",
      quantity: "temperature",
      from: hoursAgo(5),
      to: hoursAgo(4) - 1,
    },
  ]);
});

test("time without a limit is a reason", async () => {
  const { fridge } = await launchFridge([], { limits: undefined });
  await fridge.setLimits(FRIDGE_LIMITS, { from: daysAgo(3) });
  expect((await fridge.readVerdict()).reasons).toMatchObject([
    { type: "noLimit", to: daysAgo(3) - 1 },
  ]);
});

test("without limits there is no verdict and no count", async () => {
  const { fridge } = await launchFridge([], { limits: undefined });
  expect(await fridge.readVerdict()).toMatchObject({
    status: "none",
    noVerdictCause: "noLimits",
    excursionTotals: null,
  });
});

test("a quantity that the sensor does not measure is not judged", async () => {
  const { fridge } = await launchFridge([], {
    rows: buildRows(daysAgo(2), START_TIME, [], { humidity: null }),
    limits: { ...FRIDGE_LIMITS, humidityHigh: 6000 },
  });
  expect(await fridge.readVerdict()).toMatchObject({
    status: "inRange",
    judgedQuantities: ["temperature"],
    unmeasuredQuantities: ["humidity"],
  });
});

/** The records from 5 to 29 hours after the start are uncertain. */
async function launchFridgeAfterOutage() {
  const app = await launchWithSensor({
    family: "pvvx",
    temperatureC: 5,
    logIntervalS: 600,
  });
  skipTime(5 * HOUR_SECONDS);
  await app.downloadHistory();
  const fridge = accessPlace(app, getOwnPlaceId(app.getStoredSensor().id));
  await fridge.setLimits(FRIDGE_LIMITS);
  skipTime(24 * HOUR_SECONDS);
  app.device.removeBattery();
  skipTime(48 * HOUR_SECONDS);
  app.device.insertBattery();
  await app.downloadHistory();
  return { app, fridge };
}

test("records of uncertain time are never in range", async () => {
  const { fridge } = await launchFridgeAfterOutage();
  const span = { from: hoursAgo(-10), to: hoursAgo(-20) };
  expect(await fridge.readVerdict(span)).toMatchObject({
    status: "incomplete",
    reasons: [{ type: "uncertainTime", ...span }],
  });
});

test("a sensor's uncertain times count only while it was in the place", async () => {
  const { app, fridge } = await launchFridgeAfterOutage();
  await fridge.removeSensor(app.getStoredSensor(), hoursAgo(-15));
  const { reasons } = await fridge.readVerdict({
    from: hoursAgo(-10),
    to: hoursAgo(-20),
  });
  expect(reasons).toMatchObject([
    { type: "uncertainTime", from: hoursAgo(-10), to: hoursAgo(-15) - 1 },
    { type: "noSensor", from: hoursAgo(-15), to: hoursAgo(-20) },
  ]);
});

describe("the days in the box, marked as not in use", () => {
  const NOT_IN_USE = {
    type: "notInUse",
    from: daysAgo(11),
    to: daysAgo(8) + 40,
  };
  let fridge;
  beforeEach(async () => {
    ({ fridge } = await launchFridge([[daysAgo(10), daysAgo(8) + 40, 21]]));
  });

  test("first say that their excursion goes", async () => {
    expect(await fridge.previewChange(NOT_IN_USE)).toMatchObject({
      addedCount: 0,
      removedCount: 1,
    });
  });

  test("are left out of statistics and verdict", async () => {
    await fridge.applyChange(NOT_IN_USE);
    expect(await fridge.readReport()).toMatchObject({
      verdict: { status: "inRange" },
      view: { statistics: { temperature: { max: 500 } } },
    });
  });

  test("keep their records", async () => {
    await fridge.applyChange(NOT_IN_USE);
    expect(fridge.getOverview().recordCount).toBe(2881);
  });

  test("have no verdict of their own", async () => {
    await fridge.applyChange(NOT_IN_USE);
    expect(
      (await fridge.readVerdict({ from: daysAgo(10), to: daysAgo(9) }))
        .noVerdictCause,
    ).toBe("notInUse");
  });

  test("can be left open and ended later", async () => {
    await fridge.applyChange({ ...NOT_IN_USE, to: null });
    await fridge.applyChange({ type: "backInUse", from: daysAgo(9) });
    expect(await fridge.readExcursions()).toMatchObject([
      { firstAt: daysAgo(9) },
    ]);
  });
});

describe("spot readings", () => {
  async function launchWithSpotReadings(temperatures, options) {
    const { app, sensor, fridge } = await launchFridge([], options);
    const records = temperatures.map((celsius, index) =>
      convertRowToRecord([hoursAgo(20 - index) + 7, celsius, 50]),
    );
    await app.core.registry.updateSensors((sql) =>
      addSpotReadings(sql, sensor.id, records),
    );
    return fridge;
  }

  test("give no verdict while they are within the limits", async () => {
    const fridge = await launchWithSpotReadings([4, 6], { rows: [] });
    expect((await fridge.readVerdict()).noVerdictCause).toBe(
      "onlySpotReadings",
    );
  });

  test("fail a period when one is beyond a limit", async () => {
    const fridge = await launchWithSpotReadings([4, 12, 6]);
    expect(await fridge.readVerdict()).toMatchObject({
      status: "outOfRange",
      spotExceedances: [{ peakValue: 1200 }],
    });
  });

  test("are dots that stay out of a log's statistics", async () => {
    const { spotColumns, statistics } = await (
      await launchWithSpotReadings([12])
    ).readView();
    expect([
      spotColumns[0].temperature.max,
      statistics.temperature.max,
    ]).toEqual([1200, 500]);
  });
});

test("an hour's lowest and highest values are both judged", async () => {
  const { app, sensor, fridge } = await launchFridge([], { rows: [] });
  const records = [
    [4, 6],
    [1, 9],
    [4, 6],
  ].map(([low, high], index) => ({
    ...convertRowToRecord([hoursAgo(3 - index), low, 50]),
    high: { temperature: high * 100, humidity: 5000 },
  }));
  await app.core.registry.updateSensors((sql) =>
    writeRecords(sql, sensor.id, records),
  );
  expect(await fridge.readExcursions()).toMatchObject([
    { peakValue: 900, durationSeconds: HOUR_SECONDS },
    { peakValue: 100, durationSeconds: HOUR_SECONDS },
  ]);
});

test("the report marks days with an excursion or unknown time", async () => {
  const { fridge } = await launchFridge([
    [hoursAgo(26), hoursAgo(25), 9],
    [hoursAgo(3), hoursAgo(1), undefined],
  ]);
  expect((await fridge.readReport()).days.slice(-3)).toMatchObject([
    { hasExcursion: false, hasUnknownTime: false },
    { hasExcursion: true, hasUnknownTime: false },
    { hasExcursion: false, hasUnknownTime: true },
  ]);
});

test("a period that starts a minute before a gap ends is incomplete", async () => {
  const { fridge } = await launchFridge([
    [hoursAgo(9), hoursAgo(5), undefined],
  ]);
  const from = hoursAgo(5) - 60;
  expect(await fridge.readVerdict({ from, to: START_TIME })).toMatchObject({
    status: "incomplete",
    reasons: [{ type: "gap", from, to: hoursAgo(5) - 1 }],
  });
});

test("a period that starts a minute before the log is incomplete", async () => {
  const { fridge } = await launchFridge();
  const period = { from: daysAgo(10) - 60, to: START_TIME };
  expect((await fridge.readVerdict(period)).status).toBe("incomplete");
});

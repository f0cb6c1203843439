import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  addLogger,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const SWAP_TIME = hoursAgo(5);
const YEARS = { from: daysAgo(2000), to: daysAgo(-9) };

function addSpare(app, options = {}) {
  return addLogger(app, {
    name: "Spare",
    rows: buildRows(SWAP_TIME, START_TIME),
    ...options,
  });
}

test("a recent download excuses nothing once its sensor is taken out within the two hours", async () => {
  const { sensor, fridge } = await launchFridgeDay();
  skipTime(HOUR_SECONDS);
  await fridge.removeSensor(sensor, START_TIME + 1800);
  expect((await fridge.readVerdict("24h")).reasons).toMatchObject([
    { type: "notDownloaded", from: START_TIME + 300 },
    { type: "noSensor", from: START_TIME + 1800 },
  ]);
});

test("the time after the last reading is not excused by a replaced sensor's download", async () => {
  const { app, fridge } = await launchFridgeDay();
  await fridge.putSensor(
    await addSpare(app, { downloadedAt: null }),
    SWAP_TIME,
  );
  skipTime(HOUR_SECONDS);
  expect((await fridge.readVerdict("24h")).status).toBe("incomplete");
});

test("the two hours count from the download, and not from its newest record", async () => {
  const { fridge } = await launchFridgeDay([], {
    downloadedAt: START_TIME + 200,
  });
  skipTime(2 * HOUR_SECONDS + 200);
  expect((await fridge.readVerdict("24h")).status).toBe("inRange");
});

test("a spot reading within the limits does not fill a gap", async () => {
  const { app, sensor, fridge } = await launchFridgeDay([
    [hoursAgo(9), hoursAgo(8), undefined],
  ]);
  await accessHistory(app.core, sensor.id).addSpotRows(
    buildRows(hoursAgo(9), hoursAgo(8)),
  );
  expect((await fridge.readVerdict()).reasons).toMatchObject([
    { type: "gap", from: hoursAgo(9), to: hoursAgo(8) - 1 },
  ]);
});

test.each(["temperatureLow", "temperatureHigh"])(
  "a quantity stays judged by its other limit once %s is cleared",
  async (kind) => {
    const { fridge } = await launchFridgeDay();
    await fridge.setLimits({ [kind]: null }, { from: hoursAgo(9) });
    expect(
      (await fridge.readVerdict({ from: hoursAgo(8), to: START_TIME })).status,
    ).toBe("inRange");
  },
);

test.each([
  [
    "has given a single humidity",
    buildRows(hoursAgo(1), START_TIME, [], { humidity: null }).with(0, [
      hoursAgo(1),
      5,
      50,
    ]),
    "humidity",
  ],
  [
    "has never given a temperature",
    buildRows(hoursAgo(1), START_TIME, [], { celsius: null }),
    "temperature",
  ],
])(
  "a sensor that %s has missing values",
  async (_description, rows, quantity) => {
    const { fridge } = await launchFridgeDay([], {
      rows,
      limits: { ...FRIDGE_LIMITS, humidityHigh: 6000 },
    });
    expect((await fridge.readVerdict()).reasons).toMatchObject([
      { type: "missingValues", quantity },
    ]);
  },
);

test("an excursion goes on across a change of sensor", async () => {
  const { app, fridge } = await launchFridgeDay([[hoursAgo(6), SWAP_TIME, 12]]);
  const rows = buildRows(SWAP_TIME, START_TIME, [[SWAP_TIME, hoursAgo(4), 12]]);
  await fridge.putSensor(await addSpare(app, { rows }), SWAP_TIME);
  expect(await fridge.readExcursions()).toMatchObject([
    { firstAt: hoursAgo(6), durationSeconds: 2 * HOUR_SECONDS },
  ]);
});

test("a sensor that was in the place for a minute between two readings leaves no gap", async () => {
  const { app, fridge } = await launchFridgeDay([
    [SWAP_TIME - 300, Infinity, undefined],
  ]);
  await fridge.putSensor(
    await addLogger(app, { name: "Unused" }),
    SWAP_TIME - 60,
  );
  await fridge.putSensor(await addSpare(app), SWAP_TIME);
  expect((await fridge.readVerdict()).reasons).toEqual([]);
});

test("a run within a delay of a day becomes an excursion when a download lengthens it", async () => {
  const { sensor, fridge } = await launchFridgeDay(
    [[hoursAgo(23), Infinity, 12]],
    { limits: undefined },
  );
  await fridge.setLimits(FRIDGE_LIMITS, {
    delays: { temperatureHigh: DAY_SECONDS },
  });
  await sensor.insertRows(
    buildRows(START_TIME + 300, hoursAgo(-2), [], { celsius: 12 }),
  );
  expect(await fridge.readExcursions()).toMatchObject([
    { firstAt: hoursAgo(23) },
  ]);
});

describe("the figures of years, on a day with a change of use,", () => {
  let sensor;
  let fridge;

  beforeEach(async () => {
    ({ sensor, fridge } = await launchFridgeDay([
      [hoursAgo(3), hoursAgo(2), 7],
    ]));
    await fridge.markNotInUse(hoursAgo(9), hoursAgo(8));
  });

  const readHighest = async (span) =>
    (await fridge.readView(span)).statistics.temperature.max;

  test("include a record that arrives later", async () => {
    await sensor.insertRows([[START_TIME + 300, 12, 50]]);
    expect(await readHighest(YEARS)).toBe(1200);
  });

  test("leave out the part of that day after their end", async () => {
    expect(await readHighest({ ...YEARS, to: hoursAgo(4) })).toBe(500);
  });
});

describe("a place's last download", () => {
  test.each([
    [null, SWAP_TIME - 1],
    [hoursAgo(1), hoursAgo(1)],
  ])(
    "after a change to a sensor that was downloaded at %p is %p",
    async (downloadedAt, expected) => {
      const { app, fridge } = await launchFridgeDay();
      await fridge.putSensor(await addSpare(app, { downloadedAt }), SWAP_TIME);
      expect(fridge.getOverview().lastDownloadAt).toBe(expected);
    },
  );

  test("is not one from before its sensor came", async () => {
    const { app, sensor, fridge } = await launchFridgeDay();
    const placeId = await fridge.putSensor(sensor, START_TIME + 1, {
      destination: { name: "Van" },
    });
    expect(accessPlace(app, placeId).getOverview().lastDownloadAt).toBeNull();
  });

  test("is not put back by a file of earlier time", async () => {
    const { app, fridge } = await launchFridgeDay();
    await importFile(app, buildLogLines([[daysAgo(9), 5, 50]]), [fridge.id]);
    expect(fridge.getOverview().lastDownloadAt).toBe(START_TIME);
  });
});

test.each([
  [hoursAgo(6), true],
  [SWAP_TIME, false],
])(
  "a replaced sensor's unfinished download concerns a report from %p: %p",
  async (from, expected) => {
    const { app, sensor, fridge } = await launchFridgeDay([], {
      downloadedAt: null,
    });
    await app.core.registry.updateProfile(sensor.id, {
      unfinishedJob: { state: "cancelled" },
    });
    await fridge.putSensor(await addSpare(app), SWAP_TIME);
    const report = await fridge.readReport({ from, to: START_TIME });
    expect(report.isDownloadUnfinished).toBe(expected);
  },
);

test("the overview of several places says that a download is old", async () => {
  const { app } = await launchFridgeDay();
  await addSpare(app);
  skipTime(2 * DAY_SECONDS);
  const { rows } = await printReport(app);
  expect(rows[0]).toMatch(/^Fridge .* In range .* Read only up to 7 Jan 2027/);
});

test("a report names the spot reading that puts a log out of range", async () => {
  const { app, sensor } = await launchFridgeDay();
  await accessHistory(app.core, sensor.id).addSpotRows([
    [hoursAgo(1), 12.5, 50],
  ]);
  expect((await printReport(app)).text).toMatch(
    /Out of range .* 12\.50? °C.*7 Jan 2027, 18:50/,
  );
});

test("a gap in a replacement's log is not blamed on its predecessor's last download", async () => {
  const { app, fridge } = await launchFridgeDay([], {
    rows: buildRows(daysAgo(1), hoursAgo(12)),
    downloadedAt: hoursAgo(12),
  });
  const rows = buildRows(daysAgo(1), START_TIME, [
    [hoursAgo(6), hoursAgo(4), undefined],
  ]);
  await fridge.putSensor(
    await addLogger(app, { name: "Spare", rows }),
    hoursAgo(12),
  );
  expect((await fridge.readVerdict()).reasons).toMatchObject([
    { type: "gap", from: hoursAgo(6) },
  ]);
});

test.each([
  ["was downloaded", {}],
  [
    "has given a part of its log",
    { downloadedAt: null, rows: [[hoursAgo(4), 5, 50]] },
  ],
])(
  "a sensor that %s is not said to give only spot readings",
  async (_history, options) => {
    const { app, fridge } = await launchFridgeDay();
    const spare = await addLogger(app, { name: "Spare", ...options });
    await fridge.putSensor(spare, hoursAgo(5));
    await accessHistory(app.core, spare.id).addSpotRows([
      [hoursAgo(2), 5, null],
    ]);
    const { reasons } = await fridge.readVerdict("24h");
    expect(reasons.map(({ type }) => type)).not.toContain("onlySpotReadings");
  },
);

test("a replacement is not downloaded, although its predecessor gave spot readings", async () => {
  const { app, sensor, fridge } = await launchFridgeDay();
  await accessHistory(app.core, sensor.id).addSpotRows([
    [hoursAgo(9), 5, null],
  ]);
  await fridge.putSensor(
    await addLogger(app, { name: "Spare", downloadedAt: null }),
    hoursAgo(5),
  );
  expect((await fridge.readVerdict("24h")).reasons).toMatchObject([
    { type: "notDownloaded" },
  ]);
});

import { max } from "d3-array";
import { ALL_TIME, HOUR_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  addLogger,
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import {
  accessHistory,
  registerDevice,
} from "@/tests/support/core/storageFixtures";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const LAST_READING_AT = hoursAgo(12);
const SWAP_TIME = LAST_READING_AT + 100;

/** The first logger's last reading in the fridge is 7 °C, and it reads 20 °C after the swap. The spare reads 4 °C. */
async function launchWithSwap(stepSeconds) {
  const { app, sensor, fridge } = await launchFridgeDay([
    [LAST_READING_AT, SWAP_TIME, 7],
    [SWAP_TIME, Infinity, 20],
  ]);
  const rows = buildRows(LAST_READING_AT + stepSeconds, START_TIME, [], {
    celsius: 4,
    humidity: 80,
  });
  await fridge.putSensor(
    await addLogger(app, { name: "Spare", rows }),
    SWAP_TIME,
  );
  return { app, sensor, fridge };
}

describe("the last reading before a change of sensor", () => {
  test.each([
    [1200, []],
    [
      1201,
      [{ type: "beforeLog", from: SWAP_TIME, to: LAST_READING_AT + 1200 }],
    ],
  ])(
    "%p s before the next leaves the reasons %j",
    async (stepSeconds, reasons) => {
      const { fridge } = await launchWithSwap(stepSeconds);
      expect((await fridge.readVerdict()).reasons).toMatchObject(reasons);
    },
  );

  test("has the statistics that it would have in one log", async () => {
    const { fridge } = await launchWithSwap(600);
    const rows = [
      [LAST_READING_AT, 7, 50],
      ...buildRows(LAST_READING_AT + 600, START_TIME, [], {
        celsius: 4,
        humidity: 80,
      }),
    ];
    const single = await launchFridgeDay([], { rows });
    const span = { from: LAST_READING_AT, to: LAST_READING_AT + 600 };
    expect((await fridge.readView(span)).statistics).toEqual(
      (await single.fridge.readView(span)).statistics,
    );
  });

  test("does not stand through time that is not in use", async () => {
    const { fridge } = await launchWithSwap(1200);
    await fridge.markNotInUse(SWAP_TIME + 100, SWAP_TIME + 199);
    expect((await fridge.readVerdict()).reasons).toMatchObject([
      { from: SWAP_TIME, to: SWAP_TIME + 99 },
      { from: SWAP_TIME + 200 },
    ]);
  });

  test("may stand for the longer interval of the next sensor", async () => {
    const { app, fridge } = await launchFridgeDay();
    const rows = buildRows(hoursAgo(11), START_TIME, [], { stepSeconds: 3600 });
    await fridge.putSensor(
      await addLogger(app, { name: "Spare", rows }),
      SWAP_TIME,
    );
    expect((await fridge.readVerdict()).reasons).toEqual([]);
  });
});

describe("after a change of sensor", () => {
  let app;
  let sensor;
  let fridge;

  beforeEach(async () => {
    ({ app, sensor, fridge } = await launchWithSwap(1200));
  });

  test.each([
    [300, 700],
    [600, 400],
  ])(
    "the record nearest to %p s after the last reading has the temperature %p",
    async (seconds, temperature) => {
      expect(
        await app.facade.history.readNearestRecord(
          fridge.id,
          ALL_TIME,
          LAST_READING_AT + seconds,
        ),
      ).toMatchObject({ temperature });
    },
  );

  test("a chart of years has the statistics of a chart of the day", async () => {
    const { temperature } = (await fridge.readView()).statistics;
    const longView = await fridge.readView({
      from: daysAgo(2000),
      to: daysAgo(-9),
    });
    expect(longView.statistics.temperature).toEqual(temperature);
  });

  test("the replaced sensor's spot readings stay out of the place", async () => {
    await accessHistory(app.core, sensor.id).addSpotRows([
      [hoursAgo(5), 20, 50],
    ]);
    expect((await fridge.readVerdict()).status).toBe("inRange");
  });

  test("each source has only its own records in the report", async () => {
    expect((await fridge.readReport()).sources).toMatchObject([
      { name: "Fridge", recordCount: 145, recordSpan: { to: LAST_READING_AT } },
      { name: "Spare", recordCount: 141, meanStepSeconds: 300 },
    ]);
  });

  test("the place counts only its own records", () => {
    expect(fridge.getOverview().recordCount).toBe(145 + 141);
  });

  test("neither sensor can be forgotten with its history", async () => {
    expect(
      await app.facade.history.readDeletableHistories(fridge.id),
    ).toMatchObject([{ isForgettable: false }, { isForgettable: false }]);
  });
});

describe("coverage", () => {
  const SPAN = { from: hoursAgo(10) + 100, to: hoursAgo(6) + 99 };

  test.each([
    [1, "every value", []],
    [0.75, "an hour of missing values", [[hoursAgo(9), hoursAgo(8), null]]],
    [0.75, "an hour's gap", [[hoursAgo(9), hoursAgo(8), undefined]]],
    [
      1 - 100 / 14_400,
      "a missing last value",
      [[hoursAgo(6), hoursAgo(5), null]],
    ],
    [
      1 - 200 / 14_400,
      "a missing value before it",
      [[hoursAgo(10), SPAN.from, null]],
    ],
  ])("is %p for a span with %s", async (expected, _description, episodes) => {
    const { fridge } = await launchFridgeDay(episodes);
    expect((await fridge.readView(SPAN)).coverage).toBeCloseTo(expected, 6);
  });

  test("leaves out the time that is not in use", async () => {
    const { fridge } = await launchFridgeDay();
    await fridge.markNotInUse(hoursAgo(11), hoursAgo(8) - 1);
    expect((await fridge.readView(SPAN)).coverage).toBe(1);
  });
});

test("a view has the limits, excursions and time not in use of its span", async () => {
  const { fridge } = await launchFridgeDay([[hoursAgo(9), hoursAgo(8), 12]]);
  await fridge.markNotInUse(hoursAgo(7));
  const span = { from: hoursAgo(10), to: hoursAgo(6) };
  expect(await fridge.readView(span)).toMatchObject({
    limitPeriods: [span, span],
    excursionBands: [{ from: hoursAgo(9), to: hoursAgo(8) }],
    notInUseSpans: [{ from: hoursAgo(7), to: span.to }],
  });
});

test("each local day has its own statistics", async () => {
  const { app, fridge } = await launchFridgeDay([
    [hoursAgo(9), hoursAgo(8), 7],
  ]);
  expect(
    await app.facade.history.readDays(fridge.id, {
      from: daysAgo(2),
      to: START_TIME,
    }),
  ).toMatchObject([
    { temperature: null },
    { temperature: { max: 500 } },
    { temperature: { max: 700 } },
  ]);
});

test("a file supplies the time after the sensor has left, although its log goes on", async () => {
  const { app, sensor, fridge } = await launchFridgeDay();
  await fridge.removeSensor(sensor, SWAP_TIME);
  await importFile(app, buildLogLines(buildRows(SWAP_TIME - 600, START_TIME)), [
    fridge.id,
  ]);
  expect((await fridge.readReport()).sources).toMatchObject([
    { kind: "log" },
    { kind: "file", recordSpan: { from: SWAP_TIME } },
  ]);
});

test("a file's first row is added, even within one interval of the log's last record", async () => {
  const { app, fridge } = await launchFridgeDay([
    [SWAP_TIME, Infinity, undefined],
  ]);
  const lines = buildLogLines(buildRows(SWAP_TIME, SWAP_TIME + 600));
  expect(await importFile(app, lines, [fridge.id])).toMatchObject([
    { recordCount: 3, addedRecordCount: 3 },
  ]);
});

test("a report names a logger that has no record in the period, but no spot readings of another time", async () => {
  const { app, sensor, fridge } = await launchFridgeDay();
  await accessHistory(app.core, sensor.id).addSpotRows([[hoursAgo(5), 5, 50]]);
  const { sources } = await fridge.readReport({
    from: daysAgo(3),
    to: daysAgo(2),
  });
  expect(sources).toMatchObject([{ kind: "log", recordCount: 0 }]);
});

test("spot readings have no logging interval", async () => {
  const { app, sensor, fridge } = await launchFridgeDay();
  await accessHistory(app.core, sensor.id).addSpotRows([[hoursAgo(5), 5, 50]]);
  expect((await fridge.readReport()).sources).toMatchObject([
    { kind: "log" },
    { kind: "spot", meanStepSeconds: null },
  ]);
});

test.each([
  [[], "F-001"],
  [["A-1", "A-2", ""], "A-2"],
])(
  "with the stated serial numbers %j, a report gives %s",
  async (serialNumbers, expected) => {
    const { app, sensor, fridge } = await launchFridgeDay();
    await registerDevice(app.core, "id of Fridge", ["reference:F-001"]);
    for (const [index, serialNumber] of serialNumbers.entries())
      await app.facade.logbook.recordCalibration(sensor.id, {
        serialNumber,
        certificateNumber: "",
        calibratedAt: daysAgo(9 - index),
        dueAt: null,
      });
    expect((await fridge.readReport()).sources).toMatchObject([
      { serialNumber: expected },
    ]);
  },
);

describe("the histories that a place can delete", () => {
  let app;
  let sensor;
  let fridge;
  const readHistories = () =>
    app.facade.history.readDeletableHistories(fridge.id);

  beforeEach(async () => {
    ({ app, sensor, fridge } = await launchFridgeDay([], {
      rows: [[hoursAgo(9), 5, 50]],
    }));
  });

  test("count spot readings", async () => {
    await accessHistory(app.core, sensor.id).addSpotRows([
      [hoursAgo(5), 5, 50],
    ]);
    expect(await readHistories()).toMatchObject([
      { recordCount: 2, isForgettable: true, otherPlaceIds: [] },
    ]);
  });

  test("include a withdrawn import", async () => {
    await importFile(app, buildLogLines([[hoursAgo(5), 5, 50]]), [fridge.id]);
    await fridge.withdrawEntry({ type: "import" });
    expect(await readHistories()).toMatchObject([
      { isFile: false },
      { isFile: true, isForgettable: false },
    ]);
  });

  test("leave out a sensor whose records are all from another place", async () => {
    const spare = await addLogger(app, {
      name: "Spare",
      rows: [[hoursAgo(9), 5, 50]],
    });
    await fridge.putSensor(spare, hoursAgo(1));
    expect(await readHistories()).toMatchObject([{ name: "Fridge" }]);
  });

  test("leave out a sensor without records", async () => {
    await app.facade.sensors.deleteHistory(sensor.id);
    expect(await readHistories()).toEqual([]);
  });
});

test("a chart of three days keeps its resolution on the day of a change of use", async () => {
  const { fridge } = await launchFridgeDay([], {
    rows: buildRows(daysAgo(3), START_TIME),
  });
  await fridge.markNotInUse(daysAgo(2), daysAgo(2) + HOUR_SECONDS);
  const { columns } = await fridge.readView();
  expect(max(columns, ({ firstAt, lastAt }) => lastAt - firstAt)).toBeLessThan(
    HOUR_SECONDS,
  );
});

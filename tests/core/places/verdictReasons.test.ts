import { HOUR_SECONDS } from "@/constants/time";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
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
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const GAP = [hoursAgo(10), hoursAgo(8), undefined];

describe("the time after the last reading", () => {
  test.each([
    [300, 1500, "inRange"],
    [300, 1501, "incomplete"],
    [3 * HOUR_SECONDS, 6 * HOUR_SECONDS + 301, "incomplete"],
  ])(
    "of a log with steps of %p s, %p s before its download, is %s",
    async (stepSeconds, ageSeconds, expected) => {
      const rows = buildRows(
        daysAgo(1) - ageSeconds,
        START_TIME - ageSeconds,
        [],
        { stepSeconds },
      );
      const { fridge } = await launchFridgeDay([], { rows });
      expect((await fridge.readVerdict()).status).toBe(expected);
    },
  );

  test("is not excused once later records show that it was a gap", async () => {
    const { fridge } = await launchFridgeDay([GAP], {
      downloadedAt: hoursAgo(10),
    });
    const period = { from: hoursAgo(12), to: hoursAgo(9) };
    expect((await fridge.readVerdict(period)).reasons).toMatchObject([
      { type: "gap", from: hoursAgo(10), to: hoursAgo(9) },
    ]);
  });

  test("is a gap until the download, and not downloaded after it", async () => {
    const { fridge } = await launchFridgeDay(
      [[hoursAgo(10), Infinity, undefined]],
      { downloadedAt: hoursAgo(5) },
    );
    expect((await fridge.readVerdict("24h")).reasons).toMatchObject([
      { type: "gap", from: hoursAgo(10), to: hoursAgo(5) },
      { type: "notDownloaded", from: hoursAgo(5) + 1, to: START_TIME },
    ]);
  });
});

describe("use that resumes between two readings", () => {
  test.each([
    [5, "inRange"],
    [null, "incomplete"],
  ])("after a reading of %p °C is %s", async (celsius, expected) => {
    const { fridge } = await launchFridgeDay([
      [hoursAgo(6), hoursAgo(5), celsius],
    ]);
    await fridge.markNotInUse(hoursAgo(6), hoursAgo(5) - 100);
    expect((await fridge.readVerdict()).status).toBe(expected);
  });

  test("is incomplete if the period ends before the next reading", async () => {
    const { fridge } = await launchFridgeDay([], { downloadedAt: null });
    await fridge.markNotInUse(hoursAgo(6), hoursAgo(5) - 100);
    const period = { from: hoursAgo(7), to: hoursAgo(5) - 1 };
    expect((await fridge.readVerdict(period)).status).toBe("incomplete");
  });
});

test("a gap within one hour is found", async () => {
  const gap = [hoursAgo(2) - 1800, hoursAgo(2) - 900, undefined];
  const rows = buildRows(hoursAgo(4), START_TIME, [gap], { stepSeconds: 60 });
  const { fridge } = await launchFridgeDay([], { rows });
  expect((await fridge.readVerdict()).reasons).toMatchObject([
    { type: "gap", from: gap[0], to: gap[1] - 1 },
  ]);
});

test("a gap in an imported file is not blamed on a missing sensor", async () => {
  const app = await launchApp();
  const lines = buildLogLines(buildRows(daysAgo(1), START_TIME, [GAP]));
  const [{ placeId }] = await importFile(app, lines, [{ name: "Van" }]);
  expect((await accessPlace(app, placeId).readVerdict()).reasons).toMatchObject(
    [{ type: "gap" }],
  );
});

test("reasons are in time order, and end with the period", async () => {
  const { fridge } = await launchFridgeDay([
    [hoursAgo(14), hoursAgo(12), null],
    GAP,
  ]);
  const period = { from: hoursAgo(13), to: hoursAgo(9) };
  expect((await fridge.readVerdict(period)).reasons).toMatchObject([
    { type: "missingValues", from: period.from, to: hoursAgo(12) - 1 },
    { type: "gap", from: hoursAgo(10), to: period.to },
  ]);
});

test("missing values that stand across the period's edges are reasons only within it", async () => {
  const { fridge } = await launchFridgeDay([
    [hoursAgo(14), hoursAgo(10), null],
  ]);
  const period = { from: hoursAgo(13) + 100, to: hoursAgo(11) + 100 };
  expect((await fridge.readVerdict(period)).reasons).toMatchObject([
    { type: "missingValues", ...period },
  ]);
});

test("a period that is out of range still lists its gap", async () => {
  const { fridge } = await launchFridgeDay([
    GAP,
    [hoursAgo(3), hoursAgo(2), 9],
  ]);
  expect(await fridge.readVerdict()).toMatchObject({
    status: "outOfRange",
    reasons: [{ type: "gap" }],
  });
});

test.each([
  [1, "outOfRange"],
  [0, "inRange"],
])(
  "a period that starts %p s before an excursion ends is %s",
  async (seconds, expected) => {
    const { fridge } = await launchFridgeDay([[hoursAgo(3), hoursAgo(2), 9]]);
    const period = { from: hoursAgo(2) - seconds, to: START_TIME };
    expect((await fridge.readVerdict(period)).status).toBe(expected);
  },
);

describe("a humidity limit from two hours ago", () => {
  let fridge;

  beforeEach(async () => {
    ({ fridge } = await launchFridgeDay());
    await fridge.setLimits({ humidityHigh: 6000 }, { from: hoursAgo(2) });
  });

  test("leaves the earlier humidity unjudged", async () => {
    expect((await fridge.readVerdict()).reasons).toMatchObject([
      { type: "noLimit", quantity: "humidity", to: hoursAgo(2) - 1 },
    ]);
  });

  test("does not concern an earlier period", async () => {
    expect(
      await fridge.readVerdict({ from: hoursAgo(9), to: hoursAgo(3) }),
    ).toMatchObject({ status: "inRange", judgedQuantities: ["temperature"] });
  });

  test("does not count if the place has not been in use since", async () => {
    await fridge.markNotInUse(hoursAgo(3));
    expect(await fridge.readVerdict()).toMatchObject({
      status: "inRange",
      judgedQuantities: ["temperature"],
    });
  });

  test("suffices if the place was not in use before", async () => {
    await fridge.markNotInUse(daysAgo(1), hoursAgo(2) - 1);
    expect(await fridge.readVerdict()).toMatchObject({
      status: "inRange",
      judgedQuantities: ["temperature", "humidity"],
    });
  });
});

test.each([
  ["no records", [], { status: "incomplete", unmeasuredQuantities: [] }],
  [
    "no humidity",
    [[START_TIME, 5, null]],
    { status: "none", noVerdictCause: "noLimits" },
  ],
])(
  "a humidity limit alone, on a sensor with %s, is not in range",
  async (_description, rows, expected) => {
    const { fridge } = await launchFridgeDay([], {
      rows,
      limits: { humidityHigh: 6000 },
    });
    expect(await fridge.readVerdict("24h")).toMatchObject(expected);
  },
);

test("humidity stays unmeasured when its sensor's replacement has no records yet", async () => {
  const { app, fridge } = await launchFridgeDay([], {
    rows: buildRows(daysAgo(1), hoursAgo(2), [], { humidity: null }),
    limits: { ...FRIDGE_LIMITS, humidityHigh: 6000 },
  });
  await fridge.putSensor(await addLogger(app, { name: "Spare" }), hoursAgo(2));
  expect((await fridge.readVerdict("24h")).unmeasuredQuantities).toEqual([
    "humidity",
  ]);
});

describe("a spot reading of 12 °C beside a log that is in range", () => {
  let fridge;

  beforeEach(async () => {
    const launched = await launchFridgeDay();
    ({ fridge } = launched);
    await accessHistory(launched.app.core, launched.sensor.id).addSpotRows([
      [hoursAgo(5), 12, 50],
    ]);
  });

  test("is named with its limit", async () => {
    expect((await fridge.readVerdict()).spotExceedances).toEqual([
      {
        kind: "temperatureHigh",
        limitValue: 800,
        peakValue: 1200,
        peakAt: hoursAgo(5),
      },
    ]);
  });

  test("does not concern a later period", async () => {
    const period = { from: hoursAgo(4), to: START_TIME };
    expect((await fridge.readVerdict(period)).status).toBe("inRange");
  });

  test("does not count while the place is not in use", async () => {
    await fridge.markNotInUse(hoursAgo(6), hoursAgo(4) - 1);
    expect((await fridge.readVerdict()).status).toBe("inRange");
  });

  test("is judged by the limit of its own time", async () => {
    await fridge.setLimits({ temperatureHigh: 1500 }, { from: hoursAgo(6) });
    expect((await fridge.readVerdict()).status).toBe("inRange");
  });
});

test("a period with only spot readings lists no gaps", async () => {
  const { app, sensor, fridge } = await launchFridgeDay([], { rows: [] });
  await accessHistory(app.core, sensor.id).addSpotRows([[hoursAgo(5), 5, 50]]);
  expect((await fridge.readVerdict("24h")).reasons).toEqual([]);
});

describe("a note on the first of two gaps", () => {
  let fridge;
  const readNoteCounts = async () =>
    (await fridge.readVerdict()).reasons.map(({ notes }) => notes.length);

  beforeEach(async () => {
    ({ fridge } = await launchFridgeDay([
      GAP,
      [hoursAgo(4), hoursAgo(2), undefined],
    ]));
    await fridge.addNote((await fridge.readVerdict()).reasons.slice(0, 1));
  });

  test("is not shown for the second", async () => {
    expect(await readNoteCounts()).toEqual([1, 0]);
  });

  test("is not shown once it is withdrawn", async () => {
    await fridge.withdrawEntry({ type: "note" });
    expect(await readNoteCounts()).toEqual([0, 0]);
  });
});

test("a note on an excursion does not explain the missing humidity of that time", async () => {
  const rows = [
    ...buildRows(hoursAgo(2), hoursAgo(1) - 1),
    ...buildRows(hoursAgo(1), START_TIME, [], { celsius: 9, humidity: null }),
  ];
  const { fridge } = await launchFridgeDay([], {
    rows,
    limits: { ...FRIDGE_LIMITS, humidityHigh: 6000 },
  });
  await fridge.addNote(await fridge.readExcursions());
  expect((await fridge.readVerdict()).reasons).toMatchObject([
    { type: "missingValues", notes: [] },
  ]);
});

describe("a record that was set aside", () => {
  let app;
  let fridge;
  let reason;

  beforeEach(async () => {
    const log = buildRows(hoursAgo(2), START_TIME - 1).toSpliced(
      5,
      0,
      [4_000_000_000, 5, 50],
    );
    app = await launchWithSensor({ log });
    await app.downloadHistory();
    fridge = accessPlace(app, app.getPlace().id);
    await fridge.setLimits(FRIDGE_LIMITS);
    [reason] = (await fridge.readVerdict()).reasons;
  });

  test("is a reason only within the period", async () => {
    const period = { from: reason.from + 10, to: reason.from + 20 };
    expect((await fridge.readVerdict(period)).reasons).toMatchObject([
      { type: "setAside", ...period },
    ]);
  });

  test("does not concern the place that its sensor moves to later", async () => {
    const placeId = await fridge.putSensor(
      app.getStoredSensor(),
      reason.to + 1,
      { destination: { name: "Van" } },
    );
    const { reasons } = await accessPlace(app, placeId).readVerdict("24h");
    expect(reasons.map(({ type }) => type)).not.toContain("setAside");
  });
});

import fc from "fast-check";
import { ALL_TIME } from "@/constants/time";
import {
  addHistoryChange,
  takeHistoryChanges,
} from "@/service/database/records/historyChange.queries";
import { createFileHistory } from "@/service/history/fileHistory";
import { writeRecords } from "@/service/history/writeRecords";
import { computeStatistics } from "@/service/statistics/statistics";
import {
  accessHistory,
  openEmptyHistory,
} from "@/tests/support/core/storageFixtures";
import {
  buildLog,
  buildLogFromTemperatures,
  convertRowToRecord,
} from "@/tests/support/logs";

const parseTime = (date) => Date.parse(date) / 1000;
const OCTOBER = {
  from: parseTime("2026-10-01"),
  to: parseTime("2026-11-01") - 1,
};
const NOVEMBER = {
  from: parseTime("2026-11-01"),
  to: parseTime("2026-12-01") - 1,
};
const START = OCTOBER.from;

function buildMonth({ from, to }, stepSeconds) {
  return buildLog(
    (to + 1 - from) / stepSeconds,
    to + 1 - stepSeconds,
    stepSeconds,
  );
}

let storage;
let history;

beforeEach(async () => ({ storage, history } = await openEmptyHistory()));

describe.each([
  [3600, 300],
  [300, 3600],
])(
  "October logged every %p s and November every %p s",
  (octoberStep, novemberStep) => {
    beforeEach(() => history.writeRows(buildMonth(OCTOBER, octoberStep)));

    test("has no gap", async () => {
      await history.writeRows(buildMonth(NOVEMBER, novemberStep));
      expect((await history.readTotal()).innerGapCount).toBe(0);
    });

    test("keeps October's figures", async () => {
      const expected = await history.readTotal(OCTOBER);
      await history.writeRows(buildMonth(NOVEMBER, novemberStep));
      expect(await history.readTotal(OCTOBER)).toEqual({
        ...expected,
        nextAt: NOVEMBER.from,
      });
    });
  },
);

test("two records a month apart stand for a minute each", async () => {
  await history.writeRows([
    [OCTOBER.from, 5, 50],
    [NOVEMBER.from, 5, 50],
  ]);
  expect((await history.readTotal()).temperature.weightSeconds).toBe(120);
});

test("extreme and missing values are read back as they were written", async () => {
  const records = [
    {
      timestamp: START,
      temperature: -32_767,
      humidity: 0,
      batteryPercent: 100,
      clockShift: -1_799_347_800,
    },
    {
      timestamp: START + 1,
      temperature: null,
      humidity: null,
      batteryPercent: null,
      clockShift: 0,
    },
    {
      timestamp: START + 2 ** 21,
      temperature: 32_767,
      humidity: 65_534,
      batteryPercent: null,
      clockShift: 0,
    },
    {
      timestamp: START + 2 ** 21 + 1,
      temperature: 0,
      humidity: 1,
      batteryPercent: null,
      clockShift: 0,
    },
  ];
  await history.writeRecords(records);
  expect(await history.readRecords()).toEqual(records);
});

test("a missing value among equal ones stays missing", async () => {
  const rows = [
    [START, 5, 50],
    [START + 60, null, 50],
    [START + 120, 5, 50],
  ];
  await history.writeRows(rows);
  const records = await history.readRecords();
  expect(records.map(({ temperature }) => temperature)).toEqual([
    500,
    null,
    500,
  ]);
});

test("any records are read back as they were written", () => {
  const recordArbitrary = fc.record({
    timestamp: fc.integer({ min: OCTOBER.from, max: NOVEMBER.to }),
    temperature: fc.option(fc.integer({ min: -32_767, max: 32_767 })),
    humidity: fc.option(fc.nat(65_534)),
    batteryPercent: fc.option(fc.nat(100)),
    clockShift: fc.constantFrom(0, 0, 0, -3600, START),
  });
  const property = fc.asyncProperty(
    fc.uniqueArray(recordArbitrary, { selector: ({ timestamp }) => timestamp }),
    async (unsorted) => {
      const records = unsorted.toSorted((a, b) => a.timestamp - b.timestamp);
      ({ history } = await openEmptyHistory());
      await history.writeRecords(records);
      expect(await history.readRecords()).toEqual(records);
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 25 });
});

test.each([
  ["a value beyond 16 bits", [[START, 400, 50]], "value=40000"],
  [
    "a repeated time",
    [
      [START, 5, 50],
      [START, 6, 50],
    ],
    "not ascending",
  ],
])("%s is refused", async (_description, rows, message) => {
  await expect(history.writeRows(rows)).rejects.toThrow(message);
});

test("a write reports only the hours near it as changed", async () => {
  await history.writeRows(buildMonth(OCTOBER, 300));
  const changes = await storage.database.runTransaction(async (sql) => {
    await writeRecords(sql, history.sensorId, [
      convertRowToRecord([NOVEMBER.from, 5, 50]),
    ]);
    return takeHistoryChanges(sql);
  });
  expect(changes).toEqual([
    {
      sensorId: history.sensorId,
      from: NOVEMBER.from - 5 * 3600,
      to: NOVEMBER.from + 3599,
    },
  ]);
});

test("changes that overlap or touch are reported as one", async () => {
  const { sensorId } = history;
  const changes = await storage.database.runTransaction(async (sql) => {
    for (const [from, to] of [
      [100, 199],
      [100, 149],
      [200, 299],
      [400, 499],
    ])
      await addHistoryChange(sql, sensorId, { from, to });
    return takeHistoryChanges(sql);
  });
  expect(changes).toEqual([
    { sensorId, from: 100, to: 299 },
    { sensorId, from: 400, to: 499 },
  ]);
});

describe("records of each hour's lowest and highest values", () => {
  const RECORDS = [
    {
      ...convertRowToRecord([START, 3, 40]),
      high: { temperature: 900, humidity: 4500 },
    },
    {
      ...convertRowToRecord([START + 3600, 1.5, 42]),
      high: { temperature: 600, humidity: 6000 },
    },
  ];
  const readStatistics = async () =>
    computeStatistics(await history.readTotal(), await history.readInfo());

  beforeEach(() => history.writeRecords(RECORDS));

  test("keep both values", async () => {
    expect(await history.readRecords()).toEqual(RECORDS);
  });

  test("give both extremes", async () => {
    expect(await readStatistics()).toMatchObject({
      temperature: { min: 150, max: 900 },
      humidity: { min: 4000, max: 6000 },
    });
  });

  test("give no mean", async () => {
    expect(await readStatistics()).toMatchObject({
      temperature: { mean: null },
      meanKineticTemperature: null,
    });
  });

  test("leave no range behind when removed", async () => {
    await history.removeRecords(ALL_TIME);
    await history.writeRows([[START, 5, 50]]);
    expect((await history.readTotal()).rangeCount).toBe(0);
  });
});

describe("spot readings", () => {
  const ROWS = [4, 4, 4, 4, 12, 4, 6].map((celsius, index) => [
    START + 60 * index ** 3,
    celsius,
    50,
  ]);

  test("have a plain mean", async () => {
    await history.addSpotRows(ROWS);
    const { spotHistory } = storage.registry.getSensor(history.sensorId);
    const total = await accessHistory(
      storage,
      spotHistory.sensorId,
    ).readTotal();
    expect(computeStatistics(total, spotHistory)).toMatchObject({
      temperature: { mean: 3800 / 7 },
      meanKineticTemperature: null,
    });
  });

  test("never become part of a later log", async () => {
    const log = buildLogFromTemperatures([5, 5, 5], START + 600);
    await history.addSpotRows(ROWS);
    await history.writeRows(log);
    expect(await history.readRecords()).toEqual(log.map(convertRowToRecord));
  });
});

test("an imported file is not listed as a sensor", async () => {
  const fileId = await storage.registry.updateSensors((sql) =>
    createFileHistory(sql, { key: "file:a1", name: "log.csv" }),
  );
  await accessHistory(storage, fileId).writeRows([[START, 5, 50]]);
  expect(storage.registry.sensors.getValue().map(({ id }) => id)).toEqual([
    history.sensorId,
  ]);
});

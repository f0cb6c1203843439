import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import {
  extendUnnumberedSpans,
  readUnnumberedSpans,
} from "@/service/database/logs/unnumberedSpan.queries";
import {
  deleteExcludedCopies,
  insertExcludedRecords,
  readExcludedPage,
} from "@/service/database/records/excludedRecord.queries";
import { readTimeEvidence } from "@/service/log/timeEvidence";
import { mergeUnnumberedRecords } from "@/service/log/unnumbered/mergeUnnumberedRecords";
import { buildFlatLog } from "@/tests/support/core/logDescriptions";
import { storeDatedLogs, storeLogs } from "@/tests/support/core/storedLogs";
import {
  buildExcludedRecord,
  buildUnnumberedRecord,
} from "@/tests/support/core/storedSegments";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;

const buildShiftedRecords = (times, clockShift) =>
  times.map((time) => buildUnnumberedRecord(time, { clockShift }));

test("the span of each shift grows in both directions, and never shrinks", async () => {
  const { sql, sensorId } = await storeLogs();
  for (const records of [
    buildShiftedRecords([30, 40], 7),
    buildShiftedRecords([10, 50], 7),
    [...buildShiftedRecords([20], 7), ...buildShiftedRecords([60, 70], 0)],
  ])
    await extendUnnumberedSpans(sql, sensorId, records);
  expect(await readUnnumberedSpans(sql, sensorId)).toEqual([
    { clockShift: 7, from: 10, to: 50 },
    { clockShift: 0, from: 60, to: 70 },
  ]);
});

test("a record that version 1 set aside keeps all of its fields", async () => {
  const { sql, sensorId } = await storeLogs();
  const record = buildExcludedRecord(900, {
    humidity: 4000,
    batteryPercent: 80,
    clockShift: 300,
  });
  await insertExcludedRecords(sql, sensorId, [record]);
  expect(await readExcludedPage(sql, sensorId, 0, 9)).toEqual([record]);
});

test.each([
  [0, "its stamp and values", {}],
  [1, "another temperature", { temperature: 501 }],
  [1, "another humidity", { humidity: 4000 }],
  [1, "another stamp", { clockShift: T - 601 }],
  [1, "a time after its receipt", { timestamp: T + 1, clockShift: T - 599 }],
])(
  "of one record that version 1 set aside, %p remain after a dated one with %s",
  async (expectedCount, _description, fields) => {
    const { sql, sensorId } = await storeLogs();
    await insertExcludedRecords(sql, sensorId, [buildExcludedRecord(600)]);
    await deleteExcludedCopies(sql, sensorId, [
      buildUnnumberedRecord(T, { clockShift: T - 600, ...fields }),
    ]);
    expect(await readExcludedPage(sql, sensorId, 0, 9)).toHaveLength(
      expectedCount,
    );
  },
);

test("the records that version 1 set aside give one span for each cause, which covers them all", async () => {
  const { sql, sensorId } = await storeLogs();
  await insertExcludedRecords(sql, sensorId, [
    buildExcludedRecord(T - 900, { reason: "conflict", clockShift: 400 }),
    buildExcludedRecord(T - 100, { reason: "conflict", receivedBy: T + 50 }),
    buildExcludedRecord(600),
  ]);
  const { setAsideSpans } = await readTimeEvidence(sql, sensorId, ALL_TIME);
  expect(setAsideSpans).toMatchObject([
    { from: T - 900 - DAY_SECONDS, to: T + 50, recordCount: 2 },
    { from: 0, to: T, recordCount: 1 },
  ]);
});

test("consecutive shifts of unnumbered records are one correction while they are alike, and none while they are small", async () => {
  const { sql, sensorId } = await storeLogs();
  const records = [200, 1000, 1001, 5000, 5001].map((clockShift, day) =>
    buildUnnumberedRecord(T + day * DAY_SECONDS, { clockShift }),
  );
  await mergeUnnumberedRecords(sql, sensorId, records);
  const { corrections } = await readTimeEvidence(sql, sensorId, ALL_TIME);
  expect(corrections).toMatchObject([
    { from: T + DAY_SECONDS, to: T + 2 * DAY_SECONDS, clockShift: 1000 },
    { from: T + 3 * DAY_SECONDS, to: T + 4 * DAY_SECONDS, clockShift: 5000 },
  ]);
});

describe("the shifts that version 1 applied to a stopping clock", () => {
  const DAY_LATER = T + DAY_SECONDS;

  async function readEvidence(records, descriptions = [], period = ALL_TIME) {
    const { sql, storage, sensorId } = await storeDatedLogs(...descriptions);
    await storage.registry.updateProfile(sensorId, { familyId: "atc" });
    await mergeUnnumberedRecords(sql, sensorId, records);
    return readTimeEvidence(sql, sensorId, period);
  }

  test("are uncertain by their size, for the records that have them", async () => {
    const { uncertainSpans } = await readEvidence([
      buildUnnumberedRecord(T, { clockShift: 5000 }),
      buildUnnumberedRecord(T + 300),
      buildUnnumberedRecord(T + 600, { clockShift: 5000 }),
    ]);
    const doubt = { cause: "flatBattery", seconds: 5000 };
    expect(uncertainSpans).toEqual([
      { from: T, to: T + 600, recordCount: 2, doubt },
    ]);
  });

  test("do not make a later period uncertain", async () => {
    const period = { from: T + 1, to: DAY_LATER };
    const records = buildShiftedRecords([T], 5000);
    expect((await readEvidence(records, [], period)).uncertainSpans).toEqual(
      [],
    );
  });

  test.each([
    ["uncertainSpans", 5000],
    ["corrections", 3600],
  ])(
    "are listed among a log's %s in order of time",
    async (listName, offset) => {
      const evidence = await readEvidence(
        buildShiftedRecords([DAY_LATER], offset),
        [buildFlatLog(0, 5, { offset, traits: { powerLoss: "clockStops" } })],
      );
      expect(evidence[listName]).toMatchObject([
        { from: T + offset },
        { from: DAY_LATER },
      ]);
    },
  );
});

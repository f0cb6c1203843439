import {
  createRecordAnchors,
  resolveRecordAnchors,
} from "@/service/log/recordAnchors";
import { mergeUnnumberedRecords } from "@/service/log/unnumbered/mergeUnnumberedRecords";
import { buildStamps, storeLogs } from "@/tests/support/core/storedLogs";
import { convertRowToRecord } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;

let sql;
let storage;
let sensorId;
let readingId;

// Ten records in two runs. The sixth is set aside, and the reading follows the tenth.
beforeEach(async () => {
  const stored = await storeLogs({ stamps: buildStamps(0, 10).with(5, 0) });
  ({ sql, storage, sensorId } = stored);
  readingId = stored.logs[0].readings[0].id;
  await storage.jobs.runAllQueues();
});

test("an anchor is its record's distance from the next reading", async () => {
  expect(
    await createRecordAnchors(sql, sensorId, [T + 3600, T, T + 2400]),
  ).toEqual([
    { timestamp: T + 3600, readingId, distance: -4 },
    { timestamp: T, readingId, distance: -10 },
    { timestamp: T + 2400, readingId, distance: -6 },
  ]);
});

test("a time outside every segment is anchored to no reading", async () => {
  expect(await createRecordAnchors(sql, sensorId, [T + 3000])).toEqual([
    { timestamp: T + 3000, readingId: null, distance: 0 },
  ]);
});

test("anchors resolve to their records' present times, and to null for one that is set aside", async () => {
  const anchors = [-4, -5, -10, -6].map((distance) => ({
    timestamp: 1,
    readingId,
    distance,
  }));
  expect(await resolveRecordAnchors(sql, sensorId, anchors)).toEqual([
    T + 3600,
    null,
    T,
    T + 2400,
  ]);
});

test.each([
  ["without a reading keeps its time", null, 1],
  ["of an unknown reading has no time", 7, null],
])("an anchor %s", async (_rule, otherId, expected) => {
  const anchors = [readingId, otherId, readingId].map((id, index) => ({
    timestamp: 1,
    readingId: id,
    distance: -1 - index,
  }));
  expect(await resolveRecordAnchors(sql, sensorId, anchors)).toEqual([
    T + 5400,
    expected,
    T + 4200,
  ]);
});

test("the anchor of an unnumbered record's copy resolves to the original's time", async () => {
  await mergeUnnumberedRecords(sql, sensorId, [
    { ...convertRowToRecord([T - 100, 5, null]), clockShift: -100 },
  ]);
  await storage.jobs.runAllQueues();
  const anchor = { timestamp: T, readingId, distance: -10 };
  expect(await resolveRecordAnchors(sql, sensorId, [anchor])).toEqual([
    T - 100,
  ]);
});

import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import {
  locateReadings,
  readLatestSequence,
  writeCheckResult,
} from "@/service/database/logs/clockReading.queries";
import {
  findUncertainSensorIds,
  refreshDoubtCounts,
} from "@/service/database/logs/doubt.queries";
import {
  markOnlyLogCompared,
  readLogReadings,
  readLogRows,
} from "@/service/database/logs/log.queries";
import {
  findOverlappingSegmentIds,
  findSegmentAfter,
  markSegmentsReported,
  readSegments,
  readSegmentsAtTimes,
  readUnreportedSegments,
} from "@/service/database/logs/segment.queries";
import {
  countPlannedSegments,
  isSpanFree,
} from "@/service/database/logs/segmentPlan.queries";
import {
  countShiftedRecords,
  findShiftedSensorIds,
  hasUnnumberedRecords,
  readUnnumberedSpans,
} from "@/service/database/logs/unnumberedSpan.queries";
import {
  deleteExcludedCopies,
  insertExcludedRecords,
  readExcludedPage,
  summarizeExcludedRecords,
} from "@/service/database/records/excludedRecord.queries";
import { createLog } from "@/service/log/appendToLog";
import { mergeUnnumberedRecords } from "@/service/log/unnumbered/mergeUnnumberedRecords";
import { deleteHistory } from "@/service/sensors/deleteSensorData";
import {
  dumpTables,
  registerDevice,
} from "@/tests/support/core/storageFixtures";
import { buildStamps, storeDatedLogs } from "@/tests/support/core/storedLogs";
import {
  buildExcludedRecord,
  buildUnnumberedRecord,
  storeSegments,
} from "@/tests/support/core/storedSegments";
import { START_TIME } from "@/tests/support/virtualTime";

const EMPTY_DEVICE_ID = "C1:00:00:00:00:02";
const READING_ID = START_TIME * 1000;
const CLOCK_SHIFT = 5000;
const EXCLUDED_RECORD = buildExcludedRecord(600);

/** Stores one sensor that has a row for every query to find, and a second that has none. */
async function storeTwoSensors() {
  const { sql, storage, sensorId } = await storeSegments(
    { doubt: { cause: "failedCheck", seconds: null }, isNew: true },
    { firstPosition: 15, state: "setAside", plannedRuns: [] },
  );
  await insertExcludedRecords(sql, sensorId, [EXCLUDED_RECORD]);
  await mergeUnnumberedRecords(sql, sensorId, [
    buildUnnumberedRecord(START_TIME - DAY_SECONDS, {
      clockShift: CLOCK_SHIFT,
    }),
  ]);
  const emptyId = await registerDevice(storage, EMPTY_DEVICE_ID);
  return { sql, sensorId, emptyId };
}

describe("for a sensor without a history", () => {
  let sql;
  let emptyId;

  beforeAll(async () => {
    ({ sql, emptyId } = await storeTwoSensors());
  });

  test.each([
    [locateReadings, [[READING_ID]], []],
    [readLatestSequence, [], 0],
    [readLogReadings, [], []],
    [readLogRows, [], []],
    [readSegments, [], []],
    [readSegmentsAtTimes, [[10]], []],
    [readUnreportedSegments, [0], []],
    [findSegmentAfter, [0], undefined],
    [findOverlappingSegmentIds, [], []],
    [countPlannedSegments, [], 0],
    [readUnnumberedSpans, [], []],
    [hasUnnumberedRecords, [], false],
    [countShiftedRecords, [ALL_TIME, CLOCK_SHIFT], 0],
    [readExcludedPage, [0, 9], []],
    [summarizeExcludedRecords, [], []],
  ])("%p reads nothing of another", async (runQuery, parameters, expected) => {
    expect(await runQuery(sql, emptyId, ...parameters)).toEqual(expected);
  });

  test.each([findUncertainSensorIds, findShiftedSensorIds])(
    "%p does not name another",
    async (findSensorIds) => {
      expect(await findSensorIds(sql, [emptyId])).toEqual([]);
    },
  );

  test("the times of another's records are free", async () => {
    expect(
      await isSpanFree(sql, { sensorId: emptyId, logId: 0 }, ALL_TIME),
    ).toBe(true);
  });

  test.each([
    [writeCheckResult, [[READING_ID], true]],
    [markOnlyLogCompared, []],
    [markSegmentsReported, []],
    [refreshDoubtCounts, []],
  ])("%p changes nothing", async (runStatement, parameters) => {
    const expected = await dumpTables(sql);
    await runStatement(sql, emptyId, ...parameters);
    expect(await dumpTables(sql)).toEqual(expected);
  });
});

test("a sensor's only log is marked as compared without another sensor's", async () => {
  const { sql, sensorId, emptyId } = await storeTwoSensors();
  const [log] = await readLogReadings(sql, sensorId);
  await createLog(sql, emptyId, log);
  await markOnlyLogCompared(sql, emptyId);
  expect([
    ...(await readLogRows(sql, emptyId)),
    ...(await readLogRows(sql, sensorId)),
  ]).toMatchObject([{ hasChanged: false }, { hasChanged: true }]);
});

test("a dated record replaces no equal one that version 1 set aside for another sensor", async () => {
  const { sql, sensorId, emptyId } = await storeTwoSensors();
  await insertExcludedRecords(sql, emptyId, [EXCLUDED_RECORD]);
  await deleteExcludedCopies(sql, emptyId, [EXCLUDED_RECORD]);
  expect(await readExcludedPage(sql, sensorId, 0, 9)).toEqual([
    EXCLUDED_RECORD,
  ]);
});

test("deleting a history leaves the segments of another sensor, dated or set aside", async () => {
  const { sql, storage, sensorId } = await storeDatedLogs({
    stamps: buildStamps(0, 5).with(2, 0),
  });
  const emptyId = await registerDevice(storage, EMPTY_DEVICE_ID);
  await deleteHistory(storage.registry, emptyId);
  expect(await readSegments(sql, sensorId)).toMatchObject([
    { state: "dated" },
    { state: "setAside" },
    { state: "dated" },
  ]);
});

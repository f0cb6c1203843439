import { range } from "d3-array";
import { RECORD_PAGE_SIZE } from "@/constants/history";
import { readLogs } from "@/service/database/logs/log.queries";
import { hasUnnumberedRecords } from "@/service/database/logs/unnumberedSpan.queries";
import { insertExcludedRecords } from "@/service/database/records/excludedRecord.queries";
import { LOG_SECTIONS } from "@/service/log/logSections";
import { countLogRecords, isLogComplete } from "@/service/log/receivedRanges";
import {
  createRecordAnchors,
  resolveRecordAnchors,
} from "@/service/log/recordAnchors";
import { readSetAsidePage } from "@/service/log/setAsideRecords";
import { mergeUnnumberedRecords } from "@/service/log/unnumbered/mergeUnnumberedRecords";
import { EXCLUDED_RECORD_SECTION } from "@/service/log/unnumbered/unnumberedSections";
import { deleteHistory } from "@/service/sensors/deleteSensorData";
import {
  buildAgedLog,
  buildFlatLog,
  DELETED,
} from "@/tests/support/core/logDescriptions";
import {
  buildReading,
  buildStamps,
  storeDatedLogs,
  storeLogs,
} from "@/tests/support/core/storedLogs";
import {
  buildExcludedRecord,
  buildUnnumberedRecord,
} from "@/tests/support/core/storedSegments";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;

async function readBackupPages({ sql, sensorId }) {
  const pages = [];
  for (const section of LOG_SECTIONS) {
    let next = await section.readPage(sql, { sensorId }, null);
    while (next) {
      pages.push({ section, page: next.page });
      next = await section.readPage(sql, { sensorId }, next.cursor);
    }
  }
  return pages;
}

/** Restores a backup of `source` on an empty phone. Resolves to that phone's logs after each page. */
async function restorePageByPage(source) {
  const { sql, sensorId } = await storeLogs();
  const logsAfterEachPage = [];
  for (const { section, page } of await readBackupPages(source)) {
    await section.mergePage(sql, { sensorId }, page);
    logsAfterEachPage.push(await readLogs(sql, sensorId));
  }
  return logsAfterEachPage;
}

describe("a backup", () => {
  test("makes no log complete before its records are restored", async () => {
    const source = await storeDatedLogs(buildFlatLog(0, 5));
    expect(
      (await restorePageByPage(source)).map((logs) => ({
        recordCount: countLogRecords(logs),
        isComplete: isLogComplete(logs[0]),
      })),
    ).toEqual([
      { recordCount: 0, isComplete: false },
      { recordCount: 5, isComplete: false },
      { recordCount: 5, isComplete: true },
    ]);
  });

  test("carries the readings and landmarks of a deleted history", async () => {
    const source = await storeDatedLogs(buildFlatLog(0, 5, DELETED));
    const [{ readings, landmarks }] = source.logs;
    expect((await restorePageByPage(source)).at(-1)).toMatchObject([
      { readings, landmarks },
    ]);
  });

  test("counts only the records that have a time", async () => {
    const source = await storeDatedLogs({
      stamps: buildStamps(0, 6).with(2, 0),
    });
    expect(
      (await readBackupPages(source)).flatMap(
        ({ section, page }) => section.countItems?.(page).recordCount ?? [],
      ),
    ).toEqual([2, 0, 3]);
  });

  test("ends after the last of several pages of records that version 1 set aside", async () => {
    const { sql, sensorId } = await storeLogs();
    const records = range(RECORD_PAGE_SIZE + 1).map((stamp) =>
      buildExcludedRecord(stamp),
    );
    await insertExcludedRecords(sql, sensorId, records);
    const readPage = (cursor) =>
      EXCLUDED_RECORD_SECTION.readPage(sql, { sensorId }, cursor);
    const second = await readPage((await readPage(null)).cursor);
    expect(second.page).toEqual(records.slice(-1));
    expect(await readPage(second.cursor)).toBeNull();
  });
});

describe("an anchor", () => {
  test.each([
    [
      "has only the first of two downloads",
      buildFlatLog(0, 10, { earlierReadings: [buildReading(5, T + 2500)] }),
      buildFlatLog(0, 5, { firstPosition: 70 }),
      T + 600,
    ],
    [
      "lacks an earlier record of a log without a clock",
      buildAgedLog(0),
      buildAgedLog(0, { stamps: buildStamps(-9, 10, -100).toSpliced(2, 1) }),
      T - 700,
    ],
  ])(
    "names the same record on a phone that %s",
    async (_condition, sourceLog, targetLog, timestamp) => {
      const source = await storeDatedLogs(sourceLog);
      const target = await storeDatedLogs(targetLog);
      const anchors = await createRecordAnchors(source.sql, source.sensorId, [
        timestamp,
      ]);
      expect(
        await resolveRecordAnchors(target.sql, target.sensorId, anchors),
      ).toEqual([timestamp]);
    },
  );
});

test("a time without a record does not keep a later time from being anchored", async () => {
  const { sql, sensorId } = await storeDatedLogs({
    stamps: buildStamps(0, 10).with(5, 0),
  });
  expect(
    await createRecordAnchors(sql, sensorId, [T - 600, T + 5400]),
  ).toMatchObject([{ readingId: null }, { distance: -1 }]);
});

test("the anchor of a record that is set aside does not name an uncertain row within its span", async () => {
  const { sql, sensorId, logs } = await storeDatedLogs({
    stamps: buildStamps(0, 10).with(5, 0),
    reading: { hasFailedCheck: true },
  });
  const anchor = {
    timestamp: T,
    readingId: logs[0].readings[0].id,
    distance: -5,
  };
  expect(await resolveRecordAnchors(sql, sensorId, [anchor])).toEqual([null]);
});

test("an export of the records set aside has all of a long segment after a short one", async () => {
  const undatedStamps = [...buildStamps(1, 3, 0), ...buildStamps(1, 5, 0)];
  const { sql, sensorId } = await storeDatedLogs({
    stamps: [...undatedStamps, ...buildStamps(0, 5)],
  });
  const page = await readSetAsidePage(sql, sensorId, 0, 100);
  expect(page.map(({ sensorTime }) => sensorTime)).toEqual(undatedStamps);
});

describe("deleting a history", () => {
  async function readLogsAfterDeletion(description) {
    const { sql, storage, sensorId } = await storeDatedLogs(description);
    await deleteHistory(storage.registry, sensorId);
    return readLogs(sql, sensorId);
  }

  test("keeps landmarks from before its last download too", async () => {
    const [{ landmarks }] = await readLogsAfterDeletion(
      buildFlatLog(0, 4, { earlierReadings: [buildReading(3, T + 1300)] }),
    );
    expect(landmarks).toEqual(
      buildStamps(0, 4).map((sensorTime, position) => ({
        position,
        sensorTime,
      })),
    );
  });

  test.each([
    ["forgets where a log with records starts", [T - 100], null],
    ["remembers that the sensor was empty at a reading", [], 0],
  ])("%s", async (_rule, stamps, startPosition) => {
    const reading = { sensorTime: T, phoneTime: T };
    expect(await readLogsAfterDeletion({ stamps, reading })).toMatchObject([
      { startPosition },
    ]);
  });

  test("leaves nothing of version 1's records", async () => {
    const { sql, storage, sensorId } = await storeLogs();
    await mergeUnnumberedRecords(sql, sensorId, [buildUnnumberedRecord(T)]);
    await insertExcludedRecords(sql, sensorId, [buildExcludedRecord(600)]);
    await deleteHistory(storage.registry, sensorId);
    expect(await hasUnnumberedRecords(sql, sensorId)).toBe(false);
  });
});

import { DAY_SECONDS } from "@/constants/time";
import {
  describeExclusion,
  readSetAsidePage,
} from "@/service/log/setAsideRecords";
import { readTimeEvidence } from "@/service/log/timeEvidence";
import { mergeExcludedRecords } from "@/service/log/unnumbered/mergeUnnumberedRecords";
import {
  buildAgedLog,
  buildFlatLog,
} from "@/tests/support/core/logDescriptions";
import { buildStamps, storeLogs } from "@/tests/support/core/storedLogs";
import { convertRowToRecord } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;

function buildExcludedRecord(timestamp) {
  return {
    ...convertRowToRecord([timestamp, 9, null]),
    clockShift: 10,
    reason: "undatable",
    receivedBy: T,
  };
}

async function storeDatedLog(description, excludedRecords = []) {
  const stored = await storeLogs(description);
  await mergeExcludedRecords(stored.sql, stored.sensorId, excludedRecords);
  await stored.storage.jobs.runAllQueues();
  return stored;
}

test.each([
  ["undatable", 600, "invalidStamp", 0],
  ["pending", 600, "unfinishedDownload", 0],
  ["conflict", T - 600, "conflict", T - 600 - DAY_SECONDS],
  ["conflict", T + 600, "conflict", T - DAY_SECONDS],
])(
  "a record that version 1 set aside as %s, stamped %p, has the cause %s and lies after %p",
  (reason, timestamp, cause, from) => {
    expect(describeExclusion({ reason, timestamp, receivedBy: T })).toEqual({
      doubt: { cause, seconds: null },
      span: { from, to: T },
    });
  },
);

test.each([
  [0, 2, [600, 1200]],
  [1, 3, [1200, 1800, 7]],
  [3, 2, [7, 40]],
  [5, 9, [50]],
])(
  "after %p records, a page of up to %p has the stamps %j",
  async (offset, pageSize, expected) => {
    const stamps = [...buildStamps(1, 3, 0), ...buildStamps(0, 10).with(5, 7)];
    const { sql, sensorId } = await storeDatedLog(
      { stamps },
      [50, 60].map(buildExcludedRecord),
    );
    const page = await readSetAsidePage(sql, sensorId, offset, pageSize);
    expect(page.map(({ sensorTime }) => sensorTime)).toEqual(expected);
  },
);

test("a record of a log without a clock is listed without a stamp", async () => {
  const log = buildAgedLog(0, {
    stamps: buildStamps(-3, 5, -100),
    reading: { position: 1, sensorTime: 0, phoneTime: T },
  });
  const { sql, sensorId } = await storeDatedLog(log);
  expect(await readSetAsidePage(sql, sensorId, 0, 9)).toMatchObject([
    { sensorTime: null },
  ]);
});

describe("a record that version 1 set aside", () => {
  const storeExcludedRecord = () =>
    storeDatedLog(buildFlatLog(0, 3), [buildExcludedRecord(50)]);

  test("is listed with its cause and span", async () => {
    const { sql, sensorId } = await storeExcludedRecord();
    expect(await readSetAsidePage(sql, sensorId, 0, 9)).toMatchObject([
      { doubt: { cause: "invalidStamp" }, span: { from: 0, to: T } },
    ]);
  });

  test.each([
    [0, 1],
    [1, 0],
  ])(
    "concerns a period that starts %p s after it was received %p times",
    async (seconds, expectedCount) => {
      const { sql, sensorId } = await storeExcludedRecord();
      const evidence = await readTimeEvidence(sql, sensorId, {
        from: T + seconds,
        to: T + 600,
      });
      expect(evidence.setAsideSpans).toHaveLength(expectedCount);
    },
  );
});

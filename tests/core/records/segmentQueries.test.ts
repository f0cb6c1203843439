import { PENDING_DOUBT } from "@/constants/history";
import {
  findUncertainSensorIds,
  refreshDoubtCounts,
} from "@/service/database/logs/doubt.queries";
import { readLogs } from "@/service/database/logs/log.queries";
import {
  findNewestPendingSegment,
  findOverlappingSegmentIds,
  readLastSegments,
  readSegments,
  readSegmentsAtTimes,
  readSegmentsInRange,
  readUnreportedSegments,
} from "@/service/database/logs/segment.queries";
import {
  isSpanFree,
  readNextPlannedSegments,
  writeDatingPlan,
} from "@/service/database/logs/segmentPlan.queries";
import { extendUnnumberedSpans } from "@/service/database/logs/unnumberedSpan.queries";
import { insertExcludedRecords } from "@/service/database/records/excludedRecord.queries";
import { readHistoryInfo } from "@/service/database/records/historyInfo.queries";
import {
  buildExcludedRecord,
  storeSegments,
} from "@/tests/support/core/storedSegments";

const DOUBT = { cause: "flatBattery", seconds: 900 };
const LATE_SPAN = { from: 90, to: 99 };

const listIds = (segments) => segments.map(({ id }) => id);

describe("of three consecutive segments", () => {
  let stored;

  beforeAll(async () => {
    stored = await storeSegments({}, {}, {});
  });

  test.each([
    [{ from: 19, to: 30 }, [1, 2, 3]],
    [{ from: 20, to: 29 }, [2]],
    [{ from: 22, to: 23 }, [2]],
  ])("the period %j overlaps %j", async (period, expected) => {
    expect(
      listIds(await readSegments(stored.sql, stored.sensorId, period)),
    ).toEqual(expected);
  });

  test.each([
    [{ from: 19, to: 31 }, [1, 2, 3]],
    [{ from: 20, to: 30 }, [2]],
  ])("the positions %j overlap %j", async (range, expected) => {
    expect(
      listIds(await readSegmentsInRange(stored.sql, stored.logId, range)),
    ).toEqual(expected);
  });
});

describe("segments that were stored in another order than that of their positions or times", () => {
  let stored;

  beforeAll(async () => {
    stored = await storeSegments(
      { firstPosition: 50, lastPosition: 59 },
      { span: LATE_SPAN },
      {},
    );
  });

  test("are read for a period by time", async () => {
    expect(listIds(await readSegments(stored.sql, stored.sensorId))).toEqual([
      1, 3, 2,
    ]);
  });

  test("are reported by time", async () => {
    expect(
      listIds(await readUnreportedSegments(stored.sql, stored.sensorId, 0)),
    ).toEqual([1, 3, 2]);
  });

  test("are read with their log by position", async () => {
    const [log] = await readLogs(stored.sql, stored.sensorId);
    expect(listIds(log.segments)).toEqual([2, 3, 1]);
  });

  test("end with those of the highest positions", async () => {
    expect(
      listIds(await readLastSegments(stored.sql, stored.logId, 2)),
    ).toEqual([3, 1]);
  });
});

test("a time belongs to a dated segment, not to one that is set aside around it", async () => {
  const { sql, sensorId } = await storeSegments(
    { state: "setAside", span: { from: 0, to: 25 } },
    {},
    {},
    {},
  );
  expect(listIds(await readSegmentsAtTimes(sql, sensorId, [22, 39]))).toEqual([
    2, 3,
  ]);
});

test("a download reports unreported segments and those stored since it began", async () => {
  const { sql, sensorId } = await storeSegments(
    { isNew: true },
    {},
    { state: "setAside" },
    { state: "duplicate", isNew: true },
  );
  expect(listIds(await readUnreportedSegments(sql, sensorId, 2))).toEqual([
    1, 3, 4,
  ]);
});

test.each([
  [["dated", "pending"], 2],
  [["pending", "dated"], undefined],
])(
  "of segments in the states %j, a transfer may extend number %p",
  async (states, expected) => {
    const { sql } = await storeSegments(...states.map((state) => ({ state })));
    expect((await findNewestPendingSegment(sql))?.id).toBe(expected);
  },
);

test.each([
  [20, 29, []],
  [19, 29, [2]],
  [5, 10, [2]],
  [12, 13, [2]],
  [5, 29, [2]],
  [95, 99, []],
  [95, 100, [2]],
  [100, 105, []],
])(
  "after the positions 10 to 19 and a reading at 100, those from %p to %p leave the segments %j to separate",
  async (firstPosition, lastPosition, expected) => {
    const { sql, sensorId } = await storeSegments(
      {},
      { firstPosition, lastPosition },
    );
    expect(await findOverlappingSegmentIds(sql, sensorId)).toEqual(expected);
  },
);

test("the newest copy is separated first", async () => {
  const copy = { firstPosition: 10, lastPosition: 19 };
  const { sql, sensorId } = await storeSegments({}, copy, copy);
  expect(await findOverlappingSegmentIds(sql, sensorId)).toEqual([3, 2]);
});

test("a sensor's count of records set aside adds version 1's, and leaves out copies and pending records", async () => {
  const states = ["setAside", "setAside", "dated", "pending", "duplicate"];
  const { sql, sensorId } = await storeSegments(
    ...states.map((state) => ({ state })),
  );
  await insertExcludedRecords(sql, sensorId, [buildExcludedRecord(600)]);
  await refreshDoubtCounts(sql, sensorId);
  expect((await readHistoryInfo(sql, sensorId)).excludedCount).toBe(21);
});

test.each([
  [{ doubt: DOUBT }, 1],
  [{ doubt: PENDING_DOUBT }, 1],
  [{ doubt: DOUBT, state: "setAside" }, 0],
  [{}, 0],
])(
  "a segment with %j gives %p sensors with uncertain times",
  async (segment, expectedCount) => {
    const { sql, sensorId } = await storeSegments({}, segment);
    expect(await findUncertainSensorIds(sql, [sensorId])).toHaveLength(
      expectedCount,
    );
  },
);

test("confirming a provisional segment stores the doubt that dating found, and only there", async () => {
  const { sql, sensorId } = await storeSegments(
    { doubt: PENDING_DOUBT, plannedRuns: [] },
    { doubt: PENDING_DOUBT },
  );
  const confirmation = { id: 1, datingKey: "confirmed", doubt: DOUBT };
  await writeDatingPlan(sql, { changes: [], confirmations: [confirmation] });
  expect(await readSegments(sql, sensorId)).toMatchObject([
    { ...confirmation, plannedRuns: null },
    { datingKey: null, doubt: PENDING_DOUBT },
  ]);
});

test("planned segments that have rows leave their times before any other is stored", async () => {
  const { sql, sensorId } = await storeSegments(
    { plannedRuns: [], state: "pending" },
    {},
    { plannedRuns: [] },
  );
  expect(listIds(await readNextPlannedSegments(sql, sensorId))).toEqual([3, 1]);
});

describe("the span from 20 to 30", () => {
  const SPAN = { from: 20, to: 30 };

  test.each([
    [true, { span: { from: 10, to: 19 } }],
    [false, { span: { from: 10, to: 20 } }],
    [false, { span: { from: 30, to: 40 } }],
    [true, { span: { from: 31, to: 40 } }],
    [true, { span: SPAN, state: "pending" }],
    [false, { span: LATE_SPAN, plannedRuns: [] }],
  ])("is free: %p, beside a segment with %j", async (expected, segment) => {
    const stored = await storeSegments(segment);
    expect(await isSpanFree(stored.sql, stored, SPAN)).toBe(expected);
  });

  test("is not free while another log has records at any time", async () => {
    const { sql, sensorId, logId } = await storeSegments({ span: LATE_SPAN });
    expect(await isSpanFree(sql, { sensorId, logId: logId + 1 }, SPAN)).toBe(
      false,
    );
  });

  test.each([
    ["stored", extendUnnumberedSpans],
    ["set aside", insertExcludedRecords],
  ])(
    "is not free if version 1 %s a record at any time",
    async (_action, storeRecords) => {
      const stored = await storeSegments();
      await storeRecords(stored.sql, stored.sensorId, [
        buildExcludedRecord(90),
      ]);
      expect(await isSpanFree(stored.sql, stored, SPAN)).toBe(false);
    },
  );
});

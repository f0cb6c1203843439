import { range } from "d3-array";
import { readLogs } from "@/service/database/logs/log.queries";
import { areValuesCompatible } from "@/service/log/segmentRecords";
import { applyDating } from "@/service/log/storing/applyDating";
import {
  computeDatingKey,
  createStampConverter,
  planDating,
} from "@/service/log/storing/planDating";
import {
  splitRecords,
  uniteRecords,
} from "@/service/log/storing/writeSegments";
import { compareWithUnnumbered } from "@/service/log/unnumbered/compareWithUnnumbered";
import { mergeUnnumberedRecords } from "@/service/log/unnumbered/mergeUnnumberedRecords";
import { WITH_GAP } from "@/tests/support/core/datedRuns";
import { buildFlatLog } from "@/tests/support/core/logDescriptions";
import { storeLogs } from "@/tests/support/core/storedLogs";
import { convertRowToRecord } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";
import { computeAtOnce } from "@/utils/async/pausable";

const T = START_TIME;

describe("a dated run", () => {
  const RUN = {
    first: { sensorTime: 1000 },
    last: { sensorTime: 2000 },
    span: { from: T, to: T + 1003 },
    doubt: { cause: "clockChanged", seconds: 600 },
    isSetAside: false,
  };
  const computeKey = (changes) =>
    computeDatingKey({ ...RUN, ...changes }, 1000, 2000);

  test("spreads its drift evenly over its stamps", () => {
    expect([1000, 1100, 1600, 2000].map(createStampConverter(RUN))).toEqual([
      T,
      T + 100,
      T + 602,
      T + 1003,
    ]);
  });

  test.each([
    { span: { from: T + 1, to: T + 1004 } },
    { span: { from: T, to: T + 1004 } },
    { doubt: { cause: "flatBattery", seconds: 600 } },
    { doubt: { cause: "clockChanged", seconds: 601 } },
    { isSetAside: true },
  ])("is stored again after the change %j", (changes) => {
    expect(computeKey(changes)).not.toBe(computeKey({}));
  });

  test("that is set aside is stored again when its earliest time changes", () => {
    const span = { ...RUN.span, from: T + 1 };
    expect(computeKey({ isSetAside: true, span })).not.toBe(
      computeKey({ isSetAside: true }),
    );
  });

  test("is not stored again while nothing changes", async () => {
    const { sql, storage, sensorId } = await storeLogs({ stamps: WITH_GAP });
    await storage.jobs.runAllQueues();
    expect(computeAtOnce(planDating(await readLogs(sql, sensorId)))).toEqual({
      changes: [],
      confirmations: [],
    });
  });
});

test.each([
  ["index", [0, 1, 3], [], [[0, 1], [3]]],
  ["seconds", [0, 60, 900], [], [[0, 60, 900]]],
  ["index", [5, 6, 7, 8], [8, 5, 6], [[5], [6, 7], [8]]],
])(
  "numbered by %s, the positions %j with cuts at %j form the segments %j",
  (numbering, positions, cuts, expected) => {
    const records = positions.map((position) => ({ position }));
    expect(
      splitRecords({ numbering }, records, cuts).map((page) => page.positions),
    ).toEqual(expected);
  },
);

test("a segment holds up to 5,000 records", () => {
  const records = range(5001).map((position) => ({ position }));
  expect(
    splitRecords({ numbering: "index" }, records).map(
      (page) => page.positions.length,
    ),
  ).toEqual([5000, 1]);
});

describe.each(["temperature", "humidity"])(
  "two records at one position",
  (quantity) => {
    const buildRecord = (value) => ({
      position: 0,
      temperature: 500,
      humidity: 500,
      [quantity]: value,
    });

    test.each([
      [1, 2, 1],
      [null, 2, 2],
      [1, null, 1],
    ])(`with the ${quantity} %p and %p leave %p`, (first, second, expected) => {
      expect(uniteRecords([first, second].map(buildRecord))).toEqual([
        buildRecord(expected),
      ]);
    });

    test.each([
      [1, 2, false],
      [null, 2, true],
      [1, null, true],
    ])(
      `with the ${quantity} %p and %p can be the same: %p`,
      (first, second, expected) => {
        expect(
          areValuesCompatible(buildRecord(first), buildRecord(second)),
        ).toBe(expected);
      },
    );
  },
);

test("two records that compression puts into one second do not share a row", async () => {
  const { sql, sensorId, logs } = await storeLogs({ stamps: [T, T + 1] });
  const [segment] = logs[0].segments;
  const run = {
    first: { position: 0, sensorTime: 0 },
    last: { position: 1, sensorTime: 1 },
    span: { from: T, to: T },
    doubt: null,
    isSetAside: false,
  };
  await applyDating(sql, sensorId, [{ ...segment, plannedRuns: [run] }]);
  expect((await readLogs(sql, sensorId))[0].segments).toMatchObject([
    { state: "dated" },
    { state: "setAside", doubt: { cause: "conflict" } },
  ]);
});

describe("five records beside an unnumbered one", () => {
  test.each([
    [
      "are cut around it",
      [T + 900, 9, null],
      [
        { state: "dated", recordCount: 2 },
        { state: "dated", recordCount: 3 },
      ],
    ],
    [
      "keep its copy without a row",
      [T + 1200, 5, null],
      [
        { recordCount: 2 },
        { state: "duplicate", recordCount: 1 },
        { recordCount: 2 },
      ],
    ],
    [
      "set aside another value at its time",
      [T + 1200, 9, null],
      [
        { recordCount: 2 },
        { state: "setAside", doubt: { cause: "conflict" } },
        { recordCount: 2 },
      ],
    ],
  ])("%s", async (_rule, row, expected) => {
    const { sql, storage, sensorId } = await storeLogs(buildFlatLog(0, 5));
    await mergeUnnumberedRecords(sql, sensorId, [convertRowToRecord(row)]);
    await storage.jobs.runAllQueues();
    expect((await readLogs(sql, sensorId))[0].segments).toMatchObject(expected);
  });

  test.each([
    ["verified", "dated", "clockRestarts"],
    ["uncertain", "duplicate", "clockStops"],
  ])(
    "that repeat its stamp at a later, %s time store that record as %s",
    async (_certainty, state, powerLoss) => {
      const { sql, storage, sensorId } = await storeLogs(
        buildFlatLog(0, 5, { offset: 1000, traits: { powerLoss } }),
      );
      await mergeUnnumberedRecords(sql, sensorId, [
        convertRowToRecord([T, 5, null]),
      ]);
      await storage.jobs.runAllQueues();
      expect((await readLogs(sql, sensorId))[0].segments[0].state).toBe(state);
    },
  );
});

test.each([
  [T, 300, 0, 1],
  [T, 301, 0, 0],
  [T, 301, Infinity, 1],
  [T, 1300, 1000, 1],
  [T, 1301, 1000, 0],
  [600, 3600, 0, 1],
  [600, 3601, 0, 0],
  [600, -3600, 0, 1],
  [600, -3601, 0, 0],
  [600, -7200, 7200, 1],
  [600, -7201, 7200, 0],
])(
  "a record with an unnumbered one's stamp %p, dated %p s later with doubtSeconds=%p, gives %p copies",
  async (stamp, seconds, doubtSeconds, expectedCount) => {
    const { sql, sensorId } = await storeLogs();
    const buildRecord = (time) => ({
      ...convertRowToRecord([time, 5, null]),
      clockShift: time - stamp,
    });
    await mergeUnnumberedRecords(sql, sensorId, [
      convertRowToRecord([T - 9000, 9, null]),
      buildRecord(T),
    ]);
    const { originals } = await compareWithUnnumbered(
      sql,
      sensorId,
      [buildRecord(T + seconds)],
      { hasClock: true, doubtSeconds },
    );
    expect(originals.size).toBe(expectedCount);
  },
);

test("the rows of a dated segment are not taken for unnumbered records", async () => {
  const { sql, storage, sensorId } = await storeLogs(buildFlatLog(0, 2));
  const buildRecords = (seconds) =>
    seconds.map((second) => convertRowToRecord([T + second, 9, null]));
  await mergeUnnumberedRecords(sql, sensorId, buildRecords([-100, 700]));
  await storage.jobs.runAllQueues();
  const { occupiedTimes } = await compareWithUnnumbered(
    sql,
    sensorId,
    buildRecords([0, 600]),
    { hasClock: true, doubtSeconds: 0 },
  );
  expect(occupiedTimes).toEqual([T - 100, T + 700]);
});

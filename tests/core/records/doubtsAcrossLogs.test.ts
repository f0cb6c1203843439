import { DAY_SECONDS } from "@/constants/time";
import { markContradictedLogs } from "@/service/dating/clocklessContradictions";
import { dateSensorLogs } from "@/service/dating/dateSensorLogs";
import { COUNT_FROM_ZERO } from "@/tests/support/core/datedRuns";
import {
  buildAgedLog,
  buildFlatLog,
  DELETED,
  UNFINISHED,
  WRONG_CLOCK,
} from "@/tests/support/core/logDescriptions";
import { buildReading, storeLogs } from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";
import { computeAtOnce } from "@/utils/async/pausable";

const T = START_TIME;
const FIRST = buildFlatLog(0, 5);
const ERASABLE = { traits: { powerLoss: "logErased" } };

const dateRuns = (logs) =>
  [...computeAtOnce(dateSensorLogs(logs)).values()].flat();
const listCauses = (logs) =>
  dateRuns(logs).map(({ doubt }) => doubt && doubt.cause);

test.each([
  [
    "an unfinished download keeps a doubt whose size is known",
    [FIRST, buildFlatLog(100, 5, { ...WRONG_CLOCK, ...UNFINISHED })],
    [null, "clocksDisagree"],
  ],
  [
    "a failed check is named before any other cause",
    [
      FIRST,
      buildFlatLog(100, 5, {
        ...WRONG_CLOCK,
        reading: { hasFailedCheck: true },
      }),
    ],
    [null, "failedCheck"],
  ],
  [
    "an unfinished download without a clock is verified by its ages",
    [buildAgedLog(0), buildAgedLog(DAY_SECONDS, UNFINISHED)],
    [null, null],
  ],
  [
    "each log is dated by its own behaviour on power loss",
    [
      FIRST,
      buildFlatLog(100, 5, {
        offset: 5000,
        traits: { powerLoss: "clockStops" },
      }),
    ],
    [null, "flatBattery"],
  ],
  [
    "logs that a power loss erases still share their clock",
    [
      buildFlatLog(0, 5, ERASABLE),
      buildFlatLog(100, 5, { ...ERASABLE, ...WRONG_CLOCK }),
    ],
    [null, "clocksDisagree"],
  ],
  [
    "the reading of a deleted history of one record can contradict a log",
    [buildFlatLog(0, 1, DELETED), buildFlatLog(100, 5, WRONG_CLOCK)],
    ["clocksDisagree"],
  ],
])("%s", async (_rule, descriptions, expected) => {
  const { logs } = await storeLogs(...descriptions);
  expect(listCauses(logs)).toEqual(expected);
});

test("an unfinished download after a deletion is no first download", async () => {
  const { logs } = await storeLogs(buildFlatLog(0, 5, UNFINISHED));
  const landmarks = [{ position: 0, sensorTime: T }];
  expect(listCauses([{ ...logs[0], landmarks }])).toEqual([
    "unfinishedDownload",
  ]);
});

test("the reading of an empty sensor is ignored if it was made between two readings of a log", async () => {
  const { logs } = await storeLogs(
    buildFlatLog(0, 5, {
      offset: 1000,
      earlierReadings: [buildReading(0, T - 100, 1000)],
    }),
    { stamps: [], reading: { sensorTime: T + 3000, phoneTime: T + 9000 } },
  );
  logs[0].readings[1].sequence = logs[1].readings[0].sequence + 1;
  expect(listCauses(logs)).toEqual([null]);
});

test("records without a date may be as late as the latest phone time of any reading", async () => {
  const { logs } = await storeLogs(
    { stamps: COUNT_FROM_ZERO, reading: { sensorTime: 50, phoneTime: T } },
    { stamps: [], reading: { sensorTime: 100, phoneTime: T - DAY_SECONDS } },
  );
  expect(dateRuns(logs)).toMatchObject([
    { isSetAside: true, span: { from: 0, to: T } },
  ]);
});

describe("a log without a clock", () => {
  /** Each reading is `[sequence, phone time after T]`. Returns the size of each log's doubt. */
  function listDoubtSeconds(...readingsByLog) {
    const logs = readingsByLog.map((readings) => ({
      traits: { numbering: "seconds" },
      readings: readings.map(([sequence, seconds]) =>
        buildReading(0, 0, T + seconds, { sequence }),
      ),
    }));
    const runsByLog = logs.map(() => [{ span: null, doubt: null }]);
    markContradictedLogs(logs, new Map(runsByLog.entries()));
    return runsByLog.map(([{ doubt }]) => doubt && doubt.seconds);
  }

  test("lies in the future if its last reading does", () => {
    const readings = [
      [0, 0],
      [1, 9000],
    ];
    expect(listDoubtSeconds(readings, [[2, 5000]])).toEqual([4000, null]);
  });

  test("does not lie in the future if it was read again after the other log", () => {
    const readings = [
      [0, 0],
      [2, 9000],
    ];
    expect(listDoubtSeconds(readings, [[1, 5000]])).toEqual([null, null]);
  });

  test("is not confirmed by three requests of one visit", () => {
    const readings = [0, 1, 2].map((sequence) => [sequence, 9000]);
    expect(listDoubtSeconds(readings, [[3, 5000]])).toEqual([4000, null]);
  });
});

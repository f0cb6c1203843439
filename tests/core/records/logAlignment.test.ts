import { range } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import { readLogs } from "@/service/database/logs/log.queries";
import { alignByElapsedTime } from "@/service/log/identity/alignByElapsedTime";
import { alignByStamps } from "@/service/log/identity/alignByStamps";
import { alignByValues } from "@/service/log/identity/alignByValues";
import { joinChangedLog } from "@/service/log/identity/joinLogs";
import {
  buildReading,
  buildStamps,
  storeLogPair,
  storeLogs,
} from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;
const WRONG_CLOCK = { offset: 7200 };
const UNFINISHED = { startPosition: null };
const DELETED = { isDeleted: true };
const COUNTER = { traits: { numbering: "counter" } };

/** Describes a download of the records from `firstIndex` on, whose values are all equal. */
function buildFlatLog(firstIndex, count, fields = {}) {
  return { stamps: buildStamps(firstIndex, count), ...fields };
}

/** Each record's temperature is its index. */
function buildVariedLog(firstIndex, count, fields = {}) {
  const temperatures = range(firstIndex, firstIndex + count);
  return buildFlatLog(firstIndex, count, { temperatures, ...fields });
}

const buildCount = (count, offset, fields = {}) => ({
  stamps: buildStamps(1, count, 0),
  offset,
  ...fields,
});
const buildSetBackLog = (offset) => ({
  stamps: [...buildStamps(20, 3), ...buildStamps(0, 7)],
  offset,
});

/** Describes a log without a clock, read `seconds` after the first. Its newest record is 100 s old. */
function buildAgedLog(seconds, fields = {}) {
  return {
    stamps: buildStamps(-9, 10, -100),
    offset: T + seconds,
    traits: { numbering: "seconds", powerLoss: "logErased" },
    ...fields,
  };
}

describe("by stamps", () => {
  const FLAT = buildFlatLog(0, 10);
  const UNEVEN = [...buildStamps(0, 8), ...buildStamps(8, 4, T + 30)];
  const TO_A_MINUTE = { reading: { precisionSeconds: 60 } };

  test.each([
    [0, "a log that has grown", FLAT, buildFlatLog(0, 15)],
    [
      null,
      "a log that was read before it reached the stored end",
      FLAT,
      buildFlatLog(5, 10, {
        ...WRONG_CLOCK,
        earlierReadings: [buildReading(2, T + 3700, 7200)],
      }),
    ],
    [
      5,
      "a log that has restarted since",
      FLAT,
      {
        stamps: [...buildStamps(5, 5), ...buildStamps(1, 5, 0)],
        offset: T + DAY_SECONDS,
      },
    ],
    [
      8,
      "a shorter log that has dropped a section",
      { stamps: UNEVEN },
      { stamps: buildStamps(8, 6, T + 30), ...WRONG_CLOCK },
    ],
    [
      null,
      "the same in a count from zero",
      { stamps: UNEVEN.map((stamp) => stamp - T), offset: T },
      { stamps: buildStamps(8, 6, 30), offset: T + 3000 },
    ],
    [
      5,
      "a log that was also read past the stored end",
      FLAT,
      buildFlatLog(5, 10, {
        ...WRONG_CLOCK,
        earlierReadings: [buildReading(7, T + 6700, 7200)],
      }),
    ],
    [
      0,
      "an unfinished log whose counter has not moved",
      FLAT,
      buildFlatLog(0, 10, {
        ...WRONG_CLOCK,
        ...UNFINISHED,
        traits: { numbering: "counter", powerLoss: "logErased" },
      }),
    ],
    [
      -5,
      "a download from before a backward jump, under a phone that is ahead",
      {
        stamps: [...buildStamps(0, 10), ...buildStamps(-50, 3)],
        offset: 36_000,
      },
      buildFlatLog(-5, 13, { offset: DAY_SECONDS + 250 }),
    ],
    [5, "a full log", FLAT, buildFlatLog(5, 10)],
    [null, "a log with only newer records", FLAT, buildFlatLog(20, 10)],
    [
      null,
      "one different value",
      FLAT,
      buildFlatLog(5, 10, { temperatures: [501] }),
    ],
    [
      5,
      "a full log under a wrong phone",
      FLAT,
      buildFlatLog(5, 10, WRONG_CLOCK),
    ],
    [
      null,
      "the same while it is unfinished",
      FLAT,
      buildFlatLog(5, 10, { ...WRONG_CLOCK, ...UNFINISHED }),
    ],
    [
      0,
      "an unfinished log that keeps its numbering",
      FLAT,
      buildFlatLog(0, 15, { ...WRONG_CLOCK, ...UNFINISHED }),
    ],
    [5, "a shorter log of the same clock", FLAT, buildFlatLog(5, 7)],
    [
      null,
      "a shorter log of another clock",
      FLAT,
      buildFlatLog(5, 7, WRONG_CLOCK),
    ],
    [
      5,
      "the same without the time to repeat its records",
      FLAT,
      buildFlatLog(5, 7, { offset: 1000 }),
    ],
    [
      5,
      "the same with varied values",
      buildVariedLog(0, 10),
      buildVariedLog(5, 7, WRONG_CLOCK),
    ],
    [
      5,
      "the same with uneven steps",
      { stamps: UNEVEN.slice(0, 10) },
      { stamps: UNEVEN.slice(5), ...WRONG_CLOCK },
    ],
    [
      null,
      "a log that has lost its newest records",
      FLAT,
      buildFlatLog(0, 8, {
        reading: { sensorTime: T + 9000, phoneTime: T + 9000 },
      }),
    ],
    [
      null,
      "a clock that was set back by whole steps",
      FLAT,
      buildSetBackLog(23 * 600),
    ],
    [
      -3,
      "a backward step under an offset of no whole steps",
      FLAT,
      buildSetBackLog(7450),
    ],
    [
      -3,
      "a backward step under a phone that is behind",
      FLAT,
      buildSetBackLog(-7200),
    ],
    [
      5,
      "a deleted log of the same clock",
      { ...FLAT, ...DELETED },
      buildFlatLog(5, 10),
    ],
    [
      null,
      "a deleted log of a clock that was put right",
      { ...FLAT, ...DELETED },
      buildFlatLog(5, 10, { offset: 200 }),
    ],
    [
      null,
      "a deleted log of another clock",
      { ...FLAT, ...DELETED },
      buildFlatLog(5, 10, WRONG_CLOCK),
    ],
    [
      5,
      "the same after the app restarted the sensor",
      { ...FLAT, ...DELETED, reading: { precedesRestart: true } },
      buildFlatLog(5, 10, { offset: 500 }),
    ],
    [0, "one count from zero", buildCount(10, T), buildCount(15, T)],
    [
      null,
      "a second count from zero",
      buildCount(10, T),
      buildCount(15, T + DAY_SECONDS),
    ],
    [
      null,
      "a second count under a phone that is behind",
      buildCount(10, T),
      buildCount(15, T - DAY_SECONDS),
    ],
    [
      0,
      "a count that began before the first was read",
      buildCount(10, T),
      buildCount(15, T + 1000),
    ],
    [
      null,
      "the same once the first is deleted",
      buildCount(10, T, DELETED),
      buildCount(15, T + 1000),
    ],
    [
      0,
      "a count whose clock only stopped",
      buildCount(10, T),
      buildCount(15, T + DAY_SECONDS, { traits: { powerLoss: "clockStops" } }),
    ],
    [
      0,
      "a counter without an overlap",
      { ...FLAT, ...COUNTER },
      buildFlatLog(20, 10, { ...COUNTER, firstPosition: 20 }),
    ],
    [
      null,
      "a counter that the records contradict",
      { ...FLAT, ...COUNTER },
      buildFlatLog(20, 15, COUNTER),
    ],
    [
      null,
      "a counter that has gone back",
      { ...FLAT, ...COUNTER, firstPosition: 50 },
      buildFlatLog(20, 10, COUNTER),
    ],
    [
      null,
      "a changed counter under another clock",
      { ...FLAT, ...COUNTER },
      buildFlatLog(5, 10, { ...COUNTER, ...WRONG_CLOCK }),
    ],
    [
      null,
      "a counter that a restart resets",
      FLAT,
      buildFlatLog(20, 10, {
        firstPosition: 20,
        traits: { numbering: "counter", powerLoss: "logErased" },
      }),
    ],
    [
      null,
      "exact stamps that are 1 s apart",
      FLAT,
      { stamps: buildStamps(5, 10, T + 1) },
    ],
    [
      5,
      "computed stamps that are 10 s apart",
      { ...FLAT, ...TO_A_MINUTE },
      { stamps: buildStamps(5, 10, T - 10), ...TO_A_MINUTE },
    ],
    [
      null,
      "computed stamps that are 11 s apart",
      { ...FLAT, ...TO_A_MINUTE },
      { stamps: buildStamps(5, 10, T - 11), ...TO_A_MINUTE },
    ],
    [
      null,
      "one stamp that is earlier",
      FLAT,
      { stamps: buildStamps(5, 10).with(0, T + 2999) },
    ],
  ])(
    "the offset is %p for %s",
    async (expected, _description, earlier, later) => {
      expect(await alignByStamps(await storeLogPair(earlier, later))).toBe(
        expected,
      );
    },
  );
});

describe("by elapsed time", () => {
  const FIRST = buildAgedLog(0);
  const LONGER = { stamps: buildStamps(-19, 20, -100) };
  const WITHOUT_AGES = { reading: { precisionSeconds: 600 } };
  const buildUptimeLog = (count, seconds, fields = WITHOUT_AGES) =>
    buildAgedLog(seconds, { stamps: buildStamps(1, count, 0), ...fields });

  test.each([
    [
      3000,
      "a log whose latest reading is wrong",
      buildAgedLog(DAY_SECONDS, { earlierReadings: [buildReading(1, 0, T)] }),
      buildAgedLog(3000),
    ],
    [
      3000,
      "a log without ages whose earlier reading was closer to its newest record",
      buildAgedLog(500, {
        ...WITHOUT_AGES,
        earlierReadings: [buildReading(1, 0, T, WITHOUT_AGES.reading)],
      }),
      buildAgedLog(3400, WITHOUT_AGES),
    ],
    [3000, "a download 50 minutes later", FIRST, buildAgedLog(3000)],
    [3000, "a reading that is 4 s late", FIRST, buildAgedLog(3004)],
    [3000, "a reading that is 4 s early", FIRST, buildAgedLog(2996)],
    [3000, "a deleted log", buildAgedLog(0, DELETED), buildAgedLog(3000)],
    [-3000, "an older download", FIRST, buildAgedLog(-3000)],
    [null, "records between the stored ones", FIRST, buildAgedLog(3300)],
    [
      null,
      "one different value",
      FIRST,
      buildAgedLog(3000, { temperatures: [501] }),
    ],
    [
      null,
      "records from before a complete log",
      FIRST,
      buildAgedLog(3000, LONGER),
    ],
    [
      5400,
      "one record from before a complete log",
      FIRST,
      buildAgedLog(5400, LONGER),
    ],
    [
      3000,
      "records from before an unfinished log",
      buildAgedLog(0, UNFINISHED),
      buildAgedLog(3000, LONGER),
    ],
    [
      3000,
      "5.8 steps without ages",
      buildAgedLog(0, WITHOUT_AGES),
      buildAgedLog(3500, WITHOUT_AGES),
    ],
    [
      2400,
      "4.8 steps without ages",
      buildAgedLog(0, WITHOUT_AGES),
      buildAgedLog(2900, WITHOUT_AGES),
    ],
    [
      6000,
      "9.8 steps without ages, in a log that has gained ten records",
      buildAgedLog(0, WITHOUT_AGES),
      buildAgedLog(5900, { ...WITHOUT_AGES, ...LONGER }),
    ],
    [
      0,
      "a count since power-up",
      buildUptimeLog(10, 0),
      buildUptimeLog(15, 600),
    ],
    [
      600,
      "the same in a log that may be full",
      buildUptimeLog(10, 0),
      buildUptimeLog(15, 600, {
        reading: { precisionSeconds: 600, hasFailedCheck: true },
      }),
    ],
    [
      600,
      "a count whose stored positions are one step ahead of the sensor's",
      buildUptimeLog(10, 0, {
        reading: {
          precisionSeconds: 600,
          position: 6101,
          sensorPosition: 5501,
        },
      }),
      buildUptimeLog(15, 600),
    ],
    [
      null,
      "a count since another power-up",
      buildUptimeLog(10, 0),
      buildUptimeLog(15, 3000),
    ],
  ])(
    "the offset is %p for %s",
    async (expected, _description, earlier, later) => {
      expect(await alignByElapsedTime(await storeLogPair(earlier, later))).toBe(
        expected,
      );
    },
  );
});

describe("by values, under a phone that is a day ahead", () => {
  test.each([
    [1800, "seven shared values", range(10), range(3, 13)],
    [-1800, "an older download", range(3, 13), range(10)],
    [null, "six shared values", range(10), range(4, 14)],
    [
      null,
      "a cycle",
      range(30).map((index) => index % 3),
      range(30).map((index) => index % 3),
    ],
    [null, "a difference far from the end", range(100), range(100).with(0, 7)],
  ])(
    "the offset is %p for %s",
    async (expected, _description, earlier, later) => {
      const stamps = buildStamps(1 - earlier.length, earlier.length, -100);
      const pair = await storeLogPair(
        buildAgedLog(0, { stamps, temperatures: earlier }),
        buildAgedLog(DAY_SECONDS, { stamps, temperatures: later }),
      );
      expect(await alignByValues(pair)).toBe(expected);
    },
  );
});

describe("joining", () => {
  async function joinLogs(...descriptions) {
    const { sql, sensorId } = await storeLogs(...descriptions);
    while (await joinChangedLog(sql, sensorId));
    return readLogs(sql, sensorId);
  }

  test("moves the later log's readings and checkpoint to the earlier one's positions", async () => {
    expect(
      await joinLogs(buildFlatLog(0, 10), buildFlatLog(5, 10)),
    ).toMatchObject([
      {
        startPosition: 5,
        receivedRanges: [{ from: 0, to: 15 }],
        readings: [{ position: 10 }, { position: 15 }],
      },
    ]);
  });

  test("starts with the newest log when none is a restored copy", async () => {
    const { sql, sensorId } = await storeLogs(
      buildFlatLog(0, 10),
      buildFlatLog(50, 10),
    );
    await joinChangedLog(sql, sensorId);
    expect(await readLogs(sql, sensorId)).toMatchObject([
      { hasChanged: true },
      { hasChanged: false },
    ]);
  });

  test("moves the later log's landmarks", async () => {
    const [{ landmarks }] = await joinLogs(
      buildFlatLog(0, 10),
      buildFlatLog(5, 10, DELETED),
    );
    expect(landmarks.map(({ position }) => position)).toEqual(range(5, 15));
  });

  test.each([
    [
      1,
      "a log that bridges two others",
      [buildFlatLog(0, 10), buildFlatLog(15, 10), buildFlatLog(5, 30)],
    ],
    [
      2,
      "two overlapping logs and a newer one",
      [buildFlatLog(0, 10), buildFlatLog(5, 10), buildFlatLog(50, 10)],
    ],
    [
      2,
      "logs with different numberings",
      [buildFlatLog(0, 10), buildFlatLog(0, 15, COUNTER)],
    ],
    [
      2,
      "logs with different clocks",
      [
        buildFlatLog(0, 10),
        buildFlatLog(0, 15, { traits: { powerLoss: "clockStops" } }),
      ],
    ],
    [
      1,
      "logs that only their values connect",
      [
        buildAgedLog(0, { temperatures: range(10) }),
        buildAgedLog(DAY_SECONDS, { temperatures: range(2, 12) }),
      ],
    ],
  ])("leaves %p of %s", async (expectedCount, _description, descriptions) => {
    expect(await joinLogs(...descriptions)).toHaveLength(expectedCount);
  });
});

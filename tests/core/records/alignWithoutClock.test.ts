import { range } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import { alignByElapsedTime } from "@/service/log/identity/alignByElapsedTime";
import { alignByValues } from "@/service/log/identity/alignByValues";
import {
  buildAgedLog,
  DELETED,
  UNFINISHED,
} from "@/tests/support/core/logDescriptions";
import {
  buildReading,
  buildStamps,
  storeLogPair,
} from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;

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
    [
      3000,
      "a log without ages that a phone read a day too early",
      buildAgedLog(0, {
        ...WITHOUT_AGES,
        earlierReadings: [
          buildReading(1, 0, T - DAY_SECONDS, WITHOUT_AGES.reading),
        ],
      }),
      buildAgedLog(3100, WITHOUT_AGES),
    ],
    [
      3000,
      "a log that a phone once read ten minutes too early",
      buildAgedLog(0, { earlierReadings: [buildReading(1, 0, T - 600)] }),
      buildAgedLog(3000),
    ],
    [
      3000,
      "a log whose two latest readings are wrong",
      buildAgedLog(DAY_SECONDS, {
        earlierReadings: [
          buildReading(1, 0, T),
          buildReading(1, 0, T + DAY_SECONDS - 1),
        ],
      }),
      buildAgedLog(3000),
    ],
    [3000, "a download 50 minutes later", FIRST, buildAgedLog(3000)],
    [3000, "a reading that is 4 s late", FIRST, buildAgedLog(3004)],
    [3000, "a reading that is 4 s early", FIRST, buildAgedLog(2996)],
    [3000, "a deleted log", buildAgedLog(0, DELETED), buildAgedLog(3000)],
    [
      null,
      "a deleted log without ages",
      buildAgedLog(0, { ...WITHOUT_AGES, ...DELETED }),
      buildAgedLog(3000, WITHOUT_AGES),
    ],
    [
      -3000,
      "an older download without ages",
      buildAgedLog(0, WITHOUT_AGES),
      buildAgedLog(-2900, WITHOUT_AGES),
    ],
    [
      0,
      "a second request without ages, 10 s later",
      buildAgedLog(0, { ...WITHOUT_AGES, ...UNFINISHED }),
      buildAgedLog(10, WITHOUT_AGES),
    ],
    [
      null,
      "a new download under a phone that is behind",
      FIRST,
      buildAgedLog(-3000, { isNew: true }),
    ],
    [
      3000,
      "records from before a complete log, in a log of two downloads",
      FIRST,
      buildAgedLog(3000, {
        ...LONGER,
        earlierReadings: [buildReading(-5999, -6000, T + 3000)],
      }),
    ],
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
      "a count that is ahead of the phone",
      buildUptimeLog(10, 0, { ...WITHOUT_AGES, ...UNFINISHED }),
      buildUptimeLog(15, -3000),
    ],
    [
      600,
      "a count in a log that has just lost its oldest record",
      buildUptimeLog(10, 0, { ...WITHOUT_AGES, temperatures: range(10) }),
      buildUptimeLog(10, 600, { ...WITHOUT_AGES, temperatures: range(1, 11) }),
    ],
    [
      null,
      "a count in a log that has lost two records",
      buildUptimeLog(10, 0, { ...WITHOUT_AGES, temperatures: range(10) }),
      buildUptimeLog(10, 1200, { ...WITHOUT_AGES, temperatures: range(2, 12) }),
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
    [24_000, "forty new records", range(100), range(40, 140)],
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

import { range } from "d3-array";
import { RECORD_PAGE_SIZE } from "@/constants/history";
import { DAY_SECONDS } from "@/constants/time";
import { alignByElapsedTime } from "@/service/log/identity/alignByElapsedTime";
import { alignByValues } from "@/service/log/identity/alignByValues";
import { findCounterOffset } from "@/service/log/identity/clocklessAlignments";
import { buildAgedLog, UNFINISHED } from "@/tests/support/core/logDescriptions";
import {
  buildReading,
  buildStamps,
  storeLogPair,
} from "@/tests/support/core/storedLogs";
import { repeatValue } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

const STEP_SECONDS = 600;
const WITHOUT_AGES = { reading: { precisionSeconds: STEP_SECONDS } };

const alignLogs = async (earlier, later) =>
  alignByElapsedTime(await storeLogPair(earlier, later));
const buildAges = (count) => buildStamps(1 - count, count, -100);
const buildReadingAt = (seconds) => buildReading(1, 0, START_TIME + seconds);

describe("a log with ages", () => {
  test.each([
    [2990, null],
    [2995, 3000],
    [3005, 3000],
    [3010, null],
  ])(
    "that has gained five records in %p s has the offset %p",
    async (seconds, expected) => {
      expect(await alignLogs(buildAgedLog(0), buildAgedLog(seconds))).toBe(
        expected,
      );
    },
  );

  test("is aligned by its reading that is nearest to the stored log's", async () => {
    const earlierReadings = [
      -2 * DAY_SECONDS,
      -DAY_SECONDS,
      3000,
      DAY_SECONDS,
    ].map(buildReadingAt);
    const later = buildAgedLog(2 * DAY_SECONDS, { earlierReadings });
    expect(await alignLogs(buildAgedLog(0), later)).toBe(3000);
  });

  test("whose latest reading is wrong is aligned by the nearest one that disagrees with it", async () => {
    const earlierReadings = [-DAY_SECONDS, 0].map(buildReadingAt);
    const earlier = buildAgedLog(DAY_SECONDS, { earlierReadings });
    expect(await alignLogs(earlier, buildAgedLog(3000))).toBe(3000);
  });

  test("whose nearest reading is wrong is aligned by the next", async () => {
    const earlierReadings = [buildReadingAt(300)];
    const later = buildAgedLog(3000, { earlierReadings });
    expect(await alignLogs(buildAgedLog(0), later)).toBe(3000);
  });

  test("of two downloads is aligned by the newest record of the second", async () => {
    const earlierReadings = [buildReading(-2999, -3000, START_TIME)];
    const earlier = buildAgedLog(0, { earlierReadings });
    expect(await alignLogs(earlier, buildAgedLog(3600))).toBe(3600);
  });

  test("cannot have gained older records within one second", async () => {
    const later = buildAgedLog(0, { stamps: buildAges(20) });
    expect(await alignLogs(buildAgedLog(0), later)).toBeNull();
  });

  test.each([
    ["is aligned by its oldest record if it is unfinished", UNFINISHED, 3000],
    ["is another log if it is complete", {}, null],
  ])(
    "that lacks the newest stored record %s",
    async (_rule, fields, expected) => {
      const stamps = buildAges(10).toSpliced(4, 1);
      const later = buildAgedLog(3000, { stamps, ...fields });
      expect(await alignLogs(buildAgedLog(0), later)).toBe(expected);
    },
  );
});

describe("a log without ages", () => {
  const buildValuesLog = (seconds, firstValue) =>
    buildAgedLog(seconds, {
      ...WITHOUT_AGES,
      temperatures: range(firstValue, firstValue + 10),
    });

  test.each([
    [3, null],
    [4, 2400],
    [6, 3600],
    [7, null],
  ])(
    "that has gained %p records in the time of five has the offset %p",
    async (count, expected) => {
      expect(
        await alignLogs(buildValuesLog(0, 0), buildValuesLog(3000, count)),
      ).toBe(expected);
    },
  );

  test("can have the same records at a request that was made 10 s earlier", async () => {
    expect(await alignLogs(buildValuesLog(0, 0), buildValuesLog(-10, 0))).toBe(
      0,
    );
  });

  test("waits for its newest records while its few flat ones fit in several places", async () => {
    const later = buildAgedLog(3000, {
      stamps: buildAges(10).slice(0, 4),
      reading: buildReading(1, 0, START_TIME + 3000, WITHOUT_AGES.reading),
    });
    expect(await alignLogs(buildAgedLog(0, WITHOUT_AGES), later)).toBeNull();
  });

  test("takes its phase from the reading that came soonest after a record, in both logs", async () => {
    const buildTwiceReadLog = (seconds, lowestSeconds) =>
      buildAgedLog(seconds, {
        ...WITHOUT_AGES,
        earlierReadings: [
          buildReading(-11_999, -12_000, START_TIME + lowestSeconds),
        ],
      });
    expect(
      await alignLogs(buildTwiceReadLog(500, 0), buildTwiceReadLog(3700, 3200)),
    ).toBe(3000);
  });

  test("of several segments is compared at the end of its last, and bounded by the start of its first", async () => {
    const earlier = buildAgedLog(0, {
      ...WITHOUT_AGES,
      stamps: buildAges(3 * RECORD_PAGE_SIZE + 10),
    });
    const later = buildAgedLog(3000, {
      ...WITHOUT_AGES,
      stamps: buildAges(40),
    });
    expect(await alignLogs(earlier, later)).toBe(3000);
  });

  test("is compared where it overlaps, however far earlier joins have moved its positions", async () => {
    const origin = 9_000_000;
    const later = buildAgedLog(3000 - origin, {
      stamps: buildAges(10).map((age) => origin + age),
      reading: { ...WITHOUT_AGES.reading, sensorPosition: 1 },
    });
    expect(await alignLogs(buildAgedLog(0, WITHOUT_AGES), later)).toBe(
      3000 - origin,
    );
  });

  test("cannot lose its newest record within one second, in either order of comparison", async () => {
    const { earlier, later } = await storeLogPair(
      buildValuesLog(0, 1),
      buildValuesLog(0, 0),
    );
    expect([
      await alignByElapsedTime({ earlier, later }),
      await alignByElapsedTime({ earlier: later, later: earlier }),
    ]).toEqual([null, null]);
  });

  test.each([
    [4900, 5400],
    [4700, null],
  ])(
    "that is ten records longer after %p s has the offset %p, allowing for its phase and one lost record",
    async (seconds, expected) => {
      expect(
        await alignLogs(
          buildAgedLog(0, WITHOUT_AGES),
          buildAgedLog(seconds, { ...WITHOUT_AGES, stamps: buildAges(20) }),
        ),
      ).toBe(expected);
    },
  );
});

describe("two downloads that are over a page of records apart", () => {
  const NEW_COUNT = RECORD_PAGE_SIZE + 100;
  const ELAPSED_SECONDS = NEW_COUNT * STEP_SECONDS;
  const stamps = buildAges(NEW_COUNT + 5);
  const SHORT = buildAgedLog(0, WITHOUT_AGES);
  const LONG = buildAgedLog(ELAPSED_SECONDS, { ...WITHOUT_AGES, stamps });

  test.each([
    ["older", SHORT, LONG, ELAPSED_SECONDS],
    ["newer", LONG, SHORT, -ELAPSED_SECONDS],
  ])(
    "are compared where they overlap when the %s one was stored first",
    async (_age, earlier, later, expected) => {
      expect(await alignLogs(earlier, later)).toBe(expected);
    },
  );

  test("are aligned although the ages have drifted by 200 s", async () => {
    const later = buildAgedLog(ELAPSED_SECONDS + 200, { stamps });
    expect(await alignLogs(buildAgedLog(0), later)).toBe(ELAPSED_SECONDS);
  });
});

describe("a log that counts from power-up", () => {
  const buildUptimeLog = (indexes, reading = {}) =>
    buildAgedLog(0, {
      stamps: indexes.map((index) => index * STEP_SECONDS),
      reading: { ...WITHOUT_AGES.reading, ...reading },
    });
  const STORED = buildUptimeLog(range(1, 11));

  test("with only newer records is not moved onto an equal stored one", async () => {
    expect(await alignLogs(STORED, buildUptimeLog(range(11, 16)))).toBeNull();
  });

  test("is aligned by its count although it lost the records around the stored end", async () => {
    expect(await alignLogs(STORED, buildUptimeLog([1, 2, 3, 14, 15]))).toBe(0);
  });

  test("whose 16-bit count has wrapped is aligned by the elapsed time", async () => {
    const wrapSeconds = 2 ** 16 * STEP_SECONDS;
    const earlier = buildUptimeLog(range(2 ** 16 - 10, 2 ** 16));
    const later = {
      ...buildUptimeLog(range(-5, 5)),
      offset: START_TIME + wrapSeconds - 100,
    };
    expect(await alignLogs(earlier, later)).toBe(wrapSeconds);
  });

  test("has no usable count if the stored log may have been full", async () => {
    const pair = await storeLogPair(
      buildUptimeLog(range(1, 11), { hasFailedCheck: true }),
      buildUptimeLog(range(1, 16)),
    );
    expect(findCounterOffset(pair)).toBeNull();
  });
});

describe("a search by values", () => {
  test.each([
    [
      "looks past the many records that equal only the newest stored one",
      range(10),
      repeatValue([0, 9], 40).flat(),
    ],
    [
      "tries each place at which a flat end fits",
      [...range(10), ...repeatValue(500, 70)],
      repeatValue(500, 5),
    ],
  ])("%s", async (_rule, storedValues, newValues) => {
    const [earlier, later] = [
      storedValues,
      [...storedValues, ...newValues],
    ].map((temperatures) =>
      buildAgedLog(0, { stamps: buildAges(temperatures.length), temperatures }),
    );
    expect(await alignByValues(await storeLogPair(earlier, later))).toBe(
      newValues.length * STEP_SECONDS,
    );
  });

  test("covers positions that count from power-up", async () => {
    const stamps = buildStamps(1, 10, 0);
    const pair = await storeLogPair(
      buildAgedLog(0, { stamps, temperatures: range(10) }),
      buildAgedLog(DAY_SECONDS, { stamps, temperatures: range(3, 13) }),
    );
    expect(await alignByValues(pair)).toBe(3 * STEP_SECONDS);
  });
});

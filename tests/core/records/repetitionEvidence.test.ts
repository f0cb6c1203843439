import { range } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import { alignByStamps } from "@/service/log/identity/alignByStamps";
import { compareOverlap } from "@/service/log/identity/compareOverlap";
import { countEvidenceBits } from "@/service/log/identity/countEvidenceBits";
import { boundBackwardJump } from "@/service/log/identity/followClock";
import { rateAlignment, SUPPORT } from "@/service/log/identity/rateAlignment";
import {
  hasRestartedSince,
  isSameClockRun,
  wasErased,
  wasVisiblySetBack,
} from "@/service/log/identity/signsOfRepetition";
import { COUNT_FROM_ZERO } from "@/tests/support/core/datedRuns";
import {
  buildCount,
  buildFlatLog,
  buildVariedLog,
  DELETED,
  UNFINISHED,
  WRONG_CLOCK,
} from "@/tests/support/core/logDescriptions";
import {
  buildReading,
  buildStamps,
  storeLogPair,
  storeLogs,
} from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;
const FLAT = buildFlatLog(0, 10);
/** Its clock was set back after the last record, which leaves the records' offset between -500 and 100 s. */
const SET_BEFORE_READING = {
  ...FLAT,
  reading: { sensorTime: T + 2000, phoneTime: T + 5500 },
};
const TWO_COUNTS = [...COUNT_FROM_ZERO, ...COUNT_FROM_ZERO];

/** Matches the last record of `FLAT` with the later log's at `position`. */
const matchLastRecord = (position) => ({
  inEarlier: { sensorTime: T + 5400, position: 9 },
  inLater: { sensorTime: T + 5400, position },
});

test.each([
  [
    "a pause before the stored reading is no backward jump that the next download must show",
    { ...FLAT, reading: { sensorTime: T + 20_000, phoneTime: T + 20_000 } },
    buildFlatLog(5, 10, { offset: 30_000 }),
    5,
  ],
  [
    "a gap in the next download can hide the backward jump that a reading showed",
    SET_BEFORE_READING,
    { stamps: [...buildStamps(5, 5), ...buildStamps(22, 5)] },
    5,
  ],
  [
    "an unfinished download need not show a known restart yet",
    { stamps: TWO_COUNTS.slice(0, 8), offset: T },
    { stamps: COUNT_FROM_ZERO, reading: buildReading(10, 3100, T) },
    0,
  ],
  [
    "the step between two equally long counts does not identify them",
    { stamps: TWO_COUNTS, offset: T },
    { stamps: TWO_COUNTS, offset: T + DAY_SECONDS },
    5,
  ],
  [
    "the step from a set clock to a count identifies it under any phone",
    { stamps: [...buildStamps(0, 5), ...COUNT_FROM_ZERO], offset: T + 9000 },
    {
      stamps: [...buildStamps(0, 5), ...COUNT_FROM_ZERO],
      offset: T + DAY_SECONDS,
    },
    0,
  ],
  [
    "a count that began after the stored reading is new, also if a power loss erases the log",
    buildCount(10, T),
    buildCount(15, T + DAY_SECONDS, { traits: { powerLoss: "logErased" } }),
    null,
  ],
  [
    "a restart that the app has yet to cause explains no new offset of a deleted log",
    { ...FLAT, ...DELETED },
    buildFlatLog(5, 10, { offset: 500, reading: { precedesRestart: true } }),
    null,
  ],
  [
    "a finished download cannot end before the stored log",
    buildVariedLog(0, 15),
    buildVariedLog(0, 10, { isNew: true }),
    null,
  ],
  [
    "an interrupted download can end before a log that was restored since",
    buildVariedLog(0, 15),
    buildVariedLog(0, 10, { isNew: true, ...UNFINISHED }),
    0,
  ],
])("%s", async (_rule, earlier, later, expectedOffset) => {
  expect(await alignByStamps(await storeLogPair(earlier, later))).toBe(
    expectedOffset,
  );
});

test("a missing record does not make the steps of an overlap distinctive", async () => {
  const pair = await storeLogPair(FLAT, buildFlatLog(5, 10, WRONG_CLOCK));
  const overlap = await compareOverlap(pair, { offset: 5, position: 9 });
  expect(await rateAlignment(pair, 5, overlap.toSpliced(2, 1))).toBe(
    SUPPORT.plausible,
  );
});

test.each([
  ["steps that differ by a second do not end them", [1, 2, 3, 4], 6],
  ["a return to the first value is no cycle", [1, 2, 3, 4, 1], 8],
])("in values that are evidence, %s", (_rule, temperatures, expectedBits) => {
  const positions = [0, 600, 1201, 1800, 2400];
  const overlap = temperatures.map((temperature, index) => ({
    position: positions[index],
    temperature,
    humidity: null,
  }));
  expect(countEvidenceBits(overlap)).toBe(expectedBits);
});

test("varied temperatures are evidence beside a flat humidity", () => {
  const overlap = range(4).map((position) => ({
    position,
    temperature: position,
    humidity: 5000,
  }));
  expect(countEvidenceBits(overlap)).toBe(6);
});

describe.each(["earlier", "later"])(
  "if the %s log leaves a record's offset between -500 and 100 s",
  (side) => {
    test.each([
      [-510, false],
      [-500, true],
      [100, true],
      [110, false],
    ])(
      "an offset of %p s belongs to the same run of the clock: %p",
      async (offset, expected) => {
        const other = { ...FLAT, offset };
        const pair = await (side === "earlier"
          ? storeLogPair(SET_BEFORE_READING, other)
          : storeLogPair(other, SET_BEFORE_READING));
        expect(isSameClockRun(pair, matchLastRecord(9))).toBe(expected);
      },
    );
  },
);

test("a reading before a record does not show when that record's count still ran", async () => {
  const earlierReadings = [buildReading(1, 700, T + 2 * DAY_SECONDS)];
  const pair = await storeLogPair(
    buildCount(10, T, { earlierReadings }),
    buildCount(10, T + DAY_SECONDS),
  );
  const record = { position: 1, sensorTime: 1200 };
  expect(hasRestartedSince(pair, { inEarlier: record, inLater: record })).toBe(
    true,
  );
});

test.each([
  [10, false],
  [9, true],
])(
  "after downloads of 0, 10 and 5 new records, a log that was last read with %p was erased: %p",
  async (count, expected) => {
    const pair = await storeLogPair(
      buildFlatLog(0, 15, {
        earlierReadings: [buildReading(0, T - 100), buildReading(10, T + 5500)],
        reading: { sensorPosition: 5 },
      }),
      buildFlatLog(10, count, { earlierReadings: [buildReading(6, T + 9100)] }),
    );
    expect(wasErased(pair, 10)).toBe(expected);
  },
);

describe("an offset that has grown by whole steps", () => {
  const AFTER_BACKWARD_STEP = {
    stamps: [...buildStamps(20, 3), ...buildStamps(0, 15)],
    ...WRONG_CLOCK,
  };

  test.each([
    ["shows a setting after any backward step", FLAT, true],
    [
      "shows none if it is known to no less than a step",
      SET_BEFORE_READING,
      false,
    ],
  ])("%s", async (_rule, earlier, expected) => {
    const pair = await storeLogPair(earlier, AFTER_BACKWARD_STEP);
    expect(wasVisiblySetBack(pair, matchLastRecord(12))).toBe(expected);
  });

  test("shows none if the log was shorter only before the stored one was read", async () => {
    const earlierReadings = [buildReading(2, T + 3700, 7200)];
    const pair = await storeLogPair(
      FLAT,
      buildFlatLog(5, 10, { ...WRONG_CLOCK, earlierReadings }),
    );
    pair.later.log.readings[0].sequence = -1;
    expect(wasVisiblySetBack(pair, matchLastRecord(4))).toBe(false);
  });
});

test.each([
  [
    "a new interval hides none",
    { stamps: [...FLAT.stamps, ...range(T + 7500, T + 15_000, 1800)] },
    { min: Infinity, max: Infinity },
  ],
  [
    "an earlier corrupt stamp hides none",
    { stamps: FLAT.stamps.with(2, 4e9) },
    { min: Infinity, max: Infinity },
  ],
  [
    "a short step may be one",
    { stamps: [...FLAT.stamps, ...buildStamps(10, 5, T - 500)] },
    { min: 1, max: Infinity },
  ],
  ["the reading can show one", SET_BEFORE_READING, { min: 1, max: 1 }],
])(
  "in the search for a backward jump after the tenth record, %s",
  async (_rule, description, expected) => {
    const { logs } = await storeLogs(description);
    expect(boundBackwardJump(logs[0], matchLastRecord(9).inEarlier)).toEqual(
      expected,
    );
  },
);

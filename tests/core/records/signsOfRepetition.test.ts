import { DAY_SECONDS } from "@/constants/time";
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
  COUNTER,
} from "@/tests/support/core/logDescriptions";
import {
  buildReading,
  buildStamps,
  storeLogPair,
} from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;
const FLAT = buildFlatLog(0, 10);

function matchRecord(sensorTime, earlierPosition, laterPosition) {
  return {
    inEarlier: { sensorTime, position: earlierPosition },
    inLater: { sensorTime, position: laterPosition },
  };
}

test.each([
  [-6, false],
  [-5, true],
  [5, true],
  [6, false],
])(
  "offsets that differ by %p s belong to one run of the clock: %p",
  async (seconds, expected) => {
    const pair = await storeLogPair(
      { ...FLAT, offset: 1000 },
      buildFlatLog(5, 10, { offset: 1000 + seconds }),
    );
    expect(isSameClockRun(pair, matchRecord(T + 5400, 9, 4))).toBe(expected);
  },
);

describe("of two counts from zero, one", () => {
  const buildCountThenSet = (firstIndex) => ({
    stamps: [...COUNT_FROM_ZERO, ...buildStamps(firstIndex, 5)],
  });

  test.each([
    [
      "is new if it began when the other was read",
      buildCount(10, T),
      buildCount(10, T + 6100),
      true,
    ],
    [
      "is not new if it began a second before that",
      buildCount(10, T),
      buildCount(10, T + 6099),
      false,
    ],
    [
      "is new also if a wrong phone stored it first",
      buildCount(10, T + 6100),
      buildCount(10, T),
      true,
    ],
    [
      "is not new if it began between two readings of the other",
      buildCount(10, T, { earlierReadings: [buildReading(5, 3100, T)] }),
      buildCount(10, T + 5000),
      false,
    ],
    [
      "is new although its clock has been set since",
      buildCount(10, T),
      buildCountThenSet(200),
      true,
    ],
    [
      "is new although the other's clock had been set",
      buildCountThenSet(0),
      buildCount(10, T + DAY_SECONDS),
      true,
    ],
    [
      "is not new if the clock was set at both readings",
      buildCountThenSet(0),
      buildCountThenSet(200),
      false,
    ],
  ])("%s", async (_rule, earlier, later, expected) => {
    expect(
      hasRestartedSince(
        await storeLogPair(earlier, later),
        matchRecord(1200, 1, 1),
      ),
    ).toBe(expected);
  });
});

test.each([
  [true, "starts later and is shorter", 5, { stamps: buildStamps(5, 9) }],
  [false, "starts later and is as long", 5, { stamps: buildStamps(5, 10) }],
  [
    false,
    "has no known start",
    5,
    { stamps: buildStamps(5, 9), startPosition: null },
  ],
  [false, "starts at the same record", 0, { stamps: buildStamps(0, 9) }],
  [true, "starts earlier and is longer", -5, { stamps: buildStamps(-5, 11) }],
])(
  "an erasure is %p when, after ten records, the log %s",
  async (expected, _description, offset, later) => {
    expect(
      wasErased(
        await storeLogPair({ stamps: buildStamps(0, 10) }, later),
        offset,
      ),
    ).toBe(expected);
  },
);

test("a log was erased if it holds fewer records than the sensor once stated", async () => {
  const pair = await storeLogPair(
    { ...FLAT, reading: { sensorPosition: 20 } },
    buildFlatLog(5, 15),
  );
  expect(wasErased(pair, 5)).toBe(true);
});

test.each([
  [9, true],
  [10, false],
])(
  "after ten records with a counter, a log of %p later ones was erased: %p",
  async (count, expected) => {
    const pair = await storeLogPair(
      { ...FLAT, ...COUNTER, firstPosition: 100 },
      buildFlatLog(5, count, { ...COUNTER, firstPosition: 105 }),
    );
    expect(wasErased(pair, 0)).toBe(expected);
  },
);

test.each([
  [14_050, true],
  [7200, true],
  [7450, false],
  [0, false],
  [-7200, false],
])(
  "after a backward jump of 14,050 s, an offset of %p s shows a clock that was set back: %p",
  async (offset, expected) => {
    const pair = await storeLogPair(FLAT, {
      stamps: [...buildStamps(20, 3, T + 250), ...buildStamps(0, 7)],
      offset,
    });
    expect(wasVisiblySetBack(pair, matchRecord(T + 3600, 6, 9))).toBe(expected);
  },
);

test("a backward jump that both logs hold does not explain a new offset", async () => {
  const stamps = [...buildStamps(20, 3, T + 250), ...buildStamps(0, 7)];
  const pair = await storeLogPair({ stamps }, { stamps, offset: 14_050 });
  expect(wasVisiblySetBack(pair, matchRecord(T + 3600, 9, 9))).toBe(false);
});

test.each([
  [9, DAY_SECONDS, true],
  [9, DAY_SECONDS + 600, false],
  [10, DAY_SECONDS, false],
])(
  "after ten records, a reading at position %p with an offset of %p s shows a clock that was set back: %p",
  async (position, offset, expected) => {
    const reading = buildReading(
      position - 5,
      T + position * 600 - 500,
      offset,
    );
    const pair = await storeLogPair(
      FLAT,
      buildFlatLog(5, 10, { offset, earlierReadings: [reading] }),
    );
    expect(wasVisiblySetBack(pair, matchRecord(T + 5400, 9, 4))).toBe(expected);
  },
);

import { HOUR_SECONDS } from "@/constants/time";
import {
  computeDriftAllowance,
  computeUncorrectedError,
  doOffsetsAgree,
  hasClockStopped,
  isClockSet,
  isPrecise,
  isWithinToleranceAt,
} from "@/service/dating/clockRules";
import { smoothShift } from "@/service/dating/smoothShift";
import { buildReading } from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;

test.each([
  [1_262_303_999, false],
  [1_262_304_000, true],
])("a clock that reads %p has been set: %p", (sensorTime, expected) => {
  expect(isClockSet(sensorTime)).toBe(expected);
});

test.each([
  [5, true],
  [6, false],
])(
  "a reading that is known to %p s is precise: %p",
  (precisionSeconds, expected) => {
    expect(isPrecise({ precisionSeconds })).toBe(expected);
  },
);

test("an unusually precise reading does not widen the tolerance", () => {
  expect(isWithinToleranceAt({ precisionSeconds: 1 }, 301)).toBe(false);
});

test.each([
  [3299, true],
  [3300, false],
  [3900, false],
  [3901, true],
  [2.5 * HOUR_SECONDS, false],
  [4.5 * HOUR_SECONDS, true],
  [9.5 * HOUR_SECONDS, false],
])(
  "a stopping clock that is %p s behind has stopped: %p",
  (lagSeconds, expected) => {
    expect(hasClockStopped("clockStops", T, lagSeconds)).toBe(expected);
  },
);

test("the coarser reading also counts when it is the second", () => {
  const coarse = buildReading(0, T, 0, { precisionSeconds: 60 });
  expect(computeDriftAllowance(buildReading(0, T), coarse)).toBe(60);
});

test("drift is allowed for the time that both clocks have run, and for the coarser reading", () => {
  const later = buildReading(0, T + 100_000, 900_000, { precisionSeconds: 60 });
  expect(computeDriftAllowance(later, buildReading(0, T))).toBe(70);
});

test.each([
  [305, true],
  [306, false],
  [-306, false],
])("two offsets that differ by %p s agree: %p", (seconds, expected) => {
  expect(
    doOffsetsAgree(
      buildReading(0, T, 1000),
      buildReading(0, T, 1000 + seconds),
    ),
  ).toBe(expected);
});

test.each([
  [800, 1100],
  [1100, 800],
  [1200, 900],
  [900, 1200],
])(
  "the offsets %p and %p, under a shift of 1000, leave an error of 200 s",
  (startOffset, endOffset) => {
    expect(
      computeUncorrectedError({
        start: { offset: startOffset, shift: 1000 },
        end: { offset: endOffset, shift: 1000 },
      }),
    ).toBe(200);
  },
);

describe("after a shift of 1000 s", () => {
  const buildShiftedReading = (seconds, offset, precisionSeconds) =>
    buildReading(0, T + seconds, offset, {
      offset,
      shift: offset,
      precisionSeconds,
    });

  test.each([
    ["a later offset within the reading error is ignored", 600, 1005, 5, 1000],
    [
      "an earlier offset within the reading error is ignored",
      600,
      995,
      5,
      1000,
    ],
    ["a change that is no drift applies at once", 4, 1200, 5, 1200],
    ["the drift of a slow clock is followed", 1e6, 1050, 5, 1050],
    ["the drift of a fast clock is followed", 1e6, 950, 5, 950],
    ["an error of up to half the tolerance is ignored", 1e6, 900, 150, 1000],
    [
      "a coarser reading lowers the shift by at most the drift",
      1e6,
      850,
      151,
      900,
    ],
    ["a coarser reading does not raise the shift", 1e6, 1100, 151, 1000],
  ])("%s", (_rule, elapsedSeconds, offset, precisionSeconds, expected) => {
    expect(
      smoothShift(
        buildShiftedReading(0, 1000, precisionSeconds),
        buildShiftedReading(elapsedSeconds, offset, precisionSeconds),
      ),
    ).toBe(expected);
  });
});

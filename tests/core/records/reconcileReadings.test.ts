import {
  buildWidestExplanation,
  reconcileReadings,
} from "@/service/dating/reconcileReadings";
import { buildJump } from "@/tests/support/core/datedRuns";
import { buildReading } from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

function buildTimelineReading(index, seconds, offset) {
  const shift = Math.abs(offset) <= 300 ? 0 : offset;
  return buildReading(index, START_TIME + seconds, offset, {
    index,
    offset,
    shift,
  });
}

function reconcileJumps(
  jumps,
  endOffset,
  { startOffset = 0, elapsedSeconds = 10_000 } = {},
) {
  return reconcileReadings(
    [null, ...jumps].map((jump) => ({ jump })),
    buildTimelineReading(0, 0, startOffset),
    buildTimelineReading(jumps.length, elapsedSeconds, endOffset),
  );
}

test.each([
  [0, 300, "agree"],
  [0, 301, "contradict"],
  [200, 400, "contradict"],
  [400, 200, "contradict"],
  [1000, 1300, "agree"],
])(
  "without a jump, the offsets %p and %p %s",
  (startOffset, endOffset, expected) => {
    expect(reconcileJumps([null], endOffset, { startOffset }).result).toBe(
      expected,
    );
  },
);

test.each([
  [1005, "agree"],
  [1006, "contradict"],
])(
  "after ten million seconds, offsets that differ by %p s %s",
  (offset, expected) => {
    expect(reconcileJumps([null], offset, { elapsedSeconds: 1e7 }).result).toBe(
      expected,
    );
  },
);

test.each([
  ["set", "agree", 0],
  ["restart", "agree", 0],
  ["gap", "agree", 0],
  ["shortStep", "agree", 0],
  ["reboot", "agree", 0],
  ["oddStep", "unproven", 1000],
  ["newInterval", "contradict", 1000],
  ["missing", "contradict", 1000],
])(
  "a jump of the kind %s that equals the change of offset gives %p, with %p s unexplained",
  (kind, result, unexplainedSeconds) => {
    expect(reconcileJumps([buildJump(kind, 1000)], 1000)).toMatchObject({
      result,
      unexplainedSeconds,
    });
  },
);

test("a certain jump contradicts an unchanged offset", () => {
  expect(reconcileJumps([buildJump("set", 1000)], 0)).toMatchObject({
    result: "contradict",
    unexplainedSeconds: -1000,
  });
});

test("a restart explains any lost time, and so checks neither reading", () => {
  expect(
    reconcileJumps([buildJump("restart", 1000, Infinity)], 50_000),
  ).toMatchObject({ result: "unchecked", unexplainedSeconds: 0 });
});

test("an odd step does not reduce a contradiction", () => {
  const jumps = [buildJump("gap", -1000), buildJump("oddStep", -4000)];
  expect(reconcileJumps(jumps, -3000).unexplainedSeconds).toBe(-2000);
});

test.each([
  [
    "a narrow setting that adds up is the only explanation",
    [buildJump("set", 1000), buildJump("shortStep", 200)],
    1000,
    [[1000, 0]],
  ],
  [
    "a wide setting leaves room for another change",
    [buildJump("set", 1000, 1400), buildJump("shortStep", 200)],
    1300,
    [
      [1000, 0],
      [1000, 200],
    ],
  ],
  [
    "a forward step and a short step may cancel",
    [buildJump("gap", -500), buildJump("shortStep", 500)],
    0,
    [
      [0, 0],
      [-500, 500],
    ],
  ],
  [
    "a change at a new interval may cancel a forward step, whatever records are missing",
    [
      buildJump("gap", -1000),
      buildJump("newInterval", 1000),
      buildJump("missing", -5000),
    ],
    0,
    [
      [0, 0, 0],
      [-1000, 1000, 0],
    ],
  ],
  [
    "a change at a new interval may cancel a short step",
    [buildJump("shortStep", 1000), buildJump("newInterval", -1000)],
    0,
    [
      [0, 0],
      [1000, -1000],
    ],
  ],
  [
    "a new interval is no change without such a step",
    [buildJump("reboot", 1000), buildJump("newInterval", -1000)],
    0,
    [[0, 0]],
  ],
])("%s", (_rule, jumps, offset, expectedChanges) => {
  const { explanations } = reconcileJumps(jumps, offset);
  expect(explanations.map((changes) => changes.map(({ min }) => min))).toEqual(
    expectedChanges,
  );
});

test.each([
  [null, 0, 0],
  [buildJump("set", 100, 200), 100, Infinity],
  [buildJump("gap", -700, -100), -700, Infinity],
  [buildJump("shortStep", 100, 200), 0, Infinity],
])(
  "beside a restart, the jump %j may have changed the offset by %p to %p s",
  (jump, min, max) => {
    expect(buildWidestExplanation([{ jump }])).toEqual([{ min, max }]);
  },
);

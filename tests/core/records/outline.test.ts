import {
  buildOutline,
  getLastStamp,
  isOddStep,
  listStamps,
} from "@/service/dating/outline";
import { listSteps } from "@/service/dating/usualSteps";
import { buildStamps } from "@/tests/support/core/storedLogs";
import { repeatValue } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;

test.each([
  [900, 600, NaN, false],
  [901, 600, NaN, true],
  [300, NaN, 600, false],
  [299, NaN, 600, true],
  [1, 1, 1, false],
  [0, 0, 0, true],
])(
  "a step of %p s between steps of %p and %p s is odd: %p",
  (step, previousStep, nextStep, expected) => {
    expect(isOddStep(step, previousStep, nextStep)).toBe(expected);
  },
);

test.each([
  ["one record", [T], [0]],
  ["regular steps", buildStamps(0, 10), [0, 1, 2, 7, 8, 9]],
  [
    "a gap",
    [...buildStamps(0, 7), ...buildStamps(20, 7)],
    [0, 1, 2, 5, 6, 7, 8, 11, 12, 13],
  ],
  ["one stamp throughout", repeatValue(T, 7), [0, 1, 2, 3, 4, 5, 6]],
])(
  "the outline of a segment with %s keeps the records that dating needs",
  (_description, stamps, indexes) => {
    expect(buildOutline(stamps)).toEqual(
      indexes.map((index) => [index, stamps[index] - T]),
    );
  },
);

test.each([
  ["index", 10, "neighbor"],
  ["index", 11, "hole"],
  ["seconds", 11, "neighbor"],
])(
  "numbered by %s, a segment at position %p follows position 9 as %s",
  (numbering, firstPosition, follows) => {
    const segment = { numbering, firstStamp: T, outline: [[0, 0]] };
    const stamps = listStamps([
      { ...segment, firstPosition: 0, lastPosition: 9 },
      { ...segment, firstPosition },
    ]);
    expect(stamps[1].follows).toBe(follows);
  },
);

test("a segment's last stamp is that of its outline's last entry", () => {
  const outline = buildOutline(buildStamps(0, 10));
  expect(getLastStamp({ firstStamp: T, outline })).toBe(T + 5400);
});

test("a step next to the regular steps that an outline leaves out is not odd", () => {
  const stamps = listStamps([
    {
      numbering: "index",
      firstPosition: 0,
      firstStamp: T,
      outline: buildOutline([...buildStamps(0, 7), ...buildStamps(20, 7)]),
    },
  ]);
  expect(listSteps(stamps).filter(({ isOdd }) => isOdd)).toEqual([
    { position: 7, seconds: 8400, isOdd: true },
  ]);
});

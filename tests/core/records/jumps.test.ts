import { cumsum } from "d3-array";
import { MAX_STEP_SECONDS } from "@/constants/history";
import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { buildTimeline } from "@/service/dating/buildTimeline";
import { findJump, LOG_STRIDE } from "@/service/dating/findJump";
import { buildOutline, listStamps } from "@/service/dating/outline";
import { createUsualStepLookup } from "@/service/dating/usualSteps";
import {
  buildReading,
  buildStamps,
  convertToStamps,
} from "@/tests/support/core/storedLogs";
import { repeatValue } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";
import { computeAtOnce } from "@/utils/async/pausable";

const T = START_TIME;
const TEN_MINUTES = { min: 600, max: 600 };
const ANY_STEP = { min: 0, max: MAX_STEP_SECONDS };
const REGULAR = { ...TEN_MINUTES, afterChange: TEN_MINUTES };
const NEAR_END = { ...TEN_MINUTES, afterChange: { min: 0, max: 4200 } };
const CHANGED = {
  min: 600,
  max: 1800,
  hasChanged: true,
  afterChange: { min: 600, max: 2400 },
};
const UNKNOWN = { min: 0, max: 0, afterChange: ANY_STEP };

const buildRecordPoint = (position, sensorTime) => ({
  position,
  sensorTime,
  reading: null,
});
const buildReadingPoint = (position, sensorTime, reading = {}) => ({
  position: position - 0.5,
  sensorTime,
  reading,
});
const buildJump = (kind, min, max = min) => ({ kind, min, max });

describe("the jump after a record", () => {
  test.each([
    [1, 900, null],
    [1, 901, buildJump("gap", -301)],
    [1, 299, buildJump("shortStep", 301)],
    [1, 0, buildJump("set", 600)],
    [1, -1000, buildJump("set", 1600)],
    [2, 1200, null],
    [3, 1800, buildJump("missing", 0)],
    [3, 9000, buildJump("missing", -7200)],
    [3, 600, buildJump("shortStep", 1200)],
    [LOG_STRIDE, -5000, buildJump("hole", 0)],
    [LOG_STRIDE, 100 - T, buildJump("restart", 0, Infinity)],
  ])(
    "to one %p positions and %p s later is %j",
    (distance, seconds, expected) => {
      expect(
        findJump(
          buildRecordPoint(0, T),
          buildRecordPoint(distance, T + seconds),
          REGULAR,
          "clockStops",
        ),
      ).toEqual(expected);
    },
  );

  test.each([
    [-11, buildJump("set", 11, 611)],
    [-10, null],
    [900, null],
    [901, buildJump("gap", -901, -301)],
  ])("to a reading %p s later is %j", (seconds, expected) => {
    expect(
      findJump(
        buildRecordPoint(0, T),
        buildReadingPoint(1, T + seconds),
        REGULAR,
        "clockRestarts",
      ),
    ).toEqual(expected);
  });

  test.each([
    [1200, CHANGED, buildJump("newInterval", -600, 600)],
    [2400, CHANGED, buildJump("newInterval", -1800, -600)],
    [3000, CHANGED, buildJump("gap", -2400, -1200)],
    [3000, NEAR_END, buildJump("oddStep", -2400)],
  ])(
    "to the next %p s later, with the usual step %j, is %j",
    (seconds, usualStep, expected) => {
      expect(
        findJump(
          buildRecordPoint(0, T),
          buildRecordPoint(1, T + seconds),
          usualStep,
          "clockRestarts",
        ),
      ).toEqual(expected);
    },
  );

  test.each([
    [T, 100, "clockRestarts", buildJump("restart", T, Infinity)],
    [T, 100, "clockStops", buildJump("restart", T, T + 500)],
    [T, 5000, "clockRestarts", buildJump("restart", T - 4400, Infinity)],
    [100, 600, "clockRestarts", buildJump("restart", 100, Infinity)],
    [5, 600, "clockRestarts", null],
    [1200, T, "clockRestarts", buildJump("set", 1800 - T)],
  ])(
    "stamped %p to the next stamped %p, with %s, is %j",
    (stamp, nextStamp, powerLoss, expected) => {
      expect(
        findJump(
          buildRecordPoint(0, stamp),
          buildRecordPoint(1, nextStamp),
          REGULAR,
          powerLoss,
        ),
      ).toEqual(expected);
    },
  );
});

test.each([300, 590])(
  "a count's first record is no restart after a reading at %p s",
  (sensorTime) => {
    expect(
      findJump(
        buildReadingPoint(1, sensorTime),
        buildRecordPoint(1, 600),
        REGULAR,
        "clockRestarts",
      ),
    ).toBeNull();
  },
);

test.each([
  [REGULAR, 600],
  [UNKNOWN, MAX_STEP_SECONDS],
])(
  "with the usual step %j, a restart that the app caused loses up to %p s",
  (usualStep, max) => {
    const reading = buildReadingPoint(1, T, { precedesRestart: true });
    expect(
      findJump(reading, buildRecordPoint(1, T + 300), usualStep, "clockStops"),
    ).toMatchObject({ min: 0, max });
  },
);

describe("the usual step", () => {
  const SHORT = repeatValue(600, 3);
  const LONG = repeatValue(1800, 3);
  const IRREGULAR = [2000, 4000, 1000, 3000, 5000, 2000];

  test.each([
    ["between regular steps", SHORT, SHORT, REGULAR],
    ["before a longer interval", SHORT, LONG, CHANGED],
    ["before a shorter interval", LONG, SHORT, CHANGED],
    ["at the end", SHORT, [], NEAR_END],
    ["at the start", [], SHORT, NEAR_END],
    [
      "after one step like the nearest regular ones",
      [600],
      [...SHORT, ...LONG],
      REGULAR,
    ],
    [
      "before one step like the nearest regular ones",
      [...LONG, ...SHORT],
      [600],
      REGULAR,
    ],
    ["before one shorter step", SHORT, [200], NEAR_END],
    ["with no regular step", [], [600], NEAR_END],
    ["before irregular steps", [], IRREGULAR, ANY_STEP],
    ["after irregular steps", IRREGULAR, [], ANY_STEP],
    [
      "long before irregular steps",
      SHORT,
      [...repeatValue(600, 20), ...IRREGULAR],
      REGULAR,
    ],
    [
      "long after irregular steps",
      [...IRREGULAR, ...repeatValue(600, 20)],
      SHORT,
      REGULAR,
    ],
  ])("at a long step %s", (_description, before, after, expected) => {
    const stamps = convertToStamps(cumsum([T, ...before, 9000, ...after]));
    expect(createUsualStepLookup(stamps)(before.length + 1)).toMatchObject(
      expected,
    );
  });

  test.each([-600, DAY_SECONDS])(
    "is unknown when the only step is %p s",
    (seconds) => {
      expect(
        createUsualStepLookup(convertToStamps([T, T + seconds]))(1),
      ).toEqual(UNKNOWN);
    },
  );
});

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
      { ...segment, firstPosition: 9, lastPosition: 9 },
      { ...segment, firstPosition },
    ]);
    expect(stamps[1].follows).toBe(follows);
  },
);

describe("a timeline", () => {
  const computeTimeline = (sensorTimes, readings, numbering = "index") =>
    computeAtOnce(
      buildTimeline(convertToStamps(sensorTimes), readings, {
        powerLoss: "clockRestarts",
        numbering,
      }),
    );
  const listJumpKinds = ({ timeline }) =>
    timeline.flatMap(({ jump }) => jump?.kind ?? []);
  const FINAL_READING = buildReading(10, T + 5500);

  test.each([
    [5, 2 * DAY_SECONDS, [5]],
    [5, -2 * DAY_SECONDS, [5]],
    [5, HOUR_SECONDS, []],
    [5, -HOUR_SECONDS, []],
    [0, 9 * DAY_SECONDS, [0]],
    [0, 5 * DAY_SECONDS + 9000, []],
    [0, -2 * DAY_SECONDS, []],
  ])(
    "read five days later, whose record %p is off by %p s, has the outliers %j",
    (index, seconds, expected) => {
      const stamps = buildStamps(0, 10);
      stamps[index] += seconds;
      const { outliers } = computeTimeline(stamps, [
        buildReading(10, T + 5500, 5 * DAY_SECONDS),
      ]);
      expect(outliers.map(({ position }) => position)).toEqual(expected);
    },
  );

  test("has a run on each side of an outlier, with no jump", () => {
    expect(
      computeTimeline(buildStamps(0, 10).with(5, 0), [FINAL_READING]).timeline,
    ).toMatchObject([
      { last: { position: 4 } },
      { first: { position: 6 }, jump: null },
      { reading: FINAL_READING },
    ]);
  });

  test.each([
    ["follow on", 5, []],
    ["have a gap", 9, ["gap"]],
    ["go back", 2, ["set"]],
  ])(
    "whose records %s around a reading that is later than the next record has the jumps of the records",
    (_description, nextIndex, expected) => {
      const stamps = [...buildStamps(0, 5), ...buildStamps(nextIndex, 5)];
      const reading = buildReading(5, Math.max(stamps[4], stamps[5]) + 50);
      expect(listJumpKinds(computeTimeline(stamps, [reading]))).toEqual(
        expected,
      );
    },
  );

  test("takes a count from zero that is behind a reading for a restart", () => {
    const timeline = computeTimeline(buildStamps(1, 10, 0), [
      buildReading(5, 3650),
    ]);
    expect(listJumpKinds(timeline)).toEqual(["restart"]);
  });

  test("shows a change of less than a step next to a reading", () => {
    const stamps = [...buildStamps(0, 5), ...buildStamps(5, 5, T + 500)];
    expect(
      listJumpKinds(computeTimeline(stamps, [buildReading(5, T + 2950)])),
    ).toEqual(["gap"]);
  });

  test("has no jump in a log without a clock", () => {
    const stamps = [...buildStamps(-20, 5), ...buildStamps(5, 5)];
    expect(
      listJumpKinds(computeTimeline(stamps, [FINAL_READING], "seconds")),
    ).toEqual([]);
  });
});

import { cumsum } from "d3-array";
import { MAX_STEP_SECONDS } from "@/constants/history";
import { HOUR_SECONDS } from "@/constants/time";
import { findJump, LOG_STRIDE } from "@/service/dating/findJump";
import { createUsualStepLookup } from "@/service/dating/usualSteps";
import { buildJump } from "@/tests/support/core/datedRuns";
import { convertToStamps } from "@/tests/support/core/storedLogs";
import { repeatValue } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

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

describe("the jump after a record", () => {
  test.each([
    [1, 900, null],
    [1, 901, buildJump("gap", -301)],
    [1, 299, buildJump("shortStep", 301)],
    [1, 1, buildJump("shortStep", 599)],
    [1, 0, buildJump("set", 600)],
    [1, -1000, buildJump("set", 1600)],
    [2, 1200, null],
    [2, 1800, buildJump("missing", -600)],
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
    [11, 600, "clockRestarts", buildJump("restart", 11, Infinity)],
    [10, 600, "clockRestarts", null],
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
  [NEAR_END, 600],
  [CHANGED, 1800],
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

test("a stamp that equals a new, longer interval starts a count", () => {
  expect(
    findJump(
      buildRecordPoint(0, 1200),
      buildRecordPoint(1, 1800),
      CHANGED,
      "clockRestarts",
    ),
  ).toEqual(buildJump("restart", 1200, Infinity));
});

test("a clock that goes back between two readings without a record has lost at least that step", () => {
  expect(
    findJump(
      buildReadingPoint(1, T),
      buildReadingPoint(1, T - 400),
      REGULAR,
      "clockRestarts",
    ),
  ).toEqual(buildJump("set", 400, 1000));
});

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
    [
      "before one step that is 10 s longer",
      SHORT,
      [610],
      { min: 600, max: 610, hasChanged: false },
    ],
    ["before one step that is 11 s longer", SHORT, [611], NEAR_END],
    [
      "before an interval that is 11 s longer",
      SHORT,
      [611, 611],
      { hasChanged: true },
    ],
    [
      "at the start, after one short step",
      [100],
      LONG,
      { min: 1800, max: 1800 },
    ],
    [
      "among five odd steps",
      SHORT,
      [...IRREGULAR.slice(0, 4), ...SHORT],
      REGULAR,
    ],
    [
      "among six odd steps",
      SHORT,
      [...IRREGULAR.slice(0, 5), ...SHORT],
      { ...ANY_STEP, afterChange: ANY_STEP },
    ],
    [
      "ten records before irregular steps",
      SHORT,
      [...repeatValue(600, 9), ...IRREGULAR],
      ANY_STEP,
    ],
    [
      "ten records after irregular steps",
      [...IRREGULAR, ...repeatValue(600, 9)],
      SHORT,
      ANY_STEP,
    ],
    [
      "before many steps of a longer interval",
      SHORT,
      repeatValue(1800, 9),
      CHANGED,
    ],
    [
      "among four jumps with one usual step between each",
      SHORT,
      [600, 3000, 600, 5000, 600, 2000, ...SHORT],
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

  test.each([
    [undefined, 6 * HOUR_SECONDS],
    [3600, 3600],
  ])(
    "with a declared step of %p s and only one step, of six hours, is %p s",
    (declaredStep, expected) => {
      const stamps = convertToStamps([T, T + 6 * HOUR_SECONDS]);
      expect(createUsualStepLookup(stamps, declaredStep)(1)).toMatchObject({
        min: expected,
        max: expected,
      });
    },
  );

  test.each([-600, 0, 6 * HOUR_SECONDS + 1])(
    "is unknown when the only step is %p s",
    (seconds) => {
      expect(
        createUsualStepLookup(convertToStamps([T, T + seconds]))(1),
      ).toEqual(UNKNOWN);
    },
  );
});

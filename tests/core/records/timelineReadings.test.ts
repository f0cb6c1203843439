import { cumsum } from "d3-array";
import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { buildTimeline } from "@/service/dating/buildTimeline";
import { buildOutline, listStamps } from "@/service/dating/outline";
import { smoothShift } from "@/service/dating/smoothShift";
import { createUsualStepLookup } from "@/service/dating/usualSteps";
import { WITH_GAP } from "@/tests/support/core/datedRuns";
import {
  buildReading,
  buildStamps,
  convertToStamps,
} from "@/tests/support/core/storedLogs";
import { repeatValue } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";
import { computeAtOnce } from "@/utils/async/pausable";

const T = START_TIME;
const TRAITS = { powerLoss: "clockRestarts", numbering: "index" };

/** Lists the runs and readings, each after the kind of any jump that precedes it. */
function describeTimeline(stamps, readings, traits = TRAITS) {
  const { timeline } = computeAtOnce(
    buildTimeline(convertToStamps(stamps), readings, traits),
  );
  return timeline.flatMap(({ jump, reading }) => [
    ...(jump ? [jump.kind] : []),
    reading ? "reading" : "run",
  ]);
}

test.each([
  [
    "that is days out of line shows a changed clock, and is no outlier",
    buildStamps(0, 10),
    buildReading(5, T - 2 * DAY_SECONDS, 3 * DAY_SECONDS),
    ["run", "set", "reading", "gap", "run"],
  ],
  [
    "that is later than the record after a short step shows a setting",
    [...buildStamps(0, 5), ...buildStamps(5, 5, T - 500)],
    buildReading(5, T + 2900),
    ["run", "reading", "set", "run"],
  ],
  [
    "that is later than the record after a gap follows that gap",
    WITH_GAP,
    buildReading(5, WITH_GAP[5] + 50),
    ["run", "gap", "reading", "run"],
  ],
  [
    "before a restart that the app caused has the jump after it",
    buildStamps(0, 10),
    buildReading(5, T + 2500, 0, { precedesRestart: true }),
    ["run", "reading", "reboot", "run"],
  ],
])("a reading %s", (_rule, stamps, reading, expected) => {
  expect(describeTimeline(stamps, [reading])).toEqual(expected);
});

test("a reading within the declared interval of a log's only record follows no jump", () => {
  const traits = { ...TRAITS, rangeSeconds: HOUR_SECONDS };
  expect(describeTimeline([T], [buildReading(1, T + 3000)], traits)).toEqual([
    "run",
    "reading",
  ]);
});

test("an odd step inside a log is no new interval because it equals the last one", () => {
  const regular = repeatValue(600, 3);
  const steps = [...regular, 9000, 1800, 5000, ...regular, 1800, 1800];
  const stamps = convertToStamps(cumsum([T, ...steps]));
  expect(createUsualStepLookup(stamps)(4)).toMatchObject({
    min: 600,
    max: 600,
  });
});

test.each(["index", "counter"])(
  "consecutive segments that are numbered by %s have no hole between them",
  (numbering) => {
    const segments = buildStamps(0, 3).map((firstStamp, position) => ({
      numbering,
      firstPosition: position,
      lastPosition: position,
      firstStamp,
      outline: buildOutline([firstStamp]),
    }));
    expect(listStamps(segments)).toEqual(convertToStamps(buildStamps(0, 3)));
  },
);

test.each([
  [-299, -302, 200, -50],
  [299, 302, -8, 2],
  [299, 302, 3, 0],
])(
  "an offset that goes from %p to %p s while the sensor counts %p s moves the shift from 0 to %p s",
  (previousOffset, offset, seconds, expected) => {
    const previous = { offset: previousOffset, shift: 0 };
    expect(
      smoothShift(
        buildReading(0, T, previousOffset, previous),
        buildReading(0, T + seconds, offset, { offset, shift: offset }),
      ),
    ).toBe(expected);
  },
);

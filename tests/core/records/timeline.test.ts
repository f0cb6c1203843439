import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { buildTimeline } from "@/service/dating/buildTimeline";
import {
  buildReading,
  buildStamps,
  convertToStamps,
} from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";
import { computeAtOnce } from "@/utils/async/pausable";

const T = START_TIME;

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
    [1, 2 * DAY_SECONDS, [1]],
    [5, DAY_SECONDS + 600, []],
    [5, DAY_SECONDS + 601, [5]],
    [5, -DAY_SECONDS - 600, []],
    [5, -DAY_SECONDS - 601, [5]],
    [5, HOUR_SECONDS, []],
    [5, -HOUR_SECONDS, []],
    [0, 9 * DAY_SECONDS, [0]],
    [0, 6 * DAY_SECONDS + 5501, [0]],
    [0, 6 * DAY_SECONDS + 5500, []],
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

  test("takes no record for a future one because one of two phones is behind", () => {
    const stamps = buildStamps(0, 10).with(0, T + 3 * DAY_SECONDS);
    const readings = [
      buildReading(5, T + 2500),
      buildReading(10, T + 5500, 5 * DAY_SECONDS),
    ];
    expect(computeTimeline(stamps, readings).outliers).toEqual([]);
  });

  test("takes two records in the future for a changed clock, not for outliers", () => {
    const stamps = [
      ...buildStamps(0, 4),
      ...buildStamps(2000, 2),
      ...buildStamps(6, 4),
    ];
    expect(computeTimeline(stamps, [FINAL_READING]).outliers).toEqual([]);
  });

  test("allows a late record after an earlier backward jump", () => {
    const stamps = [...buildStamps(0, 5), ...buildStamps(2, 10)];
    const readings = [
      buildReading(5, T + 2450),
      buildReading(10, stamps[10] + 50),
    ];
    expect(listJumpKinds(computeTimeline(stamps, readings))).toEqual(["set"]);
  });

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

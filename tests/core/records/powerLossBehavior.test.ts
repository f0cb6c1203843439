import { range } from "d3-array";
import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { hasClockStopped } from "@/service/dating/clockRules";
import { findHiddenOutage } from "@/service/dating/hiddenErrors";
import {
  buildFinalReading,
  buildJump,
  COUNT_FROM_ZERO,
  describeRuns,
  WITH_GAP,
} from "@/tests/support/core/datedRuns";
import { buildReading, buildStamps } from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;
const WITH_RESTART = [...buildStamps(0, 5), ...COUNT_FROM_ZERO];

/** Dates `stamps` between a reading at which both clocks agree and one with `offset`. */
function describeRunsUpToOffset(stamps, offset, powerLoss) {
  return describeRuns(
    stamps,
    [buildReading(0, T - 100), buildFinalReading(stamps, offset)],
    powerLoss,
  );
}

describe("a sensor whose log a power loss erases", () => {
  test.each([
    ["hides no outage in a gap", WITH_GAP, 0, [[0], [0]]],
    [
      "hides no outage in a short step",
      [...buildStamps(0, 5), ...buildStamps(5, 5, T - 500)],
      500,
      [[0], [500]],
    ],
    [
      "has not lost time through a flat battery",
      buildStamps(0, 5),
      5000,
      [[0, "clocksDisagree", 5000]],
    ],
    [
      "may have lost any time at a restart",
      WITH_RESTART,
      T + DAY_SECONDS,
      [[0], [T + DAY_SECONDS]],
    ],
  ])("%s", (_rule, stamps, offset, expected) => {
    expect(describeRunsUpToOffset(stamps, offset, "logErased")).toEqual(
      expected,
    );
  });

  test.each([
    ["has not stopped if it is behind at its first reading", [5000], [[5000]]],
    [
      "has a reading dropped that is briefly behind",
      [0, 1000, 0],
      [[0], [0], [0]],
    ],
  ])("%s", (_rule, offsets, expected) => {
    const stamps = buildStamps(0, 10 * offsets.length);
    const readings = offsets.map((offset, index) =>
      buildFinalReading(stamps.slice(0, 10 * (index + 1)), offset),
    );
    expect(describeRuns(stamps, readings, "logErased")).toEqual(expected);
  });
});

describe("a stopping clock", () => {
  test("that returns to zero explains no lost time beyond its step", () => {
    expect(
      describeRunsUpToOffset(WITH_RESTART, T + DAY_SECONDS, "clockStops"),
    ).toEqual([
      [0, "flatBattery", 84_000],
      [T + DAY_SECONDS, "flatBattery", 84_000],
    ]);
  });

  test("may have been without power for all of its gaps together", () => {
    const stamps = [...WITH_GAP, ...buildStamps(28, 5)];
    const [firstRun] = describeRunsUpToOffset(stamps, 0, "clockStops");
    expect(firstRun).toEqual([0, "flatBattery", 7200 + 3600]);
  });

  test("may hide an outage in 400 unrecorded seconds, although half of them pass for drift", () => {
    const span = {
      start: { offset: 0, shift: 0 },
      end: { offset: -6800, shift: -6800 },
      entries: [{ jump: buildJump("gap", -7200) }],
    };
    expect(findHiddenOutage(span, "clockStops", 200)).toEqual({
      cause: "flatBattery",
      seconds: 7200,
    });
  });

  test("may be half an hour off whole hours only in the zones west of UTC that are", () => {
    const zoneLagHours = range(0.5, 14).filter(
      (hours) => !hasClockStopped("clockStops", T, hours * HOUR_SECONDS),
    );
    expect(zoneLagHours).toEqual([2.5, 3.5, 9.5]);
  });
});

test("time that a restarting clock has lost may also lie in an earlier gap", () => {
  const stamps = [...WITH_GAP, ...COUNT_FROM_ZERO];
  expect(
    describeRunsUpToOffset(stamps, T + DAY_SECONDS, "clockRestarts"),
  ).toEqual([[0], [0, "clockRestarted", 81_000], [T + DAY_SECONDS]]);
});

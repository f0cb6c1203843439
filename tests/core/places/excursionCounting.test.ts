import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import { ExcursionCounter } from "@/service/excursions/ExcursionCounter";
import { classifyRuns, joinRuns } from "@/service/excursions/limitRuns";

/** 2027-01-07 00:00 in Berlin. */
const MIDNIGHT = 1_799_276_400;

/** Builds a run of five-minute readings, between two minutes after `MIDNIGHT`. */
function buildRun(fromMinute, toMinute, fields = {}) {
  const [firstAt, endAt] = [fromMinute, toMinute].map(
    (minute) => MIDNIGHT + minute * 60,
  );
  return {
    kind: "temperatureHigh",
    limitValue: 800,
    delaySeconds: 0,
    firstAt,
    lastAt: endAt - 300,
    endAt,
    durationSeconds: endAt - firstAt,
    readingCount: 1,
    runCount: 1,
    peakValue: 900,
    peakAt: firstAt,
    ...fields,
  };
}

/** Each lasts as long as its delay of ten minutes. */
function buildShortRuns(startMinutes, fields = {}) {
  return startMinutes.map((minute) =>
    buildRun(minute, minute + 10, { delaySeconds: 600, ...fields }),
  );
}

const SIX_RUNS = buildShortRuns([0, 20, 40, 60, 80, 100]);

test("adjacent runs are joined in whatever order they come", () => {
  const runs = [
    buildRun(10, 20),
    buildRun(5, 15, { kind: "humidityHigh" }),
    buildRun(0, 10),
  ];
  expect(joinRuns(runs)).toMatchObject([
    { kind: "humidityHigh" },
    { kind: "temperatureHigh", durationSeconds: 1200 },
  ]);
});

describe("beside six short runs in a day", () => {
  test.each([
    ["no further run", []],
    ["a run of the next day", buildShortRuns([1440])],
    [
      "a run beyond another limit of the same value",
      buildShortRuns([120], { kind: "humidityHigh" }),
    ],
  ])("%s leaves them all short", (_description, otherRuns) => {
    const roles = classifyRuns([...SIX_RUNS, ...otherRuns]).map(
      ({ role }) => role,
    );
    expect(new Set(roles)).toEqual(new Set(["short"]));
  });

  test("a seventh that starts before midnight makes them one excursion", () => {
    expect(
      classifyRuns([...SIX_RUNS, ...buildShortRuns([1439])]).at(-1),
    ).toMatchObject({ role: "sum", runCount: 7, durationSeconds: 4200 });
  });
});

describe("the excursions that come and go", () => {
  test.each([
    [0, 10, 1],
    [0, 15, 0],
    [25, 40, 0],
    [30, 40, 1],
  ])(
    "when one of the minutes 10 to 30 gives way to one of %p to %p are %p each",
    (from, to, count) => {
      const counter = new ExcursionCounter([ALL_TIME]);
      counter.addStoredExcursions([buildRun(10, 30)]);
      counter.addDetectedRuns([buildRun(from, to)], null);
      expect(counter.computeDelta()).toEqual({
        addedCount: count,
        removedCount: count,
      });
    },
  );

  test("do not depend on the order of the stored ones", () => {
    const counter = new ExcursionCounter([ALL_TIME]);
    counter.addStoredExcursions([buildRun(50, 60), buildRun(0, 10)]);
    counter.addDetectedRuns([buildRun(0, 10), buildRun(50, 60)], null);
    expect(counter.computeDelta()).toEqual({ addedCount: 0, removedCount: 0 });
  });

  test("leave out those outside the affected spans", () => {
    const counter = new ExcursionCounter([{ from: 0, to: MIDNIGHT - 1 }]);
    counter.addStoredExcursions([buildRun(0, 10)]);
    expect(counter.computeDelta().removedCount).toBe(0);
  });

  test.each([
    ["a day's short runs", SIX_RUNS, 120, buildShortRuns([140])],
    ["a run of three days", [buildRun(0, 4320)], 4320, [buildRun(4320, 4330)]],
    [
      "short runs whose last one passes midnight",
      [...SIX_RUNS, buildRun(1438, 1443, { delaySeconds: 600 })],
      1443,
      [buildRun(1443, 1448, { delaySeconds: 600 })],
    ],
  ])(
    "count %s once across two windows",
    (_description, firstRuns, boundaryMinute, secondRuns) => {
      const counter = new ExcursionCounter([ALL_TIME]);
      counter.addDetectedRuns(firstRuns, MIDNIGHT + boundaryMinute * 60 - 1);
      counter.addDetectedRuns(secondRuns, null);
      expect(counter.computeDelta().addedCount).toBe(1);
    },
  );

  test("count a run that ended days before its window once", () => {
    const counter = new ExcursionCounter([ALL_TIME]);
    counter.addDetectedRuns([buildRun(0, 10)], MIDNIGHT + 5 * DAY_SECONDS);
    counter.addDetectedRuns([], null);
    expect(counter.computeDelta().addedCount).toBe(1);
  });
});

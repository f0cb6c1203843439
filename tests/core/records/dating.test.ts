import { extent, pairs, range } from "d3-array";
import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { dateLog } from "@/service/dating/dateLog";
import { START_TIME } from "@/tests/support/virtualTime";
import { computeAtOnce } from "@/utils/async/pausable";

const computeRuns = (...input) => computeAtOnce(dateLog(...input));

const STEP = 600;

function listStamps(firstStamp, count) {
  return range(count).map((index) => firstStamp + index * STEP);
}

function buildReading([position, sensorTime, phoneTime]) {
  return { position, sensorTime, phoneTime, precisionSeconds: 5 };
}

/** Readings are `[position, sensor time, phone time]`. Returns `[first position, shift, cause of doubt]` for each run. */
function dateStamps(stamps, readings, powerLoss = "clockRestarts") {
  const runs = computeRuns(
    stamps.map((sensorTime, position) => ({
      position,
      sensorTime,
      follows: position === 0 ? "hole" : "neighbor",
    })),
    readings.map(buildReading),
    { powerLoss, numbering: "index" },
  );
  return runs.map(({ first, span, doubt }) => [
    first.position,
    span && span.from - first.sensorTime,
    doubt?.cause,
  ]);
}

const T = START_TIME;
const RIGHT_AT_START = [0, T, T];

describe("before the first reading", () => {
  test.each([
    [300, 0],
    [-300, 0],
    [301, 301],
    [-10_800, -10_800],
  ])("an offset of %p s shifts the stamps by %p s", (offset, shift) => {
    expect(
      dateStamps(listStamps(T, 10), [[10, T + 5500, T + 5500 + offset]]),
    ).toEqual([[0, shift, undefined]]);
  });

  test("a forward step under a right clock is a gap", () => {
    const stamps = [...listStamps(T, 5), ...listStamps(T + 90_000, 5)];
    expect(dateStamps(stamps, [[10, T + 92_500, T + 92_500]])).toEqual([
      [0, 0, undefined],
      [5, 0, undefined],
    ]);
  });

  test("what lies before a backward jump is uncertain", () => {
    const stamps = [...listStamps(T, 5), ...listStamps(T - 600, 5)];
    expect(dateStamps(stamps, [[10, T + 1900, T + 5500]])).toEqual([
      [0, 0, "clockChanged"],
      [5, 3600, undefined],
    ]);
  });

  test("a count from zero before a restart has no date", () => {
    const stamps = [...listStamps(STEP, 5), ...listStamps(STEP, 5)];
    expect(dateStamps(stamps, [[10, 3100, T + 3100]])).toEqual([
      [0, null, "clockRestarted"],
      [5, T, undefined],
    ]);
  });

  test.each([
    [5 * HOUR_SECONDS, undefined],
    [5000, "flatBattery"],
  ])("a stopping clock that is %p s behind has the doubt %p", (lag, cause) => {
    expect(
      dateStamps(
        listStamps(T, 10),
        [[10, T + 5500, T + 5500 + lag]],
        "clockStops",
      ),
    ).toEqual([[0, lag, cause]]);
  });

  test("an irregular log under one wrong clock is shifted as a whole", () => {
    const stamps = listStamps(T, 900).filter(
      (_stamp, index) => index % 7 === 0 || index % 11 === 0,
    );
    const sensorTime = stamps.at(-1) + 60;
    expect(
      dateStamps(stamps, [[stamps.length, sensorTime, sensorTime - 1800]]),
    ).toEqual([[0, -1800, undefined]]);
  });
});

describe("between two readings", () => {
  test.each([5000, -5000, 400 * DAY_SECONDS])(
    "a clock change of %p s that the log shows is verified",
    (change) => {
      const stamps = [
        ...listStamps(T + 100, 5),
        ...listStamps(T + 3100 + change, 5),
      ];
      expect(
        dateStamps(stamps, [RIGHT_AT_START, [10, T + 5600 + change, T + 5600]]),
      ).toEqual([
        [0, 0, undefined],
        [5, -change, undefined],
      ]);
    },
  );

  test.each([
    [0, undefined],
    [DAY_SECONDS, "clockRestarted"],
  ])(
    "with two restarts and %p s lost, the run between them has the doubt %p",
    (lostSeconds, cause) => {
      const stamps = [
        ...listStamps(T + STEP, 5),
        ...listStamps(STEP, 5),
        ...listStamps(STEP, 5),
      ];
      expect(
        dateStamps(stamps, [
          RIGHT_AT_START,
          [15, 3100, T + 9100 + lostSeconds],
        ]),
      ).toEqual([
        [0, 0, undefined],
        [5, T + 3000, cause],
        [10, T + 6000 + lostSeconds, undefined],
      ]);
    },
  );

  test.each([
    ["clockRestarts", undefined],
    ["clockStops", "flatBattery"],
  ])(
    "with %s, a forward step with no change of offset gives the doubt %p",
    (powerLoss, cause) => {
      const stamps = [...listStamps(T + 100, 5), ...listStamps(T + 90_000, 5)];
      expect(
        dateStamps(
          stamps,
          [RIGHT_AT_START, [10, T + 92_500, T + 92_500]],
          powerLoss,
        ),
      ).toEqual([
        [0, 0, cause],
        [5, 0, cause],
      ]);
    },
  );

  test("a stopping clock that loses over 50 ppm and five minutes may have been flat", () => {
    const end = T + 10_000 * STEP;
    expect(
      dateStamps(
        listStamps(T + STEP, 10_000),
        [RIGHT_AT_START, [10_000, end, end + 500]],
        "clockStops",
      ),
    ).toEqual([[0, 0, "flatBattery"]]);
  });

  test("a restart leaves open whether a clock that was 295 s fast drifted past five minutes", () => {
    const stamps = [...listStamps(T + STEP, 300), ...listStamps(STEP, 5)];
    expect(
      dateStamps(stamps, [
        [0, T, T - 295],
        [305, 3100, T + 200_000],
      ])[0],
    ).toEqual([0, 0, "clockRestarted"]);
  });

  test("a forward step among missing records may have undone an outage of a stopping clock", () => {
    const readings = [RIGHT_AT_START, [10, T + 92_500, T + 92_500]];
    expect(dateStamps(listStamps(T + 100, 5), readings, "clockStops")).toEqual([
      [0, 0, "flatBattery"],
    ]);
  });

  test("a forward step after the second record is no new interval if the old one continues", () => {
    const stamps = [...listStamps(T + 100, 2), ...listStamps(T + 3100, 8)];
    const readings = [RIGHT_AT_START, [10, T + 7400, T + 7400]];
    expect(dateStamps(stamps, readings, "clockStops")).toEqual([
      [0, 0, "flatBattery"],
      [2, 0, "flatBattery"],
    ]);
  });

  test("a contradiction is dated by the reading at which both clocks agree", () => {
    const readings = [
      [5, T + 2500, T + 2500 + DAY_SECONDS],
      [10, T + 5500, T + 5500],
    ];
    expect(dateStamps(listStamps(T, 10), readings)).toEqual([
      [0, 0, "clocksDisagree"],
      [5, 0, "clocksDisagree"],
    ]);
  });

  test("a download and its retry are both dropped when their phone was wrong", () => {
    const wrong = [2500, 2510].map((seconds) => [
      5,
      T + seconds,
      T + seconds - DAY_SECONDS,
    ]);
    expect(
      dateStamps(listStamps(T, 10), [
        RIGHT_AT_START,
        ...wrong,
        [10, T + 5500, T + 5500],
      ]),
    ).toEqual([
      [0, 0, undefined],
      [5, 0, undefined],
    ]);
  });
});

describe("a clock that loses 12 s a week for three years, with one-minute records", () => {
  const RECORDS_PER_WEEK = 10_080;
  const weeks = range(156);
  const stamps = weeks.flatMap((week) =>
    [
      0,
      1,
      2,
      RECORDS_PER_WEEK - 3,
      RECORDS_PER_WEEK - 2,
      RECORDS_PER_WEEK - 1,
    ].map((index) => {
      const position = week * RECORDS_PER_WEEK + index;
      const follows =
        index === RECORDS_PER_WEEK - 3 ? "regularSteps" : "neighbor";
      return {
        position,
        sensorTime: T + 60 * position,
        follows: position === 0 ? "hole" : follows,
      };
    }),
  );
  const readings = weeks.map((week) => {
    const position = (week + 1) * RECORDS_PER_WEEK;
    const sensorTime = T + 60 * position - 30;
    return buildReading([position, sensorTime, sensorTime + 12 * (week + 1)]);
  });
  const runs = computeRuns(stamps, readings, {
    powerLoss: "clockStops",
    numbering: "index",
  });

  test("has nothing uncertain", () => {
    expect(runs.filter(({ doubt }) => doubt)).toEqual([]);
  });

  test("has no gap between two downloads", () => {
    expect(
      extent(
        pairs(runs, (earlier, later) => later.span.from - earlier.span.to),
      ),
    ).toEqual([60, 60]);
  });

  test("ends at the true time", () => {
    expect(runs.at(-1).span.to).toBe(readings.at(-1).phoneTime - 30);
  });
});

import { DAY_SECONDS } from "@/constants/time";
import { dateBeforeReadings } from "@/service/dating/dateBeforeReadings";
import { dateBetweenReadings } from "@/service/dating/dateBetweenReadings";
import { reconcileReadings } from "@/service/dating/reconcileReadings";
import { buildJump, describeRuns } from "@/tests/support/core/datedRuns";
import { buildReading, buildStamps } from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;
const DISAGREEMENT = { cause: "clocksDisagree", seconds: 500 };

function buildRunEntry(jump, from = T, to = from) {
  return {
    first: { sensorTime: from },
    last: { sensorTime: to },
    reading: null,
    jump,
  };
}

function buildReadingEntry(jump, index, sensorTime, fields = {}) {
  const { offset = 0 } = fields;
  const reading = buildReading(index, sensorTime, offset, {
    index,
    offset,
    shift: offset,
    doubt: null,
    ...fields,
  });
  return { first: reading, last: reading, reading, jump };
}

describe("a record halfway between two readings", () => {
  /** `jumps` are those before and after the record, which is stamped `T`. */
  function buildSpan({ jumps = [], start, end, seconds = DAY_SECONDS }) {
    const [before = null, after = null] = jumps;
    const timeline = [
      buildReadingEntry(null, 0, T - seconds / 2, start),
      buildRunEntry(before),
      buildReadingEntry(after, 2, T + seconds / 2, end),
    ];
    return { timeline, readings: [timeline[0].reading, timeline[2].reading] };
  }

  function dateRecord(description, powerLoss = "clockRestarts") {
    const { timeline, readings } = buildSpan(description);
    return dateBetweenReadings(timeline, readings, powerLoss).runs[0];
  }

  function reconcileSpan(description) {
    const { timeline, readings } = buildSpan(description);
    return reconcileReadings(timeline, ...readings).result;
  }

  test.each(["start", "end"])(
    "shares the doubt of the %s reading if no jump separates them",
    (side) => {
      expect(dateRecord({ [side]: { doubt: DISAGREEMENT } }).doubt).toEqual(
        DISAGREEMENT,
      );
    },
  );

  test.each([
    ["clocksDisagree", 9000],
    ["flatBattery", 5000],
  ])(
    "that contradict each other, the first with the doubt %p, is shifted by %p s",
    (cause, shift) => {
      const start = { offset: 5000, doubt: { cause, seconds: 5000 } };
      expect(
        dateRecord({ start, end: { offset: 9000 } }, "clockStops").span.from,
      ).toBe(T + shift);
    },
  );

  test.each([
    [buildJump("missing", 0), buildJump("set", 3600)],
    [buildJump("hole", 0), buildJump("oddStep", -2400)],
  ])("is uncertain between %j and %j, which add up", (before, after) => {
    expect(
      dateRecord({ jumps: [before, after], end: { offset: after.min } }).doubt,
    ).toEqual({ cause: "missingRecords", seconds: null });
  });

  test("is verified by the first reading if only a later odd step explains the second", () => {
    const jumps = [null, buildJump("oddStep", -2400)];
    expect(dateRecord({ jumps, end: { offset: -2400 } })).toMatchObject({
      span: { from: T },
      doubt: null,
    });
  });

  describe("with a gap before it and an odd step after it, either of which adds up", () => {
    const SPAN = {
      jumps: [buildJump("gap", -2400), buildJump("oddStep", -2400)],
      end: { offset: -2400 },
    };

    test("leaves the readings in agreement", () => {
      expect(reconcileSpan(SPAN)).toBe("agree");
    });

    test("is uncertain by the change", () => {
      expect(dateRecord(SPAN).doubt).toEqual({
        cause: "clockChanged",
        seconds: 2400,
      });
    });
  });

  test("that are 200 days apart is verified across a setting of known size", () => {
    const record = dateRecord({
      jumps: [buildJump("set", 3600)],
      end: { offset: 3600 },
      seconds: 200 * DAY_SECONDS,
    });
    expect(record).toMatchObject({ span: { from: T + 3600 }, doubt: null });
  });

  test("takes the middle of its possible shifts, to a whole second", () => {
    const setting = buildJump("set", 1000, 1401);
    expect(
      dateRecord({ jumps: [setting, setting], end: { offset: 2401 } }),
    ).toMatchObject({ span: { from: T + 1201, to: T + 1201 }, doubt: null });
  });

  test("of the same second keeps its stamp", () => {
    expect(dateRecord({ seconds: 0 }).span).toEqual({ from: T, to: T });
  });

  test.each([
    [300, null],
    [301, { cause: "flatBattery", seconds: 7200 }],
  ])(
    "of a stopping clock, where an outage and the spread drift can add up to %p s, has the doubt %j",
    (seconds, expected) => {
      const jumps = [
        buildJump("newInterval", -seconds, 0),
        buildJump("gap", -7200),
      ];
      expect(
        dateRecord({ jumps, end: { offset: -7300 } }, "clockStops").doubt,
      ).toEqual(expected);
    },
  );

  test("leaves readings that contradict if a gradual shift still lags its offset by over five minutes", () => {
    expect(reconcileSpan({ start: { offset: 310, shift: 25 } })).toBe(
      "contradict",
    );
  });

  test.each([
    [5, null],
    [60, { cause: "flatBattery", seconds: 200 }],
  ])(
    "of a stopping clock that lost 200 s in 12 days, read to %p s, has the doubt %j",
    (precisionSeconds, expected) => {
      const span = {
        start: { offset: 1000 },
        end: { offset: 1200, precisionSeconds },
        seconds: 12 * DAY_SECONDS,
      };
      expect(dateRecord(span, "clockStops").doubt).toEqual(expected);
    },
  );

  describe.each([
    ["start", "end"],
    ["end", "start"],
  ])(
    "with an offset of 250 s at the %s, and 100 s at the %s",
    (side, other) => {
      test.each([
        [55, "agree"],
        [56, "contradict"],
      ])(
        "the larger known to %p s, leaves readings that %s",
        (precisionSeconds, expected) => {
          expect(
            reconcileSpan({
              [side]: { offset: 250, precisionSeconds },
              [other]: { offset: 100, shift: 0 },
            }),
          ).toBe(expected);
        },
      );
    },
  );
});

test("a run that comes again after a deletion, and begins before the previous reading, may predate an outage", () => {
  const timeline = [
    buildReadingEntry(null, 0, T - 9000),
    buildReadingEntry(null, 1, T, { offset: 5000 }),
    buildRunEntry(buildJump("hole", 0), T - 600, T + 600),
    buildReadingEntry(null, 3, T + 700, { offset: 5000 }),
  ];
  const readings = [timeline[1].reading, timeline[3].reading];
  expect(
    dateBetweenReadings(timeline, readings, "clockStops").runs,
  ).toMatchObject([{ doubt: { cause: "flatBattery", seconds: 5000 } }]);
});

describe("before the first reading", () => {
  /** Returns the doubt of the run before each of `jumps`. */
  function listDoubts(jumps, readingFields = {}) {
    const last = buildReadingEntry(
      jumps.at(-1),
      jumps.length,
      T,
      readingFields,
    );
    const runs = [null, ...jumps.slice(0, -1)].map((jump) =>
      buildRunEntry(jump),
    );
    return dateBeforeReadings(
      [...runs, last],
      last.reading,
      "clockRestarts",
    ).map(({ doubt }) => doubt);
  }

  const GAP = buildJump("gap", -7200);
  const MISSING = buildJump("missing", 0);
  const UNFINISHED = { cause: "unfinishedDownload", seconds: null };

  test.each([
    [
      "may undo an earlier forward step",
      [GAP, MISSING],
      [UNFINISHED, UNFINISHED],
    ],
    ["cannot undo a later forward step", [MISSING, GAP], [null, null]],
    [
      "may undo the first of two forward steps",
      [GAP, MISSING, GAP],
      [UNFINISHED, UNFINISHED, null],
    ],
  ])("missing records %s", (_rule, jumps, expected) => {
    expect(listDoubts(jumps)).toEqual(expected);
  });

  test("a setting adds to the reading's doubt, and is named as the cause", () => {
    expect(
      listDoubts([buildJump("set", 3600)], { doubt: DISAGREEMENT }),
    ).toEqual([{ cause: "clockChanged", seconds: 4100 }]);
  });

  test.each([
    ["a stopping clock", "clockStops", 5],
    ["a clock that is inferred from the newest record", "clockRestarts", 60],
  ])(
    "%s has not stopped if a right phone contradicts its lag",
    (_clock, powerLoss, precisionSeconds) => {
      const readings = [
        buildReading(5, T + 2500, 5000, { precisionSeconds }),
        buildReading(10, T + 5500, 0, { precisionSeconds }),
      ];
      const [firstRun] = describeRuns(buildStamps(0, 10), readings, powerLoss);
      expect(firstRun).toEqual([0, "clocksDisagree", 5000]);
    },
  );
});

test("a record just after the last reading keeps its stamp if the clock is within the tolerance", () => {
  expect(
    describeRuns(buildStamps(0, 6), [buildReading(5, T + 2900, 200)]),
  ).toEqual([[0], [0]]);
});

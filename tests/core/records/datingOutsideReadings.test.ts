import { MIN_VALID_TIMESTAMP } from "@/constants/history";
import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { dateBeforeReadings } from "@/service/dating/dateBeforeReadings";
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

describe("at the first reading", () => {
  test.each([
    [
      "two backward jumps add up",
      [0, -1, -2].flatMap((index) => buildStamps(index, 5)),
      0,
      [[-7200, "clockChanged", 7200], [-3600, "clockChanged", 3600], [0]],
    ],
    [
      "a restart leaves the size of every earlier doubt open",
      [...buildStamps(0, 5), ...buildStamps(-1, 5), ...COUNT_FROM_ZERO],
      T + 6000,
      [
        [-3600, "clockRestarted", null],
        [0, "clockRestarted", null],
        [T + 6000],
      ],
    ],
    [
      "a forward step that equals the clock's lead was a change",
      WITH_GAP,
      -7200,
      [[0, "clockChanged", 7200], [-7200]],
    ],
    [
      "any other forward step under a wrong clock may have been one",
      WITH_GAP,
      1000,
      [[1000, "clockChanged", 7200], [1000]],
    ],
    [
      "a forward step in a count from zero is a gap",
      WITH_GAP.map((stamp) => stamp - T),
      T,
      [[T], [T]],
    ],
    [
      "a short step is doubtful even under a right clock",
      [...buildStamps(0, 5), ...buildStamps(5, 5, T - 500)],
      0,
      [[0, "clockChanged", 500], [0]],
    ],
    [
      "a count from zero has no date once the clock is set",
      [...COUNT_FROM_ZERO, ...buildStamps(0, 5)],
      0,
      [[null, "clockRestarted", null], [0]],
    ],
    [
      "nor has its part before a gap",
      [...WITH_GAP.map((stamp) => stamp - T), ...buildStamps(0, 5)],
      0,
      [[null, "clockRestarted", null], [null, "clockRestarted", null], [0]],
    ],
    [
      "a corrupt stamp is set aside between the runs around it",
      buildStamps(0, 10).with(5, 0),
      0,
      [[0], [null, "invalidStamp", null], [0]],
    ],
    [
      "a run that would begin before 2010 has no date",
      COUNT_FROM_ZERO,
      MIN_VALID_TIMESTAMP - 1000,
      [[null, "invalidStamp", null]],
    ],
    [
      "a count between two restarts is dated just before the second",
      [...buildStamps(0, 5), ...COUNT_FROM_ZERO, ...COUNT_FROM_ZERO],
      T + 90_000,
      [
        [0, "clockRestarted", null],
        [T + 87_000, "clockRestarted", null],
        [T + 90_000],
      ],
    ],
    [
      "a phone that is not set dates nothing",
      COUNT_FROM_ZERO,
      2000,
      [[null, "invalidStamp", null]],
    ],
  ])("%s", (_rule, stamps, offset, expected) => {
    expect(describeRuns(stamps, [buildFinalReading(stamps, offset)])).toEqual(
      expected,
    );
  });

  test.each([
    [0, [0]],
    [1000, [1000, "unfinishedDownload", null]],
  ])(
    "with an offset of %p s, a run before missing records is %j",
    (offset, expected) => {
      expect(
        describeRuns(buildStamps(0, 5), [buildReading(10, T + 5500, offset)]),
      ).toEqual([expected]);
    },
  );

  test.each([
    [-5000, [-5000]],
    [3.5 * HOUR_SECONDS, [12_600]],
    [11.5 * HOUR_SECONDS, [41_400, "flatBattery", 41_400]],
    [12 * HOUR_SECONDS, [43_200]],
    [13 * HOUR_SECONDS, [0, "flatBattery", 46_800]],
  ])("a stopping clock that is %p s behind gives %j", (offset, expected) => {
    const stamps = buildStamps(0, 5);
    expect(
      describeRuns(stamps, [buildFinalReading(stamps, offset)], "clockStops"),
    ).toEqual([expected]);
  });

  test("a stopping clock that was never set shows no outage", () => {
    expect(
      describeRuns(
        COUNT_FROM_ZERO,
        [buildFinalReading(COUNT_FROM_ZERO, T)],
        "clockStops",
      ),
    ).toEqual([[T]]);
  });

  test.each([
    [-245, 0],
    [-246, -246],
  ])(
    "an offset of %p s that is known to a minute gives the shift %p",
    (offset, shift) => {
      const stamps = buildStamps(0, 5);
      expect(
        describeRuns(stamps, [
          buildFinalReading(stamps, offset, { precisionSeconds: 60 }),
        ]),
      ).toEqual([[shift]]);
    },
  );
});

describe("a clock that is inferred from the newest record", () => {
  const INFERRED = { precisionSeconds: 60 };

  test.each([
    [
      "may have stopped if it is behind",
      buildStamps(0, 5),
      1000,
      [1000, "flatBattery", 1000],
    ],
    [
      "has not stopped if it is five minutes behind",
      buildStamps(0, 5),
      300,
      [300],
    ],
    [
      "may have stopped if it is any further behind",
      buildStamps(0, 5),
      301,
      [301, "flatBattery", 301],
    ],
    ["has not stopped if it is ahead", buildStamps(0, 5), -1000, [-1000]],
    ["has not stopped if it was never set", COUNT_FROM_ZERO, T, [T]],
  ])("%s", (_rule, stamps, offset, expected) => {
    expect(
      describeRuns(stamps, [buildFinalReading(stamps, offset, INFERRED)]),
    ).toEqual([expected]);
  });

  test("has not stopped if a later reading is as far behind", () => {
    const readings = [5, 10].map((count) =>
      buildFinalReading(buildStamps(0, count), 1000, INFERRED),
    );
    expect(describeRuns(buildStamps(0, 10), readings)).toEqual([
      [1000],
      [1000],
    ]);
  });

  test("may have stopped if a retry finds no new record", () => {
    const readings = [1000, 1060].map((offset) =>
      buildFinalReading(buildStamps(0, 5), offset, INFERRED),
    );
    expect(describeRuns(buildStamps(0, 5), readings)).toEqual([
      [1000, "flatBattery", 1000],
    ]);
  });

  test("may have stopped if a later reading is further behind", () => {
    const readings = [
      buildReading(5, T + 2500, 1000, INFERRED),
      buildReading(10, T + 5500, 5000, INFERRED),
    ];
    expect(describeRuns(buildStamps(0, 10), readings)[0]).toEqual([
      1000,
      "flatBattery",
      1000,
    ]);
  });
});

describe("a run that one jump separates from the first reading", () => {
  function dateRunBefore(jump, shift, doubt = null) {
    const record = { position: 0, sensorTime: T };
    const reading = {
      ...buildReading(1, T + DAY_SECONDS, shift),
      index: 1,
      shift,
      doubt,
    };
    const timeline = [
      { first: record, last: record, reading: null, jump: null },
      { first: reading, last: reading, reading, jump },
    ];
    const [run] = dateBeforeReadings(timeline, reading, "clockRestarts");
    return { shift: run.span.from - T, doubt: run.doubt };
  }

  test.each([
    [buildJump("oddStep", -2400), 600],
    [buildJump("oddStep", -2400), -600],
    [buildJump("newInterval", -600, 600), 5000],
    [buildJump("newInterval", -900, -300), 5000],
    [buildJump("missing", -600, 600), 0],
  ])("is verified across %j under a shift of %p s", (jump, shift) => {
    expect(dateRunBefore(jump, shift)).toEqual({ shift, doubt: null });
  });

  test.each([
    [buildJump("oddStep", -2400), 601, 601, 2400],
    [buildJump("gap", -2400), 400, 400, 2400],
    [buildJump("set", 100, 200), 5000, 4900, 300],
    [buildJump("set", 3000, 3600), 3300, 0, 3600],
    [buildJump("set", 3000, 3600), 10_000, 7000, 3600],
    [buildJump("set", -3600, -3000), 10_000, 13_600, 3600],
  ])(
    "across %j under a shift of %p s, is shifted by %p s and uncertain by %p s",
    (jump, shift, expectedShift, seconds) => {
      expect(dateRunBefore(jump, shift)).toEqual({
        shift: expectedShift,
        doubt: { cause: "clockChanged", seconds },
      });
    },
  );

  test("is uncertain if missing records skip time, although the clock is right", () => {
    expect(dateRunBefore(buildJump("missing", -7200), 0).doubt).toEqual({
      cause: "unfinishedDownload",
      seconds: null,
    });
  });

  test.each([
    [buildJump("missing", 0), { cause: "clocksDisagree", seconds: 500 }],
    [
      buildJump("restart", T, Infinity),
      { cause: "clockRestarted", seconds: null },
    ],
  ])(
    "across %j from a reading that is uncertain by 500 s, has the doubt %j",
    (jump, expected) => {
      const doubt = { cause: "clocksDisagree", seconds: 500 };
      expect(dateRunBefore(jump, T, doubt).doubt).toEqual(expected);
    },
  );
});

test.each([
  [300, [1000]],
  [301, [null, "invalidStamp", null]],
])(
  "a record stamped %p s after the last reading is %j",
  (seconds, expected) => {
    expect(
      describeRuns(buildStamps(0, 6), [
        buildReading(5, T + 3000 - seconds, 1000),
      ])[1],
    ).toEqual(expected);
  },
);

test("a run that ends over five minutes after the last reading is set aside as a whole", () => {
  expect(describeRuns(buildStamps(0, 7), [buildReading(5, T + 2900)])).toEqual([
    [0],
    [null, "invalidStamp", null],
  ]);
});

test("a record just after the last reading shares that reading's doubt", () => {
  const readings = [buildReading(0, T - 100), buildReading(5, T + 2900, 7200)];
  expect(describeRuns(buildStamps(0, 6), readings)[1]).toEqual([
    7200,
    "clocksDisagree",
    7200,
  ]);
});

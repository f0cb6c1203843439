import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import {
  computeDriftAllowance,
  computeUncorrectedError,
  doOffsetsAgree,
} from "@/service/dating/clockRules";
import { dateExplainedRun } from "@/service/dating/dateExplainedRun";
import { dateLog } from "@/service/dating/dateLog";
import {
  findHiddenJump,
  findHiddenOutage,
  findMisattributedOutage,
  findUnmeasuredDrift,
} from "@/service/dating/hiddenErrors";
import {
  buildReading,
  buildStamps,
  convertToStamps,
} from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";
import { computeAtOnce } from "@/utils/async/pausable";

const T = START_TIME;
const COUNT_FROM_ZERO = buildStamps(1, 5, 0);
/** Two hours are missing after the fifth record. */
const WITH_GAP = [...buildStamps(0, 5), ...buildStamps(17, 5)];

/** Returns `[shift, cause of doubt, size of doubt]` for each run, or only `[shift]` for a verified one. */
function describeRuns(stamps, readings, powerLoss = "clockRestarts") {
  return computeAtOnce(
    dateLog(convertToStamps(stamps), readings, {
      powerLoss,
      numbering: "index",
    }),
  ).map(({ first, span, doubt }) => [
    span && span.from - first.sensorTime,
    ...(doubt ? [doubt.cause, doubt.seconds] : []),
  ]);
}

function buildFinalReading(stamps, offset, fields) {
  return buildReading(stamps.length, stamps.at(-1) + 100, offset, fields);
}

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

describe("visits to a log without jumps, ten records apart", () => {
  const DISAGREE = "clocksDisagree";

  test.each([
    ["clockRestarts", [200, -200], [[0], [0]]],
    ["clockRestarts", [1000, 1003], [[1000], [1000]]],
    ["clockRestarts", [1000, 1300], [[1000], [1025]]],
    ["clockRestarts", [1300, 1000], [[1300], [1275]]],
    [
      "clockRestarts",
      [1000, 1301],
      [
        [1000, DISAGREE, 301],
        [1000, DISAGREE, 301],
      ],
    ],
    ["clockRestarts", [0, 7200], [[0], [0, DISAGREE, 7200]]],
    [
      "clockRestarts",
      [3600, 7200, 7200],
      [
        [3600, DISAGREE, 3600],
        [3600, DISAGREE, 3600],
        [7200, DISAGREE, 3600],
      ],
    ],
    [
      "clockRestarts",
      [3600, 7200, 7200, 7200],
      [[7200, DISAGREE, 3600], [7200, DISAGREE, 3600], [7200], [7200]],
    ],
    [
      "clockRestarts",
      [7200, 0, 7200],
      [
        [0, DISAGREE, 7200],
        [0, DISAGREE, 7200],
        [0, DISAGREE, 7200],
      ],
    ],
    [
      "clockRestarts",
      [0, 7200, 3600],
      [[0], [0, DISAGREE, 7200], [7200, DISAGREE, 3600]],
    ],
    ["clockRestarts", [0, 7200, 7200, 0], [[0], [0], [0], [0]]],
    [
      "clockRestarts",
      [0, 7200, 7200, 7200, 0],
      [[0], [0, DISAGREE, 7200], [7200], [7200], [0, DISAGREE, 7200]],
    ],
    ["clockStops", [0, 5000, 5000], [[0], [0, "flatBattery", 5000], [5000]]],
    [
      "clockStops",
      [0, 1000, 0],
      [[0], [0, "flatBattery", 1000], [0, DISAGREE, 1000]],
    ],
    ["clockStops", [0, 3600, 0], [[0], [0], [0]]],
    ["clockStops", [0, -1000, 0], [[0], [0], [0]]],
    ["clockRestarts", [0, 1000, 0], [[0], [0], [0]]],
    ["clockStops", [0, -5000], [[0], [0, DISAGREE, 5000]]],
    [
      "clockStops",
      [-5000, 0],
      [
        [0, DISAGREE, 5000],
        [0, DISAGREE, 5000],
      ],
    ],
  ])("with %s and the offsets %j give %j", (powerLoss, offsets, expected) => {
    const readings = offsets.map((offset, index) =>
      buildFinalReading(buildStamps(0, 10 * (index + 1)), offset),
    );
    expect(
      describeRuns(buildStamps(0, 10 * offsets.length), readings, powerLoss),
    ).toEqual(expected);
  });
});

describe("after a reading at which both clocks agreed", () => {
  test.each([
    [
      "a forward step that equals the change of offset is no outage",
      "clockStops",
      WITH_GAP,
      -7200,
      [[0], [-7200]],
    ],
    [
      "either of two equal forward steps may be the change",
      "clockRestarts",
      [...WITH_GAP, ...buildStamps(34, 5)],
      -7200,
      [[0], [-7200, "clockChanged", 7200], [-7200]],
    ],
    [
      "a skipped record is no change, although drift could hide one",
      "clockRestarts",
      [...buildStamps(0, 5), ...buildStamps(6, 10_000)],
      0,
      [[0], [0]],
    ],
    [
      "a stopping clock that gains more than its step may hide an outage",
      "clockStops",
      WITH_GAP,
      -8200,
      [
        [0, "flatBattery", 7200],
        [-7200, "flatBattery", 7200],
      ],
    ],
    [
      "two forward steps can both be changes",
      "clockRestarts",
      [...WITH_GAP, ...buildStamps(34, 5)],
      -14_400,
      [[0], [-7200], [-14_400]],
    ],
    [
      "a backward jump that does not add up still moves the later run",
      "clockRestarts",
      [...buildStamps(0, 5), ...buildStamps(-1, 5)],
      5000,
      [
        [0, "clocksDisagree", 1400],
        [3600, "clocksDisagree", 1400],
      ],
    ],
    [
      "a run after a restart follows the later reading, although that contradicts the first",
      "clockRestarts",
      [...buildStamps(0, 5), ...COUNT_FROM_ZERO],
      T - 5000,
      [
        [0, "clocksDisagree", 7400],
        [T - 5000, "clocksDisagree", 7400],
      ],
    ],
    [
      "a stopping clock that was set roughly is doubtful by its whole step",
      "clockStops",
      WITH_GAP,
      1000,
      [
        [0, "flatBattery", 7200],
        [0, "flatBattery", 7200],
      ],
    ],
  ])("%s", (_rule, powerLoss, stamps, offset, expected) => {
    const readings = [
      buildReading(0, T - 100),
      buildFinalReading(stamps, offset),
    ];
    expect(describeRuns(stamps, readings, powerLoss)).toEqual(expected);
  });
});

test("a run before a jump that does not add up is dated back from the reading at which both clocks agree", () => {
  const stamps = [...buildStamps(0, 5), ...buildStamps(-1, 5)];
  const readings = [
    buildReading(0, T - 100, -5000),
    buildFinalReading(stamps, 0),
  ];
  expect(describeRuns(stamps, readings)).toEqual([
    [-3600, "clocksDisagree", 1400],
    [0, "clocksDisagree", 1400],
  ]);
});

describe("across a restart, a run takes the doubt of its own side's reading", () => {
  const DOUBT = ["clocksDisagree", 7200];

  test("when that before the restart is contradicted", () => {
    const stamps = [...buildStamps(0, 10), ...COUNT_FROM_ZERO];
    const readings = [
      buildReading(0, T - 100),
      buildReading(5, T + 2500, 7200),
      buildFinalReading(stamps, T + DAY_SECONDS),
    ];
    expect(describeRuns(stamps, readings)).toEqual([
      [0, ...DOUBT],
      [7200, ...DOUBT],
      [T + DAY_SECONDS],
    ]);
  });

  test("when that after the restart is contradicted", () => {
    const stamps = [...buildStamps(0, 5), ...buildStamps(1, 10, 0)];
    const offset = T + DAY_SECONDS;
    const readings = [
      buildReading(0, T - 100),
      buildReading(10, 3100, offset),
      buildFinalReading(stamps, offset + 7200),
    ];
    expect(describeRuns(stamps, readings)).toEqual([
      [0],
      [offset, ...DOUBT],
      [offset, ...DOUBT],
    ]);
  });
});

test("a shift that passes the tolerance between two close readings follows gradually", () => {
  const readings = [
    buildReading(5, T + 2900, 299),
    buildReading(6, T + 3100, 302),
    buildReading(7, T + 3700, 302),
  ];
  expect(describeRuns(buildStamps(0, 7), readings)).toEqual([[0], [25], [175]]);
});

test("a setting next to a reading leaves room for an earlier change of one step", () => {
  const stamps = [...buildStamps(0, 5), ...buildStamps(6, 5)];
  const readings = [
    buildReading(0, T - 100),
    buildReading(10, stamps.at(-1) - 5000, 5000),
  ];
  expect(describeRuns(stamps, readings)).toEqual([[0], [-300]]);
});

test("an uncorrected offset and a rough setting together leave room for an outage", () => {
  const readings = [
    buildReading(0, T - 100, 200),
    buildFinalReading(WITH_GAP, -7200),
  ];
  expect(describeRuns(WITH_GAP, readings, "clockStops")[0]).toEqual([
    0,
    "flatBattery",
    7200,
  ]);
});

test("drift is spread evenly between two readings", () => {
  const stamps = [
    ...buildStamps(0, 5),
    ...buildStamps(5000, 5),
    ...buildStamps(9995, 5),
  ];
  const readings = [
    buildReading(0, T - 100, 1000),
    buildFinalReading(stamps, 1400),
  ];
  expect(describeRuns(stamps, readings)).toEqual([[1000], [1200], [1400]]);
});

test("drift is allowed for the time that both clocks have run, and for the coarser reading", () => {
  const later = buildReading(0, T + 100_000, 900_000, { precisionSeconds: 60 });
  expect(computeDriftAllowance(later, buildReading(0, T))).toBe(70);
});

test.each([
  [305, true],
  [306, false],
  [-306, false],
])("two offsets that differ by %p s agree: %p", (seconds, expected) => {
  expect(
    doOffsetsAgree(
      buildReading(0, T, 1000),
      buildReading(0, T, 1000 + seconds),
    ),
  ).toBe(expected);
});

test.each([
  [800, 1100],
  [1100, 800],
])(
  "the offsets %p and %p, under a shift of 1000, leave an error of 200 s",
  (startOffset, endOffset) => {
    expect(
      computeUncorrectedError({
        start: { offset: startOffset, shift: 1000 },
        end: { offset: endOffset, shift: 1000 },
      }),
    ).toBe(200);
  },
);

test.each([
  ["hole", "set", "missingRecords"],
  ["missing", "gap", "missingRecords"],
  ["missing", "newInterval", undefined],
  ["set", "missing", undefined],
])(
  "a run between the jumps %s and %s has the doubt %p",
  (before, after, cause) => {
    const entries = [null, before, after, null].map((kind) => ({
      jump: kind && { kind },
    }));
    expect(findHiddenJump({ entries }, 1)?.cause).toBe(cause);
  },
);

test.each([
  [{ from: T, to: T + 4_000_000 }, null],
  [
    { from: T, to: T + 6_000_000 },
    { cause: "clockRestarted", seconds: 400 },
  ],
  [
    { from: T - 6_000_000, to: T },
    { cause: "clockRestarted", seconds: 400 },
  ],
])(
  "the run %j, dated by one reading that leaves 100 s uncorrected, has the doubt %j",
  (span, expected) => {
    expect(
      findUnmeasuredDrift(span, { phoneTime: T, offset: 900, shift: 1000 }),
    ).toEqual(expected);
  },
);

describe("an outage of a stopping clock that lost 1000 s", () => {
  const OUTAGE = { cause: "flatBattery", seconds: 7200 };
  const buildJump = (kind, seconds) => ({ kind, min: seconds, max: seconds });

  test.each([
    ["may hide in a gap", [null, buildJump("gap", -7200)], OUTAGE],
    [
      "may hide among missing records that skip time",
      [null, buildJump("missing", -7200)],
      OUTAGE,
    ],
    [
      "does not hide among missing records that fill their time",
      [null, buildJump("missing", 0)],
      null,
    ],
    [
      "does not hide among missing records that follow no run",
      [buildJump("missing", -7200), null],
      null,
    ],
    [
      "does not hide in a short step",
      [null, buildJump("shortStep", 500)],
      null,
    ],
  ])("%s", (_rule, jumps, expected) => {
    const span = {
      start: { offset: 0, shift: 0 },
      end: { offset: 1000, shift: 1000 },
      entries: jumps.map((jump) => ({ jump })),
    };
    expect(findHiddenOutage(span, "clockStops")).toEqual(expected);
  });
});

test.each([
  [400, 100, null],
  [400, 101, { cause: "clockChanged", seconds: 400 }],
  [0, 400, null],
])(
  "a run whose shift is open by %p s, with %p s left uncorrected, has the doubt %j",
  (width, offset, expected) => {
    const reading = { sensorTime: T, offset, shift: 0 };
    const entry = { first: reading, last: reading, jump: null };
    const span = { start: reading, end: reading, entries: [entry, entry] };
    const explanation = [
      { min: 0, max: width },
      { min: -width, max: 0 },
    ];
    expect(dateExplainedRun(span, [explanation], 0).doubt).toEqual(expected);
  },
);

describe("a clock that is inferred from the newest record", () => {
  const INFERRED = { precisionSeconds: 60 };

  test.each([
    [
      "may have stopped if it is behind",
      buildStamps(0, 5),
      1000,
      [1000, "flatBattery", 1000],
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
});

test.each([
  ["reboot", 1000, null],
  ["set", 1000, null],
  ["reboot", 600, { cause: "flatBattery", seconds: 400 }],
  ["shortStep", 1000, { cause: "flatBattery", seconds: 1000 }],
])(
  "a stopping clock that lost 1000 s, with the jump %s of up to %p s, has the doubt %j",
  (kind, max, expected) => {
    const jump = { kind, min: 0, max };
    const span = {
      start: { phoneTime: T, offset: 0 },
      end: {
        phoneTime: T + DAY_SECONDS,
        offset: 1000,
        shift: 1000,
        precisionSeconds: 5,
      },
      entries: [{ jump }, { jump: null }],
    };
    expect(findMisattributedOutage(span, jump)).toEqual(expected);
  },
);

import { DAY_SECONDS } from "@/constants/time";
import { dateExplainedRun } from "@/service/dating/dateExplainedRun";
import {
  buildFinalReading,
  COUNT_FROM_ZERO,
  describeRuns,
  WITH_GAP,
} from "@/tests/support/core/datedRuns";
import { buildReading, buildStamps } from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;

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
    [
      "a stopping clock that lost more than its step is doubtful by all that it lost",
      "clockStops",
      WITH_GAP,
      10_000,
      [
        [0, "flatBattery", 10_000],
        [0, "flatBattery", 10_000],
      ],
    ],
    [
      "a stopping clock that gains over twice its step is doubtful by the rest",
      "clockStops",
      WITH_GAP,
      -20_000,
      [
        [0, "clocksDisagree", 12_800],
        [-7200, "clocksDisagree", 12_800],
      ],
    ],
    [
      "a year without power leaves the runs next to each reading verified",
      "clockRestarts",
      [...buildStamps(0, 5), ...COUNT_FROM_ZERO],
      T + 365 * DAY_SECONDS,
      [[0], [T + 365 * DAY_SECONDS]],
    ],
    [
      "a setting of known size leaves no drift unmeasured",
      "clockRestarts",
      [...buildStamps(0, 5), ...buildStamps(-1, 5), ...buildStamps(20_000, 5)],
      3600,
      [[0], [3600], [3600]],
    ],
    [
      "if both clocks agree at both readings, the earlier one dates a contradiction",
      "clockRestarts",
      [...buildStamps(0, 5), ...buildStamps(-1, 5)],
      0,
      [
        [0, "clocksDisagree", 3600],
        [3600, "clocksDisagree", 3600],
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

test.each([
  ["first", [buildReading(0, T + 5000), buildReading(5, T + 2500, 9000)], 5000],
  ["last", [buildReading(0, T - 100, -9000), buildReading(5, T - 2600)], -5000],
])(
  "a setting next to the %s reading that does not add up counts at its smallest size",
  (_side, readings, shift) => {
    expect(describeRuns(buildStamps(0, 5), readings)).toEqual([
      [shift, "clocksDisagree", 3400],
    ]);
  },
);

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

  test("when the restart directly follows a contradicted one", () => {
    const stamps = [...buildStamps(0, 5), ...COUNT_FROM_ZERO];
    const readings = [
      buildReading(0, T - 100),
      buildReading(5, T + 2500, 7200),
      buildFinalReading(stamps, T + DAY_SECONDS),
    ];
    expect(describeRuns(stamps, readings)).toEqual([
      [0, ...DOUBT],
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

test("a setting next to a reading leaves room for an earlier change of one step", () => {
  const stamps = [...buildStamps(0, 5), ...buildStamps(6, 5)];
  const readings = [
    buildReading(0, T - 100),
    buildReading(10, stamps.at(-1) - 5000, 5000),
  ];
  expect(describeRuns(stamps, readings)).toEqual([
    [0],
    [0, "clockChanged", 600],
  ]);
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

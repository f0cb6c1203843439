import { DAY_SECONDS } from "@/constants/time";
import { countVisits, selectReadings } from "@/service/dating/selectReadings";
import {
  buildFinalReading,
  buildJump,
  describeRuns,
} from "@/tests/support/core/datedRuns";
import { buildReading, buildStamps } from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";
import { computeAtOnce } from "@/utils/async/pausable";

const T = START_TIME;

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
    [
      "clockStops",
      [0, 3299, 0],
      [[0], [0, "flatBattery", 3299], [0, DISAGREE, 3299]],
    ],
    ["clockStops", [0, 3300, 0], [[0], [0], [0]]],
    ["clockStops", [0, 3600, 0], [[0], [0], [0]]],
    [
      "clockRestarts",
      [3600, 0, 7200, 0],
      [[0, DISAGREE, 3600], [0, DISAGREE, 3600], [0], [0]],
    ],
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

test("a shift that passes the tolerance between two close readings follows gradually", () => {
  const readings = [
    buildReading(5, T + 2900, 299),
    buildReading(6, T + 3100, 302),
    buildReading(7, T + 3700, 302),
  ];
  expect(describeRuns(buildStamps(0, 7), readings)).toEqual([[0], [25], [175]]);
});

test.each([
  [[0, 3600], 1],
  [[0, 3601], 2],
  [[0, 3000, 6000], 1],
])("readings at the seconds %j count as %p visits", (seconds, expected) => {
  expect(
    countVisits(seconds.map((second) => buildReading(0, T + second))),
  ).toBe(expected);
});

/** Each visit is `[sensor time after T, offset, the jump before it]`. */
function selectFromVisits(visits) {
  const timeline = visits.map(([seconds, offset, jump = null], position) => ({
    reading: buildReading(position, T + seconds, offset),
    jump,
  }));
  return computeAtOnce(selectReadings(timeline, "clockRestarts"));
}

test.each([
  [0, [0, 0, 0]],
  [1, [0, 7200, 0, 0]],
  [2, [0, 7200, 0, 0]],
  [3, [0, 0, 0]],
])(
  "with a hole before reading %p, a wrong second reading leaves the offsets %j",
  (holeIndex, expected) => {
    const visits = [0, 7200, 0, 0].map((offset, index) => [
      index * DAY_SECONDS,
      offset,
      index === holeIndex ? buildJump("hole", 0) : null,
    ]);
    expect(selectFromVisits(visits).map(({ offset }) => offset)).toEqual(
      expected,
    );
  },
);

test("a reading that an odd step may explain is not dropped", () => {
  const visits = [
    [0, 0],
    [DAY_SECONDS, -2400, buildJump("oddStep", -2400)],
    [2 * DAY_SECONDS, 0],
  ];
  expect(selectFromVisits(visits).map(({ offset }) => offset)).toEqual([
    0, -2400, 0,
  ]);
});

test("readings that drift out of the tolerance are trusted between two wrong ones", () => {
  const visits = [7200, 290, 310, 7200].map((offset, index) => [
    index * 10 * DAY_SECONDS,
    offset,
  ]);
  expect(selectFromVisits(visits).map(({ doubt }) => doubt?.cause)).toEqual([
    "clocksDisagree",
    undefined,
    undefined,
    "clocksDisagree",
  ]);
});

test.each([
  [1, { cause: "clocksDisagree", seconds: 2400 }],
  [2, null],
])(
  "after %p visits, an offset that only an odd step explains has the doubt %j",
  (visitCount, expected) => {
    const visits = [
      [0, 0],
      [DAY_SECONDS, -2400, buildJump("oddStep", -2400)],
      [2 * DAY_SECONDS, -2400],
    ];
    expect(selectFromVisits(visits.slice(0, 1 + visitCount))[1].doubt).toEqual(
      expected,
    );
  },
);

describe("a reading by a phone two hours behind the sensor, which a restart separates from the next", () => {
  const RESTART = buildJump("restart", 0, Infinity);

  test("is uncertain if a right phone saw an earlier sensor time later", () => {
    const visits = [
      [1000, -7200],
      [0, 0, RESTART],
    ];
    expect(selectFromVisits(visits).map(({ doubt }) => doubt)).toEqual([
      { cause: "clocksDisagree", seconds: 7200 },
      null,
    ]);
  });

  test("is uncertain whatever readings come before it", () => {
    const visits = [
      [-90_000, 0],
      [-80_000, -9000],
      [1000, -7200, RESTART],
      [0, 0, RESTART],
    ];
    expect(selectFromVisits(visits)[2].doubt).toEqual({
      cause: "clocksDisagree",
      seconds: 7200,
    });
  });

  test.each([
    ["its sensor time is the earlier one", [-1000], 0],
    ["its phone time is the later one", [8000], 0],
    ["the other phone's clock disagrees with the sensor too", [1000], 1000],
    ["a second visit confirms it", [1000, 5000], 0],
  ])("is not doubted if %s", (_condition, visitSeconds, nextOffset) => {
    const visits = [
      ...visitSeconds.map((seconds) => [seconds, -7200]),
      [0, nextOffset, RESTART],
    ];
    expect(selectFromVisits(visits)[0].doubt).toBeNull();
  });
});

import { DAY_SECONDS } from "@/constants/time";
import { countVisits, selectReadings } from "@/service/dating/selectReadings";
import { buildJump } from "@/tests/support/core/datedRuns";
import { buildReading } from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";
import { computeAtOnce } from "@/utils/async/pausable";

const T = START_TIME;
const RESTART = buildJump("restart", 0, Infinity);

const selectFromTimeline = (timeline) =>
  computeAtOnce(selectReadings(timeline, "clockRestarts"));

/** Takes the offsets of each day's readings, which are 10 s apart, and the jump before each day's first. */
function selectDailyReadings(offsetsByDay, jumps = []) {
  return selectFromTimeline(
    offsetsByDay.flatMap((offsets, day) =>
      offsets.map((offset, index) => ({
        reading: buildReading(day, T + day * DAY_SECONDS + 10 * index, offset),
        jump: index === 0 ? (jumps[day] ?? null) : null,
      })),
    ),
  );
}

const listOffsets = (readings) => readings.map(({ offset }) => offset);
const listDoubtSeconds = (readings) =>
  readings.map(({ doubt }) => doubt && doubt.seconds);

test.each([
  [7200, 10, 2],
  [10, 7200, 1],
  [-7200, 10, 1],
])(
  "two readings that are %p s apart by the phone and %p s by the sensor are %p visits",
  (phoneSeconds, sensorSeconds, expected) => {
    const readings = [
      buildReading(0, T),
      buildReading(0, T + sensorSeconds, phoneSeconds - sensorSeconds),
    ];
    expect(countVisits(readings)).toBe(expected);
  },
);

describe("readings that contradict both neighbours", () => {
  test.each([
    [
      "are dropped however often their download was retried",
      [[0], [7200, 7200, 7200], [0]],
      [0, 0],
    ],
    [
      "are dropped if the neighbours have as many visits",
      [[0], [0], [7200], [7200], [7200], [0]],
      [0, 0, 0],
    ],
    [
      "are kept if the neighbours have only more retries",
      [[0, 0], [7200], [7200], [7200], [0, 0]],
      [0, 0, 7200, 7200, 7200, 0, 0],
    ],
  ])("%s", (_rule, offsetsByDay, expected) => {
    expect(listOffsets(selectDailyReadings(offsetsByDay))).toEqual(expected);
  });

  test.each([
    ["an odd step may explain the next one", buildJump("oddStep", -7200), 0],
    ["only a restart reconciles the neighbours", RESTART, 5000],
  ])("are kept if %s", (_condition, jump, lastOffset) => {
    const readings = selectDailyReadings(
      [[0], [7200], [lastOffset]],
      [null, null, jump],
    );
    expect(listOffsets(readings)).toEqual([0, 7200, lastOffset]);
  });

  test("are dropped across a known number of missing records", () => {
    const readings = selectDailyReadings(
      [[0], [7200], [0]],
      [null, buildJump("missing", 0)],
    );
    expect(listOffsets(readings)).toEqual([0, 0]);
  });

  test("are dropped although a hole precedes the earlier neighbour", () => {
    const readings = selectDailyReadings(
      [[0], [0], [7200], [0]],
      [null, buildJump("hole", 0)],
    );
    expect(listOffsets(readings)).toEqual([0, 0, 0]);
  });
});

test.each([
  [
    "retries do not confirm a contradicted offset",
    [[0], [7200, 7200, 7200]],
    [null, 7200, 7200, 7200],
  ],
  [
    "the visits on both sides of a dropped reading confirm each other",
    [[3600], [9000], [3600], [3600], [7200]],
    [null, null, null, 3600],
  ],
  [
    "an offset is compared with the previous reading, not with the first",
    [[1000], [1200], [1400], [1600]],
    [null, null, null, null],
  ],
  [
    "a contradiction is measured between the two nearest readings",
    [[0], [7200], [7400]],
    [null, 7200, 7200],
  ],
])("%s", (_rule, offsetsByDay, expected) => {
  expect(listDoubtSeconds(selectDailyReadings(offsetsByDay))).toEqual(expected);
});

describe("a download and its retry that sort before a right phone's earlier reading", () => {
  test.each([
    ["are both uncertain", [-7200, -7200], [7200, 7200, null]],
    [
      "are not doubted if both clocks agree at one of them",
      [-302, -299],
      [null, null, null],
    ],
  ])("%s", (_rule, offsets, expected) => {
    const readings = selectFromTimeline([
      ...offsets.map((offset) => ({
        reading: buildReading(0, T + 1000, offset),
        jump: null,
      })),
      { reading: buildReading(1, T + 900), jump: RESTART },
    ]);
    expect(listDoubtSeconds(readings)).toEqual(expected);
  });
});

import { range } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import {
  findEarlierOutage,
  findHiddenJump,
  findHiddenOutage,
  findMisattributedOutage,
  findUnmeasuredDrift,
} from "@/service/dating/hiddenErrors";
import { buildJump } from "@/tests/support/core/datedRuns";
import { buildReading } from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;

test.each([
  ["hole", "set", "missingRecords"],
  ["hole", "missing", "missingRecords"],
  ["missing", "gap", "missingRecords"],
  ["missing", "restart", "missingRecords"],
  ["missing", "shortStep", "missingRecords"],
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
  ["agree", undefined],
  ["unproven", "missingRecords"],
])(
  "a run between a hole and an odd step, when the readings are %p, has the doubt %p",
  (result, cause) => {
    const entries = [{ jump: { kind: "hole" } }, { jump: { kind: "oddStep" } }];
    expect(findHiddenJump({ entries }, 0, result)?.cause).toBe(cause);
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

test("an uncorrected offset adds to unmeasured drift in either direction", () => {
  expect(
    findUnmeasuredDrift(
      { from: T, to: T + 6_000_000 },
      { phoneTime: T, offset: 100, shift: 0 },
    ),
  ).toEqual({ cause: "clockRestarted", seconds: 400 });
});

describe("an outage of a stopping clock that lost 1000 s", () => {
  const OUTAGE = { cause: "flatBattery", seconds: 7200 };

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
    [
      "does not hide among missing records that may fill their time",
      [null, buildJump("missing", -7200, 600)],
      null,
    ],
    [
      "may be as long as its gap can be",
      [null, buildJump("gap", -7200, -6600)],
      OUTAGE,
    ],
    [
      "may be of any length after a restart in a hole",
      [null, buildJump("restart", 0, Infinity)],
      { cause: "clockRestarted", seconds: null },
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
  [-7200, null, null],
  [-6900, null, null],
  [-6899, null, "flatBattery"],
  [-7501, null, "flatBattery"],
  [-7200, buildJump("hole", 0), "flatBattery"],
])(
  "a forward step of 7200 s that changes a stopping clock's offset by %p s, after the jump %j, has the doubt %p",
  (offset, jump, cause) => {
    const span = {
      start: { offset: 0, shift: 0 },
      end: { offset, shift: offset },
      entries: [{ jump }, { jump: buildJump("gap", -7200) }],
    };
    expect(findHiddenOutage(span, "clockStops")?.cause ?? null).toBe(cause);
  },
);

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

describe("the time that a stopping clock has lost", () => {
  function findOutageSeconds({
    elapsedSeconds = 1e6,
    offset,
    shift = offset,
    jump = null,
  }) {
    const span = {
      start: { phoneTime: T, offset: 0 },
      end: {
        phoneTime: T + elapsedSeconds,
        offset,
        shift,
        precisionSeconds: 5,
      },
      entries: [{ jump }],
    };
    return (
      findMisattributedOutage(span, jump ?? { min: 0, max: 0 })?.seconds ?? null
    );
  }

  test.each([
    ["is tolerated up to five minutes", { offset: 300, shift: 0 }, null],
    ["is an outage beyond five minutes", { offset: 301, shift: 0 }, 301],
    [
      "shares the tolerance with 55 s of likely drift once it is corrected",
      { offset: 244 },
      null,
    ],
    ["is an outage beyond that share", { offset: 246 }, 246],
    ["is drift up to 50 ppm", { elapsedSeconds: 1e7, offset: 504 }, null],
    ["is an outage beyond 50 ppm", { elapsedSeconds: 1e7, offset: 506 }, 506],
    [
      "includes what a forward step has not gained",
      { offset: -6000, jump: buildJump("gap", -7200) },
      1200,
    ],
    [
      "includes the open part of a setting just before the reading",
      { offset: 1600, jump: buildJump("set", 1000, 1600) },
      600,
    ],
  ])("%s", (_rule, change, expected) => {
    expect(findOutageSeconds(change)).toBe(expected);
  });
});

describe("a run between two readings with an offset of 5000 s", () => {
  /** The run is the second of the span's three entries. */
  function findOutage({
    earlierOffsets = [1000],
    holeIndex = 1,
    stamp = T - 1,
  }) {
    const entries = range(3).map((index) => ({
      first: { sensorTime: stamp },
      jump: index === holeIndex ? buildJump("hole", 0) : null,
    }));
    const timeline = [
      ...earlierOffsets.map((offset) => ({
        reading: buildReading(0, T - 9000, offset),
      })),
      ...entries,
      { reading: buildReading(0, T + 9000, 50_000) },
    ];
    const start = buildReading(0, T, 5000, { offset: 5000 });
    const end = { index: timeline.length - 2 };
    return findEarlierOutage(timeline, { start, end, entries }, 1);
  }

  test.each([[[3000, 1000]], [[9000]]])(
    "that follows a hole and predates both may be as far out as the earlier offsets %j",
    (earlierOffsets) => {
      expect(findOutage({ earlierOffsets })).toEqual({
        cause: "flatBattery",
        seconds: 4000,
      });
    },
  );

  test.each([
    ["the earlier readings agree", { earlierOffsets: [4900] }],
    ["the hole comes after it", { holeIndex: 2 }],
    ["it does not predate the readings", { stamp: T }],
  ])("has no earlier outage if %s", (_condition, options) => {
    expect(findOutage(options)).toBeNull();
  });
});

import { DEFAULT_STEP_SECONDS } from "@/constants/history";
import {
  findCounterOffset,
  findNewestPosition,
  listAlignments,
  selectOffset,
} from "@/service/log/identity/clocklessAlignments";
import { compareOverlap } from "@/service/log/identity/compareOverlap";
import { countEvidenceBits } from "@/service/log/identity/countEvidenceBits";
import { boundOffset } from "@/service/log/identity/followClock";
import { rateAlignment, SUPPORT } from "@/service/log/identity/rateAlignment";
import { wasErased } from "@/service/log/identity/signsOfRepetition";
import { computeMeanStep } from "@/service/log/logSpacing";
import {
  buildStamps,
  storeLogPair,
  storeLogs,
} from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

const storeLog = async (description) => (await storeLogs(description)).logs[0];

describe("the evidence in an overlap", () => {
  /** An undefined value leaves its record out. */
  function buildOverlap(quantity, values) {
    return values.flatMap((value, position) =>
      value === undefined
        ? []
        : { position, temperature: 500, humidity: null, [quantity]: value },
    );
  }

  test.each([
    [0, "temperature", [5, 5, 5, 5]],
    [6, "temperature", [1, 2, 3, 4]],
    [6, "humidity", [1, 2, 3, 4]],
    [6, "temperature", [1, 1, 2, 3, 3, 4]],
    [0, "temperature", [1, 2, 3, 1, 2]],
    [0, "temperature", [5, null, 5, 5]],
    [0, "temperature", [2, 1, 2, 1, 2, null, 2]],
    [0, "humidity", [2, 1, 2, 1, 2, null, 2]],
    [0, "temperature", [1, 2, 3, 1, 2, 3, 1, undefined, 3]],
    [6, "temperature", [5, 9, 5, 9, 9, 5, 5, 9]],
    [6, "temperature", [9, undefined, 1, 2, 3, 4]],
  ])("is %p bits for the %s %j", (expected, quantity, values) => {
    expect(countEvidenceBits(buildOverlap(quantity, values))).toBeCloseTo(
      expected,
    );
  });
});

test.each([
  [600, "a backward step", [...buildStamps(0, 9), ...buildStamps(-50, 9)]],
  [
    600,
    "a clock that was set",
    [...buildStamps(1, 9, 0), ...buildStamps(0, 9)],
  ],
  [DEFAULT_STEP_SECONDS, "one record", [START_TIME]],
])(
  "the mean step is %p s for a log with %s",
  async (expected, _description, stamps) => {
    expect(computeMeanStep(await storeLog({ stamps }))).toBe(expected);
  },
);

test.each([
  ["no jump", buildStamps(5, 5), { min: 5000, max: 5000 }],
  ["a backward jump of an hour", buildStamps(-1, 5), { min: 1400, max: 1400 }],
  ["a restart", buildStamps(1, 5, 0), null],
])(
  "an offset of 5000 s is carried back over %s",
  async (_description, laterStamps, expected) => {
    const log = await storeLog({
      stamps: [...buildStamps(0, 5), ...laterStamps],
      offset: 5000,
    });
    expect(boundOffset(log, { position: 0, sensorTime: START_TIME })).toEqual(
      expected && { ...expected, reading: log.readings[0] },
    );
  },
);

test("a jump before a record does not change its offset", async () => {
  const stamps = [...buildStamps(0, 5), ...buildStamps(-1, 5)];
  const log = await storeLog({ stamps, offset: 5000 });
  expect(
    boundOffset(log, { position: 5, sensorTime: stamps[5] }),
  ).toMatchObject({ min: 5000, max: 5000 });
});

test.each([
  [true, "starts later and is shorter", 5, { stamps: buildStamps(5, 9) }],
  [false, "starts later and is as long", 5, { stamps: buildStamps(5, 10) }],
  [
    false,
    "has no known start",
    5,
    { stamps: buildStamps(5, 9), startPosition: null },
  ],
  [false, "starts at the same record", 0, { stamps: buildStamps(0, 9) }],
  [true, "starts earlier and is longer", -5, { stamps: buildStamps(-5, 11) }],
])(
  "an erasure is %p when, after ten records, the log %s",
  async (expected, _description, offset, later) => {
    expect(
      wasErased(
        await storeLogPair({ stamps: buildStamps(0, 10) }, later),
        offset,
      ),
    ).toBe(expected);
  },
);

test.each([
  ["conclusive", 0, [1, 2, 3, 4, 5]],
  ["distinctive", 7200, [1, 2, 3, 4, 5]],
  ["plausible", 7200, [1, 1, 2, 3, 4]],
])(
  "an overlap is %s when the offset has changed by %p s and its values are %j",
  async (support, offset, temperatures) => {
    const pair = await storeLogPair(
      { stamps: buildStamps(0, 6), temperatures: [0, ...temperatures] },
      { stamps: buildStamps(1, 6), temperatures, offset },
    );
    const overlap = await compareOverlap(pair, { offset: 1, position: 5 });
    expect(await rateAlignment(pair, 1, overlap)).toBe(SUPPORT[support]);
  },
);

test.each(["earlier", "later"])(
  "an overlap has no values when the %s history was deleted",
  async (side) => {
    const stamps = buildStamps(0, 3);
    const pair = await storeLogPair(
      { stamps, isDeleted: side === "earlier" },
      { stamps, isDeleted: side === "later" },
    );
    expect(
      await compareOverlap(pair, { offset: 0, position: 2 }),
    ).toMatchObject(Array(3).fill({ temperature: null }));
  },
);

test("one missing temperature does not make an overlap count as a deleted history", async () => {
  const pair = await storeLogPair(
    { stamps: buildStamps(0, 6) },
    { stamps: buildStamps(1, 6), offset: 7200 },
  );
  const [first, ...others] = await compareOverlap(pair, {
    offset: 1,
    position: 5,
  });
  expect(
    await rateAlignment(pair, 1, [{ ...first, temperature: null }, ...others]),
  ).toBe(SUPPORT.plausible);
});

describe("without a clock", () => {
  const traits = { numbering: "seconds" };

  test.each([
    [[-100], null],
    [[600], 0],
  ])(
    "after a log that ends at 1, one with the stamps %j has the counter offset %p",
    async (stamps, expected) => {
      expect(
        findCounterOffset(
          await storeLogPair({ traits, stamps: [-100] }, { traits, stamps }),
        ),
      ).toBe(expected);
    },
  );

  test.each([
    [[3000], true, 3000],
    [[3000, 3600], true, null],
    [[3000, 3600], false, 3000],
  ])(
    "of the offsets %j that fit, with awaitsRecords=%p, %p is chosen",
    async (offsets, awaitsRecords, expected) => {
      const log = { traits, stamps: buildStamps(-9, 10, -100) };
      const alignments = offsets.map((offset) => ({ offset, position: -100 }));
      expect(
        await selectOffset(
          await storeLogPair(log, log),
          alignments,
          awaitsRecords,
        ),
      ).toBe(expected);
    },
  );

  test.each([
    ["earlier", [700], [-100]],
    ["later", [-100], [700]],
  ])(
    "no alignment is listed when the %s log has only records from the future",
    async (_side, earlierStamps, laterStamps) => {
      const reading = { position: 1 };
      const pair = await storeLogPair(
        { traits, stamps: earlierStamps, reading },
        { traits, stamps: laterStamps, reading },
      );
      expect(
        await listAlignments(pair, async () => [{ position: -100 }]),
      ).toEqual([]);
    },
  );

  test("a record that is stamped over five minutes after the reading is not the newest", async () => {
    const log = await storeLog({
      traits,
      stamps: [-500, 100, 700],
      reading: { position: 1 },
    });
    expect(findNewestPosition(log)).toBe(100);
  });
});

import { range } from "d3-array";
import { DEFAULT_STEP_SECONDS } from "@/constants/history";
import { DAY_SECONDS } from "@/constants/time";
import {
  compareOverlap,
  computeCounterOffset,
} from "@/service/log/identity/compareOverlap";
import { countEvidenceBits } from "@/service/log/identity/countEvidenceBits";
import { LogReader } from "@/service/log/identity/LogReader";
import { rateAlignment, SUPPORT } from "@/service/log/identity/rateAlignment";
import { computeMeanStep } from "@/service/log/logSpacing";
import {
  buildAgedLog,
  buildFlatLog,
} from "@/tests/support/core/logDescriptions";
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
  [600, "a gap of three days", [...buildStamps(0, 9), ...buildStamps(440, 9)]],
  [600, "two records", buildStamps(0, 2)],
  [
    DAY_SECONDS,
    "daily records",
    range(3).map((day) => START_TIME + day * DAY_SECONDS),
  ],
  [DEFAULT_STEP_SECONDS, "one record", [START_TIME]],
])(
  "the mean step is %p s for a log with %s",
  async (expected, _description, stamps) => {
    expect(computeMeanStep(await storeLog({ stamps }))).toBe(expected);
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
test("a record that one log lacks does not hide a later difference", async () => {
  const stamps = buildStamps(-2, 3, -100);
  const pair = await storeLogPair(
    buildAgedLog(0, { stamps }),
    buildAgedLog(0, {
      stamps: stamps.toSpliced(1, 1),
      temperatures: [500, 501],
    }),
  );
  expect(await compareOverlap(pair, { offset: 0, position: -100 })).toBeNull();
});

test("a humidity that one log lacks is no evidence", async () => {
  const pair = await storeLogPair(
    buildFlatLog(0, 1, { humidities: [5000] }),
    buildFlatLog(0, 1),
  );
  expect(await compareOverlap(pair, { offset: 0, position: 0 })).toMatchObject([
    { temperature: 500, humidity: null },
  ]);
});

test("the counter offset allows for an earlier alignment of either log", async () => {
  const pair = await storeLogPair(
    buildFlatLog(0, 10, { reading: { sensorPosition: 9 } }),
    buildFlatLog(0, 10, { reading: { sensorPosition: 7 } }),
  );
  expect(computeCounterOffset(pair)).toBe(-2);
});

describe("a log's reader", () => {
  test("lists the landmarks that no stored record covers, up to the end of the range", async () => {
    const { sql, logs } = await storeLogs(
      buildFlatLog(3, 2, { firstPosition: 3 }),
    );
    const landmarks = range(2, 7).map((position) => ({
      position,
      sensorTime: START_TIME,
    }));
    const reader = new LogReader(sql, { ...logs[0], landmarks });
    expect(await reader.readRange({ from: 0, to: 6 })).toMatchObject([
      { position: 2, temperature: null },
      { position: 3, temperature: 500 },
      { position: 4, temperature: 500 },
      { position: 5, temperature: null },
    ]);
  });

  test("finds only the records with a given stamp", async () => {
    const { sql, logs } = await storeLogs({
      stamps: [...buildStamps(0, 3), ...buildStamps(0, 3)],
    });
    expect(
      await new LogReader(sql, logs[0]).findByStamp(START_TIME + 600),
    ).toMatchObject([{ position: 1 }, { position: 4 }]);
  });
});

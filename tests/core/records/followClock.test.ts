import { buildOutline } from "@/service/dating/outline";
import {
  boundBackwardJump,
  boundOffset,
  listBackwardSteps,
  listDistinctStamps,
} from "@/service/log/identity/followClock";
import { COUNT_FROM_ZERO, WITH_GAP } from "@/tests/support/core/datedRuns";
import {
  buildReading,
  buildStamps,
  storeLogs,
} from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

const storeLog = async (description) => (await storeLogs(description)).logs[0];

test.each([
  ["no jump", buildStamps(5, 5), { min: 5000, max: 5000 }],
  ["a backward jump of an hour", buildStamps(-1, 5), { min: 1400, max: 1400 }],
  [
    "a forward step of two hours",
    buildStamps(17, 5),
    { min: 12_200, max: 12_200 },
  ],
  [
    "a step that is 500 s short",
    buildStamps(5, 5, START_TIME - 500),
    { min: 4500, max: 4500 },
  ],
  [
    "a new interval",
    [4800, 6600, 8400].map((seconds) => START_TIME + seconds),
    { min: 5000, max: 5000 },
  ],
  ["an odd last step", [START_TIME + 5400], { min: 5000, max: 5000 }],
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
  ["a forward step is a gap", buildStamps(17, 5, 0), 5000],
  ["a short step is a restart", buildStamps(6, 5, -500), undefined],
])("in a count from zero, %s", async (_rule, laterStamps, expected) => {
  const log = await storeLog({
    stamps: [...COUNT_FROM_ZERO, ...laterStamps],
    offset: 5000,
  });
  expect(boundOffset(log, { position: 0, sensorTime: 600 })?.min).toBe(
    expected,
  );
});

test.each([
  [4, 1000],
  [5, 5000],
  [10, undefined],
])(
  "between two readings, record %p has the next one's offset of %p s",
  async (position, expected) => {
    const log = await storeLog({
      stamps: buildStamps(0, 10),
      earlierReadings: [buildReading(5, START_TIME + 2500, 1000)],
      offset: 5000,
    });
    const record = { position, sensorTime: START_TIME + position * 600 };
    expect(boundOffset(log, record)?.min).toBe(expected);
  },
);

test("missing records that skip time may have had a longer interval", async () => {
  const log = await storeLog({
    stamps: buildStamps(0, 5),
    reading: {
      position: 10,
      sensorTime: START_TIME + 9000,
      phoneTime: START_TIME + 9000,
    },
  });
  expect(
    boundOffset(log, { position: 0, sensorTime: START_TIME }),
  ).toMatchObject({ min: 0, max: 3600 });
});

test("a setting between a deleted record and its reading is known to one interval", async () => {
  const log = await storeLog({
    stamps: buildStamps(0, 5),
    isDeleted: true,
    traits: { rangeSeconds: 600 },
    reading: { sensorTime: START_TIME, phoneTime: START_TIME + 5000 },
  });
  expect(boundOffset(log, log.landmarks.at(-1))).toMatchObject({
    min: 2000,
    max: 2600,
  });
});

test.each([
  ["no jump", buildStamps(0, 10), Infinity, Infinity],
  [
    "two backward jumps",
    [0, -1, -2].flatMap((index) => buildStamps(index, 5)),
    3,
    3,
  ],
  ["a gap before a backward jump", [...WITH_GAP, ...buildStamps(10, 5)], 3, 8],
  ["a first setting", [...COUNT_FROM_ZERO, ...buildStamps(0, 5)], 3, Infinity],
  ["a corrupt stamp at that record", buildStamps(0, 10).with(2, 4e9), 1, 1],
  ["a later corrupt stamp", buildStamps(0, 10).with(5, 4e9), 3, Infinity],
])(
  "the distance from the third record to a backward jump is bounded in a log with %s",
  async (_description, stamps, min, max) => {
    const log = await storeLog({ stamps });
    expect(
      boundBackwardJump(log, { position: 2, sensorTime: stamps[2] }),
    ).toEqual({ min, max });
  },
);

test("backward steps include a repeated stamp, and end at the given record", async () => {
  const stamps = [0, 600, 600, 1200, 300, 900, 0].map(
    (seconds) => START_TIME + seconds,
  );
  expect(
    listBackwardSteps(await storeLog({ stamps }), { position: 4 }),
  ).toEqual([0, 900]);
});

test("the stamps of overlapping segments are listed once, in order", () => {
  const segments = [0, 1].map((firstPosition) => ({
    numbering: "index",
    firstPosition,
    lastPosition: firstPosition + 8,
    firstStamp: START_TIME + firstPosition * 600,
    outline: buildOutline(buildStamps(firstPosition, 9)),
  }));
  expect(
    listDistinctStamps(segments).map(
      ({ position, follows }) => `${position} ${follows}`,
    ),
  ).toEqual([
    "0 hole",
    "1 neighbor",
    "2 neighbor",
    "3 neighbor",
    "6 regularSteps",
    "7 neighbor",
    "8 neighbor",
    "9 neighbor",
  ]);
});

import { range } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import { readLogs, updateLog } from "@/service/database/logs/log.queries";
import { createLog } from "@/service/log/appendToLog";
import { alignByStamps } from "@/service/log/identity/alignByStamps";
import {
  compareOverlap,
  computeCountChange,
  computeCounterOffset,
} from "@/service/log/identity/compareOverlap";
import { joinChangedLog } from "@/service/log/identity/joinLogs";
import { LogReader } from "@/service/log/identity/LogReader";
import { computeMeanStep } from "@/service/log/logSpacing";
import {
  buildAgedLog,
  buildFlatLog,
  COUNTER,
  DELETED,
  UNFINISHED,
} from "@/tests/support/core/logDescriptions";
import {
  buildReading,
  buildStamps,
  storeDatedLogs,
  storeLogPair,
  storeLogs,
} from "@/tests/support/core/storedLogs";
import { appendRecords } from "@/tests/support/core/storedSegments";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;
const HIGH_POSITION = 90_000;

/** Stores two logs, the first with further records at `positions`. */
async function storeExtendedPair(first, positions, second) {
  const stored = await storeLogs(first, second);
  await appendRecords(stored, stored.logs[0], positions);
  const logs = await readLogs(stored.sql, stored.sensorId);
  const [earlier, later] = logs.map((log) => new LogReader(stored.sql, log));
  return { earlier, later };
}

describe("a log with missing records", () => {
  const NEWEST_PART = buildFlatLog(20, 5, { firstPosition: 20 });

  test.each([
    ["an older part breaks off", range(5), 2],
    ["the newest of many parts breaks off", range(0, 10, 2), 22],
  ])("is joined where %s", async (_place, positions, firstIndex) => {
    const later = buildFlatLog(firstIndex, 6);
    expect(
      await alignByStamps(
        await storeExtendedPair(NEWEST_PART, positions, later),
      ),
    ).toBe(firstIndex);
  });
});

describe("a stored log whose positions are far from the sensor's", () => {
  const buildStoredLog = (fields) =>
    buildFlatLog(0, 10, {
      firstPosition: HIGH_POSITION,
      reading: { sensorPosition: 10 },
      ...fields,
    });

  test.each([15, 5])("is joined to a log of %p records", async (count) => {
    const pair = await storeLogPair(buildStoredLog(), buildFlatLog(0, count));
    expect(await alignByStamps(pair)).toBe(HIGH_POSITION);
  });

  test("still contradicts a counter that was reset", async () => {
    const pair = await storeLogPair(
      buildStoredLog(COUNTER),
      buildFlatLog(20, 15, COUNTER),
    );
    expect(await alignByStamps(pair)).toBeNull();
  });
});

test("the counter of a stopping clock needs no overlap", async () => {
  const traits = { numbering: "counter", powerLoss: "clockStops" };
  const pair = await storeLogPair(
    buildFlatLog(0, 10, { traits }),
    buildFlatLog(20, 10, { traits, firstPosition: 20 }),
  );
  expect(await alignByStamps(pair)).toBe(0);
});

test.each([
  ["equally supported, the longer overlap wins", 0, -1],
  ["supported by the numbering, that wins over a longer overlap", 2, 0],
])(
  "of two alignments, if one is %s",
  async (_rule, firstPosition, expected) => {
    const pair = await storeLogPair(buildFlatLog(0, 3, UNFINISHED), {
      stamps: [...buildStamps(2, 1), ...buildStamps(0, 4)],
      offset: -7450,
      firstPosition,
    });
    expect(await alignByStamps(pair)).toBe(expected);
  },
);

test("two logs are also compared after the position at which they are aligned", async () => {
  const pair = await storeLogPair(
    buildFlatLog(0, 3),
    buildFlatLog(0, 3, { temperatures: [500, 500, 501] }),
  );
  expect(await compareOverlap(pair, { offset: 0, position: 0 })).toBeNull();
});

test("the sensor's count is taken from each log's latest reading", async () => {
  const pair = await storeLogPair(
    buildFlatLog(0, 10, {
      earlierReadings: [buildReading(5, T + 2500)],
      reading: { sensorPosition: 8 },
    }),
    buildFlatLog(2, 9),
  );
  expect({
    countChange: computeCountChange(pair),
    counterOffset: computeCounterOffset(pair),
  }).toEqual({ countChange: 1, counterOffset: 2 });
});

test("a record that a log holds twice is read once", async () => {
  const log = buildFlatLog(0, 3);
  const { earlier } = await storeExtendedPair(log, [1], log);
  const records = await earlier.readRange({ from: 0, to: 3 });
  expect(records.map(({ position }) => position)).toEqual([0, 1, 2]);
});

test("a last segment of one record leaves the mean step to the one before", async () => {
  const log = buildFlatLog(0, 3);
  const { earlier } = await storeExtendedPair(log, [3], log);
  expect(computeMeanStep(earlier.log)).toBe(600);
});

test("the mean step is that of the newest segment", async () => {
  const log = { stamps: [T, T + 60] };
  const { earlier } = await storeExtendedPair(log, [2, 3], log);
  expect(computeMeanStep(earlier.log)).toBe(600);
});

test("a deleted history keeps its landmarks when a download joins it", async () => {
  const { logs } = await storeDatedLogs(
    buildFlatLog(0, 10, DELETED),
    buildFlatLog(5, 10),
  );
  expect(logs).toMatchObject([
    { landmarks: range(10).map((position) => ({ position })) },
  ]);
});

test("a download joins two logs that were compared before it came", async () => {
  const { sql, storage, sensorId, logs } = await storeLogs(
    buildFlatLog(0, 10),
    buildFlatLog(15, 10),
    buildFlatLog(5, 30),
  );
  for (const log of logs.slice(0, 2))
    await updateLog(sql, { ...log, hasChanged: false });
  await storage.jobs.runAllQueues();
  expect(await readLogs(sql, sensorId)).toHaveLength(1);
});

test("a restored copy joins its settled original before a newer log is compared", async () => {
  const { sql, sensorId, logs } = await storeLogs(
    buildFlatLog(0, 10),
    buildFlatLog(50, 10),
  );
  await updateLog(sql, { ...logs[0], hasChanged: false });
  await createLog(sql, sensorId, logs[0]);
  await joinChangedLog(sql, sensorId);
  expect(await readLogs(sql, sensorId)).toMatchObject(
    logs.map(({ id }) => ({ id })),
  );
});

test("the log that was read first keeps its positions, although it was also read last", async () => {
  const stored = await storeLogs(buildFlatLog(0, 10), buildFlatLog(5, 10));
  const readings = [
    buildReading(15, T + 8600, 0, { id: (T + 8600) * 1000, sequence: 99 }),
  ];
  await appendRecords(stored, stored.logs[0], [], { readings });
  await joinChangedLog(stored.sql, stored.sensorId);
  expect(await readLogs(stored.sql, stored.sensorId)).toMatchObject([
    { readings: [{ position: 10 }, { position: 15 }, { position: 15 }] },
  ]);
});

describe("a search by values finds a log", () => {
  const STORED = buildAgedLog(0, { temperatures: range(10) });
  const buildOtherLogs = (fields) =>
    range(1, 6).map((day) => buildAgedLog(day * DAY_SECONDS, fields));

  test.each([
    ["after five others", [...buildOtherLogs(), STORED]],
    ["before five that have no records", [STORED, ...buildOtherLogs(DELETED)]],
  ])("that was read %s", async (_order, descriptions) => {
    const { sql, sensorId } = await storeLogs(
      ...descriptions,
      buildAgedLog(9 * DAY_SECONDS, { temperatures: range(2, 12) }),
    );
    await joinChangedLog(sql, sensorId);
    expect(await readLogs(sql, sensorId)).toHaveLength(descriptions.length);
  });
});

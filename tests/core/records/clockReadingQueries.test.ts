import {
  locateReading,
  readLatestSequence,
  readNextReading,
  readReadingPositions,
  writeCheckResult,
} from "@/service/database/logs/clockReading.queries";
import {
  moveLogContents,
  readLogReadings,
} from "@/service/database/logs/log.queries";
import { createLog, storeClockReading } from "@/service/log/appendToLog";
import { buildReading, storeLogs } from "@/tests/support/core/storedLogs";

const NEW_LOG = {
  traits: { powerLoss: "clockStops", numbering: "index", rangeSeconds: 3600 },
  landmarks: [{ position: 3, sensorTime: 40 }],
};

/** Stores a log for each list of readings. Their ids count from 1. */
async function storeReadings(...readingsByLog) {
  const stored = await storeLogs();
  for (const readings of readingsByLog)
    await createLog(stored.sql, stored.sensorId, {
      ...NEW_LOG,
      readings: readings.map((fields) =>
        buildReading(0, 0, 0, { sequence: fields.id, ...fields }),
      ),
    });
  return stored;
}

async function readReadings({ sql, sensorId }) {
  return (await readLogReadings(sql, sensorId)).flatMap((log) => log.readings);
}

test.each([
  [{}, { precisionSeconds: 5, precedesRestart: false }],
  [{ precisionSeconds: 60, precedesRestart: true }, {}],
])(
  "a request's reading with %j is stored as a new log, and as unchecked",
  async (fields, expectedDefaults) => {
    const { sql, sensorId } = await storeLogs();
    const state = { readAtMs: 7999.9, sensorTime: 50, endPosition: 4 };
    await storeClockReading(sql, sensorId, NEW_LOG, { ...state, ...fields });
    const expected = {
      id: 7999,
      phoneTime: 7,
      sensorTime: 50,
      position: 4,
      sensorPosition: 4,
      hasFailedCheck: null,
      ...fields,
      ...expectedDefaults,
    };
    expect(await readLogReadings(sql, sensorId)).toMatchObject([
      { ...NEW_LOG, readings: [expected] },
    ]);
  },
);

test("readings are ordered by position, and then by sequence whatever the phone's clock said", async () => {
  const stored = await storeReadings([
    { id: 1, sequence: 1, position: 9 },
    { id: 2, sequence: 3, position: 5 },
    { id: 3, sequence: 2, position: 5 },
  ]);
  expect((await readReadings(stored)).map(({ id }) => id)).toEqual([3, 2, 1]);
});

test.each([
  ["their first reading", [{ id: 5 }], [{ id: 1 }, { id: 9 }]],
  [
    "sequence before phone time",
    [{ id: 1, sequence: 9 }],
    [{ id: 2, sequence: 8 }],
  ],
  [
    "phone time if two phones gave one sequence",
    [{ id: 2, sequence: 9 }],
    [{ id: 1, sequence: 9 }],
  ],
])(
  "logs are ordered by %s, not by their arrival",
  async (_order, newer, older) => {
    const { sql, sensorId } = await storeReadings(newer, older);
    const logs = await readLogReadings(sql, sensorId);
    expect(logs.map(({ id }) => id)).toEqual([2, 1]);
  },
);

test("the latest sequence is the highest in any of the sensor's logs", async () => {
  const { sql, sensorId } = await storeReadings(
    [{ id: 1, sequence: 30 }],
    [{ id: 20 }],
  );
  expect(await readLatestSequence(sql, sensorId)).toBe(30);
});

test("a reading that a restored copy shares is located in the original log", async () => {
  const { sql, sensorId } = await storeReadings(
    [{ id: 7, position: 50 }],
    [{ id: 7, position: 5 }],
  );
  expect(await locateReading(sql, sensorId, 7)).toMatchObject({
    logId: 1,
    position: 50,
  });
});

test("a check's result is written to the readings of its download only", async () => {
  const stored = await storeReadings(
    [1, 2].map((id) => ({ id, hasFailedCheck: null })),
    [3, 4].map((id) => ({ id, hasFailedCheck: null })),
  );
  await writeCheckResult(stored.sql, stored.sensorId, [2, 3], true);
  await writeCheckResult(stored.sql, stored.sensorId, [4], false);
  expect(
    (await readReadings(stored)).map(({ hasFailedCheck }) => hasFailedCheck),
  ).toEqual([null, true, true, false]);
});

describe("with readings at the positions 5, 5, 10 and 20, beside another log", () => {
  let sql;

  beforeAll(async () => {
    ({ sql } = await storeReadings(
      [
        { id: 1, sequence: 3, position: 5 },
        { id: 2, sequence: 2, position: 5 },
        { id: 4, position: 10 },
        { id: 5, position: 20 },
      ],
      [{ id: 6, position: 30 }],
    ));
  });

  test.each([
    [4, { readingId: 2, position: 5 }],
    [5, { readingId: 4, position: 10 }],
    [25, { readingId: 5, position: 20 }],
  ])("record %p refers to the reading %j", async (position, expected) => {
    expect(await readNextReading(sql, 1, position)).toEqual(expected);
  });

  test("only those positions cut the log's segments", async () => {
    expect(await readReadingPositions(sql, 1)).toEqual([5, 5, 10, 20]);
  });
});

test("joining moves a log's readings, and keeps the target's copy of a shared one", async () => {
  const stored = await storeReadings(
    [{ id: 1, position: 15, hasFailedCheck: true }],
    [
      { id: 1, position: 5, hasFailedCheck: null },
      { id: 2, position: 8, sensorTime: 100 },
    ],
  );
  await moveLogContents(stored.sql, 2, 1, { position: 10, sensorTime: 20 });
  expect(await readReadings(stored)).toMatchObject([
    { id: 1, position: 15, hasFailedCheck: true },
    { id: 2, position: 18, sensorTime: 120, sensorPosition: 0 },
  ]);
});

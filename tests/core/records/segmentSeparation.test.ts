import { range } from "d3-array";
import { readLogs } from "@/service/database/logs/log.queries";
import { appendToLog } from "@/service/log/appendToLog";
import { countLogRecords } from "@/service/log/receivedRanges";
import {
  buildAgedLog,
  buildFlatLog,
} from "@/tests/support/core/logDescriptions";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import {
  buildReading,
  buildStamps,
  storeDatedLogs,
  storeLogs,
} from "@/tests/support/core/storedLogs";
import { appendRecords } from "@/tests/support/core/storedSegments";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;

async function readSegmentsByLog({ sql, sensorId }) {
  return (await readLogs(sql, sensorId)).map(({ segments }) => segments);
}

async function readPositionRanges(stored) {
  return (await readSegmentsByLog(stored)).map((segments) =>
    segments.map((segment) => [segment.firstPosition, segment.lastPosition]),
  );
}

test("a restored reading cuts the segment that it lies in", async () => {
  const stored = await storeDatedLogs(
    buildFlatLog(0, 10, { earlierReadings: [buildReading(0, T - 100)] }),
  );
  const readings = [
    buildReading(9, T + 4900, 0, { id: (T + 4900) * 1000, sequence: 0 }),
  ];
  await appendRecords(stored, stored.logs[0], [], { readings });
  await stored.storage.jobs.runAllQueues();
  expect(await readSegmentsByLog(stored)).toMatchObject([
    [{ recordCount: 9 }, { recordCount: 1 }],
  ]);
});

test("a download does not extend the pending segment of another log", async () => {
  const stored = await storeLogs(
    buildFlatLog(0, 5, { isNew: true }),
    buildFlatLog(50, 3, { isNew: true }),
  );
  await appendRecords(stored, stored.logs[0], [5], { isNew: true });
  expect(await readSegmentsByLog(stored)).toMatchObject([
    [{ recordCount: 5 }, { recordCount: 1 }],
    [{ recordCount: 3 }],
  ]);
});

test("records and their checkpoint take the positions that their reading has in the stored log", async () => {
  const stored = await storeLogs(
    buildFlatLog(5, 5, { firstPosition: 105, startPosition: null }),
  );
  await appendRecords(stored, stored.logs[0], range(5), {
    reference: { readingId: stored.logs[0].readings[0].id, position: 10 },
    startPosition: 0,
    receivedRanges: [{ from: 0, to: 5 }],
  });
  expect(await readLogs(stored.sql, stored.sensorId)).toMatchObject([
    {
      startPosition: 100,
      receivedRanges: [{ from: 100, to: 110 }],
      segments: [{ firstPosition: 100, firstStamp: T }, { firstPosition: 105 }],
    },
  ]);
});

test("records that refer to no stored reading are refused", async () => {
  const { sql, sensorId } = await storeLogs();
  const reference = { readingId: 7, position: 0 };
  await expect(appendToLog(sql, sensorId, { reference })).rejects.toMatchObject(
    { code: "unexpected", message: expect.stringContaining("readingId=7") },
  );
});

describe("a log without a clock", () => {
  const STORED_AGES = [-1900, -1300, -700];

  async function downloadAgain(ages, temperature = 500) {
    const stored = await storeDatedLogs(
      buildAgedLog(0, {
        stamps: STORED_AGES,
        reading: { position: 1, sensorTime: 0, phoneTime: T },
      }),
    );
    const records = ages.map((age) => ({
      position: age,
      sensorTime: age,
      temperature,
      humidity: null,
      batteryPercent: null,
    }));
    await appendRecords(stored, stored.logs[0], [], { records });
    await stored.storage.jobs.runAllQueues();
    return stored;
  }

  test("keeps a segment as it is when its records come again", async () => {
    const stored = await downloadAgain(STORED_AGES);
    expect(await readSegmentsByLog(stored)).toEqual([stored.logs[0].segments]);
  });

  test("stores the records on both sides of a segment apart", async () => {
    const stored = await downloadAgain([-2500, ...STORED_AGES, -100]);
    expect(await readPositionRanges(stored)).toEqual([
      [
        [-2500, -2500],
        [-1900, -700],
        [-100, -100],
      ],
    ]);
  });

  test("gains a record that the first download lost", async () => {
    const stored = await storeDatedLogs(
      buildAgedLog(0, { stamps: buildStamps(-9, 10, -100).toSpliced(4, 1) }),
      buildAgedLog(0),
    );
    const history = accessHistory(stored.storage, stored.sensorId);
    expect(
      (await history.readRecords()).map(({ timestamp }) => timestamp),
    ).toEqual(buildStamps(-9, 10, T - 100));
  });

  test("gains a lost record that has no values", async () => {
    const stored = await downloadAgain([-1000], null);
    expect(countLogRecords(await readLogs(stored.sql, stored.sensorId))).toBe(
      4,
    );
  });

  test("stores no clock shift with its rows", async () => {
    const { storage, sensorId } = await downloadAgain([]);
    expect(await accessHistory(storage, sensorId).readRecords()).toMatchObject([
      { timestamp: T - 1900, clockShift: 0 },
      { timestamp: T - 1300, clockShift: 0 },
      { timestamp: T - 700, clockShift: 0 },
    ]);
  });

  test("gains a temperature that the first download lost", async () => {
    const stored = await storeLogs(buildAgedLog(0, { stamps: [-100] }));
    for (const temperature of [null, 700]) {
      const record = { position: -700, sensorTime: -700, humidity: 4000 };
      await appendRecords(stored, stored.logs[0], [], {
        records: [{ ...record, temperature, batteryPercent: null }],
      });
      await stored.storage.jobs.runAllQueues();
    }
    const history = accessHistory(stored.storage, stored.sensorId);
    expect(await history.readRecords()).toMatchObject([
      { temperature: 700, humidity: 4000 },
      { temperature: 500 },
    ]);
  });
});

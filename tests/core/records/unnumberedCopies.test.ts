import { range } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import { readSegments } from "@/service/database/logs/segment.queries";
import { compareWithUnnumbered } from "@/service/log/unnumbered/compareWithUnnumbered";
import {
  mergeExcludedRecords,
  mergeUnnumberedRecords,
} from "@/service/log/unnumbered/mergeUnnumberedRecords";
import { COUNT_FROM_ZERO } from "@/tests/support/core/datedRuns";
import {
  buildAgedLog,
  buildFlatLog,
} from "@/tests/support/core/logDescriptions";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { storeDatedLogs, storeLogs } from "@/tests/support/core/storedLogs";
import {
  buildExcludedRecord,
  buildUnnumberedRecord,
} from "@/tests/support/core/storedSegments";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;

async function mergeIntoLog(description, mergeRecords, records) {
  const { sql, storage, sensorId } = await storeDatedLogs(description);
  await mergeRecords(sql, sensorId, records);
  await storage.jobs.runAllQueues();
  return accessHistory(storage, sensorId).readInfo();
}

/** Resolves to those of `records` that copy one of `unnumberedRecords`. */
async function findCopies(unnumberedRecords, records, hasClock = true) {
  const { sql, sensorId } = await storeLogs();
  await mergeUnnumberedRecords(sql, sensorId, unnumberedRecords);
  const { originals } = await compareWithUnnumbered(sql, sensorId, records, {
    hasClock,
    doubtSeconds: 0,
  });
  return [...originals.keys()];
}

const buildShiftedRecord = (stamp, clockShift) =>
  buildUnnumberedRecord(stamp + clockShift, { clockShift });

test.each([
  ["oldest", T - 5500 - 250],
  ["newest", T - 100 + 250],
])(
  "the %s record of a log without a clock is recognized in a restored one 250 s beyond it",
  async (_end, timestamp) => {
    const records = [buildUnnumberedRecord(timestamp)];
    expect(
      await mergeIntoLog(buildAgedLog(0), mergeUnnumberedRecords, records),
    ).toMatchObject({ recordCount: 10 });
  },
);

test.each([
  ["oldest", T],
  ["newest", T + 2400],
])(
  "the %s record of a log is recognized by its stamp in a restored one of another day",
  async (_end, stamp) => {
    const records = [buildShiftedRecord(stamp, DAY_SECONDS)];
    expect(
      await mergeIntoLog(buildFlatLog(0, 5), mergeUnnumberedRecords, records),
    ).toMatchObject({ recordCount: 5 });
  },
);

test("a single record that version 1 set aside gives way to its dated copy", async () => {
  const records = [buildExcludedRecord(T)];
  expect(
    await mergeIntoLog(buildFlatLog(0, 5), mergeExcludedRecords, records),
  ).toMatchObject({ recordCount: 5, excludedCount: 0 });
});

test("records that both versions set aside count once, although version 1 received them earlier", async () => {
  const log = {
    stamps: COUNT_FROM_ZERO,
    reading: { sensorTime: 50, phoneTime: T + DAY_SECONDS },
  };
  const records = COUNT_FROM_ZERO.map((stamp) => buildExcludedRecord(stamp));
  expect(await mergeIntoLog(log, mergeExcludedRecords, records)).toMatchObject({
    excludedCount: 5,
  });
});

test("restoring a record that is already set aside leaves the dated segments alone", async () => {
  const { sql, storage, sensorId } = await storeDatedLogs(buildFlatLog(0, 5));
  const records = [buildExcludedRecord(T, { temperature: 900 })];
  await mergeExcludedRecords(sql, sensorId, records);
  await storage.jobs.runAllQueues();
  await mergeExcludedRecords(sql, sensorId, records);
  expect(await readSegments(sql, sensorId)).toMatchObject([{ state: "dated" }]);
});

test("an unnumbered record is recognized while a download awaits dating", async () => {
  const { sql, sensorId } = await storeLogs(buildFlatLog(50, 5));
  await mergeUnnumberedRecords(sql, sensorId, [buildShiftedRecord(T, 0)]);
  expect(
    await mergeUnnumberedRecords(sql, sensorId, [buildShiftedRecord(T, 900)]),
  ).toBe(0);
});

test.each([
  [30, 1],
  [31, 0],
])(
  "a single record without a clock, %p s from an equal unnumbered one, gives %p copies",
  async (seconds, expectedCount) => {
    expect(
      await findCopies(
        [buildUnnumberedRecord(T)],
        [buildUnnumberedRecord(T + seconds)],
        false,
      ),
    ).toHaveLength(expectedCount);
  },
);

test.each([
  [-6, 0],
  [-5, 1],
  [5, 1],
  [6, 0],
])(
  "a record without a clock whose value was stored %p minutes later gives %p copies",
  async (minutes, expectedCount) => {
    const unnumbered = range(-10, 11).map((minute) =>
      buildUnnumberedRecord(T + 60 * minute, { temperature: minute }),
    );
    const records = range(-2, 3).map((minute) =>
      buildUnnumberedRecord(T + 60 * minute, {
        temperature: minute === 0 ? minutes : 900,
      }),
    );
    expect(await findCopies(unnumbered, records, false)).toHaveLength(
      expectedCount,
    );
  },
);

test("a record is a copy, however it is shifted, if version 1 stored records after its time", async () => {
  const unnumbered = [T, T + DAY_SECONDS].map((stamp) =>
    buildShiftedRecord(stamp, 0),
  );
  const records = [buildShiftedRecord(T, 7200)];
  expect(await findCopies(unnumbered, records)).toEqual(records);
});

test.each([
  ["goes on", 1200, 2],
  ["repeats", 600, 1],
  ["goes back", 0, 1],
])(
  "after a copy, a stamp that %s to %p s, dated after all unnumbered records, makes %p copies",
  async (_step, seconds, expectedCount) => {
    const unnumbered = [T, T + 600, T + 1200].map((stamp) =>
      buildShiftedRecord(stamp, 0),
    );
    const records = [unnumbered[1], buildShiftedRecord(T + seconds, 7200)];
    expect(await findCopies(unnumbered, records)).toHaveLength(expectedCount);
  },
);

test("records are recognized although a clock that was set back gave two of them one stamp", async () => {
  const records = [
    buildShiftedRecord(T, 0),
    { ...buildShiftedRecord(T, 3600), temperature: 600 },
    buildShiftedRecord(T + 3600, 3600),
    buildShiftedRecord(T + DAY_SECONDS, 0),
  ];
  expect(await findCopies(records, records)).toHaveLength(4);
});

test("of several equal rows with its stamp, a record copies the nearest", async () => {
  const { sql, sensorId } = await storeLogs();
  const rows = [T, T + DAY_SECONDS, T + 2 * DAY_SECONDS].map((shift) =>
    buildShiftedRecord(600, shift),
  );
  await mergeUnnumberedRecords(sql, sensorId, rows);
  const { originals } = await compareWithUnnumbered(sql, sensorId, [rows[1]], {
    hasClock: true,
    doubtSeconds: Infinity,
  });
  expect([...originals.values()]).toEqual([rows[1]]);
});

test("another count from zero is restored whole, although some of its values equal the stored ones", async () => {
  const { sql, sensorId } = await storeLogs();
  const buildCountFromZero = (clockShift, temperatures) =>
    temperatures.map((temperature, index) => ({
      ...buildShiftedRecord(600 * index, clockShift),
      temperature,
    }));
  await mergeUnnumberedRecords(
    sql,
    sensorId,
    buildCountFromZero(T, [500, 510, 520]),
  );
  expect(
    await mergeUnnumberedRecords(
      sql,
      sensorId,
      buildCountFromZero(T + 1800, [500, 490, 520]),
    ),
  ).toBe(3);
});

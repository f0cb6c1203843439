import { range } from "d3-array";
import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import { appendToLog, storeClockReading } from "@/service/log/appendToLog";
import { readTimeEvidence } from "@/service/log/timeEvidence";
import { openEmptyHistory } from "@/tests/support/core/storageFixtures";

const READ_AT = 1_790_000_000;
const RECORD_COUNT = 3000;
const getTrueTime = (position) => READ_AT - 60 * (RECORD_COUNT - position);

async function openLog() {
  const { sql, storage, history } = await openEmptyHistory();
  const { registry } = storage;
  const { sensorId } = history;
  let reference;
  return {
    sql,
    async beginRequest(sensorTime = READ_AT) {
      const traits = { powerLoss: "clockRestarts", numbering: "counter" };
      reference = await registry.updateSensors(() =>
        storeClockReading(
          sql,
          sensorId,
          { traits, landmarks: [] },
          { sensorTime, readAtMs: READ_AT * 1000, endPosition: RECORD_COUNT },
        ),
      );
    },
    appendRecords: (from, to, getStamp = getTrueTime) =>
      registry.updateSensors(() =>
        appendToLog(sql, sensorId, {
          reference,
          isNew: true,
          startPosition: 0,
          receivedRanges: [{ from, to }],
          records: range(from, to).map((position) => ({
            position,
            sensorTime: getStamp(position),
            temperature: 400 + (position % 97),
            humidity: null,
            batteryPercent: null,
          })),
        }),
      ),
    finishDating: () => registry.finishJobs([sensorId]),
    readTimes: async () =>
      (await history.readRecords()).map(({ timestamp }) => timestamp),
    readDoubts: async () =>
      (await readTimeEvidence(sql, sensorId, ALL_TIME)).uncertainSpans,
  };
}

test("a large batch is uncertain until the whole log is dated", async () => {
  const log = await openLog();
  await log.beginRequest();
  await log.appendRecords(0, 2000);
  expect(await log.readDoubts()).toMatchObject([
    { recordCount: 2000, doubt: { cause: "pending" } },
  ]);

  await log.appendRecords(2000, RECORD_COUNT);
  await log.finishDating();
  expect(await log.readDoubts()).toEqual([]);
});

test.each([0, DAY_SECONDS])(
  "dating writes no row again when the clock is steadily %i s ahead",
  async (leadSeconds) => {
    const log = await openLog();
    await log.beginRequest(READ_AT + leadSeconds);
    await log.appendRecords(
      0,
      RECORD_COUNT,
      (position) => getTrueTime(position) + leadSeconds,
    );
    const runStatement = jest.spyOn(log.sql, "runStatement");
    await log.finishDating();

    expect(runStatement).not.toHaveBeenCalledWith(
      expect.stringContaining("INSERT INTO record"),
      expect.anything(),
    );
    expect(await log.readTimes()).toEqual(range(RECORD_COUNT).map(getTrueTime));
  },
);

test("a batch moves when a later one shows that the clock was changed", async () => {
  const log = await openLog();
  await log.beginRequest(READ_AT - DAY_SECONDS);
  await log.appendRecords(0, 1500);
  await log.appendRecords(
    1500,
    RECORD_COUNT,
    (position) => getTrueTime(position) - DAY_SECONDS,
  );
  await log.finishDating();
  expect(await log.readTimes()).toEqual(range(RECORD_COUNT).map(getTrueTime));
});

test("a batch that may repeat another log's records gets no rows before they are compared", async () => {
  const log = await openLog();
  await log.beginRequest();
  await log.appendRecords(0, RECORD_COUNT);
  await log.finishDating();

  await log.beginRequest(READ_AT + 30 * DAY_SECONDS);
  await log.appendRecords(0, 2000);
  expect(await log.readTimes()).toHaveLength(RECORD_COUNT);
});

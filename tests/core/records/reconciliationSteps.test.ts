import { range } from "d3-array";
import { MAX_BATCH_PAGE_COUNT, PENDING_DOUBT } from "@/constants/history";
import { readPendingQueues } from "@/service/database/job.queries";
import { readLogs, updateLog } from "@/service/database/logs/log.queries";
import { writeDatingPlan } from "@/service/database/logs/segmentPlan.queries";
import { takeChangedSensors } from "@/service/database/sensors/changedSensor.queries";
import { createLog } from "@/service/log/appendToLog";
import { RECONCILE_LOGS_JOB } from "@/service/log/reconcileLogsJob";
import { applyDating } from "@/service/log/storing/applyDating";
import { getPlannedRuns, planDating } from "@/service/log/storing/planDating";
import { COUNT_FROM_ZERO } from "@/tests/support/core/datedRuns";
import { buildFlatLog } from "@/tests/support/core/logDescriptions";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import {
  buildReading,
  buildStamps,
  storeDatedLogs,
  storeLogs,
} from "@/tests/support/core/storedLogs";
import { appendRecords } from "@/tests/support/core/storedSegments";
import { START_TIME } from "@/tests/support/virtualTime";
import { computeAtOnce } from "@/utils/async/pausable";

const T = START_TIME;
const [PLANNING_STEP, STORING_STEP] = RECONCILE_LOGS_JOB.steps.slice(-2);

const preparePlan = ({ sql, sensorId }) =>
  PLANNING_STEP.prepareCursor((runQuery) => runQuery(sql), { sensorId });

async function storePlannedLogs(...descriptions) {
  const stored = await storeLogs(...descriptions);
  await writeDatingPlan(stored.sql, computeAtOnce(planDating(stored.logs)));
  return stored;
}

test("a reading queues the job although no record follows it", async () => {
  const { sql, sensorId, logs } = await storeDatedLogs(buildFlatLog(0, 5));
  await createLog(sql, sensorId, logs[0]);
  expect(await readPendingQueues(sql)).toHaveLength(1);
});

describe("when data arrives during the job", () => {
  let stored;

  beforeEach(async () => {
    stored = await storeDatedLogs(buildFlatLog(0, 5), buildFlatLog(50, 5));
  });

  test("nothing is planned while one log awaits comparison", async () => {
    await updateLog(stored.sql, { ...stored.logs[0], hasChanged: true });
    expect(await preparePlan(stored)).toBeNull();
  });

  test("nothing is planned while a log holds a record twice", async () => {
    await appendRecords(stored, stored.logs[0], [4]);
    await updateLog(stored.sql, { ...stored.logs[0], hasChanged: false });
    expect(await preparePlan(stored)).toBeNull();
  });

  test("the job that has no plan is queued again", async () => {
    await PLANNING_STEP.runSlice(stored.sql, stored, null);
    expect(await readPendingQueues(stored.sql)).toHaveLength(1);
  });
});

describe("a dating plan", () => {
  test("moves with its segment when the log is joined to another", async () => {
    const { sql, sensorId } = await storePlannedLogs(
      buildFlatLog(0, 5, { firstPosition: 10 }),
    );
    const [{ segments }] = await readLogs(sql, sensorId);
    const moved = { firstPosition: 70, lastPosition: 74, firstStamp: 9000 };
    expect(getPlannedRuns({ ...segments[0], ...moved })).toMatchObject([
      {
        first: { position: 70, sensorTime: 9000 },
        last: { position: 74, sensorTime: 11_400 },
        span: { from: T, to: T + 2400 },
      },
    ]);
  });

  test("stores a segment again if only its first run keeps its dating", async () => {
    const { logs } = await storeDatedLogs(buildFlatLog(0, 10));
    const readings = [
      buildReading(5, T + 2500),
      buildReading(10, T + 5500, 7200),
    ];
    expect(
      computeAtOnce(planDating([{ ...logs[0], readings }])).changes,
    ).toMatchObject([
      { runs: [{ doubt: null }, { doubt: { cause: "clocksDisagree" } }] },
    ]);
  });

  test("that leaves out a record is refused, and the record stays", async () => {
    const { sql, sensorId, logs } = await storeLogs(buildFlatLog(0, 5));
    await expect(applyDating(sql, sensorId, logs[0].segments)).rejects.toThrow(
      "position=0",
    );
    expect(await readLogs(sql, sensorId)).toEqual(logs);
  });
});

test("dating gives a batch that was written at once the doubt of its reading", async () => {
  const stored = await storeLogs(
    buildFlatLog(0, 1000, {
      isNew: true,
      offset: 5000,
      traits: { powerLoss: "clockStops" },
    }),
  );
  await stored.storage.jobs.runAllQueues();
  const [dated] = await readLogs(stored.sql, stored.sensorId);
  expect([...stored.logs[0].segments, ...dated.segments]).toMatchObject([
    { state: "dated", doubt: PENDING_DOUBT },
    { state: "dated", doubt: { cause: "flatBattery", seconds: 5000 } },
  ]);
});

test("over a batch of segments can move onto each other's times without losing a record", async () => {
  const stamps = range(MAX_BATCH_PAGE_COUNT + 5).flatMap((index) =>
    buildStamps(20 * index, 15),
  );
  const stored = await storeDatedLogs({ stamps, offset: -20 * 600 });
  const readAt = stamps.at(-1) + 200;
  const readings = [
    buildReading(stamps.length, readAt, 0, { id: readAt * 1000, sequence: 9 }),
  ];
  await appendRecords(stored, stored.logs[0], [], { readings });
  await stored.storage.jobs.runAllQueues();
  const history = accessHistory(stored.storage, stored.sensorId);
  expect(
    (await history.readRecords()).map(({ timestamp }) => timestamp),
  ).toEqual(stamps);
});

test("storing reports the share of the planned segments that it has finished", async () => {
  const stored = await storePlannedLogs(
    ...range(2.5 * MAX_BATCH_PAGE_COUNT).map((index) =>
      buildFlatLog(10 * index, 3),
    ),
  );
  const first = await STORING_STEP.runSlice(stored.sql, stored, null);
  const second = await STORING_STEP.runSlice(stored.sql, stored, first.cursor);
  expect([first.fraction, second.fraction]).toEqual([0.4, 0.8]);
});

test("a later reading extends the span of records that are set aside", async () => {
  const { logs } = await storeDatedLogs({
    stamps: COUNT_FROM_ZERO,
    reading: { sensorTime: 50, phoneTime: T },
  });
  const readings = [...logs[0].readings, buildReading(5, 150, T - 50)];
  expect(
    computeAtOnce(planDating([{ ...logs[0], readings }])).changes,
  ).toMatchObject([{ runs: [{ span: { from: 0, to: T + 100 } }] }]);
});

test("setting records aside counts as a change of the history, although it writes no row", async () => {
  const stored = await storePlannedLogs({
    stamps: COUNT_FROM_ZERO,
    reading: { sensorTime: 50, phoneTime: T },
  });
  await STORING_STEP.runSlice(stored.sql, stored, null);
  expect((await takeChangedSensors(stored.sql)).historyIds).toEqual([
    stored.sensorId,
  ]);
});

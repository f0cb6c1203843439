import { range } from "d3-array";
import { PENDING_DOUBT } from "@/constants/history";
import { readLogs, updateLog } from "@/service/database/logs/log.queries";
import { countPlannedSegments } from "@/service/database/logs/segmentPlan.queries";
import { NEW_JOB } from "@/service/download/newJob";
import { appendToLog } from "@/service/log/appendToLog";
import { countLogRecords } from "@/service/log/receivedRanges";
import { RECONCILE_LOGS_JOB } from "@/service/log/reconcileLogsJob";
import { planDating } from "@/service/log/storing/planDating";
import { deleteHistory } from "@/service/sensors/deleteSensorData";
import {
  buildAgedLog,
  buildFlatLog,
  UNFINISHED,
  WRONG_CLOCK,
} from "@/tests/support/core/logDescriptions";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import {
  buildReading,
  buildStamps,
  storeDatedLogs,
  storeLogs,
} from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";
import { computeAtOnce } from "@/utils/async/pausable";

const T = START_TIME;

const readRecords = ({ storage, sensorId }) =>
  accessHistory(storage, sensorId).readRecords();
const readTimestamps = async (stored) =>
  (await readRecords(stored)).map(({ timestamp }) => timestamp);

function appendToFirstLog({ sql, sensorId, logs }, addition) {
  const [{ id, position }] = logs[0].readings;
  return appendToLog(sql, sensorId, {
    reference: { readingId: id, position },
    ...addition,
  });
}

test.each([
  [
    "three downloads that overlap",
    [0, 5, 10].map((index) => buildFlatLog(index, 10)),
    buildStamps(0, 20),
  ],
  [
    "a download that encloses another",
    [buildFlatLog(5, 3), buildFlatLog(0, 15)],
    buildStamps(0, 15),
  ],
  [
    "the same without a clock",
    [
      buildAgedLog(0, { ...UNFINISHED, stamps: buildStamps(-2, 3, -100) }),
      buildAgedLog(1200),
    ],
    buildStamps(-9, 10, T + 1100),
  ],
])(
  "each record is stored once after %s",
  async (_description, descriptions, expected) => {
    const stored = await storeDatedLogs(...descriptions);
    expect(await readTimestamps(stored)).toEqual(expected);
    expect(countLogRecords(stored.logs)).toBe(expected.length);
  },
);

test("a second download without a clock adds a humidity that the first lost", async () => {
  const stored = await storeDatedLogs(
    buildAgedLog(0, { humidities: [5000] }),
    buildAgedLog(0, { humidities: [null, 6000] }),
  );
  expect((await readRecords(stored)).slice(0, 2)).toMatchObject([
    { humidity: 5000 },
    { humidity: 6000 },
  ]);
});

test("a reading at which both clocks agree moves the rows that a wrong phone dated", async () => {
  const stored = await storeDatedLogs(buildFlatLog(0, 5, WRONG_CLOCK));
  const readings = [
    buildReading(5, T + 2600, 0, { id: (T + 2600) * 1000, sequence: 9 }),
  ];
  await appendToFirstLog(stored, { readings });
  await stored.storage.jobs.runAllQueues();
  expect(await readTimestamps(stored)).toEqual(buildStamps(0, 5));
});

test("records that reach another log join the two", async () => {
  const stored = await storeDatedLogs(
    buildFlatLog(0, 5, {
      reading: { position: 7, sensorTime: T + 3700, phoneTime: T + 3700 },
    }),
    buildFlatLog(6, 5),
  );
  const records = [5, 6].map((position) => ({
    position,
    sensorTime: T + position * 600,
    temperature: 500,
    humidity: null,
    batteryPercent: null,
  }));
  await appendToFirstLog(stored, { records });
  await stored.storage.jobs.runAllQueues();
  expect(await readLogs(stored.sql, stored.sensorId)).toHaveLength(1);
});

test.each([
  [true, true, [6]],
  [true, false, [5, 1]],
  [false, true, [5, 1]],
])(
  "five pending records with isNew=%p, and one more with isNew=%p, form segments of %j",
  async (isFirstNew, isNew, expected) => {
    const stored = await storeLogs(buildFlatLog(0, 5, { isNew: isFirstNew }));
    const record = {
      position: 5,
      sensorTime: T + 3000,
      temperature: 500,
      humidity: null,
      batteryPercent: null,
    };
    await appendToFirstLog(stored, { records: [record], isNew });
    const [{ segments }] = await readLogs(stored.sql, stored.sensorId);
    expect(segments.map(({ recordCount }) => recordCount)).toEqual(expected);
  },
);

test.each([
  [
    "of ranges is stored at once, at their starts",
    { isNew: true, traits: { rangeSeconds: 600 } },
    { state: "dated", span: { from: T - 600 } },
  ],
  [
    "from a backup of a right clock is stored at once",
    {},
    { state: "dated", span: { from: T } },
  ],
  [
    "from a backup of a wrong clock waits for dating",
    WRONG_CLOCK,
    { state: "pending" },
  ],
  [
    "with a jump waits for dating",
    { isNew: true, stamps: [...buildStamps(0, 500), ...buildStamps(600, 500)] },
    { state: "pending" },
  ],
  [
    "without a possible date waits for dating",
    { isNew: true, stamps: buildStamps(1, 1000, 0) },
    { state: "pending" },
  ],
])("a batch of 1,000 records %s", async (_rule, fields, expected) => {
  const { logs } = await storeLogs(buildFlatLog(0, 1000, fields));
  expect(logs[0].segments).toMatchObject([
    { ...expected, doubt: PENDING_DOUBT },
  ]);
});

test("a dating plan is discarded if one of the logs has changed since", async () => {
  const { sql, sensorId, logs } = await storeLogs(
    buildFlatLog(0, 5),
    buildFlatLog(50, 5),
  );
  await updateLog(sql, { ...logs[0], hasChanged: false });
  const planningStep = RECONCILE_LOGS_JOB.steps.find(
    (step) => step.prepareCursor,
  );
  await planningStep.runSlice(
    sql,
    { sensorId },
    computeAtOnce(planDating(logs)),
  );
  expect(await countPlannedSegments(sql, sensorId)).toBe(0);
});

describe("a history that is deleted twice", () => {
  let stored;

  beforeEach(async () => {
    stored = await storeDatedLogs({ stamps: buildStamps(0, 5).with(2, 0) });
    const {
      storage: { registry },
      sensorId,
    } = stored;
    await registry.updateProfile(sensorId, {
      lastDownloadAt: T,
      unfinishedJob: NEW_JOB,
    });
    await deleteHistory(registry, sensorId);
    await deleteHistory(registry, sensorId);
  });

  test("keeps its landmarks, and no received range", async () => {
    expect(await readLogs(stored.sql, stored.sensorId)).toMatchObject([
      {
        landmarks: range(5).map((position) => ({ position })),
        receivedRanges: [],
      },
    ]);
  });

  test("has no download, and nothing set aside", () => {
    expect(stored.storage.registry.getSensor(stored.sensorId)).toMatchObject({
      lastDownloadAt: null,
      unfinishedJob: null,
      history: { excludedCount: 0 },
    });
  });
});

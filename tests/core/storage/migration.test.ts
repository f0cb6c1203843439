import { HOUR_SECONDS } from "@/constants/time";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { queryValue } from "@/service/database/sqlHelpers";
import { openStorage } from "@/service/storageContext";
import {
  BEACON,
  FAULTY_PROBE,
  FRIDGE,
  INTERRUPTED_LOGGER,
} from "@/tests/fixtures/version1Site";
import { RECORDS_BY_PLACE } from "@/tests/fixtures/version2Content";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  downloadAfter,
  interruptBattery,
} from "@/tests/support/core/runningLogger";
import {
  accessHistory,
  dumpTables,
  limitCommits,
  openEmptyHistory,
  registerDatabaseFile,
} from "@/tests/support/core/storageFixtures";
import { DEVICE_ID, launchApp } from "@/tests/support/core/testApp";
import { convertRecordToRow } from "@/tests/support/logs";
import { skipTime } from "@/tests/support/virtualTime";
import { getErrorInfo } from "@/utils/async/appError";

registerVirtualTime();
const file = registerDatabaseFile();

beforeEach(() => file.copyFixture("version-1-site.db"));

function launchMigratedApp(sensors = []) {
  return launchApp({ sensors }, { sql: openNodeSqlite(file.path) });
}

async function migrateAndDump() {
  const sql = openNodeSqlite(file.path);
  await openStorage(sql);
  return dumpTables(sql).finally(sql.close);
}

async function dumpUninterruptedMigration() {
  file.copyFixture("version-1-site.db");
  return migrateAndDump();
}

test("stored times and values do not change", async () => {
  const app = await launchMigratedApp();
  expect((await app.readRecords(FRIDGE.id)).map(convertRecordToRow)).toEqual(
    FRIDGE.log.slice(1),
  );
});

test("profiles carry over", async () => {
  const { core } = await launchMigratedApp();
  expect(core.registry.sensors.getValue()).toMatchObject([
    {
      deviceName: "Fridge",
      keys: [FRIDGE.id, "reference:c10000000101"],
      battery: { percent: 87, isEstimate: false },
      settings: { alarms: { temperatureHigh: 800 } },
      isRoundMember: null,
    },
    { deviceName: "Cellar", firmware: "5.8", isRoundMember: false },
    { deviceName: "Van", unfinishedJob: { state: "failed" } },
    { customName: "Shelf", keepsSpotReadings: true },
  ]);
});

test("summaries equal those of the same records written anew", async () => {
  const app = await launchMigratedApp();
  const { history } = await openEmptyHistory();
  await history.writeRows(FRIDGE.log.slice(1));
  expect(
    await accessHistory(
      app.core,
      app.getStoredSensor(FRIDGE.id).id,
    ).readTotal(),
  ).toEqual(await history.readTotal());
});

test("spot readings leave the log for a history of their own", async () => {
  const app = await launchMigratedApp();
  const { id, spotHistory } = app.getStoredSensor(BEACON.id);
  expect([
    await accessHistory(app.core, id).readInfo(),
    spotHistory,
  ]).toMatchObject([
    { recordCount: 0, span: null },
    { recordCount: 7, isSpotData: true },
  ]);
});

test("a value that no sensor can measure becomes null", async () => {
  const app = await launchMigratedApp();
  const records = await app.readRecords(FAULTY_PROBE.id);
  expect(records.map(({ temperature }) => temperature)).toEqual([
    500,
    500,
    null,
    500,
    500,
  ]);
});

test.each([
  ["a record set aside", FRIDGE, { recordCount: 6000, excludedCount: 1 }],
  [
    "pending records",
    INTERRUPTED_LOGGER,
    { recordCount: 200, excludedCount: 0 },
  ],
  ["an impossible value", FAULTY_PROBE, { recordCount: 5, excludedCount: 0 }],
])(
  "the next download of a sensor with %s adds no copies",
  async (_description, sensor, expected) => {
    const app = await launchMigratedApp([sensor]);
    skipTime(600);
    const { state } = await app.downloadHistory();
    expect({ state, ...app.getStoredSensor().history }).toMatchObject({
      state: "done",
      ...expected,
    });
  },
);

test("version 1's last clock reading reveals an outage that looks like a time zone", async () => {
  const app = await launchMigratedApp([{ ...FAULTY_PROBE, logIntervalS: 300 }]);
  skipTime(HOUR_SECONDS);
  interruptBattery(app, 5 * HOUR_SECONDS);
  const { outcome } = await downloadAfter(app, HOUR_SECONDS);
  expect(outcome.uncertainSpans).toMatchObject([
    { recordCount: 24, doubt: { cause: "flatBattery" } },
  ]);
});

test("the records after version 1 set a fast clock back keep their stamps, verified", async () => {
  file.copyFixture("version-1.db");
  const { timestamps, temperatures } = RECORDS_BY_PLACE["Freezer A"];
  const log = timestamps.map((time, index) => [
    time + 900,
    temperatures[index] / 100,
    50,
  ]);
  const app = await launchMigratedApp([
    { id: DEVICE_ID, family: "reference", logIntervalS: 300, log },
  ]);

  const { outcome } = await downloadAfter(app, 4 * HOUR_SECONDS + 20);

  const newRecords = (await app.readRecords()).slice(log.length);
  expect(outcome.uncertainSpans).toEqual([]);
  expect(new Set(newRecords.map(({ clockShift }) => clockShift))).toEqual(
    new Set([0]),
  );
});

test("progress rises to 1", async () => {
  const fractions = [];
  await openStorage(openNodeSqlite(file.path), (fraction) =>
    fractions.push(fraction),
  );
  expect(fractions).toEqual([...fractions.slice(0, -1).sort(), 1]);
});

test("a new database reports no progress", async () => {
  const onProgress = jest.fn();
  await openStorage(openNodeSqlite(), onProgress);
  expect(onProgress).not.toHaveBeenCalled();
});

test("a migration that is killed after every slice gives the same database", async () => {
  let storage;
  let launchCount = 0;
  for (; !storage && launchCount < 100; launchCount++)
    storage = await openStorage(
      limitCommits(openNodeSqlite(file.path), 1),
    ).catch(() => null);
  await storage.database.close();
  expect(launchCount).toBeGreaterThan(5);
  expect(await migrateAndDump()).toEqual(await dumpUninterruptedMigration());
});

test("a migration that met a full disk finishes once there is space", async () => {
  const sql = openNodeSqlite(file.path);
  await sql.executeScript(
    `PRAGMA max_page_count = ${await queryValue(sql, "PRAGMA page_count")}`,
  );
  expect(await openStorage(sql).catch(getErrorInfo)).toEqual({
    code: "storageFull",
  });
  expect(await migrateAndDump()).toEqual(await dumpUninterruptedMigration());
});

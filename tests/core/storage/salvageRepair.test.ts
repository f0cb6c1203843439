import { DAY_SECONDS } from "@/constants/time";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { markSensorRemoved } from "@/service/database/sensors/sensor.queries";
import { queryValue } from "@/service/database/sqlHelpers";
import { repairSalvagedData } from "@/service/recovery/repairSalvagedData";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import {
  createStoredSensor,
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import {
  accessPlace,
  buildRows,
  daysAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import {
  buildFridge,
  runRound,
  signRound,
} from "@/tests/support/core/roundFixtures";
import {
  loseRows,
  openEmptyHistory,
  registerDatabaseFile,
} from "@/tests/support/core/storageFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { advanceTime, skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();
const file = registerDatabaseFile();

/** Repairs the version 2 fixture after it has lost the rows of one table that match `filter`. */
async function repairWithoutRows(tableName, filter = "true") {
  skipTime(DAY_SECONDS);
  file.copyFixture("version-2.db");
  const damaged = await launchApp({}, { sql: openNodeSqlite(file.path) });
  const backup = await createBackup(damaged);
  await loseRows(damaged.sql, tableName, filter);
  const report = await repairSalvagedData(
    damaged.core.database,
    [tableName],
    jest.fn(),
  );
  const app = await damaged.restartApp();
  const findPlace = (name) =>
    accessPlace(
      app,
      app.facade.places.current.getValue().find((place) => place.name === name)
        .id,
    );
  return { app, backup, report, findPlace };
}

describe("when segments were lost", () => {
  test("records of uncertain time do not become verified", async () => {
    const { findPlace } = await repairWithoutRows("segment");
    expect(
      (await findPlace("Cold room").readVerdict("7d")).reasons,
    ).toContainEqual(expect.objectContaining({ type: "setAside" }));
  });

  test("a backup brings them back with their doubt", async () => {
    const { app, backup, findPlace } = await repairWithoutRows("segment");
    await restoreText(app, backup);
    expect(
      (await findPlace("Cold room").readReport()).timeEvidence,
    ).toMatchObject({
      uncertainSpans: [{ doubt: { cause: "flatBattery" } }],
      setAsideSpans: [],
    });
  });

  test("records of a sensor whose clock was always right keep their times", async () => {
    const { findPlace } = await repairWithoutRows("segment");
    expect(findPlace("Fridge").getOverview().recordCount).toBe(3);
  });

  test("version 1's records keep their times", async () => {
    const { findPlace } = await repairWithoutRows("segment");
    expect(findPlace("Freezer A").getOverview().recordCount).toBe(60);
  });
});

describe("when the highest values of hourly records were lost", () => {
  test("their lowest values do not stand for those hours", async () => {
    const { findPlace } = await repairWithoutRows("record_high");
    expect(findPlace("Office").getOverview().recordCount).toBe(0);
  });

  test("the report counts them as missing", async () => {
    const { report } = await repairWithoutRows("record_high");

    expect(report).toEqual({
      recordCount: 69,
      sensorLosses: [{ name: "Office", lostCount: 2 }],
    });
  });

  test("a backup brings them back", async () => {
    const { app, backup, findPlace } = await repairWithoutRows("record_high");
    await restoreText(app, backup);
    expect(
      (await findPlace("Office").readView()).statistics.temperature.max,
    ).toBe(2200);
  });
});

test.each([
  "log",
  "clock_reading",
  "segment",
  "segment_payload",
  "unnumbered_span",
  "excluded_record",
  "record",
  "record_high",
  "sensor_key",
  "logbook_entry",
  "note_target",
])(
  "a backup brings back every place's records after the table %s was lost",
  async (tableName) => {
    const { app, backup } = await repairWithoutRows(tableName);
    await restoreText(app, backup);
    const other = await launchApp();
    await restoreText(other, await createBackup(app));
    expect(
      Object.fromEntries(
        other.facade.places.current
          .getValue()
          .map(({ name, recordCount }) => [name, recordCount]),
      ),
    ).toEqual({
      "Freezer A": 60,
      Fridge: 3,
      Cellar: 1,
      "Cold room": 2,
      Office: 2,
      Shelf: 1,
      Van: 2,
    });
  },
);

test.each([
  ["segment_payload", "Fridge"],
  ["excluded_record", "Freezer A"],
])(
  "a record set aside that %s lost is reported as missing",
  async (tableName, name) => {
    const { report } = await repairWithoutRows(tableName);

    expect(report.sensorLosses).toEqual([{ name, lostCount: 1 }]);
  },
);

test("no record is lost with its log", async () => {
  const { report } = await repairWithoutRows("log");

  expect(report.sensorLosses).toEqual([]);
});

test("an imported file whose row was lost does not become a sensor", async () => {
  const { app } = await repairWithoutRows("sensor", "kind = 'file'");

  expect(app.facade.sensors.storedSensors.getValue()).toHaveLength(5);
});

test("a transaction of the repair sets aside at most a page of records", async () => {
  const { sql, storage, history } = await openEmptyHistory();
  await sql.runStatement("UPDATE sensor SET uncertain_count = 1");
  await history.writeRows(buildRows(daysAgo(20), START_TIME - 1));
  const setAsideCounts = new Set();
  const database = {
    ...storage.database,
    async runTransaction(operation) {
      const result = await storage.database.runTransaction(operation);
      setAsideCounts.add(
        await queryValue(sql, "SELECT count(*) FROM excluded_record"),
      );
      return result;
    },
  };

  await repairSalvagedData(database, ["segment"], jest.fn());

  expect([...setAsideCounts]).toEqual([0, 5000, 20 * 288]);
});

test("a round whose checks were lost is no longer signed", async () => {
  const damaged = await runRound([buildFridge()]);
  await signRound(damaged);
  await damaged.sql.runStatement(
    "DELETE FROM logbook_entry WHERE type = 'check'",
  );

  const app = await damaged.restartApp();
  await advanceTime(1000);

  expect(app.facade.round.getRound().status).toBe("finished");
});

test("a backup restores after the job that was forgetting a sensor was lost", async () => {
  const { app, sensor } = await launchFridgeDay();
  await app.core.registry.updateSensors((sql) =>
    markSensorRemoved(sql, sensor.id),
  );
  await repairSalvagedData(app.core.database, ["job"], jest.fn());

  const backup = await createBackup(await app.restartApp());

  expect(await restoreText(await launchApp(), backup)).toMatchObject({
    isComplete: true,
    sensorCount: 1,
  });
});

test("a file whose deletion job was lost does not become a sensor", async () => {
  file.copyFixture("version-2.db");
  const damaged = await launchApp({}, { sql: openNodeSqlite(file.path) });
  await damaged.core.jobs.runAllQueues();
  await damaged.sql.runStatement(
    "UPDATE sensor SET kind = 'removed' WHERE kind = 'file'",
  );

  await repairSalvagedData(damaged.core.database, ["job"], jest.fn());
  const app = await damaged.restartApp();

  expect(app.facade.sensors.storedSensors.getValue()).toHaveLength(5);
});

describe("a created place whose name was lost", () => {
  const DEVICE_ID = "C1:00:00:00:00:03";
  const repairWithoutNames = () =>
    repairWithoutRows("logbook_entry", "type = 'name'");

  test("keeps its records under its sensor's name", async () => {
    const { app } = await repairWithoutNames();
    expect(app.getPlace(DEVICE_ID)).toMatchObject({
      name: "Cellar",
      recordCount: 2,
    });
  });

  test("gets its name back from a backup", async () => {
    const { app, backup } = await repairWithoutNames();
    await restoreText(app, backup);
    expect(app.getPlace(DEVICE_ID).name).toBe("Cold room");
  });
});

test("lost records of version 1 return from the copies that a download has stored", async () => {
  const damaged = await launchWithSensor(buildFridge([4, 5, 6]));
  const rows = [4, 5, 6].map((celsius, index) => [
    START_TIME - 1260 + 600 * index,
    celsius,
    null,
  ]);
  await createStoredSensor(damaged, { rows });
  await damaged.downloadHistory();
  await damaged.sql.runStatement("DELETE FROM record WHERE temperature = 500");

  await repairSalvagedData(damaged.core.database, ["record"], jest.fn());
  const app = await damaged.restartApp();
  await app.core.jobs.runAllQueues();

  expect(
    (await app.readRecords()).map(({ temperature }) => temperature),
  ).toEqual([400, 500, 600]);
});

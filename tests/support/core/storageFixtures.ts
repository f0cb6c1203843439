import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { ALL_TIME } from "@/constants/time";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { readHistoryInfo } from "@/service/database/records/historyInfo.queries";
import { readRecordPage } from "@/service/database/records/record.queries";
import { addSpotReadings } from "@/service/history/spotReadings";
import { removeRecords, writeRecords } from "@/service/history/writeRecords";
import { repairSalvagedData } from "@/service/recovery/repairSalvagedData";
import { resolveSensorId } from "@/service/sensors/sensorIdentity";
import {
  COARSEST_RESOLUTION,
  readBuckets,
} from "@/service/statistics/bucketReader";
import { computeTotal } from "@/service/statistics/statistics";
import { openStorage } from "@/service/storageContext";
import { convertRowToRecord } from "@/tests/support/logs";
import { convertColumnsToRecords } from "@/utils/sensor/recordColumns";

/** Gives each test a database file in a directory of its own. */
export function registerDatabaseFile() {
  const file = {
    copyFixture: (name) => copyFileSync(`tests/fixtures/${name}`, file.path),
  };
  beforeEach(() => {
    file.directory = mkdtempSync(path.join(tmpdir(), "dewline-test-"));
    file.path = path.join(file.directory, "test.db");
  });
  afterEach(() => rmSync(file.directory, { recursive: true }));
  return file;
}

/** Wraps a connection so that it commits only `commitCount` transactions, as if the app were then killed. */
export function limitCommits(sql, commitCount) {
  let remainingCount = commitCount;
  return {
    ...sql,
    async executeScript(script) {
      if (script === "COMMIT" && remainingCount-- <= 0)
        throw new Error("The process was killed");
      return sql.executeScript(script);
    },
  };
}

/** Deletes rows as damage does, without those that refer to them. */
export function loseRows(sql, tableName, filter = "true") {
  return sql.executeScript(
    `PRAGMA foreign_keys = OFF; DELETE FROM ${tableName} WHERE ${filter}; PRAGMA foreign_keys = ON`,
  );
}

/** Resolves to the app after its recovery. `filtersByTable` selects the rows that it lost. */
export async function recoverWithout(damaged, filtersByTable) {
  for (const [tableName, filter] of Object.entries(filtersByTable))
    await loseRows(damaged.sql, tableName, filter);
  await repairSalvagedData(
    damaged.core.database,
    Object.keys(filtersByTable),
    jest.fn(),
  );
  const app = await damaged.restartApp();
  await app.core.jobs.runAllQueues();
  return app;
}

/** Returns functions that write and read one history directly, below dating and places. */
export function accessHistory({ database, registry }, sensorId) {
  const history = {
    sensorId,
    writeRecords: (records) =>
      registry.updateSensors((sql) => writeRecords(sql, sensorId, records)),
    writeRows: (rows) => history.writeRecords(rows.map(convertRowToRecord)),
    addSpotRows: (rows) =>
      registry.updateSensors((sql) =>
        addSpotReadings(sql, sensorId, rows.map(convertRowToRecord)),
      ),
    removeRecords: (span) =>
      registry.updateSensors((sql) => removeRecords(sql, sensorId, span)),
    readInfo: () => database.runRead((sql) => readHistoryInfo(sql, sensorId)),
    readRecords: async () =>
      convertColumnsToRecords(
        await database.runRead((sql) =>
          readRecordPage(sql, sensorId, ALL_TIME, 1e9),
        ),
      ),
    async readTotal(span = ALL_TIME) {
      const info = await history.readInfo();
      return computeTotal(
        await database.runRead((sql) =>
          readBuckets(sql, info, span, COARSEST_RESOLUTION),
        ),
      );
    },
  };
  return history;
}

export function registerDevice(
  { registry },
  deviceId,
  otherKeys = [],
  profile = {},
) {
  return registry.updateSensors((sql) =>
    resolveSensorId(sql, [deviceId, ...otherKeys], {
      deviceId,
      familyId: "reference",
      deviceName: "Fridge",
      ...profile,
    }),
  );
}

export async function openEmptyHistory(sql = openNodeSqlite()) {
  const storage = await openStorage(sql);
  const sensorId = await registerDevice(storage, "C1:00:00:00:00:01");
  return { sql, storage, history: accessHistory(storage, sensorId) };
}

/** Reads every row of the given tables, or of all. */
export async function dumpTables(sql, tableNames = undefined) {
  const tables = await sql.queryRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowsByTable = {};
  for (const name of tableNames ?? tables.map((table) => table.name))
    rowsByTable[name] = (await sql.queryRows(`SELECT * FROM ${name}`)).map(
      (row) => JSON.stringify(row),
    );
  return rowsByTable;
}

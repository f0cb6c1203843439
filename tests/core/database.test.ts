import { spawnSync } from "node:child_process";
import {
  copyFileSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { openDatabase } from "@/service/database/database.service";
import { MIGRATIONS } from "@/service/database/migrations";
import { queryValue } from "@/service/database/sqlHelpers";
import { openStorage } from "@/service/storageContext";
import { launchApp } from "@/tests/support/testApp";
import { getErrorInfo } from "@/utils/async/appError";

let directory;
let filePath;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "dewline-test-"));
  filePath = path.join(directory, "test.db");
  copyFileSync("tests/fixtures/version-1.db", filePath);
});

afterEach(() => rmSync(directory, { recursive: true }));

async function executeOnFile(script) {
  const sql = openNodeSqlite(filePath);
  await sql.executeScript(script);
  await sql.close();
}

test("the version 1 database opens with its records, limits and notes", async () => {
  const app = await launchApp({}, { sql: openNodeSqlite(filePath) });
  const [report] = await app.core.reports.readReports({
    sensorIds: [app.getStoredSensor().id],
    period: "all",
  });
  expect(report).toMatchObject({
    sensor: {
      name: "Freezer A",
      limits: { temperatureLow: 200, temperatureHigh: 800 },
    },
    view: {
      statistics: { recordCount: 60, temperature: { min: 500, max: 950 } },
    },
    excursions: [
      { peakValue: 950, notes: [{ text: "Door closed", initials: "QA" }] },
    ],
    clockCorrections: [{ clockShift: -900, recordCount: 60 }],
    exclusions: [{ reason: "undatable", recordCount: 1 }],
  });
});

test.each([
  [
    "from a newer version",
    "databaseTooNew",
    () => executeOnFile("PRAGMA user_version = 99"),
  ],
  [
    "without a version",
    "databaseDamaged",
    () => executeOnFile("PRAGMA user_version = 0"),
  ],
  ["that is truncated", "databaseDamaged", () => truncateSync(filePath, 9000)],
  [
    "that is another kind of file",
    "databaseDamaged",
    () => writeFileSync(filePath, "not SQLite".repeat(200)),
  ],
])(
  "a database %s is refused and left untouched",
  async (_description, code, alterFile) => {
    await alterFile();
    const expectedBytes = readFileSync(filePath);
    expect(
      await openStorage(openNodeSqlite(filePath)).catch(getErrorInfo),
    ).toEqual({ code });
    expect(readFileSync(filePath).equals(expectedBytes)).toBe(true);
  },
);

test("a failed migration is rolled back entirely", async () => {
  await expect(
    openDatabase(openNodeSqlite(filePath), [
      ...MIGRATIONS,
      "DELETE FROM record",
      "INVALID SQL",
    ]),
  ).rejects.toThrow("syntax error");
  const sql = openNodeSqlite(filePath);
  expect([
    await queryValue(sql, "PRAGMA user_version"),
    await queryValue(sql, "SELECT count(*) FROM record"),
  ]).toEqual([1, 60]);
});

test("overlapping transactions run one after the other", async () => {
  const database = await openDatabase(openNodeSqlite());
  const insertSetting = (key) =>
    database.runTransaction((sql) =>
      sql.runStatement("INSERT INTO setting VALUES (?, '')", [key]),
    );
  const results = await Promise.allSettled(["a", "a", "b"].map(insertSetting));
  expect(results.map(({ status }) => status)).toEqual([
    "fulfilled",
    "rejected",
    "fulfilled",
  ]);
});

test("a process killed in the middle of a write reopens whole", async () => {
  const { signal } = spawnSync(process.execPath, [
    "--import",
    "tsx",
    "tests/fixtures/killDuringWrite.ts",
    filePath,
  ]);
  // node-sqlite3-wasm locks with a directory, which a killed process leaves behind.
  rmSync(`${filePath}.lock`, { recursive: true });
  const sql = openNodeSqlite(filePath);
  await openStorage(sql);
  expect([
    signal,
    await queryValue(sql, "PRAGMA integrity_check"),
    await queryValue(sql, "SELECT count(*) FROM record"),
  ]).toEqual(["SIGKILL", "ok", 1060]);
});

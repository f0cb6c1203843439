import { spawnSync } from "node:child_process";
import { readFileSync, rmSync, truncateSync, writeFileSync } from "node:fs";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { openDatabase } from "@/service/database/database.service";
import { MIGRATIONS } from "@/service/database/migrations";
import { queryValue } from "@/service/database/sqlHelpers";
import { openStorage } from "@/service/storageContext";
import { registerDatabaseFile } from "@/tests/support/core/storageFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { getErrorInfo } from "@/utils/async/appError";

const file = registerDatabaseFile();

beforeEach(() => file.copyFixture("version-1.db"));

async function executeOnFile(script) {
  const sql = openNodeSqlite(file.path);
  await sql.executeScript(script);
  await sql.close();
}

test("the version 1 database opens with its records, limits and notes", async () => {
  const app = await launchApp({}, { sql: openNodeSqlite(file.path) });
  const [report] = await app.core.reports.readReports({
    placeIds: [app.getPlace().id],
    period: "all",
  });
  expect(report).toMatchObject({
    place: {
      name: "Freezer A",
      limits: { temperatureLow: 200, temperatureHigh: 800 },
    },
    view: {
      statistics: { recordCount: 60, temperature: { min: 500, max: 950 } },
    },
    excursions: [
      { peakValue: 950, notes: [{ text: "Door closed", initials: "QA" }] },
    ],
    timeEvidence: {
      corrections: [{ clockShift: -900 }],
      setAsideSpans: [{ doubt: { cause: "invalidStamp" }, recordCount: 1 }],
    },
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
  ["that is truncated", "databaseDamaged", () => truncateSync(file.path, 9000)],
  [
    "that is another kind of file",
    "databaseDamaged",
    () => writeFileSync(file.path, "not SQLite".repeat(200)),
  ],
])(
  "a database %s is refused and left untouched",
  async (_description, code, alterFile) => {
    await alterFile();
    const expectedBytes = readFileSync(file.path);
    expect(
      await openStorage(openNodeSqlite(file.path)).catch(getErrorInfo),
    ).toEqual({ code });
    expect(readFileSync(file.path).equals(expectedBytes)).toBe(true);
  },
);

test("a failed migration is rolled back entirely", async () => {
  await expect(
    openDatabase(openNodeSqlite(file.path), [
      ...MIGRATIONS,
      "DELETE FROM record",
      "INVALID SQL",
    ]),
  ).rejects.toThrow("syntax error");
  const sql = openNodeSqlite(file.path);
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
    file.path,
  ]);
  // node-sqlite3-wasm locks with a directory, which a killed process leaves behind.
  rmSync(`${file.path}.lock`, { recursive: true });
  const sql = openNodeSqlite(file.path);
  await openStorage(sql);
  expect([
    signal,
    await queryValue(sql, "PRAGMA integrity_check"),
    await queryValue(sql, "SELECT count(*) FROM record"),
  ]).toEqual(["SIGKILL", "ok", 1060]);
});

test.each([
  [
    "a transaction waits for the disk, also after one that did not",
    undefined,
    2,
  ],
  ["a transaction that need not be durable does not", { isDurable: false }, 1],
])("%s", async (_description, options, expectedMode) => {
  const database = await openDatabase(openNodeSqlite(file.path));
  const readSyncMode = (sql) =>
    queryValue(sql, "SELECT synchronous FROM pragma_synchronous");
  await database.runTransaction(readSyncMode, { isDurable: false });
  expect(await database.runTransaction(readSyncMode, options)).toBe(
    expectedMode,
  );
});

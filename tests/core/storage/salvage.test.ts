import fs, {
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import { range } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import { createNodeServices } from "@/dev/node/nodeServices";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { Simulation } from "@/dev/simulator/Simulation";
import { assignSensorKeys } from "@/service/database/sensors/sensorKey.queries";
import { queryValue } from "@/service/database/sqlHelpers";
import { createLauncher } from "@/service/facade/launcher";
import { recordLogbookLoss } from "@/service/logbook/logbookLoss";
import {
  databaseFiles,
  openCurrentDatabase,
} from "@/service/platform/databaseFiles.service";
import { discardStagedHistories } from "@/service/sensors/stagedHistories";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import { createMemoryFiles } from "@/tests/support/core/memoryFiles";
import {
  accessPlace,
  buildRows,
  daysAgo,
} from "@/tests/support/core/placeFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { buildLog } from "@/tests/support/logs";
import { fakeFileSystem } from "@/tests/support/phone/fakeFileSystem";
import { buildFreezer } from "@/tests/support/scenarios";
import {
  installVirtualTime,
  runUntilSettled,
  skipTime,
  START_TIME,
  uninstallVirtualTime,
} from "@/tests/support/virtualTime";

jest.mock(
  "expo-file-system",
  () =>
    jest.requireActual("@/tests/support/phone/fakeFileSystem").fakeFileSystem,
);
jest.mock("expo-sqlite", () => ({}));
jest.mock("@/service/platform/sqlite.service", () => ({
  ...jest.requireActual("@/service/platform/sqlite.service"),
  openSqliteConnection: async (fileName) => mockOpenFile(fileName),
}));

// The last two tests salvage a database once for each damaged page.
jest.setTimeout(600_000);

const RECORD_COUNT = 1500;
const SCENARIO = {
  sensors: [
    buildFreezer({
      alarms: { tempHighC: -10 },
      log: buildLog(RECORD_COUNT, START_TIME),
    }),
  ],
};
const DIRECTORY = path.join(fakeFileSystem.Paths.document.path, "SQLite");
const FILE_PATH = path.join(DIRECTORY, "dewline.db");

let backupText;
let intactBytes;
let pageSize;
let rootPages;

function mockOpenFile(fileName) {
  return openNodeSqlite(path.join(DIRECTORY, fileName));
}

/** Runs `operation` on the current database, and resolves to the sensor's record count. */
async function runApp(operation) {
  const sql = await openCurrentDatabase();
  const app = await launchApp(SCENARIO, { sql });
  await operation(app);
  await runUntilSettled(app.core.dispose());
  await sql.close();
  return app.getStoredSensor().history.recordCount;
}

function downloadFreezer() {
  return runApp((app) => app.downloadHistory());
}

async function queryCurrentDatabase(query) {
  const sql = await openCurrentDatabase();
  return queryValue(sql, query).finally(sql.close);
}

beforeAll(async () => {
  installVirtualTime();
  // No test cuts the power, so waiting for the disk only costs time.
  jest.spyOn(fs, "fsyncSync").mockReturnValue();
  mkdirSync(DIRECTORY, { recursive: true });
  await runApp(async (app) => {
    await app.downloadHistory();
    backupText = await createBackup(app);
  });
  pageSize = await queryCurrentDatabase("PRAGMA page_size");
  rootPages = JSON.parse(
    await queryCurrentDatabase(
      "SELECT json_group_object(name, rootpage) FROM sqlite_schema",
    ),
  );
  intactBytes = readFileSync(FILE_PATH);
});

afterAll(() => {
  jest.restoreAllMocks();
  uninstallVirtualTime();
  fakeFileSystem.Paths.document.delete();
});

function installFile(bytes) {
  fakeFileSystem.Paths.document.delete();
  mkdirSync(DIRECTORY, { recursive: true });
  writeFileSync(FILE_PATH, bytes);
  return bytes;
}

function damagePage(pageNumber, bytes = intactBytes) {
  return installFile(
    Buffer.from(bytes).fill(
      0xff,
      (pageNumber - 1) * pageSize,
      pageNumber * pageSize,
    ),
  );
}

function damageOldestRecords() {
  const rootPage = intactBytes.subarray((rootPages.record - 1) * pageSize);
  const firstCellOffset = rootPage.readUInt16BE(12);
  return damagePage(rootPage.readUInt32BE(firstCellOffset));
}

/** Runs a launcher's command, and resolves to the state that it reaches. */
async function runLauncher(command, { fileOverrides, passwords } = {}) {
  const { services } = createNodeServices({
    simulation: new Simulation({}),
    files: createMemoryFiles(),
    passwords,
  });
  const launcher = createLauncher({
    ...services,
    openSqlConnection: openCurrentDatabase,
    databaseFiles: { ...databaseFiles, ...fileOverrides },
  });
  await runUntilSettled(launcher[command]());
  await runUntilSettled(launcher.stopApp());
  const { status, error, salvageReport } = launcher.state.getValue();
  return { status, error, ...salvageReport };
}

test("a damaged header loses nothing", async () => {
  installFile(Buffer.from(intactBytes).fill(0xff, 0, 100));
  expect(await runLauncher("startApp")).toMatchObject({
    status: "ready",
    recordCount: RECORD_COUNT,
    incompleteCategories: [],
  });
});

test("a version 1 file with a damaged header is salvaged and upgraded", async () => {
  const bytes = installFile(readFileSync("tests/fixtures/version-1.db"));
  const recordCount = await queryCurrentDatabase("SELECT count(*) FROM record");
  installFile(bytes.fill(0, 0, 100));
  expect(await runLauncher("startApp")).toMatchObject({
    status: "ready",
    incompleteCategories: [],
  });
  expect(
    await queryCurrentDatabase("SELECT sum(record_count) FROM sensor"),
  ).toBe(recordCount);
});

test("a file of which nothing reads gives an empty app that says so", async () => {
  installFile(Buffer.alloc(20_000, "text"));
  expect(await runLauncher("startApp")).toMatchObject({
    status: "ready",
    recordCount: 0,
    incompleteCategories: null,
  });
});

test("an overwritten value that SQLite still returns is left out and reported", async () => {
  installFile(intactBytes);
  await queryCurrentDatabase(
    `REPLACE INTO setting VALUES ('preferences', '{"theme":"da####') RETURNING key`,
  );
  expect(await runLauncher("startApp")).toMatchObject({
    status: "ready",
    incompleteCategories: ["settings"],
  });
});

test("a truncated file keeps the records before the cut", async () => {
  installFile(intactBytes.subarray(0, -2 * pageSize));
  expect((await runLauncher("startApp")).recordCount).toBeGreaterThan(
    RECORD_COUNT / 3,
  );
});

test("the damaged file is kept unchanged, and no temporary file is left", async () => {
  const damagedBytes = installFile(Buffer.from(intactBytes).fill(0, 0, 16));
  await runLauncher("startApp");
  expect(readdirSync(DIRECTORY)).toEqual(["dewline-2.db", "dewline.db"]);
  expect(readFileSync(FILE_PATH).compare(damagedBytes)).toBe(0);
});

describe("deleting the damaged files of two salvages", () => {
  beforeAll(async () => {
    installFile(intactBytes);
    await runLauncher("salvageData");
    await runLauncher("salvageData");
    await databaseFiles.deleteDamagedFiles();
  });

  test("leaves only the current file", () => {
    expect(readdirSync(DIRECTORY)).toEqual(["dewline-3.db"]);
    expect(databaseFiles.hasDamagedFiles()).toBe(false);
  });

  test("keeps the records for the next launch", async () => {
    expect(await queryCurrentDatabase("SELECT count(*) FROM record")).toBe(
      RECORD_COUNT,
    );
  });
});

describe("a remembered password", () => {
  let passwords;
  beforeEach(async () => {
    installFile(intactBytes);
    await runApp((app) => {
      ({ passwords } = app);
      return app.connectSensor({
        password: TEST_PASSWORD,
        shouldRemember: true,
      });
    });
  });

  test("survives a salvage", async () => {
    await runLauncher("salvageData", { passwords });
    expect([...passwords.values()]).toEqual([TEST_PASSWORD]);
  });

  test("is deleted when the settings that list it are lost", async () => {
    await queryCurrentDatabase("DELETE FROM setting RETURNING key");
    await runLauncher("salvageData", { passwords });
    expect([...passwords.values()]).toEqual([]);
  });

  test("is also deleted under its sensor's other Bluetooth id", async () => {
    const otherId = "5B1D0C52-7E0A-4C41-9A53-0F6E2D8B7A11";
    await runApp((app) =>
      assignSensorKeys(app.sql, app.getStoredSensor().id, [otherId]),
    );
    passwords.set(otherId, TEST_PASSWORD);
    await queryCurrentDatabase("DELETE FROM setting RETURNING key");
    await runLauncher("salvageData", { passwords });
    expect([...passwords.keys()]).toEqual([]);
  });
});

test("the report counts each sensor's lost records", async () => {
  damageOldestRecords();
  const { recordCount, sensorLosses, incompleteCategories } =
    await runLauncher("salvageData");
  expect(incompleteCategories).toEqual(["records"]);
  expect(sensorLosses).toEqual([
    { name: "Freezer A", lostCount: RECORD_COUNT - recordCount },
  ]);
});

test("the next download fetches the lost records again", async () => {
  damageOldestRecords();
  await runLauncher("salvageData");
  expect(await downloadFreezer()).toBe(RECORD_COUNT);
});

test("restoring a backup brings the lost records back", async () => {
  damageOldestRecords();
  await runLauncher("salvageData");
  const recordCount = await runApp((app) => restoreText(app, backupText));
  expect(recordCount).toBe(RECORD_COUNT);
});

test("records whose sensor was lost join it again on the next download", async () => {
  damagePage(rootPages.sensor);
  await runLauncher("startApp");
  await downloadFreezer();
  expect(await queryCurrentDatabase("SELECT count(*) FROM record")).toBe(
    RECORD_COUNT,
  );
});

async function readExcursions() {
  let excursions;
  await runApp(async ({ facade, getPlace }) => {
    excursions = await facade.history.readExcursions(getPlace().id, ALL_TIME, {
      order: "oldest",
    });
  });
  return excursions;
}

async function readVerdictReasons() {
  let verdict;
  await runApp(async ({ facade, getPlace }) => {
    verdict = await facade.history.readVerdict(getPlace().id, getPlace().span);
  });
  return verdict.reasons.map(({ type }) => type);
}

test("damaged excursions are worked out again", async () => {
  installFile(intactBytes);
  const expected = await readExcursions();
  damagePage(rootPages.limit_run);
  await runLauncher("salvageData");
  expect(expected).not.toEqual([]);
  expect(await readExcursions()).toEqual(expected);
});

test("lost limits are reported", async () => {
  damagePage(rootPages.logbook_entry);
  expect(await runLauncher("startApp")).toMatchObject({
    incompleteCategories: ["logbook"],
  });
});

describe("after logbook entries were lost", () => {
  const period = { from: START_TIME - 3600, to: START_TIME };

  async function printAfter(operation) {
    let report;
    skipTime(60);
    damagePage(rootPages.logbook_entry);
    await runLauncher("startApp");
    await runApp(async (app) => {
      await operation(app);
      report = await printReport(app, { period });
    });
    return report.text;
  }

  const restoreBackup = (app) => restoreText(app, backupText);

  test("new limits do not put earlier time in range", async () => {
    const text = await printAfter(({ facade, getPlace }) =>
      facade.logbook.applyChange(
        {
          type: "limits",
          placeId: getPlace().id,
          limits: { temperatureHigh: 5000 },
        },
        {},
      ),
    );
    expect(text).toMatch(/Incomplete .* Logbook entries may have been lost/);
  });

  test("the time up to a restored backup is known again", async () => {
    expect(await printAfter(restoreBackup)).not.toContain("Unknown time");
  });

  test("a report names the recovery even after a restore", async () => {
    expect(await printAfter(restoreBackup)).toContain(
      "A damaged database was recovered on",
    );
  });
});

describe("a second recovery keeps the mark of the first", () => {
  test.each(["setting", "logbook_loss"])(
    "when the table %s is damaged",
    async (tableName) => {
      installFile(intactBytes);
      await runApp(({ core }) =>
        core.registry.updateSensors(recordLogbookLoss),
      );
      damagePage(rootPages[tableName], readFileSync(FILE_PATH));
      await runLauncher("salvageData");
      expect(await readVerdictReasons()).toContain("logbookLost");
    },
  );
});

test("damaged settings alone mark no logbook entries as lost", async () => {
  damagePage(rootPages.setting);
  await runLauncher("salvageData");
  expect(await readVerdictReasons()).toEqual([]);
});

test("a restore stays unfinished when the settings are damaged", async () => {
  installFile(intactBytes);
  await runApp(({ core }) =>
    core.restoreTracker.markRestoreStarted(
      { installationId: null, createdAt: START_TIME, crc32: 0 },
      [],
    ),
  );
  damagePage(rootPages.setting, readFileSync(FILE_PATH));
  await runLauncher("salvageData");
  await runApp(async (app) =>
    expect((await printReport(app)).text).toContain("A restore is unfinished"),
  );
});

test("an imported file whose logbook entry is lost is reported as missing", async () => {
  installFile(readFileSync("tests/fixtures/version-2.db"));
  await queryCurrentDatabase(
    "DELETE FROM logbook_entry WHERE type = 'import' RETURNING id",
  );
  expect((await runLauncher("salvageData")).sensorLosses).toEqual([
    { name: "export.csv", lostCount: 2 },
  ]);
});

test("the notes on an imported file outlive its lost logbook entry", async () => {
  installFile(intactBytes);
  await runApp(async (app) => {
    const place = accessPlace(app, app.getPlace().id);
    await importFile(app, buildLogLines(buildRows(daysAgo(100), daysAgo(99))), [
      place.id,
    ]);
    await place.addNote((await place.readExcursions()).slice(0, 1));
    await app.sql.runStatement(
      "DELETE FROM logbook_entry WHERE type = 'import'",
    );
  });
  await runLauncher("salvageData");
  await runApp(async ({ core }) => {
    await discardStagedHistories(core);
    await core.jobs.runAllQueues();
  });
  expect(
    await queryCurrentDatabase(
      "SELECT count(*) FROM logbook_entry WHERE type = 'note'",
    ),
  ).toBe(1);
});

test("a recovery no longer counts an earlier restore's data as present", async () => {
  installFile(intactBytes);
  await runApp((app) => restoreText(app, backupText));
  await runLauncher("salvageData");
  expect(
    await queryCurrentDatabase(
      "SELECT value FROM setting WHERE key = 'finishedRestores'",
    ),
  ).toBe("[]");
});

test("a report that was not dismissed is shown at the next launch", async () => {
  damageOldestRecords();
  const firstState = await runLauncher("salvageData");
  expect(await runLauncher("startApp")).toEqual(firstState);
});

test("a salvage that is interrupted starts again at the next launch", async () => {
  damagePage(rootPages.sensor);
  await runLauncher("startApp", {
    fileOverrides: {
      activateReplacement: () =>
        Promise.reject(new Error("The process was killed")),
    },
  });
  expect(await runLauncher("startApp")).toMatchObject({
    status: "ready",
    recordCount: RECORD_COUNT,
  });
});

/** Leaves out the pages of empty tables and indexes. */
function listUsedPages() {
  const leafPageTypes = [0x0a, 0x0d];
  return range(1, intactBytes.length / pageSize + 1).filter((pageNumber) => {
    const page = intactBytes.subarray((pageNumber - 1) * pageSize);
    const cellCount = page.readUInt16BE(3);
    return !leafPageTypes.includes(page[0]) || cellCount > 0;
  });
}

test("whichever used page is damaged, the app opens a sound file and reports any loss of records", async () => {
  for (const pageNumber of listUsedPages()) {
    damagePage(pageNumber);
    const { status, recordCount, incompleteCategories } =
      await runLauncher("salvageData");
    expect({
      pageNumber,
      status,
      integrity: await queryCurrentDatabase("PRAGMA integrity_check"),
      isLossHidden:
        recordCount < RECORD_COUNT &&
        incompleteCategories?.includes("records") === false,
    }).toEqual({
      pageNumber,
      status: "ready",
      integrity: "ok",
      isLossHidden: false,
    });
  }
});

test("a version 1 file opens with any of its tables or indexes damaged", async () => {
  const bytes = installFile(readFileSync("tests/fixtures/version-1.db"));
  const offsets = await queryCurrentDatabase(
    "SELECT json_group_object(name, (rootpage - 1) * page_size) FROM sqlite_schema, pragma_page_size",
  );
  for (const [name, offset] of Object.entries(JSON.parse(offsets))) {
    installFile(Buffer.from(bytes).fill(0xff, offset, offset + 100));
    const { status } = await runLauncher("salvageData");
    expect({ name, status }).toEqual({ name, status: "ready" });
  }
});

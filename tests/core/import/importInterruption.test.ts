import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import {
  createTaskControl,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import {
  buildLogLines,
  importFile,
  previewFile,
} from "@/tests/support/core/importFixtures";
import {
  buildRows,
  daysAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { dumpTables } from "@/tests/support/core/storageFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { advanceTime } from "@/tests/support/virtualTime";
import { ignoreError } from "@/utils/async/appError";

registerVirtualTime();

/** Enough for several batches. */
const FILE_ROWS = buildRows(daysAgo(70), daysAgo(20));
const FILE_LINES = buildLogLines(FILE_ROWS);
const TABLE_NAMES = [
  "sensor",
  "sensor_key",
  "record",
  "summary",
  "logbook_entry",
  "job",
];

let app;
let fridge;
let initialTables;

beforeEach(async () => {
  ({ app, fridge } = await launchFridge([], {
    rows: buildRows(daysAgo(1), daysAgo(0)),
  }));
  initialTables = await dumpTables(app.sql, TABLE_NAMES);
});

/** Calls `interruptImport` once the first batch is stored. Resolves to its result when the import has ended. */
async function importWithInterruption(
  interruptImport,
  destination = { name: "Van" },
  lines = FILE_LINES,
) {
  let result;
  const removeListener = app.facade.tasks.states.addListener((states) => {
    if (!states.import.fraction) return;
    removeListener();
    result = interruptImport();
  });
  await importFile(app, lines, [destination]).catch(ignoreError);
  return result;
}

const getTask = () => app.facade.tasks.states.getValue().import;
const cancelImport = () => app.facade.tasks.cancelTask("import");

function failStatements(pattern, message) {
  app.sqlFaults.beforeStatement = (statement) => {
    if (pattern.test(statement)) throw new Error(message);
  };
}

const fillDisk = () =>
  failStatements(/INSERT INTO record /, "database or disk is full");

test("a cancelled import leaves nothing behind", async () => {
  await importWithInterruption(cancelImport);
  expect(await dumpTables(app.sql, TABLE_NAMES)).toEqual(initialTables);
});

test("a cancelled import can be repeated", async () => {
  await importWithInterruption(cancelImport, fridge.id);
  expect(await importFile(app, FILE_LINES, [fridge.id])).toMatchObject([
    { addedRecordCount: FILE_ROWS.length },
  ]);
});

test("a full disk is reported", async () => {
  await importWithInterruption(fillDisk);
  expect(getTask()).toEqual({
    status: "failed",
    error: { code: "storageFull" },
  });
});

test("a full disk leaves nothing behind", async () => {
  await importWithInterruption(fillDisk);
  expect(await dumpTables(app.sql, TABLE_NAMES)).toEqual(initialTables);
});

test("what a killed import has written is deleted at the next start", async () => {
  await importWithInterruption(() =>
    failStatements(/^(?!ROLLBACK)/, "The process was killed"),
  );
  expect(await dumpTables(app.sql, TABLE_NAMES)).not.toEqual(initialTables);
  await app.restartApp();
  await advanceTime(1000);
  expect(await dumpTables(app.sql, TABLE_NAMES)).toEqual(initialTables);
});

test("a backup made during an import has none of it", async () => {
  const backup = await createBackup(app);
  // Batches are stored until the backup locks the database, so the import needs many.
  const lines = buildLogLines(buildRows(daysAgo(200), daysAgo(20)));
  expect(
    await importWithInterruption(
      () => createBackup(app),
      { name: "Van" },
      lines,
    ),
  ).toBe(backup);
});

test("a place has none of the file until the import ends", async () => {
  const span = { from: daysAgo(70), to: daysAgo(20) };
  const view = await importWithInterruption(
    () => fridge.readView(span),
    fridge.id,
  );
  expect(view.columns).toEqual([]);
});

test("an import into a place that no longer exists stores nothing", async () => {
  await expect(importFile(app, FILE_LINES, ["removed"])).rejects.toThrow(
    "placeId=removed",
  );
  expect(await dumpTables(app.sql, TABLE_NAMES)).toEqual(initialTables);
});

test("closing the file waits for its import", async () => {
  let spanAtClose;
  const { file, preview } = await previewFile(app, FILE_LINES, {
    closeFile: () => (spanAtClose = fridge.getOverview().span),
  });
  const targets = [
    { channelId: preview.channels[0].id, destination: fridge.id },
  ];
  await Promise.all([file.importFile(preview, targets), file.closeFile()]);
  expect(spanAtClose.from).toBe(daysAgo(70));
});

describe("a restore that is cancelled among a file's records", () => {
  let backup;
  let other;

  beforeEach(async () => {
    const source = await launchApp();
    await importFile(source, FILE_LINES, [{ name: "Van" }]);
    backup = await createBackup(source);
    other = await launchApp();
    let hasStoredRecords = false;
    other.sqlFaults.beforeStatement = (statement) => {
      hasStoredRecords ||= /INTO record\b/.test(statement);
    };
    const control = createTaskControl((_fraction, controller) => {
      if (hasStoredRecords) controller.abort();
    });
    await restoreText(other, backup, control);
  });

  test("leaves none of them behind", async () => {
    expect(
      await other.sql.queryRows("SELECT count(*) AS count FROM record"),
    ).toEqual([{ count: 0 }]);
  });

  test("stores each of them once when it is repeated twice", async () => {
    expect([
      await restoreText(other, backup),
      await restoreText(other, backup),
    ]).toMatchObject([
      { addedRecordCount: FILE_ROWS.length },
      { addedRecordCount: 0 },
    ]);
  });
});

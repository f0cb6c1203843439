import { readFileSync } from "node:fs";
import { range } from "d3-array";
import { inspectBackup } from "@/service/backup/inspectBackup";
import { createVersion1Decoder } from "@/service/backup/version1Decoder";
import { enqueueJob, getSensorQueue } from "@/service/database/job.queries";
import { DELETE_HISTORY_JOB } from "@/service/sensors/deletionJobs";
import {
  createBackup,
  restoreText,
  updateChecksum,
} from "@/tests/support/core/backupFixtures";
import {
  createTaskControl,
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import { createInputFile } from "@/tests/support/core/memoryFiles";
import {
  addLogger,
  buildRows,
  hoursAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { registerDevice } from "@/tests/support/core/storageFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const ROWS = buildRows(hoursAgo(1), START_TIME);
const VERSION_1_BACKUP = readFileSync(
  "tests/fixtures/version-1.dewline",
  "utf8",
);

const parseHeader = (backup) => JSON.parse(backup.split("\n", 1)[0]);

async function restoreOnNewPhone(backup) {
  const app = await launchApp();
  await restoreText(app, backup);
  return app;
}

describe("the list of unfinished restores", () => {
  const MONDAY = { installationId: "a", createdAt: 10, crc32: 1 };
  const TUESDAY = { installationId: "a", createdAt: 20, crc32: 2 };
  const COLLEAGUE = { installationId: "b", createdAt: 10, crc32: 3 };
  let app;
  let tracker;

  beforeEach(async () => {
    app = await launchApp();
    tracker = app.core.restoreTracker;
  });

  const listUnfinished = () => tracker.unfinishedRestores.getValue();

  test("keeps the others when the rest of one is skipped", async () => {
    for (const backup of [MONDAY, TUESDAY, COLLEAGUE])
      await tracker.markRestoreStarted(backup, []);
    await tracker.skipRestore(TUESDAY);
    expect(listUnfinished()).toEqual([MONDAY, COLLEAGUE]);
  });

  test("takes over a warning on a phone that has written backups of its own", async () => {
    await createBackup(app);
    await tracker.markRestoreStarted(COLLEAGUE, [MONDAY]);
    expect(listUnfinished()).toEqual([COLLEAGUE, MONDAY]);
  });

  test.each([
    ["takes over no warning about data that was restored", TUESDAY, MONDAY, []],
    [
      "takes over a warning about later data than was restored",
      MONDAY,
      TUESDAY,
      [TUESDAY],
    ],
  ])("%s", async (_rule, restored, inherited, expected) => {
    for (const backup of [restored, COLLEAGUE])
      await tracker.markRestoreFinished(backup, []);
    await tracker.markRestoreStarted(COLLEAGUE, [inherited]);
    expect(listUnfinished()).toEqual([COLLEAGUE, ...expected]);
  });
});

describe("a backup has the records of two entries whose merge", () => {
  const EXPECTED_COUNTS = { sensorCount: 1, recordCount: ROWS.length };
  let app;

  beforeEach(async () => {
    app = await launchApp();
    await addLogger(app, { name: "Older", rows: ROWS.slice(0, 5) });
    await addLogger(app, { name: "Newer", rows: ROWS.slice(5) });
  });

  const startMerge = () =>
    registerDevice(app.core, "id of Newer", ["id of Older"]);

  test("is pending when it starts", async () => {
    await startMerge();
    expect(parseHeader(await createBackup(app))).toMatchObject(EXPECTED_COUNTS);
  });

  test("starts while it waits for other jobs", async () => {
    jest
      .spyOn(app.core.jobs, "runAllQueues")
      .mockImplementationOnce(startMerge);
    expect(parseHeader(await createBackup(app))).toMatchObject(EXPECTED_COUNTS);
  });
});

test("a deletion that was interrupted does not take the records of a later restore", async () => {
  const { app, sensor } = await launchFridge([], { rows: ROWS });
  const backup = await createBackup(app);
  await enqueueJob(app.sql, getSensorQueue(sensor.id), DELETE_HISTORY_JOB, {
    sensorId: sensor.id,
  });
  await restoreText(app, backup);
  expect(sensor.getHistory().recordCount).toBe(ROWS.length);
});

describe("the restore of a downloaded log", () => {
  let backup;
  let app;

  beforeEach(async () => {
    const source = await launchWithSensor({ log: ROWS });
    await source.downloadHistory();
    backup = await createBackup(source);
    app = await launchApp();
  });

  test("claims the download only once its records have their times", async () => {
    const recordCounts = new Set();
    app.core.registry.sensors.addListener(([sensor]) => {
      if (sensor.lastDownloadAt !== null)
        recordCounts.add(sensor.history.recordCount);
    });
    await restoreText(app, backup);
    expect([...recordCounts]).toEqual([ROWS.length]);
  });

  test("stays unfinished when it is cancelled", async () => {
    const control = createTaskControl((_fraction, controller) => {
      if (app.getStoredSensor()) controller.abort();
    });
    await restoreText(app, backup, control);
    expect(app.facade.backups.unfinishedRestores.getValue()).toHaveLength(1);
  });

  test("dates the records that it has stored when it is cancelled", async () => {
    const controller = new AbortController();
    app.sqlFaults.beforeStatement = (statement) => {
      if (/INTO segment\b/.test(statement)) controller.abort();
    };
    expect(
      await restoreText(app, backup, {
        signal: controller.signal,
        onProgress: jest.fn(),
      }),
    ).toMatchObject({
      isComplete: false,
      addedRecordCount: ROWS.length,
    });
  });

  test("does not give a new phone the backup's installation id", async () => {
    await restoreText(app, backup);
    expect(parseHeader(await createBackup(app)).installationId).not.toBe(
      parseHeader(backup).installationId,
    );
  });
});

test("a backup holds no initials that were only remembered", async () => {
  const app = await launchApp();
  await app.core.preferences.updatePreferences({ initials: "XYZ" });
  expect(await createBackup(app)).not.toContain("XYZ");
});

test("a backup of exactly 2 GB is not too large", async () => {
  const file = {
    byteLength: 2_000_000_000,
    readBytes: async () => new Uint8Array(),
  };
  await expect(inspectBackup(file)).rejects.toMatchObject({
    code: "backupForeign",
  });
});

test("an imported file travels on in the backup of a phone that restored it", async () => {
  const app = await launchApp();
  await importFile(app, buildLogLines(ROWS), [{ name: "Van" }]);
  const second = await restoreOnNewPhone(await createBackup(app));
  const third = await restoreOnNewPhone(await createBackup(second));
  expect(third.facade.places.current.getValue()).toMatchObject([
    { name: "Van", recordCount: ROWS.length },
  ]);
});

describe("a backup of version 1", () => {
  test("shows its notes as its entries", async () => {
    const app = await launchApp();
    app.files.pickFile = async () =>
      createInputFile(Buffer.from(VERSION_1_BACKUP));
    expect((await app.facade.backups.pickBackup()).entryCount).toBe(1);
  });

  test("restores although a download added records after they were counted", async () => {
    const app = await restoreOnNewPhone(
      updateChecksum(
        VERSION_1_BACKUP.replace(/"recordCount":\d+/, '"recordCount":10'),
      ),
    );
    expect(app.getStoredSensor().history.recordCount).toBe(60);
  });

  test("leaves no download unfinished", async () => {
    const app = await restoreOnNewPhone(VERSION_1_BACKUP);
    expect(app.getStoredSensor().unfinishedJob).toBeNull();
  });

  test("gives each note of a line once, in however many pages", () => {
    const line = JSON.parse(VERSION_1_BACKUP.match(/^{"type":"notes".*/m)[0]);
    const notes = range(1200).map((index) => ({
      ...line.notes[0],
      text: `Note ${index}`,
    }));
    const decodeLine = createVersion1Decoder();
    const items = decodeLine(JSON.stringify({ ...line, notes }));
    expect(items.flatMap(({ page }) => page.map(({ text }) => text))).toEqual(
      notes.map(({ text }) => text),
    );
  });
});

import { readFileSync } from "node:fs";
import { RECORD_PAGE_SIZE } from "@/constants/history";
import { ALL_TIME } from "@/constants/time";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { truncateLog } from "@/service/database/reclaimSpace";
import { streamCsvRows } from "@/service/export/csvRows";
import {
  deleteHistory,
  forgetSensor,
} from "@/service/sensors/deleteSensorData";
import { openStorage } from "@/service/storageContext";
import { BEACON, FRIDGE } from "@/tests/fixtures/version1Site";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  addLogger,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import {
  accessHistory,
  dumpTables,
  limitCommits,
  openEmptyHistory,
  registerDatabaseFile,
} from "@/tests/support/core/storageFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { measureDirectoryBytes } from "@/tests/support/directoryBytes";
import { buildLog } from "@/tests/support/logs";
import { advanceTime, skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();
const file = registerDatabaseFile();

/** The start, the job itself, and the notes with one page of records. */
const COMMITS_UNTIL_FIRST_PAGE = 4;

const measureBytes = () => measureDirectoryBytes(file.directory);

function findFilesContaining(text) {
  return [file.path, `${file.path}-wal`].filter((filePath) =>
    readFileSync(filePath).includes(text),
  );
}

describe.each([
  ["a new database", null],
  ["a database of version 1", "version-1-site.db"],
])("deleting a long history from %s", (_description, fixtureName) => {
  let sql;
  let deleteLongHistory;
  let initialBytes;

  beforeEach(async () => {
    if (fixtureName) file.copyFixture(fixtureName);
    sql = openNodeSqlite(file.path);
    const { storage, history } = await openEmptyHistory(sql);
    await truncateLog(sql);
    initialBytes = measureBytes();
    await history.writeRows(buildLog(50_000, START_TIME, 60));
    await truncateLog(sql);
    deleteLongHistory = () => deleteHistory(storage.registry, history.sensorId);
  });

  test("gives its space back", async () => {
    await deleteLongHistory();
    expect(measureBytes()).toBeLessThanOrEqual(initialBytes);
  });

  test("needs little free space", async () => {
    const sizes = [measureBytes()];
    const { executeScript } = sql;
    sql.executeScript = async (script) => {
      await executeScript(script);
      if (script === "COMMIT") sizes.push(measureBytes());
    };
    await deleteLongHistory();
    expect(Math.max(...sizes) - sizes[0]).toBeLessThan(300_000);
  });
});

test("deleted notes leave no text among others when the file cannot be rewritten", async () => {
  const app = await launchApp({}, { sql: openNodeSqlite(file.path) });
  const rows = buildRows(hoursAgo(9), START_TIME, [
    [hoursAgo(3), hoursAgo(2), 9],
  ]);
  const loggers = {
    deleted: await addLogger(app, { name: "A", rows, limits: FRIDGE_LIMITS }),
    retained: await addLogger(app, { name: "B", rows, limits: FRIDGE_LIMITS }),
  };
  for (let index = 0; index < 60; index++) {
    for (const [label, { home }] of Object.entries(loggers))
      await home.addNote(
        await home.readExcursions(),
        `A ${label} note. `.repeat(1 + (index % 7)),
      );
  }
  app.sqlFaults.beforeStatement = (statement) => {
    if (statement.includes("VACUUM"))
      throw new Error("database or disk is full");
  };
  await deleteHistory(app.core.registry, loggers.deleted.id);
  expect([
    findFilesContaining("deleted note"),
    findFilesContaining("retained note"),
  ]).toEqual([[], [file.path]]);
});

describe("after the first slice of a deletion", () => {
  const RECORD_COUNT = 30 * 288 + 1;
  let app;
  let logger;

  async function deleteFirstSlice() {
    // This history has no notes to delete first.
    const { registry } = await openStorage(
      limitCommits(app.sql, COMMITS_UNTIL_FIRST_PAGE - 1),
    );
    await expect(deleteHistory(registry, logger.id)).rejects.toThrow("killed");
    expect(await accessHistory(app.core, logger.id).readRecords()).toHaveLength(
      RECORD_COUNT - RECORD_PAGE_SIZE,
    );
  }

  beforeEach(async () => {
    ({ app, sensor: logger } = await launchFridge([], {
      rows: buildRows(daysAgo(30), START_TIME, [[hoursAgo(3), hoursAgo(2), 9]]),
    }));
  });

  test("the chart has no records and no excursions", async () => {
    await deleteFirstSlice();
    expect(await logger.home.readView()).toMatchObject({
      columns: [],
      excursionTotals: { excursionCount: 0 },
    });
  });

  test("the cursor finds no record", async () => {
    await deleteFirstSlice();
    expect(
      await app.core.history.readNearestRecord(
        logger.placeId,
        ALL_TIME,
        START_TIME,
      ),
    ).toBeNull();
  });

  test("an export has no rows", async () => {
    await deleteFirstSlice();
    const { database, placeReader } = app.core;
    const sources = await placeReader.readRecords(
      logger.placeId,
      ALL_TIME,
      async (_sql, place) => place.sources,
    );
    const handleRows = jest.fn();
    await streamCsvRows(
      database,
      sources,
      { createRowEncoder: () => String },
      handleRows,
    );
    expect(handleRows).not.toHaveBeenCalled();
  });

  test("the next start deletes the remaining rows", async () => {
    await deleteFirstSlice();
    const restarted = await app.restartApp();
    await advanceTime(1);
    expect(
      await dumpTables(restarted.sql, ["record", "summary", "limit_run"]),
    ).toEqual({ record: [], summary: [], limit_run: [] });
  });

  test("a replaced sensor has a true, shorter history", async () => {
    await logger.home.putSensor(
      await addLogger(app, { name: "Spare" }),
      daysAgo(1),
    );
    await advanceTime(1);
    await deleteFirstSlice();
    expect(await accessHistory(app.core, logger.id).readTotal()).toMatchObject({
      recordCount: RECORD_COUNT - RECORD_PAGE_SIZE,
    });
  });
});

describe("at a site", () => {
  let app;
  let fridgeId;

  beforeEach(async () => {
    file.copyFixture("version-1-site.db");
    app = await launchApp(
      { sensors: [FRIDGE] },
      { sql: openNodeSqlite(file.path) },
    );
    await app.core.jobs.runAllQueues();
    fridgeId = app.getStoredSensor(FRIDGE.id).id;
    skipTime(600);
  });

  test("a deleted history leaves no note text on the disk", async () => {
    expect(findFilesContaining("Ware geprüft")).not.toEqual([]);
    await deleteHistory(app.core.registry, fridgeId);
    expect(findFilesContaining("Ware geprüft")).toEqual([]);
  });

  test("deleting a history keeps the limits and clock readings", async () => {
    await app.downloadHistory();
    const readKeptData = async () => [
      app.getPlace().limits,
      await dumpTables(app.sql, ["clock_reading"]),
    ];
    const expected = await readKeptData();
    await deleteHistory(app.core.registry, fridgeId);
    expect(await readKeptData()).toEqual(expected);
  });

  test("a deleted history downloads again in full", async () => {
    await deleteHistory(app.core.registry, fridgeId);
    await app.downloadHistory();
    const { recordCount, excludedCount } = app.getStoredSensor().history;
    expect(recordCount + excludedCount).toBe(FRIDGE.log.length);
  });

  test("a history whose dating a full disk has stopped can be deleted", async () => {
    app.device.appendRecord([START_TIME + 240, 5, 50]);
    app.sqlFaults.beforeStatement = (statement) => {
      if (statement.includes("INSERT INTO record"))
        throw new Error("database or disk is full");
    };
    expect((await app.downloadHistory()).error).toEqual({
      code: "storageFull",
    });
    await deleteHistory(app.core.registry, fridgeId);
    expect(app.getStoredSensor().history).toMatchObject({
      recordCount: 0,
      excludedCount: 0,
    });
  });

  test("each state during a deletion is an empty history", async () => {
    const history = accessHistory(app.core, fridgeId);
    const { registry } = await openStorage(
      limitCommits(app.sql, COMMITS_UNTIL_FIRST_PAGE),
    );
    await expect(deleteHistory(registry, fridgeId)).rejects.toThrow("killed");
    expect([await history.readInfo(), await history.readTotal()]).toMatchObject(
      [{ recordCount: 0, span: null }, undefined],
    );
  });

  test("a deletion that was killed is finished at the next start", async () => {
    const { registry } = await openStorage(
      limitCommits(app.sql, COMMITS_UNTIL_FIRST_PAGE),
    );
    await expect(deleteHistory(registry, fridgeId)).rejects.toThrow("killed");
    const restarted = await app.restartApp();
    await advanceTime(1);
    expect(restarted.getStoredSensor()).toMatchObject({
      lastDownloadAt: null,
      history: { recordCount: 0, excludedCount: 0 },
    });
  });

  test("deleting a history deletes spot readings", async () => {
    await deleteHistory(app.core.registry, app.getStoredSensor(BEACON.id).id);
    expect(app.getStoredSensor(BEACON.id)).toMatchObject({
      customName: "Shelf",
      spotHistory: null,
    });
  });

  test("a forgotten sensor leaves nothing on the disk", async () => {
    await forgetSensor(app.core.registry, fridgeId);
    const traces = [FRIDGE.id, FRIDGE.name, "Ware geprüft", "New stock"];
    expect(
      traces.filter((text) => findFilesContaining(text).length > 0),
    ).toEqual([]);
  });

  test("forgetting a sensor leaves the others as they are", async () => {
    const expected = app.core.registry.sensors.getValue().slice(1);
    await forgetSensor(app.core.registry, fridgeId);
    expect((await app.restartApp()).core.registry.sensors.getValue()).toEqual(
      expected,
    );
  });
});

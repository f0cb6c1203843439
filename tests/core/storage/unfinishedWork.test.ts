import { ALL_CSV_COLUMNS } from "@/constants/export";
import { ALL_TIME } from "@/constants/time";
import { removeRecords } from "@/service/history/writeRecords";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import {
  createTaskControl,
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import {
  buildRows,
  daysAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import { launchSecondPhone } from "@/tests/support/core/runningLogger";
import { launchApp } from "@/tests/support/core/testApp";
import { buildLog } from "@/tests/support/logs";
import { advanceTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

async function shareCsv({ facade, files }, control = createTaskControl()) {
  const [place] = facade.places.current.getValue();
  await facade.csv.shareCsv(
    {
      placeIds: [place.id],
      span: place.span,
      unit: "C",
      columns: ALL_CSV_COLUMNS,
      spreadsheet: null,
    },
    control,
  );
  return files.sharedFiles.at(-1);
}

describe("after a download has failed halfway", () => {
  let app;

  beforeEach(async () => {
    app = await launchWithSensor({
      log: buildLog(300, START_TIME - 60),
      faults: { powerOffAfterRecords: 100 },
    });
    await app.downloadHistory();
    await advanceTime(5000);
  });

  test("the CSV's name says that it is partial", async () => {
    expect((await shareCsv(app)).fileName).toMatch(/\d\.partial\.csv$/);
  });

  test("finishing the download gives the usual name", async () => {
    await app.downloadHistory();

    expect((await shareCsv(app)).fileName).toMatch(/\d\.csv$/);
  });

  test("the report of a phone that restored the backup says so", async () => {
    const other = await launchSecondPhone(app);

    await restoreText(other, await createBackup(app));

    expect((await printReport(other)).text).toContain(
      "A download was not finished",
    );
  });

  test("another phone's complete download finishes it", async () => {
    const other = await launchSecondPhone(app);
    await other.downloadHistory();

    await restoreText(app, await createBackup(other));

    expect(app.getStoredSensor().unfinishedJob).toBeNull();
  });
});

describe("after a restore was killed before its logbook", () => {
  let app;
  let backup;

  beforeEach(async () => {
    backup = await createBackup((await launchFridge()).app);
    const killed = await launchApp();
    killed.sqlFaults.beforeStatement = (statement) => {
      if (statement.includes("INSERT INTO logbook_entry"))
        throw new Error("The process was killed");
    };
    await expect(restoreText(killed, backup)).rejects.toThrow("killed");
    app = await killed.restartApp();
  });

  test("the report says so", async () => {
    expect((await printReport(app)).text).toContain("A restore is unfinished");
  });

  test("the CSV's name says that it is partial", async () => {
    expect((await shareCsv(app)).fileName).toMatch(/\.partial\.csv$/);
  });

  test("restoring again ends the warning", async () => {
    await restoreText(app, backup);

    expect((await printReport(app)).text).not.toContain(
      "A restore is unfinished",
    );
  });
});

test("a CSV has every row although its history is deleted meanwhile", async () => {
  const rows = buildRows(daysAgo(40), START_TIME);
  const { app, sensor } = await launchFridge([], { rows });
  let deletion;
  const control = createTaskControl(() => {
    deletion ??= app.core.registry.updateSensors((sql) =>
      removeRecords(sql, sensor.id, ALL_TIME),
    );
  });

  const { text } = await shareCsv(app, control);
  await deletion;

  expect(text.trim().split("\n")).toHaveLength(1 + rows.length);
});

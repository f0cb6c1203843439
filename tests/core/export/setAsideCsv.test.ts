import { range } from "d3-array";
import { mergeExcludedRecords } from "@/service/log/unnumbered/mergeUnnumberedRecords";
import {
  createTaskControl,
  launchWithHistory,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { readRefusal } from "@/tests/support/logFiles";
import { convertRowToRecord } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

/** More than a page. */
const RECORD_COUNT = 5100;

async function launchWithSetAsideRecords(stamps) {
  const { app, sensor } = await launchWithHistory();
  const records = stamps.map((stamp) => ({
    ...convertRowToRecord([stamp, 5, 50]),
    reason: "undatable",
    receivedBy: START_TIME,
  }));
  await app.core.registry.updateSensors((sql) =>
    mergeExcludedRecords(sql, sensor.id, records),
  );
  return { app, sensor };
}

test("a write between two pages takes no row out of the set-aside export", async () => {
  const { app, sensor } = await launchWithSetAsideRecords(range(RECORD_COUNT));
  const deleteRecords = () =>
    app.core.registry.updateSensors((sql) =>
      sql.runStatement("DELETE FROM excluded_record"),
    );
  let deletion;
  app.sqlFaults.beforeStatement = () => void (deletion ??= deleteRecords());

  await app.facade.csv.shareSetAsideCsv(sensor.id, createTaskControl());
  await deletion;

  const [, ...rows] = app.files.sharedFiles[0].text.trimEnd().split("\n");
  expect(rows.length).toBe(RECORD_COUNT);
});

test("the set-aside export cannot be imported at its stamps", async () => {
  const { app, sensor } = await launchWithSetAsideRecords(
    range(START_TIME - 6000, START_TIME, 600),
  );
  await app.facade.csv.shareSetAsideCsv(sensor.id, createTaskControl());
  expect(await readRefusal(app.files.sharedFiles[0].text)).toEqual({
    cause: "setAside",
    line: null,
  });
});

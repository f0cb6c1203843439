import { range } from "d3-array";
import { mergeExcludedRecords } from "@/service/log/unnumbered/mergeUnnumberedRecords";
import {
  createTaskControl,
  launchWithHistory,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { convertRowToRecord } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

/** More than a page. */
const RECORD_COUNT = 5100;

test("a write between two pages takes no row out of the set-aside export", async () => {
  const { app, sensor } = await launchWithHistory();
  const { registry } = app.core;
  const records = range(RECORD_COUNT).map((time) => ({
    ...convertRowToRecord([time, 5, 50]),
    reason: "undatable",
    receivedBy: START_TIME,
  }));
  await registry.updateSensors((sql) =>
    mergeExcludedRecords(sql, sensor.id, records),
  );
  const deleteRecords = () =>
    registry.updateSensors((sql) =>
      sql.runStatement("DELETE FROM excluded_record"),
    );
  let deletion;
  app.sqlFaults.beforeStatement = () => void (deletion ??= deleteRecords());

  await app.facade.csv.shareSetAsideCsv(sensor.id, createTaskControl());
  await deletion;

  const [, ...rows] = app.files.sharedFiles[0].text.trimEnd().split("\n");
  expect(rows.length).toBe(RECORD_COUNT);
});

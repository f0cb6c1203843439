import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  buildRows,
  daysAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";

registerVirtualTime();

const LOG_ROWS = buildRows(daysAgo(1), daysAgo(0));
const FILE_ROWS = buildRows(daysAgo(5), daysAgo(3));

let app;
let sensor;
let fridge;

beforeEach(async () => {
  ({ app, sensor, fridge } = await launchFridge([], { rows: LOG_ROWS }));
});

const importRows = (rows) => importFile(app, buildLogLines(rows), [fridge.id]);

/** Fills the disk once the deletion's job is stored, so that the job stays pending. */
async function interruptDeletion(startDeletion) {
  await app.core.jobs.runAllQueues();
  let commitCount = 0;
  app.sqlFaults.beforeStatement = (statement) => {
    if (statement === "COMMIT" && ++commitCount > 1)
      throw new Error("database or disk is full");
  };
  await expect(startDeletion()).rejects.toThrow("disk is full");
  app.sqlFaults.beforeStatement = undefined;
}

test("a file that is imported again outlasts its interrupted deletion", async () => {
  await importRows(FILE_ROWS);
  const items = await fridge.readItems();
  const { entry } = items.find((item) => item.entry.type === "import");
  await interruptDeletion(() =>
    app.facade.sensors.forgetSensor(entry.sensorId),
  );

  await importRows(FILE_ROWS);
  await app.core.jobs.runAllQueues();

  expect(fridge.getOverview().recordCount).toBe(
    LOG_ROWS.length + FILE_ROWS.length,
  );
});

test("a file fills the time of a history whose deletion was interrupted", async () => {
  await interruptDeletion(() => app.facade.sensors.deleteHistory(sensor.id));

  await importRows(LOG_ROWS);
  await app.core.jobs.runAllQueues();

  expect(fridge.getOverview().recordCount).toBe(LOG_ROWS.length);
});

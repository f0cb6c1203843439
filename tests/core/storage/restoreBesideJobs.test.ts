import { HOUR_SECONDS } from "@/constants/time";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import { buildRows, hoursAgo } from "@/tests/support/core/placeFixtures";
import {
  downloadAfter,
  expectTrueHistory,
  launchSecondPhone,
  launchWithLogger,
} from "@/tests/support/core/runningLogger";
import { registerDevice } from "@/tests/support/core/storageFixtures";
import { DEVICE_ID, launchApp } from "@/tests/support/core/testApp";

registerVirtualTime();

test("a restore brings back a file whose deletion had failed halfway", async () => {
  const app = await launchApp();
  const rows = buildRows(hoursAgo(2), hoursAgo(1));
  await importFile(app, buildLogLines(rows), [{ name: "Van" }]);
  const backup = await createBackup(app);
  const [file] = await app.sql.queryRows("SELECT id FROM sensor");
  app.sqlFaults.beforeStatement = (statement) => {
    if (statement.includes("DELETE FROM record"))
      throw new Error("Injected write failure");
  };
  await expect(app.facade.sensors.forgetSensor(file.id)).rejects.toThrow(
    "Injected",
  );
  app.sqlFaults.beforeStatement = undefined;

  await restoreText(app, backup);

  expect(app.facade.places.current.getValue()).toMatchObject([
    { name: "Van", recordCount: rows.length },
  ]);
});

test("a restore goes on when its sensor is merged into an older entry", async () => {
  const source = await launchWithLogger();
  for (const hours of [4, 5, 6])
    await downloadAfter(source, hours * HOUR_SECONDS);
  const backup = await createBackup(source);
  const app = await launchSecondPhone(source);
  await registerDevice(app.core, "older id");
  app.sqlFaults.beforeStatement = (statement) => {
    if (!statement.includes("INSERT INTO clock_reading")) return;
    app.sqlFaults.beforeStatement = undefined;
    void registerDevice(app.core, DEVICE_ID, ["older id"]);
  };

  await restoreText(app, backup);

  await expectTrueHistory(app);
});

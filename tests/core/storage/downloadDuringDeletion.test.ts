import { DAY_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  downloadAfter,
  launchWithLogger,
} from "@/tests/support/core/runningLogger";
import { runUntilSettled } from "@/tests/support/virtualTime";

registerVirtualTime();

test("a download that began during a deletion is unfinished after a kill", async () => {
  const app = await launchWithLogger();
  await downloadAfter(app, DAY_SECONDS);
  await app.connectSensor();
  app.sqlFaults.beforeStatement = (statement) => {
    if (statement.includes("INSERT INTO job"))
      void app.core.downloads.downloadHistory();
  };
  await runUntilSettled(
    app.facade.sensors.deleteHistory(app.getStoredSensor().id),
  );

  const restarted = await app.restartApp();

  expect(restarted.getStoredSensor().unfinishedJob).toMatchObject({
    error: { code: "interrupted" },
  });
});

import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  downloadAfter,
  interruptBattery,
  launchWithLogger,
} from "@/tests/support/core/runningLogger";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

/** The first day is verified. The second precedes a flat battery, and is uncertain. */
async function previewFirstHours(hourCount) {
  const app = await launchWithLogger({
    family: "pvvx",
    logIntervalS: HOUR_SECONDS,
  });
  await downloadAfter(app, DAY_SECONDS);
  skipTime(DAY_SECONDS);
  interruptBattery(app, 2 * DAY_SECONDS);
  await app.downloadHistory();
  return app.facade.csv.previewExport([app.getPlace().id], {
    from: START_TIME,
    to: START_TIME + hourCount * HOUR_SECONDS,
  });
}

test("an export with uncertain times has a doubt", async () => {
  expect(await previewFirstHours(36)).toMatchObject({ hasDoubt: true });
});

test("uncertain times outside an export's range give it no doubt", async () => {
  expect(await previewFirstHours(12)).toMatchObject({ hasDoubt: false });
});

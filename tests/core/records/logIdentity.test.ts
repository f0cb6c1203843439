import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import {
  findMissingRanges,
  mergeCheckpoints,
} from "@/service/log/receivedRanges";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  CLIMATES,
  downloadAfter,
  expectTrueHistory,
  interruptBattery,
  launchWithLogger,
} from "@/tests/support/core/runningLogger";
import { runUntilSettled } from "@/tests/support/virtualTime";

registerVirtualTime();

/** 48 records, and a visit that falls between two. */
const VISIT_INTERVAL_SECONDS = 4 * HOUR_SECONDS + 20;

test("one position between two received ranges stays missing", () => {
  const checkpoint = mergeCheckpoints(
    { startPosition: 0, receivedRanges: [{ from: 0, to: 5 }] },
    { startPosition: null, receivedRanges: [{ from: 6, to: 10 }] },
    0,
  );
  expect(findMissingRanges(checkpoint, 10)).toEqual([{ from: 5, to: 6 }]);
});

test("a second count from zero that has overwritten an equal first one is stored too", async () => {
  const app = await launchWithLogger(
    { family: "kbeacon", logCapacity: 48 },
    CLIMATES.constant,
  );
  for (const outageSeconds of [HOUR_SECONDS, DAY_SECONDS]) {
    interruptBattery(app, outageSeconds);
    await downloadAfter(app, VISIT_INTERVAL_SECONDS);
  }
  await expectTrueHistory(app);
});

test("a repetition of stored stamps is stored too when the log is shorter than at its latest download", async () => {
  const app = await launchWithLogger({ family: "kbeacon" }, CLIMATES.constant);
  await downloadAfter(app, HOUR_SECONDS + 20);
  await downloadAfter(app, VISIT_INTERVAL_SECONDS);
  app.device.setClock(app.device.readClock() - HOUR_SECONDS);
  app.device.eraseLog();
  await downloadAfter(app, 2 * HOUR_SECONDS);
  expect(await app.readRecords()).toHaveLength(app.device.loggedRecords.length);
});

test("after a deletion, the retry of an interrupted download fetches the rest", async () => {
  const app = await launchWithLogger({ family: "pvvx" });
  await downloadAfter(app, DAY_SECONDS + 20);
  await runUntilSettled(
    app.core.sensors.deleteHistory(app.getStoredSensor().id),
  );
  app.device.spec.faults.silenceAfterRecords = 40;
  expect((await app.downloadHistory()).state).toBe("failed");
  await app.downloadHistory();
  await expectTrueHistory(app);
});

import { range } from "d3-array";
import { HOUR_SECONDS } from "@/constants/time";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { accessPlace } from "@/tests/support/core/placeFixtures";
import {
  buildFridge,
  getEntry,
  runRound,
} from "@/tests/support/core/roundFixtures";
import { launchSecondPhone } from "@/tests/support/core/runningLogger";
import {
  advanceTime,
  runUntilSettled,
  skipTime,
} from "@/tests/support/virtualTime";

registerVirtualTime();

const COMMIT_COUNTS = range(12);

let app;

/** Lets `commitCount` more transactions commit during `operation`, and fails the rest. */
async function runWithFullDisk(commitCount, operation) {
  let remainingCount = commitCount;
  app.sqlFaults.beforeStatement = (statement) => {
    if (statement === "COMMIT" && remainingCount-- <= 0)
      throw new Error("database or disk is full");
  };
  await runUntilSettled(operation().catch(() => undefined));
  await advanceTime(1000);
  app.sqlFaults.beforeStatement = undefined;
}

async function downloadWithFullDisk(commitCount) {
  await app.connectSensor();
  await runWithFullDisk(commitCount, () =>
    app.core.downloads.downloadHistory(),
  );
}

async function restoreWithFullDisk(commitCount) {
  const other = await launchSecondPhone(app);
  await other.downloadHistory();
  const backup = await createBackup(other);
  await runWithFullDisk(commitCount, () => restoreText(app, backup));
}

beforeEach(async () => {
  app = await runRound([buildFridge()]);
  app.device.climate = () => [15, 50];
  skipTime(HOUR_SECONDS);
});

describe.each([
  ["download", downloadWithFullDisk],
  ["restore", restoreWithFullDisk],
])("when the disk fills during the %s of an excursion", (_name, addRecords) => {
  test.each(COMMIT_COUNTS)(
    "after %p commits, the place's count is right or unknown",
    async (commitCount) => {
      await addRecords(commitCount);
      const { id, unnotedExcursionCount } = app.getPlace();

      const excursions = await accessPlace(app, id).readExcursions();

      expect([null, excursions.length]).toContain(unnotedExcursionCount);
      expect(app.getPlace().unnotedExcursionCount).toBe(excursions.length);
    },
  );
});

test("a round does not offer old figures for signing when the new ones cannot be worked out", async () => {
  app.sqlFaults.beforeStatement = (statement) => {
    if (/^(UPDATE|DELETE FROM) job /.test(statement))
      throw new Error("database or disk is full");
  };
  await app.downloadHistory();

  await accessPlace(app, app.getPlace().id).setLimits({ temperatureHigh: 400 });
  await advanceTime(1000);

  expect(getEntry(app)).toMatchObject({
    status: "notRead",
    visit: { errorCode: "storageFull", check: null },
  });
});

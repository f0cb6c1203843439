import { HOUR_SECONDS } from "@/constants/time";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import {
  createTaskControl,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { createInputFile } from "@/tests/support/core/memoryFiles";
import {
  downloadAfter,
  launchSecondPhone,
  launchWithLogger,
} from "@/tests/support/core/runningLogger";
import { skipTime } from "@/tests/support/virtualTime";

registerVirtualTime();

const RECORDS_PER_HOUR = 12;

let app;
let backup;

// The backup holds one hour that the phone lacks, and the sensor two more.
beforeEach(async () => {
  app = await launchWithLogger();
  const colleague = await launchSecondPhone(app);
  await downloadAfter(app, HOUR_SECONDS);
  await downloadAfter(colleague, HOUR_SECONDS);
  backup = await createBackup(colleague);
  skipTime(2 * HOUR_SECONDS);
});

/** Runs `operation` once the restore has started, before it merges its first line. */
function restoreAround(operation) {
  const file = createInputFile(Buffer.from(backup));
  const { unfinishedRestores } = app.facade.backups;
  async function readBytes(offset, byteCount) {
    if (unfinishedRestores.getValue().length > 0) await operation();
    return file.readBytes(offset, byteCount);
  }
  return app.core.backups.restoreBackup(
    { ...file, readBytes },
    createTaskControl(),
  );
}

/** Stores all the sensor's records, but does not finish the download. */
async function failDownloadAtEnd() {
  app.sqlFaults.beforeStatement = (statement) => {
    if (statement.includes("SET is_new = 0"))
      throw new Error("Injected write failure");
  };
  expect(await app.downloadHistory()).toMatchObject({ state: "failed" });
  app.sqlFaults.beforeStatement = undefined;
}

async function keepSpotReading() {
  const [nearby] = await app.scanSensors();
  await app.facade.sensors.setKeepsSpotReadings(nearby, true);
}

test.each([
  ["a complete download", () => app.downloadHistory()],
  ["an unfinished download", failDownloadAtEnd],
])(
  "a restore counts no record that %s stores meanwhile",
  async (_download, operation) => {
    expect(await restoreAround(operation)).toMatchObject({
      addedRecordCount: 0,
    });
  },
);

test("a restore counts no spot reading that is kept meanwhile", async () => {
  expect(await restoreAround(keepSpotReading)).toMatchObject({
    addedRecordCount: RECORDS_PER_HOUR,
  });
});

test("a restore counts the spot readings of its backup", async () => {
  await keepSpotReading();

  expect(
    await restoreText(await launchSecondPhone(app), await createBackup(app)),
  ).toMatchObject({ addedRecordCount: RECORDS_PER_HOUR + 1 });
});

test("a download between two restores does not lower the second one's count", async () => {
  await restoreText(app, backup);
  await app.downloadHistory();
  const colleague = await launchSecondPhone(app);
  await downloadAfter(colleague, HOUR_SECONDS);

  expect(await restoreText(app, await createBackup(colleague))).toMatchObject({
    addedRecordCount: RECORDS_PER_HOUR,
  });
});

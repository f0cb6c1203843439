import { readFileSync } from "node:fs";
import { sort } from "d3-array";
import { DEFAULT_PREFERENCES } from "@/constants/preferences";
import {
  BEACON,
  FAULTY_PROBE,
  FRIDGE,
  INTERRUPTED_LOGGER,
} from "@/tests/fixtures/version1Site";
import {
  createBackup,
  restoreText,
  updateChecksum,
} from "@/tests/support/core/backupFixtures";
import {
  createTaskControl,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import {
  accessHistory,
  registerDevice,
} from "@/tests/support/core/storageFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { convertRecordToRow } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const VERSION_1_BACKUP = readFileSync(
  "tests/fixtures/version-1-site.dewline",
  "utf8",
);

async function launchAndRestore(...backups) {
  const app = await launchApp();
  for (const backup of backups) await restoreText(app, backup);
  return app;
}

const readFridgeRows = async (app) =>
  (await app.readRecords(FRIDGE.id)).map(convertRecordToRow);

describe.each([
  [1, async () => VERSION_1_BACKUP],
  [2, async () => createBackup(await launchAndRestore(VERSION_1_BACKUP))],
])("a backup of version %p", (_version, getBackup) => {
  test.each([
    ["as it was written", (text) => text],
    ["with CRLF line ends", (text) => text.replaceAll("\n", "\r\n")],
    ["with a byte-order mark", (text) => `\ufeff${text}`],
  ])("restores %s", async (_description, convertText) => {
    const app = await launchAndRestore(convertText(await getBackup()));
    expect(await readFridgeRows(app)).toEqual(FRIDGE.log.slice(1));
  });

  test("restores spot readings as spot readings", async () => {
    const app = await launchAndRestore(await getBackup());
    expect(app.getStoredSensor(BEACON.id).history).toMatchObject({
      isSpotData: true,
      recordCount: 7,
    });
  });

  test("restores the time of the last download", async () => {
    const app = await launchAndRestore(await getBackup());
    expect(app.getStoredSensor(FRIDGE.id).lastDownloadAt).toBe(START_TIME + 1);
  });

  test("restores an impossible value as null", async () => {
    const app = await launchAndRestore(await getBackup());
    expect((await app.readRecords(FAULTY_PROBE.id))[2].temperature).toBeNull();
  });

  test("never takes a sensor out of the round", async () => {
    const app = await launchApp({ sensors: [FAULTY_PROBE] });
    await app.downloadHistory();
    await restoreText(app, await getBackup());
    expect(app.getStoredSensor().isRoundMember).not.toBe(false);
  });
});

test("the personal settings in a version 1 backup are ignored", async () => {
  const { language, initials, theme, displayUnit } = DEFAULT_PREFERENCES;
  const { core } = await launchAndRestore(VERSION_1_BACKUP);
  expect(core.preferences.current.getValue()).toMatchObject({
    language,
    initials,
    theme,
    displayUnit,
  });
});

test("two phones' spot readings restore to the same rows in either order", async () => {
  const backups = [];
  for (const celsius of [4, 6]) {
    const app = await launchApp();
    const sensorId = await registerDevice(app.core, FRIDGE.id);
    await accessHistory(app.core, sensorId).addSpotRows([
      [START_TIME, celsius, 50],
      [START_TIME + celsius, 5, 50],
    ]);
    backups.push(await createBackup(app));
  }
  const expected = [
    [START_TIME, 6, 50],
    [START_TIME + 4, 5, 50],
    [START_TIME + 6, 5, 50],
  ];
  expect(await readFridgeRows(await launchAndRestore(...backups))).toEqual(
    expected,
  );
  expect(
    await readFridgeRows(await launchAndRestore(...backups.reverse())),
  ).toEqual(expected);
});

test("entries that merge during a backup lose no records in it", async () => {
  const source = await launchApp();
  await registerDevice(source.core, "ios-1");
  await restoreText(source, VERSION_1_BACKUP);
  let merge;
  const startMerge = () =>
    (merge ??= registerDevice(source.core, "ios-1", [FRIDGE.id]).then(() =>
      source.core.jobs.runAllQueues(),
    ));
  const backup = await createBackup(source, createTaskControl(startMerge));
  await merge;
  expect(await readFridgeRows(await launchAndRestore(backup))).toEqual(
    FRIDGE.log.slice(1),
  );
});

test("a backup that would lack records is not shared", async () => {
  const app = await launchAndRestore(VERSION_1_BACKUP);
  await app.sql.runStatement("DELETE FROM record WHERE temperature = 850");
  await expect(createBackup(app)).rejects.toThrow("recordCount");
  expect(app.files.sharedFiles).toEqual([]);
});

test("a backup that a restore would refuse is not shared", async () => {
  const app = await launchAndRestore(VERSION_1_BACKUP);
  await app.sql.runStatement(
    "UPDATE record SET temperature = 8.5 WHERE temperature = 850",
  );
  await expect(createBackup(app)).rejects.toMatchObject({ name: "ValiError" });
  expect(app.files.sharedFiles).toEqual([]);
});

test("the progress of a restore never goes back", async () => {
  const source = await launchApp({
    sensors: [FAULTY_PROBE, INTERRUPTED_LOGGER],
  });
  await source.downloadHistory(FAULTY_PROBE.id);
  await source.downloadHistory(INTERRUPTED_LOGGER.id);
  const percentages = [];
  const control = createTaskControl((fraction) =>
    percentages.push(Math.round(100 * fraction)),
  );
  await restoreText(await launchApp(), await createBackup(source), control);
  expect(percentages).toEqual([...sort(percentages.slice(0, -1)), 100]);
});

test("a file that lacks counted records is refused despite its checksum", async () => {
  const backup = await createBackup(await launchAndRestore(VERSION_1_BACKUP));
  const edited = updateChecksum(
    backup.replace(/^{"type":"spotReadings".*\n/m, ""),
  );
  await expect(launchAndRestore(edited)).rejects.toMatchObject({
    code: "backupDamaged",
    message: expect.stringContaining("recordCount"),
  });
});

describe("a restore that is cancelled after a sensor's first page", () => {
  let app;
  let outcome;

  beforeEach(async () => {
    app = await launchApp();
    const control = createTaskControl(
      (fraction, controller) => fraction > 0.5 && controller.abort(),
    );
    outcome = await restoreText(app, VERSION_1_BACKUP, control);
  });

  test("says what the phone holds", () => {
    expect(outcome).toEqual({
      isComplete: false,
      addedRecordCount: 5000,
      restoredSensorCount: 0,
      sensorCount: 4,
    });
  });

  test("does not claim the sensor's last download", () => {
    expect(app.getStoredSensor(FRIDGE.id).lastDownloadAt).toBeNull();
  });
});

test("a shared backup counts only once the user confirms that it was saved", async () => {
  const { backups, preferences } = (await launchApp()).core;
  const createdAt = await backups.shareBackup(createTaskControl());
  expect(preferences.current.getValue().lastBackupAt).toBeNull();
  await backups.confirmBackupSaved(createdAt);
  expect(preferences.current.getValue().lastBackupAt).toBe(START_TIME);
});

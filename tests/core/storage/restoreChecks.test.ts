import { HOUR_SECONDS } from "@/constants/time";
import { MAX_LINE_BYTES } from "@/service/backup/backupFormat";
import {
  createBackup,
  restoreText,
  updateChecksum,
} from "@/tests/support/core/backupFixtures";
import {
  createTaskControl,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import { createInputFile } from "@/tests/support/core/memoryFiles";
import { hoursAgo, launchFridge } from "@/tests/support/core/placeFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const ROWS = [
  [hoursAgo(2), 5, 50],
  [hoursAgo(1), 5, 50],
];

let source;
let backup;
let app;

beforeEach(async () => {
  source = await launchFridge([], { rows: ROWS });
  await importFile(source.app, buildLogLines(ROWS), [{ name: "Van" }]);
  backup = await createBackup(source.app);
  app = await launchApp();
});

function pickBackup(text, closeFile = jest.fn()) {
  app.files.pickFile = async () => ({
    ...createInputFile(Buffer.from(text)),
    closeFile,
  });
  return app.core.backups.pickBackup();
}

test("a picked backup counts an imported file's records, but not the file as a sensor", async () => {
  skipTime(HOUR_SECONDS);
  expect(await pickBackup(backup)).toMatchObject({
    createdAt: START_TIME,
    sensorCount: 1,
    recordCount: 4,
    entryCount: 4,
  });
});

test("a picked file that is refused is closed", async () => {
  const closeFile = jest.fn();
  await expect(pickBackup("name,value\n", closeFile)).rejects.toThrow();
  expect(closeFile).toHaveBeenCalledTimes(1);
});

test("the outcome counts only the records that the phone lacked", async () => {
  ({ app } = await launchFridge([], { rows: ROWS.slice(0, 1) }));
  expect(await restoreText(app, backup)).toEqual({
    isComplete: true,
    addedRecordCount: 3,
    restoredSensorCount: 1,
    sensorCount: 1,
  });
});

test.each([
  ["an invalid header", /"createdAt":\d+/, '"createdAt":-1'],
  ["a wrong sensor count", '"sensorCount":1', '"sensorCount":2'],
  ["a wrong entry count", '"entryCount":4', '"entryCount":5'],
  ["a line of an unknown type", "\n", '\n{"type":"other","page":[]}\n'],
  ["a line that is not JSON", "\n", "\ntext\n"],
  ["an invalid entry", '"kind":"temperatureLow"', '"kind":"other"'],
  ["an entry of an unknown sensor", "sensor:1:0", "sensor:7:0"],
])(
  "a file with %s is refused despite its checksum",
  async (_description, pattern, replacement) => {
    const edited = updateChecksum(backup.replace(pattern, replacement));
    await expect(restoreText(app, edited)).rejects.toMatchObject({
      code: "backupDamaged",
    });
  },
);

test("a backup that is longer than one read restores in full", async () => {
  const padding = " ".repeat(MAX_LINE_BYTES / 2);
  const padded = updateChecksum(
    backup.replaceAll('"page":', `"page":${padding}`),
  );
  expect(await restoreText(app, padded)).toMatchObject({
    isComplete: true,
    addedRecordCount: 4,
  });
});

test("an imported file does not become a sensor when the restore fails before its entry", async () => {
  app.sqlFaults.beforeStatement = (statement) => {
    if (statement.includes("INSERT INTO logbook_entry"))
      throw new Error("Injected write failure");
  };
  await expect(restoreText(app, backup)).rejects.toThrow("Injected");
  expect(app.core.registry.sensors.getValue()).toMatchObject([
    { deviceName: "Fridge" },
  ]);
});

test("a first character that only begins like a byte-order mark is not skipped", async () => {
  await expect(restoreText(app, `\ufffd${backup}`)).rejects.toMatchObject({
    code: "backupForeign",
  });
});

test("a file that is cut within its header is truncated, not foreign", async () => {
  await expect(restoreText(app, backup.slice(0, 40))).rejects.toMatchObject({
    code: "backupTruncated",
  });
});

test("a file that is refused leaves no restore unfinished", async () => {
  await expect(restoreText(app, backup.replace("Van", "Car"))).rejects.toThrow(
    "crc32",
  );
  expect(app.facade.backups.unfinishedRestores.getValue()).toEqual([]);
});

test("a sensor's lockout and settings stay on their phone", async () => {
  await source.app.core.registry.updateProfile(source.sensor.id, {
    lockedUntilMs: 1,
    settings: { name: "A" },
  });
  await restoreText(app, await createBackup(source.app));
  expect(app.getStoredSensor("id of Fridge")).toMatchObject({
    isFromBackup: true,
    lockedUntilMs: 0,
    settings: null,
  });
});

test.each([
  ["a backup", (control) => createBackup(source.app, control)],
  ["a restore", (control) => restoreText(app, backup, control)],
])("the progress of %s ends at 1", async (_name, runTask) => {
  const fractions = [];
  await runTask(createTaskControl((fraction) => fractions.push(fraction)));
  expect(fractions.at(-1)).toBeCloseTo(1);
});

test("a restore that is cancelled while the file is checked changes nothing", async () => {
  const control = createTaskControl((_fraction, controller) =>
    controller.abort(),
  );
  await expect(restoreText(app, backup, control)).rejects.toMatchObject({
    code: "cancelled",
  });
  expect(app.facade.backups.unfinishedRestores.getValue()).toEqual([]);
});

test("cancelling the picker gives no backup", async () => {
  expect(await app.core.backups.pickBackup()).toBeNull();
});

test("a file that has lost a line is refused as soon as it is picked", async () => {
  const shortened = backup.split("\n").toSpliced(2, 1).join("\n");
  await expect(pickBackup(shortened)).rejects.toMatchObject({
    code: "backupDamaged",
  });
});

test("a line that exceeds one read is refused", async () => {
  const padded = backup.replace(
    '"page":',
    `"page":${" ".repeat(MAX_LINE_BYTES)}`,
  );
  await expect(restoreText(app, padded)).rejects.toMatchObject({
    code: "backupDamaged",
  });
});

test("records that follow the logbook, and so no sensor, are refused", async () => {
  const lines = backup.trimEnd().split("\n");
  const recordLine = lines.findLast((line) => line.includes('"temperatures"'));
  const edited = updateChecksum(
    lines
      .toSpliced(-1, 0, recordLine)
      .join("\n")
      .replace('"recordCount":4', '"recordCount":6'),
  );
  await expect(restoreText(app, edited)).rejects.toThrow(
    "A page follows no sensor line",
  );
});

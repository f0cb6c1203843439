import { readFileSync } from "node:fs";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { inspectBackup } from "@/service/backup/inspectBackup";
import { resolveSensorId } from "@/service/sensors/sensorIdentity";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import {
  createStoredSensor,
  createTaskControl,
  launchWithHistory,
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { createInputFile } from "@/tests/support/core/memoryFiles";
import { DEVICE_ID, launchApp } from "@/tests/support/core/testApp";
import {
  buildLog,
  buildLogFromTemperatures,
  convertRecordToRow,
  repeatValue,
} from "@/tests/support/logs";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const IOS_ID = "5B1F0C52-0000-4000-8000-000000000001";
const ROWS = buildLog(12_000, START_TIME - 60);
const DATA_TABLES = [
  "record",
  "excluded_record",
  "logbook_entry",
  "note_target",
  "limit_run",
  "summary",
];

function dumpTables(app, tables = DATA_TABLES) {
  return Promise.all(
    tables.map(async (table) =>
      JSON.stringify(
        await app.sql.queryRows(`SELECT * FROM ${table} ORDER BY 1, 2`),
      ),
    ),
  );
}

async function readExcursionTotals(app) {
  const { id, span } = app.getPlace();
  return (await app.core.history.readVerdict(id, span)).excursionTotals;
}

describe("a backup with records, limits and notes", () => {
  let source;
  let backup;
  let target;

  beforeEach(async () => {
    const { app, sensor } = await launchWithHistory({
      rows: ROWS,
      limits: { temperatureHigh: 1900 },
    });
    await app.core.logbook.addNote(
      sensor.placeId,
      (await sensor.readExcursions()).slice(0, 3),
      { text: "Tür zu\n✓", initials: "QA" },
    );
    await app.core.preferences.updatePreferences({
      displayUnit: "F",
    });
    source = app;
    backup = await createBackup(app);
    target = await launchApp();
  });

  test("shows what it holds", async () => {
    const { header, trailer } = await inspectBackup(
      createInputFile(Buffer.from(backup)),
    );
    expect({ ...header, ...trailer }).toMatchObject({
      sensorCount: 1,
      recordCount: 12_000,
      entryCount: 2,
    });
  });

  test("restores to the same data", async () => {
    await restoreText(target, backup);
    expect(await dumpTables(target)).toEqual(await dumpTables(source));
  });

  test("changes nothing when restored twice", async () => {
    const tables = [...DATA_TABLES, "sensor", "sensor_key", "setting"];
    await restoreText(target, backup);
    const expected = await dumpTables(target, tables);
    await restoreText(target, backup);
    expect(await dumpTables(target, tables)).toEqual(expected);
  });

  test("keeps records that only the phone has", async () => {
    await createStoredSensor(target, { rows: [[START_TIME, 3, 40]] });
    await restoreText(target, backup);
    expect((await target.readRecords()).map(convertRecordToRow)).toEqual([
      ...ROWS,
      [START_TIME, 3, 40],
    ]);
  });

  test("keeps the name that the phone has given the sensor", async () => {
    const { id } = await createStoredSensor(target);
    await target.core.registry.updateProfile(id, { customName: "Cellar" });
    await restoreText(target, backup);
    expect(target.getStoredSensor().name).toBe("Cellar");
  });

  test("loses no data when its sensor is joined to an older entry", async () => {
    await createStoredSensor(target, { deviceId: IOS_ID });
    await restoreText(target, backup);
    await target.core.registry.updateSensors((sql) =>
      resolveSensorId(sql, [IOS_ID, DEVICE_ID], { deviceId: IOS_ID }),
    );
    await target.core.jobs.runAllQueues();
    expect(await dumpTables(target)).toEqual(await dumpTables(source));
  });

  test("never matches a sensor by name", async () => {
    await createStoredSensor(target, {
      deviceId: "another",
      name: "Freezer A",
    });
    await restoreText(target, backup);
    expect(target.getStoredSensor("another").history.recordCount).toBe(0);
  });

  test("can be restored again after an interruption", async () => {
    const abortMidway = createTaskControl(
      (fraction, controller) => fraction > 0.4 && controller.abort(),
    );
    await restoreText(target, backup, abortMidway);
    await restoreText(target, backup);
    expect(await dumpTables(target)).toEqual(await dumpTables(source));
  });

  test.each([
    ["cut short", "backupTruncated", (text) => text.slice(0, -2000)],
    ["cut within its header", "backupTruncated", (text) => text.slice(0, 50)],
    ["a CSV file", "backupForeign", () => "timestamp_iso,temperature_C\n"],
    ["empty", "backupForeign", () => ""],
    [
      "from a newer version",
      "backupTooNew",
      (text) => text.replace('"version":2', '"version":3'),
    ],
    [
      "changed in one value",
      "backupDamaged",
      (text) => text.replace("-2000", "-2001"),
    ],
    [
      "given a string for a number",
      "backupDamaged",
      (text) => text.replace("-2000", '"abc"'),
    ],
  ])(
    "is refused when %s, and changes nothing",
    async (_description, code, corruptText) => {
      await expect(
        restoreText(target, corruptText(backup)),
      ).rejects.toMatchObject({ code });
      expect(
        await dumpTables(target, ["sensor", "record", "logbook_entry"]),
      ).toEqual(["[]", "[]", "[]"]);
    },
  );
});

test("a file past the size limit is refused without being read", async () => {
  await expect(
    inspectBackup({ byteLength: 2_000_000_001 }),
  ).rejects.toMatchObject({ code: "backupTooLarge" });
});

test("notes that fill several lines of a backup are all restored", async () => {
  const { app, sensor } = await launchWithHistory({
    rows: buildLogFromTemperatures(repeatValue([9, 5], 550).flat(), START_TIME),
    limits: { temperatureHigh: 800 },
  });
  await app.core.logbook.addNote(
    sensor.placeId,
    await sensor.readExcursions(),
    {
      text: "Defrost",
      initials: "QA",
    },
  );
  const target = await launchApp();
  await restoreText(target, await createBackup(app));
  expect(await readExcursionTotals(target)).toMatchObject({
    excursionCount: 550,
    unnotedCount: 0,
  });
});

test("a backup holds no password", async () => {
  const app = await launchWithSensor();
  await app.connectSensor({ password: TEST_PASSWORD, shouldRemember: true });
  expect(await createBackup(app)).not.toMatch(
    new RegExp(`${TEST_PASSWORD}|password`, "i"),
  );
});

describe("moving from Android to iOS", () => {
  async function restoreOnIos(sensor) {
    const spec = { log: ROWS.slice(-300), ...sensor };
    const android = await launchWithSensor(spec);
    await android.downloadHistory();
    const ios = await launchWithSensor(
      { ...spec, id: IOS_ID, address: DEVICE_ID },
      { platform: "ios" },
    );
    await restoreText(ios, await createBackup(android));
    skipTime(300);
    ios.device.appendRecord([START_TIME + 240, 5, 50]);
    return ios;
  }

  const EXPECTED_SENSORS = [
    {
      deviceId: IOS_ID,
      isFromBackup: false,
      history: { recordCount: 301, excludedCount: 0 },
    },
  ];

  const FAMILIES_WITH_ADDRESS_OR_SERIAL = [
    "reference",
    "kbeacon",
    "pvvx",
    "ruuvi",
    "switchbot",
    "xiaomi",
    "thermobeacon",
  ];

  test.each(FAMILIES_WITH_ADDRESS_OR_SERIAL)(
    "a %s sensor is recognized, and its next download adds no copies",
    async (family) => {
      const ios = await restoreOnIos({ family });
      await ios.downloadHistory();
      expect(ios.core.registry.sensors.getValue()).toMatchObject(
        EXPECTED_SENSORS,
      );
    },
  );

  test("a sensor that gives no address can be matched by the user", async () => {
    const ios = await restoreOnIos({ family: "pvvx", advertFormat: "bthome" });
    await ios.downloadHistory();
    await ios.core.sensors.confirmMatches([
      {
        restored: ios.getStoredSensor(DEVICE_ID),
        nearby: ios.core.nearby.findSensor(IOS_ID),
      },
    ]);
    expect(ios.core.registry.sensors.getValue()).toMatchObject(
      EXPECTED_SENSORS,
    );
  });
});

test("the version 1 backup file restores", async () => {
  const app = await launchApp();
  await restoreText(
    app,
    readFileSync("tests/fixtures/version-1.dewline", "utf8"),
  );
  expect(app.getStoredSensor().history).toMatchObject({
    recordCount: 60,
    excludedCount: 1,
  });
  expect(await readExcursionTotals(app)).toMatchObject({
    excursionCount: 1,
    unnotedCount: 0,
  });
});

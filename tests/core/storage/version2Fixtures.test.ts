import { readFileSync } from "node:fs";
import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { readEntryPage } from "@/service/database/places/logbook.queries";
import { readRecordPage } from "@/service/database/records/record.queries";
import { listSources } from "@/service/placeHistory/placeSources";
import {
  ENTRIES_BY_PLACE,
  RECORDS_BY_PLACE,
} from "@/tests/fixtures/version2Content";
import { restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { accessPlace } from "@/tests/support/core/placeFixtures";
import {
  dumpTables,
  registerDatabaseFile,
} from "@/tests/support/core/storageFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { skipTime } from "@/tests/support/virtualTime";

registerVirtualTime();
const file = registerDatabaseFile();

async function openDatabaseFixture() {
  file.copyFixture("version-2.db");
  const app = await launchApp({}, { sql: openNodeSqlite(file.path) });
  await app.core.jobs.runAllQueues();
  return app;
}

async function restoreBackupFixture() {
  const app = await launchApp();
  await restoreText(app, readFileSync("tests/fixtures/version-2.dewline"));
  return app;
}

test("the database fixture has rows in every table", async () => {
  file.copyFixture("version-2.db");
  const sql = openNodeSqlite(file.path);

  const rowsByTable = await dumpTables(sql).finally(sql.close);

  expect(
    Object.keys(rowsByTable).filter((name) => rowsByTable[name].length === 0),
  ).toEqual([]);
});

describe.each([
  ["database", openDatabaseFixture],
  ["backup", restoreBackupFixture],
])("version 2's %s", (_name, openFixture) => {
  let app;

  const listPlaces = () => app.facade.places.current.getValue();
  const accessPlaceByName = (name) =>
    accessPlace(app, listPlaces().find((place) => place.name === name).id);

  async function readEachPlace(readPlace) {
    const results = {};
    for (const { id, name } of listPlaces())
      results[name] = await readPlace(id);
    return results;
  }

  beforeEach(async () => {
    skipTime(DAY_SECONDS);
    app = await openFixture();
  });

  test("has every record", async () => {
    const records = await readEachPlace((placeId) =>
      app.core.placeReader.readRecords(placeId, ALL_TIME, (sql, place) => {
        const source = listSources(place, ALL_TIME).at(-1);
        return readRecordPage(sql, source.history.sensorId, source);
      }),
    );

    expect(records).toMatchObject(RECORDS_BY_PLACE);
  });

  test("has every logbook entry", async () => {
    const entries = await readEachPlace(async (placeId) => {
      const page = await readEntryPage(app.sql, null, 100);
      return page.filter((entry) => entry.placeId === placeId);
    });

    expect(entries).toMatchObject(ENTRIES_BY_PLACE);
  });

  test("has every sensor in its place", () => {
    expect(
      app.facade.sensors.storedSensors
        .getValue()
        .map(({ name, deviceId, lastDownloadAt }) => [
          name,
          deviceId,
          app.getPlace(deviceId).name,
          lastDownloadAt,
        ]),
    ).toEqual([
      ["Freezer A", "C1:00:00:00:00:01", "Freezer A", 1_799_347_800],
      ["Fridge", "C1:00:00:00:00:02", "Fridge", 1_799_347_800],
      ["Cellar", "C1:00:00:00:00:03", "Cold room", 1_799_360_520],
      ["Office", "C1:00:00:00:00:04", "Office", 1_799_347_801],
      ["Shelf", "C1:00:00:00:00:05", "Shelf", null],
    ]);
  });

  test("has the time of a sensor's rename", () => {
    expect(app.getStoredSensor("C1:00:00:00:00:04")).toMatchObject({
      name: "Office",
      renamedAtMs: 1_799_347_801_500,
    });
  });

  test("marks the records of its unverified file", async () => {
    const { reasons } = await accessPlaceByName("Van").readVerdict();

    expect(reasons.map(({ type }) => type)).toContain("unverifiedFile");
  });

  test("has its excursions with their notes", async () => {
    expect(
      await readEachPlace((placeId) =>
        accessPlace(app, placeId).readExcursions(),
      ),
    ).toMatchObject({
      "Freezer A": [
        { firstAt: 1_799_339_040, notes: [{ text: "Door closed" }] },
      ],
      Fridge: [{ firstAt: 1_799_346_000, notes: [{ text: "Restocked" }] }],
    });
  });

  test("marks its uncertain records", async () => {
    expect(
      (await accessPlaceByName("Cold room").readView()).uncertainSpans,
    ).toMatchObject([
      {
        from: 1_799_351_400,
        to: 1_799_353_205,
        doubt: { cause: "flatBattery", seconds: 7255 },
      },
    ]);
  });

  test.each([
    ["C1:00:00:00:00:01", { sensorTime: 600, temperature: 400 }],
    ["C1:00:00:00:00:02", { sensorTime: 2_114_707_800, temperature: 600 }],
  ])("has the record that %s set aside", async (deviceId, record) => {
    const { id } = app.getStoredSensor(deviceId);

    expect(await app.facade.history.readSetAsideRecords(id, 10)).toMatchObject([
      record,
    ]);
  });
});

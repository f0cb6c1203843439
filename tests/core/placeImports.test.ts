import { createFileHistory } from "@/service/history/fileHistory";
import { writeRecords } from "@/service/history/writeRecords";
import { attachImport } from "@/service/places/attachImport";
import { createBackup, restoreText } from "@/tests/support/backupFixtures";
import { registerVirtualTime } from "@/tests/support/coreFixtures";
import { convertRowToRecord } from "@/tests/support/logs";
import {
  accessPlace,
  buildRows,
  daysAgo,
  launchFridge,
} from "@/tests/support/placeFixtures";
import { launchApp } from "@/tests/support/testApp";

registerVirtualTime();

const FILE_ROWS = buildRows(daysAgo(20) + 30, daysAgo(1), [], { celsius: 7 });

let app;
let sensor;
let fridge;

function importFile(fileName, destination = fridge.id) {
  return app.core.registry.updateSensors(async (sql) => {
    const sensorId = await createFileHistory(sql, {
      key: `key of ${fileName}`,
      name: fileName,
    });
    await writeRecords(sql, sensorId, FILE_ROWS.map(convertRowToRecord));
    return attachImport(sql, { sensorId, fileName, destination });
  });
}

beforeEach(async () => {
  ({ app, sensor, fridge } = await launchFridge([
    [daysAgo(5), daysAgo(4), undefined],
  ]));
  await importFile("export.csv");
});

test("a file fills only the time for which the place has no log", async () => {
  expect((await fridge.readReport()).sources).toMatchObject([
    { kind: "file", name: "export.csv", to: daysAgo(10) - 1 },
    { kind: "log" },
    { kind: "file", from: daysAgo(5), to: daysAgo(4) - 1 },
    { kind: "log" },
  ]);
});

test("a file that fills the gaps completes the period", async () => {
  expect(await fridge.readVerdict()).toMatchObject({
    status: "inRange",
    reasons: [],
  });
});

test("importing twice changes nothing", async () => {
  expect(await importFile("copy.csv")).toBeNull();
});

test("a log that is downloaded later takes the place of the file", async () => {
  await fridge.setLimits({ temperatureHigh: 600 }, { from: daysAgo(9) });
  await sensor.insertRows(buildRows(daysAgo(5), daysAgo(4)));
  expect(await fridge.readExcursions()).toEqual([]);
});

test("an import can be withdrawn", async () => {
  await fridge.withdrawEntry({ type: "import" });
  expect(fridge.getOverview().span.from).toBe(daysAgo(10));
});

test("a file can go into a new place", async () => {
  const { placeId } = await importFile("van.csv", { name: "Van" });
  expect(accessPlace(app, placeId).getOverview()).toMatchObject({
    name: "Van",
    sensorId: null,
    recordCount: FILE_ROWS.length,
  });
});

test("deleting a file deletes its entry", async () => {
  const histories = await app.facade.history.readDeletableHistories(fridge.id);
  await app.facade.sensors.forgetSensor(
    histories.find(({ isFile }) => isFile).sensorId,
  );
  expect((await fridge.readItems()).map(({ entry }) => entry.type)).toEqual([
    "limit",
    "limit",
  ]);
});

test("an import travels in a backup", async () => {
  const other = await launchApp();
  await restoreText(other, await createBackup(app));
  expect(other.facade.places.current.getValue()).toEqual([
    fridge.getOverview(),
  ]);
});

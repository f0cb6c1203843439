import { repairSalvagedData } from "@/service/recovery/repairSalvagedData";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  addLogger,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { dumpTables } from "@/tests/support/core/storageFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { START_TIME } from "@/tests/support/virtualTime";
import { isSavedPlace } from "@/utils/place/savedPlaces";

registerVirtualTime();

function listSavedNames({ facade }) {
  const sensors = facade.sensors.storedSensors.getValue();
  return facade.places.current
    .getValue()
    .filter((place) =>
      isSavedPlace(
        place,
        sensors.find(({ id }) => id === place.sensorId),
      ),
    )
    .map(({ name }) => name);
}

describe("an imported place with a note, whose file is deleted", () => {
  let app;
  let van;

  beforeEach(async () => {
    app = await launchApp();
    const rows = buildRows(daysAgo(1), START_TIME, [
      [hoursAgo(5), hoursAgo(4), 12],
    ]);
    const [{ placeId }] = await importFile(app, buildLogLines(rows), [
      { name: "Van" },
    ]);
    van = accessPlace(app, placeId);
    await van.setLimits(FRIDGE_LIMITS);
    await van.addNote(await van.readExcursions());
    const [file] = await app.facade.history.readDeletableHistories(placeId);
    await app.facade.sensors.forgetSensor(file.sensorId);
  });

  test("stays in Saved Data", () => {
    expect(listSavedNames(app)).toEqual(["Van"]);
  });

  test("can be deleted", async () => {
    await app.facade.places.deletePlace(van.id);

    expect(app.facade.places.current.getValue()).toEqual([]);
  });

  test("leaves no logbook once it is deleted", async () => {
    await app.facade.places.deletePlace(van.id);

    expect(await dumpTables(app.sql, ["logbook_entry", "note_target"])).toEqual(
      { logbook_entry: [], note_target: [] },
    );
  });
});

test("deleting the history of a sensor that never moved empties Saved Data", async () => {
  const { app, sensor } = await launchFridge();

  await app.facade.sensors.deleteHistory(sensor.id);

  expect(listSavedNames(app)).toEqual([]);
});

test("a created place that a sensor has been in cannot be deleted", async () => {
  const { app, sensor, fridge } = await launchFridge();
  const placeId = await fridge.putSensor(sensor, daysAgo(1), {
    destination: { name: "Cold room" },
  });

  await expect(app.facade.places.deletePlace(placeId)).rejects.toMatchObject({
    code: "invalidEntry",
  });
});

describe("a fridge whose two loggers are both forgotten", () => {
  let app;
  let spare;

  beforeEach(async () => {
    const launched = await launchFridge();
    ({ app } = launched);
    spare = await addLogger(app, { name: "Spare" });
    await launched.fridge.putSensor(spare, daysAgo(1));
    await app.facade.sensors.forgetSensor(launched.sensor.id);
    await app.facade.sensors.forgetSensor(spare.id);
  });

  test("stays in Saved Data, unlike the spare's unused place", () => {
    expect(listSavedNames(app)).toEqual(["Fridge"]);
  });

  test("returns to the round when its logger is downloaded again", async () => {
    await spare.insertRows(buildRows(daysAgo(1), START_TIME));

    expect(app.facade.round.getRound().entries).toMatchObject([
      { label: "Fridge" },
    ]);
  });
});

test("a backup restores after a recovery has lost a sensor that had only logbook entries", async () => {
  const { app } = await launchFridge([], { rows: [] });
  await app.sql.executeScript("DELETE FROM sensor");
  await repairSalvagedData(app.core.database, ["sensor"], jest.fn());
  const other = await launchApp();

  await restoreText(other, await createBackup(await app.restartApp()));

  expect(other.facade.places.current.getValue()).toMatchObject([
    { limits: FRIDGE_LIMITS },
  ]);
});

describe("a standby place whose sensor's removal is withdrawn", () => {
  let app;
  let fridge;
  let standby;

  beforeEach(async () => {
    const launched = await launchFridge([
      [hoursAgo(9), hoursAgo(2), undefined],
    ]);
    ({ app, fridge } = launched);
    const sensorId = launched.sensor.id;
    await fridge.applyChange({
      type: "removal",
      sensorId,
      from: daysAgo(1),
      destination: "standby",
    });
    standby = accessPlace(
      app,
      app.core.placeRegistry.getPlaceOfSensor(sensorId).id,
    );
  });

  test("is no longer a place", async () => {
    await fridge.withdrawEntry({ type: "removal" });

    expect(standby.getOverview()).toBeUndefined();
  });

  test("stays in Saved Data after a restart if it has a note", async () => {
    await standby.addNote((await standby.readVerdict()).reasons);
    await fridge.withdrawEntry({ type: "removal" });

    expect(listSavedNames(await app.restartApp())).toEqual([
      "Fridge",
      "Fridge (2)",
    ]);
  });
});

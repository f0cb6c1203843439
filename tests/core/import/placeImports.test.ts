import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildLogLines,
  importFile,
  previewFile,
} from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  buildRows,
  daysAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { launchApp } from "@/tests/support/core/testApp";

registerVirtualTime();

const FILE_ROWS = buildRows(daysAgo(20) + 30, daysAgo(1), [], { celsius: 7 });
const FILE_LINES = buildLogLines(FILE_ROWS);
/** The first row after the last record before the gap in the log. */
const FIRST_GAP_ROW_TIME = daysAgo(5) - 270;
/** Ten days before the log, that row and the day after it. */
const FILLING_COUNT = 11 * 288 + 1;

let app;
let sensor;
let fridge;
let outcome;

beforeEach(async () => {
  ({ app, sensor, fridge } = await launchFridge([
    [daysAgo(5), daysAgo(4), undefined],
  ]));
  [outcome] = await importFile(app, FILE_LINES, [fridge.id]);
});

test("a file fills only the time for which the place has no log", async () => {
  expect((await fridge.readReport()).sources).toMatchObject([
    { kind: "file", name: "export.csv", to: daysAgo(10) - 1 },
    { kind: "log" },
    { kind: "file", from: FIRST_GAP_ROW_TIME, to: daysAgo(4) - 1 },
    { kind: "log" },
  ]);
});

test("the outcome counts only the records that the place has gained", () => {
  expect(outcome).toEqual({
    placeId: fridge.id,
    recordCount: FILE_ROWS.length,
    addedRecordCount: FILLING_COUNT,
  });
});

test("a file that fills the gaps completes the period", async () => {
  expect(await fridge.readVerdict()).toMatchObject({
    status: "inRange",
    reasons: [],
  });
});

test("importing twice changes nothing", async () => {
  const backup = await createBackup(app);
  await importFile(app, FILE_LINES, [fridge.id]);
  expect(await createBackup(app)).toBe(backup);
});

test("importing twice reports that no record was added", async () => {
  expect(await importFile(app, FILE_LINES, [fridge.id])).toMatchObject([
    { addedRecordCount: 0 },
  ]);
});

test("the preview of a second import names the place of the first", async () => {
  const { preview } = await previewFile(app, FILE_LINES);
  expect(Object.values(preview.earlierPlaceIds)).toEqual([fridge.id]);
});

test("another logger's file with the same name and times is no second import", async () => {
  const lines = buildLogLines(FILE_ROWS.map(([time]) => [time, 3, 50]));
  expect((await previewFile(app, lines)).preview.earlierPlaceIds).toEqual({});
});

test("a longer export adds only its new rows", async () => {
  const lines = buildLogLines(buildRows(daysAgo(21) + 30, daysAgo(1)));
  expect(await importFile(app, lines, [fridge.id])).toMatchObject([
    { addedRecordCount: 288 },
  ]);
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

test("a withdrawn file can be imported again", async () => {
  await fridge.withdrawEntry({ type: "import" });
  expect(await importFile(app, FILE_LINES, [fridge.id])).toEqual([outcome]);
});

test("reinstating an import after a second one counts no record twice", async () => {
  const { recordCount } = fridge.getOverview();
  await fridge.withdrawEntry({ type: "import" });
  await importFile(app, FILE_LINES, [fridge.id]);
  const [{ withdrawals }] = (await fridge.readItems()).filter(
    (item) => item.isWithdrawn,
  );
  await fridge.applyChange({ type: "withdrawal", entryId: withdrawals[0].id });
  expect(fridge.getOverview().recordCount).toBe(recordCount);
});

test("a file can go into a new place", async () => {
  const [{ placeId }] = await importFile(app, FILE_LINES, [{ name: "Van" }]);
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

describe("two phones that import the same file and swap backups", () => {
  const rows = buildRows(daysAgo(30), daysAgo(29), [
    [daysAgo(29.5), daysAgo(29.25), 12],
  ]);
  let recordCount;
  let places;

  beforeEach(async () => {
    ({ recordCount } = fridge.getOverview());
    const other = await launchApp();
    await restoreText(other, await createBackup(app));
    const otherFridge = accessPlace(
      other,
      other.facade.places.current.getValue()[0].id,
    );
    await importFile(app, buildLogLines(rows), [fridge.id]);
    await importFile(other, buildLogLines(rows), [otherFridge.id]);
    await fridge.addNote(await fridge.readExcursions(), "Door open");
    await otherFridge.addNote(
      await otherFridge.readExcursions(),
      "Stock checked",
    );
    await restoreText(other, await createBackup(app));
    await restoreText(app, await createBackup(other));
    places = [fridge, otherFridge];
  });

  test("count each record once", () => {
    expect(
      places.map((place) => place.getOverview().recordCount - recordCount),
    ).toEqual([rows.length, rows.length]);
  });

  test("have one excursion, with the notes of both", async () => {
    for (const place of places)
      expect(await place.readExcursions()).toMatchObject([{ notes: [{}, {}] }]);
  });
});

import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import {
  buildLogLines,
  exportCsv,
  importFile,
  previewFile,
} from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
} from "@/tests/support/core/placeFixtures";
import { buildFridge, launchRound } from "@/tests/support/core/roundFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { buildLoggerSpec } from "@/tests/support/loggers";
import { parseCsvRows } from "@/tests/support/logs";
import { runUntilSettled, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const ROWS = buildRows(daysAgo(3), daysAgo(1), [
  [daysAgo(2.5), daysAgo(2.25), 12],
]);

describe("a place that has only a file", () => {
  let app;
  let van;

  beforeEach(async () => {
    app = await launchApp();
    const [{ placeId }] = await importFile(app, buildLogLines(ROWS), [
      { name: "Van" },
    ]);
    van = accessPlace(app, placeId);
    await van.setLimits(FRIDGE_LIMITS);
  });

  test("has the excursions of limits that are set after the import", async () => {
    expect(await van.readExcursions()).toHaveLength(1);
  });

  test.each([
    ["outOfRange", 3, 1],
    ["inRange", 2, 1],
    ["incomplete", 2, 0],
  ])("is %s from %p to %p days ago", async (status, fromDays, toDays) => {
    const period = { from: daysAgo(fromDays), to: daysAgo(toDays) };
    expect(await van.readVerdict(period)).toMatchObject({ status });
  });

  test("exports the file's rows", async () => {
    const lines = (await exportCsv(app, van.id)).trimEnd().split(/\r?\n/);
    expect(parseCsvRows(lines)).toEqual(ROWS);
  });

  test("gains nothing from its own export for spreadsheets", async () => {
    const text = await exportCsv(app, van.id, { decimalSeparator: "," });
    expect(await importFile(app, text, [van.id])).toMatchObject([
      { recordCount: ROWS.length, addedRecordCount: 0 },
    ]);
  });

  test("has no excursion once the file is deleted", async () => {
    const [{ sensorId }] = await app.facade.history.readDeletableHistories(
      van.id,
    );
    await app.facade.sensors.forgetSensor(sensorId);
    expect(await van.readExcursions()).toEqual([]);
  });
});

test("a round finds an excursion in the log where a file was in range", async () => {
  const app = await launchRound([buildFridge([5, 12, 12, 12, 12, 12, 5])]);
  const fridge = accessPlace(app, app.getPlace().id);
  await importFile(app, buildLogLines(buildRows(daysAgo(1), START_TIME)), [
    fridge.id,
  ]);
  await runUntilSettled(app.facade.round.startRound());
  expect(await fridge.readVerdict()).toMatchObject({ status: "outOfRange" });
});

describe("an export of hourly lowest and highest values", () => {
  const LINES = [
    "timestamp_iso,device_name,device_id,temperature_F,temperature_max_F",
    "2026-01-20T10:00:00Z,Fridge,A4,41.00,42.80",
    "2026-01-20T11:00:00Z,Fridge,A4,41.00,57.20",
    "2026-01-20T12:00:00Z,Fridge,A4,41.00,42.80",
  ];

  test("shows its highest value in the preview", async () => {
    const { preview } = await previewFile(await launchApp(), LINES);
    expect(preview.channels).toMatchObject([
      { minTemperature: 500, maxTemperature: 1400 },
    ]);
  });

  test("is out of range when only an hour's highest value is", async () => {
    const app = await launchApp();
    const [{ placeId }] = await importFile(app, LINES, [{ name: "Fridge" }]);
    const fridge = accessPlace(app, placeId);
    await fridge.setLimits(FRIDGE_LIMITS);
    expect(await fridge.readVerdict()).toMatchObject({ status: "outOfRange" });
  });

  test("gives the same values when it is exported again", async () => {
    const app = await launchWithSensor(
      buildLoggerSpec(
        { sensor: { family: "xiaomi" }, intervalS: 3600 },
        24,
        START_TIME - 3600,
      ),
    );
    await app.downloadHistory();
    const text = await exportCsv(app, app.getPlace().id);
    const [{ placeId }] = await importFile(app, text, [{ name: "Copy" }]);
    const listValues = (csv) =>
      csv.split("\n").map((line) => line.split(",").toSpliced(1, 2).join());
    expect(listValues(await exportCsv(app, placeId))).toEqual(listValues(text));
  });
});

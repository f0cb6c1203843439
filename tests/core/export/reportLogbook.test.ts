import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  addLogger,
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { printReport, signCheck } from "@/tests/support/core/reportFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

let app;
let sensor;
let fridge;

beforeEach(async () => {
  ({ app, sensor, fridge } = await launchFridge([
    [hoursAgo(6), hoursAgo(5), 12],
  ]));
});

const printFridge = (options) =>
  printReport(app, { placeIds: [fridge.id], ...options });

test("a withdrawn note is struck out, and its withdrawal is not", async () => {
  await fridge.addNote(await fridge.readExcursions(), "Wrong fridge");
  await fridge.withdrawEntry({ type: "note" });
  expect((await printFridge()).html).toMatch(
    /withdrawn">Wrong fridge<.*"strong">Withdrawn .* Reason: Mistake</s,
  );
});

test("a note whose excursion has gone says so", async () => {
  await fridge.addNote(await fridge.readExcursions(), "40 doses destroyed");
  await fridge.setLimits({ temperatureHigh: 1500 }, { from: daysAgo(7) });
  expect((await printFridge()).text).toMatch(
    /40 doses destroyed Above 8\.0 °C .* is no longer listed/,
  );
});

test("a note whose records were deleted names that as a cause", async () => {
  await fridge.addNote(await fridge.readExcursions(), "40 doses destroyed");
  await fridge.putSensor(await addLogger(app, { name: "Spare" }), START_TIME);
  await app.facade.sensors.forgetSensor(sensor.id);
  expect((await printFridge({ period: "24h" })).text).toMatch(
    /40 doses destroyed Above 8\.0 °C .* its records were deleted/,
  );
});

test("a withdrawn check is printed although it was signed after the last download", async () => {
  skipTime(60);
  await signCheck(app, fridge.id);
  await fridge.withdrawEntry({ type: "check" });
  expect((await printFridge()).text).toMatch(
    /Check: Out of range .* Reason: Mistake/,
  );
});

test("a withdrawn check is printed when the period starts later on its day", async () => {
  await signCheck(app, fridge.id);
  await fridge.withdrawEntry({ type: "check" });
  skipTime(DAY_SECONDS + 60);
  expect((await printFridge({ period: "24h" })).text).toMatch(
    /Check: Out of range .* Reason: Mistake/,
  );
});

test("a withdrawn move is printed in every period that the withdrawal altered", async () => {
  await fridge.putSensor(await addLogger(app, { name: "Spare" }), START_TIME);
  skipTime(60 * DAY_SECONDS);
  await fridge.withdrawEntry({ type: "move" });
  const period = { from: daysAgo(-10), to: daysAgo(-40) };
  expect((await printFridge({ period })).text).toContain("Reason: Mistake");
});

test.each([
  ["all", ["check", "note", "limit", "limit"]],
  ["notes", ["note"]],
  ["changes", ["limit", "limit"]],
])("the logbook's category %p lists %j", async (category, expected) => {
  await fridge.addNote(await fridge.readExcursions());
  await signCheck(app, fridge.id);
  const items = await app.facade.logbook.readItems(fridge.id, ALL_TIME, {
    category,
  });
  expect(items.map(({ entry }) => entry.type)).toEqual(expected);
});

test("a limit dated to the moment of its entry, as in version 1, is not called backdated", async () => {
  await fridge.setLimits({ temperatureHigh: 700 }, { from: START_TIME });
  expect((await printFridge()).text).toContain(
    "7.0 °C | From 7 Jan 2027, 19:50",
  );
});

test("a span not in use is listed with its reason", async () => {
  await fridge.applyChange(
    { type: "notInUse", from: hoursAgo(6), to: hoursAgo(4) - 1 },
    "Cleaning",
  );
  expect((await printFridge()).rows).toContain(
    "7 Jan 2027, 13:50 | 7 Jan 2027, 15:50 | 2 h | Cleaning",
  );
});

test("each logger has its span, interval, serial number and calibration", async () => {
  await app.facade.logbook.recordCalibration(sensor.id, {
    serialNumber: "S-1",
    certificateNumber: "C-9",
    calibratedAt: null,
    dueAt: daysAgo(5),
  });
  const spare = await addLogger(app, {
    name: "Spare",
    rows: buildRows(daysAgo(3), START_TIME, [], { stepSeconds: 600 }),
  });
  await fridge.putSensor(spare, daysAgo(2));
  expect((await printFridge()).rows).toEqual(
    expect.arrayContaining([
      "Fridge Serial number: S-1 Reference · id of Fridge | 28 Dec 2026, 19:50 – 5 Jan 2027, 19:49 | 5 min | 2,304 | Certificate number: C-9 Calibration was due on 2 Jan 2027",
      "Spare Serial number: – Reference · id of Spare | 5 Jan 2027, 19:50 – 7 Jan 2027, 19:50 | 10 min | 289 | None recorded",
    ]),
  );
});

test("a span that came from a file names the file", async () => {
  const lines = buildLogLines(buildRows(daysAgo(12), daysAgo(8)));
  await importFile(app, lines, [fridge.id], { name: "usb.csv" });
  expect((await printFridge()).text).toContain(
    "usb.csv Imported from a file | 26 Dec 2026, 19:50 – 28 Dec 2026, 19:49",
  );
});

describe("the table by day", () => {
  async function printRemarks(period) {
    const { rows } = await printFridge({ period });
    return rows
      .filter((row) => /^\w{3} \d/.test(row))
      .map((row) => row.split("|").at(-1).trim());
  }

  test("shows who checked, a missed day and a place not read", async () => {
    await signCheck(app, fridge.id);
    skipTime(2 * DAY_SECONDS);
    await app.facade.logbook.signChecks(
      [{ placeId: fridge.id, figures: null }],
      "CD",
    );
    skipTime(DAY_SECONDS);
    await sensor.insertRows(buildRows(START_TIME + 300, daysAgo(-3)));
    expect(await printRemarks({ from: daysAgo(1), to: daysAgo(-3) })).toEqual([
      "",
      "19:50 AB · 5.0 (5.0 to 12.0) · Out of range · Since 28 Dec 2026 Excursion",
      "No check",
      "19:50 CD · Not read",
      "",
    ]);
  });

  test("has the check of a day that the period starts in", async () => {
    await signCheck(app, fridge.id);
    skipTime(DAY_SECONDS + 60);
    expect((await printRemarks("24h"))[0]).toContain("19:50 AB");
  });

  test("leaves out a withdrawn check", async () => {
    await signCheck(app, fridge.id);
    await fridge.withdrawEntry({ type: "check" });
    expect(await printRemarks("24h")).toEqual(["", "Excursion"]);
  });
});

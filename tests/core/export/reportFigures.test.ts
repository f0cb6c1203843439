import { HOUR_SECONDS } from "@/constants/time";
import { mergeExcludedRecords } from "@/service/log/unnumbered/mergeUnnumberedRecords";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  addLogger,
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { convertRowToRecord } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const addSpotRows = (app, sensor, rows) =>
  accessHistory(app.core, sensor.id).addSpotRows(rows);

test("humidity gives no coverage while the temperature probe has failed", async () => {
  const { app } = await launchFridgeDay([[daysAgo(1), START_TIME + 1, null]]);
  expect((await printReport(app)).text).toContain("Coverage 0.0 %");
});

test("a limit that applied only while not in use has no time above it", async () => {
  const { app, fridge } = await launchFridgeDay();
  await fridge.markNotInUse(hoursAgo(4));
  await fridge.setLimits({ humidityHigh: 4000 }, { from: hoursAgo(2) });
  const { rows } = await printReport(app);
  const humidityRow = rows.find((row) => row.startsWith("Humidity"));
  expect(humidityRow.split(" | ").at(-2)).toBe("–");
});

test.each([
  [90, "90 s"],
  [300, "5 min"],
  [HOUR_SECONDS + 1, "1 h"],
  [12 * HOUR_SECONDS, "–"],
])(
  "a log with steps of %i s has the interval %p",
  async (stepSeconds, expectedText) => {
    const rows = buildRows(daysAgo(1), START_TIME, [], { stepSeconds });
    const { app } = await launchFridgeDay([], { rows });
    const sourceRow = (await printReport(app)).rows.find((row) =>
      row.includes("Serial number"),
    );
    expect(sourceRow.split(" | ")[2]).toBe(expectedText);
  },
);

describe("spot readings", () => {
  test("are said to be left out of a log's statistics", async () => {
    const { app, sensor } = await launchFridgeDay();
    await addSpotRows(app, sensor, [[hoursAgo(2) + 1, 7, 50]]);
    expect((await printReport(app)).text).toContain(
      "Statistics Spot readings are left out of these figures.",
    );
  });

  test("do not hide a place's set-aside records in a site's report", async () => {
    const { app } = await launchFridgeDay();
    const shelf = await addLogger(app, { name: "Shelf" });
    await addSpotRows(app, shelf, [[hoursAgo(1), 5, 50]]);
    const record = {
      ...convertRowToRecord([0, 15, 50]),
      reason: "undatable",
      receivedBy: START_TIME,
    };
    await app.core.registry.updateSensors((sql) =>
      mergeExcludedRecords(sql, shelf.id, [record]),
    );
    expect((await printReport(app)).text).toMatch(
      /Shelf · Record times .* 1 record set aside/,
    );
  });

  test("give the statistics when all logged time was not in use", async () => {
    const { app, sensor, fridge } = await launchFridgeDay([], {
      rows: buildRows(daysAgo(3), daysAgo(2)),
    });
    await fridge.markNotInUse(daysAgo(3), daysAgo(1.5));
    await addSpotRows(app, sensor, [
      [daysAgo(1), 6, 50],
      [START_TIME, 7, 50],
    ]);
    expect((await fridge.readReport()).view).toMatchObject({
      isSpotData: true,
      statistics: { recordCount: 2, temperature: { min: 600, max: 700 } },
    });
  });
});

describe("the comparison", () => {
  async function printWarmestRow(app) {
    const { rows } = await printReport(app, { includesComparison: true });
    return rows.find((row) => row.includes("Warmest"));
  }

  test("gives the coverage of a place that was logged for part of the period", async () => {
    const { app } = await launchFridgeDay();
    await addLogger(app, {
      name: "Shelf",
      rows: buildRows(hoursAgo(6), START_TIME, [], { celsius: 7 }),
    });
    expect(await printWarmestRow(app)).toContain("Coverage 25.0 %");
  });

  test("marks a place that has only spot readings", async () => {
    const { app } = await launchFridgeDay();
    const shelf = await addLogger(app, { name: "Shelf" });
    await addSpotRows(app, shelf, [[hoursAgo(6), 7, 50]]);
    expect(await printWarmestRow(app)).toContain("Spot readings");
  });
});

test("a note on an excursion and one on a gap have different numbers", async () => {
  const gaps = [20, 17, 14, 11, 8].map((hours) => [
    hoursAgo(hours),
    hoursAgo(hours - 1),
    undefined,
  ]);
  const { app, fridge } = await launchFridgeDay([
    ...gaps,
    [hoursAgo(3), hoursAgo(2), 9],
  ]);
  await fridge.addNote(await fridge.readExcursions(), "Door closed");
  const [gap] = (await fridge.readVerdict("all")).reasons;
  await fridge.addNote([gap], "Battery changed");
  expect((await printReport(app)).text.match(/\[\d] \w+/g)).toEqual([
    "[1] Door",
    "[2] Battery",
  ]);
});

test("the overview gives the time not in use beside a verdict", async () => {
  const { app, fridge } = await launchFridgeDay();
  await addLogger(app, { name: "Shelf" });
  await fridge.markNotInUse(hoursAgo(23));
  const { rows } = await printReport(app);
  expect(rows.find((row) => row.includes("In range"))).toContain(
    "Not in use for 23 h",
  );
});

import { expect } from "@playwright/test";
import { range } from "d3-array";
import { test } from "@/tests/support/browser/AppPage";
import {
  installDatabaseFaults,
  setDatabaseMode,
} from "@/tests/support/browser/databaseFaults";
import {
  nameNewPlace,
  openDestination,
  openImport,
  pickLogFile,
} from "@/tests/support/browser/importSteps";
import {
  downloadAndOpenPlace,
  submitDialog,
  withdrawEntry,
} from "@/tests/support/browser/placeSteps";
import { expectToast } from "@/tests/support/browser/toasts";
import { buildLog } from "@/tests/support/logs";
import { buildFreezer } from "@/tests/support/scenarios";
import { START_TIME } from "@/tests/support/virtualTime";

/** One day of hours in °F, with no unit and an ambiguous date. 53.6 °F is 12 °C. */
const AMBIGUOUS_LINES = [
  "Date,Time,Temperature",
  ...range(24).map(
    (hour) => `02/03/2025,${hour}:00,${hour === 14 ? 53.6 : "41.0"}`,
  ),
  "End of log",
];

const PLAIN_LINES = [
  "Time,Temperature (°C)",
  ...range(10, 20).map((hour) => `2025-01-20 ${hour}:00,4.5`),
];

async function launchImport(app) {
  await app.launchApp({ sensors: [] });
  await openImport(app);
}

test("a file becomes a report", async ({ app }) => {
  await launchImport(app);
  await pickLogFile(app, "usb logger.csv", AMBIGUOUS_LINES);
  await expect(app.getText("Text or a summary: line 26")).toBeVisible();
  await app.chooseOption("°F");
  await expect(app.getButton("Import")).toBeDisabled();
  await app.chooseOption("Month first");
  await nameNewPlace(app, "Vaccines");
  await app.pressButtons("Import");
  await expect(app.getText("24 records added")).toBeVisible();

  await app.pressButtons("Set limits: Vaccines");
  await app.chooseOption("Medicine fridge");
  await app.pressButtons("Save", "Charts: Vaccines", "Export");
  const report = (await app.openReport()).locator("body");
  for (const text of [
    "Vaccines",
    "Out of range",
    "3 Feb 2025",
    "12.0",
    "usb logger.csv",
    "Imported from a file",
  ])
    await expect(report).toContainText(text);
});

test("a second import of a file says that nothing is new", async ({ app }) => {
  await launchImport(app);
  await pickLogFile(app, "export.csv", PLAIN_LINES);
  await nameNewPlace(app, "Van");
  await app.pressButtons("Import");
  await pickLogFile(app, "export.csv", PLAIN_LINES, "Import another file");
  await app.pressButtons("Import");
  await expect(app.getText("Nothing new in this file")).toBeVisible();
});

test("a place's import can be withdrawn, and repeated in another zone", async ({
  app,
}) => {
  const sensor = buildFreezer({ log: buildLog(10, START_TIME) });
  await app.launchApp({ sensors: [sensor] });
  await downloadAndOpenPlace(app, sensor.name);
  await app.pressButtons("Import a file");
  await pickLogFile(app, "export.csv", PLAIN_LINES);
  await app.pressButtons("Import");
  await expect(app.getText("10 records added")).toBeVisible();
  await app.pressButtons("Back");
  await withdrawEntry(app, "File imported", "Wrong zone");

  await app.pressButtons("Import a file");
  await pickLogFile(app, "export.csv", PLAIN_LINES);
  await app.chooseOption("Other…");
  await app.getField("Zone or offset").fill("Europe/London");
  await submitDialog(app, "Done");
  await expect(app.getText("20 Jan 2025, 11:00 – 20:00")).toBeVisible();
  await app.pressButtons("Import");
  await expect(app.getText("10 records added")).toBeVisible();
});

test("one of a file's devices can be left out", async ({ app, page }) => {
  await launchImport(app);
  await pickLogFile(app, "site.csv", [
    "Time,Cabinet,Temperature (°C)",
    ...range(10, 20).flatMap((hour) => [
      `2025-01-20 ${hour}:00,Left,4.5`,
      `2025-01-20 ${hour}:01,Right,-18`,
    ]),
  ]);
  await app.chooseOption("Yes, several");
  await expect(app.getButton("Import")).toBeEnabled();
  await openDestination(app, 0);
  await app.chooseOption("Do not import");
  await submitDialog(app, "Done");
  await app.pressButtons("Import");
  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["Right"]);
});

test("an import goes on after Back", async ({ app, page }) => {
  await installDatabaseFaults(page);
  await launchImport(app);
  await pickLogFile(app, "Van.csv", PLAIN_LINES);
  await expect(app.getButton("Import")).toBeEnabled();
  await setDatabaseMode(page, "paused");
  await app.pressButtons("Import", "Back");
  await setDatabaseMode(page, "working");
  await expectToast(app, "Import finished\nVan.csv");
  await expect(app.getText("Van")).toBeVisible();
});

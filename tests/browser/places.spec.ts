import { expect } from "@playwright/test";
import { rollups } from "d3-array";
import { test } from "@/tests/support/browser/AppPage";
import { setPageTime } from "@/tests/support/browser/pageTime";
import {
  confirmChange,
  downloadAndOpenPlace,
  enterTime,
  expectUnnotedCount,
  moveToSecondSite,
  previewReplacement,
  submitDialog,
  withdrawEntry,
} from "@/tests/support/browser/placeSteps";
import { buildLogFromTemperatures, repeatValue } from "@/tests/support/logs";
import { buildFreezer, buildLab } from "@/tests/support/scenarios";

/** Logs are hourly from 11 June, 00:00 local time, to this moment. */
const NOW = Date.parse("2026-06-20T21:00:00Z") / 1000;
const HOUR_COUNT = 240;

function buildHourlyLog(temperatures = repeatValue(5, HOUR_COUNT)) {
  return buildLogFromTemperatures(temperatures, NOW, 3600);
}

/** Its logger lay at −20 °C on 15 and 16 June. */
const FRIDGE = buildFreezer({
  name: "Fridge",
  temperatureC: 5,
  alarms: { tempLowC: 2, tempHighC: 8 },
  log: buildHourlyLog(repeatValue(5, HOUR_COUNT).fill(-20, 96, 144)),
});

/** Counts the lines of a CSV by name, sensor and temperature. */
function countCsvLines({ lines }) {
  return rollups(
    lines.slice(1),
    (group) => group.length,
    (line) => line.split(",").slice(1, 4).join(" "),
  );
}

test.beforeEach(({ app }) => setPageTime(app.page, NOW));

test("a spare stands in for a logger that is being calibrated", async ({
  app,
  page,
}) => {
  const spare = buildLab({
    name: "Spare",
    log: buildHourlyLog(repeatValue(21, HOUR_COUNT).fill(4, 96, 144)),
  });
  const dialog = page.getByRole("dialog");
  await app.launchApp({ sensors: [FRIDGE, spare] });
  await downloadAndOpenPlace(app, "Fridge");

  await test.step("a spare that is only nearby takes over at a past time", async () => {
    await previewReplacement(app, "Spare", "2026-06-15T00:00");
    await expect(dialog).toContainText(
      "Sensor Fridge goes on standby.1 excursion will no longer count.",
    );
    await confirmChange(app, "Sent for calibration");
    await expect(app.getButton("Sensor")).toContainText(spare.name);
    await expectUnnotedCount(app, 0);
  });

  await test.step("the logger returns, with a calibration that is soon due", async () => {
    await previewReplacement(app, "Fridge", "2026-06-17T00:00");
    await confirmChange(app, "Back from calibration");
    await app.pressButtons("Calibration");
    await app.getField("Certificate number").fill("K-2026-114");
    await app.getControl("switch", "Due date").check();
    await enterTime(app, "Next due on", "2026-07-10");
    await submitDialog(app);
    await expect(app.getText("Calibration due on 10 Jul 2026")).toBeVisible();
  });

  await test.step("the logbook can be narrowed", async () => {
    await app.chooseOption("Notes");
    await expect(app.getText("There is no entry of this kind.")).toBeVisible();
    await app.chooseOption("Changes");
    await expect(app.getText("Sensor replaced")).toHaveCount(2);
  });

  await test.step("Details tells the place's records from the sensor's", async () => {
    await app.pressButtons("Back");
    await expect(
      app.getText("Charts and Export show Fridge: 192 records."),
    ).toBeVisible();
  });

  await test.step("the fridge's CSV has the spare's records for those days", async () => {
    await app.pressButtons("Back");
    await app.downloadSensor("Spare");
    await app.pressButtons(
      "Back",
      "Saved Data",
      "Place and logbook: Fridge",
      "Export",
    );
    expect(countCsvLines(await app.shareFile())).toEqual([
      [`Fridge ${FRIDGE.id} 5.00`, 192],
      [`Fridge ${spare.id} 4.00`, 48],
    ]);
  });

  await test.step("deleting the spare's history names the fridge", async () => {
    await app.pressButtons("Back", "Back", "Delete history of Spare");
    await expect(dialog).toContainText("This also deletes records of: Fridge");
  });

  await test.step("of the fridge's two histories, only the ticked one is deleted", async () => {
    await app.pressButtons("Cancel", "Delete history of Fridge");
    await app.toggleCheckbox("Spare");
    await submitDialog(app, "Delete");
    await expect(app.getText(/^\d+ records$/)).toHaveText([
      "192 records",
      "48 records",
    ]);
  });
});

test("a fridge is taken out of use and loses its sensor", async ({
  app,
  page,
}) => {
  const dialog = page.getByRole("dialog");
  await app.launchApp({ sensors: [FRIDGE] });
  await downloadAndOpenPlace(app, "Fridge");

  await test.step("a span not in use needs a reason", async () => {
    await app.pressButtons("Not in use");
    await enterTime(app, "From", "2026-06-15T00:00");
    await app.pressButtons("Continue");
    await app.pressDialogButton("Save");
    await expect(dialog).toContainText("This cannot be empty.");
    await confirmChange(app, "Cleaning");
    await expect(app.getText(/^Since 15 Jun 2026, 00:00/)).toBeVisible();
    await expectUnnotedCount(app, 0);
  });

  await test.step("coming back into use too early brings an excursion back", async () => {
    await app.pressButtons("Back in use");
    await enterTime(app, "From", "2026-06-16T12:00");
    await app.pressButtons("Continue");
    await expect(dialog).toContainText("1 excursion will be added.");
    await submitDialog(app);
    await expectUnnotedCount(app, 1);
  });

  await test.step("a move to a new place opens that place", async () => {
    await app.pressButtons("Move sensor");
    await app.chooseOption("A new place");
    await app.getField("Name of the new place").fill("Cellar");
    await app.pressButtons("Continue");
    await expect(dialog).toContainText("Fridge is left without a sensor.");
    await confirmChange(app, "Fridge sold");
    await expect(app.getControl("heading", "Cellar")).toBeVisible();
  });

  await test.step("renaming the place leaves its sensor's name", async () => {
    await app.pressButtons("Rename this place");
    await app.getField("Name").fill("Wine cellar");
    await submitDialog(app);
    await expect(app.getControl("heading", "Wine cellar")).toBeVisible();
    await expect(app.getButton("Sensor")).toContainText("Fridge");
  });

  await test.step("withdrawing a move to standby brings the sensor back", async () => {
    await app.pressButtons("Move sensor");
    await app.chooseOption("On standby");
    await app.pressButtons("Continue");
    await confirmChange(app, "Flat battery");
    await expect(app.getText("No sensor")).toBeVisible();
    await withdrawEntry(app, "Sensor taken out", "Wrong place");
    await expect(app.getButton("Sensor")).toContainText("Fridge");
  });
});

test("two customers each have a sensor named Fridge", async ({ app, page }) => {
  const otherFridge = buildLab({
    name: "Fridge",
    rssi: -80,
    log: buildHourlyLog(),
  });
  await app.launchApp({ sensors: [FRIDGE, otherFridge] });
  await expect(app.getCard("Fridge")).toHaveCount(2);
  for (const card of await app.getCard("Fridge").all()) {
    await card.click();
    await app.submitPassword();
    await app.downloadHistory();
    await app.pressButtons("Back");
  }

  await test.step("with one site, ids tell them apart and no site shows", async () => {
    await app.pressButtons("Saved Data", "Select several");
    await expect(page.getByRole("checkbox")).toContainText([
      "Select all",
      "Fridge · 0001",
      "Fridge · 0002",
    ]);
    await expect(app.getText(/site/i)).toHaveCount(0);
  });

  await test.step("with one site, a place has no site control", async () => {
    await app.pressButtons("Cancel", "Place and logbook: Fridge · 0002");
    await expect(app.getButton("Limits")).toBeVisible();
    await expect(app.getText(/site/i)).toHaveCount(0);
  });

  await test.step("a search finds a place by its site", async () => {
    await app.pressButtons("Back");
    await moveToSecondSite(app, "Fridge · 0002", "Bakery");
    await app.getField("Search").fill("bak");
    await expect(
      page.getByRole("button", { name: "Place and logbook" }),
    ).toHaveText([/Bakery/]);
  });

  await test.step("a file of one site holds nothing of the other", async () => {
    await app.pressButtons("Clear", "Select several");
    await app.chooseOption("Unnamed site");
    await app.toggleCheckbox("Fridge");
    await app.chooseOption("Bakery");
    await app.toggleCheckbox("Fridge · Bakery");
    await app.pressButtons("Export selected (1)");
    expect(countCsvLines(await app.shareFile())).toEqual([
      [`Fridge ${otherFridge.id} 5.00`, HOUR_COUNT],
    ]);
  });
});

test("restored sensors without an address are matched together", async ({
  app,
}) => {
  const buildScenario = (idPrefix) => ({
    phone: { platform: "ios" },
    sensors: ["Cellar", "Fridge"].map((name, index) => ({
      id: `${idPrefix}-884F-4D0A-9C3B-52C8884F0A0${index}`,
      name,
      temperatureC: 12,
    })),
  });
  await app.launchApp(buildScenario("AAAAAAAA"));
  for (const name of ["Cellar", "Fridge"]) {
    await app.connectSensor(name);
    await app.pressButtons("Alarms");
    await app.chooseOption("Medicine fridge");
    await app.pressButtons("Save", "Disconnect", "Back");
  }
  await app.pressButtons("Settings");
  const backup = await app.createBackup();

  await app.clearStorage();
  await app.launchApp(buildScenario("BBBBBBBB"));
  await app.pressButtons("Settings");
  await app.pickBackupFile(backup.text);
  await app.pressDialogButton("Restore");
  await expect(app.getText(/^2 restored sensors/)).toBeVisible();
  await app.pressButtons("Review matches");
  await submitDialog(app, "They are the same");
  await app.pressButtons("Back");
  await expect(app.getText("Too warm")).toHaveCount(2);
});

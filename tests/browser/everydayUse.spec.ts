import { expect } from "@playwright/test";
import { test } from "@/tests/support/browser/AppPage";
import { buildLog, parseCsvRows } from "@/tests/support/logs";
import { buildFreezer, buildLab, buildSite } from "@/tests/support/scenarios";
import { START_TIME } from "@/tests/support/virtualTime";

const LOG = buildLog(100, START_TIME);

test.describe("with two sensors", () => {
  test.beforeEach(({ app }) =>
    app.launchApp({
      sensors: [
        buildFreezer({ log: LOG }),
        buildLab({ log: LOG, rssi: -86, batteryPct: 19 }),
      ],
    }),
  );

  test("a card shows the low-battery and weak-signal icons", async ({
    app,
  }) => {
    await expect(
      app.getCard("Lab 2").getByLabel(/Low battery|Weak signal/),
    ).toHaveCount(2);
  });

  test("the status line follows the Bluetooth switch", async ({ app }) => {
    await app.setSimulatorSwitch("Bluetooth", false);
    await expect(app.getStatusLine()).toHaveText("Bluetooth is off");
    await app.setSimulatorSwitch("Bluetooth", true);
    await expect(app.getStatusLine()).toHaveText("Scanning…");
  });

  test("the simulator panel loads a scenario file", async ({ app, page }) => {
    await expect(app.getCard("Lab 2")).toBeVisible();
    const buffer = Buffer.from(
      JSON.stringify({
        sensors: [{ id: "C1:00:00:00:00:07", name: "Cellar" }],
      }),
    );
    await page.getByLabel("Load scenario").setInputFiles({
      name: "site.json",
      mimeType: "application/json",
      buffer,
    });
    await expect(app.getCard("Cellar")).toBeVisible();
  });

  test("a remembered password connects after a restart", async ({
    app,
    page,
  }) => {
    await app.openSensor("Freezer A");
    await app.toggleCheckbox("Remember on this phone");
    await app.submitPassword();
    await expect(app.getButton("Forget password")).toBeVisible();
    await page.reload();
    await app.connectSensor("Freezer A", { hasPassword: false });
  });

  test("a name over 20 bytes is refused and stays in its field", async ({
    app,
  }) => {
    await app.connectSensor("Freezer A");
    await app.getField("Name").fill("Холодильник");
    await app.pressButtons("Save", "Back", "Keep editing");
    await expect(app.getText(/The limit is 20 bytes/)).toBeVisible();
    await expect(app.getField("Name")).toHaveValue("Холодильник");
  });

  test("typed limits survive a dropped link and can be saved after reconnecting", async ({
    app,
  }) => {
    await app.connectSensor("Freezer A");
    await app.pressButtons("Alarms");
    await app.enterLimit("High temperature", "7");
    await app.setSimulatorSwitch("Freezer A", false);
    await app.setSimulatorSwitch("Freezer A", true);
    await app.submitPassword();
    await expect(app.getField("Password")).toBeHidden();
    await app.pressButtons("Save");
    await expect(app.getButton("Alarms")).toContainText("Up to 7.0 °C");
  });

  test("deleting a history asks first", async ({ app }) => {
    await app.downloadSensor("Freezer A");
    await app.pressButtons(
      "Back",
      "Saved Data",
      "Delete history of Freezer A",
      "Cancel",
    );
    await expect(app.getText("100 records")).toBeVisible();
    await app.pressButtons("Delete history of Freezer A", "Delete");
    await expect(app.getText("No saved history")).toBeVisible();
  });

  test("an export of dates without records is blocked with a message", async ({
    app,
    page,
  }) => {
    await app.downloadSensor("Freezer A");
    await app.pressButtons("Export");
    await app.chooseOption("Dates");
    for (const label of ["From", "To"])
      await page.getByLabel(label, { exact: true }).fill("2020-01-01T12:00");
    await expect(app.getText(/no records in this range/)).toBeVisible();
  });

  test("sensors picked in Saved Data export as one CSV", async ({ app }) => {
    for (const name of ["Freezer A", "Lab 2"]) {
      await app.downloadSensor(name);
      await app.pressButtons("Back");
    }
    await app.pressButtons("Saved Data", "Select several");
    await app.toggleCheckbox("Select all");
    await app.pressButtons("Export selected (2)");
    expect(parseCsvRows((await app.shareFile()).lines)).toEqual(
      LOG.flatMap((row) => [row, row]),
    );
  });

  test("a backup restores a deleted history", async ({ app }) => {
    await app.downloadSensor("Freezer A");
    await app.pressButtons("Back", "Settings");
    const backup = await app.createBackup();
    await app.pressButtons(
      "Back",
      "Saved Data",
      "Delete history of Freezer A",
      "Delete",
      "Back",
      "Settings",
    );
    await app.pickBackupFile(backup.text);
    await expect(
      app.getText(/1 sensor, 100 records and \d+ logbook/),
    ).toBeVisible();
    await app.pressDialogButton("Restore");
    await expect(app.getText("100 records added.")).toBeVisible();
  });

  test("a foreign file is refused with the cause", async ({ app }) => {
    await app.pressButtons("Settings");
    await app.pickBackupFile("name,value\n");
    await expect(
      app.getText(/^This file is not a Dewline backup/),
    ).toBeVisible();
  });

  test("the language can be changed in Settings", async ({ app }) => {
    await app.pressButtons("Settings");
    await app.chooseOption("Español");
    await expect(app.getControl("heading", "Ajustes")).toBeVisible();
  });
});

test("granting the permission in the system settings starts the scan", async ({
  app,
}) => {
  await app.launchApp({
    phone: { permission: "denied" },
    sensors: [buildFreezer()],
  });
  await app.pressButtons("Open settings", "Allow Bluetooth");
  await expect(app.getCard("Freezer A")).toBeVisible();
});

test("the sample site opens without a scenario", async ({ app }) => {
  await app.launchApp();
  await app.downloadSensor("Medicine Fridge");
  await expect(app.getButton(/excursions without a note/)).toBeVisible();
});

test("a scan that finds nothing offers Scan again", async ({ app }) => {
  await app.launchApp({});
  await expect(app.getText("No sensors found nearby")).toBeVisible();
  await app.pressButtons("Scan again");
  await expect(app.getStatusLine()).toHaveText("Scanning…");
});

test("a long list mounts only the cards near the viewport", async ({
  app,
  page,
}) => {
  await app.launchApp({ sensors: buildSite(200, 0) });
  await expect(app.getStatusLine()).toHaveText("Found 200 sensors");
  const cards = page.getByRole("button", { name: /^Unit / });
  await cards.first().hover();
  for (let step = 0; step < 6; step++) {
    expect(await cards.count()).toBeLessThan(50);
    await page.mouse.wheel(0, 1777);
    // No event marks the last batch of rows. Too short a wait mounts fewer, so it cannot fail the test.
    await page.waitForTimeout(1500);
  }
});

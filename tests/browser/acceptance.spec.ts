import { expect } from "@playwright/test";
import { test } from "@/tests/support/browser/AppPage";
import { freezePageTime } from "@/tests/support/browser/pageTime";
import { expectToast } from "@/tests/support/browser/toasts";
import { buildLog, parseCsvRows } from "@/tests/support/logs";
import { buildFreezer, buildLab } from "@/tests/support/scenarios";
import { START_TIME } from "@/tests/support/virtualTime";

test("1. a scan starts by itself and finds two sensors", async ({ app }) => {
  await app.launchApp({ sensors: [buildFreezer(), buildLab()] });
  await expect(app.getStatusLine()).toHaveText("Scanning…");
  await expect(app.getStatusLine()).toHaveText("Found 2 sensors");
  await expect(app.getCard("Freezer A")).toHaveText(/23\.2 °C.*46\.2 %.*87 %/);
  await expect(app.getCard("Lab 2")).toHaveText(/20\.0 °C.*40\.0 %.*55 %/);
});

test("2. search filters the cards", async ({ app }) => {
  await app.launchApp({ sensors: [buildFreezer(), buildLab()] });
  await expect(app.getCard("Lab 2")).toBeVisible();
  await app.getField("Search").fill("fre");
  await expect(app.getCard("Lab 2")).toBeHidden();
  await expect(app.getCard("Freezer A")).toBeVisible();
});

test("3. a denied permission offers the system settings", async ({ app }) => {
  await app.launchApp({ phone: { permission: "denied" } });
  await expect(app.getStatusLine()).toHaveText("Permission needed");
  await app.pressButtons("Open settings");
  await expect(app.getControl("dialog", "System settings")).toBeVisible();
});

test("4. three wrong passwords disable Connect for 30 s", async ({
  app,
  page,
}) => {
  await freezePageTime(page, START_TIME);
  await app.launchApp({ sensors: [buildFreezer()] });
  await app.openSensor("Freezer A");
  for (let attempt = 0; attempt < 3; attempt++) {
    await app.submitWrongPassword();
    await expect(app.getText("Wrong password")).toBeVisible();
  }
  await freezePageTime(page, START_TIME + 29);
  await expect(app.getText(/Try again in 1 s/)).toBeVisible();
  await expect(app.getButton("Connect")).toBeDisabled();
  await freezePageTime(page, START_TIME + 30);
  await expect(app.getButton("Connect")).toBeEnabled();
});

test("5. a new name shows on the card", async ({ app }) => {
  await app.launchApp({ sensors: [buildFreezer()] });
  await app.connectSensor("Freezer A");
  await app.getField("Name").fill("Cold Room 1");
  await app.pressButtons("Save");
  await expectToast(app, "Name saved");
  await app.pressButtons("Back", "Refresh");
  await expect(app.getStatusLine()).toHaveText("Found 1 sensor");
  await expect(app.getCard("Cold Room 1")).toBeVisible();
});

test.describe("in a region with a decimal comma", () => {
  test.use({ locale: "en-DE" });

  test("6. limits typed with a comma are read back from the sensor", async ({
    app,
  }) => {
    await app.launchApp({ sensors: [buildFreezer()] });
    await app.connectSensor("Freezer A");
    await app.pressButtons("Alarms");
    await app.enterLimit("Low temperature", "2,5");
    await app.enterLimit("High temperature", "8,0");
    await app.pressButtons("Save", "Disconnect");
    await app.submitPassword();
    await expect(app.getButton("Alarms")).toContainText("2,5 °C to 8,0 °C");
  });
});

test("7. a low limit above the high one blocks Save", async ({ app }) => {
  await app.launchApp({ sensors: [buildFreezer()] });
  await app.connectSensor("Freezer A");
  await app.pressButtons("Alarms");
  await app.enterLimit("Low temperature", "10");
  await app.enterLimit("High temperature", "5");
  await app.pressButtons("Save");
  await expect(
    app.getText("Low must be below high by at least 0.5 °C."),
  ).toBeVisible();
  await app.pressButtons("Back", "Discard");
  await expect(app.getButton("Alarms")).toContainText("No limits");
});

test("8. switching to °F changes the card but not the stored history", async ({
  app,
}) => {
  const log = buildLog(20, START_TIME);
  await app.launchApp({ sensors: [buildLab({ log })] });
  await app.downloadSensor("Lab 2");
  await app.chooseOption("°F");
  await expectToast(app, "Unit saved");
  await app.pressButtons("Back");
  await expect(app.getCard("Lab 2")).toContainText("68.0 °F");
  await app.pressButtons("Saved Data", "Export");
  await app.chooseOption("°C");
  expect(parseCsvRows((await app.shareFile()).lines)).toEqual(log);
});

test("9. Retry completes an interrupted download with exactly the sensor's records", async ({
  app,
}) => {
  const log = buildLog(5000, START_TIME);
  await app.launchApp({
    sensors: [buildFreezer({ log, faults: { powerOffAfterRecords: 2500 } })],
  });
  await app.connectSensor("Freezer A");
  await app.pressButtons("Download all");
  await expect(app.getText("Download failed")).toBeVisible();
  await expect(app.getText("2,520 records on this phone")).toBeVisible();
  await app.submitPassword();
  await expect(app.getText("Connected")).toBeVisible();
  await app.pressButtons("Retry");
  await expect(app.getText("Download complete")).toBeVisible();
  await app.pressButtons("Export");
  expect(parseCsvRows((await app.shareFile()).lines)).toEqual(log);
});

test("10. the 7 d chart covers seven days, with dashed limits", async ({
  app,
  page,
}) => {
  const log = buildLog(3000, Date.parse("2026-06-20T10:00:00Z") / 1000);
  await app.launchApp({
    sensors: [buildFreezer({ log, alarms: { tempLowC: -25, tempHighC: 25 } })],
  });
  await app.downloadSensor("Freezer A");
  await app.pressButtons("Charts");
  await app.chooseOption("7 d");
  const panel = page.getByRole("img", {
    name: "Temperature, 13 Jun 2026, 12:00 – 20 Jun 2026, 12:00",
  });
  await expect(panel.locator("path[stroke-dasharray]")).toHaveCount(2);
  const lineBox = await panel.locator("path[stroke-linejoin]").boundingBox();
  expect(lineBox.width / (await panel.boundingBox()).width).toBeGreaterThan(
    0.85,
  );
});

test("11. the last 24 h export in °F", async ({ app }) => {
  const time = START_TIME - 3600;
  await app.launchApp({
    sensors: [
      buildFreezer({
        log: [
          [time - 86_400, 1, 1],
          [time, 20, 46.2],
        ],
      }),
    ],
  });
  await app.downloadSensor("Freezer A");
  await app.pressButtons("Export");
  await app.chooseOption("24 h");
  await app.chooseOption("°F");
  expect(await app.shareFile()).toMatchObject({
    fileName: expect.stringMatching(
      /^Freezer A_\d{4}-\d\d-\d\d_\d{4}-\d\d-\d\d\.csv$/,
    ),
    lines: [
      "timestamp_iso,device_name,device_id,temperature_F,humidity_pct,battery_pct",
      `${new Date(time * 1000).toISOString().replace(".000", "")},Freezer A,C1:00:00:00:00:01,68.00,46.20,`,
    ],
  });
});

test("12. an empty history shows the empty state with a Download button", async ({
  app,
}) => {
  await app.launchApp({ sensors: [buildFreezer()] });
  await app.connectSensor("Freezer A");
  await app.pressButtons("Charts");
  await expect(app.getText("No history downloaded yet")).toBeVisible();
  await expect(app.getButton("Download")).toBeVisible();
});

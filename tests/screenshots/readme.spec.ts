import { expect } from "@playwright/test";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { test } from "@/tests/support/browser/AppPage";
import { applyDisplay, DISPLAYS } from "@/tests/support/browser/displays";
import { downloadAndOpenPlace } from "@/tests/support/browser/placeSteps";
import { compareAllPlaces } from "@/tests/support/browser/storeRoom";

const ANIMATION_DURATION_MS = 800;

test.use({ deviceScaleFactor: 2 });

test.beforeEach(async ({ app, page }) => {
  await applyDisplay(page, DISPLAYS.phone);
  await app.launchApp();
});

async function captureScreen(page, screenName) {
  const { width, height } = DISPLAYS.phone;
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: `docs/screenshots/${screenName}.png`,
    clip: { x: 0, y: 0, width, height },
  });
}

test("captures the list and a sensor", async ({ app, page }) => {
  await expect(app.getStatusLine()).toHaveText("Found 13 sensors");
  await captureScreen(page, "list");
  await app.downloadSensor("Medicine Fridge");
  await captureScreen(page, "details");
});

test("captures a chart and its report", async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await app.downloadSensor("Medicine Fridge");
  await app.pressButtons("Charts");
  await app.chooseOption("7 d");
  await page.getByRole("img", { name: /^Temperature/ }).tap();
  await captureScreen(page, "chart");

  await app.addNote("Door left ajar. Stock moved to the spare fridge.");
  await app.pressButtons("Export");
  await app.chooseOption("7 d");
  await app.getField("Site name").fill("Sample pharmacy");
  const report = await app.openReport();
  await report.setViewportSize({ width: 794, height: 1123 });
  await report.addStyleTag({ content: "body { padding-top: 10mm }" });
  await expect(report.getByText("Out of range")).toBeVisible();
  await report.screenshot({
    path: "docs/screenshots/report.png",
    scale: "css",
  });
});

test("captures a place", async ({ app, page }) => {
  await downloadAndOpenPlace(app, "Medicine Fridge");
  await captureScreen(page, "place");
});

test("captures a comparison", async ({ app, page }) => {
  await app.downloadSensor("Medicine Fridge");
  for (const name of ["Van 2", "Ruuvi 884F"]) {
    await app.pressButtons("Back");
    await app.downloadSensor(name, { hasPassword: false });
  }
  await app.pressButtons("Back", "Saved Data");
  await compareAllPlaces(app);
  await app.chooseOption("7 d");
  await captureScreen(page, "compare");
});

test("captures a round", async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await app.pressButtons("Round", "Add sensors");
  await expect(app.getText("0 of 13")).toBeVisible();
  await app.toggleCheckbox("Select all");
  await app.getField("Password").fill(TEST_PASSWORD);
  await app.pressButtons("Add", "Start round");
  await expect(app.getText("Round finished")).toBeVisible({ timeout: 120_000 });
  await captureScreen(page, "round");
});

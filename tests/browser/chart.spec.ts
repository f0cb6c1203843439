import { expect } from "@playwright/test";
import { test } from "@/tests/support/browser/AppPage";
import { buildLogFromTemperatures, repeatValue } from "@/tests/support/logs";
import { buildFreezer } from "@/tests/support/scenarios";

const FULL_SPAN_TEXT = "19 Jun 2026, 12:00 – 20 Jun 2026, 12:00";

test.beforeEach(async ({ app }) => {
  const log = buildLogFromTemperatures(
    repeatValue(5, 49).with(24, 9.37),
    Date.parse("2026-06-20T10:00:00Z") / 1000,
    1800,
  );
  await app.launchApp({
    sensors: [buildFreezer({ log, alarms: { tempLowC: 2, tempHighC: 8 } })],
  });
  await app.downloadSensor("Freezer A");
  await app.pressButtons("Charts");
  await expect(app.getButton("Add note")).toBeVisible();
});

test("dragging one finger moves a cursor that shows a stored record", async ({
  app,
}) => {
  await app.dragOnChart([[0.3, 0.545]]);
  await expect(app.getText("20 Jun 2026, 00:00:00")).toBeVisible();
  await expect(app.getText("9.37 °C")).toBeVisible();
});

test("pinching zooms, and one tap resets", async ({ app }) => {
  await app.dragOnChart([
    [0.45, 0.15],
    [0.6, 0.9],
  ]);
  await expect(app.getText(FULL_SPAN_TEXT)).toBeHidden();
  await app.pressButtons("Reset zoom");
  await expect(app.getText(FULL_SPAN_TEXT)).toBeVisible();
});

test("the keyboard zooms and pans", async ({ app }) => {
  await app.getButton("Zoom in").press("Enter");
  await expect(app.getButton("Earlier")).toBeEnabled();
  await app.getButton("Earlier").press("Enter");
  await expect(
    app.getText("19 Jun 2026, 12:00 – 20 Jun 2026, 00:00"),
  ).toBeVisible();
});

test("tapping an excursion zooms to it", async ({ app }) => {
  await app.getButton(/^Above 8\.0 °C/).click();
  await expect(
    app.getText("19 Jun 2026, 23:00 – 20 Jun 2026, 01:30"),
  ).toBeInViewport();
});

test("Saved Data counts the excursions without a note", async ({ app }) => {
  await app.pressButtons("Back", "Back", "Saved Data");
  await expect(app.getText("1 excursion without a note")).toBeVisible();
});

test("a noted excursion stays in the report after its limit is widened", async ({
  app,
}) => {
  await app.pressButtons("Add note");
  await app.getField("Action taken").fill("Door closed <at once>");
  await app.getField("Initials").fill("QA");
  await app.pressButtons("Save", "Back", "Alarms");
  await app.enterLimit("High temperature", "12");
  await app.pressButtons("Save", "Export");
  const report = await app.openReport();
  await expect(report.getByRole("row", { name: /^Above 8\.0/ })).toHaveText(
    /30 min9\.37\u00a0°C\[1\] Door closed <at once>QA/,
  );
  await expect(report.getByText("Out of range")).toBeVisible();
});

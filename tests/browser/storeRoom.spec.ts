import { expect } from "@playwright/test";
import { test } from "@/tests/support/browser/AppPage";
import { enterTime, submitDialog } from "@/tests/support/browser/placeSteps";
import {
  compareAllPlaces,
  launchStoreRoom,
} from "@/tests/support/browser/storeRoom";

test("a store room is reviewed and compared", async ({ app, page }) => {
  const excursionRows = app.getButton(/^Above 8\.0/);
  const getTableRow = (name) => page.getByRole("group", { name }).locator("..");
  await launchStoreRoom(app);

  await test.step("the cursor gives both ends of an hourly range", async () => {
    await app.getButton("Charts").first().click();
    await app.dragOnChart([[0.3, 0.5]]);
    await expect(app.getText(/^[56]\.\d0 to [67]\.\d0\s°C$/)).toBeVisible();
    await app.pressButtons("Back");
  });

  await test.step("a count opens those without a note, longest first", async () => {
    await app.pressButtons("4 excursions without a note");
    await expect(excursionRows).toContainText([
      "3 h",
      "30 min",
      "15 min",
      "5 min",
    ]);
  });

  await test.step("noting all names the longest and the worst", async () => {
    await app.pressButtons("Note all without one (4)");
    await expect(page.getByRole("dialog")).toContainText(
      /Longest.*3 h · peak 9\.50.*Worst peak.*5 min · peak 15\.20/,
    );
    await submitDialog(app, "Cancel");
  });

  await test.step("noted excursions leave the list", async () => {
    await page.getByRole("checkbox").nth(1).click();
    await page.getByRole("checkbox").nth(2).click();
    await app.pressButtons("Note the selected (2)");
    await app.getField("Action taken").fill("Deliveries");
    await app.getField("Initials").fill("QA");
    await submitDialog(app);
    await expect(excursionRows).toHaveText([/3 h/, /peak 15\.20/]);
  });

  await test.step("an excursion opens the chart at its time", async () => {
    await excursionRows.first().click();
    await expect(app.getText("17 Jun 2026, 01:45 – 09:15")).toBeInViewport();
    await app.chooseOption("All");
    await expect(app.getText("Excursions (4)")).toBeVisible();
  });

  await test.step("the cursor snaps to a single reading's spike", async () => {
    await app.dragOnChart([[0.3, 0.535]]);
    await expect(app.getText("18 Jun 2026, 12:00:00")).toBeVisible();
  });

  await test.step("a gap takes a note", async () => {
    await app.pressButtons(/^Add note, 19 Jun 2026, 00:00/);
    await app.getField("Action taken").fill("Battery changed");
    await submitDialog(app);
    await expect(app.getText("Battery changed")).toBeVisible();
    await app.pressButtons("Back", "Back");
  });

  await test.step("Compare marks the warmest and the coldest", async () => {
    await compareAllPlaces(app);
    await expect(getTableRow("Door")).toContainText("Warmest");
    await expect(getTableRow("Floor")).toContainText("Coldest");
  });

  await test.step("a time of day leaves the door's excursions out", async () => {
    await app.chooseOption("Dates");
    await enterTime(app, "From", "2026-06-20T03:30");
    await enterTime(app, "To", "2026-06-20T09:30");
    await expect(getTableRow("Ceiling")).toContainText("Warmest");
  });

  await test.step("Export offers the span that was shown", async () => {
    await app.pressButtons("Export", app.t("export.chartSpan"));
    await expect(app.getText("20 Jun 2026, 03:30 – 09:30")).toBeVisible();
  });
});

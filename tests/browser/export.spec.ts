import { expect } from "@playwright/test";
import { test } from "@/tests/support/browser/AppPage";
import { buildLog } from "@/tests/support/logs";
import { buildFreezer, buildLab } from "@/tests/support/scenarios";
import { START_TIME } from "@/tests/support/virtualTime";

/** Hourly, over the weekend on which the clocks went back. */
const LOG = buildLog(960, Date.parse("2025-10-28T00:00Z") / 1000, 3600);

test.describe("with a downloaded log", () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({
      sensors: [
        buildFreezer({ log: LOG, alarms: { tempLowC: 2, tempHighC: 8 } }),
        buildLab({ log: LOG }),
      ],
    });
    await app.downloadSensor("Freezer A");
  });

  for (const [description, from, to, recordCount] of [
    [
      "a whole day on which the clocks go back",
      "2025-10-26T00:00",
      "2025-10-26T23:59",
      25,
    ],
    ["part of a day", "2025-10-24T09:30", "2025-10-24T12:00", 3],
  ])
    test(`From and To select ${description}`, async ({ app, page }) => {
      await app.pressButtons("Export");
      await app.chooseOption("Dates");
      await page.getByLabel("From", { exact: true }).fill(from);
      await page.getByLabel("To", { exact: true }).fill(to);
      expect((await app.shareFile()).lines.slice(1)).toHaveLength(recordCount);
    });

  test("the span that the chart was showing is offered", async ({ app }) => {
    await app.pressButtons("Charts");
    await app.chooseOption("24 h");
    await app.pressButtons("Export", "Use the chart's range");
    expect((await app.shareFile()).lines.slice(1)).toHaveLength(25);
  });

  test("each page of a site's report prints on one sheet", async ({ app }) => {
    await app.pressButtons("Back");
    await app.downloadSensor("Lab 2");
    await app.pressButtons("Back", "Saved Data", "Select several");
    await app.toggleCheckbox("Select all");
    await app.pressButtons("Export selected (2)");
    await app.getControl("switch", "Open with a comparison").check();
    const report = await app.openReport();
    await expect(
      report.getByRole("heading", { name: "Comparison" }),
    ).toBeVisible();
    const pdf = await report.pdf({ format: "A4" });
    const sheetCount = pdf.toString("latin1").match(/\/Type \/Page\b/g).length;
    await expect(report.getByRole("article")).toHaveCount(sheetCount);
  });
});

test("an export during a download says that the log is not whole", async ({
  app,
}) => {
  await app.launchApp({
    phone: { bytesPerSecond: 300 },
    sensors: [buildFreezer({ log: buildLog(9000, START_TIME) })],
  });
  await app.connectSensor("Freezer A");
  await app.pressButtons("Download all", "Export");
  await expect(
    app.getText("Download not finished: Freezer A"),
  ).toBeInViewport();
});

import { expect } from "@playwright/test";
import { test } from "@/tests/support/browser/AppPage";
import { freezePageTime } from "@/tests/support/browser/pageTime";
import { buildLogFromTemperatures, repeatValue } from "@/tests/support/logs";
import { buildFreezer } from "@/tests/support/scenarios";
import { START_TIME } from "@/tests/support/virtualTime";

const LOG = buildLogFromTemperatures(
  repeatValue(5, 49).with(24, 9),
  Date.parse("2026-06-20T10:00:00Z") / 1000,
  1800,
);

test.beforeEach(({ app }) =>
  app.launchApp({
    sensors: [buildFreezer({ log: LOG, alarms: { tempHighC: 8 } })],
  }),
);

test("Connect counts as one attempt", async ({ app, page }) => {
  // A lockout would then never end.
  await freezePageTime(page, START_TIME);
  await app.openSensor("Freezer A");
  for (let attempt = 0; attempt < 2; attempt++) {
    await app.getField("Password").fill("incorrect");
    await app.doubleTapButton("Connect");
    await expect(app.getField("Password")).toHaveValue("");
  }
  await expect(app.getText("Wrong password")).toBeVisible();
  await expect(app.getButton("Connect")).toBeEnabled();
});

test("Add leaves one screen", async ({ app }) => {
  await app.pressButtons("Round", "Add sensors");
  await app.toggleCheckbox("Freezer A");
  await app.doubleTapButton("Add");
  await expect(app.getText(/^Start, then walk/)).toBeVisible();
});

test("Download all downloads once", async ({ app }) => {
  await app.connectSensor("Freezer A");
  await app.doubleTapButton("Download all");
  await expect(app.getText(/^49 records added/)).toBeVisible();
});

test.describe("with a stored history", () => {
  test.beforeEach(async ({ app }) => {
    await app.downloadSensor("Freezer A");
    await app.pressButtons("Charts");
  });

  test("Back leaves one screen", async ({ app }) => {
    await app.doubleTapButton("Back");
    await expect(app.getButton("Disconnect")).toBeVisible();
  });

  test("Share CSV shares one file", async ({ app, page }) => {
    const downloads = [];
    page.on("download", (download) => downloads.push(download));
    await app.pressButtons("Export");
    await app.doubleTapButton("Share CSV");
    await expect(app.getButton("Share CSV")).toBeEnabled();
    await expect.poll(() => downloads.length).toBe(1);
  });

  test("Save stores one note", async ({ app }) => {
    await app.pressButtons("Add note");
    await app.getField("Action taken").fill("Door closed");
    await app.getField("Initials").fill("QA");
    await app.doubleTapButton("Save");
    await expect(app.getText(/^QA · /)).toHaveCount(1);
  });

  test("Zoom in zooms on each tap", async ({ app }) => {
    await app.getButton("Zoom in").dblclick();
    await expect(
      app.getText("19 Jun 2026, 21:00 – 20 Jun 2026, 03:00"),
    ).toBeVisible();
  });
});

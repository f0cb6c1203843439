import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { test } from "@/tests/support/browser/AppPage";
import {
  installDatabaseFaults,
  setDatabaseMode,
} from "@/tests/support/browser/databaseFaults";

const BACKUP = readFileSync("tests/fixtures/version-1-site.dewline", "utf8");

test.beforeEach(async ({ app, page }) => {
  await installDatabaseFaults(page);
  await app.launchApp({});
  await app.pressButtons("Settings");
});

async function startPausedRestore(app) {
  await app.pickBackupFile(BACKUP);
  await expect(app.getText("Restore this backup?")).toBeVisible();
  await setDatabaseMode(app.page, "paused");
  await app.pressDialogButton("Restore");
  await expect(app.page.getByRole("progressbar")).toBeVisible();
}

test("a backup that was not saved is not the last backup", async ({ app }) => {
  await app.shareFile("Back up");
  await app.pressDialogButton("Not saved");
  await expect(app.getText("Never")).toBeVisible();
});

test("a backup that was saved is the last backup", async ({ app }) => {
  await app.createBackup();
  await expect(app.getText("Never")).toBeHidden();
});

test("a restore goes on after Back", async ({ app, page }) => {
  await startPausedRestore(app);
  await app.pressButtons("Back");
  await setDatabaseMode(page, "working");
  await app.pressButtons("Settings");
  await expect(app.getText("Restore complete")).toBeVisible();
});

test("a cancelled restore says what the phone holds", async ({ app, page }) => {
  await startPausedRestore(app);
  await app.pressButtons("Cancel");
  await setDatabaseMode(page, "working");
  await expect(app.getText(/^Sensors restored in full: 0 of 4/)).toBeVisible();
});

import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import {
  confirmChange,
  withdrawEntry,
} from "@/tests/support/browser/placeSteps";

/** The entries of the version 2 fixture are up to four hours ahead of the test's clock. */
export async function visitRecoveryStates(app, visitState) {
  const { t, page } = app;
  await app.launchApp({ sensors: [] });
  await app.pressButtons(t("settings.title"));
  const earlierBackup = await app.createBackup();
  await app.pickBackupFile(readFileSync("tests/fixtures/version-2.dewline"));
  await app.pressDialogButton(t("backup.restore"));
  await app.getText(t("backup.restored")).first().waitFor();

  await app.pickBackupFile(earlierBackup.text);
  await visitState("restore-clock", app.getText(t("backup.clock.yes")));
  await app.chooseOption(t("backup.clock.no"));
  await app.pressDialogButton(t("backup.restore"));

  await app.pressButtons(t("common.back"), t("saved.title"));
  await page.getByRole("textbox").filter({ visible: true }).fill("Van");
  await app.pressButtons(t("place.openLabel", { name: "Van" }));
  await withdrawEntry(app, t("review.entry"), "Not compared yet");
  await visitState("review-needed", app.getButton(t("review.action")));
  await app.pressButtons(t("review.action"));
  await visitState("review", app.getText(t("placeChange.preview.unchanged")));
  await confirmChange(app, "Compared with the paper log", t("review.confirm"));
  await expect(app.getButton(t("review.action"))).toBeHidden();
}

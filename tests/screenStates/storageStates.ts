import { expect } from "@playwright/test";
import {
  failStatement,
  installDatabaseFaults,
  setDatabaseMode,
} from "@/tests/support/browser/databaseFaults";
import { buildLongNameSensor, SENSOR_NAME } from "./longNames";

export async function visitStorageStates(app, visitState) {
  const { t, page } = app;
  await installDatabaseFaults(page);
  await app.launchApp({ sensors: [buildLongNameSensor()] });
  await app.pressButtons(t("saved.title"));
  await visitState("saved-empty", app.getText(t("saved.emptyTitle")));
  await app.pressButtons(t("common.back"));
  await app.openSensor(SENSOR_NAME);
  await app.toggleCheckbox(t("connection.remember"));
  await app.submitPassword();
  await app.downloadHistory();
  await app.pressButtons(t("common.back"), t("settings.title"));
  const backup = await app.shareFile(t("backup.create"));
  await visitState("backup-saved", app.getText(t("backup.savedTitle")));
  await app.pressDialogButton(t("backup.saved"));
  await visitState("settings", app.getText(t("settings.privacy")));
  await app.pressButtons(t("settings.forgetAll"));
  await visitState("forget-passwords", app.getText(t("settings.forgetTitle")));

  await app.clearStorage();
  await app.launchApp({
    sensors: [
      buildLongNameSensor({ id: "7B1E52C8-884F-4D0A-9C3B-52C8884F0A03" }),
    ],
  });
  await app.pressButtons(t("settings.title"));
  await app.pickBackupFile("name,value\n");
  await visitState("restore-error", app.getText(t("error.backupForeign")));
  await app.pickBackupFile(backup.text);
  await visitState("restore-confirm", app.getText(t("backup.confirmTitle")));
  await setDatabaseMode(page, "paused");
  await app.pressDialogButton(t("backup.restore"));
  await visitState("restore-running", page.getByRole("progressbar"));
  await app.pressButtons(t("common.cancel"));
  await setDatabaseMode(page, "working");
  await visitState("restore-stopped", app.getText(t("backup.stopped")));
  await app.pickBackupFile(backup.text);
  await app.pressDialogButton(t("backup.restore"));
  await visitState("restore-done", app.getText(t("backup.restored")));

  await app.pressButtons(t("common.back"), t("saved.title"));
  await visitState("saved", app.getButton(t("sensorMatch.review")));
  await app.pressButtons(t("sensorMatch.review"));
  await visitState("matches", page.getByRole("checkbox"));
  await app.pressButtons(
    t("common.cancel"),
    t("saved.deleteLabel", { name: SENSOR_NAME }),
  );
  await visitState("delete", app.getText(t("saved.deleteTitle")));

  await app.launchApp({
    sensors: [
      buildLongNameSensor({ id: "7B1E52C8-884F-4D0A-9C3B-52C8884F0A03" }),
      buildLongNameSensor({ id: "7B1E52C8-884F-4D0A-9C3B-52C8884F0A04" }),
    ],
  });
  await expect(app.getCard(SENSOR_NAME)).toHaveCount(2);
  await app.pressButtons(t("saved.title"), t("sensorMatch.review"));
  await visitState("matches-choose", app.getText(t("sensorMatch.chooseHint")));
  await expect(page.getByText(t("sensorMatch.strongest"))).toBeHidden();

  await app.launchApp({ sensors: [] });
  await app.pressButtons(t("settings.title"));
  await failStatement(page, "INSERT INTO logbook_entry");
  await app.pickBackupFile(backup.text);
  await app.pressDialogButton(t("backup.restore"));
  await expect(app.getText(t("backup.stopped"))).toBeVisible();
  await app.launchApp({ sensors: [] });
  await app.pressButtons(t("settings.title"));
  await visitState("restore-unfinished", app.getButton(t("backup.skipRest")));
  await app.pressButtons(t("backup.skipRest"));
  await visitState("restore-skip", app.getText(t("backup.skipMessage")));
  await app.pressButtons(t("common.cancel"));

  await failStatement(page, "DELETE FROM job");
  await app.pickBackupFile(backup.text);
  await app.pressDialogButton(t("backup.restore"));
  await expect(app.getText(t("error.storageFull")).first()).toBeVisible();
  await app.pressButtons(t("common.back"), t("saved.title"));
  await visitState("saved-uncounted", app.getButton(t("excursions.uncounted")));
}

import {
  installDatabaseFaults,
  setDatabaseMode,
} from "@/tests/support/browser/databaseFaults";
import { expectToast } from "@/tests/support/browser/toasts";
import { buildLongNameSensor, SENSOR_NAME } from "./longNames";

/** Runs in the page. The details screen encodes the name while it renders. */
function injectRenderingError() {
  TextEncoder.prototype.encode = () => {
    throw new Error("Injected rendering error");
  };
}

export async function visitFailureStates(app, visitState) {
  const { t, page } = app;
  await installDatabaseFaults(page, "failing");
  await app.launchApp({ sensors: [buildLongNameSensor()] });
  await visitState("startup", app.getText(t("startup.title")));
  await setDatabaseMode(page, "working");
  await app.pressButtons(t("common.retry"));

  await app.downloadSensor(SENSOR_NAME);
  // Otherwise a background write could meet the damage first, and cover the button.
  await setDatabaseMode(page, "paused");
  await app.pressButtons(t("common.charts"));
  await setDatabaseMode(page, "damaged");
  await app.getButton(t("recovery.start")).waitFor();
  await setDatabaseMode(page, "paused");
  await visitState("damage", app.getText(t("recovery.damagedTitle")));
  await app.pressButtons(t("recovery.start"));
  await visitState("salvaging", app.getText(t("recovery.salvaging.title")));
  await setDatabaseMode(page, "working");
  await visitState("salvage-report", app.getText(t("recovery.all.title")));
  await app.pressButtons(t("common.done"), t("settings.title"));
  await visitState("damaged-file", app.getButton(t("damagedFile.delete")));
  await app.pressButtons(t("common.back"));
  await app.openSensor(SENSOR_NAME);
  await app.pressButtons(t("forgetSensor.action"));
  await visitState(
    "forget-with-damaged-file",
    app.getText(t("damagedFile.keepsCopy")),
  );
  await app.pressButtons(t("common.cancel"));
  await app.pressButtons(t("common.back"));
  await app.pressButtons(t("settings.title"), t("damagedFile.delete"));
  await visitState(
    "delete-damaged-file",
    app.getText(t("damagedFile.confirmTitle")),
  );
  await app.pressButtons(t("saved.delete"));
  await expectToast(app, t("damagedFile.deleted"));
  await app.pressButtons(t("common.back"));

  await app.getCard(SENSOR_NAME).waitFor();
  await app.setSimulatorSwitch(SENSOR_NAME, false);
  await page.evaluate(injectRenderingError);
  await app.openSensor(SENSOR_NAME);
  await visitState("crash", app.getText(t("startup.crashTitle")));
}

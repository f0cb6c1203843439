import {
  installDatabaseFaults,
  setDatabaseMode,
} from "@/tests/support/browser/databaseFaults";
import { expectToast } from "@/tests/support/browser/toasts";
import { buildLog } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";
import { buildLongNameSensor, SENSOR_NAME } from "./longNames";

const NOTE_TEXT =
  "Door left ajar during the delivery. Stock moved to the spare freezer, and the supplier confirmed that it can be used.";

export async function visitHistoryStates(app, visitState) {
  const { t, page } = app;
  await installDatabaseFaults(page);
  await app.launchApp({
    sensors: [
      buildLongNameSensor({
        clockOffsetS: 4000,
        log: buildLog(480, START_TIME + 4000),
      }),
    ],
  });
  await app.connectSensor(SENSOR_NAME);
  await app.pressButtons(t("common.charts"));
  await visitState("chart-empty", app.getText(t("chart.emptyTitle")));
  await app.pressButtons(t("common.back"), t("download.start"));
  await visitState("downloaded", app.getText(t("download.done")));

  await setDatabaseMode(page, "paused");
  await app.pressButtons(t("common.charts"));
  await visitState("chart-loading", app.getControl("img", t("common.loading")));
  await setDatabaseMode(page, "failing");
  await visitState("chart-error", app.getButton(t("common.retry")));
  await setDatabaseMode(page, "working");
  await app.pressButtons(t("common.retry"));

  await app.pressControl(app.getButton(t("notes.add")).first());
  await app.getField(t("notes.text")).fill(NOTE_TEXT);
  await app.pressButtons(t("common.save"));
  await visitState("note", app.getText(t("textError.required")));
  await app.getField(t("notes.initials")).fill("QA");
  await app.pressButtons(t("common.save"));
  await expectToast(app, t("notes.saved"));
  await page.getByRole("img", { name: t("quantity.temperature") }).tap();
  await visitState("chart", app.getText(new RegExp(t("chart.corrected"))));

  await app.pressButtons(t("common.export"));
  await app.chooseOption(t("range.dates"));
  await setDatabaseMode(page, "paused");
  await app.pressButtons(t("export.shareCsv"));
  await visitState("export-running", page.getByRole("progressbar"));
  await setDatabaseMode(page, "failing");
  await visitState("export-error", app.getText(t("error.storageFull")));
  await app.chooseOption(t("range.24h"));
  await visitState("export-count-error", app.getText(t("export.countFailed")));
  await setDatabaseMode(page, "working");
  await app.pressButtons(t("common.back"), t("common.export"));
  await visitState("export", app.getText(t("common.records", { count: 480 })));
  await app.chooseOption(t("range.dates"));
  await page
    .getByLabel(t("range.to"), { exact: true })
    .fill("2020-01-01T12:00");
  await visitState("export-blocked", app.getText(t("export.reversedDates")));
}

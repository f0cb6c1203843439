import { expect } from "@playwright/test";
import { range } from "d3-array";
import {
  installDatabaseFaults,
  setDatabaseMode,
} from "@/tests/support/browser/databaseFaults";
import {
  openDestination,
  openImport,
  pickLogFile,
} from "@/tests/support/browser/importSteps";
import { submitDialog } from "@/tests/support/browser/placeSteps";

const FILE_NAME = "Vaccine fridge on the first floor 2025.csv";

function formatTime(quarterHours) {
  return new Date(Date.UTC(2025, 0, 13, 0, 15 * quarterHours))
    .toISOString()
    .slice(0, 16)
    .replace("T", " ");
}

function formatTemperature(index, base) {
  const spike = 7 * Math.exp(-(((index - 400) / 6) ** 2));
  return (base + Math.sin(index / 5) + spike).toFixed(1);
}

const WEEK_LINES = [
  "Time,Temperature (°C),Humidity (%),Dew point (°C)",
  ...range(672).map(
    (index) =>
      `${formatTime(index)},${index % 300 === 299 ? -127 : formatTemperature(index, 4.5)},48.0,-5.2`,
  ),
];

const AMBIGUOUS_LINES = [
  "Time (IST),Cabinet,Temperature",
  ...range(24).flatMap((hour) => [
    `02/03/2025 ${hour}:00,Left,${formatTemperature(3 * hour, 4)}`,
    `02/03/2025 ${hour}:01,Right,${formatTemperature(4 * hour, -18)}`,
  ]),
];

const OWN_LINES = [
  "timestamp_iso,device_name,device_id,temperature_C",
  ...range(24).map(
    (index) =>
      `${formatTime(index)}Z,Fridge,C1:00:00:00:00:01,${formatTemperature(index, 4.5)}`,
  ),
];

export async function visitImportStates(app, visitState) {
  const { t, page } = app;
  const pickAnother = (name, lines) =>
    pickLogFile(app, name, lines, t("fileImport.chooseAnother"));
  await installDatabaseFaults(page);
  await app.launchApp({ sensors: [] });
  await openImport(app);
  await visitState("start", app.getText(t("fileImport.emptyTitle")));
  await pickLogFile(app, "future.csv", [
    "Time,Temp (°C)",
    "2098-01-20 10:00,4.5",
  ]);
  await visitState("refused", app.getText(t("fileImport.refused")));

  await pickAnother(
    "Vaccine_fridge_first_floor_2025-01-13_2025-01-13.unverified.csv",
    OWN_LINES,
  );
  await visitState("unverified", app.getText(t("fileImport.unverified")));

  await pickAnother("site.csv", AMBIGUOUS_LINES);
  await visitState("questions", app.getText(t("fileImport.answerFirst")));
  await app.chooseOption(t("fileImport.otherZone"));
  await app.pressDialogButton(t("common.done"));
  await visitState("zone", app.getText(t("fileImport.unknownZone")));
  await submitDialog(app, t("common.cancel"));

  await pickAnother(FILE_NAME, WEEK_LINES);
  await expect(app.getButton(t("fileImport.start"))).toBeEnabled();
  await visitState("preview", app.getText(t("fileImport.preview")));
  await setDatabaseMode(page, "failing");
  await app.pressButtons(t("fileImport.start"));
  await visitState("failed", app.getText(t("error.storageFull")));
  await setDatabaseMode(page, "paused");
  await app.pressButtons(t("fileImport.start"));
  await visitState("running", page.getByRole("progressbar"));
  await setDatabaseMode(page, "working");
  await visitState("finished", app.getText(t("fileImport.imported")));

  await pickLogFile(app, FILE_NAME, WEEK_LINES, t("fileImport.importAnother"));
  await expect(app.getButton(t("fileImport.start"))).toBeEnabled();
  await openDestination(app);
  await app.chooseOption(t("placeChange.newPlace"));
  await app.pressDialogButton(t("common.done"));
  await visitState("destination", app.getText(t("fileImport.nameTaken")));
  await app.chooseOption(FILE_NAME.replace(".csv", ""));
  await submitDialog(app, t("common.done"));
  await app.pressButtons(t("fileImport.start"));
  await visitState("nothing-new", app.getText(t("fileImport.nothingNew")));

  await pickLogFile(app, "Van.csv", WEEK_LINES, t("fileImport.importAnother"));
  await app.pressButtons(t("fileImport.start"));
  await expect(app.getText(t("fileImport.imported"))).toBeVisible();
  await app.pressButtons(t("common.back"));
  await visitState("saved", app.getButton(t("saved.select")));

  const deleteLabel = t("saved.deleteLabel", { name: "Van" });
  await app.pressButtons(
    t("place.openLabel", { name: "Van" }),
    t("place.limits"),
  );
  await app.chooseOption(t("limits.preset.frozenFood"));
  await app.pressButtons(t("common.save"));
  await expect(app.getText(t("place.changes"))).toBeVisible();
  await app.pressButtons(t("common.back"), deleteLabel);
  await submitDialog(app, t("saved.delete"));
  await app.pressButtons(deleteLabel);
  await visitState("delete-place", app.getText(t("saved.deletePlaceTitle")));
}

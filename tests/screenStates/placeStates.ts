import { DAY_SECONDS } from "@/constants/time";
import { setPageTime } from "@/tests/support/browser/pageTime";
import {
  confirmChange,
  downloadAndOpenPlace,
  enterTime,
  moveToSecondSite,
  submitDialog,
} from "@/tests/support/browser/placeSteps";
import { buildLab } from "@/tests/support/scenarios";
import { START_TIME } from "@/tests/support/virtualTime";
import { buildLongNameSensor, CUSTOM_NAME, SENSOR_NAME } from "./longNames";

const SITE_NAME = "Market Street Pharmacy";
/** The day before `START_TIME`. */
const YESTERDAY = "2027-01-06";

async function visitLimitStates(app, visitState) {
  const { t } = app;
  await app.pressButtons(t("place.limits"));
  await app.chooseOption(t("limits.preset.frozenFood"));
  await app.getControl("switch", t("limits.backdate")).check();
  await enterTime(app, t("limits.backdateFrom"), YESTERDAY);
  await visitState("limits", app.getField(t("limits.delay.temperatureHigh")));
  await app.pressButtons(t("common.save"));
  await confirmChange(app, "Holds frozen food since yesterday");
  await visitState("status", app.getText(t("place.changes")));
  await app.pressButtons(t("place.sensor"));
  await visitState("limit-conflict", app.getText(t("limitConflict.title")));
  await app.pressButtons(t("place.open"));
}

async function visitMoveStates(app, visitState) {
  const { t } = app;
  await app.pressButtons(
    t("placeChange.title.replace"),
    t("placeChange.continue"),
  );
  await visitState("replace", app.getControl("radio", "Lab 2 · 0003"));
  await app.pressButtons(t("common.back"), t("placeChange.title.move"));
  await enterTime(app, t("range.from"), `${YESTERDAY}T20:00`);
  await app.chooseOption(t("placeChange.newPlace"));
  await app.getField(t("placeChange.newPlaceName")).fill(CUSTOM_NAME);
  await visitState("move", app.getText(t("placeChange.destination")));
  await app.pressButtons(t("placeChange.continue"));
  await visitState(
    "preview",
    app.getText(t("placeChange.preview.vacated", { place: SENSOR_NAME })),
  );
  await confirmChange(app, "Freezer emptied");
}

export async function visitPlaceStates(app, visitState) {
  const { t } = app;
  await app.launchApp({
    sensors: [
      buildLongNameSensor(),
      buildLab(),
      buildLab({ id: "C1:00:00:00:00:03" }),
    ],
  });
  await downloadAndOpenPlace(app, SENSOR_NAME);

  await app.pressButtons(t("calibration.title"));
  await app.getField(t("calibration.certificateNumber")).fill("K-2026-114");
  await app.getControl("switch", t("calibration.dueAt")).check();
  await enterTime(app, t("calibration.dueOn"), YESTERDAY);
  await visitState("calibration", app.getText(t("calibration.message")));
  await submitDialog(app);
  await visitLimitStates(app, visitState);

  const notInUse = t("placeChange.title.notInUse");
  await app.pressButtons(notInUse);
  await enterTime(app, t("range.from"), `${YESTERDAY}T08:00`);
  await app.getControl("switch", t("placeChange.hasEnded")).check();
  await visitState("not-in-use", app.getText(t("range.to")));
  await app.pressButtons(t("placeChange.continue"));
  await confirmChange(app, "Cleaning");
  await app.pressButtons(t("logbook.withdraw.label", { entry: notInUse }));
  await visitState("withdraw", app.getText(t("logbook.withdraw.title")));
  await confirmChange(
    app,
    "That was another freezer",
    t("logbook.withdraw.action"),
  );
  await visitState("logbook", app.getText(t("logbook.reinstate.action")));

  await visitMoveStates(app, visitState);
  await app.pressButtons(t("common.back"), t("common.back"), t("saved.title"));
  await moveToSecondSite(app, SENSOR_NAME, SITE_NAME);
  await app.pressButtons(t("place.openLabel", { name: SENSOR_NAME }));
  await app.chooseOption(t("logbook.filter.notes"));
  await visitState("no-notes", app.getText(t("logbook.noMatch")));
  await app.pressButtons(t("site.title"));
  await visitState("site", app.getText(t("site.message")));
  await app.pressButtons(t("common.cancel"), t("common.back"));
  await visitState("saved-sites", app.getText(t("site.all")));
  await app.pressButtons(t("saved.select"));
  await app.chooseOption(SITE_NAME);
  await app.toggleCheckbox(SENSOR_NAME);
  await visitState(
    "selection",
    app.getButton(t("saved.exportSelected", { total: 1 })),
  );

  await setPageTime(app.page, START_TIME - 3 * DAY_SECONDS);
  await app.launchApp({ sensors: [] });
  await app.pressButtons(
    t("saved.title"),
    t("place.openLabel", { name: SENSOR_NAME }),
  );
  await visitState(
    "future-change",
    app.getText(t("verdict.reason.futureChange")),
  );
}

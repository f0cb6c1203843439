import { suspendTimeouts } from "@/tests/support/browser/pageTime";
import { downloadAndOpenPlace } from "@/tests/support/browser/placeSteps";
import { waitForToastFadeIn } from "@/tests/support/browser/toasts";
import { buildLog } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";
import { buildLongNameSensor, SENSOR_NAME } from "./longNames";

/** The longest toast, and a long one above the tallest footer. */
export async function visitToastStates(app, visitState) {
  const { t, page } = app;
  const alarms = { tempLowC: -25.5, tempHighC: -15.5, humLow: 10 };

  await app.launchApp({ sensors: [buildLongNameSensor({ alarms })] });
  await downloadAndOpenPlace(app, SENSOR_NAME);
  await app.pressButtons(t("place.limits"));
  await app.chooseOption(t("limits.preset.medicineFridge"));
  await app.enterLimit(t("limits.kind.humidityLow"), "20");
  await app.enterLimit(t("limits.kind.humidityHigh"), "80");
  await suspendTimeouts(page);
  await app.pressButtons(t("common.save"));
  await waitForToastFadeIn(app);
  await visitState("limits", page.getByText(t("limits.outcome.first")));

  await app.clearStorage();
  await app.launchApp({
    phone: { bytesPerSecond: 300 },
    sensors: [buildLongNameSensor({ log: buildLog(9000, START_TIME) })],
  });
  await app.connectSensor(SENSOR_NAME);
  await app.pressButtons(t("download.start"));
  await app.getField(t("details.name")).fill("Freezer");
  await app.pressButtons(t("common.save"), t("details.radio"));
  await suspendTimeouts(page);
  await app.setSimulatorSwitch(SENSOR_NAME, false);
  await waitForToastFadeIn(app);
  await visitState("write-lost", page.getByText(t("write.notSaved.name")));
}

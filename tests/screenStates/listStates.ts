import { suspendTimeouts } from "@/tests/support/browser/pageTime";
import {
  buildLongNameSensor,
  CUSTOM_NAME,
  LONG_NAME_BEACON,
  renameBeacon,
} from "./longNames";

export async function visitListStates(app, visitState) {
  const { t } = app;
  await app.launchApp({ phone: { permission: "denied" } });
  await visitState("permission", app.getButton(t("list.openSettings")));
  await app.launchApp({ phone: { bluetooth: "off" } });
  await visitState("bluetooth-off", app.getText(t("list.bluetoothOff")));
  await app.launchApp({ phone: { location: "off" } });
  await visitState("location-off", app.getText(t("list.notice.locationOff")));

  await app.launchApp({});
  await app.getText(t("list.found", { count: 0 })).waitFor();
  await visitState("empty", app.getText(t("list.emptyTitle")));
  await suspendTimeouts(app.page);
  await app.pressButtons(t("list.scanAgain"));
  await visitState("scanning", app.getControl("img", t("common.loading")));

  await app.launchApp({
    sensors: [buildLongNameSensor()],
    adverts: [LONG_NAME_BEACON],
  });
  await renameBeacon(app);
  await visitState("broadcast-details", app.getText(CUSTOM_NAME));
  await app.getControl("switch", t("details.keepReadings")).check();
  await app.pressButtons(t("common.charts"));
  await visitState("spot-chart", app.getText(t("statistics.byDay")));
  await app.pressButtons(t("common.back"), t("common.back"));
  await visitState("sensors", app.getCard(CUSTOM_NAME));
  await app.getField(t("list.search")).fill("absent");
  await visitState("no-match", app.getText(t("list.noMatchTitle")));
}

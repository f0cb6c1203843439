import { HOUR_SECONDS } from "@/constants/time";
import {
  freezePageTime,
  setPageTime,
  suspendTimeouts,
} from "@/tests/support/browser/pageTime";
import { buildLog } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";
import { buildLongNameSensor, SENSOR_NAME } from "./longNames";

/** Later than all the states before it. */
const LOCKOUT_TIME = START_TIME + HOUR_SECONDS;

export async function visitConnectionStates(app, visitState) {
  const { t } = app;
  await app.launchApp({
    phone: { connectDelayMs: 60_000 },
    sensors: [buildLongNameSensor()],
  });
  await app.openSensor(SENSOR_NAME);
  await suspendTimeouts(app.page);
  await app.submitPassword();
  await visitState("connecting", app.getButton(t("connection.connecting")));

  await app.launchApp({
    phone: { bytesPerSecond: 300 },
    sensors: [buildLongNameSensor({ log: buildLog(9000, START_TIME) })],
  });
  await app.openSensor(SENSOR_NAME);
  await app.toggleCheckbox(t("connection.remember"));
  await app.submitPassword();
  await app.pressButtons(t("download.start"));
  await visitState("downloading", app.page.getByRole("progressbar"));
  await app.pressButtons(t("details.radio"), t("common.save"));
  await visitState("write-waiting", app.getText(t("write.waiting")));
  await app.pressButtons(
    t("write.cancel"),
    t("common.back"),
    t("common.cancel"),
  );
  await visitState("cancelled", app.getText(t("download.cancelled")));
  await app.pressButtons(t("common.export"));
  await visitState("export-partial", app.getText(t("export.partialMessage")));
  await app.pressButtons(t("common.back"));
  await app.pressButtons(t("download.start"));
  await app.setSimulatorSwitch(SENSOR_NAME, false);
  await visitState("failed", app.getText(t("download.failed")));
  await app.pressButtons(t("forgetSensor.action"));
  await visitState("forget", app.getText(t("forgetSensor.title")));
  await app.pressButtons(t("common.cancel"), t("common.back"));
  await visitState("list-unfinished", app.getText(t("round.unfinished")));

  await app.launchApp({
    sensors: [buildLongNameSensor({ id: "C1:00:00:00:00:03", isBusy: true })],
  });
  await app.openSensor(SENSOR_NAME);
  await visitState("busy", app.getText(t("connection.notAccepting")));

  await app.launchApp({
    sensors: [buildLongNameSensor({ id: "C1:00:00:00:00:01" })],
  });
  await app.openSensor(SENSOR_NAME);
  await freezePageTime(app.page, LOCKOUT_TIME);
  for (let attempt = 0; attempt < 3; attempt++) await app.submitWrongPassword();
  await visitState(
    "locked-out",
    app.getText(t("connection.lockout", { seconds: 30 })),
  );
  await setPageTime(app.page, LOCKOUT_TIME);

  await app.launchApp({
    sensors: [
      {
        id: "E7:00:00:00:00:02",
        name: "Ruuvi 0002",
        family: "ruuvi",
        firmware: "3.28.0",
      },
    ],
  });
  await app.openSensor("Ruuvi 0002");
  await visitState("no-password", app.getText(t("connection.openHint")));
  await app.pressButtons(t("connection.connect"), t("download.start"));
  await visitState("consent", app.getText(t("download.consentTitle")));
}

import { HOUR_SECONDS } from "@/constants/time";
import { buildLog } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";
import { buildLongNameSensor, SENSOR_NAME } from "./longNames";

/** It counted from zero, was set, and was later set back by an hour. One stamp is corrupt. */
function buildTroubledLog() {
  const rows = buildLog(280, START_TIME - 60).map(
    ([time, ...values], index) => [
      index < 120 ? time : time - HOUR_SECONDS,
      ...values,
    ],
  );
  return [
    [600, -24.25, 51],
    [900, 4.3, null],
    ...rows.with(200, [4e9, -18, 40]),
  ];
}

export async function visitDoubtStates(app, visitState) {
  const { t, page } = app;
  const sensor = buildLongNameSensor({
    log: buildTroubledLog(),
    clockOffsetS: -HOUR_SECONDS,
    alarms: {},
  });
  await app.launchApp({ sensors: [sensor] });
  await app.downloadSensor(SENSOR_NAME);
  await visitState("outcome", page.getByText(t("doubt.cause.clockChanged")));
  await app.pressButtons(t("setAside.row"));
  await visitState("set-aside", app.getText(t("doubt.cause.invalidStamp")));
  await app.pressButtons(t("common.back"), t("common.charts"));
  await visitState("chart", app.getText(t("doubt.legend")));
}

import { expectToast } from "@/tests/support/browser/toasts";
import { buildLog } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

/** The most that a sensor stores: 20 bytes. */
export const SENSOR_NAME = "Vaccine Freezer W-12";

/** The most that the phone stores: 60 bytes. */
export const CUSTOM_NAME =
  "Pharmacy receiving area, walk-in cold room, upper left shelf";

/** Has an iOS id, wide readings, every status icon and three excursions. */
export function buildLongNameSensor(overrides = {}) {
  return {
    id: "7B1E52C8-884F-4D0A-9C3B-52C8884F0A01",
    name: SENSOR_NAME,
    rssi: -88,
    temperatureC: -38.85,
    humidity: 100,
    batteryPct: 19,
    alarms: { tempLowC: -25.5, tempHighC: 15.5, humLow: 10, humHigh: 90 },
    log: buildLog(480, START_TIME),
    ...overrides,
  };
}

export const LONG_NAME_BEACON = {
  id: "7B1E52C8-884F-4D0A-9C3B-52C8884F0A02",
  localName: "GVH5051",
  manufacturerData: "88ec000208d20564020101",
};

/** Leaves the beacon's details open. */
export async function renameBeacon(app) {
  await app.openSensor(LONG_NAME_BEACON.localName);
  await app.getField(app.t("details.name")).fill(CUSTOM_NAME);
  await app.pressButtons(app.t("common.save"));
  await expectToast(app, app.t("details.nameSaved"));
}

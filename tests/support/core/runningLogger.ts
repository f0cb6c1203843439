import { max } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import { readTimeEvidence } from "@/service/log/timeEvidence";
import { hashInteger } from "@/tests/soak/sampler";
import { convertRecordToRow } from "@/tests/support/logs";
import { skipTime } from "@/tests/support/virtualTime";
import { launchWithSensor } from "./coreFixtures";
import { launchApp } from "./testApp";

export const CLOCKED_FAMILIES = ["reference", "kbeacon", "pvvx"];
export const LOG_FAMILIES = [...CLOCKED_FAMILIES, "ruuvi"];

export const CLIMATES = {
  constant: () => [5, 50],
  /** 4.7 to 5.3 °C. */
  steady: (time) => [(47 + Math.floor(7 * hashInteger(time))) / 10, 50],
};

/** Launches the app beside a sensor that starts logging now, every five minutes. */
export async function launchWithLogger(sensor, climate = CLIMATES.steady) {
  const app = await launchWithSensor({ logIntervalS: 300, ...sensor });
  app.device.climate = climate;
  return app;
}

export function launchSecondPhone(app) {
  const simulation = app.simulation.addPhone({ platform: "android" });
  return launchApp(undefined, { simulation });
}

export function downloadAfter(app, seconds) {
  skipTime(seconds);
  return app.downloadHistory();
}

export function interruptBattery({ device }, seconds) {
  device.removeBattery();
  skipTime(seconds);
  device.insertBattery();
}

export async function readRows(app) {
  return (await app.readRecords()).map(convertRecordToRow);
}

export function readEvidence(app, span = ALL_TIME) {
  return readTimeEvidence(app.sql, app.getStoredSensor().id, span);
}

/** Expects each logged record once, verified, and within `toleranceS` of its true time. */
export async function expectTrueHistory(app, toleranceS = 3) {
  const logged = app.device.loggedRecords;
  const rows = await readRows(app);
  expect(await readEvidence(app)).toMatchObject({
    uncertainSpans: [],
    setAsideSpans: [],
  });
  expect(rows.map((row) => row.slice(1))).toEqual(
    logged.map(({ row }) => row.slice(1)),
  );
  expect(
    max(rows, ([time], index) => Math.abs(time - logged[index].trueTime)),
  ).toBeLessThanOrEqual(toleranceS);
}

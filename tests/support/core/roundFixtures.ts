import { LIMIT_PRESETS } from "@/constants/limits";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { buildLog, buildLogFromTemperatures } from "@/tests/support/logs";
import {
  advanceTime,
  runUntilSettled,
  START_TIME,
} from "@/tests/support/virtualTime";
import { launchApp } from "./testApp";

/** Broadcasts 20.5 °C, and has no log to download. */
export const GOVEE_ADVERT = {
  id: "govee",
  manufacturerData: "88ec000208d20564020101",
};

export function findPreset(presetId) {
  return LIMIT_PRESETS.find(({ id }) => id === presetId);
}

/** A logger in a 2 to 8 °C fridge. It has logged `temperatures` ten minutes apart, and goes on at 5 °C. */
export function buildFridge(temperatures = [5, 5, 5], overrides = {}) {
  return {
    temperatureC: 5,
    alarms: { tempLowC: 2, tempHighC: 8 },
    logIntervalS: 600,
    log: buildLogFromTemperatures(temperatures, START_TIME - 60, 600),
    ...overrides,
  };
}

/** Adds every device to the round. Sensors get the ids "0", "1" and so on. */
export async function launchRound(sensors, adverts = [], options = {}) {
  const app = await launchApp({
    adverts,
    sensors: sensors.map((sensor, index) => ({
      id: String(index),
      log: buildLog(100, START_TIME - 60),
      ...sensor,
    })),
  });
  await app.facade.round.addSensors(
    await app.scanSensors(),
    { password: TEST_PASSWORD, shouldRemember: true },
    options,
  );
  return app;
}

export async function runRound(sensors, adverts, options) {
  const app = await launchRound(sensors, adverts, options);
  await runUntilSettled(app.facade.round.startRound());
  return app;
}

/** Starts a round, and stops it unless it has finished by then. */
export async function walkRound({ facade }, durationMs = 10_000) {
  const completion = facade.round.startRound();
  await advanceTime(durationMs);
  await runUntilSettled(Promise.all([facade.round.stopRound(), completion]));
}

export function signRound({ facade }, initials = "AB") {
  return facade.round.signCheck(facade.round.getRound(), initials);
}

/** Without `deviceId`, returns the first entry. */
export function getEntry({ facade }, deviceId) {
  return facade.round
    .getRound()
    .entries.find(
      (entry) => deviceId === undefined || entry.deviceId === deviceId,
    );
}

/** Maps each device id to "read", or else to why it is not. */
export function getOutcomes({ facade }) {
  return Object.fromEntries(
    facade.round
      .getRound()
      .entries.map(({ deviceId, status, visit }) => [
        deviceId,
        visit?.readout ? "read" : (visit?.cause ?? status),
      ]),
  );
}

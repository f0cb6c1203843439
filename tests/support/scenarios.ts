import { buildLog } from "./logs";
import { START_TIME } from "./virtualTime";

export function buildFreezer(overrides = {}) {
  return {
    id: "C1:00:00:00:00:01",
    name: "Freezer A",
    rssi: -50,
    ...overrides,
  };
}

export function buildLab(overrides = {}) {
  return {
    id: "C1:00:00:00:00:02",
    name: "Lab 2",
    temperatureC: 20,
    humidity: 40,
    batteryPct: 55,
    ...overrides,
  };
}

/** Sensors of the four connectable families in turn, named "Unit 1" and so on. */
export function buildSite(sensorCount, recordCount, endTime = START_TIME) {
  return Array.from({ length: sensorCount }, (_sensor, index) => ({
    id: `C1:00:00:00:01:${index.toString(16).toUpperCase().padStart(2, "0")}`,
    name: `Unit ${index + 1}`,
    family: ["reference", "kbeacon", "pvvx", "ruuvi"][index % 4],
    log: buildLog(recordCount, endTime - 10 - index),
  }));
}

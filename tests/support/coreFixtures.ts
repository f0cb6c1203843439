import { sort } from "d3-array";
import { NO_LIMITS } from "@/constants/limits";
import { recordLimits } from "@/service/limits/recordLimits";
import { mergeUnnumberedRecords } from "@/service/log/mergeUnnumberedRecords";
import { resolveSensorId } from "@/service/sensors/sensorIdentity";
import { convertRowToRecord } from "./logs";
import { DEVICE_ID, launchApp } from "./testApp";
import { installVirtualTime, uninstallVirtualTime } from "./virtualTime";

export function registerVirtualTime() {
  beforeEach(installVirtualTime);
  afterEach(uninstallVirtualTime);
}

export function createTaskControl(onProgress = () => undefined) {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (fraction) => onProgress(fraction, controller),
  };
}

export function launchWithSensor(sensor = {}, phone = {}) {
  return launchApp({
    phone,
    sensors: [{ id: DEVICE_ID, name: "Freezer A", ...sensor }],
  });
}

/** Stores a sensor without Bluetooth, and returns functions that write and read its history. */
export async function createStoredSensor(
  { core },
  {
    deviceId = DEVICE_ID,
    name = "Freezer A",
    rows = [],
    limits = undefined,
  } = {},
) {
  const { registry } = core;
  const id = await registry.updateSensors((sql) =>
    resolveSensorId(sql, [deviceId], {
      deviceId,
      familyId: "reference",
      deviceName: name,
    }),
  );
  const sensor = {
    id,
    getHistory: () => registry.getSensor(id).history,
    insertRows: (newRows) =>
      registry.updateHistory(id, (sql) =>
        mergeUnnumberedRecords(
          sql,
          id,
          sort(newRows, ([time]) => time).map(convertRowToRecord),
        ),
      ),
    setLimits: (changes, backdate) =>
      registry.updateHistory(id, (sql) =>
        recordLimits(sql, id, { ...NO_LIMITS, ...changes }, "user", backdate),
      ),
    readView: (span = sensor.getHistory().span) =>
      core.history.readView(id, span, 195),
    readExcursions: async (span = sensor.getHistory().span) =>
      (await core.history.readExcursions(id, span)).reverse(),
    readReport: async (period = "all") =>
      (await core.reports.readReports({ sensorIds: [id], period }))[0],
  };
  if (limits) await sensor.setLimits(limits);
  await sensor.insertRows(rows);
  return sensor;
}

export async function launchWithHistory(options) {
  const app = await launchApp();
  return { app, sensor: await createStoredSensor(app, options) };
}

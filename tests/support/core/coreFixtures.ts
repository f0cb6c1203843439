import { sort } from "d3-array";
import { NO_LIMITS } from "@/constants/limits";
import { mergeUnnumberedRecords } from "@/service/log/unnumbered/mergeUnnumberedRecords";
import { recordUserLimits } from "@/service/places/limitEntries";
import { resolveSensorId } from "@/service/sensors/sensorIdentity";
import { convertRowToRecord } from "@/tests/support/logs";
import {
  installVirtualTime,
  uninstallVirtualTime,
} from "@/tests/support/virtualTime";
import { getOwnPlaceId } from "@/utils/place/placeId";
import { DEVICE_ID, launchApp } from "./testApp";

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
  const placeId = getOwnPlaceId(id);
  const sensor = {
    id,
    placeId,
    getPlace: () => core.placeRegistry.getPlace(placeId),
    getHistory: () => registry.getSensor(id).history,
    insertRows: (newRows) =>
      registry.updateHistory(id, (sql) =>
        mergeUnnumberedRecords(
          sql,
          id,
          sort(newRows, ([time]) => time).map(convertRowToRecord),
        ),
      ),
    setLimits: (changes, options) =>
      registry.updateSensors((sql) =>
        recordUserLimits(sql, id, { ...NO_LIMITS, ...changes }, options),
      ),
    readView: (span = sensor.getHistory().span) =>
      core.history.readView(placeId, span, 195),
    readExcursions: (span = sensor.getHistory().span) =>
      core.history.readExcursions(placeId, span, { order: "oldest" }),
    readReport: async (period = "all") =>
      (await core.reports.readReports({ placeIds: [placeId], period }))[0],
  };
  if (limits) await sensor.setLimits(limits);
  await sensor.insertRows(rows);
  await core.placeRegistry.finishRefresh(placeId);
  return sensor;
}

export async function launchWithHistory(options) {
  const app = await launchApp();
  return { app, sensor: await createStoredSensor(app, options) };
}

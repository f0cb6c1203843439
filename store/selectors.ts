import { createSelector } from "@reduxjs/toolkit";
import { index, rollup } from "d3-array";
import { DISCONNECTED_STATE } from "@/constants/bluetooth";
import type { NearbySensor, StoredSensor } from "@/types/sensor/sensor.types";
import {
  createSensorLookup,
  getDisplayName,
} from "@/utils/sensor/sensorLookup";
import type { RootState } from "./appStore";

export const selectPreferences = (state: RootState) => state.preferences;
export const selectNearbySensors = (state: RootState) => state.nearbySensors;
export const selectStoredSensors = (state: RootState) => state.storedSensors;

const selectNearbyIndex = createSelector(selectNearbySensors, (sensors) =>
  index(sensors, (sensor) => sensor.deviceId),
);

export const selectSensorLookup = createSelector(
  selectStoredSensors,
  createSensorLookup,
);

/** Maps each name in the list to the number of sensors that bear it. */
export const selectNameCounts = createSelector(
  selectNearbySensors,
  selectSensorLookup,
  (sensors, findStoredSensor) =>
    rollup(
      sensors,
      ({ length }) => length,
      (nearby) => getDisplayName(nearby, findStoredSensor(nearby)),
    ),
);

export function selectNearbySensor(state: RootState, deviceId: string) {
  return selectNearbyIndex(state).get(deviceId);
}

export function selectStoredSensor(state: RootState, sensorId: number | null) {
  return state.storedSensors.find((sensor) => sensor.id === sensorId);
}

export function selectDisplayName(
  state: RootState,
  nearby: NearbySensor,
): string {
  return getDisplayName(nearby, selectSensorLookup(state)(nearby));
}

export function selectConnection(
  state: RootState,
  deviceId: string | undefined,
) {
  return state.connection.deviceId === deviceId
    ? state.connection
    : DISCONNECTED_STATE;
}

export function selectIsConnected(
  state: RootState,
  deviceId: string | undefined,
): boolean {
  return selectConnection(state, deviceId).status === "connected";
}

/** Returns the sensor's download of this launch, or else one that an earlier launch left unfinished. */
export function selectDownloadJob(
  state: RootState,
  sensor: StoredSensor | undefined,
) {
  return sensor ? (state.downloads[sensor.id] ?? sensor.unfinishedJob) : null;
}

/** Returns what prevents scanning, or null. A deferred scan starts by itself. */
export function selectScanProblem({ scan: { status, cause } }: RootState) {
  if (status === "permissionNeeded" || status === "bluetoothOff") return status;
  return cause === "deferred" ? null : cause;
}

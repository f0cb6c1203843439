import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { DEFAULT_PREFERENCES } from "@/constants/preferences";
import { DISCONNECTED_STATE } from "@/service/connection/ConnectionService";
import type { JobsBySensorId } from "@/service/download/DownloadService";
import { INITIAL_SCAN_STATE } from "@/service/radioContext";
import type { RoundState } from "@/types/round/round.types";
import type { NearbySensor, StoredSensor } from "@/types/sensor/sensor.types";

/** A slice that holds the latest snapshot of a service. The transitions live in that service. */
function createSnapshotSlice<Name extends string, State>(
  name: Name,
  initialState: State,
) {
  return createSlice({
    name,
    initialState,
    reducers: {
      setSnapshot: (_state, action: PayloadAction<State>) => action.payload,
    },
  });
}

export const scanSlice = createSnapshotSlice("scan", INITIAL_SCAN_STATE);
export const nearbySensorsSlice = createSnapshotSlice(
  "nearbySensors",
  [] as NearbySensor[],
);
export const storedSensorsSlice = createSnapshotSlice(
  "storedSensors",
  [] as StoredSensor[],
);
export const connectionSlice = createSnapshotSlice(
  "connection",
  DISCONNECTED_STATE,
);
export const downloadsSlice = createSnapshotSlice(
  "downloads",
  {} as JobsBySensorId,
);
export const roundSlice = createSnapshotSlice(
  "round",
  null as RoundState | null,
);
export const preferencesSlice = createSnapshotSlice(
  "preferences",
  DEFAULT_PREFERENCES,
);

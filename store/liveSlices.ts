import {
  createSlice,
  type Dispatch,
  type PayloadAction,
} from "@reduxjs/toolkit";
import type { Facade } from "@/service/facade";
import type { Observable } from "@/utils/async/observable";

/** A slice that holds the latest snapshot of `source`. The transitions live in the service. */
function createLiveSlice<Name extends string, State>(
  name: Name,
  source: Observable<State>,
) {
  const slice = createSlice({
    name,
    initialState: source.getValue(),
    reducers: {
      setSnapshot: (_state, action: PayloadAction<State>) => action.payload,
    },
  });
  return {
    reducerPath: name,
    reducer: slice.reducer,
    subscribeStore: (dispatch: Dispatch) =>
      source.addListener((value) => dispatch(slice.actions.setSnapshot(value))),
  };
}

export function createLiveSlices(facade: Facade) {
  return [
    createLiveSlice("connection", facade.session.state),
    createLiveSlice("downloads", facade.downloads.jobs),
    createLiveSlice("lastFullScanAt", facade.scanner.lastFullScanAt),
    createLiveSlice("nearbySensors", facade.scanner.nearbySensors),
    createLiveSlice("passwordStatuses", facade.passwords.statuses),
    createLiveSlice("places", facade.places.current),
    createLiveSlice("preferences", facade.preferences.current),
    createLiveSlice("removedSensors", facade.scanner.removedSensors),
    createLiveSlice("round", facade.round.state),
    createLiveSlice("scan", facade.scanner.state),
    createLiveSlice("storedSensors", facade.sensors.storedSensors),
    createLiveSlice("tasks", facade.tasks.states),
    createLiveSlice("unfinishedRestores", facade.backups.unfinishedRestores),
    createLiveSlice("waitingWrites", facade.sensorSettings.waitingWrites),
  ] as const;
}

import {
  combineSlices,
  configureStore,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { useSelector } from "react-redux";
import type { AppCore } from "@/service/appCore";
import type { Observable } from "@/utils/async/observable";
import { buildHistoryTag, historyApi } from "./historyApi";
import {
  connectionSlice,
  downloadsSlice,
  nearbySensorsSlice,
  preferencesSlice,
  roundSlice,
  scanSlice,
  storedSensorsSlice,
} from "./slices";

const rootReducer = combineSlices(
  scanSlice,
  nearbySensorsSlice,
  storedSensorsSlice,
  connectionSlice,
  downloadsSlice,
  roundSlice,
  preferencesSlice,
  historyApi,
);

export type RootState = ReturnType<typeof rootReducer>;

export const useAppSelector = useSelector.withTypes<RootState>();

/** Creates the store and subscribes it to the services. */
export function createAppStore(core: AppCore) {
  const store = configureStore({
    reducer: rootReducer,

    // The development checks walk the whole state on every action, which is too slow for chart data.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: core },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(historyApi.middleware),
    // By default, query results wait for the next animation frame before they render.
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: "tick" } }),
  });

  function bindObservable<Value>(
    observable: Observable<Value>,
    createAction: (value: Value) => UnknownAction,
  ) {
    store.dispatch(createAction(observable.getValue()));
    observable.addListener((value) => store.dispatch(createAction(value)));
  }

  bindObservable(core.scanState, scanSlice.actions.setSnapshot);
  bindObservable(core.nearby.sensors, nearbySensorsSlice.actions.setSnapshot);
  bindObservable(core.registry.sensors, storedSensorsSlice.actions.setSnapshot);
  bindObservable(core.connections.state, connectionSlice.actions.setSnapshot);
  bindObservable(core.downloads.jobs, downloadsSlice.actions.setSnapshot);
  bindObservable(core.round.state, roundSlice.actions.setSnapshot);
  bindObservable(
    core.preferences.current,
    preferencesSlice.actions.setSnapshot,
  );
  core.registry.historyChanges.addListener((sensorId) =>
    store.dispatch(historyApi.util.invalidateTags([buildHistoryTag(sensorId)])),
  );
  return store;
}

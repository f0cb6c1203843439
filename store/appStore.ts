import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";
import type { Facade } from "@/service/facade";
import { baseApi } from "./api/base.api";
import { subscribeToHistoryChanges } from "./api/history.api";
import { createLiveSlices } from "./liveSlices";

export type AppStore = ReturnType<typeof createAppStore>;
export type RootState = ReturnType<AppStore["getState"]>;

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppStore["dispatch"]>();

/** Creates the store and subscribes it to the services. */
export function createAppStore(facade: Facade) {
  const liveSlices = createLiveSlices(facade);
  const rootReducer = combineSlices(baseApi, ...liveSlices);
  const store = configureStore({
    reducer: rootReducer,

    // The development checks walk the whole state on every action, which is too slow for chart data.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: facade },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
    // By default, query results wait for the next animation frame before they render.
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: "tick" } }),
  });

  for (const slice of liveSlices) slice.subscribeStore(store.dispatch);
  subscribeToHistoryChanges(facade, store.dispatch);
  return store;
}

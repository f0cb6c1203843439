import { createSelector } from "@reduxjs/toolkit";
import type { PlaceId } from "@/types/place/place.types";
import { listSites } from "@/utils/place/sites";
import { proposeSensorMatches } from "@/utils/sensor/sensorMatches";
import type { RootState } from "./appStore";
import { selectNearbySensors, selectStoredSensors } from "./selectors";

export const selectPlaces = (state: RootState) => state.places;

export const selectSites = createSelector(selectPlaces, listSites);

export const selectPlacesBySensor = createSelector(
  selectPlaces,
  (places) => new Map(places.map((place) => [place.sensorId, place])),
);

export const selectSensorMatches = createSelector(
  selectStoredSensors,
  selectNearbySensors,
  proposeSensorMatches,
);

export function selectPlace(state: RootState, placeId: PlaceId) {
  return state.places.find((place) => place.id === placeId);
}

/** Returns the place that the sensor is in now. */
export function selectPlaceOfSensor(
  state: RootState,
  sensorId: number | undefined,
) {
  return sensorId === undefined
    ? undefined
    : selectPlacesBySensor(state).get(sensorId);
}

import { createSelector } from "@reduxjs/toolkit";
import type { Place, PlaceId } from "@/types/place/place.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { labelPlaces, labelSensors } from "@/utils/place/distinctNames";
import { isSavedPlace } from "@/utils/place/savedPlaces";
import { listSites } from "@/utils/place/sites";
import { sortByName } from "@/utils/sensor/sensorLookup";
import { proposeSensorMatches } from "@/utils/sensor/sensorMatches";
import type { RootState } from "./appStore";
import { selectNearbySensors, selectStoredSensors } from "./selectors";
import { shareStructure } from "./shareStructure";

export const selectPlaces = (state: RootState) => state.places;

export const selectSites = createSelector(selectPlaces, listSites);

export const selectPlacesBySensor = createSelector(
  selectPlaces,
  (places) => new Map(places.map((place) => [place.sensorId, place])),
);

/** The names that logbook entries refer to. The result keeps its identity while downloads change only figures. */
export const selectLogbookNames = createSelector(
  [selectPlaces, selectStoredSensors],
  shareStructure((places: Place[], sensors: StoredSensor[]) => ({
    places: places.map(({ id, name, site, isStandby, sensorId }) => ({
      id,
      name,
      site,
      isStandby,
      sensorId,
    })),
    sensors: sensors.map(({ id, name, deviceId }) => ({ id, name, deviceId })),
  })),
);

/** Maps each place id to a name that no other place has. */
export const selectPlaceLabels = createSelector(
  selectLogbookNames,
  ({ places, sensors }) => labelPlaces(places, sensors),
);

/** Maps each stored sensor's id to a name that no other has. */
export const selectSensorLabels = createSelector(
  selectLogbookNames,
  ({ sensors }) =>
    new Map([...labelSensors(sensors)].map(([{ id }, label]) => [id, label])),
);

/** The places that Saved Data lists, in order of name. */
export const selectSavedPlaces = createSelector(
  selectPlaces,
  selectStoredSensors,
  shareStructure((places: Place[], sensors: StoredSensor[]) => {
    const sensorsById = new Map<number | null, StoredSensor>(
      sensors.map((sensor) => [sensor.id, sensor]),
    );
    return sortByName(
      places.filter((place) =>
        isSavedPlace(place, sensorsById.get(place.sensorId)),
      ),
    );
  }),
);

export const selectSavedSites = createSelector(selectSavedPlaces, listSites);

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

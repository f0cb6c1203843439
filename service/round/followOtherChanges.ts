import type { RadioContext } from "@/service/radioContext";
import type { StorageContext } from "@/service/storageContext";
import type { Place, PlaceId } from "@/types/place/place.types";
import type { Readout } from "@/types/round/round.types";
import { getCurrentTime } from "@/utils/time/timeSpan";
import type { RoundStore } from "./RoundStore";
import { completeVisit, findPresentReading, isReadoutOutdated } from "./visits";

/** Counts a download from Details toward today's round. `lastDownloadAt` cannot tell, since a restore raises it too. */
export function followManualDownloads(
  { placeRegistry, registry }: StorageContext,
  { connections, downloads, nearby }: RadioContext,
  store: RoundStore,
  onRead: (placeId: PlaceId) => void,
): void {
  function createReadout(deviceId: string): Readout {
    const advert = nearby.findSensor(deviceId);
    return {
      source: "log",
      readAt: getCurrentTime(),
      reading: advert ? findPresentReading(advert) : null,
    };
  }

  // Many sensors send no reading while they are connected, so the one before that stands, as in a round.
  let readoutAtConnect: Readout | null = null;
  connections.state.addListener(({ deviceId, status }) => {
    const isReconnect = downloads.getRunningSensorId() !== null;
    if (deviceId && status === "connecting" && !isReconnect)
      readoutAtConnect = createReadout(deviceId);
  });

  function selectReadout(deviceId: string): Readout {
    const present = createReadout(deviceId);
    if (present.reading || !readoutAtConnect?.reading) return present;
    return isReadoutOutdated(readoutAtConnect, present.readAt)
      ? present
      : readoutAtConnect;
  }

  let previousJobs = downloads.jobs.getValue();
  downloads.jobs.addListener((jobs) => {
    const sensor = registry.sensors
      .getValue()
      .find(
        ({ id }) => jobs[id] !== previousJobs[id] && jobs[id]?.state === "done",
      );
    previousJobs = jobs;
    if (!sensor || store.state.getValue().run?.activePlaceId) return;

    const place = placeRegistry.getPlaceOfSensor(sensor.id);
    const visit = store
      .getRound(place.site)
      .entries.find((entry) => entry.place.id === place.id)?.visit;
    if (!visit || visit.status === "read") return;
    store.updateVisits({
      [place.id]: completeVisit(
        visit,
        selectReadout(sensor.deviceId),
        jobs[sensor.id]?.outcome?.addedCount,
      ),
    });
    onRead(place.id);
  });
}

/** Moves an unsigned readout from one of `previousPlaces` to `place`, unless that has a readout. */
function moveReadout(
  store: RoundStore,
  previousPlaces: Place[],
  place: Place,
): void {
  const visit = previousPlaces
    .map((previousPlace) => store.findVisit(previousPlace))
    .find((candidate) => candidate?.readout && !candidate.signature);
  if (visit && !store.findVisit(place)?.readout)
    store.updateVisits({
      [place.id]: { ...visit, sensorId: place.sensorId, check: null },
    });
}

/** Drops the visit of a place that was forgotten or merged. An unsigned readout follows its sensor through a merge. */
export function followPlaceRemovals(
  { placeRegistry, registry }: StorageContext,
  store: RoundStore,
  onChanged: () => void,
): void {
  let previousSensors = registry.sensors.getValue();
  let previousPlaces = placeRegistry.places.getValue();

  function moveMergedReadouts(places: Place[]): void {
    const sensors = registry.sensors.getValue();
    const sensorIds = new Set(sensors.map(({ id }) => id));
    for (const source of previousSensors) {
      if (sensorIds.has(source.id)) continue;
      const target = sensors.find(({ keys }) => keys.includes(source.deviceId));
      if (!target) continue;
      moveReadout(
        store,
        previousPlaces.filter(
          ({ sensorId }) => sensorId === source.id || sensorId === target.id,
        ),
        placeRegistry.getPlaceOfSensor(target.id),
      );
    }
    previousSensors = sensors;
    previousPlaces = places;
  }

  placeRegistry.places.addListener((places) => {
    const previousState = store.state.getValue();
    moveMergedReadouts(places);
    const placeIds = new Set(places.map(({ id }) => id));
    const visits = Object.entries(store.state.getValue().visits);
    const remaining = visits.filter(([placeId]) => placeIds.has(placeId));
    if (remaining.length < visits.length)
      store.updateState({ visits: Object.fromEntries(remaining) });
    if (store.state.getValue() !== previousState) onChanged();
  });
}

/** A preset that was sent or declined in Details must not overwrite what the sensor is given later. */
export function followResolvedPresets(
  { placeRegistry, registry }: StorageContext,
  store: RoundStore,
  onResolved: () => void,
): void {
  placeRegistry.places.addListener((places) => {
    const { unsentPresetIds } = store.state.getValue();
    if (unsentPresetIds.length === 0) return;
    const unresolvedIds = places
      .filter((place) => place.hasUnreadLimits || place.conflictingSensorLimits)
      .map(({ sensorId }) => sensorId);
    const remaining = registry.sensors
      .getValue()
      .filter(({ id }) => unresolvedIds.includes(id))
      .map(({ deviceId }) => deviceId)
      .filter((deviceId) => unsentPresetIds.includes(deviceId));
    if (remaining.length === unsentPresetIds.length) return;
    store.updateState({ unsentPresetIds: remaining });
    onResolved();
  });
}

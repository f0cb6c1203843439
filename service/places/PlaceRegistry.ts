import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { readAllPlaceFigures } from "@/service/database/places/placeOverview.queries";
import {
  buildLogbookState,
  getPlaceState,
} from "@/service/logbook/logbookState";
import { readLogbookState } from "@/service/logbook/logbookStore";
import {
  getLatestPlaceId,
  getSensorPlacements,
} from "@/service/logbook/placements";
import type { CommitListener } from "@/service/sensors/SensorRegistry";
import type { Place, PlaceFigures, PlaceId } from "@/types/place/place.types";
import type { Database, SqlConnection } from "@/types/platform/database.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { AppError } from "@/utils/async/appError";
import { createObservable } from "@/utils/async/observable";
import { getOwnPlaceId, parseOwnPlaceId } from "@/utils/place/placeId";
import { sortByName } from "@/utils/sensor/sensorLookup";
import { describePlace } from "./describePlace";
import { EMPTY_FIGURES } from "./placeFigures";
import { listQueues } from "./placeQueues";
import { updatePlaces, type PlaceUpdate } from "./updatePlaces";

/** An in-memory view of every place. It also works off stale excursions in the background. */
export class PlaceRegistry {
  readonly places = createObservable<Place[]>([]);
  /** Emits the places whose records, entries or excursions have changed. */
  readonly changes = createObservable<PlaceId[]>([]);
  /** Like `changes`, without the places that another place's entry may merely relabel. */
  readonly dataChanges = createObservable<PlaceId[]>([]);
  readonly refreshErrors = createObservable<unknown>(null);
  private readonly placesById = new Map<PlaceId, Place>();
  private figures = new Map<PlaceId, PlaceFigures>();
  private logbook = buildLogbookState([]);
  private sensors: ReadonlyMap<number, StoredSensor> = new Map();
  private failedQueues: string[] = [];
  private isRefreshing = false;

  constructor(private readonly database: Database) {}

  async loadPlaces(sensors: StoredSensor[]): Promise<void> {
    this.sensors = new Map(sensors.map((sensor) => [sensor.id, sensor]));
    const logbook = await this.database.runRead(readLogbookState);
    const figures = await this.database.runRead(readAllPlaceFigures);
    this.publishUpdate({ logbook, figures, changedIds: [] });
  }

  getPlace(placeId: PlaceId): Place {
    const place = this.placesById.get(placeId);
    if (!place)
      throw new AppError("unexpected", `No place has placeId=${placeId}`);
    return place;
  }

  /** Returns the places in order of name. */
  getPlaces(placeIds: PlaceId[]): Place[] {
    return sortByName(placeIds.map((placeId) => this.getPlace(placeId)));
  }

  getPlaceOfSensor(sensorId: number): Place {
    return this.getPlace(getLatestPlaceId(this.logbook, sensorId));
  }

  /** Runs at the end of every transaction of the sensor registry. */
  async prepareCommit(sql: SqlConnection): Promise<CommitListener> {
    const update = await updatePlaces(sql);
    return (sensors, { sensorIds, historyIds }) => {
      this.sensors = sensors;
      this.publishUpdate(update, sensorIds);
      // The certainty of a sensor's times can change while none of its records does.
      if (update || historyIds.length === 0) return;
      const placeIds = this.listPlacesOfSensors(historyIds);
      this.changes.setValue(placeIds);
      this.dataChanges.setValue(placeIds);
    };
  }

  /** Resolves when the place's excursions are up to date. */
  async finishRefresh(placeId: PlaceId): Promise<void> {
    while (this.getFigures(placeId).refreshProgress !== null) {
      this.publishUpdate(
        await this.database.runTransaction(
          (sql) =>
            updatePlaces(sql, new Map([[placeId, this.getFigures(placeId)]])),
          { isDurable: false },
        ),
      );
    }
  }

  /** A place has no excursion count while a job that would change its records has failed. */
  setFailedQueues(queues: string[]): void {
    this.failedQueues = queues;
    this.publishPlaces([...this.placesById.keys()]);
  }

  private getPublishedFigures(placeId: PlaceId): PlaceFigures {
    const figures = this.getFigures(placeId);
    const hasFailedJob = this.failedQueues.some((queue) =>
      listQueues(getPlaceState(this.logbook, placeId)).includes(queue),
    );
    return hasFailedJob ? { ...figures, unnotedExcursionCount: null } : figures;
  }

  private getFigures(placeId: PlaceId): PlaceFigures {
    return this.figures.get(placeId) ?? EMPTY_FIGURES;
  }

  /** Takes one place at a time, so that other writes wait for one window at most. A failure is retried at the next change. */
  private async refreshStalePlaces(): Promise<void> {
    const findStaleId = () =>
      [...this.figures.keys()].find(
        (placeId) => this.getFigures(placeId).refreshProgress !== null,
      );
    this.isRefreshing = true;
    try {
      for (let placeId = findStaleId(); placeId; placeId = findStaleId())
        await this.finishRefresh(placeId);
    } catch (error) {
      this.refreshErrors.setValue(error);
    }
    this.isRefreshing = false;
  }

  private listPlacesOfSensors(sensorIds: number[]): PlaceId[] {
    return sensorIds.flatMap((sensorId) => [
      getOwnPlaceId(sensorId),
      ...getSensorPlacements(this.logbook, sensorId).map(
        ({ placeId }) => placeId,
      ),
    ]);
  }

  private publishUpdate(
    update: PlaceUpdate | null,
    changedSensorIds: number[] = [],
  ): void {
    if (!update)
      return this.publishPlaces(this.listPlacesOfSensors(changedSensorIds));
    const hasNewEntries = update.logbook !== this.logbook;
    this.logbook = update.logbook;
    for (const [placeId, figures] of update.figures)
      this.figures.set(placeId, figures);

    // One entry can concern any place, through a move or a sensor's calibration.
    const placeIds = hasNewEntries
      ? [
          ...this.listPlacesOfSensors([...this.sensors.keys()]),
          ...this.logbook.places.keys(),
          ...this.figures.keys(),
          ...this.placesById.keys(),
        ]
      : [
          ...this.listPlacesOfSensors(changedSensorIds),
          ...update.figures.keys(),
        ];
    this.publishPlaces(placeIds);
    const changedIds = hasNewEntries
      ? [...this.placesById.keys()]
      : update.changedIds;
    if (changedIds.length > 0) this.changes.setValue(changedIds);
    this.dataChanges.setValue(update.changedIds);
    if (!this.isRefreshing) void this.refreshStalePlaces();
  }

  /** A standby place lapses when the move that led to it is withdrawn, unless something was written about it. */
  private isLapsedStandby(placeId: PlaceId): boolean {
    return (
      (parseOwnPlaceId(placeId)?.index ?? 0) > 0 &&
      !this.logbook.places.has(placeId) &&
      !this.getFigures(placeId).hasOnlyEntries
    );
  }

  private publishPlaces(placeIds: PlaceId[]): void {
    let hasChanges = false;
    for (const placeId of new Set(placeIds)) {
      const previous = this.placesById.get(placeId);
      const place = copyWithStructuralSharing(
        previous,
        this.isLapsedStandby(placeId)
          ? undefined
          : describePlace(
              this.logbook,
              this.sensors,
              placeId,
              this.getPublishedFigures(placeId),
            ),
      );
      hasChanges ||= place !== previous;
      if (place) this.placesById.set(placeId, place);
      else this.placesById.delete(placeId);
    }
    if (hasChanges) this.places.setValue([...this.placesById.values()]);
  }
}

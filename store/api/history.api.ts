import type { Dispatch } from "@reduxjs/toolkit";
import type { Facade } from "@/service/facade";
import type { SetAsideRecord } from "@/types/history/evidence.types";
import type { HistoryRecord, TimeSpan } from "@/types/history/record.types";
import type { SpanConditions } from "@/types/history/statistics.types";
import type { PlaceId } from "@/types/place/place.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { baseApi } from "./base.api";

export interface SpanQuery {
  placeId: PlaceId;
  span: TimeSpan;
}

function buildPlaceTag(placeId: PlaceId) {
  return { type: "Place", id: placeId } as const;
}

export function providePlaceTag(
  _result: unknown,
  _error: unknown,
  { placeId }: { placeId: PlaceId },
) {
  return [buildPlaceTag(placeId)];
}

export function providePlaceTags(
  _result: unknown,
  _error: unknown,
  { placeIds }: { placeIds: PlaceId[] },
) {
  return placeIds.map(buildPlaceTag);
}

function buildHistoryTag(sensorId: number) {
  return { type: "History", id: sensorId } as const;
}

function provideSensorTag(
  _result: unknown,
  _error: unknown,
  { sensorId }: { sensorId: number },
) {
  return [buildHistoryTag(sensorId)];
}

/** Runs the queries of a sensor or a place again whenever its history changes. */
export function subscribeToHistoryChanges(
  facade: Facade,
  dispatch: Dispatch,
): void {
  facade.places.changes.addListener((placeIds) =>
    dispatch(baseApi.util.invalidateTags(placeIds.map(buildPlaceTag))),
  );
  facade.sensors.historyChanges.addListener((sensorId) =>
    dispatch(baseApi.util.invalidateTags([buildHistoryTag(sensorId)])),
  );
}

export const historyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    readRecord: build.query<
      { record: HistoryRecord | null; conditions: SpanConditions },
      { placeId: PlaceId; time: UnixSeconds }
    >({
      query:
        ({ placeId, time }) =>
        ({ history }) =>
          history.readRecord(placeId, time),
      providesTags: providePlaceTag,
    }),
    readSetAsideRecords: build.query<
      SetAsideRecord[],
      { sensorId: number; maxCount: number }
    >({
      query:
        ({ sensorId, maxCount }) =>
        (facade) =>
          facade.history.readSetAsideRecords(sensorId, maxCount),
      providesTags: provideSensorTag,
    }),
  }),
});

import type { Dispatch } from "@reduxjs/toolkit";
import type { Facade } from "@/service/facade";
import type { SetAsideRecord } from "@/types/history/evidence.types";
import type {
  Excursion,
  ExcursionFilter,
} from "@/types/history/excursion.types";
import type { HistoryRecord, TimeSpan } from "@/types/history/record.types";
import type {
  DayStatistics,
  HistoryView,
} from "@/types/history/statistics.types";
import type { PlaceId } from "@/types/place/place.types";
import { baseApi } from "./base.api";

interface SpanQuery {
  placeId: PlaceId;
  span: TimeSpan;
}

export function buildPlaceTag(placeId: PlaceId) {
  return { type: "Place", id: placeId } as const;
}

function providePlaceTag(
  _result: unknown,
  _error: unknown,
  { placeId }: { placeId: PlaceId },
) {
  return [buildPlaceTag(placeId)];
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
    readView: build.query<HistoryView, SpanQuery & { columnCount: number }>({
      query:
        ({ placeId, span, columnCount }) =>
        (facade) =>
          facade.history.readView(placeId, span, columnCount),
      providesTags: providePlaceTag,
    }),
    readDays: build.query<DayStatistics[], SpanQuery>({
      query:
        ({ placeId, span }) =>
        (facade) =>
          facade.history.readDays(placeId, span),
      providesTags: providePlaceTag,
    }),
    readNearestRecord: build.query<
      HistoryRecord | null,
      SpanQuery & { time: number }
    >({
      query:
        ({ placeId, span, time }) =>
        (facade) =>
          facade.history.readNearestRecord(placeId, span, time),
      providesTags: providePlaceTag,
    }),
    readExcursions: build.query<Excursion[], SpanQuery & ExcursionFilter>({
      query:
        ({ placeId, span, ...filter }) =>
        (facade) =>
          facade.history.readExcursions(placeId, span, filter),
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

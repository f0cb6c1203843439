import type { Dispatch } from "@reduxjs/toolkit";
import type { Facade } from "@/service/facade";
import type { SetAsideRecord } from "@/types/history/evidence.types";
import type { AnnotatedExcursion } from "@/types/history/excursion.types";
import type { HistoryRecord, TimeSpan } from "@/types/history/record.types";
import type {
  DayStatistics,
  HistoryView,
} from "@/types/history/statistics.types";
import { baseApi } from "./base.api";

interface SpanQuery {
  sensorId: number;
  span: TimeSpan;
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

/** Runs a sensor's queries again whenever its history changes. */
export function subscribeToHistoryChanges(
  facade: Facade,
  dispatch: Dispatch,
): void {
  facade.sensors.historyChanges.addListener((sensorId) =>
    dispatch(baseApi.util.invalidateTags([buildHistoryTag(sensorId)])),
  );
}

export const historyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    readView: build.query<HistoryView, SpanQuery & { columnCount: number }>({
      query:
        ({ sensorId, span, columnCount }) =>
        (facade) =>
          facade.history.readView(sensorId, span, columnCount),
      providesTags: provideSensorTag,
    }),
    readDays: build.query<DayStatistics[], SpanQuery>({
      query:
        ({ sensorId, span }) =>
        (facade) =>
          facade.history.readDays(sensorId, span),
      providesTags: provideSensorTag,
    }),
    readNearestRecord: build.query<
      HistoryRecord | null,
      SpanQuery & { time: number }
    >({
      query:
        ({ sensorId, span, time }) =>
        (facade) =>
          facade.history.readNearestRecord(sensorId, span, time),
      providesTags: provideSensorTag,
    }),
    readExcursions: build.query<
      AnnotatedExcursion[],
      SpanQuery & { maxCount: number }
    >({
      query:
        ({ sensorId, span, maxCount }) =>
        (facade) =>
          facade.history.readExcursions(sensorId, span, maxCount),
      providesTags: provideSensorTag,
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
    countRecords: build.query<number, { sensorIds: number[]; span: TimeSpan }>({
      query:
        ({ sensorIds, span }) =>
        (facade) =>
          facade.csv.countRecords(sensorIds, span),
      providesTags: (_result, _error, { sensorIds }) =>
        sensorIds.map(buildHistoryTag),
    }),
  }),
});

import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import type { AppCore } from "@/service/appCore";
import type { ErrorInfo } from "@/types/common/error.types";
import type { AnnotatedExcursion } from "@/types/history/excursion.types";
import type {
  ExcludedRecord,
  HistoryRecord,
  TimeSpan,
} from "@/types/history/record.types";
import type {
  DayStatistics,
  HistoryView,
} from "@/types/history/statistics.types";
import { getErrorInfo } from "@/utils/async/appError";

interface SpanQuery {
  sensorId: number;
  span: TimeSpan;
}

const runCoreQuery: BaseQueryFn<
  (core: AppCore) => Promise<unknown>,
  unknown,
  ErrorInfo
> = async (readData, { extra }) => {
  try {
    return { data: await readData(extra as AppCore) };
  } catch (error) {
    return { error: getErrorInfo(error) };
  }
};

export function buildHistoryTag(sensorId: number) {
  return { type: "History", id: sensorId } as const;
}

function provideSensorTag(
  _result: unknown,
  _error: unknown,
  { sensorId }: { sensorId: number },
) {
  return [buildHistoryTag(sensorId)];
}

/** Cached database reads. A sensor's queries run again whenever its history changes. */
export const historyApi = createApi({
  reducerPath: "history",
  baseQuery: runCoreQuery,
  tagTypes: ["History"],
  keepUnusedDataFor: 2,
  endpoints: (build) => ({
    readView: build.query<HistoryView, SpanQuery & { columnCount: number }>({
      query:
        ({ sensorId, span, columnCount }) =>
        (core) =>
          core.history.readView(sensorId, span, columnCount),
      providesTags: provideSensorTag,
    }),
    readDays: build.query<DayStatistics[], SpanQuery>({
      query:
        ({ sensorId, span }) =>
        (core) =>
          core.history.readDays(sensorId, span),
      providesTags: provideSensorTag,
    }),
    readNearestRecord: build.query<
      HistoryRecord | null,
      SpanQuery & { time: number }
    >({
      query:
        ({ sensorId, span, time }) =>
        (core) =>
          core.history.readNearestRecord(sensorId, span, time),
      providesTags: provideSensorTag,
    }),
    readExcursions: build.query<
      AnnotatedExcursion[],
      SpanQuery & { maxCount: number }
    >({
      query:
        ({ sensorId, span, maxCount }) =>
        (core) =>
          core.history.readExcursions(sensorId, span, maxCount),
      providesTags: provideSensorTag,
    }),
    readExcludedRecords: build.query<
      ExcludedRecord[],
      { sensorId: number; maxCount: number }
    >({
      query:
        ({ sensorId, maxCount }) =>
        (core) =>
          core.history.readExcludedRecords(sensorId, maxCount),
      providesTags: provideSensorTag,
    }),
    countRecords: build.query<number, { sensorIds: number[]; span: TimeSpan }>({
      query:
        ({ sensorIds, span }) =>
        (core) =>
          core.csv.countRecords(sensorIds, span),
      providesTags: (_result, _error, { sensorIds }) =>
        sensorIds.map(buildHistoryTag),
    }),
  }),
});

import type { SpanFindings } from "@/types/history/chart.types";
import type {
  Excursion,
  ExcursionFilter,
  ExcursionTotals,
} from "@/types/history/excursion.types";
import type { HistoryRecord, TimeSpan } from "@/types/history/record.types";
import type {
  DayStatistics,
  HistoryView,
} from "@/types/history/statistics.types";
import type { PlaceId } from "@/types/place/place.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { baseApi } from "./base.api";
import {
  providePlaceTag,
  providePlaceTags,
  type SpanQuery,
} from "./history.api";

const PREVIEW_EXCURSION_COUNT = 3;

interface ChartQuery {
  placeIds: PlaceId[];
  span: TimeSpan;
}

interface FindingsQuery extends SpanQuery {
  daySpan?: TimeSpan;
  /** Only part of the cache key: the verdict depends on it, and a clock change invalidates no tag. */
  hasFutureChange: boolean;
}

export const chartApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    readViews: build.query<HistoryView[], ChartQuery & { columnCount: number }>(
      {
        query:
          ({ placeIds, span, columnCount }) =>
          ({ history }) =>
            Promise.all(
              placeIds.map((id) => history.readView(id, span, columnCount)),
            ),
        providesTags: providePlaceTags,
      },
    ),
    readNearestRecords: build.query<
      { time: UnixSeconds; records: (HistoryRecord | null)[] },
      ChartQuery & { time: UnixSeconds }
    >({
      query:
        ({ placeIds, span, time }) =>
        async ({ history }) => ({
          time,
          records: await Promise.all(
            placeIds.map((id) => history.readNearestRecord(id, span, time)),
          ),
        }),
      providesTags: providePlaceTags,
    }),
    // One query, so that the cards under the chart render in one commit.
    readFindings: build.query<SpanFindings, FindingsQuery>({
      // A cached result would render its cards with the chart, and so delay it.
      keepUnusedDataFor: 0,
      query:
        ({ placeId, span, daySpan }) =>
        async ({ history }): Promise<SpanFindings> => ({
          verdict: await history.readVerdict(placeId, span),
          longestExcursions: await history.readExcursions(placeId, span, {
            order: "longest",
            maxCount: PREVIEW_EXCURSION_COUNT,
          }),
          newestDays: daySpan ? await history.readDays(placeId, daySpan) : [],
        }),
      providesTags: providePlaceTag,
    }),
    readDays: build.query<DayStatistics[], SpanQuery>({
      query:
        ({ placeId, span }) =>
        ({ history }) =>
          history.readDays(placeId, span),
      providesTags: providePlaceTag,
    }),
    readExcursionList: build.query<
      { excursions: Excursion[]; totals?: ExcursionTotals },
      SpanQuery & ExcursionFilter & { includesTotals?: boolean }
    >({
      query:
        ({ placeId, span, includesTotals, ...filter }) =>
        async ({ history }) => ({
          excursions: await history.readExcursions(placeId, span, filter),
          totals: includesTotals
            ? await history.readExcursionTotals(placeId, span)
            : undefined,
        }),
      providesTags: providePlaceTag,
    }),
  }),
});

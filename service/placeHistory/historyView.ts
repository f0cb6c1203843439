import { least } from "d3-array";
import {
  readExcursionBands,
  readExcursionTotals,
} from "@/service/database/places/excursion.queries";
import { readStaleSpans } from "@/service/database/places/placeOverview.queries";
import { readAdjacentRecords } from "@/service/database/records/record.queries";
import { mergeBuckets } from "@/service/statistics/aggregation";
import type { HistoryRecord, TimeSpan } from "@/types/history/record.types";
import type {
  HistoryView,
  SpanConditions,
} from "@/types/history/statistics.types";
import type { PlaceHistory } from "@/types/place/source.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { clampValue } from "@/utils/number/rounding";
import { getRecordMidpoint } from "@/utils/time/recordSpan";
import { clipSpans } from "@/utils/time/spanSet";
import { containsTime } from "@/utils/time/timeSpan";
import { readUncertainSpans } from "./placeEvidence";
import { listSources } from "./placeSources";
import { readCoverage, readSpanFigures } from "./placeStatistics";
import { isUnverifiedSource } from "./unverifiedSource";

export async function readSpanConditions(
  sql: SqlConnection,
  { state }: PlaceHistory,
  span: TimeSpan,
): Promise<SpanConditions> {
  return {
    limitPeriods: clipSpans(state.limitPeriods, span),
    notInUseSpans: clipSpans(state.notInUseSpans, span),
    uncertainSpans: await readUncertainSpans(sql, state, span),
  };
}

/** Reads the figures of a span for the chart and the report. The cost does not grow with the record count. */
export async function readHistoryView(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  columnCount: number,
): Promise<HistoryView> {
  const { state, sources } = place;
  const columnSeconds = Math.ceil((span.to + 1 - span.from) / columnCount);
  const { buckets, spotBuckets, total, isSpotData, statistics } =
    await readSpanFigures(sql, place, span, columnSeconds);
  const isStale = (await readStaleSpans(sql, state.id)).length > 0;
  const excursionTotals = isStale
    ? null
    : await readExcursionTotals(sql, state.id, span);
  return {
    span,
    isSpotData,
    hasUnverifiedFile: clipSpans(sources, span).some((source) =>
      isUnverifiedSource(state, source),
    ),
    columns: mergeBuckets(buckets, columnSeconds),
    spotColumns: mergeBuckets(spotBuckets, columnSeconds),
    statistics,
    coverage: total
      ? await readCoverage(sql, place, span, total, buckets[buckets.length - 1])
      : null,
    ...(await readSpanConditions(sql, place, span)),
    excursionBands: excursionTotals?.excursionCount
      ? await readExcursionBands(sql, state.id, span, columnSeconds)
      : [],
    excursionTotals,
  };
}

/** Returns the place's record in the span that is closest to `time`, or the later of two. */
export async function readNearestRecord(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  time: UnixSeconds,
): Promise<HistoryRecord | null> {
  const candidates: HistoryRecord[] = [];
  for (const source of listSources(place, span)) {
    if (!source.history.span) continue;
    const from = clampValue(time, source.from, source.to);
    const { previous, next } = await readAdjacentRecords(
      sql,
      source.history.sensorId,
      { from, to: from - 1 },
    );
    for (const record of [previous, next])
      if (record && containsTime(source, record.timestamp))
        candidates.unshift(
          source.kind === "file" ? { ...record, isImported: true } : record,
        );
  }
  // The cursor snaps to a timestamp, which for a range can be nearer to another record than to its own midpoint.
  return (
    candidates.find(({ timestamp }) => timestamp === time) ??
    least(candidates, (record) => Math.abs(getRecordMidpoint(record) - time)) ??
    null
  );
}

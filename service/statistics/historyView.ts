import { sum } from "d3-array";
import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { readExcursionBands } from "@/service/database/excursion.queries";
import { readAdjacentRecords } from "@/service/database/record.queries";
import { readLimitPeriods } from "@/service/limits/limitTimeline";
import type {
  HistoryInfo,
  HistoryRecord,
  TimeSpan,
} from "@/types/history/record.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { mergeBuckets } from "./aggregation";
import { readBuckets, type Resolution } from "./bucketReader";
import { computeCoverage, computeStatistics, computeTotal } from "./statistics";

/** A summary size is used once the span holds this many of them: about 2 points each on a phone. */
const MIN_SUMMARY_COUNT = 150;
/** A shorter span also uses hours when it would otherwise load more records than this. */
const MAX_RECORD_COUNT = 10_000;

function chooseResolution(
  spanSeconds: number,
  columnSeconds: number,
  history: HistoryInfo,
): Resolution {
  const summarySeconds = [DAY_SECONDS, HOUR_SECONDS].filter(
    (seconds) => spanSeconds / seconds >= MIN_SUMMARY_COUNT,
  );
  const estimatedRecordCount = Math.min(
    history.recordCount,
    spanSeconds / history.medianStepSeconds,
  );
  if (summarySeconds.length === 0 && estimatedRecordCount > MAX_RECORD_COUNT)
    summarySeconds.push(HOUR_SECONDS);
  return { summarySeconds, recordBucketSeconds: columnSeconds };
}

/** Reads the figures of a span for the chart and the report. The cost does not grow with the record count. */
export async function readHistoryView(
  sql: SqlConnection,
  history: HistoryInfo,
  span: TimeSpan,
  columnCount: number,
): Promise<HistoryView> {
  const spanSeconds = span.to + 1 - span.from;
  const columnSeconds = Math.ceil(spanSeconds / columnCount);
  const buckets = await readBuckets(
    sql,
    history,
    span,
    chooseResolution(spanSeconds, columnSeconds, history),
  );
  const columns = mergeBuckets(buckets, columnSeconds, history);
  const total = computeTotal(columns, history);
  const bands =
    history.excursionCount > 0
      ? await readExcursionBands(sql, history.sensorId, span, columnSeconds)
      : [];
  return {
    span,
    isSpotData: history.isSpotData,
    gapThresholdSeconds: history.gapThresholdSeconds,
    columns,
    statistics: computeStatistics(total, history),
    coverage: await computeCoverage(sql, history, span, total),
    limitPeriods: await readLimitPeriods(sql, history.sensorId, span),
    excursionBands: bands,
    excursionCount: sum(bands, (band) => band.excursionCount),
    unnotedExcursionCount: sum(bands, (band) => band.unnotedExcursionCount),
  };
}

/** Returns the stored record of the span that is closest to `time`. */
export async function readNearestRecord(
  sql: SqlConnection,
  sensorId: number,
  span: TimeSpan,
  time: UnixSeconds,
): Promise<HistoryRecord | null> {
  const { previous, next } = await readAdjacentRecords(sql, sensorId, {
    from: time,
    to: time - 1,
  });
  const earlier = previous && previous.timestamp >= span.from ? previous : null;
  const later = next && next.timestamp <= span.to ? next : null;
  if (!earlier || !later) return earlier ?? later;
  return time - earlier.timestamp < later.timestamp - time ? earlier : later;
}

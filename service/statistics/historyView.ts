import { sum } from "d3-array";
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
import { readColumns } from "./columnReader";
import { computeCoverage, computeStatistics, computeTotal } from "./statistics";

/** Reads the figures of a span for the chart and the report. The cost does not grow with the record count. */
export async function readHistoryView(
  sql: SqlConnection,
  history: HistoryInfo,
  span: TimeSpan,
  columnCount: number,
): Promise<HistoryView> {
  const spanSeconds = span.to + 1 - span.from;
  const columnSeconds = Math.ceil(spanSeconds / columnCount);
  const columns = await readColumns(sql, history, span, columnSeconds);
  const total = computeTotal(columns);
  const bands =
    history.excursionCount > 0
      ? await readExcursionBands(sql, history.sensorId, span, columnSeconds)
      : [];
  return {
    span,
    isSpotData: history.isSpotData,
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

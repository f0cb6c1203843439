import { ALL_TIME } from "@/constants/time";
import { readAdjacentRecords } from "@/service/database/record.queries";
import type { HistoryInfo, TimeSpan } from "@/types/history/record.types";
import type {
  Bucket,
  DayStatistics,
  QuantityStatistics,
  Statistics,
} from "@/types/history/statistics.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { Quantity, UnixSeconds } from "@/types/sensor/measurement.types";
import { computeMeanKineticTemperature } from "@/utils/number/thermodynamics";
import { splitIntoLocalDays } from "@/utils/time/timeSpan";
import { getReadingDuration, mergeBuckets } from "./aggregation";
import { COARSEST_RESOLUTION, readBuckets } from "./bucketReader";

/** Merges all buckets into one. Returns undefined for none. */
export function computeTotal(
  buckets: Bucket[],
  history: HistoryInfo,
): Bucket | undefined {
  return mergeBuckets(buckets, ALL_TIME.to, history).at(0);
}

function computeQuantityStatistics(
  total: Bucket | undefined,
  quantity: Quantity,
): QuantityStatistics | null {
  if (!total || total[quantity].count === 0) return null;
  const { count, min, minAt, max, maxAt, weightSeconds, weightedSum } =
    total[quantity];
  return {
    min,
    minAt,
    max,
    maxAt,
    mean: weightedSum / weightSeconds,
    missingCount: total.recordCount - count,
  };
}

export function computeStatistics(
  total: Bucket | undefined,
  history: HistoryInfo,
): Statistics {
  const hasKineticMean =
    total && total.temperature.count > 0 && !history.isSpotData;
  return {
    recordCount: total?.recordCount ?? 0,
    temperature: computeQuantityStatistics(total, "temperature"),
    humidity: computeQuantityStatistics(total, "humidity"),
    meanKineticTemperature: hasKineticMean
      ? computeMeanKineticTemperature(
          total.kineticSum / total.temperature.weightSeconds,
        )
      : null,
  };
}

/** Returns for how many seconds from `time` the last reading before `time` is still valid. */
async function readRemainingDuration(
  sql: SqlConnection,
  history: HistoryInfo,
  quantity: Quantity,
  time: UnixSeconds,
): Promise<number> {
  if (!history.span || time <= history.span.from) return 0;
  const { previous, next } = await readAdjacentRecords(sql, history.sensorId, {
    from: time,
    to: time - 1,
  });
  if (!previous || previous[quantity] === null) return 0;
  return Math.max(
    0,
    previous.timestamp +
      getReadingDuration(previous.timestamp, next?.timestamp ?? null, history) -
      time,
  );
}

/** Returns the fraction of the span with a known temperature, or humidity when there is no temperature. */
export async function computeCoverage(
  sql: SqlConnection,
  history: HistoryInfo,
  span: TimeSpan,
  total: Bucket | undefined,
): Promise<number | null> {
  if (!total || history.isSpotData) return null;
  const quantity = total.temperature.count > 0 ? "temperature" : "humidity";
  const leadingSeconds = await readRemainingDuration(
    sql,
    history,
    quantity,
    span.from,
  );
  const excessSeconds = await readRemainingDuration(
    sql,
    history,
    quantity,
    span.to + 1,
  );
  return (
    (leadingSeconds + total[quantity].weightSeconds - excessSeconds) /
    (span.to + 1 - span.from)
  );
}

/** Returns the statistics of each local day of the span, including days without records. */
export async function readDayStatistics(
  sql: SqlConnection,
  history: HistoryInfo,
  span: TimeSpan,
): Promise<DayStatistics[]> {
  const days: DayStatistics[] = [];
  for (const daySpan of splitIntoLocalDays(span)) {
    const total = computeTotal(
      await readBuckets(sql, history, daySpan, COARSEST_RESOLUTION),
      history,
    );
    days.push({ ...computeStatistics(total, history), span: daySpan });
  }
  return days;
}

import { ALL_TIME } from "@/constants/time";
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
import { mergeBuckets } from "./aggregation";
import {
  COARSEST_RESOLUTION,
  readBucketBefore,
  readBuckets,
} from "./bucketReader";

/** Merges all buckets into one. Returns undefined for none. */
export function computeTotal(buckets: Bucket[]): Bucket | undefined {
  return mergeBuckets(buckets, ALL_TIME.to).at(0);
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
    mean: total.rangeCount === 0 ? weightedSum / weightSeconds : null,
    missingCount: total.recordCount - count,
  };
}

export function computeStatistics(
  total: Bucket | undefined,
  { isSpotData }: Pick<HistoryInfo, "isSpotData">,
): Statistics {
  const hasKineticMean =
    total &&
    total.temperature.count > 0 &&
    total.rangeCount === 0 &&
    !isSpotData;
  return {
    recordCount: total?.recordCount ?? 0,
    rangeCount: total?.rangeCount ?? 0,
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
  const previous = await readBucketBefore(sql, history, time);
  return previous?.[quantity].count ? Math.max(0, previous.endAt - time) : 0;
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
    );
    days.push({ ...computeStatistics(total, history), span: daySpan });
  }
  return days;
}

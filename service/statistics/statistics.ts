import { ALL_TIME } from "@/constants/time";
import type { HistoryInfo } from "@/types/history/record.types";
import type {
  Bucket,
  QuantityStatistics,
  Statistics,
} from "@/types/history/statistics.types";
import type { Quantity } from "@/types/sensor/measurement.types";
import { computeMeanKineticTemperature } from "@/utils/number/thermodynamics";
import { mergeBuckets } from "./aggregation";

/** Merges all buckets into one. Returns undefined for none. */
export function computeTotal(buckets: Bucket[]): Bucket | undefined {
  return mergeBuckets(buckets, ALL_TIME.to).at(0);
}

function computeQuantityStatistics(
  total: Bucket | undefined,
  quantity: Quantity,
): QuantityStatistics | null {
  if (!total || total[quantity].count === 0) return null;
  const { min, minAt, max, maxAt, weightSeconds, weightedSum } =
    total[quantity];
  return {
    min,
    minAt,
    max,
    maxAt,
    mean: total.rangeCount === 0 ? weightedSum / weightSeconds : null,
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

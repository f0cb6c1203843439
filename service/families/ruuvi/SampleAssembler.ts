import type { SensorRecord } from "@/types/history/record.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { computePercentile, computeSteps } from "@/utils/number/percentile";
import type { LogValue } from "./protocol";

const DEFAULT_LOGGING_PERIOD_SECONDS = 300;

function isComplete(sample: SensorRecord): boolean {
  return sample.temperature !== null && sample.humidity !== null;
}

/** Joins the per-quantity messages of one log response into records. */
export class SampleAssembler {
  /** The number of distinct temperature and humidity values received. */
  valueCount = 0;
  private readonly samples = new Map<UnixSeconds, SensorRecord>();

  /** Returns the record when `message` completes it. */
  addValue({ quantity, timestamp, value }: LogValue): SensorRecord | null {
    if (quantity === "pressure") return null;
    const sample = this.samples.get(timestamp) ?? {
      timestamp,
      temperature: null,
      humidity: null,
      batteryPercent: null,
    };
    if (sample[quantity] !== null) return null;
    sample[quantity] = value;
    this.samples.set(timestamp, sample);
    this.valueCount++;
    return isComplete(sample) ? sample : null;
  }

  getIncompleteRecords(): SensorRecord[] {
    return [...this.samples.values()].filter((sample) => !isComplete(sample));
  }

  /**
   * Returns the start time for the next download, or undefined when no sample arrived.
   * It is three periods early, because the tag can skip the first sample of a response.
   */
  getResumeTime(currentTime: UnixSeconds): UnixSeconds | undefined {
    const timestamps = [...this.samples.keys()]
      .filter((time) => time <= currentTime)
      .sort((first, second) => first - second);
    const newestTimestamp = timestamps.at(-1);
    if (newestTimestamp === undefined) return undefined;
    const periodSeconds =
      computePercentile(computeSteps(timestamps), 0.5) ??
      DEFAULT_LOGGING_PERIOD_SECONDS;
    return Math.max(
      0,
      newestTimestamp -
        3 * Math.max(periodSeconds, DEFAULT_LOGGING_PERIOD_SECONDS),
    );
  }
}

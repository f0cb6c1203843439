import { bisectLeft } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import type { TimeSpan } from "@/types/history/record.types";
import type { Hundredths, UnixSeconds } from "@/types/sensor/measurement.types";
import { containsTime, floorTime } from "@/utils/time/timeSpan";

/** About 100,000 readings of one channel, at 6 bytes each. */
const RECENT_BATCH_COUNT = 20;

interface PackedReadings {
  timestamps: Uint32Array;
  temperatures: Int16Array;
}

/** Holds what a channel's batches cover of each day. To keep memory flat, only recent ones keep their readings. */
export class ReleasedBatches {
  private readonly spansByDay = new Map<number, TimeSpan[]>();
  private readonly recentBatches: PackedReadings[] = [];
  private lastTime = -Infinity;

  /** `timestamps` must be ascending. */
  addBatch(timestamps: UnixSeconds[], temperatures: Hundredths[]): void {
    for (let start = 0, end = 0; start < timestamps.length; start = end) {
      const day = floorTime(timestamps[start], DAY_SECONDS);
      end = bisectLeft(timestamps, day + DAY_SECONDS, start);
      const span = { from: timestamps[start], to: timestamps[end - 1] };
      this.spansByDay.set(day, [...(this.spansByDay.get(day) ?? []), span]);
      this.lastTime = Math.max(this.lastTime, span.to);
    }
    if (this.recentBatches.length === RECENT_BATCH_COUNT)
      this.recentBatches.shift();
    this.recentBatches.push({
      timestamps: new Uint32Array(timestamps),
      temperatures: new Int16Array(temperatures),
    });
  }

  coversTime(time: UnixSeconds): boolean {
    // Saves the lookup for each row of a file that starts with its oldest.
    if (time > this.lastTime) return false;
    const spans = this.spansByDay.get(floorTime(time, DAY_SECONDS));
    return spans?.some((span) => containsTime(span, time)) ?? false;
  }

  findRecentTemperature(time: UnixSeconds): Hundredths | undefined {
    for (const { timestamps, temperatures } of this.recentBatches) {
      const index = bisectLeft(timestamps, time);
      if (timestamps[index] === time) return temperatures[index];
    }
    return undefined;
  }
}

import { bisectLeft, sort } from "d3-array";
import type { LogBatch, SeriesPoint } from "@/types/import/logFile.types";
import { floorTime } from "@/utils/time/timeSpan";

const MAX_SERIES_POINTS = 240;

function mergePoint(target: SeriesPoint, point: SeriesPoint): SeriesPoint {
  if (point.from < target.from) target.from = point.from;
  if (point.to > target.to) target.to = point.to;
  if (point.min < target.min) target.min = point.min;
  if (point.max > target.max) target.max = point.max;
  return target;
}

/** Sums up a channel's batches in flat memory: its time buckets double in width whenever there are too many. */
export class ChannelSummary {
  private recordCount = 0;
  private hasHumidity = false;
  private bucketSeconds = 1;
  private buckets = new Map<number, SeriesPoint>();

  addColumns({
    timestamps,
    temperatures,
    humidities,
    highs,
  }: LogBatch["columns"]) {
    this.recordCount += timestamps.length;
    this.hasHumidity ||= humidities.some((humidity) => humidity !== null);
    const maxima = highs?.map(
      (high, index) => high?.temperature ?? temperatures[index],
    );
    for (let start = 0; start < timestamps.length;) {
      const from = timestamps[start];
      const bucketEnd =
        floorTime(from, this.bucketSeconds) + this.bucketSeconds;
      const end = bisectLeft(timestamps, bucketEnd, start);
      const values = temperatures.slice(start, end);
      this.addPoint({
        from,
        to: timestamps[end - 1],
        min: Math.min(...values),
        max: Math.max(...(maxima?.slice(start, end) ?? values)),
      });
      while (this.buckets.size > MAX_SERIES_POINTS) this.widenBuckets();
      start = end;
    }
  }

  getFigures() {
    const series = sort(this.buckets.values(), (point) => point.from);
    const { from, to, min, max } = series.reduce(mergePoint, { ...series[0] });
    return {
      recordCount: this.recordCount,
      hasHumidity: this.hasHumidity,
      span: { from, to },
      minTemperature: min,
      maxTemperature: max,
      series,
    };
  }

  private addPoint(point: SeriesPoint): void {
    const key = Math.floor(point.from / this.bucketSeconds);
    const bucket = this.buckets.get(key);
    if (bucket) mergePoint(bucket, point);
    else this.buckets.set(key, point);
  }

  private widenBuckets(): void {
    const points = [...this.buckets.values()];
    this.buckets = new Map();
    this.bucketSeconds *= 2;
    for (const point of points) this.addPoint(point);
  }
}

import { sort } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import type { CellValue } from "@/service/import/cells/numberCell";
import type { TimeSpan } from "@/types/history/record.types";
import type { LogBatch, LogChannel } from "@/types/import/logFile.types";
import type {
  Hundredths,
  Measurement,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import { containsTime, floorTime } from "@/utils/time/timeSpan";
import { SkipCounter } from "./SkipCounter";

interface PendingRow {
  time: UnixSeconds;
  temperature: Hundredths;
  humidity: Hundredths | null;
  line: number;
  high?: Measurement | null;
}

/** Collects one channel's rows and releases them as sorted batches, in which no time occurs twice. */
export class ChannelBuffer {
  readonly skips = new SkipCounter();
  rowCount = 0;
  invalidHumidityCount = 0;
  private pendingRows: PendingRow[] = [];
  private readonly failedTimes = new Set<UnixSeconds>();
  /** What earlier batches cover of each day. Spans take the place of a set of times, to keep memory flat. */
  private readonly releasedSpans = new Map<number, TimeSpan[]>();

  constructor(
    readonly identity: Pick<LogChannel, "id" | "deviceLabels" | "columnName">,
  ) {}

  get pendingCount(): number {
    return this.pendingRows.length + this.failedTimes.size;
  }

  addFailure(time: UnixSeconds): void {
    this.failedTimes.add(time);
  }

  addRow(
    time: UnixSeconds,
    temperature: CellValue,
    humidityValue: CellValue,
    line: number,
    high?: Measurement | null,
  ): void {
    if (typeof temperature !== "number")
      return this.skips.countRow(temperature, line);
    const humidity = typeof humidityValue === "number" ? humidityValue : null;
    if (humidity === null && humidityValue !== "noReading")
      this.invalidHumidityCount++;
    this.rowCount++;
    this.pendingRows.push({ time, temperature, humidity, line, high });
  }

  /** Of the rows that share a second, the first in the file is kept. */
  takeBatch(): LogBatch {
    const timestamps: UnixSeconds[] = [];
    const temperatures: Hundredths[] = [];
    const humidities: (Hundredths | null)[] = [];
    const highs: (Measurement | null)[] = [];
    let previous: PendingRow | undefined;
    const failedTimes = this.takeFailedTimes();
    const claimTime = this.createTimeClaimer();
    for (const row of this.takeSortedRows()) {
      if (row.time === previous?.time) {
        const isEqual = row.temperature === previous.temperature;
        this.skips.countRow(isEqual ? "duplicate" : "conflict", row.line);
      } else if (claimTime(row.time)) {
        timestamps.push(row.time);
        temperatures.push(row.temperature);
        humidities.push(row.humidity);
        highs.push(row.high ?? null);
        previous = row;
      } else {
        this.skips.countRow("overlap", row.line);
      }
    }
    return {
      channelId: this.identity.id,
      columns: {
        timestamps,
        temperatures,
        humidities,
        ...(highs.some(Boolean) && { highs }),
      },
      failedTimes,
    };
  }

  /** Omits the times that an earlier batch covers, which may have a reading. */
  private takeFailedTimes(): UnixSeconds[] {
    const times = sort(this.failedTimes);
    this.failedTimes.clear();
    return times.filter((time) => {
      const spans = this.releasedSpans.get(floorTime(time, DAY_SECONDS));
      return !spans?.some((span) => containsTime(span, time));
    });
  }

  private takeSortedRows(): PendingRow[] {
    const rows = this.pendingRows;
    this.pendingRows = [];
    const isSorted = rows.every(
      (row, index) => index === 0 || rows[index - 1].time <= row.time,
    );
    return isSorted
      ? rows
      : rows.sort((first, second) => first.time - second.time);
  }

  /** The result takes one batch's ascending times, and returns false for those that an earlier batch covers. */
  private createTimeClaimer(): (time: UnixSeconds) => boolean {
    let day = -Infinity;
    let earlierSpans: TimeSpan[] = [];
    let currentSpan: TimeSpan | null = null;
    return (time) => {
      if (time >= day + DAY_SECONDS) {
        day = floorTime(time, DAY_SECONDS);
        earlierSpans = this.releasedSpans.get(day) ?? [];
        currentSpan = null;
      }
      for (const span of earlierSpans)
        if (containsTime(span, time)) return false;
      if (!currentSpan) {
        currentSpan = { from: time, to: time };
        this.releasedSpans.set(day, [...earlierSpans, currentSpan]);
      }
      currentSpan.to = time;
      return true;
    };
  }
}

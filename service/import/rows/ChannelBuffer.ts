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
import { FailureTracker } from "./FailureTracker";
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
  readonly failures = new FailureTracker();
  rowCount = 0;
  invalidHumidityCount = 0;
  private pendingRows: PendingRow[] = [];
  /** The time of the file's latest reading, and whether a damaged row has followed it. */
  private previousTime: UnixSeconds | null = null;
  private followsDamagedRow = false;
  /** What earlier batches cover of each day. Spans take the place of a set of times, to keep memory flat. */
  private readonly releasedSpans = new Map<number, TimeSpan[]>();

  constructor(
    readonly identity: Pick<LogChannel, "id" | "deviceLabels" | "columnName">,
  ) {}

  get pendingCount(): number {
    return this.pendingRows.length + this.failures.pendingCount;
  }

  /** Notes a row whose time or device is unreadable. It is placed midway between the readings around it. */
  addDamagedRow(): void {
    this.followsDamagedRow = true;
  }

  addRow(
    time: UnixSeconds,
    temperature: Hundredths,
    humidityValue: CellValue,
    line: number,
    high?: Measurement | null,
  ): void {
    const humidity = typeof humidityValue === "number" ? humidityValue : null;
    if (humidity === null && humidityValue !== "noReading")
      this.invalidHumidityCount++;
    this.rowCount++;
    this.pendingRows.push({ time, temperature, humidity, line, high });
    if (this.followsDamagedRow && this.previousTime !== null)
      this.failures.addEmptyRow(Math.round((this.previousTime + time) / 2));
    this.followsDamagedRow = false;
    this.previousTime = time;
  }

  /** Of the rows that share a second, the first in the file is kept. If they differ, it stands for that second only. */
  takeBatch(): LogBatch {
    const timestamps: UnixSeconds[] = [];
    const temperatures: Hundredths[] = [];
    const humidities: (Hundredths | null)[] = [];
    const highs: (Measurement | null)[] = [];
    let previous: PendingRow | undefined;
    const earlierSpans = new Map(this.releasedSpans);
    const claimTime = this.createTimeClaimer();
    for (const row of this.takeSortedRows()) {
      if (row.time === previous?.time) {
        const isEqual = row.temperature === previous.temperature;
        this.skips.countRow(isEqual ? "duplicate" : "conflict", row.line);
        if (!isEqual) this.failures.addFailure(row.time + 1);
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
    // A time that an earlier batch covers may have a reading.
    const failedTimes = this.failures
      .takeFailedTimes(timestamps)
      .filter(
        (time) =>
          !earlierSpans
            .get(floorTime(time, DAY_SECONDS))
            ?.some((span) => containsTime(span, time)),
      );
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

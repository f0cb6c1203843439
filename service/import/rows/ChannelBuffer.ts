import { sort } from "d3-array";
import type { CellValue } from "@/service/import/cells/numberCell";
import type { LogBatch, LogChannel } from "@/types/import/logFile.types";
import type {
  Hundredths,
  Measurement,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import { FailureTracker } from "./FailureTracker";
import { ReleasedBatches } from "./ReleasedBatches";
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
  private readonly failures = new FailureTracker();
  private readonly released = new ReleasedBatches();
  private pendingRows: PendingRow[] = [];
  /** The times of skipped rows that contradict the readings around them. */
  private conflictTimes: UnixSeconds[] = [];
  /** The time of the file's latest reading, and whether a damaged row has followed it. */
  private previousTime: UnixSeconds | null = null;
  private followsDamagedRow = false;

  constructor(
    readonly identity: Pick<LogChannel, "id" | "deviceLabels" | "columnName">,
  ) {}

  get pendingCount(): number {
    return (
      this.pendingRows.length +
      this.conflictTimes.length +
      this.failures.pendingCount
    );
  }

  addFailure(time: UnixSeconds): void {
    if (!this.released.coversTime(time)) this.failures.addFailure(time);
    else if (this.isVacantTime(time)) this.conflictTimes.push(time);
  }

  addEmptyRow(time: UnixSeconds): void {
    if (!this.released.coversTime(time)) this.failures.addEmptyRow(time);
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
      this.addEmptyRow(Math.round((this.previousTime + time) / 2));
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
    for (const row of this.takeSortedRows()) {
      if (row.time === previous?.time) {
        this.skipRow(row, previous.temperature);
      } else if (this.released.coversTime(row.time)) {
        this.skipRow(row, this.released.findRecentTemperature(row.time));
      } else {
        timestamps.push(row.time);
        temperatures.push(row.temperature);
        humidities.push(row.humidity);
        highs.push(row.high ?? null);
        previous = row;
      }
    }
    this.released.addBatch(timestamps, temperatures);
    return {
      channelId: this.identity.id,
      columns: {
        timestamps,
        temperatures,
        humidities,
        ...(highs.some(Boolean) && { highs }),
      },
      failedTimes: this.takeFailedTimes(timestamps),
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

  /** `keptTemperature` is that of the reading at the row's second, if one is known. */
  private skipRow(
    { time, temperature, line }: PendingRow,
    keptTemperature: Hundredths | undefined,
  ): void {
    if (temperature === keptTemperature)
      return this.skips.countRow("duplicate", line);
    const cause = keptTemperature === undefined ? "overlap" : "conflict";
    this.skips.countRow(cause, line);
    this.conflictTimes.push(time);
  }

  private isVacantTime(time: UnixSeconds): boolean {
    return this.released.findRecentTemperature(time) === undefined;
  }

  private takeFailedTimes(batchTimes: UnixSeconds[]): UnixSeconds[] {
    // A failure would overwrite a reading at the same second.
    const conflictFailures = this.conflictTimes
      .splice(0)
      .flatMap(
        (time) =>
          [time + 1, time].find((each) => this.isVacantTime(each)) ?? [],
      );
    return sort(
      new Set([
        ...this.failures.takeFailedTimes(batchTimes),
        ...conflictFailures,
      ]),
    );
  }
}

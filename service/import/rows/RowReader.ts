import type { CellValue } from "@/service/import/cells/numberCell";
import {
  PLAUSIBLE_TIMES,
  readRowTime,
  type RowTime,
} from "@/service/import/cells/timeCell";
import { isOwnCsv } from "@/service/import/layout/ownCsv";
import { isHeaderRow } from "@/service/import/layout/rowKinds";
import { listUsedIndexes } from "@/service/import/layout/tableLayout";
import { normalizeWords } from "@/service/import/layout/vocabulary";
import { createRefusal } from "@/service/import/refusal";
import { isFilled, type RowChunk } from "@/service/import/text/rowChunks";
import type { SkipCause } from "@/types/import/logFile.types";
import type { ReadPlan } from "@/types/import/logPreview.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import type { ChannelBuffer } from "./ChannelBuffer";
import { DeviceSet } from "./DeviceSet";
import { HeadingTracker } from "./HeadingTracker";
import { SkipCounter } from "./SkipCounter";
import { isTruncatedRow } from "./truncatedRow";
import {
  classifyUndatedRow,
  contradictsPreamble,
  hasTemperature,
} from "./undatedRow";
import { createHighReader, createValueReaders } from "./valueReaders";

/** How many rows an unterminated last row is compared with. */
const RECENT_ROW_COUNT = 50;

/** Dates each row and passes its values to the channels of its device, or counts it as skipped. */
export class RowReader {
  readonly devices: DeviceSet;
  readonly headings: HeadingTracker;
  /** The rows that reach no channel. */
  readonly skips = new SkipCounter();
  /** True once a row has been dated by the plan's zone, for lack of an offset of its own. */
  isZoneUsed = false;
  private hasUnknownZone = false;
  private readonly valueReaders;
  private readonly highReaders;
  /** Dewline writes no events, so an empty temperature is a failed reading. It mixes readings with ranges. */
  private readonly isOwnCsv;
  private recentRows: string[][] = [];
  private previousWallTime = NaN;
  /** A header between the previous dated row and the next. */
  private laterHeader: { cells: string[]; line: number } | null = null;
  /** True when a row since the previous dated one states another device, unit or zone. */
  private hasOtherPreamble = false;

  constructor(private readonly plan: ReadPlan) {
    this.devices = new DeviceSet(plan);
    this.headings = new HeadingTracker(plan.headingIndexes);
    this.valueReaders = plan.channels.map(createValueReaders);
    this.isOwnCsv = isOwnCsv(plan.headerCells);
    this.highReaders = plan.channels.map((columns) =>
      createHighReader(columns, this.isOwnCsv),
    );
  }

  get isZoneDoubtful(): boolean {
    return (
      this.hasUnknownZone ||
      this.devices
        .listDevices()
        .some(({ converter }) => converter.isZoneDoubtful)
    );
  }

  readChunk({ rows, firstLine, isUnterminated }: RowChunk): void {
    if (isUnterminated && rows.some((cells) => this.isTruncated(cells)))
      return this.skipRow("truncated", firstLine);
    rows.forEach((cells, index) => {
      const rowTime = this.readTime(cells);
      if (rowTime) this.readDatedRow(cells, rowTime, firstLine + index);
      else this.skipUndatedRow(cells, firstLine + index);
    });
    this.recentRows = [
      ...this.recentRows,
      ...rows.slice(-RECENT_ROW_COUNT),
    ].slice(-RECENT_ROW_COUNT);
  }

  private readTime(cells: string[]): RowTime | null {
    return readRowTime(cells, this.plan.time, this.plan.dateOrder);
  }

  private isTruncated(cells: string[]): boolean {
    return (
      /\d/.test(cells.join("")) &&
      isTruncatedRow(
        cells,
        this.recentRows.filter((recentCells) => this.readTime(recentCells)),
        Math.max(...listUsedIndexes(this.plan)),
      )
    );
  }

  private skipRow(cause: SkipCause, line: number): void {
    this.skips.countRow(cause, line);
    for (const buffer of this.devices.listBuffers()) buffer.addDamagedRow();
  }

  private skipUndatedRow(cells: string[], line: number): void {
    if (!cells.some(isFilled)) return;
    const { headerCells, time } = this.plan;
    const timeName = headerCells[time.index];
    const repeatsTimeName = Boolean(timeName) && cells[time.index] === timeName;
    this.hasOtherPreamble ||= contradictsPreamble(
      cells,
      this.plan.preambleWords,
    );
    const isReading = hasTemperature(cells, this.plan);
    if (repeatsTimeName || (!isReading && isHeaderRow(cells)))
      this.laterHeader = { cells, line };
    // A heading can have a row of its own.
    else if (cells.filter(isFilled).length === 1) this.headings.fillRow(cells);
    if (!isReading) return this.skips.countRow("notData", line);
    // What resembles a total can be a reading whose time is "Invalid Date".
    this.skipRow(classifyUndatedRow(cells, line, this.plan), line);
  }

  private readDatedRow(
    cells: string[],
    { wallTime, offset }: RowTime,
    line: number,
  ): void {
    const { headerCells, latestTime } = this.plan;
    this.assertSameTable(wallTime);
    if (
      cells.length > headerCells.length &&
      cells.slice(headerCells.length).some(isFilled)
    )
      return this.skipRow("extraCells", line);
    if (wallTime < PLAUSIBLE_TIMES.from)
      return this.skipRow("clockUnset", line);

    const labelledCells = this.headings.fillRow(cells);
    this.headings.sampleRow(cells);
    const device = this.devices.resolveDevice(labelledCells, line);
    device.checkDayPeriod(wallTime, line);
    const hasOffset = typeof offset === "number";
    this.isZoneUsed ||= !hasOffset;
    this.hasUnknownZone ||= offset === "unknown";
    const time = hasOffset
      ? wallTime - offset
      : device.converter.convertWallTime(wallTime);
    if (time === null) return this.skipRow("missingHour", line);
    if (time > latestTime) return this.skipRow("futureTime", line);

    // The first column's probe may be unplugged.
    let firstTemperature: CellValue = "noReading";
    for (let index = 0; index < device.buffers.length; index++) {
      const temperature = this.readChannel(
        index,
        device.buffers[index],
        cells,
        time,
        line,
      );
      if (typeof firstTemperature !== "number") firstTemperature = temperature;
    }
    if (typeof firstTemperature !== "number") return;
    this.headings.addReading(cells, time, firstTemperature);
    for (const detector of device.groupDetectors)
      detector.addRow(labelledCells, time, firstTemperature);
  }

  /** Passes the values of the plan's channel `index` to `buffer`, and returns the temperature. */
  private readChannel(
    index: number,
    buffer: ChannelBuffer,
    cells: string[],
    time: UnixSeconds,
    line: number,
  ): CellValue {
    const { readTemperature, readHumidity, classifyMissingValue } =
      this.valueReaders[index];
    const temperature = readTemperature(cells);
    if (typeof temperature !== "number") {
      const kind = classifyMissingValue(cells, temperature);
      if (kind === "empty" && !this.isOwnCsv) buffer.addEmptyRow(time);
      else if (kind) buffer.addFailure(time);
      buffer.skips.countRow(temperature, line);
      return temperature;
    }

    // A range's lowest value must not pass for the whole interval.
    const high = this.highReaders[index]?.(cells, temperature);
    if (high === "impossibleValue") {
      buffer.addFailure(time);
      buffer.skips.countRow(high, line);
      return high;
    }
    const humidity =
      high?.humidity === null ? "noReading" : readHumidity(cells);
    buffer.addRow(time, temperature, humidity, line, high);
    return temperature;
  }

  /** A header may repeat at a page break. Other names, other details above it, or times that start again, belong to another log. */
  private assertSameTable(wallTime: number): void {
    const { laterHeader, hasOtherPreamble, plan } = this;
    const step = (wallTime - this.previousWallTime) * plan.direction;
    this.previousWallTime = wallTime;
    this.hasOtherPreamble = false;
    if (!laterHeader) return;
    this.laterHeader = null;
    const names = normalizeWords(laterHeader.cells.join());
    if (
      step < 0 ||
      hasOtherPreamble ||
      names !== normalizeWords(plan.headerCells.join())
    )
      throw createRefusal(
        "secondTable",
        laterHeader.line,
        `header="${names}" is followed by a step of ${step} s`,
      );
  }
}

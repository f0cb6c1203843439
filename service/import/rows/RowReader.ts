import type { CellValue } from "@/service/import/cells/numberCell";
import {
  PLAUSIBLE_TIMES,
  readRowTime,
  type RowTime,
} from "@/service/import/cells/timeCell";
import { isHeaderRow } from "@/service/import/layout/rowKinds";
import { listUsedIndexes } from "@/service/import/layout/tableLayout";
import { normalizeWords } from "@/service/import/layout/vocabulary";
import { createRefusal } from "@/service/import/refusal";
import { isFilled, type RowChunk } from "@/service/import/text/rowChunks";
import type { ReadPlan } from "@/types/import/logPreview.types";
import { DeviceSet } from "./DeviceSet";
import { HeadingTracker } from "./HeadingTracker";
import { SkipCounter } from "./SkipCounter";
import { isTruncatedRow } from "./truncatedRow";
import { classifyUndatedRow } from "./undatedRow";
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
  private recentRows: string[][] = [];
  private previousWallTime = NaN;
  /** A header between the previous dated row and the next. */
  private laterHeader: { cells: string[]; line: number } | null = null;

  constructor(private readonly plan: ReadPlan) {
    this.devices = new DeviceSet(plan);
    this.headings = new HeadingTracker(plan.headingIndexes);
    this.valueReaders = plan.channels.map(createValueReaders);
    this.highReaders = plan.channels.map(createHighReader);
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
      return this.skips.countRow("truncated", firstLine);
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

  private skipUndatedRow(cells: string[], line: number): void {
    if (!cells.some(isFilled)) return;
    const { headerCells, time } = this.plan;
    const timeName = headerCells[time.index];
    const repeatsTimeName = Boolean(timeName) && cells[time.index] === timeName;
    if (repeatsTimeName || isHeaderRow(cells))
      this.laterHeader = { cells, line };
    // A heading can have a row of its own.
    else if (cells.filter(isFilled).length === 1) this.headings.fillRow(cells);
    this.skips.countRow(classifyUndatedRow(cells, line, this.plan), line);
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
      return this.skips.countRow("extraCells", line);
    if (wallTime < PLAUSIBLE_TIMES.from)
      return this.skips.countRow("clockUnset", line);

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
    if (time === null) return this.skips.countRow("missingHour", line);
    if (time > latestTime) return this.skips.countRow("futureTime", line);

    // The first column's probe may be unplugged.
    let firstTemperature: CellValue = "noReading";
    for (let index = 0; index < device.buffers.length; index++) {
      const { readTemperature, readHumidity, isFailure } =
        this.valueReaders[index];
      const high = this.highReaders[index]?.(cells);
      const hasFailedHigh = high === "impossibleValue";
      const temperature = hasFailedHigh ? high : readTemperature(cells);
      if (isFailure(cells, temperature)) device.buffers[index].addFailure(time);
      device.buffers[index].addRow(
        time,
        temperature,
        readHumidity(cells),
        line,
        hasFailedHigh ? null : high,
      );
      if (typeof firstTemperature !== "number") firstTemperature = temperature;
    }
    for (const detector of device.groupDetectors) {
      detector.countRemark(cells);
      detector.addRow(labelledCells, time, firstTemperature);
    }
  }

  /** A header may repeat at a page break. Other names, or times that start again, belong to another log. */
  private assertSameTable(wallTime: number): void {
    const { laterHeader, plan } = this;
    const step = (wallTime - this.previousWallTime) * plan.direction;
    this.previousWallTime = wallTime;
    if (!laterHeader) return;
    this.laterHeader = null;
    const names = normalizeWords(laterHeader.cells.join());
    if (step < 0 || names !== normalizeWords(plan.headerCells.join()))
      throw createRefusal(
        "secondTable",
        laterHeader.line,
        `header="${names}" is followed by a step of ${step} s`,
      );
  }
}

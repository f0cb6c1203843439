import { isLabel } from "@/service/import/cells/labelCell";
import { holdsHeadings } from "@/service/import/layout/deviceCandidates";
import { MAX_SAMPLE_ROWS } from "@/service/import/layout/findTables";
import type { Hundredths, UnixSeconds } from "@/types/sensor/measurement.types";
import { MIN_JUMP } from "./GroupDetector";

/** In steps. The neighbours of a row that belongs to their series are two steps apart. */
const MAX_UNBROKEN_STEP = 1.5;

interface Reading {
  cells: string[];
  time: UnixSeconds;
  temperature: Hundredths;
}

/** Tests whether the series of the other three readings continues past `named`, in time or in temperature. */
function isInterleaved([earlier, previous, named, next]: Reading[]): boolean {
  const stepCount =
    (next.time - previous.time) / (previous.time - earlier.time);
  const neighbours = [previous.temperature, next.temperature];
  return (
    (stepCount > 0 && stepCount < MAX_UNBROKEN_STEP) ||
    named.temperature > Math.max(...neighbours) + MIN_JUMP ||
    named.temperature < Math.min(...neighbours) - MIN_JUMP
  );
}

/** Carries a name that stands alone, in one of the columns `indexes`, down to the empty cells below it. */
export class HeadingTracker {
  private readonly headings = new Map<number, string>();
  /** Each column's cells, from the first that a name was carried into. */
  private readonly samplesByIndex = new Map<number, string[]>();
  /** By column, the lone names that interrupt another device's rows, minus those that do not. */
  private readonly interleavedBalances = new Map<number, number>();
  private previousCells: string[] = [];
  private recentReadings: Reading[] = [];

  constructor(private readonly indexes: number[]) {}

  /** Omits the columns whose names proved too frequent for headings, or mostly name only their own row. */
  listConfirmedIndexes(): number[] {
    return this.indexes.filter(
      (index) =>
        holdsHeadings(this.samplesByIndex.get(index) ?? []) &&
        (this.interleavedBalances.get(index) ?? 0) <= 0,
    );
  }

  /** Takes each row that has a temperature, as it was written. */
  addReading(
    cells: string[],
    time: UnixSeconds,
    temperature: Hundredths,
  ): void {
    if (this.indexes.length === 0) return;
    const readings = [...this.recentReadings, { cells, time, temperature }];
    this.recentReadings = readings.slice(-3);
    if (readings.length < 4) return;
    const [, , named] = readings;
    for (const index of this.indexes) {
      if (!isLabel(named.cells[index])) continue;
      if (
        readings.some((other) => other !== named && isLabel(other.cells[index]))
      )
        continue;
      const balance = this.interleavedBalances.get(index) ?? 0;
      this.interleavedBalances.set(
        index,
        balance + (isInterleaved(readings) ? 1 : -1),
      );
    }
  }

  /** Takes each row of readings as it was written, after `fillRow`. */
  sampleRow(cells: string[]): void {
    for (const index of this.indexes) {
      const samples = this.samplesByIndex.get(index);
      if (samples) {
        if (samples.length < MAX_SAMPLE_ROWS) samples.push(cells[index]);
      } else if (this.headings.has(index) && !isLabel(cells[index])) {
        this.samplesByIndex.set(index, [cells[index]]);
      }
    }
  }

  /** Takes the rows in file order, and does not change `cells`. */
  fillRow(cells: string[]): string[] {
    let filledCells = cells;
    for (const index of this.indexes) {
      const heading = this.headings.get(index);
      if (isLabel(cells[index])) {
        // Where every row has a value, the last one is no heading.
        if (isLabel(this.previousCells[index])) this.headings.delete(index);
        else this.headings.set(index, cells[index]);
      } else if (heading) {
        filledCells = [...filledCells];
        filledCells[index] = heading;
      }
    }
    this.previousCells = cells;
    return filledCells;
  }
}

import { isLabel } from "@/service/import/cells/labelCell";
import { holdsHeadings } from "@/service/import/layout/deviceCandidates";
import { MAX_SAMPLE_ROWS } from "@/service/import/layout/findTables";

/** Carries a name that stands alone, in one of the columns `indexes`, down to the empty cells below it. */
export class HeadingTracker {
  private readonly headings = new Map<number, string>();
  /** Each column's cells, from the first that a name was carried into. */
  private readonly samplesByIndex = new Map<number, string[]>();
  private previousCells: string[] = [];

  constructor(private readonly indexes: number[]) {}

  /** Omits the columns whose names, first seen late in the file, proved too frequent for headings. */
  listConfirmedIndexes(): number[] {
    return this.indexes.filter((index) =>
      holdsHeadings(this.samplesByIndex.get(index) ?? []),
    );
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

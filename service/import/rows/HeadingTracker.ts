import { isLabel } from "@/service/import/cells/labelCell";

/** Carries a name that stands alone, in one of the columns `indexes`, down to the empty cells below it. */
export class HeadingTracker {
  private readonly headings = new Map<number, string>();
  private previousCells: string[] = [];

  constructor(private readonly indexes: number[]) {}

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

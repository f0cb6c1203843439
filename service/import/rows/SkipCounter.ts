import { groups, sort, sum } from "d3-array";
import type { SkipCause, SkippedRows } from "@/types/import/logFile.types";

const MAX_LISTED_LINES = 10;

export class SkipCounter {
  private readonly entries = new Map<SkipCause, SkippedRows>();

  countRow(cause: SkipCause, line: number): void {
    const entry = this.entries.get(cause) ?? { cause, count: 0, lines: [] };
    this.entries.set(cause, entry);
    entry.count++;
    if (entry.lines.length < MAX_LISTED_LINES) entry.lines.push(line);
  }

  listSkippedRows(): SkippedRows[] {
    return [...this.entries.values()];
  }
}

/** Returns one entry for each cause. */
export function mergeSkippedRows(entries: SkippedRows[]): SkippedRows[] {
  return groups(entries, ({ cause }) => cause).map(([cause, parts]) => ({
    cause,
    count: sum(parts, ({ count }) => count),
    lines: sort(parts.flatMap(({ lines }) => lines)).slice(0, MAX_LISTED_LINES),
  }));
}

import type { ChartPoint } from "@/types/history/chart.types";
import type { Bucket, HistoryView } from "@/types/history/statistics.types";
import type { LimitKind, Quantity } from "@/types/sensor/measurement.types";

export function holdsRanges(column: Bucket): boolean {
  return column.rangeCount > 0;
}

/** Returns each column's lowest and highest reading, in time order. */
export function listExtremes(
  columns: Bucket[],
  quantity: Quantity,
): ChartPoint[] {
  const points: ChartPoint[] = [];
  for (const column of columns) {
    const { count, min, minAt, max, maxAt } = column[quantity];
    if (count === 0) continue;
    if (min === max) points.push([minAt, min]);
    else if (minAt < maxAt) points.push([minAt, min], [maxAt, max]);
    else points.push([maxAt, max], [minAt, min]);
  }
  return points;
}

/** Splits the columns at gaps and missing values, and between samples and ranges. */
function splitColumns(columns: Bucket[], quantity: Quantity): Bucket[][] {
  const runs: Bucket[][] = [[]];
  for (const [index, column] of columns.entries()) {
    const { count } = column[quantity];
    if (count > 0) runs[runs.length - 1].push(column);
    const next = columns.at(index + 1) ?? column;
    if (
      next.firstAt > column.endAt ||
      column.innerGapCount > 0 ||
      count < column.recordCount ||
      holdsRanges(next) !== holdsRanges(column)
    )
      runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

/** Returns a polyline for each unbroken run of samples. */
export function buildPolylines(
  { columns }: HistoryView,
  quantity: Quantity,
): ChartPoint[][] {
  return splitColumns(columns, quantity)
    .filter((run) => !holdsRanges(run[0]))
    .map((run) => listExtremes(run, quantity));
}

/** Returns a closed outline for each unbroken run of hourly lowest and highest values. */
export function buildRangeOutlines(
  { columns, span }: HistoryView,
  quantity: Quantity,
): ChartPoint[][] {
  const buildEdge = (run: Bucket[], side: "min" | "max") =>
    run.flatMap((column): ChartPoint[] => [
      [column.firstAt, column[quantity][side]],
      [Math.min(column.endAt, span.to), column[quantity][side]],
    ]);
  return splitColumns(columns, quantity)
    .filter((run) => holdsRanges(run[0]))
    .map((run) => {
      const upperEdge = buildEdge(run, "max");
      return [...upperEdge, ...buildEdge(run, "min").reverse(), upperEdge[0]];
    });
}

/** Returns step lines, split where the limit is disabled. */
export function buildLimitLines(
  view: HistoryView,
  kind: LimitKind,
): ChartPoint[][] {
  const limitLines: ChartPoint[][] = [];
  const periods = view.limitPeriods.filter((period) => period.kind === kind);
  for (const [index, { from, to, value }] of periods.entries()) {
    if (index === 0 || from > periods[index - 1].to + 1) limitLines.push([]);
    limitLines[limitLines.length - 1].push([from, value], [to, value]);
  }
  return limitLines;
}

import type { Verdict } from "@/types/place/verdict.types";
import type {
  Hundredths,
  Quantity,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import type { Excursion } from "./excursion.types";
import type { HistoryRecord, TimeSpan } from "./record.types";
import type { DayStatistics } from "./statistics.types";

export type ChartPoint = [time: UnixSeconds, value: Hundredths];

/** In points from the top left corner of a plot. */
export interface PlotPosition {
  x: number;
  y: number;
}

export interface TimeAxis {
  span: TimeSpan;
  width: number;
}

/** The attributes of an SVG path. */
export interface PathShape {
  d: string;
  fill?: string;
  opacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: number[];
  strokeLinecap?: "round";
  strokeLinejoin?: "round";
}

/** A letter that identifies a line. */
export interface LineMarker extends PlotPosition {
  letter: string;
  color: string;
}

/** One plot of a chart, ready to draw. */
export interface Panel {
  quantity: Quantity;
  /** For screen readers. */
  summary: string;
  height: number;
  getY(value: Hundredths): number;
  valueTicks: { y: number; label: string }[];
  /** One for each place. */
  series: { color: string; points: ChartPoint[] }[];
  shapes: PathShape[];
  markers: LineMarker[];
}

export interface ChartCursor {
  time: UnixSeconds;
  /** One for each place. Null where it has no record at that time. */
  records: (HistoryRecord | null)[];
}

/** What the cards under a chart show. */
export interface SpanFindings {
  verdict: Verdict;
  longestExcursions: Excursion[];
  newestDays: DayStatistics[];
}

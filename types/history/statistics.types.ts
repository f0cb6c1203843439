import type { LimitPeriod } from "@/types/place/place.types";
import type {
  Hundredths,
  LimitKind,
  Quantity,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import type { DoubtfulSpan } from "./evidence.types";
import type { ExcursionTotals } from "./excursion.types";
import type { TimeSpan } from "./record.types";

/** The extremes are meaningful only when `count` is positive. */
export interface QuantityAggregate {
  count: number;
  min: Hundredths;
  minAt: UnixSeconds;
  max: Hundredths;
  maxAt: UnixSeconds;
  /** The total duration of the readings. */
  weightSeconds: number;
  weightedSum: number;
}

/** The aggregate of one or more consecutive records. */
export interface Bucket extends Record<Quantity, QuantityAggregate> {
  firstAt: UnixSeconds;
  lastAt: UnixSeconds;
  /** The exclusive end of the last reading. It is before `nextAt` when a gap follows. */
  endAt: UnixSeconds;
  /** The timestamp of the following record. Null at the end of the history. */
  nextAt: UnixSeconds | null;
  recordCount: number;
  /** Records that hold an interval's lowest and highest values. With any, the sums give no mean. */
  rangeCount: number;
  /** Gaps between this bucket's own records. */
  innerGapCount: number;
  /** The duration-weighted sum of Arrhenius terms, for mean kinetic temperature. */
  kineticSum: number;
}

export interface QuantityStatistics {
  min: Hundredths;
  minAt: UnixSeconds;
  max: Hundredths;
  maxAt: UnixSeconds;
  /** In hundredths, not rounded. Null when a record holds a range. */
  mean: number | null;
}

export interface Statistics extends Record<
  Quantity,
  QuantityStatistics | null
> {
  recordCount: number;
  /** Records that hold an interval's lowest and highest values. */
  rangeCount: number;
  /** In hundredths, not rounded. */
  meanKineticTemperature: number | null;
}

export interface DayStatistics extends Statistics {
  span: TimeSpan;
  isSpotData: boolean;
}

export interface ExcursionBand extends TimeSpan {
  kind: LimitKind;
}

/** What the records of a span are judged by. */
export interface SpanConditions {
  limitPeriods: LimitPeriod[];
  notInUseSpans: TimeSpan[];
  uncertainSpans: DoubtfulSpan[];
}

/** Everything that the chart and the report show for one span. */
export interface HistoryView extends SpanConditions {
  span: TimeSpan;
  /** True when the span, or its time in use, has only spot readings. `statistics` are then theirs. */
  isSpotData: boolean;
  /** True when part of the span is filled from a CSV that Dewline marked as unverified or partial. */
  hasUnverifiedFile: boolean;
  /** Logged and imported records, as at most one bucket per chart column. Time not in use is included. */
  columns: Bucket[];
  spotColumns: Bucket[];
  /** Leaves out time not in use. */
  statistics: Statistics;
  /** The known fraction of the time in use, from 0 to 1. */
  coverage: number | null;
  excursionBands: ExcursionBand[];
  /** Null, with no bands, while the excursions are being worked out. */
  excursionTotals: ExcursionTotals | null;
}

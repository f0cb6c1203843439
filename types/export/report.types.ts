import type { TimeEvidence } from "@/types/history/evidence.types";
import type {
  AnnotatedExcursion,
  LimitChange,
} from "@/types/history/excursion.types";
import type { RangePreset, TimeSpan } from "@/types/history/record.types";
import type {
  DayStatistics,
  HistoryView,
} from "@/types/history/statistics.types";
import type { PaperSize } from "@/types/platform/services.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";

export type Verdict = "inRange" | "outOfRange" | "incomplete" | "none";

export interface ReportRequest {
  sensorIds: number[];
  /** A preset ends at each sensor's own newest record. */
  period: RangePreset | TimeSpan;
  siteName: string;
  paperSize: PaperSize;
}

export interface SensorReport {
  sensor: StoredSensor;
  view: HistoryView;
  verdict: Verdict;
  /** Gaps between records, and the uncovered start or end of the period. */
  gaps: TimeSpan[];
  days: DayStatistics[];
  /** In time order. */
  excursions: AnnotatedExcursion[];
  /** Changes that a backdated one has replaced entirely. */
  supersededLimits: LimitChange[];
  timeEvidence: TimeEvidence;
}

import type { TimeEvidence } from "@/types/history/evidence.types";
import type { Excursion } from "@/types/history/excursion.types";
import type { RangePreset, TimeSpan } from "@/types/history/record.types";
import type {
  DayStatistics,
  HistoryView,
} from "@/types/history/statistics.types";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { LogbookItem } from "@/types/place/logbookItem.types";
import type { LogbookTextContext } from "@/types/place/logbookText.types";
import type { Place, PlaceId } from "@/types/place/place.types";
import type { SourceSummary } from "@/types/place/source.types";
import type { Verdict } from "@/types/place/verdict.types";
import type { PaperSize } from "@/types/platform/services.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

export interface ReportRequest {
  /** Must be of one site. */
  placeIds: PlaceId[];
  period: RangePreset | TimeSpan;
  paperSize: PaperSize;
  /** Opens the report with all its places on one chart. */
  includesComparison?: boolean;
}

export interface ReportContext extends Omit<LogbookTextContext, "place"> {
  /** The page without its margins, in points. */
  width: number;
  height: number;
  includesComparison: boolean;
}

export type ReportCheck = LogbookEntry<"check"> & {
  /** True when its figures reach back into the time that the check before it covered. */
  overlapsPrevious: boolean;
};

export interface ReportDay extends DayStatistics {
  hasExcursion: boolean;
  hasSpotExceedance: boolean;
  /** True when a reason of the verdict falls on the day. */
  hasUnknownTime: boolean;
  /** False when the place was not in use all day. */
  isInUse: boolean;
  checks: ReportCheck[];
  /** True for a past day in use without a check, once the place has had its first. */
  isCheckMissed: boolean;
  /** For a weekend day on which no check was due, the time of the later check that covers it. */
  coveringCheckAt: UnixSeconds | undefined;
}

/** Lists are in time order. */
export interface PlaceReport {
  place: Place;
  view: HistoryView;
  verdict: Verdict;
  /** True when the last download is over a day old. */
  isDownloadOutdated: boolean;
  isDownloadUnfinished: boolean;
  isRestoreUnfinished: boolean;
  /** When a recovery lost logbook entries, unless that was before the period. */
  logbookLostAt: UnixSeconds | null;
  sources: SourceSummary[];
  /** From the first day with a record or a check to the period's end. */
  days: ReportDay[];
  excursions: Excursion[];
  /** Longest first. Empty when the excursions are few enough to be listed singly. */
  longestExcursions: Excursion[];
  /** The ids of the notes on `excursions`. */
  attachedNoteIds: Set<string>;
  logbook: LogbookItem[];
  timeEvidence: TimeEvidence;
}

import type { TimeEvidence } from "@/types/history/evidence.types";
import type { Excursion } from "@/types/history/excursion.types";
import type { RangePreset, TimeSpan } from "@/types/history/record.types";
import type {
  DayStatistics,
  HistoryView,
} from "@/types/history/statistics.types";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { LogbookItem } from "@/types/place/logbookItem.types";
import type { Place, PlaceId } from "@/types/place/place.types";
import type { SourceSummary } from "@/types/place/source.types";
import type { Verdict } from "@/types/place/verdict.types";
import type { PaperSize } from "@/types/platform/services.types";

export interface ReportRequest {
  /** Must be of one site. */
  placeIds: PlaceId[];
  period: RangePreset | TimeSpan;
  paperSize: PaperSize;
}

export interface ReportDay extends DayStatistics {
  hasExcursion: boolean;
  /** True when a reason of the verdict falls on the day. */
  hasUnknownTime: boolean;
  /** False when the place was not in use all day. */
  isInUse: boolean;
  checks: LogbookEntry<"check">[];
}

/** Lists are in time order. */
export interface PlaceReport {
  place: Place;
  view: HistoryView;
  verdict: Verdict;
  /** True when the last download is over a day old. */
  isDownloadOutdated: boolean;
  sources: SourceSummary[];
  /** From the first day with a record or a check to the last. */
  days: ReportDay[];
  excursions: Excursion[];
  logbook: LogbookItem[];
  timeEvidence: TimeEvidence;
}

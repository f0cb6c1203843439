import { memo } from "react";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { ExcursionCard } from "@/components/excursions/ExcursionCard";
import { AppCard } from "@/components/ui/AppCard";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useFindings } from "@/hooks/chart/useFindings";
import { usePresetPrefetch } from "@/hooks/chart/usePresetPrefetch";
import type { TimeSpan } from "@/types/history/record.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { NoteRequest } from "@/types/place/noteRequest.types";
import type { Place } from "@/types/place/place.types";
import { DayCard } from "./DayCard";
import { StatisticsCard } from "./StatisticsCard";
import { VerdictCard } from "./VerdictCard";

interface SpanDetailsProps {
  place: Place;
  view: HistoryView;
  /** False during a pinch, and while the chart loads another span. */
  isSettled: boolean;
  isDownloading: boolean;
  onZoom(span: TimeSpan): void;
  onAddNote(request: NoteRequest): void;
}

/** The cards under a place's chart. */
export const SpanDetails = memo(function SpanDetails({
  place,
  view,
  isSettled,
  isDownloading,
  onZoom,
  onAddNote,
}: SpanDetailsProps) {
  const { t } = useLocalization();
  const { loaded, isCurrent, error, reloadFindings } = useFindings(
    place,
    view,
    isSettled,
  );
  const isRefreshing = place.refreshProgress !== null;
  const shown = error || isRefreshing ? null : loaded;
  // On opening, the statistics wait for the verdict above them, so that the chart appears sooner.
  const isOpening = !loaded && !error && !isRefreshing;
  // Prefetching waits for these cards, and pauses while each write would load every preset again.
  usePresetPrefetch(place, shown !== null && !isDownloading);

  return (
    <>
      {error && <ErrorNotice error={error} onRetry={reloadFindings} />}
      {isRefreshing && (
        <AppCard>
          <ProgressBar
            label={t("excursions.refreshing")}
            fraction={place.refreshProgress}
          />
        </AppCard>
      )}
      {!error && !isRefreshing && (
        <VerdictCard
          placeId={place.id}
          loaded={loaded}
          isCurrent={isCurrent}
          onAddNote={onAddNote}
        />
      )}
      {!isOpening && <StatisticsCard view={view} />}
      {shown && (
        <ExcursionCard
          placeId={place.id}
          findings={shown.findings}
          onZoom={onZoom}
          onAddNote={onAddNote}
        />
      )}
      {shown && shown.findings.newestDays.length > 0 && (
        <DayCard
          placeId={place.id}
          view={shown.view}
          newestDays={shown.findings.newestDays}
        />
      )}
    </>
  );
});

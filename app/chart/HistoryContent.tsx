import { useDeferredValue, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import useLatestCallback from "use-latest-callback";
import { DayCard } from "@/components/chart/DayCard";
import { HistoryChart } from "@/components/chart/HistoryChart";
import { StatisticsCard } from "@/components/chart/StatisticsCard";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { Notice } from "@/components/common/Notice";
import { ScrollScreen } from "@/components/common/Screen";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import { ExcursionCard } from "@/components/excursions/ExcursionCard";
import { DoubtNotice } from "@/components/history/DoubtNotice";
import { RadioGroup } from "@/components/ui/RadioGroup";
import { RANGE_PRESETS } from "@/constants/time";
import { useHistoryView } from "@/hooks/chart/useHistoryView";
import { useViewport } from "@/hooks/chart/useViewport";
import type { TimeSpan } from "@/types/history/record.types";
import type { Place } from "@/types/place/place.types";

const SKELETON_BODY_HEIGHT = 420;

interface HistoryContentProps {
  place: Place;
  historySpan: TimeSpan;
  notice: ReactNode;
}

export function HistoryContent({
  place: { id: placeId, stepSeconds, isSpotData },
  historySpan,
  notice,
}: HistoryContentProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const viewport = useViewport(historySpan, stepSeconds);
  const { view, error, reloadView } = useHistoryView(placeId, viewport.span);
  // The cards under the chart render after it, so that they never delay a gesture.
  const deferredView = useDeferredValue(view);

  const zoomToExcursion = useLatestCallback((span: TimeSpan) => {
    viewport.focusSpan(span);
    scrollRef.current?.scrollTo({ y: 0 });
  });

  return (
    <ScrollScreen scrollRef={scrollRef}>
      {notice}
      <RadioGroup
        label={t("range.label")}
        options={RANGE_PRESETS}
        value={viewport.isZoomed ? null : viewport.preset}
        getOptionLabel={(preset) => t(`range.${preset}`)}
        onChange={viewport.selectPreset}
      />
      <ErrorNotice error={error} onRetry={reloadView} />
      {view ? (
        <HistoryChart placeId={placeId} view={view} viewport={viewport} />
      ) : (
        !error && <SkeletonCard bodyHeight={SKELETON_BODY_HEIGHT} />
      )}
      {deferredView && (
        <DoubtNotice uncertainSpans={deferredView.uncertainSpans} />
      )}
      {isSpotData && <Notice tone="info" message={t("chart.spotNotice")} />}
      {deferredView && <StatisticsCard view={deferredView} />}
      {deferredView?.excursionTotals && !isSpotData && (
        <ExcursionCard
          placeId={placeId}
          view={deferredView}
          totals={deferredView.excursionTotals}
          onZoom={zoomToExcursion}
        />
      )}
      {deferredView &&
        (deferredView.isSpotData || deferredView.columns.length > 0) && (
          <DayCard placeId={placeId} view={deferredView} />
        )}
    </ScrollScreen>
  );
}

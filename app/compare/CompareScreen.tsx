import { shallowEqual } from "react-redux";
import { RangeControl } from "@/components/chart/RangeControl";
import { EmptyState } from "@/components/common/EmptyState";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { ScrollScreen } from "@/components/common/Screen";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import { ComparisonChart } from "@/components/compare/ComparisonChart";
import { ComparisonTable } from "@/components/compare/ComparisonTable";
import { UnfinishedRestoreNotice } from "@/components/settings/UnfinishedRestoreNotice";
import { AppButton } from "@/components/ui/AppButton";
import { CHART_SKELETON_HEIGHT } from "@/constants/chart";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useExportParams } from "@/hooks/chart/useChartExport";
import { useHistoryViews } from "@/hooks/chart/useHistoryViews";
import { useViewport } from "@/hooks/chart/useViewport";
import { useAppSelector } from "@/store/appStore";
import { selectPlaceLabels, selectSavedPlaces } from "@/store/placeSelectors";
import type { ScreenProps } from "@/types/common/navigation.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { Place } from "@/types/place/place.types";
import { mergeAllSpans } from "@/utils/time/timeSpan";

interface ComparisonContentProps {
  places: Place[];
  historySpan: TimeSpan;
}

function ComparisonContent({ places, historySpan }: ComparisonContentProps) {
  const placeIds = places.map(({ id }) => id);
  const names = useAppSelector(
    (state) =>
      places.map(({ id, name }) => selectPlaceLabels(state).get(id) ?? name),
    shallowEqual,
  );
  const viewport = useViewport(
    historySpan,
    Math.min(...places.map(({ stepSeconds }) => stepSeconds)),
  );
  const { views, error, reloadViews } = useHistoryViews(
    placeIds,
    viewport.span,
  );
  useExportParams({ placeIds, chartSpan: viewport.span });
  return (
    <ScrollScreen>
      <UnfinishedRestoreNotice />
      <RangeControl viewport={viewport} />
      {error && <ErrorNotice error={error} onRetry={reloadViews} />}
      {!views && !error && <SkeletonCard bodyHeight={CHART_SKELETON_HEIGHT} />}
      {views && (
        <>
          <ComparisonChart
            placeIds={placeIds}
            names={names}
            views={views}
            viewport={viewport}
          />
          <ComparisonTable names={names} views={views} />
        </>
      )}
    </ScrollScreen>
  );
}

export function CompareScreen({ route, navigation }: ScreenProps<"Compare">) {
  const { t } = useLocalization();
  const { placeIds } = route.params;
  const places = useAppSelector(
    (state) =>
      selectSavedPlaces(state).filter(({ id }) => placeIds.includes(id)),
    shallowEqual,
  );
  const historySpan = mergeAllSpans(places.map(({ span }) => span));
  // Results are matched to places by position, so other places start afresh.
  const key = places.map(({ id }) => id).join();

  if (historySpan)
    return (
      <ComparisonContent key={key} places={places} historySpan={historySpan} />
    );
  return (
    <ScrollScreen>
      <EmptyState
        icon="analytics-outline"
        title={t("compare.emptyTitle")}
        message={t("compare.emptyMessage")}
      >
        <AppButton label={t("list.openSaved")} onPress={navigation.goBack} />
      </EmptyState>
    </ScrollScreen>
  );
}

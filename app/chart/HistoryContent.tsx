import { useLayoutEffect, type RefObject } from "react";
import type { ScrollView } from "react-native";
import { shallowEqual } from "react-redux";
import useLatestCallback from "use-latest-callback";
import { HistoryChart } from "@/components/chart/HistoryChart";
import { RangeControl } from "@/components/chart/RangeControl";
import { SpanDetails } from "@/components/chart/SpanDetails";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import { NoteDialog } from "@/components/excursions/NoteDialog";
import { CHART_SKELETON_HEIGHT } from "@/constants/chart";
import { useExportParams } from "@/hooks/chart/useChartExport";
import { useHistoryViews } from "@/hooks/chart/useHistoryViews";
import { useViewport } from "@/hooks/chart/useViewport";
import { useDialog } from "@/hooks/common/useDialog";
import type { TimeSpan } from "@/types/history/record.types";
import type { NoteRequest } from "@/types/place/noteRequest.types";
import type { Place } from "@/types/place/place.types";

interface HistoryContentProps {
  place: Place;
  historySpan: TimeSpan;
  /** The chart zooms to it whenever it changes. */
  focusSpan?: TimeSpan;
  isDownloading: boolean;
  scrollRef: RefObject<ScrollView | null>;
}

export function HistoryContent({
  place,
  historySpan,
  focusSpan,
  isDownloading,
  scrollRef,
}: HistoryContentProps) {
  const noteDialog = useDialog<NoteRequest>();
  const viewport = useViewport(historySpan, place.stepSeconds);
  const { views, error, reloadViews } = useHistoryViews(
    [place.id],
    viewport.span,
  );
  const view = views?.[0];
  useExportParams({ placeIds: [place.id], chartSpan: viewport.span });

  const zoomToExcursion = useLatestCallback((span: TimeSpan) => {
    viewport.focusSpan(span);
    scrollRef.current?.scrollTo({ y: 0 });
  });
  useLayoutEffect(() => {
    if (focusSpan) zoomToExcursion(focusSpan);
  }, [focusSpan, zoomToExcursion]);

  return (
    <>
      <RangeControl viewport={viewport} />
      {error && <ErrorNotice error={error} onRetry={reloadViews} />}
      {!view && !error && <SkeletonCard bodyHeight={CHART_SKELETON_HEIGHT} />}
      {view && (
        <>
          <HistoryChart placeId={place.id} view={view} viewport={viewport} />
          <SpanDetails
            place={place}
            view={view}
            isSettled={
              !viewport.isPinching && shallowEqual(view.span, viewport.span)
            }
            isDownloading={isDownloading}
            onZoom={zoomToExcursion}
            onAddNote={noteDialog.openDialog}
          />
        </>
      )}
      {noteDialog.item && (
        <NoteDialog
          request={noteDialog.item}
          onClose={noteDialog.closeDialog}
        />
      )}
    </>
  );
}

import { skipToken } from "@reduxjs/toolkit/query/react";
import { useState } from "react";
import { useHasFutureChange } from "@/hooks/place/useHasFutureChange";
import { chartApi } from "@/store/api/chart.api";
import { selectOutcome } from "@/store/api/queryOutcome";
import type { SpanFindings } from "@/types/history/chart.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { Place } from "@/types/place/place.types";
import { listDayPages } from "@/utils/chart/dayPages";

export interface LoadedFindings {
  findings: SpanFindings;
  view: HistoryView;
}

/**
 * Loads the verdict, excursions and days once the chart has settled on `view`, so that they never
 * delay it. Until then `loaded` keeps the previous ones, paired with their own view.
 */
export function useFindings(
  place: Place,
  view: HistoryView,
  isSettled: boolean,
) {
  const hasFutureChange = useHasFutureChange(place);
  const { data, error, isPending, refetch } = chartApi.useReadFindingsQuery(
    isSettled
      ? {
          placeId: place.id,
          span: view.span,
          daySpan: listDayPages(view, 1).at(0),
          hasFutureChange,
        }
      : skipToken,
    { selectFromResult: selectOutcome },
  );
  const [loaded, setLoaded] = useState<LoadedFindings | null>(null);
  const isCurrent = !isPending && !error && place.refreshProgress === null;
  if (isCurrent && data && (data !== loaded?.findings || view !== loaded.view))
    setLoaded({ findings: data, view });
  return { loaded, isCurrent, error, reloadFindings: () => void refetch() };
}

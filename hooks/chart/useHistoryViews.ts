import { useState } from "react";
import { shallowEqual } from "react-redux";
import { chartApi } from "@/store/api/chart.api";
import { selectOutcome } from "@/store/api/queryOutcome";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceId } from "@/types/place/place.types";
import { useColumnCount } from "./useColumnCount";

/** Loads each place's figures for a span. One query runs at a time, so a pinch never builds up a backlog. */
export function useHistoryViews(placeIds: PlaceId[], span: TimeSpan) {
  const columnCount = useColumnCount();
  const [requestedSpan, setRequestedSpan] = useState(span);
  const { data, error, isPending, refetch } = chartApi.useReadViewsQuery(
    { placeIds, span: requestedSpan, columnCount },
    { selectFromResult: selectOutcome },
  );
  if (!isPending && !shallowEqual(span, requestedSpan)) setRequestedSpan(span);
  return { views: data, error, reloadViews: () => void refetch() };
}

import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { shallowEqual } from "react-redux";
import { MAX_CONTENT_WIDTH } from "@/constants/layout";
import { chartApi } from "@/store/api/chart.api";
import { selectOutcome } from "@/store/api/queryOutcome";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceId } from "@/types/place/place.types";

const WINDOW_POINTS_PER_COLUMN = 2;

/** Loads each place's figures for a span. One query runs at a time, so a pinch never builds up a backlog. */
export function useHistoryViews(placeIds: PlaceId[], span: TimeSpan) {
  const columnCount = Math.ceil(
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) /
      WINDOW_POINTS_PER_COLUMN,
  );
  const [requestedSpan, setRequestedSpan] = useState(span);
  const { data, error, isPending, refetch } = chartApi.useReadViewsQuery(
    { placeIds, span: requestedSpan, columnCount },
    { selectFromResult: selectOutcome },
  );
  if (!isPending && !shallowEqual(span, requestedSpan)) setRequestedSpan(span);
  return { views: data, error, reloadViews: () => void refetch() };
}

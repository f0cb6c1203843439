import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { shallowEqual } from "react-redux";
import { MAX_CONTENT_WIDTH } from "@/constants/layout";
import { historyApi } from "@/store/api/history.api";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceId } from "@/types/place/place.types";

const WINDOW_POINTS_PER_COLUMN = 2;

/** Loads the figures for a span. One query runs at a time, so a pinch never builds up a backlog. */
export function useHistoryView(placeId: PlaceId, span: TimeSpan) {
  const columnCount = Math.ceil(
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) /
      WINDOW_POINTS_PER_COLUMN,
  );
  const [requestedSpan, setRequestedSpan] = useState(span);
  const { data, error, isFetching, refetch } = historyApi.useReadViewQuery({
    placeId,
    span: requestedSpan,
    columnCount,
  });
  if (!isFetching && !shallowEqual(span, requestedSpan)) setRequestedSpan(span);
  return { view: data, error, reloadView: () => void refetch() };
}

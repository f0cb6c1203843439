import { skipToken } from "@reduxjs/toolkit/query/react";
import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { historyApi } from "@/store/api/history.api";
import type { PlaceId } from "@/types/place/place.types";
import { getTimeAtFraction } from "@/utils/chart/viewport";
import { containsTime } from "@/utils/time/timeSpan";
import type { Viewport } from "./useViewport";

/** Horizontal movement beyond this moves the cursor. Vertical movement scrolls the page. */
const DRAG_THRESHOLD = 6;

/** One finger moves the cursor. Two fingers zoom and pan, with the cursor between them. */
export function useChartCursor(
  placeId: PlaceId,
  viewport: Viewport,
  getFraction: (x: number) => number,
) {
  const { span } = viewport;
  const [fraction, setFraction] = useState<number | null>(null);
  const { data } = historyApi.useReadNearestRecordQuery(
    fraction === null
      ? skipToken
      : { placeId, span, time: getTimeAtFraction(span, fraction) },
    // Loading flags would render the chart again for nothing.
    { selectFromResult: (result) => ({ data: result.data }) },
  );
  const moveCursor = ({ x }: { x: number }) => setFraction(getFraction(x));

  const gesture = Gesture.Simultaneous(
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onEnd(moveCursor),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
      .onStart(moveCursor)
      .onUpdate(moveCursor),
    Gesture.Pinch()
      .runOnJS(true)
      .onStart(({ focalX }) => viewport.startPinch(getFraction(focalX)))
      .onUpdate(({ scale, focalX, numberOfPointers }) => {
        // When one finger lifts, the focal point jumps to the other.
        if (numberOfPointers < 2) return;
        viewport.updatePinch(scale, getFraction(focalX));
        moveCursor({ x: focalX });
      }),
  );

  return {
    gesture,
    fraction,
    record: data && containsTime(span, data.timestamp) ? data : null,
  };
}

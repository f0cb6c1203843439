import { useMemo } from "react";
import {
  Gesture,
  type PinchGestureHandlerEventPayload,
} from "react-native-gesture-handler";
import useLatestCallback from "use-latest-callback";
import { PLOT_MARGINS } from "@/constants/chart";
import type { PlotPosition } from "@/types/history/chart.types";
import { clampValue } from "@/utils/number/rounding";
import type { Viewport } from "./useViewport";

/** Horizontal movement beyond this moves the cursor. Vertical movement scrolls the page. */
const DRAG_THRESHOLD = 6;

type PinchEvent = PinchGestureHandlerEventPayload & {
  numberOfPointers: number;
};

/** One finger moves the cursor. Two fingers zoom and pan, with the cursor between them. */
export function useChartGesture(
  viewport: Viewport,
  plotWidth: number,
  onTouch: (position: PlotPosition) => void,
) {
  const getPlotX = (x: number) =>
    clampValue(x - PLOT_MARGINS.left, 0, plotWidth);

  const moveCursor = useLatestCallback(({ x, y }: PlotPosition) =>
    onTouch({ x: getPlotX(x), y: y - PLOT_MARGINS.top }),
  );
  const startPinch = useLatestCallback(({ focalX }: PinchEvent) =>
    viewport.startPinch(getPlotX(focalX) / plotWidth),
  );
  const updatePinch = useLatestCallback(
    ({ scale, focalX, focalY, numberOfPointers }: PinchEvent) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      viewport.updatePinch(scale, getPlotX(focalX) / plotWidth);
      moveCursor({ x: focalX, y: focalY });
    },
  );
  const endPinch = useLatestCallback(viewport.endPinch);

  return useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Tap()
          .runOnJS(true)
          .maxDistance(DRAG_THRESHOLD)
          .onEnd(moveCursor),
        Gesture.Pan()
          .runOnJS(true)
          .maxPointers(1)
          .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
          .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
          .onStart(moveCursor)
          .onUpdate(moveCursor),
        Gesture.Pinch()
          .runOnJS(true)
          .onStart(startPinch)
          .onUpdate(updatePinch)
          .onEnd(endPinch),
      ),
    [moveCursor, startPinch, updatePinch, endPinch],
  );
}

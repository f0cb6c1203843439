import { useMemo, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import useLatestCallback from "use-latest-callback";
import { PLOT_MARGINS } from "@/constants/chart";
import {
  CARD_PADDING,
  MAX_CONTENT_WIDTH,
  PAGE_PADDING,
} from "@/constants/layout";
import type { TimeAxis } from "@/types/history/chart.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { Viewport } from "./useViewport";

/** A pinch rescales the loaded columns at once. Any other change of span is drawn once, when it has loaded. */
export function useTimeAxis(viewport: Viewport, loadedSpan: TimeSpan) {
  const { width: frameWidth } = useSafeAreaFrame();
  // The estimate is usually exact, which saves drawing a second time after layout.
  const [outerWidth, setOuterWidth] = useState(
    Math.min(frameWidth, MAX_CONTENT_WIDTH) - 2 * (PAGE_PADDING + CARD_PADDING),
  );
  const width = outerWidth - PLOT_MARGINS.left - PLOT_MARGINS.right;
  const { from, to } = viewport.isSetByPinch ? viewport.span : loadedSpan;
  return {
    axis: useMemo(
      (): TimeAxis => ({ span: { from, to }, width }),
      [from, to, width],
    ),
    handleLayout: useLatestCallback(({ nativeEvent }: LayoutChangeEvent) =>
      setOuterWidth(nativeEvent.layout.width || outerWidth),
    ),
  };
}

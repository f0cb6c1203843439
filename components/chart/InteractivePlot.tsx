import { memo, useMemo } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import {
  GestureDetector,
  type ComposedGesture,
} from "react-native-gesture-handler";
import { AppText } from "@/components/ui/AppText";
import { PLOT_MARGINS } from "@/constants/chart";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useChartGesture } from "@/hooks/chart/useChartGesture";
import type { Viewport } from "@/hooks/chart/useViewport";
import type { ChartCursor, Panel, TimeAxis } from "@/types/history/chart.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { snapCursor } from "@/utils/chart/cursorSnap";
import { buildTimeTicks } from "@/utils/chart/timeTicks";
import { getFractionAtTime } from "@/utils/chart/viewport";
import { CursorOverlay } from "./CursorOverlay";
import { PanelDrawing } from "./PanelDrawing";
import { ZoomControls } from "./ZoomControls";

interface InteractivePlotProps {
  panels: Panel[];
  axis: TimeAxis;
  viewport: Viewport;
  cursor: ChartCursor | null;
  onMoveCursor(time: UnixSeconds): void;
  onLayout(event: LayoutChangeEvent): void;
}

type PlotProps = Pick<
  InteractivePlotProps,
  "panels" | "axis" | "cursor" | "onLayout"
> & { gesture: ComposedGesture };

/** Memoized, so that choosing a range draws nothing until that range has loaded. */
const Plot = memo(function Plot({
  panels,
  axis,
  cursor,
  gesture,
  onLayout,
}: PlotProps) {
  const { t, formatter } = useLocalization();
  const timeTicks = useMemo(
    () => buildTimeTicks(axis.span, axis.width, formatter),
    [axis, formatter],
  );
  const isEmpty = panels[0].series.every(({ points }) => points.length === 0);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={onLayout}>
        {panels.map((panel) => (
          <View
            key={panel.quantity}
            accessible
            role="img"
            aria-label={panel.summary}
          >
            <PanelDrawing
              panel={panel}
              width={axis.width}
              timeTicks={timeTicks}
              hasTimeLabels={panel === panels.at(-1)}
            />
            {cursor && (
              <CursorOverlay
                panel={panel}
                records={cursor.records}
                x={getFractionAtTime(axis.span, cursor.time) * axis.width}
              />
            )}
          </View>
        ))}
        {isEmpty && (
          <AppText variant="detail" isMuted isCentered style={styles.emptyText}>
            {t("chart.noRecords")}
          </AppText>
        )}
      </View>
    </GestureDetector>
  );
});

/** Panels on one time axis, with the cursor, the gestures and the zoom buttons. */
export function InteractivePlot({
  viewport,
  onMoveCursor,
  ...plotProps
}: InteractivePlotProps) {
  const { panels, axis, cursor } = plotProps;
  const gesture = useChartGesture(viewport, axis.width, (position) =>
    onMoveCursor(snapCursor(panels, axis, position)),
  );
  const fraction = cursor ? getFractionAtTime(axis.span, cursor.time) : 0.5;
  return (
    <>
      <Plot {...plotProps} gesture={gesture} />
      <ZoomControls viewport={viewport} anchorFraction={fraction} />
    </>
  );
}

const styles = StyleSheet.create({
  emptyText: {
    position: "absolute",
    top: "38%",
    left: PLOT_MARGINS.left,
    right: PLOT_MARGINS.right,
  },
});

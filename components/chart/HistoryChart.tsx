import { useState } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import {
  CARD_PADDING,
  MAX_CONTENT_WIDTH,
  PAGE_PADDING,
} from "@/constants/layout";
import { QUANTITIES } from "@/constants/limits";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useChartCursor } from "@/hooks/chart/useChartCursor";
import type { Viewport } from "@/hooks/chart/useViewport";
import type { HistoryView } from "@/types/history/statistics.types";
import type { PlaceId } from "@/types/place/place.types";
import { clampValue } from "@/utils/number/rounding";
import { PLOT_MARGINS } from "./chartLayout";
import { ChartLegend } from "./ChartLegend";
import { ChartPanel } from "./ChartPanel";
import { CursorReadout } from "./CursorReadout";
import { ZoomControls } from "./ZoomControls";

interface HistoryChartProps {
  placeId: PlaceId;
  view: HistoryView;
  viewport: Viewport;
}

export function HistoryChart({ placeId, view, viewport }: HistoryChartProps) {
  const { t, formatter } = useLocalization();
  const { width: frameWidth } = useSafeAreaFrame();
  // The estimate is usually exact, which saves drawing a second time after layout.
  const [width, setWidth] = useState(
    Math.min(frameWidth, MAX_CONTENT_WIDTH) - 2 * (PAGE_PADDING + CARD_PADDING),
  );
  const plotWidth = width - PLOT_MARGINS.left - PLOT_MARGINS.right;
  const cursor = useChartCursor(placeId, viewport, (x) =>
    clampValue((x - PLOT_MARGINS.left) / plotWidth, 0, 1),
  );
  const { span } = viewport;

  return (
    <AppCard>
      <AppText variant="label">{formatter.formatSpan(span)}</AppText>
      <ChartLegend
        hasLimits={view.limitPeriods.length > 0}
        hasUncertainSpans={view.uncertainSpans.length > 0}
      />
      <CursorReadout record={cursor.record} />
      <GestureDetector gesture={cursor.gesture} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) =>
            setWidth(nativeEvent.layout.width || width)
          }
        >
          {QUANTITIES.map((quantity) => (
            <ChartPanel
              key={quantity}
              quantity={quantity}
              view={view}
              span={span}
              plotWidth={plotWidth}
              cursorRecord={cursor.record}
            />
          ))}
        </View>
      </GestureDetector>
      {view.statistics.recordCount === 0 && (
        <AppText variant="detail" isMuted isCentered>
          {t("chart.noRecords")}
        </AppText>
      )}
      <ZoomControls
        viewport={viewport}
        anchorFraction={cursor.fraction ?? 0.5}
      />
    </AppCard>
  );
}

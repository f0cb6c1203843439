import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";
import type { HistoryRecord, TimeSpan } from "@/types/history/record.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { Quantity } from "@/types/sensor/measurement.types";
import {
  buildPanelGeometry,
  createTimeScale,
} from "@/utils/chart/panelGeometry";
import { PLOT_HEIGHTS, PLOT_MARGINS } from "./chartLayout";
import { PanelDrawing } from "./PanelDrawing";

interface ChartPanelProps {
  quantity: Quantity;
  view: HistoryView;
  /** During a gesture this runs ahead of `view.span`, and the loaded columns are rescaled to it. */
  span: TimeSpan;
  plotWidth: number;
  cursorRecord: HistoryRecord | null;
}

export function ChartPanel({
  quantity,
  view,
  span,
  plotWidth,
  cursorRecord,
}: ChartPanelProps) {
  const { t, formatter } = useLocalization();
  const { bodyText, cardFill, series } = usePalette();
  const { from, to } = span;
  const height = PLOT_HEIGHTS[quantity];
  const geometry = useMemo(
    () =>
      buildPanelGeometry(
        view,
        quantity,
        { span: { from, to }, width: plotWidth, height },
        formatter,
      ),
    [view, quantity, from, to, plotWidth, height, formatter],
  );
  const [min, max, mean] = (["min", "max", "mean"] as const).map((key) =>
    formatter.formatQuantity(quantity, view.statistics[quantity]?.[key]),
  );
  const summary = t("chart.summary", {
    quantity: t(`quantity.${quantity}`),
    span: formatter.formatSpan(view.span),
    min,
    max,
    mean,
  });
  const cursorX =
    cursorRecord &&
    PLOT_MARGINS.left +
      createTimeScale({ span, width: plotWidth })(cursorRecord.timestamp);
  const cursorValue = cursorRecord?.[quantity] ?? null;

  return (
    <View accessible role="img" aria-label={summary}>
      <PanelDrawing
        quantity={quantity}
        geometry={geometry}
        from={from}
        to={to}
        plotWidth={plotWidth}
        hasTimeAxis={quantity === "humidity"}
      />
      {cursorX !== null && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Line
            x1={cursorX}
            x2={cursorX}
            y1={PLOT_MARGINS.top}
            y2={PLOT_MARGINS.top + height}
            stroke={bodyText}
          />
          {cursorValue !== null && (
            <Circle
              cx={cursorX}
              cy={PLOT_MARGINS.top + geometry.getY(cursorValue)}
              r={5}
              fill={series[quantity]}
              stroke={cardFill}
              strokeWidth={2}
            />
          )}
        </Svg>
      )}
    </View>
  );
}

import {
  DOT_SIZE,
  LIMIT_DASH_PATTERN,
  SHADE_OPACITY,
  SINGLE_PLOT_HEIGHT,
  STACKED_PLOT_HEIGHTS,
} from "@/constants/chart";
import { QUANTITIES } from "@/constants/limits";
import type { Palette } from "@/constants/palette";
import type { Localization } from "@/types/common/localization.types";
import type { Panel, PathShape, TimeAxis } from "@/types/history/chart.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { Quantity } from "@/types/sensor/measurement.types";
import { buildPanelGeometry, type PanelGeometry } from "./panelGeometry";

/** Returns the quantities that have a reading in the view, or temperature when none has. */
export function listChartedQuantities(view: HistoryView): Quantity[] {
  const columns = [...view.columns, ...view.spotColumns];
  const measured = QUANTITIES.filter((quantity) =>
    columns.some((column) => column[quantity].count > 0),
  );
  return measured.length > 0 ? measured : ["temperature"];
}

function buildShapes(
  geometry: PanelGeometry,
  color: string,
  { tones, cardFill }: Palette,
): PathShape[] {
  const opacity = SHADE_OPACITY;
  const strokeLinecap = "round";
  return [
    { d: geometry.notInUsePath, fill: tones.neutral.mark, opacity },
    { d: geometry.uncertainPath, fill: tones.warning.mark, opacity },
    { d: geometry.bandPath, fill: tones.alarm.mark, opacity },
    { d: geometry.rangePath, fill: color, opacity },
    ...geometry.limitPaths.map((path) => ({
      d: path,
      stroke: tones.alarm.mark,
      strokeWidth: 1.25,
      strokeDasharray: LIMIT_DASH_PATTERN,
    })),
    {
      d: geometry.linePath,
      stroke: color,
      strokeWidth: 1.5,
      strokeLinejoin: "round",
      strokeLinecap,
    },
    {
      d: geometry.dotPath,
      stroke: color,
      strokeWidth: DOT_SIZE,
      strokeLinecap,
    },
    // Hollows out the dots of spot readings.
    {
      d: geometry.spotPath,
      stroke: cardFill,
      strokeWidth: DOT_SIZE / 2,
      strokeLinecap,
    },
  ];
}

function describePanel(
  { span, statistics }: HistoryView,
  quantity: Quantity,
  { t, formatter }: Localization,
): string {
  const figures = statistics[quantity];
  return t("chart.summary", {
    quantity: t(`quantity.${quantity}`),
    span: formatter.formatSpan(span),
    min: formatter.formatQuantity(quantity, figures?.min),
    max: formatter.formatQuantity(quantity, figures?.max),
    mean: formatter.formatQuantity(quantity, figures?.mean),
  });
}

export function buildHistoryPanels(
  view: HistoryView,
  axis: TimeAxis,
  localization: Localization,
  palette: Palette,
): Panel[] {
  const quantities = listChartedQuantities(view);
  return quantities.map((quantity, index) => {
    const height =
      quantities.length === 1
        ? SINGLE_PLOT_HEIGHT
        : STACKED_PLOT_HEIGHTS[index];
    const geometry = buildPanelGeometry(
      view,
      quantity,
      { ...axis, height },
      localization.formatter,
    );
    const color = palette.series[quantity];
    return {
      quantity,
      summary: describePanel(view, quantity, localization),
      height,
      getY: geometry.getY,
      valueTicks: geometry.valueTicks,
      series: [{ color, points: geometry.points }],
      shapes: buildShapes(geometry, color, palette),
      markers: [],
    };
  });
}

import { DOT_SIZE, SHADE_OPACITY, SINGLE_PLOT_HEIGHT } from "@/constants/chart";
import type { Palette } from "@/constants/palette";
import type { Localization } from "@/types/common/localization.types";
import type { Panel, PathShape, TimeAxis } from "@/types/history/chart.types";
import type { HistoryView } from "@/types/history/statistics.types";
import { buildComparisonGeometry, getLineStyle } from "./comparison";
import { placeMarkers } from "./lineMarkers";
import type { PanelGeometry } from "./panelGeometry";

function buildLineShapes(
  { rangePath, linePath, dotPath }: PanelGeometry,
  style: ReturnType<typeof getLineStyle>,
): PathShape[] {
  const { stroke } = style;
  return [
    { d: rangePath, fill: stroke, opacity: SHADE_OPACITY },
    { d: linePath, ...style, strokeLinejoin: "round" },
    { d: dotPath, stroke, strokeWidth: DOT_SIZE, strokeLinecap: "round" },
  ];
}

export function buildComparisonPanel(
  views: HistoryView[],
  axis: TimeAxis,
  { t, formatter }: Localization,
  palette: Palette,
): Panel {
  const quantity = "temperature";
  const height = SINGLE_PLOT_HEIGHT;
  const geometries = buildComparisonGeometry(
    views,
    quantity,
    { ...axis, height },
    formatter,
  );
  // They share one scale, but a view without records has no ticks.
  const { getY, valueTicks } =
    geometries.find(({ points }) => points.length > 0) ?? geometries[0];
  return {
    quantity,
    summary: `${t("quantity.temperature")}, ${formatter.formatSpan(views[0].span)}`,
    height,
    getY,
    valueTicks,
    series: geometries.map(({ points }, index) => ({
      color: palette.comparison[index],
      points,
    })),
    shapes: geometries.flatMap((geometry, index) =>
      buildLineShapes(geometry, getLineStyle(palette, index)),
    ),
    markers: placeMarkers(geometries, axis, palette),
  };
}

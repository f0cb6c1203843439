import { sort } from "d3-array";
import {
  DOT_SIZE,
  MARKER_RADIUS,
  SHADE_OPACITY,
  SINGLE_PLOT_HEIGHT,
} from "@/constants/chart";
import type { Palette } from "@/constants/palette";
import type { Localization } from "@/types/common/localization.types";
import type {
  ChartPoint,
  LineMarker,
  Panel,
  PathShape,
  TimeAxis,
} from "@/types/history/chart.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { clampValue } from "@/utils/number/rounding";
import { buildComparisonGeometry, getLineStyle } from "./comparison";
import { createTimeScale, type PanelGeometry } from "./panelGeometry";
import { getTimeAtFraction } from "./viewport";

/** A dash pattern does not show on a jagged line or on dots, so each place also has a letter. */
export const LINE_LETTERS = "ABCDEFGHIJKL";

const MARKER_CANDIDATE_COUNT = 7;

/** Returns the point near `targetTime` that has their median value, so that a letter hides no peak. */
function findMarkerPoint(points: ChartPoint[], targetTime: UnixSeconds) {
  const nearest = sort(points, ([time]) => Math.abs(time - targetTime)).slice(
    0,
    MARKER_CANDIDATE_COUNT,
  );
  const values = sort(nearest.map(([, value]) => value));
  return nearest.find(
    ([, value]) => value === values[Math.floor(values.length / 2)],
  );
}

/** Spreads the letters along the time axis, so that those of close lines do not overlap. */
function placeMarkers(
  geometries: PanelGeometry[],
  axis: TimeAxis,
  palette: Palette,
): LineMarker[] {
  const getX = createTimeScale(axis);
  return geometries.flatMap(({ points, getY }, index) => {
    const targetTime = getTimeAtFraction(
      axis.span,
      (index + 0.5) / geometries.length,
    );
    const point = findMarkerPoint(points, targetTime);
    if (!point) return [];
    const [time, value] = point;
    return {
      x: clampValue(getX(time), MARKER_RADIUS, axis.width - MARKER_RADIUS),
      y: getY(value),
      letter: LINE_LETTERS[index],
      color: palette.comparison[index],
    };
  });
}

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

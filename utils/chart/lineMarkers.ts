import { sort } from "d3-array";
import { MARKER_RADIUS } from "@/constants/chart";
import type { Palette } from "@/constants/palette";
import type {
  ChartPoint,
  LineMarker,
  TimeAxis,
} from "@/types/history/chart.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { clampValue } from "@/utils/number/rounding";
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
export function placeMarkers(
  geometries: PanelGeometry[],
  axis: Pick<TimeAxis, "span" | "width">,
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

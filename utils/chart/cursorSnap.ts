import { least, median } from "d3-array";
import { PLOT_MARGINS } from "@/constants/chart";
import type {
  ChartPoint,
  Panel,
  PlotPosition,
  TimeAxis,
} from "@/types/history/chart.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { clampValue } from "@/utils/number/rounding";
import { createTimeScale } from "./panelGeometry";
import { getTimeAtFraction } from "./viewport";

const SNAP_RADIUS = 10;
/** With no more points than this within the radius, a finger can pick each by its time. */
const MAX_SPARSE_POINT_COUNT = 5;
/** A point this far from the median of its line is a peak. */
const MIN_PEAK_HEIGHT = 4;
/** Breaks the tie between peaks whose strokes are equally close. */
const TIP_DISTANCE_WEIGHT = 0.01;

function listCandidates(
  points: ChartPoint[],
  { getY }: Panel,
  axis: TimeAxis,
  { x, y }: PlotPosition,
) {
  const getX = createTimeScale(axis);
  const from = getX.invert(x - SNAP_RADIUS);
  const to = getX.invert(x + SNAP_RADIUS);
  const medianY = getY(median(points, ([, value]) => value) ?? 0);
  const nearPoints = points.filter(([time]) => time >= from && time <= to);
  const isSparse = nearPoints.length <= MAX_SPARSE_POINT_COUNT;
  return nearPoints.map(([time, value]) => {
    const tipY = getY(value);
    // A peak is touched anywhere along its stroke, from the median to its tip.
    const strokeY = clampValue(
      y,
      Math.min(tipY, medianY),
      Math.max(tipY, medianY),
    );
    return {
      time,
      isPeak: !isSparse && Math.abs(tipY - medianY) >= MIN_PEAK_HEIGHT,
      distance:
        Math.hypot(getX(time) - x, isSparse ? 0 : strokeY - y) +
        TIP_DISTANCE_WEIGHT * Math.abs(tipY - y),
    };
  });
}

/**
 * Returns the time of the drawn point that a touch selects, preferring peaks. One point of
 * width can hold thousands of records, so the time under the finger would miss them.
 * `position` is relative to the first panel's plot.
 */
export function snapCursor(
  [panel, ...lowerPanels]: Panel[],
  axis: TimeAxis,
  position: PlotPosition,
): UnixSeconds {
  const { x, y } = position;
  const bottom = panel.height + PLOT_MARGINS.bottom;
  if (y > bottom && lowerPanels.length > 0)
    return snapCursor(lowerPanels, axis, {
      x,
      y: y - bottom - PLOT_MARGINS.top,
    });

  const candidates = panel.series.flatMap(({ points }) =>
    listCandidates(points, panel, axis, position),
  );
  const peaks = candidates.filter(({ isPeak }) => isPeak);
  const nearest = least(
    peaks.length > 0 ? peaks : candidates,
    ({ distance }) => distance,
  );
  return nearest?.time ?? getTimeAtFraction(axis.span, x / axis.width);
}

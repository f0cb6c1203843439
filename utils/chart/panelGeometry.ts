import { extent, sum } from "d3-array";
import { scaleLinear } from "d3-scale";
import { line } from "d3-shape";
import { LIMIT_DEFINITIONS } from "@/constants/limits";
import type { ChartPoint, TimeAxis } from "@/types/history/chart.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { Hundredths, Quantity } from "@/types/sensor/measurement.types";
import type { Formatter } from "@/utils/format/formatter";
import { convertToDisplayUnit } from "@/utils/number/rounding";
import {
  buildLimitLines,
  buildPolylines,
  buildRangeOutlines,
  listExtremes,
} from "./polylines";

/** In hundredths of the display unit. Keeps sensor noise from filling the panel. */
const MIN_VALUE_PADDING = 50;
const VALUE_PADDING_FRACTION = 0.08;
const HEIGHT_PER_VALUE_TICK = 34;
/** With at most this many records in view, each is marked with a dot. */
const MAX_MARKED_RECORD_COUNT = 40;
const MIN_BAND_WIDTH = 1.5;

export interface PlotArea extends TimeAxis {
  height: number;
  /** The value axis covers these too. */
  includedValues?: Hundredths[];
}

export type PanelGeometry = ReturnType<typeof buildPanelGeometry>;

export function createTimeScale({ span, width }: TimeAxis) {
  return scaleLinear([span.from, span.to], [0, width]);
}

/** Returns a full-height rectangle for each span. */
function buildBandPath(spans: TimeSpan[], area: PlotArea): string {
  if (spans.length === 0) return "";
  const getX = createTimeScale(area);
  return spans
    .filter(({ to }) => getX(to) >= 0)
    .map(({ from, to }) => {
      const left = Math.max(0, getX(from));
      const right = Math.max(
        left + MIN_BAND_WIDTH,
        Math.min(area.width, getX(to)),
      );
      return `M${left.toFixed(1)},0H${right.toFixed(1)}V${area.height}H${left.toFixed(1)}Z`;
    })
    .join("");
}

/** Computes the shapes of one chart panel, in plot coordinates, for the screen and for the report. */
export function buildPanelGeometry(
  view: HistoryView,
  quantity: Quantity,
  area: PlotArea,
  formatter: Formatter,
) {
  const polylines = buildPolylines(view, quantity);
  const rangeOutlines = buildRangeOutlines(view, quantity);
  const spotPoints = listExtremes(view.spotColumns, quantity);
  const points = [...listExtremes(view.columns, quantity), ...spotPoints];
  const limitLines = [
    ...buildLimitLines(view, `${quantity}Low`),
    ...buildLimitLines(view, `${quantity}High`),
  ];
  const convertValue = (value: Hundredths) =>
    convertToDisplayUnit(quantity, value, formatter.unit);

  const values = [points, ...limitLines].flat().map(([, value]) => value);
  const [min = 0, max = 0] = extent(
    values.concat(area.includedValues ?? []),
    convertValue,
  );
  const padding = Math.max(
    MIN_VALUE_PADDING,
    (max - min) * VALUE_PADDING_FRACTION,
  );
  const valueScale = scaleLinear(
    [min - padding, max + padding],
    [area.height, 0],
  );
  const getX = createTimeScale(area);
  const getY = (value: Hundredths) => valueScale(convertValue(value));
  const buildPath = line<ChartPoint>(
    ([time]) => getX(time),
    ([, value]) => getY(value),
  ).digits(1);
  // A round line cap draws these near-zero-length segments as dots.
  const buildDotPath = (dots: ChartPoint[]) =>
    dots
      .map(
        ([time, value]) =>
          `M${getX(time).toFixed(1)},${getY(value).toFixed(1)}h0.01`,
      )
      .join("");

  const marksEveryPoint =
    sum(view.columns, (column) => column.recordCount) <=
    MAX_MARKED_RECORD_COUNT;
  const markedPoints = polylines
    .filter(({ length }) => marksEveryPoint || length === 1)
    .flat();
  const connected = polylines.filter(({ length }) => length > 1);
  const rangePath = rangeOutlines.map(buildPath).join("");
  const spotPath = buildDotPath(spotPoints);
  const tickValues =
    points.length + limitLines.length > 0
      ? valueScale.ticks(Math.ceil(area.height / HEIGHT_PER_VALUE_TICK))
      : [];
  const tickDecimalCount = tickValues.every((value) => value % 100 === 0)
    ? 0
    : 1;

  return {
    getY,
    /** Every reading that is drawn. */
    points,
    rangePath,
    /** Includes the outline of `rangePath`. */
    linePath: connected.map(buildPath).join("") + rangePath,
    spotPath,
    /** Includes `spotPath`. */
    dotPath: buildDotPath(markedPoints) + spotPath,
    limitPaths: limitLines.map((limitLine) => buildPath(limitLine) ?? ""),
    bandPath: buildBandPath(
      view.excursionBands.filter(
        ({ kind }) => LIMIT_DEFINITIONS[kind].quantity === quantity,
      ),
      area,
    ),
    uncertainPath: buildBandPath(view.uncertainSpans, area),
    notInUsePath: buildBandPath(view.notInUseSpans, area),
    valueTicks: tickValues.map((value) => ({
      y: valueScale(value),
      label: formatter.formatNumber(value, tickDecimalCount),
    })),
  };
}

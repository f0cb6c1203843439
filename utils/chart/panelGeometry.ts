import { extent, sum } from "d3-array";
import { scaleLinear } from "d3-scale";
import { line } from "d3-shape";
import { LIMIT_DEFINITIONS } from "@/constants/limits";
import type { TimeSpan } from "@/types/history/record.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type {
  Hundredths,
  LimitKind,
  Quantity,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import type { Formatter } from "@/utils/format/formatter";
import { convertToDisplayUnit } from "@/utils/number/rounding";

/** In hundredths of the display unit. Keeps sensor noise from filling the panel. */
const MIN_VALUE_PADDING = 50;
const VALUE_PADDING_FRACTION = 0.08;
const HEIGHT_PER_VALUE_TICK = 34;
/** With at most this many records in view, each is marked with a dot. */
const MAX_MARKED_RECORD_COUNT = 40;
const MIN_BAND_WIDTH = 1.5;

type Point = [time: UnixSeconds, value: Hundredths];

export interface PlotArea {
  span: TimeSpan;
  width: number;
  height: number;
  /** The value axis covers these too. */
  includedValues?: Hundredths[];
}

export type PanelGeometry = ReturnType<typeof buildPanelGeometry>;

/** Returns polylines through each column's lowest and highest reading, split at gaps and missing values. */
export function buildPolylines(
  { columns }: Pick<HistoryView, "columns">,
  quantity: Quantity,
): Point[][] {
  const polylines: Point[][] = [[]];
  for (const [index, column] of columns.entries()) {
    const { count, min, minAt, max, maxAt } = column[quantity];
    const polyline = polylines[polylines.length - 1];
    if (count > 0 && min === max) polyline.push([minAt, min]);
    else if (count > 0 && minAt < maxAt)
      polyline.push([minAt, min], [maxAt, max]);
    else if (count > 0) polyline.push([maxAt, max], [minAt, min]);

    const nextAt = columns.at(index + 1)?.firstAt ?? column.endAt;
    if (
      nextAt > column.endAt ||
      column.innerGapCount > 0 ||
      count < column.recordCount
    )
      polylines.push([]);
  }
  return polylines.filter((polyline) => polyline.length > 0);
}

/** Returns step lines, split where the limit is disabled. */
function buildLimitLines(view: HistoryView, kind: LimitKind): Point[][] {
  const limitLines: Point[][] = [];
  const periods = view.limitPeriods.filter((period) => period.kind === kind);
  for (const [index, { from, to, value }] of periods.entries()) {
    if (index === 0 || from > periods[index - 1].to + 1) limitLines.push([]);
    limitLines[limitLines.length - 1].push([from, value], [to, value]);
  }
  return limitLines;
}

export function createTimeScale({ span, width }: Omit<PlotArea, "height">) {
  return scaleLinear([span.from, span.to], [0, width]);
}

/** Returns a full-height rectangle for each span. */
function buildBandPath(spans: TimeSpan[], area: PlotArea): string {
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
  const spotPoints = buildPolylines(
    { columns: view.spotColumns },
    quantity,
  ).flat();
  const limitLines = [
    ...buildLimitLines(view, `${quantity}Low`),
    ...buildLimitLines(view, `${quantity}High`),
  ];
  const convertValue = (value: Hundredths) =>
    convertToDisplayUnit(quantity, value, formatter.unit);

  const values = [...polylines, spotPoints, ...limitLines]
    .flat()
    .map(([, value]) => value);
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
  const buildPath = line<Point>(
    ([time]) => getX(time),
    ([, value]) => getY(value),
  ).digits(1);

  const marksEveryPoint =
    sum(view.columns, (column) => column.recordCount) <=
    MAX_MARKED_RECORD_COUNT;
  const dots = polylines
    .filter((points) => marksEveryPoint || points.length === 1)
    .flat()
    .concat(spotPoints);
  const connected = polylines.filter((points) => points.length > 1);
  const tickValues =
    polylines.length + spotPoints.length + limitLines.length > 0
      ? valueScale.ticks(Math.ceil(area.height / HEIGHT_PER_VALUE_TICK))
      : [];
  const tickDecimalCount = tickValues.every((value) => value % 100 === 0)
    ? 0
    : 1;

  return {
    getY,
    linePath: connected.map((points) => buildPath(points)).join(""),
    /** Near-zero-length segments, which a round line cap draws as dots. */
    dotPath: dots
      .map(
        ([time, value]) =>
          `M${getX(time).toFixed(1)},${getY(value).toFixed(1)}h0.01`,
      )
      .join(""),
    limitPaths: limitLines.map((points) => buildPath(points) ?? ""),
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

import { median, pairs } from "d3-array";
import { scaleLinear } from "d3-scale";
import { area } from "d3-shape";
import { GAP_FACTOR } from "@/constants/history";
import type { LogChannel, SeriesPoint } from "@/types/import/logFile.types";
import type { Hundredths } from "@/types/sensor/measurement.types";
import type { Formatter } from "@/utils/format/formatter";
import { convertToDisplayUnit } from "@/utils/number/rounding";

/** In hundredths of the display unit. It makes the range wide enough for whole-degree ticks. */
const VALUE_PADDING = 125;
const TICK_COUNT = 3;

function splitAtGaps(series: SeriesPoint[]): SeriesPoint[][] {
  const steps = pairs(series, (first, second) => second.from - first.from);
  const maxStep = GAP_FACTOR * (median(steps) ?? 0);
  const runs: SeriesPoint[][] = [];
  for (const [index, point] of series.entries()) {
    if (index === 0 || steps[index - 1] > maxStep) runs.push([]);
    runs[runs.length - 1].push(point);
  }
  return runs;
}

/** Computes the band between a channel's lowest and highest temperatures, in plot coordinates. */
export function buildPreviewGeometry(
  { series, span, minTemperature, maxTemperature }: LogChannel,
  { width, height }: { width: number; height: number },
  formatter: Formatter,
) {
  const convertValue = (value: Hundredths) =>
    convertToDisplayUnit("temperature", value, formatter.unit);
  const getX = scaleLinear([span.from, span.to], [0, width]);
  const getY = scaleLinear(
    [
      convertValue(minTemperature) - VALUE_PADDING,
      convertValue(maxTemperature) + VALUE_PADDING,
    ],
    [height, 0],
  );
  const buildBand = area<SeriesPoint>(
    ({ from, to }) => getX((from + to) / 2),
    ({ min }) => getY(convertValue(min)),
    ({ max }) => getY(convertValue(max)),
  ).digits(1);
  return {
    bandPath: splitAtGaps(series)
      .map((run) => buildBand(run))
      .join(""),
    valueTicks: getY.ticks(TICK_COUNT).map((value) => ({
      y: getY(value),
      label: formatter.formatNumber(value, 0),
    })),
  };
}

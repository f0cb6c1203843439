import { extent } from "d3-array";
import type { Palette } from "@/constants/palette";
import type { Localization } from "@/types/common/localization.types";
import type { HistoryView, Statistics } from "@/types/history/statistics.types";
import type { Quantity } from "@/types/sensor/measurement.types";
import type { Formatter } from "@/utils/format/formatter";
import { buildPanelGeometry, type PlotArea } from "./panelGeometry";

export const MAX_COMPARED_PLACE_COUNT = 12;

/** Logs start and end a few minutes apart, which does not affect the comparison. */
const MIN_COMPARABLE_COVERAGE = 0.95;

const DASH_PATTERNS = [
  [],
  [7, 3],
  [1.5, 2.5],
  [9, 3, 1.5, 3],
  [3.5, 3.5],
  [15, 4],
];
const STROKE_WIDTHS = [1.3, 2.4];

/** Each of the twelve lines has its own pair of dash pattern and width, so that none depends on its colour. */
export function getLineStyle({ comparison }: Palette, index: number) {
  return {
    stroke: comparison[index],
    strokeDasharray: DASH_PATTERNS[index % DASH_PATTERNS.length],
    strokeWidth: STROKE_WIDTHS[Math.floor(index / DASH_PATTERNS.length)],
  };
}

/** Returns each view's shapes on one value scale, without limits. */
export function buildComparisonGeometry(
  views: HistoryView[],
  quantity: Quantity,
  area: PlotArea,
  formatter: Formatter,
) {
  const values = views
    .flatMap((view) => [...view.columns, ...view.spotColumns])
    .map((column) => column[quantity])
    .flatMap(({ count, min, max }) => (count > 0 ? [min, max] : []));
  const includedValues = extent(values).filter((value) => value !== undefined);
  return views.map((view) =>
    buildPanelGeometry(
      { ...view, limitPeriods: [] },
      quantity,
      { ...area, includedValues },
      formatter,
    ),
  );
}

/** Marks the places with the highest and lowest mean temperature. The extremes decide when a place has no mean. */
export function markExtremePlaces(statistics: Statistics[]) {
  const temperatures = statistics.map(({ temperature }) => temperature);
  const hasMeans = temperatures.every((figures) => figures?.mean !== null);

  function markExtreme(side: "min" | "max"): boolean[] {
    const values = temperatures.map(
      (figures) => figures?.[hasMeans ? "mean" : side],
    );
    const [min, max] = extent(values, (value) => value);
    return values.map((value) => min !== max && value === { min, max }[side]);
  }

  const coldestMarks = markExtreme("min");
  return markExtreme("max").map((isWarmest, index) => ({
    isWarmest,
    isColdest: coldestMarks[index],
  }));
}

/** Says why a place's figures are not like the others'. Returns "" when they are. */
export function describeComparisonCaveats(
  {
    statistics,
    coverage,
    isSpotData,
    hasUnverifiedFile,
    notInUseSpans,
    uncertainSpans,
  }: HistoryView,
  { t, formatter }: Localization,
): string {
  const isPartial = coverage !== null && coverage < MIN_COMPARABLE_COVERAGE;
  const isAlwaysInUse = notInUseSpans.length === 0;
  const caveats = [
    isSpotData && t("chart.spotLegend"),
    statistics.rangeCount > 0 && t("chart.rangeLegend"),
    uncertainSpans.length > 0 && t("doubt.legend"),
    isPartial &&
      `${t("statistics.coverage")} ${formatter.formatCoverage(coverage)}`,
    isAlwaysInUse && statistics.recordCount === 0 && t("chart.noRecords"),
    !isAlwaysInUse && t("compare.withoutUnusedTime"),
    hasUnverifiedFile && t("verdict.reason.unverifiedFile"),
  ];
  return caveats.filter(Boolean).join(" · ");
}

import {
  layOutLines,
  type Line,
  type Section,
} from "@/service/report/html/blocks";
import { markup } from "@/service/report/html/markup";
import { estimateTextHeight } from "@/service/report/html/measureText";
import { FONTS, VERDICT_BOX } from "@/service/report/html/metrics";
import type { Localization } from "@/types/common/localization.types";
import type { PlaceReport, ReportContext } from "@/types/export/report.types";
import {
  describeJudged,
  describeShortRuns,
  describeSpotExceedances,
  describeTimeNotInUse,
  describeUnjudged,
} from "@/utils/format/verdictText";
import { formatExcursionCounts } from "./figures";
import { describeReasons } from "./unknownTimeSections";
import {
  describeCaveats,
  describeJudgedStart,
  describeLimitsInForce,
} from "./verdictLines";

function listVerdictLines(
  report: PlaceReport,
  localization: Localization,
): Line[] {
  const { t } = localization;
  const { verdict, view } = report;
  return [
    verdict.status !== "none" && {
      text: describeJudged(verdict, localization),
      font: "strong",
    },
    ...describeLimitsInForce(view, localization),
    describeJudgedStart(report, localization),
    ...describeUnjudged(verdict, view.statistics, localization),
    view.columns.length + view.spotColumns.length === 0 && t("chart.noRecords"),
    ...describeSpotExceedances(verdict, localization),
    describeShortRuns(verdict.excursionTotals, localization),
    view.statistics.rangeCount > 0 && t("report.hourlyRanges"),
    describeTimeNotInUse(view.notInUseSpans, localization),
    ...[
      ...describeReasons(verdict, localization),
      ...describeCaveats(report, localization),
    ].map((text): Line => ({ text, font: "strong", tone: "incomplete" })),
  ];
}

export function buildVerdictSection(
  report: PlaceReport,
  context: ReportContext,
): Section {
  const { t, formatter, width } = context;
  const { place, view, verdict } = report;
  const { padding, pillWidth, figuresHeight } = VERDICT_BOX;
  const innerWidth = width - 2 * padding;
  const [excursionCount, unnotedCount] = formatExcursionCounts(report, context);
  const figures = [
    [t("report.excursions"), excursionCount],
    [t("report.unnoted"), unnotedCount],
    [t("statistics.coverage"), formatter.formatCoverage(view.coverage)],
    [
      t(view.isSpotData ? "report.spot.title" : "report.records"),
      formatter.formatCount(view.statistics.recordCount),
    ],
  ].map(
    ([label, value]) =>
      markup`<div><dt class="small">${label}</dt><dd class="heading">${value}</dd></div>`,
  );
  return {
    headHeight:
      estimateTextHeight(place.name, FONTS.place, innerWidth - pillWidth) +
      figuresHeight +
      2 * padding,
    blocks: layOutLines(listVerdictLines(report, context), innerWidth),
    renderPart: (lines) => markup`<div class="verdict">
      <div><h2 class="place">${place.name}</h2><span class="heading pill ${verdict.status}">${t(`verdict.${verdict.status}`)}</span></div>
      <dl>${figures}</dl>${lines}
    </div>`,
  };
}

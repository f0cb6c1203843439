import type { Line, Section } from "@/service/report/html/blocks";
import { buildTable } from "@/service/report/html/table";
import type { Localization } from "@/types/common/localization.types";
import type { PlaceReport, ReportContext } from "@/types/export/report.types";
import {
  describeSpotExceedances,
  describeTimeNotInUse,
  describeUnjudged,
} from "@/utils/format/verdictText";
import {
  buildStatisticColumns,
  formatExcursionCounts,
  formatStatisticCells,
} from "./figures";
import { describeUnknownTotal } from "./unknownTimeSections";
import {
  describeCaveats,
  describeJudgedStart,
  describeLimitsInForce,
} from "./verdictLines";

const PLACE_COLUMN_WIDTH = 104;

function buildPlaceCell(
  { place, view }: PlaceReport,
  localization: Localization,
): Line[] {
  return [
    { text: place.name, font: "strong" },
    ...describeLimitsInForce(view, localization).map((text): Line => ({
      text,
      font: "small",
      tone: "muted",
    })),
  ];
}

function buildVerdictCell(
  report: PlaceReport,
  localization: Localization,
): Line[] {
  const { verdict, view } = report;
  const remarks = [
    describeJudgedStart(report, localization),
    ...describeUnjudged(verdict, view.statistics, localization),
    ...describeSpotExceedances(verdict, localization),
    describeTimeNotInUse(view.notInUseSpans, localization),
    describeUnknownTotal(verdict, localization),
    ...describeCaveats(report, localization),
  ];
  return [
    {
      text: localization.t(`verdict.${verdict.status}`),
      font: "strong",
      tone: verdict.status,
    },
    ...remarks.map((text): Line => text && { text, font: "small" }),
  ];
}

/** One row for each place that has a log, or no records at all. */
export function buildOverviewSection(
  reports: PlaceReport[],
  context: ReportContext,
): Section {
  const { t, formatter, width } = context;
  return buildTable(
    {
      title: t("report.overview"),
      columns: [
        { title: t("place.title"), width: PLACE_COLUMN_WIDTH },
        ...buildStatisticColumns("temperature", context),
        { title: t("statistics.coverage"), width: 54, isNumeric: true },
        { title: t("report.excursionsShort"), width: 54, isNumeric: true },
        { title: t("report.unnoted"), width: 38, isNumeric: true },
        { title: t("report.verdict") },
      ],
      items: reports,
      buildCells: (report) => [
        buildPlaceCell(report, context),
        ...formatStatisticCells("temperature", report.view.statistics, context),
        formatter.formatCoverage(report.view.coverage),
        ...formatExcursionCounts(report, context),
        buildVerdictCell(report, context),
      ],
    },
    width,
  );
}

function describeHumidity(
  { view }: PlaceReport,
  { t, formatter }: Localization,
): Line {
  const { humidity } = view.statistics;
  return (
    humidity && {
      text: t("report.spot.humidity", {
        min: formatter.formatQuantity("humidity", humidity.min),
        max: formatter.formatQuantity("humidity", humidity.max),
      }),
      font: "small",
    }
  );
}

function buildReadingsCell(
  report: PlaceReport,
  localization: Localization,
): Line[] {
  const { formatter } = localization;
  const { statistics, spotColumns } = report.view;
  const dates = [
    spotColumns[0].firstAt,
    spotColumns[spotColumns.length - 1].lastAt,
  ].map(formatter.formatDate);
  return [
    formatter.formatCount(statistics.recordCount),
    { text: [...new Set(dates)].join(" – "), font: "small" },
    describeHumidity(report, localization),
  ];
}

/** One row for each place that has only spot readings. */
export function buildSpotSection(
  reports: PlaceReport[],
  context: ReportContext,
): Section {
  const { t, width } = context;
  return buildTable(
    {
      title: t("report.spot.title"),
      caption: t("chart.spotNotice"),
      columns: [
        { title: t("place.title"), width: PLACE_COLUMN_WIDTH },
        ...buildStatisticColumns("temperature", context),
        { title: t("report.spot.readings"), width: 112, isNumeric: true },
        { title: t("report.verdict") },
      ],
      items: reports,
      buildCells: (report) => [
        buildPlaceCell(report, context),
        ...formatStatisticCells("temperature", report.view.statistics, context),
        buildReadingsCell(report, context),
        buildVerdictCell(report, context),
      ],
    },
    width,
  );
}

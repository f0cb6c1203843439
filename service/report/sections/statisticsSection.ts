import { QUANTITIES } from "@/constants/limits";
import type { Section } from "@/service/report/html/blocks";
import { TIME_COLUMN_WIDTH } from "@/service/report/html/metrics";
import { buildTable, type Cell } from "@/service/report/html/table";
import type { Localization } from "@/types/common/localization.types";
import type { PlaceReport, ReportContext } from "@/types/export/report.types";
import type { LimitKind, Quantity } from "@/types/sensor/measurement.types";
import { describeSpotReadings } from "@/utils/chart/readingText";
import { MISSING_VALUE } from "@/utils/format/formatter";
import { subtractSpans } from "@/utils/time/spanSet";

/** Counts only time within the period. It is a dash when no such limit judged a log. */
function formatTimeBeyond(
  { view, verdict }: PlaceReport,
  kind: LimitKind,
  { formatter }: Localization,
): string {
  const totals = verdict.excursionTotals;
  const periodsInUse = subtractSpans(view.limitPeriods, view.notInUseSpans);
  return totals &&
    !view.isSpotData &&
    periodsInUse.some((period) => period.kind === kind)
    ? formatter.formatDuration(totals.secondsBeyond[kind])
    : MISSING_VALUE;
}

export function buildStatisticsSection(
  report: PlaceReport,
  context: ReportContext,
): Section {
  const { t, formatter, width } = context;
  const { statistics } = report.view;
  const buildExtremeCell = (
    quantity: Quantity,
    value: number,
    time: number,
  ): Cell => [
    formatter.formatQuantity(quantity, value, 2),
    { text: formatter.formatDateTime(time), font: "small", tone: "muted" },
  ];
  return buildTable(
    {
      title: t("statistics.title"),
      caption: describeSpotReadings(report.view, context),
      columns: [
        { title: "", width: 58 },
        ...[
          { title: t("statistics.min"), width: TIME_COLUMN_WIDTH },
          { title: t("statistics.max"), width: TIME_COLUMN_WIDTH },
          { title: t("statistics.mean"), width: 56 },
          { title: t("statistics.meanKinetic"), width: 62 },
          { title: t("report.timeAbove") },
          { title: t("report.timeBelow") },
        ].map((column) => ({ ...column, isNumeric: true })),
      ],
      items: QUANTITIES.flatMap((quantity) => {
        const values = statistics[quantity];
        return values ? { quantity, ...values } : [];
      }),
      buildCells: ({ quantity, min, minAt, max, maxAt, mean }) => [
        t(`quantity.${quantity}`),
        buildExtremeCell(quantity, min, minAt),
        buildExtremeCell(quantity, max, maxAt),
        formatter.formatQuantity(quantity, mean, 2),
        formatter.formatQuantity(
          quantity,
          quantity === "temperature" ? statistics.meanKineticTemperature : null,
          2,
        ),
        formatTimeBeyond(report, `${quantity}High`, context),
        formatTimeBeyond(report, `${quantity}Low`, context),
      ],
    },
    width,
  );
}

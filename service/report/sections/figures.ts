import { STATISTIC_FIELDS } from "@/constants/statistics";
import type { Column } from "@/service/report/html/table";
import type { Localization } from "@/types/common/localization.types";
import type { PlaceReport } from "@/types/export/report.types";
import type { Statistics } from "@/types/history/statistics.types";
import type { Quantity } from "@/types/sensor/measurement.types";
import { MISSING_VALUE } from "@/utils/format/formatter";

/** Returns the count of excursions and of those without a note. They are dashes unless a log was judged. */
export function formatExcursionCounts(
  { verdict, view }: PlaceReport,
  { formatter }: Localization,
): string[] {
  const totals = verdict.excursionTotals;
  return totals && (view.coverage !== null || totals.excursionCount > 0)
    ? [totals.excursionCount, totals.unnotedCount].map(formatter.formatCount)
    : [MISSING_VALUE, MISSING_VALUE];
}

/** The columns for lowest, mean and highest. */
export function buildStatisticColumns(
  quantity: Quantity,
  { t, formatter }: Localization,
): Column[] {
  return STATISTIC_FIELDS.map((field) => ({
    title: `${t(`statistics.${field}`)}\n${formatter.getUnitSymbol(quantity)}`,
    width: 39,
    isNumeric: true,
  }));
}

export function formatStatisticCells(
  quantity: Quantity,
  statistics: Statistics,
  { formatter }: Localization,
): string[] {
  return STATISTIC_FIELDS.map((field) =>
    formatter.formatValue(quantity, statistics[quantity]?.[field], 2),
  );
}

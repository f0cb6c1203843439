import type { Localization } from "@/types/common/localization.types";
import type { PlaceReport } from "@/types/export/report.types";
import type { Verdict } from "@/types/place/verdict.types";
import { MISSING_VALUE } from "@/utils/format/formatter";
import {
  markup,
  renderSection,
  renderTable,
  renderUnbroken,
  type Content,
} from "./markup";

export function renderVerdict(
  { status }: Verdict,
  { t }: Localization,
): Content {
  return markup`<span class="verdict ${status}">${t(`verdict.${status}`)}</span>`;
}

export function renderOverview(
  reports: PlaceReport[],
  localization: Localization,
): Content {
  const { t, formatter } = localization;
  const headers = [
    t("report.sensor"),
    t("report.periodEnd"),
    t("statistics.min"),
    t("statistics.max"),
    t("statistics.coverage"),
    t("report.excursions"),
    t("excursions.noNote"),
    t("report.verdict"),
  ];
  const rows = reports.map(({ place, view, verdict }) => {
    const { temperature } = view.statistics;
    const totals = verdict.excursionTotals;
    return [
      markup`<span class="text">${place.name}</span>`,
      renderUnbroken(formatter.formatDateTime(view.span.to)),
      formatter.formatQuantity("temperature", temperature?.min, 2),
      formatter.formatQuantity("temperature", temperature?.max, 2),
      renderUnbroken(formatter.formatCoverage(view.coverage)),
      totals ? formatter.formatCount(totals.excursionCount) : MISSING_VALUE,
      totals ? formatter.formatCount(totals.unnotedCount) : MISSING_VALUE,
      renderVerdict(verdict, localization),
    ];
  });
  return renderSection(
    t("report.overview"),
    renderTable(headers, rows, "numeric"),
  );
}

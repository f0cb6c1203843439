import type { Localization } from "@/types/common/localization.types";
import type { SensorReport, Verdict } from "@/types/export/report.types";
import {
  markup,
  renderSection,
  renderTable,
  renderUnbroken,
  type Content,
} from "./markup";

export function renderVerdict(verdict: Verdict, { t }: Localization): Content {
  return markup`<span class="verdict ${verdict}">${t(`verdict.${verdict}`)}</span>`;
}

export function renderOverview(
  reports: SensorReport[],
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
  const rows = reports.map(({ sensor, view, verdict }) => {
    const { temperature } = view.statistics;
    return [
      markup`<span class="text">${sensor.name}</span>`,
      renderUnbroken(formatter.formatDateTime(view.span.to)),
      formatter.formatQuantity("temperature", temperature?.min, 2),
      formatter.formatQuantity("temperature", temperature?.max, 2),
      renderUnbroken(formatter.formatCoverage(view.coverage)),
      formatter.formatCount(view.excursionCount),
      formatter.formatCount(view.unnotedExcursionCount),
      renderVerdict(verdict, localization),
    ];
  });
  return renderSection(
    t("report.overview"),
    renderTable(headers, rows, "numeric"),
  );
}

import { QUANTITIES } from "@/constants/limits";
import { formatModel } from "@/service/families/familyRegistry";
import type { Localization } from "@/types/common/localization.types";
import type { PlaceReport } from "@/types/export/report.types";
import type { TimeSpan } from "@/types/history/record.types";
import { MISSING_VALUE } from "@/utils/format/formatter";
import { getCurrentTime } from "@/utils/time/timeSpan";
import {
  markup,
  renderFields,
  renderParagraph,
  renderSection,
  type Content,
  type Field,
} from "./markup";
import { renderChart } from "./renderChart";
import { renderExcursions } from "./renderExcursions";
import { renderOverview, renderVerdict } from "./renderOverview";
import {
  renderCorrections,
  renderGaps,
  renderLimits,
} from "./renderProvenance";
import { renderDays, renderStatistics } from "./renderStatistics";
import { STYLESHEET } from "./stylesheet";

const RULE_KEYS = [
  "excursion",
  "gap",
  "mean",
  "meanKinetic",
  "verdict",
  "compliance",
] as const;
const SIGNATURE_KEYS = ["name", "signature", "date"] as const;

function renderPlace(
  report: PlaceReport,
  startsNewPage: boolean,
  localization: Localization,
): Content {
  const { t, formatter } = localization;
  const { place, view } = report;
  const devices = report.sources.filter(({ kind }) => kind !== "file");
  const listDistinct = (texts: string[]) => [...new Set(texts)].join(", ");
  const charts = QUANTITIES.filter((quantity) => view.statistics[quantity]).map(
    (quantity) => renderChart(view, quantity, localization),
  );
  const fields = renderFields([
    [
      t("report.deviceId"),
      listDistinct(devices.map(({ deviceId }) => deviceId)),
    ],
    [
      t("report.family"),
      listDistinct(
        devices.map(({ familyId, modelName }) =>
          formatModel(familyId, modelName),
        ),
      ),
    ],
    [t("report.period"), formatter.formatSpan(view.span)],
    [t("report.records"), formatter.formatCount(view.statistics.recordCount)],
    [t("statistics.coverage"), formatter.formatCoverage(view.coverage)],
  ]);
  const legend = view.isSpotData
    ? t("chart.spotNotice")
    : t("report.chartLegend");
  const sections = [
    renderStatistics,
    renderLimits,
    renderExcursions,
    renderGaps,
    renderCorrections,
    renderDays,
  ];
  return markup`<section class="${startsNewPage && "paged"}">
    <div class="heading"><h2>${place.name}</h2>${renderVerdict(report.verdict, localization)}</div>
    ${fields}
    ${charts.length > 0 ? [charts, renderParagraph(markup`<small>${legend}</small>`)] : renderParagraph(t("chart.noRecords"))}
    ${sections.map((renderContent) => renderContent(report, localization))}
  </section>`;
}

function renderClosing({ t }: Localization): Content {
  const rules = RULE_KEYS.map(
    (key) => markup`<li>${t(`report.rules.${key}`)}</li>`,
  );
  const signatureLines = SIGNATURE_KEYS.map(
    (key) => markup`<div>${t(`report.signature.${key}`)}</div>`,
  );
  return markup`<section class="closing">${renderSection(t("report.rulesTitle"), markup`<ul>${rules}</ul>`)}<div class="signature">${signatureLines}</div></section>`;
}

/** Renders a self-contained HTML document. Its content security policy blocks scripts and all requests. */
export function renderReport(
  reports: PlaceReport[],
  siteName: string,
  span: TimeSpan,
  localization: Localization,
): string {
  const { t, formatter } = localization;
  const hasSeveralPlaces = reports.length > 1;
  const utcOffsets = [
    ...new Set([span.from, span.to].map(formatter.formatUtcOffset)),
  ].join(", ");
  const fields: Field[] = [
    [t("report.site"), siteName || MISSING_VALUE],
    [
      t("report.timeZone"),
      `${new Intl.DateTimeFormat().resolvedOptions().timeZone} (${utcOffsets})`,
    ],
    [t("report.created"), formatter.formatDateTime(getCurrentTime())],
  ];
  if (hasSeveralPlaces)
    fields.push([t("report.period"), formatter.formatSpan(span)]);
  return markup`<!doctype html>
<html lang="${formatter.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>${t("report.title")}</title>
  <style>${STYLESHEET}</style>
</head>
<body>
  <header><h1>${t("report.title")}</h1><span class="brand">${t("appName")}</span></header>
  ${renderFields(fields)}
  ${hasSeveralPlaces && renderOverview(reports, localization)}
  ${reports.map((report) => renderPlace(report, hasSeveralPlaces, localization))}
  ${renderClosing(localization)}
</body>
</html>`.source;
}

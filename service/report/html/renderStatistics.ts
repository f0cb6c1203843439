import { QUANTITIES } from "@/constants/limits";
import { STATISTIC_FIELDS } from "@/constants/statistics";
import type { Localization } from "@/types/common/localization.types";
import type { PlaceReport } from "@/types/export/report.types";
import type { LimitKind, Quantity } from "@/types/sensor/measurement.types";
import { MISSING_VALUE } from "@/utils/format/formatter";
import { markup, renderSection, renderTable, type Content } from "./markup";

/** Returns the time beyond a limit within the period, or null when no such limit was in force. */
function getSecondsBeyond(
  { view }: PlaceReport,
  kind: LimitKind,
): number | null {
  const isJudged =
    !view.isSpotData &&
    view.limitPeriods.some((period) => period.kind === kind);
  return isJudged ? (view.excursionTotals?.secondsBeyond[kind] ?? null) : null;
}

export function renderStatistics(
  report: PlaceReport,
  { t, formatter }: Localization,
): Content {
  const { statistics } = report.view;

  function buildRow(quantity: Quantity): Content[][] {
    const values = statistics[quantity];
    if (!values) return [];
    const renderExtreme = (value: number, time: number) =>
      markup`${formatter.formatQuantity(quantity, value, 2)}<br><small>${formatter.formatDateTime(time)}</small>`;
    const durations = [
      getSecondsBeyond(report, `${quantity}High`),
      getSecondsBeyond(report, `${quantity}Low`),
    ];
    return [
      [
        t(`quantity.${quantity}`),
        renderExtreme(values.min, values.minAt),
        renderExtreme(values.max, values.maxAt),
        formatter.formatQuantity(quantity, values.mean, 2),
        formatter.formatQuantity(
          quantity,
          quantity === "temperature" ? statistics.meanKineticTemperature : null,
          2,
        ),
        ...durations.map((seconds) =>
          seconds === null ? MISSING_VALUE : formatter.formatDuration(seconds),
        ),
      ],
    ];
  }

  const headers = [
    "",
    t("statistics.min"),
    t("statistics.max"),
    t("statistics.mean"),
    t("statistics.meanKinetic"),
    t("report.timeAbove"),
    t("report.timeBelow"),
  ];
  return (
    statistics.recordCount > 0 &&
    renderSection(
      t("statistics.title"),
      renderTable(headers, QUANTITIES.flatMap(buildRow), "numeric"),
    )
  );
}

export function renderDays(
  { place, view, days }: PlaceReport,
  { t, formatter }: Localization,
): Content {
  const columns = QUANTITIES.filter(
    (quantity) => view.statistics[quantity],
  ).flatMap((quantity) =>
    STATISTIC_FIELDS.map((field) => ({ quantity, field })),
  );
  const headers = columns.map(
    ({ quantity, field }) =>
      `${t(`statistics.${field}`)} ${formatter.getUnitSymbol(quantity)}`,
  );
  const rows = days.map((day) => [
    formatter.formatDate(day.span.from),
    formatter.formatCount(day.recordCount),
    ...columns.map(({ quantity, field }) =>
      formatter.formatValue(quantity, day[quantity]?.[field], 2),
    ),
  ]);
  return (
    days.length > 0 &&
    renderSection(
      `${t("statistics.byDay")} · ${place.name}`,
      renderTable(
        [t("statistics.day"), t("report.records"), ...headers],
        rows,
        "numeric days",
      ),
    )
  );
}

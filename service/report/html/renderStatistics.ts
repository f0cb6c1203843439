import { sum } from "d3-array";
import { QUANTITIES } from "@/constants/limits";
import { STATISTIC_FIELDS } from "@/constants/statistics";
import type { Localization } from "@/types/common/localization.types";
import type { SensorReport } from "@/types/export/report.types";
import type { LimitKind, Quantity } from "@/types/sensor/measurement.types";
import { MISSING_VALUE } from "@/utils/format/formatter";
import { markup, renderSection, renderTable, type Content } from "./markup";

/** Returns the excursion time within the period, or null when no such limit was in force. */
function sumExcursionSeconds(
  { view, excursions }: SensorReport,
  kind: LimitKind,
): number | null {
  if (
    view.isSpotData ||
    view.limitPeriods.every(({ change }) => change[kind] === null)
  )
    return null;
  const { from, to } = view.span;
  return sum(excursions, (excursion) =>
    excursion.kind === kind
      ? Math.min(excursion.endAt, to + 1) - Math.max(excursion.firstAt, from)
      : 0,
  );
}

export function renderStatistics(
  report: SensorReport,
  { t, formatter }: Localization,
): Content {
  const { statistics } = report.view;

  function buildRow(quantity: Quantity): Content[][] {
    const values = statistics[quantity];
    if (!values) return [];
    const renderExtreme = (value: number, time: number) =>
      markup`${formatter.formatQuantity(quantity, value, 2)}<br><small>${formatter.formatDateTime(time)}</small>`;
    const durations = [
      sumExcursionSeconds(report, `${quantity}High`),
      sumExcursionSeconds(report, `${quantity}Low`),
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
  { sensor, view, days }: SensorReport,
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
      `${t("statistics.byDay")} · ${sensor.name}`,
      renderTable(
        [t("statistics.day"), t("report.records"), ...headers],
        rows,
        "numeric days",
      ),
    )
  );
}

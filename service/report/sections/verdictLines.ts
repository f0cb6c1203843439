import { sort } from "d3-array";
import { findLimitPeriod } from "@/service/logbook/limitTimeline";
import type { Localization } from "@/types/common/localization.types";
import type { PlaceReport } from "@/types/export/report.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { LimitKind } from "@/types/sensor/measurement.types";
import { describeLimits } from "@/utils/format/limitText";
import { findExceededLimit, mapLimitKinds } from "@/utils/sensor/limits";

/** Returns a line for each set of limits in the period. They are dated when there are several. */
export function describeLimitsInForce(
  { span, limitPeriods }: HistoryView,
  localization: Localization,
): string[] {
  const { t, formatter } = localization;
  if (limitPeriods.length === 0) return [];
  const startTimes = sort(
    new Set([
      span.from,
      ...limitPeriods.flatMap(({ from, to }) => [from, to + 1]),
    ]),
  ).filter((time) => time <= span.to);
  return startTimes.map((time) => {
    const findPeriod = (kind: LimitKind) =>
      findLimitPeriod(limitPeriods, kind, time);
    const limits = describeLimits(
      mapLimitKinds((kind) => findPeriod(kind)?.value ?? null),
      localization,
      mapLimitKinds((kind) => findPeriod(kind)?.delaySeconds ?? 0),
    );
    return startTimes.length === 1
      ? t("report.limits", { limits })
      : t("report.limitsFrom", {
          limits,
          time: formatter.formatDateTime(time),
        });
  });
}

/** Returns false when the verdict is about the whole period. */
export function describeJudgedStart(
  { verdict, view }: PlaceReport,
  { t, formatter }: Localization,
): string | false {
  const delaySeconds = verdict.span.from - view.span.from;
  return (
    delaySeconds > 0 &&
    verdict.status !== "none" &&
    t("report.judgedFrom", { duration: formatter.formatDuration(delaySeconds) })
  );
}

/** Such a reading can lie between two records, where the verdict does not see it. */
function countCheckExceedances(days: PlaceReport["days"]): number {
  return days
    .flatMap(({ checks }) => checks)
    .filter(
      ({ figures }) =>
        figures?.presentReading &&
        findExceededLimit(figures.presentReading, figures.limits),
    ).length;
}

/** Returns what a reader must know before relying on the verdict. It is printed wherever the verdict is. */
export function describeCaveats(
  {
    place,
    verdict,
    days,
    isDownloadOutdated,
    isDownloadUnfinished,
    isRestoreUnfinished,
    logbookLostAt,
  }: PlaceReport,
  { t, formatter }: Localization,
): string[] {
  const { lastDownloadAt } = place;
  const exceedanceCount = countCheckExceedances(days);
  return [
    verdict.status !== "outOfRange" &&
      exceedanceCount > 0 &&
      t("report.caveat.checkExceedance", { count: exceedanceCount }),
    isDownloadOutdated &&
      lastDownloadAt !== null &&
      t("report.caveat.outdated", {
        time: formatter.formatDateTime(lastDownloadAt),
      }),
    isDownloadUnfinished && t("report.caveat.unfinished"),
    isRestoreUnfinished && t("report.caveat.unfinishedRestore"),
    logbookLostAt !== null &&
      t("report.caveat.logbookLost", {
        date: formatter.formatDate(logbookLostAt),
      }),
  ].filter((text) => text !== false);
}

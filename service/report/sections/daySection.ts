import { fromUnixTime } from "date-fns/fromUnixTime";
import { QUANTITIES } from "@/constants/limits";
import { DAY_SECONDS } from "@/constants/time";
import type { Line, Section } from "@/service/report/html/blocks";
import { buildTable } from "@/service/report/html/table";
import type { Localization } from "@/types/common/localization.types";
import type {
  PlaceReport,
  ReportCheck,
  ReportContext,
  ReportDay,
} from "@/types/export/report.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { Hundredths } from "@/types/sensor/measurement.types";
import { findExceededLimit } from "@/utils/sensor/limits";
import { getReadingDecimalCount } from "@/utils/sensor/readingPrecision";
import { buildStatisticColumns, formatStatisticCells } from "./figures";
import { groupConsecutive } from "./groupConsecutive";

/** A longer run of days without records or checks, and with the same remarks, shares one row. */
const MAX_EMPTY_ROW_COUNT = 7;
/** A check that covers more, as a first one can, states its start. Its extremes would otherwise pass for recent ones. */
const MAX_UNDATED_CHECK_SECONDS = 7 * DAY_SECONDS;

function describeCheck(
  { enteredAt, initials, figures, overlapsPrevious }: ReportCheck,
  { t, formatter }: Localization,
): Line {
  const signature = [formatter.formatTime(enteredAt), initials]
    .filter(Boolean)
    .join(" ");
  if (!figures)
    return {
      text: `${signature} · ${t("logbook.check.notRead")}`,
      font: "strong",
    };
  const formatTemperature = (value: Hundredths | null = null) =>
    formatter.formatValue(
      "temperature",
      value,
      getReadingDecimalCount("temperature", value, formatter.unit, figures),
    );
  const result = t("report.day.checkFigures", {
    reading: formatTemperature(figures.presentReading?.temperature),
    min: formatTemperature(figures.temperature?.min),
    max: formatTemperature(figures.temperature?.max),
  });
  const { from } = figures.span;
  const start =
    (overlapsPrevious || enteredAt - from > MAX_UNDATED_CHECK_SECONDS) &&
    t("round.since", { time: formatter.formatDate(from) });
  // Once the missing records have arrived, nothing else shows that the extremes leave them out.
  const caveat =
    (figures.status === "incomplete" || figures.isAlsoIncomplete) &&
    t("verdict.incomplete");
  // A reading between two records can be beyond a limit on a day without an excursion.
  const exceededLimit =
    figures.presentReading &&
    findExceededLimit(figures.presentReading, figures.limits);
  const alarm = exceededLimit
    ? t(`sensor.status.${exceededLimit}`)
    : figures.status === "outOfRange" && t("verdict.outOfRange");
  return [signature, result, alarm, start, caveat].filter(Boolean).join(" · ");
}

function listRemarks(
  day: ReportDay,
  view: HistoryView,
  localization: Localization,
): Line[] {
  const { t, formatter } = localization;
  const marks = [
    day.isCheckMissed && t("report.day.noCheck"),
    day.hasExcursion && t("report.day.excursion"),
    day.hasSpotExceedance && t("report.day.spotExceedance"),
    day.hasUnknownTime && t("report.day.unknownTime"),
  ].filter(Boolean);
  return [
    ...day.checks.map((check) => describeCheck(check, localization)),
    day.coveringCheckAt !== undefined &&
      t("report.day.coveringCheck", {
        day: formatter.formatWeekday(day.coveringCheckAt),
      }),
    marks.length > 0 && { text: marks.join(" · "), font: "strong" },
    day.isSpotData && !view.isSpotData && t("report.spot.title"),
    !day.isInUse && t("placeChange.title.notInUse"),
  ];
}

/** Yields the days of each row. */
function* groupEmptyDays(days: ReportDay[]): Generator<ReportDay[]> {
  const runs = groupConsecutive(days, (day) =>
    day.recordCount + day.checks.length > 0
      ? day.span.from
      : [
          day.isCheckMissed,
          day.hasExcursion,
          day.hasUnknownTime,
          day.isInUse,
        ].join(),
  );
  for (const run of runs)
    yield* run.length > MAX_EMPTY_ROW_COUNT ? [run] : run.map((day) => [day]);
}

function formatDates(days: ReportDay[], { formatter }: Localization): string {
  const { from } = days[0].span;
  return days.length === 1
    ? `${formatter.formatWeekday(from)} ${fromUnixTime(from).getFullYear()}`
    : `${formatter.formatDate(from)} –\n${formatter.formatDate(days[days.length - 1].span.from)}`;
}

export function buildDaySection(
  { view, days }: PlaceReport,
  context: ReportContext,
  title: string = context.t("statistics.byDay"),
): Section {
  const { t, formatter, width } = context;
  const quantities = QUANTITIES.filter((quantity) => view.statistics[quantity]);
  const hasChecks = days.some(
    (day) => day.checks.length > 0 || day.isCheckMissed,
  );
  return buildTable(
    {
      title,
      caption:
        hasChecks &&
        t("report.day.checkCaption", {
          unit: formatter.getUnitSymbol("temperature"),
        }),
      columns: [
        { title: t("statistics.day"), width: 80 },
        { title: t("report.records"), width: 52, isNumeric: true },
        ...quantities.flatMap((quantity) =>
          buildStatisticColumns(quantity, context),
        ),
        { title: t(hasChecks ? "report.day.checks" : "report.day.remarks") },
      ],
      items: groupEmptyDays(days),
      buildCells: (rowDays) => [
        formatDates(rowDays, context),
        formatter.formatCount(rowDays[0].recordCount),
        ...quantities.flatMap((quantity) =>
          formatStatisticCells(quantity, rowDays[0], context),
        ),
        listRemarks(rowDays[0], view, context),
      ],
      getRowTint([{ hasExcursion, hasSpotExceedance, hasUnknownTime }]) {
        if (hasExcursion || hasSpotExceedance) return "alarm";
        return hasUnknownTime ? "warning" : null;
      },
      isDense: true,
    },
    width,
  );
}

import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import { STATISTIC_FIELDS } from "@/constants/statistics";
import type { Localization } from "@/types/common/localization.types";
import type { HistoryRecord } from "@/types/history/record.types";
import type {
  HistoryView,
  SpanConditions,
  QuantityStatistics,
} from "@/types/history/statistics.types";
import type {
  Limits,
  Quantity,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import type { Formatter } from "@/utils/format/formatter";
import { exceedsLimits, mapLimitKinds } from "@/utils/sensor/limits";
import { getReadingDecimalCount } from "@/utils/sensor/readingPrecision";
import { getRecordSpan, RANGE_CLOCK_SHIFT } from "@/utils/time/recordSpan";
import { containsTime } from "@/utils/time/timeSpan";

export interface ReadingText {
  text: string;
  /** A single value is never green: only a verdict says that a period is in range. */
  tone?: "alarm";
}

/** No limit applies to time that is not in use. */
export function getLimitsAt(
  { limitPeriods, notInUseSpans }: SpanConditions,
  time: UnixSeconds,
): Limits {
  const isInUse = !notInUseSpans.some((span) => containsTime(span, time));
  const periods = limitPeriods.filter(
    (period) => isInUse && containsTime(period, time),
  );
  return mapLimitKinds(
    (kind) => periods.find((period) => period.kind === kind)?.value ?? null,
  );
}

/** Returns the texts of `STATISTIC_FIELDS`, without a unit. Each extreme is judged by the limits of its own time. */
export function describeFigures(
  quantity: Quantity,
  figures: QuantityStatistics | null,
  conditions: SpanConditions,
  formatter: Formatter,
): ReadingText[] {
  return STATISTIC_FIELDS.map((field) => {
    if (!figures || field === "mean")
      return { text: formatter.formatValue(quantity, figures?.mean) };
    const value = figures[field];
    const limits = getLimitsAt(conditions, figures[`${field}At`]);
    const decimalCount = getReadingDecimalCount(
      quantity,
      value,
      formatter.unit,
      { limits },
    );
    return {
      text: formatter.formatValue(quantity, value, decimalCount),
      tone: exceedsLimits(quantity, value, limits) ? "alarm" : undefined,
    };
  });
}

/** Says whether the view's statistics are those of its spot readings, or leave them out. */
export function describeSpotReadings(
  { isSpotData, spotColumns }: HistoryView,
  { t }: Localization,
): string | false {
  return (
    spotColumns.length > 0 &&
    t(isSpotData ? "chart.spotNotice" : "statistics.withoutSpotReadings")
  );
}

/** Gives a record's exact value, or both ends of its range. */
export function describeRecordValue(
  quantity: Quantity,
  record: HistoryRecord,
  conditions: SpanConditions,
  { t, formatter }: Localization,
): ReadingText {
  const low = record[quantity];
  const high = record.high?.[quantity] ?? null;
  const limits = getLimitsAt(conditions, record.timestamp);
  const isBeyondLimit = [low, high].some((value) =>
    exceedsLimits(quantity, value, limits),
  );
  return {
    text:
      high === null
        ? formatter.formatQuantity(quantity, low, 2)
        : t("limits.between", {
            low: formatter.formatValue(quantity, low, 2),
            high: formatter.formatQuantity(quantity, high, 2),
          }),
    tone: isBeyondLimit ? "alarm" : undefined,
  };
}

/** Gives a record's time, and says when it is uncertain or was corrected. */
export function describeRecordTime(
  record: HistoryRecord,
  { uncertainSpans }: Pick<SpanConditions, "uncertainSpans">,
  { t, formatter }: Localization,
): string {
  const span = getRecordSpan(record);
  const time =
    span.to > span.from
      ? formatter.formatSpan(span)
      : formatter.formatExactTime(record.timestamp);
  if (uncertainSpans.some((each) => containsTime(each, record.timestamp)))
    return `${time} · ${t("doubt.legend")}`;
  const correction = record.clockShift - (record.high ? RANGE_CLOCK_SHIFT : 0);
  return Math.abs(correction) > CLOCK_TOLERANCE_SECONDS
    ? `${time} · ${t("chart.corrected")}`
    : time;
}

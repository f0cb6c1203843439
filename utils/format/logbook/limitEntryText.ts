import { LIMIT_DEFINITIONS } from "@/constants/limits";
import { ALL_TIME } from "@/constants/time";
import type { Localization } from "@/types/common/localization.types";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { LogbookItem } from "@/types/place/logbookItem.types";
import type { EntryText } from "@/types/place/logbookText.types";
import type { LimitPeriod } from "@/types/place/place.types";
import { describeDelay, formatLimit } from "@/utils/format/limitText";

function describeValue(
  { kind, value, delaySeconds }: LogbookEntry<"limit"> | LimitPeriod,
  localization: Localization,
): string {
  if (value === null) return localization.t("logbook.limit.off");
  const limit = formatLimit(
    LIMIT_DEFINITIONS[kind].quantity,
    value,
    localization,
  );
  return delaySeconds > 0
    ? `${limit}, ${describeDelay(delaySeconds, localization)}`
    : limit;
}

function describeStart(
  { start, from, enteredAt }: LogbookEntry<"limit">,
  { span }: LogbookItem,
  { t, formatter }: Localization,
): string {
  if (span.from === ALL_TIME.from) return t("logbook.limit.first");
  const time = formatter.formatDateTime(span.from);
  // Every later change of version 1 is dated, most to the moment of its entry.
  const isBackdated = start === "dated" && from < enteredAt;
  return t(isBackdated ? "logbook.limit.backdated" : "logbook.from", {
    time,
  });
}

/** Dates a replaced value unless it had been in force for all the time that the entry covers. */
function describeReplacement(
  period: LimitPeriod,
  { span }: LogbookItem,
  localization: Localization,
): string {
  const { t, formatter } = localization;
  const text = t("logbook.limit.replaces", {
    value: describeValue(period, localization),
  });
  const hasEnd = period.to !== ALL_TIME.to;
  if (period.from === span.from && !hasEnd) return text;
  const from =
    period.from === ALL_TIME.from ? "…" : formatter.formatDateTime(period.from);
  return `${text} (${from} – ${hasEnd ? formatter.formatDateTime(period.to + 1) : "…"})`;
}

export function describeLimitEntry(
  entry: LogbookEntry<"limit">,
  item: LogbookItem,
  localization: Localization,
): EntryText {
  const { t } = localization;
  const details = item.isIgnored
    ? [t("logbook.limit.ignored")]
    : [
        describeStart(entry, item, localization),
        ...(item.replacedLimits ?? []).map((period) =>
          describeReplacement(period, item, localization),
        ),
      ];
  if (entry.source === "sensor") details.push(t("logbook.limit.fromSensor"));
  const value = describeValue(entry, localization);
  return { title: t(`logbook.limit.${entry.kind}`, { value }), details };
}

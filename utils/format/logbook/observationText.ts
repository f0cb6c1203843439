import { QUANTITIES } from "@/constants/limits";
import type { Localization } from "@/types/common/localization.types";
import type { CheckFigures } from "@/types/place/check.types";
import type { LogbookItem } from "@/types/place/logbookItem.types";
import type { EntryText } from "@/types/place/logbookText.types";
import type { NoteSubject } from "@/types/place/note.types";
import { describeExcursion } from "@/utils/format/limitText";
import { getReadingDecimalCount } from "@/utils/sensor/readingPrecision";

function describeSubject(
  { kind, limitValue }: NoteSubject,
  localization: Localization,
): string {
  if (kind === "gap" || kind === "noSensor")
    return localization.t("logbook.note.gap");
  if (kind === "uncertainTime")
    return localization.t("logbook.note.uncertainTime");
  return limitValue === null
    ? localization.t(`limits.kind.${kind}`)
    : describeExcursion({ kind, limitValue }, localization);
}

export function describeNoteEntry(
  text: string,
  { subjects, span }: LogbookItem,
  localization: Localization,
): EntryText {
  const { t, formatter } = localization;
  const title = t("logbook.note.title");
  if (!subjects) return { title, details: [text] };
  const subject =
    subjects.count === 1
      ? describeSubject(subjects.first, localization)
      : t("logbook.note.several", { total: subjects.count });
  return {
    title,
    details: [text, `${subject} · ${formatter.formatSpan(span)}`],
  };
}

/** Returns null unless the place had a humidity limit, and its sensor measured only temperature. */
export function describeUnmeasuredHumidity(
  { limits, temperature, humidity }: CheckFigures,
  { t }: Localization,
): string | null {
  const hasLimit = limits.humidityLow !== null || limits.humidityHigh !== null;
  return hasLimit && temperature && !humidity
    ? t("verdict.unmeasured", { quantity: t("quantity.humidity") })
    : null;
}

export function describeCheckEntry(
  figures: CheckFigures | null,
  localization: Localization,
): EntryText {
  const { t, formatter } = localization;
  const result = t(
    figures ? `verdict.${figures.status}` : "logbook.check.notRead",
  );
  const title = t("logbook.check.title", { result });
  if (!figures) return { title, details: [] };

  const details: string[] = [];
  for (const quantity of QUANTITIES) {
    const formatValue = (value: number) =>
      formatter.formatQuantity(
        quantity,
        value,
        getReadingDecimalCount(quantity, value, formatter.unit, figures),
      );
    const reading = figures.presentReading?.[quantity] ?? null;
    const extremes = figures[quantity];
    if (reading !== null)
      details.push(t("logbook.check.present", { value: formatValue(reading) }));
    if (extremes)
      details.push(
        t("logbook.check.extremes", {
          min: formatValue(extremes.min),
          max: formatValue(extremes.max),
        }),
      );
  }
  if (figures.isAlsoIncomplete) details.push(t("verdict.incomplete"));
  const unmeasuredText = describeUnmeasuredHumidity(figures, localization);
  if (unmeasuredText) details.push(unmeasuredText);
  return { title, details: [...details, formatter.formatSpan(figures.span)] };
}

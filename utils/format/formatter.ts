import type { Locale } from "date-fns";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { fromUnixTime } from "date-fns/fromUnixTime";
import { isSameDay } from "date-fns/isSameDay";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import type { Language } from "@/types/common/preferences.types";
import type { TimeSpan } from "@/types/history/record.types";
import type {
  Quantity,
  TemperatureUnit,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import { formatDecimal } from "@/utils/number/decimal";
import { convertToDisplayUnit } from "@/utils/number/rounding";
import { floorTime } from "@/utils/time/timeSpan";

export const MISSING_VALUE = "–";

const CLOCK_CHANGE_MARGIN_SECONDS = 4 * HOUR_SECONDS;
const MAX_EXACT_INTERVAL_SECONDS = 10 * MINUTE_SECONDS;
const NO_BREAK_SPACE = "\u00a0";
export const DATE_LOCALES: Record<Language, Locale> = { en: enGB, de, fr, es };
/** The symbols for hours, minutes and seconds are the same in every language. */
const DAY_SYMBOLS: Record<Language, string> = {
  en: "d",
  de: "T",
  fr: "j",
  es: "d",
};
const DAY_PATTERNS: Partial<Record<string, string>> = {
  "en-US": "MMM d",
  de: "d. MMM",
};

export interface FormatOptions {
  language: Language;
  regionCode: string | null;
  /** From the phone's region settings, which can disagree with the language. */
  decimalSeparator: string;
  uses24HourClock: boolean | null;
  unit: TemperatureUnit;
  /** Adds the UTC offset to times near a clock change. */
  marksClockChanges?: boolean;
}

export type Formatter = ReturnType<typeof createFormatter>;

function formatDuration(seconds: number, language: Language): string {
  if (seconds < MINUTE_SECONDS) return `${seconds} s`;
  const roundedSeconds = Math.round(seconds / MINUTE_SECONDS) * MINUTE_SECONDS;
  const parts = [
    [Math.floor(roundedSeconds / DAY_SECONDS), DAY_SYMBOLS[language]],
    [Math.floor((roundedSeconds % DAY_SECONDS) / HOUR_SECONDS), "h"],
    [(roundedSeconds % HOUR_SECONDS) / MINUTE_SECONDS, "min"],
  ];
  return parts
    .filter(([count]) => count !== 0)
    .flat()
    .join(" ");
}

function isNearClockChange(time: UnixSeconds): boolean {
  return (
    fromUnixTime(time - CLOCK_CHANGE_MARGIN_SECONDS).getTimezoneOffset() !==
    fromUnixTime(time + CLOCK_CHANGE_MARGIN_SECONDS).getTimezoneOffset()
  );
}

export function createFormatter(options: FormatOptions) {
  const { language, regionCode, decimalSeparator, uses24HourClock, unit } =
    options;
  const locale =
    language === "en" && regionCode === "US" ? enUS : DATE_LOCALES[language];
  const is24Hour = uses24HourClock ?? locale !== enUS;
  const timePattern = is24Hour ? "HH:mm" : "h:mm a";
  const dayPattern = DAY_PATTERNS[locale.code] ?? "d MMM";
  // The grouping separator follows the decimal separator, so that the two never coincide.
  const commaDecimalLanguage = language === "en" ? "de" : language;
  const countFormat = new Intl.NumberFormat(
    decimalSeparator === "," ? commaDecimalLanguage : "en",
  );

  const formatPattern = (time: UnixSeconds, pattern: string) =>
    format(fromUnixTime(time), pattern, { locale });
  const getTimePattern = (time: UnixSeconds) =>
    options.marksClockChanges && isNearClockChange(time)
      ? `${timePattern} 'UTC'xxx`
      : timePattern;
  const formatTime = (time: UnixSeconds) =>
    formatPattern(time, getTimePattern(time));
  const formatDateTime = (time: UnixSeconds) =>
    formatPattern(time, `PP, ${getTimePattern(time)}`);
  const getUnitSymbol = (quantity: Quantity) =>
    quantity === "humidity" ? "%" : `°${unit}`;

  function formatNumber(hundredths: number, decimalCount: number): string {
    return formatDecimal(hundredths, decimalCount, decimalSeparator).replace(
      "-",
      "−",
    );
  }

  /** Converts to the display unit and formats without the unit symbol. */
  function formatValue(
    quantity: Quantity,
    value: number | null | undefined,
    decimalCount = 1,
  ): string {
    return typeof value === "number"
      ? formatNumber(convertToDisplayUnit(quantity, value, unit), decimalCount)
      : MISSING_VALUE;
  }

  return {
    options,
    language,
    unit,
    decimalSeparator,
    getUnitSymbol,
    formatNumber,
    formatValue,
    formatTime,
    formatDateTime,
    formatDuration: (seconds: number) => formatDuration(seconds, language),
    /** Like `formatDuration`, but a short interval such as 90 s is not rounded to minutes. */
    formatInterval: (seconds: number) =>
      seconds < MAX_EXACT_INTERVAL_SECONDS && seconds % MINUTE_SECONDS !== 0
        ? `${seconds} s`
        : formatDuration(seconds, language),
    /** In words and in one unit, such as "2 days". */
    formatApproximateDuration: (seconds: number) =>
      formatDistanceStrict(0, fromUnixTime(seconds), { locale }),
    formatQuantity(
      quantity: Quantity,
      value: number | null | undefined,
      decimalCount = 1,
    ): string {
      return typeof value === "number"
        ? `${formatValue(quantity, value, decimalCount)}${NO_BREAK_SPACE}${getUnitSymbol(quantity)}`
        : MISSING_VALUE;
    },
    /** Rounds down, so that only complete coverage reads 100 %. */
    formatCoverage: (fraction: number | null) =>
      fraction === null
        ? MISSING_VALUE
        : `${formatNumber(Math.floor(fraction * 1000) * 10, fraction < 1 ? 1 : 0)} %`,
    formatCount: (count: number) => countFormat.format(count),
    formatDate: (time: UnixSeconds) => formatPattern(time, "PP"),
    formatDay: (time: UnixSeconds) => formatPattern(time, dayPattern),
    formatWeekday: (time: UnixSeconds) =>
      formatPattern(time, `EEE ${dayPattern}`),
    formatMonth: (time: UnixSeconds) => formatPattern(time, "MMM y"),
    formatUtcOffset: (time: UnixSeconds) => formatPattern(time, "'UTC'xxx"),
    formatExactTime: (time: UnixSeconds) =>
      formatPattern(time, is24Hour ? "PP, HH:mm:ss" : "PP, h:mm:ss a"),
    formatRelativeTime: (time: UnixSeconds, now: UnixSeconds) =>
      formatDistanceStrict(fromUnixTime(time), fromUnixTime(now), {
        locale,
        addSuffix: true,
        roundingMethod: "floor",
      }),
    formatSpan({ from, to }: TimeSpan): string {
      if (floorTime(from, MINUTE_SECONDS) === floorTime(to, MINUTE_SECONDS))
        return formatDateTime(from);
      const isOneDay = isSameDay(fromUnixTime(from), fromUnixTime(to));
      return `${formatDateTime(from)} – ${isOneDay ? formatTime(to) : formatDateTime(to)}`;
    },
  };
}

import { createI18n } from "@/config/i18n";
import type { Localization } from "@/types/common/localization.types";
import { createFormatter, type FormatOptions } from "@/utils/format/formatter";

/** A report is read away from the phone, so its numbers follow its language and not the phone's region. */
export function createReportLocalization(options: FormatOptions): Localization {
  const formatter = createFormatter({
    ...options,
    decimalSeparator: options.language === "en" ? "." : ",",
    marksClockChanges: true,
  });
  return { t: createI18n(formatter).t, formatter };
}

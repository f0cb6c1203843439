import { createI18n } from "@/config/i18n";
import { createFormatter } from "@/utils/format/formatter";

export function createLocalization(options = {}) {
  const formatter = createFormatter({
    language: "en",
    regionCode: "GB",
    decimalSeparator: ".",
    uses24HourClock: true,
    unit: "C",
    ...options,
  });
  return { t: createI18n(formatter).t, formatter };
}

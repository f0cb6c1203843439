import { useCalendars, useLocales } from "expo-localization";
import { createContext, use, useMemo, type ReactNode } from "react";
import { cachePlainMessages, createI18n, resolveLanguage } from "@/config/i18n";
import type { Localization } from "@/types/common/localization.types";
import type { DisplayPreferences } from "@/types/common/preferences.types";
import { createFormatter } from "@/utils/format/formatter";

const LocalizationContext = createContext<Localization | null>(null);

interface LocalizationProviderProps {
  preferences: DisplayPreferences;
  children: ReactNode;
}

export function LocalizationProvider({
  preferences,
  children,
}: LocalizationProviderProps) {
  const locales = useLocales();
  const [{ regionCode, decimalSeparator }] = locales;
  const [{ uses24hourClock }] = useCalendars();
  const language = resolveLanguage(
    preferences.language,
    locales.map((locale) => locale.languageCode),
  );
  const unit = preferences.displayUnit;

  const formatter = useMemo(
    () =>
      createFormatter({
        language,
        regionCode,
        decimalSeparator: decimalSeparator === "," ? "," : ".",
        uses24HourClock: uses24hourClock,
        unit,
      }),
    [language, regionCode, decimalSeparator, uses24hourClock, unit],
  );
  const localization = useMemo(
    () => ({ t: cachePlainMessages(createI18n(formatter).t), formatter }),
    [formatter],
  );

  return (
    <LocalizationContext value={localization}>{children}</LocalizationContext>
  );
}

export function useLocalization(): Localization {
  const localization = use(LocalizationContext);
  if (!localization)
    throw new Error("useLocalization was called outside LocalizationProvider");
  return localization;
}

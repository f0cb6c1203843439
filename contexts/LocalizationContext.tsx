import { useCalendars, useLocales } from "expo-localization";
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useMemo,
  useState,
} from "react";
import { I18nextProvider, useTranslation } from "react-i18next";
import { cacheMessages, createI18n, resolveLanguage } from "@/config/i18n";
import type { Localization } from "@/types/common/localization.types";
import type { DisplayPreferences } from "@/types/common/preferences.types";
import { createFormatter, type Formatter } from "@/utils/format/formatter";

const LocalizationContext = createContext<Localization | null>(null);

interface TranslationProviderProps {
  formatter: Formatter;
  children: ReactNode;
}

/** Calls `useTranslation` once for the whole app, since a context read costs a component less. */
function TranslationProvider({
  formatter,
  children,
}: TranslationProviderProps) {
  const { t } = useTranslation();
  const localization = useMemo(
    () => ({ t: cacheMessages(t), formatter }),
    [t, formatter],
  );
  return (
    <LocalizationContext value={localization}>{children}</LocalizationContext>
  );
}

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
  const i18n = useMemo(() => createI18n(formatter), [formatter]);

  return (
    <I18nextProvider i18n={i18n}>
      <TranslationProvider formatter={formatter}>
        {children}
      </TranslationProvider>
    </I18nextProvider>
  );
}

/** Keeps the unit that it was mounted with, so that a typed number never changes its meaning. */
export function FixedUnitProvider({ children }: PropsWithChildren) {
  const [localization] = useState(useLocalization());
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

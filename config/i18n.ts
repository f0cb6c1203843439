// Hermes has no Intl.PluralRules.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/de.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/es.js";
import "@formatjs/intl-pluralrules/locale-data/fr.js";
import { createInstance, type ParseKeys, type TFunction } from "i18next";
import { de } from "@/locales/de";
import { en, type Translation } from "@/locales/en";
import { es } from "@/locales/es";
import { fr } from "@/locales/fr";
import type { Language, Preferences } from "@/types/common/preferences.types";
import type { Formatter } from "@/utils/format/formatter";

export const TRANSLATIONS: Record<Language, Translation> = { en, de, fr, es };

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  fr: "Français",
  es: "Español",
};

function isSupportedLanguage(code: string | null): code is Language {
  return code !== null && code in TRANSLATIONS;
}

/** Returns the chosen language, or else the first supported one in the phone's order of preference. */
export function resolveLanguage(
  preference: Preferences["language"],
  phoneLanguageCodes: (string | null)[],
): Language {
  return [preference, ...phoneLanguageCodes].find(isSupportedLanguage) ?? "en";
}

/** French and Spanish have a `many` plural for whole millions, which reads the same as `other` in digits. */
function addManyPlurals(messages: object): object {
  const entries = Object.entries(messages).flatMap(([key, value]) => {
    if (typeof value === "object") return [[key, addManyPlurals(value)]];
    return key.endsWith("_other")
      ? [
          [key, value],
          [key.replace("_other", "_many"), value],
        ]
      : [[key, value]];
  });
  return Object.fromEntries(entries);
}

export function createI18n({ language, formatCount }: Formatter) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: {
      [language]: { translation: addManyPlurals(TRANSLATIONS[language]) },
    },
    initAsync: false,
    // React and the report's template tag both escape on output.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add("grouped", formatCount);
  return i18n;
}

/** i18next resolves a key anew on every call, and most calls have no values to interpolate. */
export function cachePlainMessages(t: TFunction): TFunction {
  const messages: Partial<Record<ParseKeys, string>> = {};
  function translateKey(key: ParseKeys, values?: object): string {
    return values ? t(key, { ...values }) : (messages[key] ??= t(key));
  }
  return translateKey as TFunction;
}

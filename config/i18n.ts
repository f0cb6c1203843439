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
import { createBoundedCache } from "@/utils/async/boundedCache";
import type { Formatter } from "@/utils/format/formatter";

/** Functions, so that only the modules of the language in use are evaluated. */
export const TRANSLATION_LOADERS: Record<Language, () => Translation> = {
  en: () => en,
  de: () => de,
  fr: () => fr,
  es: () => es,
};

const LANGUAGES_WITH_MANY_PLURAL: Language[] = ["fr", "es"];
const MAX_CACHED_MESSAGE_COUNT = 1000;

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  fr: "Français",
  es: "Español",
};

function isSupportedLanguage(code: string | null): code is Language {
  return code !== null && code in TRANSLATION_LOADERS;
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
  const messages = TRANSLATION_LOADERS[language]();
  const translation = LANGUAGES_WITH_MANY_PLURAL.includes(language)
    ? addManyPlurals(messages)
    : messages;
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // React and the report's template tag both escape on output.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add("grouped", formatCount);
  return i18n;
}

/** i18next resolves a key and selects its plural anew on every call. */
export function cacheMessages(t: TFunction): TFunction {
  const getMessage = createBoundedCache<string>(MAX_CACHED_MESSAGE_COUNT);
  function translateKey(key: ParseKeys, values?: object): string {
    const cacheKey = values ? key + JSON.stringify(values) : key;
    return getMessage(cacheKey, () => t(key, { ...values }));
  }
  return translateKey as TFunction;
}

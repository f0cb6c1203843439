import type { Preferences } from "@/types/common/preferences.types";

export const THEME_OPTIONS: readonly Preferences["theme"][] = [
  "system",
  "light",
  "dark",
];

export const LANGUAGE_OPTIONS: readonly Preferences["language"][] = [
  "system",
  "en",
  "de",
  "fr",
  "es",
];

export const DEFAULT_PREFERENCES: Preferences = {
  displayUnit: "C",
  theme: "system",
  language: "system",
  initials: "",
  isCsvForSpreadsheet: false,
  rememberedPasswordIds: [],
  lastBackupAt: null,
};

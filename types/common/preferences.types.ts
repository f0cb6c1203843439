import type {
  TemperatureUnit,
  UnixSeconds,
} from "@/types/sensor/measurement.types";

export type Language = "en" | "de" | "fr" | "es";

export interface Preferences {
  displayUnit: TemperatureUnit;
  theme: "system" | "light" | "dark";
  language: "system" | Language;
  initials: string;
  isCsvForSpreadsheet: boolean;
  /** Bluetooth ids. The passwords themselves are in the secure store. */
  rememberedPasswordIds: string[];
  lastBackupAt: UnixSeconds | null;
}

export type DisplayPreferences = Pick<
  Preferences,
  "displayUnit" | "theme" | "language"
>;

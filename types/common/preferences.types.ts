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
  /** True from the first write of a restore until one completes, or the user skips the rest. */
  isRestoreUnfinished: boolean;
}

export type DisplayPreferences = Pick<
  Preferences,
  "displayUnit" | "theme" | "language"
>;

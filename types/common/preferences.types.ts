import type { BackupIdentity } from "@/types/backup/backup.types";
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
  /** The backups of which this phone may hold only a part, until the rest arrives or the user skips it. */
  unfinishedRestores: BackupIdentity[];
}

export type DisplayPreferences = Pick<
  Preferences,
  "displayUnit" | "theme" | "language"
>;

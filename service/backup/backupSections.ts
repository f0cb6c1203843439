import { FILE_RECORD_SECTION } from "@/service/history/recordSections";
import { DEVICE_SECTIONS } from "@/service/sensors/logSections";
import type {
  SensorSection,
  SharedSection,
} from "@/types/backup/section.types";
import type { BackupSensor } from "./backupFormat";
import { LOGBOOK_SECTIONS } from "./logbookSections";

/** The lines that follow each `sensor` line. */
export const SECTIONS_BY_KIND: Record<BackupSensor["kind"], SensorSection[]> = {
  device: DEVICE_SECTIONS,
  file: [FILE_RECORD_SECTION],
};

/** The lines that follow the last sensor. */
export const SHARED_SECTIONS: SharedSection[] = LOGBOOK_SECTIONS;

import { SPOT_READING_SECTION } from "@/service/history/recordSections";
import { LOG_SECTIONS } from "@/service/log/logSections";
import {
  EXCLUDED_RECORD_SECTION,
  UNNUMBERED_RECORD_SECTION,
} from "@/service/log/unnumbered/unnumberedSections";
import type { SensorSection } from "@/types/backup/section.types";

/** All measurements of a device, in the order in which they are merged. */
export const DEVICE_SECTIONS: SensorSection[] = [
  EXCLUDED_RECORD_SECTION,
  UNNUMBERED_RECORD_SECTION,
  ...LOG_SECTIONS,
  SPOT_READING_SECTION,
];

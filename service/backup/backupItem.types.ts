import type {
  SensorSection,
  SharedSection,
} from "@/types/backup/section.types";
import type { BackupSensor } from "./backupFormat";

type MergeMethods = "mergePage" | "countItems";

/** A unit of a restore, whichever version of the format it was read from. */
export type BackupItem =
  | BackupSensor
  | {
      type: "sensorPage";
      section: Pick<SensorSection, MergeMethods>;
      page: unknown;
    }
  | {
      type: "sharedPage";
      section: Pick<SharedSection, MergeMethods>;
      page: unknown;
    };

/** Decodes the lines between header and trailer, in order. Returns null for an invalid line. */
export type LineDecoder = (line: string) => BackupItem[] | null;

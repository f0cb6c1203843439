import type { InputFile } from "@/types/platform/services.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import type { ItemCounts } from "./section.types";

/** An open backup file, with what its first and last line say that it holds. */
export interface PickedBackup extends ItemCounts {
  file: InputFile;
  createdAt: UnixSeconds;
  sensorCount: number;
  /** A time in this phone's logbook that lies ahead of its clock. The user is then asked whether the clock is right. */
  conflictingTime: UnixSeconds | null;
}

export interface RestoreOptions {
  /** The user has stated that the phone's clock is right. */
  isClockConfirmed?: boolean;
}

/** Identifies one backup file. */
export interface BackupIdentity {
  /** Null in version 1. */
  installationId: string | null;
  createdAt: UnixSeconds;
  crc32: number;
}

export interface RestoreOutcome {
  /** False when the user cancelled after merging had begun. */
  isComplete: boolean;
  addedRecordCount: number;
  /** The sensors whose records have all been merged, of the file's `sensorCount`. */
  restoredSensorCount: number;
  sensorCount: number;
}

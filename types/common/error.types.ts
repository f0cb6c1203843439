import type { LogRefusal } from "@/types/import/logFile.types";
import type { DeviceSettings } from "@/types/sensor/config.types";

export type ErrorCode =
  | "bluetoothOff"
  | "bluetoothUnsupported"
  | "permissionDenied"
  | "locationOff"
  | "connectTimeout"
  | "connectFailed"
  | "connectionBusy"
  | "disconnected"
  | "notConnected"
  | "serviceMissing"
  | "logEncrypted"
  | "characteristicMissing"
  | "pairingFailed"
  | "passwordRequired"
  | "wrongPassword"
  | "passwordUnchanged"
  | "authTimeout"
  | "lockedOut"
  | "responseTimeout"
  | "requestRefused"
  | "invalidResponse"
  | "writeLost"
  | "readBackMismatch"
  | "alarmSlotsFull"
  | "limitsUnsupported"
  | "intervalUnsupported"
  | "consentRequired"
  | "transferIncomplete"
  | "tooManyRecords"
  | "interrupted"
  | "cancelled"
  | "taskBusy"
  | "storageFull"
  | "databaseDamaged"
  | "databaseTooNew"
  | "emptyRange"
  | "invalidEntry"
  | "mixedSites"
  | "checkOutdated"
  | "noteOutdated"
  | "reportTooLarge"
  | "backupForeign"
  | "backupTooNew"
  | "backupTooLarge"
  | "backupTruncated"
  | "backupDamaged"
  | "logRefused"
  | "unexpected";

/** The serializable form of an error. It holds no message, so no payload can leak through it. */
export interface ErrorInfo {
  code: ErrorCode;
  /** For `readBackMismatch`: the values that the sensor holds. */
  actualSettings?: DeviceSettings;
  /** For `logRefused`: why, and where in the file. */
  refusal?: LogRefusal;
}

import type { DownloadJob } from "@/types/history/download.types";
import type { HistoryInfo, TimeSpan } from "@/types/history/record.types";
import type { DeviceSettings } from "./config.types";
import type {
  BatteryLevel,
  Measurement,
  UnixSeconds,
} from "./measurement.types";
import type { SensorModel } from "./model.types";

/** A sensor received in a scan. Held in memory only. */
export interface NearbySensor extends Measurement {
  /** The Bluetooth id, with a `#channel` suffix on multi-probe devices. */
  deviceId: string;
  /** The id to connect to, which the probes of one device share. */
  bleId: string;
  /** The advertised MAC address, with the suffix of `deviceId`. */
  addressKey: string | null;
  familyId: string;
  model: SensorModel;
  name: string;
  /** False when `name` comes from the system's cache or is generated. */
  isNameAdvertised: boolean;
  /** Exponentially smoothed, in dBm. */
  rssi: number | null;
  /** The time of the last advert or connection. */
  lastSeenAt: UnixSeconds;
  /** When each quantity was last advertised. 0 means never. */
  measuredAt: Record<keyof Measurement, UnixSeconds>;
  battery: BatteryLevel | null;
  hasAlarmFlag: boolean;
  hasLowBatteryFlag: boolean;
  /** True when the readings can be decoded only with the owner's key. */
  isEncrypted: boolean;
  /** True once any advert has been connectable. */
  isConnectable: boolean;
  /** The time of the last connectable advert or connection. 0 means never. */
  connectableAt: UnixSeconds;
  logIntervalSeconds?: number;
  /** As of `measuredAt.temperature`. */
  uptimeSeconds?: number;
}

/**
 * What a row of `sensor` holds: a device and its log, a device's spot readings, an imported file, a file that
 * is still being imported, or an entry whose data is being merged or deleted. Only devices are listed as sensors.
 */
export type SensorKind = "device" | "spot" | "file" | "staged" | "removed";

/** The stored attributes of a sensor that are not derived from its records. */
export interface SensorProfile {
  deviceId: string;
  familyId: string;
  /** Null until an advert has named the model. */
  modelName: string | null;
  /** The advertised or read-back name. */
  deviceName: string;
  /** The name stored on the phone for a sensor that cannot store one. */
  customName: string | null;
  /** Orders the renames of all phones. It is 0 before the first, and for a name from version 1. */
  renamedAtMs: number;
  firmware: string | null;
  /** The settings last read from the sensor. */
  settings: DeviceSettings | null;
  /** True once a connection has shown that the driver's service is missing. */
  lacksService: boolean;
  /** True once a connection has shown that the firmware encrypts its log. */
  hasEncryptedLog: boolean;
  /** True until this phone has recognized a restored sensor. */
  isFromBackup: boolean;
  keepsSpotReadings: boolean;
  /** Null until the user decides; a sensor with history is then a member. */
  isRoundMember: boolean | null;
  lastSeenAt: UnixSeconds | null;
  battery: BatteryLevel | null;
  hasLowBatteryFlag: boolean;
  lastDownloadAt: UnixSeconds | null;
  /** The last job, unless it completed. */
  unfinishedJob: DownloadJob | null;
  /** The span set in which the log records stood that were deleted from this phone. */
  deletedSpans: TimeSpan[];
  failedAuthCount: number;
  lockedUntilMs: number;
}

export interface StoredSensor extends SensorProfile {
  id: number;
  name: string;
  /** Every Bluetooth id, address and serial number that identifies this sensor. */
  keys: string[];
  /** The log, or the spot readings of a sensor that has no log. */
  history: HistoryInfo;
  spotHistory: HistoryInfo | null;
}

/** A restored sensor, and the nearby one that the user takes for the same device. */
export interface SensorMatch {
  restored: StoredSensor;
  nearby: NearbySensor;
}

/** A restored sensor, and the nearby ones that could be the same device. */
export interface MatchProposal {
  restored: StoredSensor;
  /** Never empty. */
  candidates: NearbySensor[];
  /** True when the name does not single out one pair, so the user must choose. */
  isAmbiguous: boolean;
}

import type { Hundredths } from "./measurement.types";
import type { SensorModel } from "./model.types";

export interface Advert {
  bleId: string;
  /** The name in this packet. */
  localName: string | null;
  /** The name cached by the operating system, stale after a rename. */
  cachedName: string | null;
  rssi: number | null;
  isConnectable: boolean;
  /** Each section starts with its two company-id bytes. */
  manufacturerSections: DataView[];
  /** Keyed by lower-case 128-bit UUID. */
  serviceData: Partial<Record<string, DataView>>;
  serviceUuids: string[];
}

/** The input of a family decoder: an advert with one manufacturer section. */
export interface AdvertPacket {
  /** Empty when unknown. */
  name: string;
  /** Zero-length when absent. */
  manufacturerData: DataView;
  serviceData: Advert["serviceData"];
  serviceUuids: string[];
}

/** A field is undefined when the packet omits it, null when it reports "no reading". */
export interface AdvertFields {
  temperature?: Hundredths | null;
  humidity?: Hundredths | null;
  batteryPercent?: number;
  batteryMillivolts?: number;
  estimatedBatteryPercent?: number;
  hasAlarmFlag?: boolean;
  hasLowBatteryFlag?: boolean;
  /** Set by devices that send several probes from one address. */
  channel?: number;
  /** The MAC address, when the payload contains it. */
  address?: string;
  /** Defaults to the family's `defaultModel`. */
  model?: SensorModel;
  /** True when the reading can be decoded only with the owner's key. */
  isEncrypted?: boolean;
  logIntervalSeconds?: number;
  uptimeSeconds?: number;
}

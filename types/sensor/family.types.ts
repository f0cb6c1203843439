import type { GattClient } from "@/types/bluetooth/gatt.types";
import type { AdvertFields, AdvertPacket } from "./advert.types";
import type {
  Capabilities,
  DeviceConfig,
  DeviceSettings,
} from "./config.types";
import type { HistorySource } from "./history.types";
import type { DriverId, SensorModel } from "./model.types";
import type { NearbySensor } from "./sensor.types";

/** An advert format. Its decoder names the model, and the model lists its drivers. */
export interface Family {
  id: string;
  brand: string;
  /** Returns null for a packet of another family. Never throws. */
  decodePacket(packet: AdvertPacket): AdvertFields | null;
  /** Applies to a packet for which the decoder names no model. */
  defaultModel?: SensorModel;
}

export interface LinkProfile {
  connectTimeoutMs: number;
  /** Runs from the established link to the list of services. */
  discoveryTimeoutMs: number;
  /** False skips the requests for priority and MTU, which precede discovery. */
  negotiatesThroughput: boolean;
}

export interface Driver {
  id: DriverId;
  /** The driver applies when discovery finds this service on a model that lists it. */
  serviceUuid: string;
  capabilities: Capabilities;
  linkProfile?: Partial<LinkProfile>;
  /** True when a dropped link fails the download, instead of being opened again. */
  requiresManualRetry?: boolean;
  /** True when products without the service send the same adverts. */
  hasAmbiguousAdvert?: boolean;
  openSession(context: DriverContext): Promise<DriverSession>;
}

export interface DriverContext {
  bleId: string;
  /** What the sensor last advertised, such as its model and live reading. */
  advert: NearbySensor;
  gatt: GattClient;
  /** Replaces the link with a new one, for firmware that answers one request a connection. */
  reconnect(): Promise<GattClient>;
  getRandomBytes(byteCount: number): Uint8Array;
}

export interface DeviceIdentity {
  /** A serial number or MAC address that is the same on every phone. */
  hardwareKey: string | null;
  firmware: string | null;
  /** True when a disconnect during a transfer erases the sensor's log. */
  erasesLogOnDisconnect?: boolean;
}

export interface DriverSession {
  /** Resolves to false when the sensor explicitly refuses the password. */
  verifyPassword?(password: string): Promise<boolean>;
  changePassword?(password: string): Promise<void>;
  readIdentity(): Promise<DeviceIdentity>;
  settings?: SettingsChannel;
  history: HistorySource;
}

export interface SettingsChannel {
  readConfig(): Promise<DeviceConfig>;
  writeSettings(settings: DeviceSettings): Promise<void>;
}

import type { DeviceSettings } from "./config.types";

export type SettingName = keyof DeviceSettings;

/** Identifies an entry of the write queue. It holds no value, so it can be published. */
export interface SensorWrite {
  deviceId: string;
  kind: SettingName | "password";
}

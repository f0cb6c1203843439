import type { Hundredths, Limits, TemperatureUnit } from "./measurement.types";

export interface AlarmConfig extends Limits {
  lowBatteryEnabled: boolean;
}

export interface RadioConfig {
  intervalMs: number;
  txPowerDbm: number;
}

export interface RadioOptions {
  intervalsMs: number[];
  txPowersDbm: number[];
}

/** The writable settings. A key is absent when unsupported or unchanged. */
export interface DeviceSettings {
  name?: string;
  unit?: TemperatureUnit;
  alarms?: AlarmConfig;
  radio?: RadioConfig;
}

export interface DeviceConfig extends DeviceSettings {
  radioOptions?: RadioOptions;
}

export interface TextRule {
  minBytes: number;
  maxBytes: number;
  forbiddenCharacters?: string;
  isAsciiOnly?: boolean;
}

export interface AlarmRule {
  step: Hundredths;
  /** The default is `TEMPERATURE_LIMIT_RANGE`. */
  temperatureRange?: readonly [Hundredths, Hundredths];
  humidityRange: readonly [Hundredths, Hundredths];
  hasLowBatteryAlarm: boolean;
}

/** What the sensor itself stores. The phone stores a name or limits that it cannot. */
export interface Capabilities {
  password?: TextRule;
  canChangePassword?: boolean;
  usesSystemPairing?: boolean;
  name?: TextRule;
  alarms?: AlarmRule;
}

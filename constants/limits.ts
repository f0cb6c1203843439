import type { AlarmRule, TextRule } from "@/types/sensor/config.types";
import type {
  LimitKind,
  Limits,
  Quantity,
} from "@/types/sensor/measurement.types";

export const QUANTITIES: readonly Quantity[] = ["temperature", "humidity"];

export const LIMIT_KINDS = [
  "temperatureLow",
  "temperatureHigh",
  "humidityLow",
  "humidityHigh",
] as const;

export const LIMIT_DEFINITIONS: Record<
  LimitKind,
  { quantity: Quantity; isUpper: boolean }
> = {
  temperatureLow: { quantity: "temperature", isUpper: false },
  temperatureHigh: { quantity: "temperature", isUpper: true },
  humidityLow: { quantity: "humidity", isUpper: false },
  humidityHigh: { quantity: "humidity", isUpper: true },
};

export const NO_LIMITS: Limits = {
  temperatureLow: null,
  temperatureHigh: null,
  humidityLow: null,
  humidityHigh: null,
};

export const TEMPERATURE_LIMIT_RANGE = [-4000, 8500] as const;
export const MIN_LIMIT_DIFFERENCE = 50;

export const LIMIT_PRESETS = [
  { id: "medicineFridge", temperatureLow: 200, temperatureHigh: 800 },
  { id: "pharmacyFreezer", temperatureLow: -2500, temperatureHigh: -1000 },
  { id: "chilledFood", temperatureLow: null, temperatureHigh: 500 },
  { id: "frozenFood", temperatureLow: null, temperatureHigh: -1800 },
  { id: "room", temperatureLow: 1500, temperatureHigh: 2500 },
] as const;

/** Rules for values that the phone stores in place of the sensor. */
export const PHONE_ALARM_RULE: AlarmRule = {
  step: 1,
  humidityRange: [0, 10_000],
  hasLowBatteryAlarm: false,
};
export const PHONE_NAME_RULE: TextRule = { minBytes: 1, maxBytes: 60 };

export const MAX_NOTE_LENGTH = 1000;
export const MAX_INITIALS_LENGTH = 12;
export const MAX_SITE_NAME_LENGTH = 120;

import type { Delays } from "@/types/place/place.types";
import type { AlarmRule, TextRule } from "@/types/sensor/config.types";
import type {
  Hundredths,
  LimitKind,
  Limits,
  Quantity,
} from "@/types/sensor/measurement.types";
import { MINUTE_SECONDS } from "./time";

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

export const NO_DELAYS: Delays = {
  temperatureLow: 0,
  temperatureHigh: 0,
  humidityLow: 0,
  humidityHigh: 0,
};

/** For limits that a sensor holds. */
export const TEMPERATURE_LIMIT_RANGE = [-4000, 8500] as const;
export const MIN_LIMIT_DIFFERENCE = 50;

function definePreset<Id extends string>(
  id: Id,
  temperatureLow: Hundredths | null,
  temperatureHigh: Hundredths,
  delayMinutes = 0,
) {
  return {
    id,
    temperatureLow,
    temperatureHigh,
    delaySeconds: delayMinutes * MINUTE_SECONDS,
  };
}

/** The delays are this project's choice, and come from no standard. */
export const LIMIT_PRESETS = [
  definePreset("medicineFridge", 200, 800),
  definePreset("pharmacyFreezer", -2500, -1000),
  definePreset("vaccineFreezer", -5000, -1500),
  definePreset("ultraLowFreezer", -9000, -6000),
  definePreset("chilledFood", null, 500, 30),
  definePreset("frozenFood", null, -1800, 60),
  definePreset("room", 1500, 2500),
];

/** Rules for values that the phone stores in place of the sensor. */
export const PHONE_ALARM_RULE: AlarmRule = {
  step: 1,
  temperatureRange: [-10_000, 15_000],
  humidityRange: [0, 10_000],
  hasLowBatteryAlarm: false,
};
export const PHONE_NAME_RULE: TextRule = { minBytes: 1, maxBytes: 60 };

export const MAX_NOTE_LENGTH = 1000;
export const MAX_INITIALS_LENGTH = 12;
export const MAX_SITE_NAME_LENGTH = 120;

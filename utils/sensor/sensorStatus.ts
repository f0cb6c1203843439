import { LIMIT_DEFINITIONS, LIMIT_KINDS, NO_LIMITS } from "@/constants/limits";
import type { Tone } from "@/constants/palette";
import type { Limits, LiveAlarm } from "@/types/sensor/measurement.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { isBatteryLow } from "./battery";
import { getLatestMeasurement } from "./latestMeasurement";
import { findExceededLimit, isLimitKind } from "./limits";

interface SensorStatus {
  status:
    | LiveAlarm
    | "noReading"
    | "lowBattery"
    | "inRange"
    | "noLimits"
    | "limitsUnknown"
    | "outdated"
    | "encrypted";
  tone: Tone;
}

export function findLiveAlarm(
  sensor: NearbySensor,
  limits: Limits,
): LiveAlarm | undefined {
  const flaggedAlarm = sensor.hasAlarmFlag ? "alarm" : undefined;
  return findExceededLimit(sensor, limits) ?? flaggedAlarm;
}

export function isAlarm(condition: string): condition is LiveAlarm {
  return condition === "alarm" || isLimitKind(condition);
}

/** Returns the most urgent condition of a sensor's latest advert. An alarm stands until a newer reading ends it. */
export function classifySensorStatus(
  sensor: NearbySensor,
  limits: Limits = NO_LIMITS,
  { isOutdated = false, hasUnreadLimits = false } = {},
): SensorStatus {
  if (sensor.isEncrypted) return { status: "encrypted", tone: "neutral" };
  const alarm = findLiveAlarm(sensor, limits);
  if (alarm) return { status: alarm, tone: "alarm" };
  if (isOutdated) return { status: "outdated", tone: "neutral" };

  const limitedQuantities = LIMIT_KINDS.filter(
    (kind) => limits[kind] !== null,
  ).map((kind) => LIMIT_DEFINITIONS[kind].quantity);
  const hasNoReading = sensor.temperature === null && sensor.humidity === null;
  if (
    hasNoReading ||
    limitedQuantities.some((quantity) => sensor[quantity] === null)
  )
    return { status: "noReading", tone: "warning" };
  // Where each quantity has its own packet, one can be much older than the other.
  const latest = getLatestMeasurement(sensor);
  if (limitedQuantities.some((quantity) => latest[quantity] === null))
    return { status: "outdated", tone: "neutral" };
  if (isBatteryLow(sensor)) return { status: "lowBattery", tone: "warning" };
  if (limitedQuantities.length > 0) return { status: "inRange", tone: "good" };
  return {
    status: hasUnreadLimits ? "limitsUnknown" : "noLimits",
    tone: "neutral",
  };
}

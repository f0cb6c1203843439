import { LIMIT_DEFINITIONS, LIMIT_KINDS, NO_LIMITS } from "@/constants/limits";
import type { Tone } from "@/constants/palette";
import type { LimitKind, Limits } from "@/types/sensor/measurement.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { isBatteryLow } from "./battery";
import { findExceededLimit } from "./limits";

interface SensorStatus {
  status:
    | LimitKind
    | "alarm"
    | "noReading"
    | "lowBattery"
    | "inRange"
    | "noLimits"
    | "limitsUnknown"
    | "outdated"
    | "encrypted";
  tone: Tone;
}

/** Returns the most urgent condition of a sensor's latest advert. An alarm stands until a newer reading ends it. */
export function classifySensorStatus(
  sensor: NearbySensor,
  limits: Limits = NO_LIMITS,
  { isOutdated = false, hasUnreadLimits = false } = {},
): SensorStatus {
  if (sensor.isEncrypted) return { status: "encrypted", tone: "neutral" };
  const exceededLimit = findExceededLimit(sensor, limits);
  if (exceededLimit || sensor.hasAlarmFlag)
    return { status: exceededLimit ?? "alarm", tone: "alarm" };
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
  if (isBatteryLow(sensor)) return { status: "lowBattery", tone: "warning" };
  if (limitedQuantities.length > 0) return { status: "inRange", tone: "good" };
  return {
    status: hasUnreadLimits ? "limitsUnknown" : "noLimits",
    tone: "neutral",
  };
}

import { PHONE_ALARM_RULE } from "@/constants/limits";
import { getCandidateDrivers } from "@/service/families/driverRegistry";
import { findFamily } from "@/service/families/familyRegistry";
import type {
  AlarmRule,
  Capabilities,
  TextRule,
} from "@/types/sensor/config.types";
import type { LogRestriction } from "@/types/sensor/model.types";
import type { NearbySensor, StoredSensor } from "@/types/sensor/sensor.types";

/** Some sensors alternate connectable adverts with others. */
const MAX_UNCONNECTABLE_SECONDS = 10;

/** Returns why the sensor's log cannot be downloaded, or null when it can. */
export function getLogRestriction(
  nearby: NearbySensor,
  stored: StoredSensor | undefined,
): LogRestriction | null {
  if (getCandidateDrivers(nearby.model).length === 0) return "logNotPublic";
  if (stored?.hasEncryptedLog) return "logEncrypted";
  return stored?.lacksService && !stored.lastDownloadAt
    ? "serviceMissing"
    : null;
}

/** Returns null for a sensor that gives live readings only. `nearby` is undefined while it is out of range. */
export function getCapabilities(
  nearby: NearbySensor | undefined,
  stored: StoredSensor | undefined,
): Capabilities | null {
  if (nearby && getLogRestriction(nearby, stored)) return null;
  const model =
    nearby?.model ?? (stored && findFamily(stored.familyId)?.defaultModel);
  return (model && getCandidateDrivers(model).at(0)?.capabilities) ?? null;
}

/** Says whether the sensor itself holds limits or only the phone does, and which values fit there. */
export function getLimitStorage(
  nearby: NearbySensor | undefined,
  stored: StoredSensor | undefined,
): { isOnSensor: boolean; rule: AlarmRule } {
  const rule = getCapabilities(nearby, stored)?.alarms;
  return { isOnSensor: Boolean(rule), rule: rule ?? PHONE_ALARM_RULE };
}

/** A sensor that holds limits tells them only to a connected phone. */
export function hasUnreadLimits(
  nearby: NearbySensor | undefined,
  stored: StoredSensor | undefined,
): boolean {
  if (stored?.settings || stored?.lacksService) return false;
  return getLimitStorage(nearby, stored).isOnSensor;
}

/** A logger advertises as non-connectable while another phone is connected to it. */
export function isLoggerBusy(
  nearby: NearbySensor,
  stored: StoredSensor | undefined,
): boolean {
  return (
    nearby.lastSeenAt - nearby.connectableAt > MAX_UNCONNECTABLE_SECONDS &&
    getLogRestriction(nearby, stored) === null
  );
}

/** Returns null when the phone must store the name: the sensor holds none, or accepts no connection. */
export function getSensorNameRule(
  nearby: NearbySensor,
  stored: StoredSensor | undefined,
): TextRule | null {
  if (!nearby.isConnectable) return null;
  return getCapabilities(nearby, stored)?.name ?? null;
}

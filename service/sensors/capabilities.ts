import { getCandidateDrivers } from "@/service/families/driverRegistry";
import { findFamily } from "@/service/families/familyRegistry";
import type { Capabilities } from "@/types/sensor/config.types";
import type { LogRestriction } from "@/types/sensor/model.types";
import type { NearbySensor, StoredSensor } from "@/types/sensor/sensor.types";

/** Returns why the sensor's log cannot be downloaded, or null when it can. */
export function getLogRestriction(
  nearby: NearbySensor,
  stored: StoredSensor | undefined,
): LogRestriction | null {
  if (getCandidateDrivers(nearby.model).length === 0) return "logNotPublic";
  // A sensor that has been downloaded stays connectable, even while it advertises as non-connectable.
  if (stored?.lastDownloadAt) return null;
  return !nearby.isConnectable || stored?.lacksService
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

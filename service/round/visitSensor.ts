import type { RadioContext } from "@/service/radioContext";
import { storeSpotReading } from "@/service/scan/advertRecorder";
import { getLogRestriction } from "@/service/sensors/capabilities";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { StorageContext } from "@/service/storageContext";
import type { ErrorCode } from "@/types/common/error.types";
import type { VisitResult } from "@/types/round/round.types";
import type { NearbySensor, StoredSensor } from "@/types/sensor/sensor.types";
import { getErrorInfo, ignoreError } from "@/utils/async/appError";

const MAX_FAILED_ATTEMPT_COUNT = 3;

/** Any other error is transient, and the sensor is tried again. */
const FINAL_STATUSES: Partial<Record<ErrorCode, VisitResult["status"]>> = {
  wrongPassword: "needsPassword",
  passwordRequired: "needsPassword",
  consentRequired: "needsConsent",
  pairingFailed: "failed",
  storageFull: "failed",
  tooManyRecords: "failed",
};

/** Interruptions by the phone or the user say nothing about the sensor. */
const UNCOUNTED_ERROR_CODES: ErrorCode[] = [
  "cancelled",
  "bluetoothOff",
  "permissionDenied",
];

async function downloadFromSensor(
  { connections, downloads }: RadioContext,
  nearby: NearbySensor,
): Promise<ErrorCode | null> {
  try {
    await connections.connectSensor(nearby, { isAutomatic: true });
    const job = await downloads.downloadHistory();
    return job.state === "done" ? null : (job.error?.code ?? "cancelled");
  } catch (error) {
    return getErrorInfo(error).code;
  } finally {
    await connections.disconnectSensor();
  }
}

export interface Visit {
  sensor: StoredSensor;
  nearby: NearbySensor;
  previousResult?: VisitResult;
}

async function collectRecords(
  registry: SensorRegistry,
  radio: RadioContext,
  { sensor, nearby }: Visit,
): Promise<ErrorCode | null> {
  const errorCode =
    getLogRestriction(nearby, sensor) || !nearby.isConnectable
      ? "serviceMissing"
      : await downloadFromSensor(radio, nearby);
  if (errorCode !== "serviceMissing" && errorCode !== "logEncrypted")
    return errorCode;
  const hasLog = sensor.history.recordCount > 0 && !sensor.history.isSpotData;
  if (hasLog) return errorCode;
  return storeSpotReading(registry, sensor.id, nearby).then(
    () => null,
    (error: unknown) => getErrorInfo(error).code,
  );
}

/** Downloads one sensor, or stores its present reading when it only broadcasts. Never rejects. */
export async function visitSensor(
  { registry, placeRegistry }: StorageContext,
  radio: RadioContext,
  visit: Visit,
): Promise<{ sensorId: number; result: VisitResult }> {
  const { previousResult } = visit;
  const sensorsBefore = registry.sensors.getValue();
  const placesBefore = placeRegistry.places.getValue();
  const errorCode = await collectRecords(registry, radio, visit);
  // Connecting can reveal a serial number, which joins this entry to a restored one.
  const after = registry.findByAdvert(visit.nearby) ?? visit.sensor;
  const before =
    sensorsBefore.find(({ id }) => id === after.id) ?? visit.sensor;

  await placeRegistry
    .finishRefresh(placeRegistry.getPlaceOfSensor(after.id).id)
    .catch(ignoreError);
  const place = placeRegistry.getPlaceOfSensor(after.id);
  const placeBefore = placesBefore.find(({ id }) => id === place.id);

  const addedCount = after.history.recordCount - before.history.recordCount;
  const hasProgressed =
    addedCount > 0 ||
    after.history.excludedCount > before.history.excludedCount;
  const isFailedAttempt =
    errorCode !== null &&
    !hasProgressed &&
    !UNCOUNTED_ERROR_CODES.includes(errorCode);
  const failedAttemptCount = isFailedAttempt
    ? (previousResult?.failedAttemptCount ?? 0) + 1
    : 0;
  const transientStatus =
    failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT ? "retrying" : "failed";
  return {
    sensorId: after.id,
    result: {
      status:
        errorCode === null
          ? "done"
          : (FINAL_STATUSES[errorCode] ?? transientStatus),
      errorCode,
      failedAttemptCount,
      addedCount: (previousResult?.addedCount ?? 0) + addedCount,
      newExcursionCount:
        (previousResult?.newExcursionCount ?? 0) +
        Math.max(
          0,
          (place.unnotedExcursionCount ?? 0) -
            (placeBefore?.unnotedExcursionCount ?? 0),
        ),
    },
  };
}

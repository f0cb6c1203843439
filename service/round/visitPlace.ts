import { connectUnlessAborted } from "@/service/connection/connectUnlessAborted";
import type { RadioContext } from "@/service/radioContext";
import { storeSpotReading } from "@/service/scan/advertRecorder";
import {
  getLogRestriction,
  isLoggerBusy,
} from "@/service/sensors/capabilities";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { ErrorCode } from "@/types/common/error.types";
import type { UnreadCause, Visit } from "@/types/round/round.types";
import type { NearbySensor, StoredSensor } from "@/types/sensor/sensor.types";
import { AppError, getErrorInfo } from "@/utils/async/appError";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { completeVisit, findPresentReading } from "./visits";

const MAX_FAILED_ATTEMPT_COUNT = 3;

/** Any other error is transient, and the sensor is tried again. */
const FINAL_CAUSES: Partial<Record<ErrorCode, UnreadCause>> = {
  wrongPassword: "needsPassword",
  passwordRequired: "needsPassword",
  consentRequired: "needsConsent",
  cancelled: "cancelled",
  pairingFailed: "error",
  storageFull: "error",
  tooManyRecords: "error",
};

/** These say nothing about the sensor, which stays in the queue. */
const INTERRUPTION_CODES: ErrorCode[] = ["bluetoothOff", "permissionDenied"];

export interface VisitTarget {
  sensor: StoredSensor;
  nearby: NearbySensor;
  visit: Visit;
}

export interface VisitDependencies {
  registry: SensorRegistry;
  radio: RadioContext;
  /** Runs after a complete download, while the sensor is still connected. */
  onDownloaded(): Promise<void>;
}

/** One reading never stands in for the log of a sensor that is known to have one. */
function isBroadcastOnly({ sensor, nearby }: VisitTarget): boolean {
  if (sensor.history.recordCount > 0 && !sensor.history.isSpotData)
    return false;
  // "Keep readings" is the user's word that this sensor never accepts a connection.
  return (
    getLogRestriction(nearby, sensor) !== null ||
    (sensor.keepsSpotReadings && !nearby.isConnectable)
  );
}

/** Returns why a sensor that is in reach cannot be read now, or null when it can. */
export function findWaitingCause(target: VisitTarget): UnreadCause | null {
  const { sensor, nearby, visit } = target;
  if (!isBroadcastOnly(target))
    return isLoggerBusy(nearby, sensor) ? "busy" : null;
  // The advert is from this run, so it predates the round only when the phone's clock was set back.
  const startedAt = Math.min(visit.startedAt, nearby.lastSeenAt);
  const isFromThisRound = nearby.measuredAt.temperature >= startedAt;
  return isFromThisRound && findPresentReading(nearby) ? null : "noReading";
}

async function readSensor(
  {
    registry,
    radio: { connections, downloads, nearby: tracker },
    onDownloaded,
  }: VisitDependencies,
  target: VisitTarget,
  signal: AbortSignal,
): Promise<Visit> {
  const { sensor, nearby, visit } = target;
  const reading = findPresentReading(nearby);
  const readAt = getCurrentTime();
  if (isBroadcastOnly(target)) {
    // The check rests on this reading, so one of a few seconds earlier cannot stand in for it.
    await storeSpotReading(registry, sensor.id, nearby, { minStepSeconds: 1 });
    return completeVisit(visit, { source: "spot", readAt, reading });
  }
  try {
    await connectUnlessAborted(connections, signal, () =>
      connections.connectSensor(nearby, { isAutomatic: true }),
    );
    const job = await downloads.downloadHistory({
      hasConsent: visit.hasConsent,
    });
    if (job.state !== "done")
      throw new AppError(
        job.error?.code ?? "cancelled",
        `The download ended with state=${job.state}`,
      );
    await onDownloaded();
    // Some families send the temperature in only some of their packets.
    const latest = tracker.findSensor(nearby.deviceId) ?? nearby;
    return completeVisit(
      visit,
      { source: "log", readAt, reading: reading ?? findPresentReading(latest) },
      job.outcome?.addedCount,
    );
  } finally {
    // A change that was saved in Details during the download starts as that ends.
    await connections.waitForPendingWrites();
    await connections.disconnectSensor();
  }
}

function recordFailure(
  visit: Visit,
  errorCode: ErrorCode,
  { hasProgressed, isStopped }: { hasProgressed: boolean; isStopped: boolean },
): Visit {
  if (isStopped || INTERRUPTION_CODES.includes(errorCode))
    return { ...visit, cause: null, errorCode: null };
  const failedAttemptCount = hasProgressed ? 0 : visit.failedAttemptCount + 1;
  const finalCause = FINAL_CAUSES[errorCode];
  const isFinal = finalCause || failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT;
  return {
    ...visit,
    errorCode,
    failedAttemptCount,
    status: isFinal ? "failed" : "pending",
    cause: finalCause ?? "error",
  };
}

/** Downloads one sensor, or stores its present reading when it only broadcasts. Never rejects. */
export async function visitPlace(
  dependencies: VisitDependencies,
  target: VisitTarget,
  signal: AbortSignal,
): Promise<Visit & { sensorId: number }> {
  const { registry } = dependencies;
  const sensorsBefore = registry.sensors.getValue();
  const outcome = await readSensor(dependencies, target, signal).catch(
    getErrorInfo,
  );

  // Connecting can reveal a serial number, which joins this entry to a restored one.
  const after = registry.findByAdvert(target.nearby) ?? target.sensor;
  const before =
    sensorsBefore.find(({ id }) => id === after.id) ?? target.sensor;
  const hasProgressed =
    after.history.recordCount > before.history.recordCount ||
    after.history.excludedCount > before.history.excludedCount;
  return {
    ...("code" in outcome
      ? recordFailure(target.visit, outcome.code, {
          hasProgressed,
          isStopped: signal.aborted,
        })
      : outcome),
    sensorId: after.id,
  };
}

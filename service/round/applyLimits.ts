import { LIMIT_KINDS } from "@/constants/limits";
import { assertLimitsFit, saveLimits } from "@/service/commands/saveLimits";
import { connectUnlessAborted } from "@/service/connection/connectUnlessAborted";
import { describeLimitChange } from "@/service/places/limitEntries";
import type { RadioContext } from "@/service/radioContext";
import { getLimitStorage, isLoggerBusy } from "@/service/sensors/capabilities";
import type { StorageContext } from "@/service/storageContext";
import type { ErrorCode } from "@/types/common/error.types";
import type { Delays } from "@/types/place/place.types";
import type { LimitWriteResult } from "@/types/round/round.types";
import type { Limits } from "@/types/sensor/measurement.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { AppError, getErrorInfo, hasErrorCode } from "@/utils/async/appError";

export interface BulkLimitRequest {
  sensorIds: number[];
  /** A limit that is absent keeps each place's own value. */
  limits: Partial<Limits>;
  delays?: Partial<Delays>;
  /** Used for the sensors whose password is not known. */
  password: string;
  /** Cancels a connection attempt at once. A write that has started is finished and reported. */
  signal: AbortSignal;
  onResult(sensorId: number, result: LimitWriteResult): void;
}

/** Distance is the cause only when neither the phone nor another connection is. */
function findUnreachableCause(
  radio: RadioContext,
  sensor: StoredSensor,
): ErrorCode {
  const { status, cause } = radio.scanState.getValue();
  if (status === "bluetoothOff") return "bluetoothOff";
  if (status === "permissionNeeded") return "permissionDenied";
  if (cause === "locationOff" || cause === "bluetoothUnsupported") return cause;
  const nearby = radio.nearby.findSensor(sensor.deviceId);
  return nearby && isLoggerBusy(nearby, sensor)
    ? "connectFailed"
    : "connectTimeout";
}

async function connectSensor(
  radio: RadioContext,
  sensor: StoredSensor,
  fallbackPassword: string,
): Promise<void> {
  const nearby = radio.nearby.findSensor(sensor.deviceId);
  try {
    if (nearby)
      return await radio.connections.connectSensor(nearby, {
        fallbackPassword,
        isAutomatic: true,
      });
  } catch (error) {
    if (!hasErrorCode(error, "connectTimeout")) throw error;
  }
  throw new AppError(
    findUnreachableCause(radio, sensor),
    `sensorId=${sensor.id} is unreachable`,
  );
}

/** Applies limits to several sensors in turn. Each write is read back, and a failure does not stop the rest. */
export function applyLimits(
  storage: StorageContext,
  radio: RadioContext,
  { sensorIds, limits, delays, password, signal, onResult }: BulkLimitRequest,
): Promise<void> {
  const { connections, nearby } = radio;
  const confirmedKinds = LIMIT_KINDS.filter((kind) => kind in limits);

  async function applyToSensor(sensorId: number): Promise<LimitWriteResult> {
    const sensor = storage.registry.getSensor(sensorId);
    const { rule, isOnSensor } = getLimitStorage(
      nearby.findSensor(sensor.deviceId),
      sensor,
    );
    assertLimitsFit(limits, rule);
    try {
      if (isOnSensor)
        await connectUnlessAborted(connections, signal, () =>
          connectSensor(radio, sensor, password),
        );
      // Connecting can merge this entry with a restored one.
      const currentId = isOnSensor
        ? connections.getActiveConnection().sensorId
        : sensorId;
      const placeId = storage.placeRegistry.getPlaceOfSensor(currentId).id;
      const outcomes = await storage.database.runRead((sql) =>
        describeLimitChange(sql, { placeId, limits, delays }),
      );
      await saveLimits(storage, radio, currentId, limits, {
        delays,
        confirmedKinds,
      });
      return { storedOn: isOnSensor ? "sensor" : "phone", outcomes };
    } finally {
      await connections.disconnectSensor();
    }
  }

  return radio.runBatch(async () => {
    for (const sensorId of sensorIds) {
      if (signal.aborted) return;
      try {
        onResult(sensorId, await applyToSensor(sensorId));
      } catch (error) {
        if (!hasErrorCode(error, "cancelled"))
          onResult(sensorId, { error: getErrorInfo(error) });
      }
    }
  }, signal);
}

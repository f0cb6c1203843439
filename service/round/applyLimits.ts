import { recordUserLimits } from "@/service/places/limitEntries";
import type { RadioContext } from "@/service/radioContext";
import { getCapabilities } from "@/service/sensors/capabilities";
import type { StorageContext } from "@/service/storageContext";
import type { Delays } from "@/types/place/place.types";
import type { LimitWriteResult } from "@/types/round/round.types";
import type { AlarmRule } from "@/types/sensor/config.types";
import type { Limits } from "@/types/sensor/measurement.types";
import { AppError, getErrorInfo } from "@/utils/async/appError";
import { canStoreLimits } from "@/utils/validation/limitForm";

export interface BulkLimitRequest {
  sensorIds: number[];
  /** A limit that is absent keeps each place's own value. */
  limits: Partial<Limits>;
  delays?: Partial<Delays>;
  /** Used for the sensors whose password is not known. */
  password: string;
  signal: AbortSignal;
  onResult(sensorId: number, result: LimitWriteResult): void;
}

function assertLimitsFit(limits: Partial<Limits>, rule: AlarmRule): void {
  if (!canStoreLimits(limits, rule))
    throw new AppError(
      "limitsUnsupported",
      `limits do not fit rule=${JSON.stringify(rule)}`,
    );
}

/** Applies limits to several sensors in turn. Each write is read back, and a failure does not stop the rest. */
export function applyLimits(
  { registry, placeRegistry }: StorageContext,
  radio: RadioContext,
  { sensorIds, limits, delays, password, signal, onResult }: BulkLimitRequest,
): Promise<void> {
  const { connections } = radio;

  async function applyToSensor(sensorId: number): Promise<LimitWriteResult> {
    const sensor = registry.getSensor(sensorId);
    const nearby = radio.nearby.findSensor(sensor.deviceId);
    const rule = getCapabilities(nearby, sensor)?.alarms;
    if (!rule) {
      await registry.updateSensors((sql) =>
        recordUserLimits(sql, sensorId, limits, { delays }),
      );
      return { storedOn: "phone" };
    }
    assertLimitsFit(limits, rule);
    if (!nearby)
      throw new AppError(
        "connectTimeout",
        `No advert was received from sensorId=${sensorId}`,
      );

    try {
      await connections.connectSensor(nearby, {
        fallbackPassword: password,
        isAutomatic: true,
      });
      // Connecting can merge this entry with a restored one.
      const place = placeRegistry.getPlaceOfSensor(
        connections.getActiveConnection().sensorId,
      );
      const lowBatteryEnabled =
        connections.state.getValue().config?.alarms?.lowBatteryEnabled ?? false;
      const alarms = { ...place.limits, ...limits, lowBatteryEnabled };
      assertLimitsFit(alarms, rule);
      await connections.writeSettings(nearby.deviceId, { alarms }, { delays });
      return { storedOn: "sensor" };
    } finally {
      await connections.disconnectSensor();
    }
  }

  return radio.runBatch(async () => {
    for (const sensorId of sensorIds) {
      if (signal.aborted) return;
      onResult(
        sensorId,
        await applyToSensor(sensorId).catch((error: unknown) => ({
          error: getErrorInfo(error),
        })),
      );
    }
  });
}

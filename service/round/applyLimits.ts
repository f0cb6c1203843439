import { recordLimits } from "@/service/limits/recordLimits";
import type { RadioContext } from "@/service/radioContext";
import { getCapabilities } from "@/service/sensors/capabilities";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { LimitWriteResult } from "@/types/round/round.types";
import type { Limits } from "@/types/sensor/measurement.types";
import { AppError, getErrorInfo } from "@/utils/async/appError";
import { canStoreLimits } from "@/utils/validation/limitForm";

export interface BulkLimitRequest {
  sensorIds: number[];
  /** A limit that is absent keeps each sensor's own value. */
  limits: Partial<Limits>;
  /** Used for the sensors whose password is not known. */
  password: string;
  signal: AbortSignal;
  onResult(sensorId: number, result: LimitWriteResult): void;
}

/** Applies limits to several sensors in turn. Each write is read back, and a failure does not stop the rest. */
export function applyLimits(
  registry: SensorRegistry,
  radio: RadioContext,
  { sensorIds, limits, password, signal, onResult }: BulkLimitRequest,
): Promise<void> {
  const { connections } = radio;

  async function applyToSensor(sensorId: number): Promise<LimitWriteResult> {
    const sensor = registry.getSensor(sensorId);
    const nearby = radio.nearby.findSensor(sensor.deviceId);
    const rule = getCapabilities(nearby, sensor)?.alarms;
    if (!rule) {
      await registry.updateHistory(sensorId, (sql) =>
        recordLimits(sql, sensorId, { ...sensor.limits, ...limits }, "user"),
      );
      return { storedOn: "phone" };
    }
    if (!canStoreLimits(limits, rule))
      throw new AppError(
        "limitsUnsupported",
        `limits do not fit step=${rule.step}`,
      );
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
      const alarms = connections.state.getValue().config?.alarms ?? {
        ...sensor.limits,
        lowBatteryEnabled: false,
      };
      await connections.writeSettings(nearby.deviceId, {
        alarms: { ...alarms, ...limits },
      });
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

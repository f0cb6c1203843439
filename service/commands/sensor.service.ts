import type { RadioContext } from "@/service/radioContext";
import { storeSpotReading } from "@/service/scan/advertRecorder";
import {
  deleteHistory,
  forgetSensor,
} from "@/service/sensors/deleteSensorData";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { TaskService } from "@/service/tasks/task.service";
import type { NearbySensor, SensorMatch } from "@/types/sensor/sensor.types";
import { AppError } from "@/utils/async/appError";
import type { SessionService } from "./session.service";

/** Edits what the phone stores about a sensor. None of it needs a connection. */
export function createSensorService(
  registry: SensorRegistry,
  {
    connections,
    downloads,
    nearby: nearbyTracker,
    passwords,
    isBatchRunning,
  }: RadioContext,
  session: SessionService,
  tasks: TaskService,
) {
  /** A running download would store its position beyond the deleted records. */
  async function discardDownload(sensorId: number): Promise<void> {
    if (downloads.getRunningSensorId() === sensorId)
      await downloads.cancelDownload();
    downloads.clearJob(sensorId);
  }

  return {
    /** Resolves to the id of a stored or nearby sensor, and stores the latter first. */
    async resolveSensorId(deviceId: string): Promise<number> {
      const stored = registry.sensors
        .getValue()
        .find(({ keys }) => keys.includes(deviceId));
      if (stored) return stored.id;
      const advertised = nearbyTracker.findSensor(deviceId);
      if (!advertised)
        throw new AppError(
          "connectTimeout",
          `No advert was received from deviceId=${deviceId}`,
        );
      return (await registry.registerSensor(advertised)).id;
    },

    async setKeepsSpotReadings(
      nearby: NearbySensor,
      keepsSpotReadings: boolean,
    ): Promise<void> {
      const { id } = await registry.registerSensor(nearby);
      await registry.updateProfile(id, { keepsSpotReadings });
      if (keepsSpotReadings) await storeSpotReading(registry, id, nearby);
    },

    deleteHistory: (sensorId: number) =>
      tasks.runTask("deletion", async ({ onProgress }) => {
        await discardDownload(sensorId);
        await deleteHistory(registry, sensorId, onProgress);
      }),

    /** Removes all that the phone stores about a sensor, its passwords included. */
    forgetSensor: (sensorId: number) =>
      tasks.runTask("deletion", async ({ onProgress }) => {
        if (isBatchRunning())
          throw new AppError(
            "connectionBusy",
            `A batch may be visiting sensorId=${sensorId}`,
          );
        // An imported file is not in the registry.
        const keys =
          registry.sensors.getValue().find(({ id }) => id === sensorId)?.keys ??
          [];
        for (const key of keys) {
          if (connections.state.getValue().deviceId === key)
            await session.disconnectSensor();
          await passwords.forgetPassword(key);
        }
        await discardDownload(sensorId);
        await forgetSensor(registry, sensorId, onProgress);
      }),

    /** Links restored sensors to the nearby ones that the user chose among the candidates of `proposeSensorMatches`. */
    async confirmMatches(matches: SensorMatch[]): Promise<void> {
      if (isBatchRunning() || downloads.getRunningSensorId() !== null)
        throw new AppError(
          "connectionBusy",
          "A download may be writing to a matched sensor",
        );
      await connections.disconnectSensor();
      for (const { restored, nearby } of matches)
        await registry.registerSensor(nearby, restored.deviceId);
    },
  };
}

import { recordLimits } from "@/service/limits/recordLimits";
import type { RadioContext } from "@/service/radioContext";
import { storeSpotReading } from "@/service/scan/advertRecorder";
import {
  deleteHistory,
  forgetSensor,
} from "@/service/sensors/deleteSensorData";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { TaskControl } from "@/types/common/task.types";
import type { Backdate } from "@/types/history/excursion.types";
import type { Limits } from "@/types/sensor/measurement.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { AppError } from "@/utils/async/appError";

/** Edits what the phone stores about a sensor. None of it needs a connection. */
export function createSensorService(
  registry: SensorRegistry,
  { connections, downloads, isBatchRunning }: RadioContext,
) {
  const wrapDeletion =
    (deleteData: typeof deleteHistory) =>
    async (sensorId: number, onProgress?: TaskControl["onProgress"]) => {
      // A running download would store a checkpoint beyond the deleted records.
      if (downloads.getRunningSensorId() === sensorId)
        await downloads.cancelDownload();
      await deleteData(registry, sensorId, onProgress);
      downloads.clearJob(sensorId);
    };

  return {
    async saveCustomName(
      nearby: NearbySensor,
      customName: string,
    ): Promise<void> {
      const { id } = await registry.registerSensor(nearby);
      await registry.updateProfile(id, { customName });
    },

    async saveLimits(
      nearby: NearbySensor,
      limits: Limits,
      backdate?: Backdate,
    ): Promise<void> {
      const { id } = await registry.registerSensor(nearby);
      await registry.updateHistory(id, (sql) =>
        recordLimits(sql, id, limits, "user", backdate),
      );
    },

    async setKeepsSpotReadings(
      nearby: NearbySensor,
      keepsSpotReadings: boolean,
    ): Promise<void> {
      const { id } = await registry.registerSensor(nearby);
      await registry.updateProfile(id, { keepsSpotReadings });
      if (keepsSpotReadings) await storeSpotReading(registry, id, nearby);
    },

    deleteHistory: wrapDeletion(deleteHistory),
    forgetSensor: wrapDeletion(forgetSensor),

    /** Links a restored sensor to the nearby device that the user has identified it as. */
    async joinSensors(restoredId: number, nearby: NearbySensor): Promise<void> {
      if (isBatchRunning() || downloads.getRunningSensorId() !== null) {
        throw new AppError(
          "connectionBusy",
          `A download may be writing to deviceId=${nearby.deviceId}`,
        );
      }
      await connections.disconnectSensor();
      await registry.registerSensor(
        nearby,
        registry.getSensor(restoredId).keys[0],
      );
    },
  };
}

import { changePassword } from "@/service/connection/changePassword";
import { recordRename } from "@/service/database/sensors/sensorProfile.queries";
import type { RadioContext } from "@/service/radioContext";
import { getSensorNameRule } from "@/service/sensors/capabilities";
import type { StorageContext } from "@/service/storageContext";
import type { SignedLimitOptions } from "@/types/place/change.types";
import type { AlarmConfig, RadioConfig } from "@/types/sensor/config.types";
import type { TemperatureUnit } from "@/types/sensor/measurement.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import type { SensorWrite } from "@/types/sensor/write.types";
import { exposeReadOnly } from "@/utils/async/observable";
import { saveLimits } from "./saveLimits";

export function createSensorSettingsService(
  storage: StorageContext,
  radio: RadioContext,
) {
  const { registry, preferences } = storage;
  const { connections, passwords } = radio;

  async function findOrRegisterSensor(nearby: NearbySensor) {
    return registry.findByAdvert(nearby) ?? registry.registerSensor(nearby);
  }

  return {
    waitingWrites: exposeReadOnly(connections.writeQueue.waitingWrites),

    cancelWrite: (write: SensorWrite) =>
      connections.writeQueue.cancelWrite(write),

    /** Stores the name on the sensor if it can hold one, otherwise on the phone. */
    async saveName(nearby: NearbySensor, name: string): Promise<void> {
      const isStoredOnSensor =
        getSensorNameRule(nearby, registry.findByAdvert(nearby)) !== null;
      if (isStoredOnSensor)
        await connections.writeSettings(nearby.deviceId, { name });
      const { id } = await findOrRegisterSensor(nearby);
      await registry.updateSensors((sql) =>
        recordRename(sql, id, isStoredOnSensor ? null : name),
      );
    },

    /** Writes the alarms to the sensor if it can hold any. Either way, they become the limits of its place. */
    async saveAlarms(
      nearby: NearbySensor,
      alarms: AlarmConfig,
      options?: SignedLimitOptions,
    ): Promise<void> {
      const { id } = await findOrRegisterSensor(nearby);
      await saveLimits(storage, radio, id, alarms, options);
    },

    /** Sets the sensor's unit, then the display unit. */
    async saveUnit(deviceId: string, unit: TemperatureUnit): Promise<void> {
      await connections.writeSettings(deviceId, { unit });
      await preferences.updatePreferences({ displayUnit: unit });
    },

    saveRadio: (deviceId: string, radio: RadioConfig) =>
      connections.writeSettings(deviceId, { radio }),

    changePassword: (deviceId: string, password: string) =>
      changePassword({ connections, passwords }, deviceId, password),
  };
}

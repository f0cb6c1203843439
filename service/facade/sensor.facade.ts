import type { AppCore } from "@/service/appCore";
import { exposeReadOnly } from "@/utils/async/observable";

export { getBrand } from "@/service/families/familyRegistry";
export { getCapabilities } from "@/service/sensors/capabilities";

export function createSensorFacade({ sensors, registry }: AppCore) {
  return {
    ...sensors,
    storedSensors: exposeReadOnly(registry.sensors),
    historyChanges: exposeReadOnly(registry.historyChanges),
  };
}

import type { AppCore } from "@/service/appCore";
import { exposeReadOnly } from "@/utils/async/observable";

export { formatModel } from "@/service/families/familyRegistry";
export {
  getCapabilities,
  getLimitStorage,
  getLogRestriction,
  getSensorNameRule,
  hasUnreadLimits,
  isLoggerBusy,
} from "@/service/sensors/capabilities";

export function createSensorFacade({ sensors, registry }: AppCore) {
  return {
    ...sensors,
    storedSensors: exposeReadOnly(registry.sensors),
    historyChanges: exposeReadOnly(registry.historyChanges),
  };
}

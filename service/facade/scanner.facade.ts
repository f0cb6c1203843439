import type { AppCore } from "@/service/appCore";
import { exposeReadOnly } from "@/utils/async/observable";

export function createScannerFacade({
  scanner,
  scanState,
  lastFullScanAt,
  nearby,
}: AppCore) {
  return {
    ...scanner,
    state: exposeReadOnly(scanState),
    lastFullScanAt,
    nearbySensors: exposeReadOnly(nearby.sensors),
    removedSensors: exposeReadOnly(nearby.removedSensors),
    setOrderLocked: (isLocked: boolean) => nearby.setOrderLocked(isLocked),
  };
}

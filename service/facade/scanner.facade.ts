import type { AppCore } from "@/service/appCore";
import { exposeReadOnly } from "@/utils/async/observable";

export function createScannerFacade({
  scanner,
  scanState,
  lastFullScan,
  nearby,
}: AppCore) {
  return {
    ...scanner,
    state: exposeReadOnly(scanState),
    lastFullScan,
    nearbySensors: exposeReadOnly(nearby.sensors),
    setOrderLocked: (isLocked: boolean) => nearby.setOrderLocked(isLocked),
  };
}

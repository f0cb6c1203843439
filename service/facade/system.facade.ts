import type { AppCore } from "@/service/appCore";
import { exposeReadOnly } from "@/utils/async/observable";

export function createSystemFacade(core: AppCore) {
  return {
    backgroundErrors: exposeReadOnly(core.backgroundErrors),
    acquireWakeLock: core.acquireWakeLock,
  };
}

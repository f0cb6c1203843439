import type { Simulation } from "@/dev/simulator/Simulation";
import { lifecycleService } from "@/service/platform/lifecycle.service";
import type { LifecycleService } from "@/types/platform/services.types";

/** On a phone a permission or the location switch changes in the system settings, after which the app returns to the foreground. */
export function createBrowserLifecycle(
  simulation: Simulation,
): LifecycleService {
  return {
    ...lifecycleService,
    addForegroundListener(listener) {
      let { permission, location } = simulation.phone;
      const removeVisibilityListener =
        lifecycleService.addForegroundListener(listener);
      const removeChangeListener = simulation.addChangeListener(() => {
        const { phone } = simulation;
        if (permission !== phone.permission || location !== phone.location)
          listener(true);
        ({ permission, location } = phone);
      });
      return () => {
        removeVisibilityListener();
        removeChangeListener();
      };
    },
  };
}

import type { Simulation } from "@/dev/simulator/Simulation";
import { lifecycleService } from "@/service/platform/lifecycle.service";
import type { LifecycleService } from "@/types/platform/services.types";

/** On a phone a permission changes in the system settings, after which the app returns to the foreground. */
export function createBrowserLifecycle(
  simulation: Simulation,
): LifecycleService {
  return {
    ...lifecycleService,
    addForegroundListener(listener) {
      let { permission } = simulation.phone;
      const removeVisibilityListener =
        lifecycleService.addForegroundListener(listener);
      const removeChangeListener = simulation.addChangeListener(() => {
        if (permission !== simulation.phone.permission) listener(true);
        permission = simulation.phone.permission;
      });
      return () => {
        removeVisibilityListener();
        removeChangeListener();
      };
    },
  };
}

import { createDiagnosticsService } from "@/service/diagnostics/diagnostics.service";
import type { Services } from "@/types/platform/services.types";
import { createLauncher } from "./launcher";

/** The commands that work without the database. */
export type PlatformFacade = ReturnType<typeof createPlatformFacade>;

export function createPlatformFacade(services: Services) {
  const { tracedServices, ...diagnostics } = createDiagnosticsService(services);
  return {
    diagnostics,
    launcher: createLauncher(tracedServices),
    hasDamagedFiles: services.databaseFiles.hasDamagedFiles,
    deleteDamagedFiles: services.databaseFiles.deleteDamagedFiles,
    setTheme: services.system.setTheme,
    isLocationRequired: services.permissions.isLocationRequired,
    openSettings: services.permissions.openSettings,
  };
}

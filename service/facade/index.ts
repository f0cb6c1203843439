import type { AppCore } from "@/service/appCore";
import { createBackupFacade } from "./backup.facade";
import { createDownloadFacade } from "./download.facade";
import { createPasswordFacade } from "./password.facade";
import { createPreferenceFacade } from "./preference.facade";
import { createScannerFacade } from "./scanner.facade";
import { createSensorFacade } from "./sensor.facade";
import { createSessionFacade } from "./session.facade";
import { createSystemFacade } from "./system.facade";
import { createTaskFacade } from "./task.facade";

/** All that the user interface sees of `service/`: commands, queries and live state, by subject. */
export type Facade = ReturnType<typeof createFacade>;

export function createFacade(core: AppCore) {
  return {
    backups: createBackupFacade(core),
    csv: core.csv,
    downloads: createDownloadFacade(core),
    history: core.history,
    imports: core.imports,
    logbook: core.logbook,
    passwords: createPasswordFacade(core),
    places: core.places,
    preferences: createPreferenceFacade(core),
    recovery: core.recovery,
    reports: core.reports,
    round: core.round,
    scanner: createScannerFacade(core),
    sensors: createSensorFacade(core),
    sensorSettings: core.sensorSettings,
    session: createSessionFacade(core),
    system: createSystemFacade(core),
    tasks: createTaskFacade(core),
  };
}

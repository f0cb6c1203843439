import type { Services } from "@/types/platform/services.types";
import { ignoreError } from "@/utils/async/appError";
import { createObservable } from "@/utils/async/observable";
import { createBackupService } from "./backup/backup.service";
import { createLogbookService } from "./commands/logbook.service";
import { createPlaceService } from "./commands/place.service";
import { createSensorService } from "./commands/sensor.service";
import { createSensorSettingsService } from "./commands/sensorSettings.service";
import { createSessionService } from "./commands/session.service";
import { createCsvService } from "./export/csv.service";
import { createImportService } from "./import/import.service";
import { createHistoryService } from "./queries/history.service";
import { createRadioContext } from "./radioContext";
import { createRecoveryService } from "./recovery/recovery.service";
import { createReportService } from "./report/report.service";
import { createRoundService } from "./round/round.service";
import { createAdvertRecorder } from "./scan/advertRecorder";
import { discardStagedHistories } from "./sensors/stagedHistories";
import { openStorage } from "./storageContext";
import { createTaskService } from "./tasks/task.service";

export type AppCore = Awaited<ReturnType<typeof createAppCore>>;

/** Opens the database and builds every service. It has no dependency on React. */
export async function createAppCore(
  services: Services,
  onMigrationProgress?: (fraction: number) => void,
) {
  const storage = await openStorage(
    await services.openSqlConnection(),
    onMigrationProgress,
  );
  const { database, registry } = storage;
  const tasks = createTaskService(services.lifecycle);
  const radio = createRadioContext(storage, services);
  const { link, nearby, connections } = radio;
  const session = createSessionService(radio);
  const places = createPlaceService(storage, radio);
  const logbook = createLogbookService(storage);

  /** Failures of writes that no screen started. */
  const backgroundErrors = createObservable<unknown>(null);
  const round = await createRoundService({
    storage,
    radio,
    places,
    logbook,
    onBackgroundError: backgroundErrors.setValue,
  });
  nearby.readings.addListener(
    createAdvertRecorder(registry, backgroundErrors.setValue),
  );
  storage.placeRegistry.refreshErrors.addListener(backgroundErrors.setValue);
  storage.jobs.failedQueues.addListener((queues) =>
    storage.placeRegistry.setFailedQueues(queues),
  );
  // Resumes the jobs that a kill or a failure interrupted.
  storage.jobs.runAllQueues().catch(backgroundErrors.setValue);
  discardStagedHistories(storage).catch(backgroundErrors.setValue);

  return {
    ...storage,
    ...radio,
    session,
    round,
    tasks,
    backgroundErrors,
    sensors: createSensorService(registry, radio, session, tasks),
    sensorSettings: createSensorSettingsService(storage, radio),
    history: createHistoryService(storage),
    places,
    logbook,
    csv: createCsvService(storage, services.files),
    reports: createReportService(storage, services.files),
    backups: createBackupService(storage, services.files),
    imports: createImportService(storage, services.files, tasks),
    recovery: createRecoveryService(database),
    acquireWakeLock: services.lifecycle.acquireWakeLock,

    scanner: {
      startScan: () => link.startScan(nearby.handleAdvert),
      stopScan: () => link.stopScan(),
      startContinuousScan: () => link.startContinuousScan(nearby.handleAdvert),
      refreshScan(): void {
        const { deviceId, status } = connections.state.getValue();
        nearby.removeStaleSensors(status === "connected" ? deviceId : null);
        link.startScan(nearby.handleAdvert);
      },
    },

    async dispose(): Promise<void> {
      // Stopping writes, which fails on a damaged database.
      await round.stopRound().catch(ignoreError);
      await session.disconnectSensor();
      link.dispose();
      nearby.dispose();
      await database.close();
    },
  };
}

import { Mutex } from "async-mutex";
import type { ScanState } from "@/types/bluetooth/link.types";
import type { Services } from "@/types/platform/services.types";
import { createObservable } from "@/utils/async/observable";
import { waitForAbort } from "@/utils/async/timeout";
import { createSensorLink } from "./bluetooth/sensorLink.service";
import { ConnectionService } from "./connection/ConnectionService";
import { DownloadService } from "./download/DownloadService";
import { createPasswordService } from "./passwords/password.service";
import { NearbyTracker } from "./scan/NearbyTracker";
import { trackFullScans } from "./scan/trackFullScans";
import type { StorageContext } from "./storageContext";

const INITIAL_SCAN_STATE: ScanState = {
  status: "scanning",
  cause: null,
};

/** The Bluetooth services that Details, the round and bulk writes share. */
export type RadioContext = ReturnType<typeof createRadioContext>;

export function createRadioContext(
  storage: StorageContext,
  services: Services,
) {
  const { registry, preferences } = storage;
  const scanState = createObservable(INITIAL_SCAN_STATE);
  const link = createSensorLink(services, scanState.setValue);
  const nearby = new NearbyTracker();
  const passwords = createPasswordService(services.passwordStore, preferences);
  const connections = new ConnectionService({
    link,
    registry,
    nearby,
    passwords,
  });
  const downloads = new DownloadService(
    storage,
    connections,
    services.lifecycle,
  );
  const batchMutex = new Mutex();

  async function waitUntilIdle(): Promise<void> {
    await downloads.waitUntilIdle();
    await connections.waitForPendingWrites();
  }

  return {
    scanState,
    lastFullScanAt: trackFullScans(scanState),
    link,
    nearby,
    passwords,
    connections,
    downloads,
    isBatchRunning: () => batchMutex.isLocked(),

    /**
     * Runs an operation on several sensors, with the connection reserved, a scan running and the screen on.
     * It waits for a running download. If `signal` aborts meanwhile, it resolves and that download goes on.
     */
    runBatch: (operation: () => Promise<void>, signal: AbortSignal) =>
      batchMutex.runExclusive(async () => {
        const releaseWakeLock = services.lifecycle.acquireWakeLock("batch");
        const stopScan = link.startContinuousScan(nearby.handleAdvert);
        try {
          await Promise.race([waitUntilIdle(), waitForAbort(signal)]);
          if (signal.aborted) return;
          // A connected sensor may not advertise, and would never be found.
          await connections.disconnectSensor();
          await operation();
        } finally {
          stopScan();
          releaseWakeLock();
        }
      }),
  };
}

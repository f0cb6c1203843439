import { APP_VERSION } from "@/constants/appVersion";
import type { Services } from "@/types/platform/services.types";
import { caughtErrors, hasErrorCode } from "@/utils/async/appError";
import { encodeUtf8 } from "@/utils/binary/bytes";
import { BoundedLog } from "./BoundedLog";
import { formatError } from "./formatError";
import { traceBleClient } from "./traceBleClient";

/** Keeps a local log of errors and Bluetooth operations. It works without the database. */
export function createDiagnosticsService(services: Services) {
  const { files, lifecycle, logStore, system } = services;
  // Separate, so that a long download does not evict the errors.
  const errorLog = new BoundedLog(logStore, "errors");
  const bluetoothLog = new BoundedLog(logStore, "bluetooth");
  let lastError: unknown;

  function logError(error: unknown): void {
    // An error is often caught by several layers in turn.
    if (error === lastError || hasErrorCode(error, "cancelled")) return;
    lastError = error;
    errorLog.appendEntry(formatError(error));
  }

  function saveLogs(): void {
    errorLog.saveChanges();
    bluetoothLog.saveChanges();
  }

  function buildReport(): string {
    return [
      `Dewline ${APP_VERSION}, ${system.description}\n`,
      `# Errors\n${errorLog.getText()}`,
      `# Bluetooth\n${bluetoothLog.getText()}`,
    ].join("\n");
  }

  const tracedServices: Services = {
    ...services,
    createBleClient: () =>
      traceBleClient(services.createBleClient(), (entry) =>
        bluetoothLog.appendEntry(entry),
      ),
  };

  return {
    tracedServices,

    /** Returns a function that stops it. */
    startLogging(): () => void {
      const removers = [
        caughtErrors.addListener(logError),
        // Timers stop in the background, where the system may end the app.
        lifecycle.addForegroundListener(saveLogs),
        system.addCrashListener((error) => {
          logError(error);
          saveLogs();
        }),
      ];
      return () => {
        for (const removeListener of removers) removeListener();
        saveLogs();
      };
    },

    async shareDiagnostics(): Promise<void> {
      const file = files.createFile("dewline-diagnostics.txt");
      file.writeBytes(encodeUtf8(buildReport()));
      await file.shareFile("text/plain");
    },
  };
}

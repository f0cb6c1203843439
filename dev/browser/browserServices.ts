import { createSimulatedPermissions } from "@/dev/simulator/phone/adapter";
import { SimulatedBleClient } from "@/dev/simulator/phone/SimulatedBleClient";
import type { Simulation } from "@/dev/simulator/Simulation";
import type { PasswordStore, Services } from "@/types/platform/services.types";
import type { LogStore, SystemService } from "@/types/platform/system.types";
import { browserDatabaseFiles, openBrowserDatabase } from "./browserDatabase";
import { browserFileService } from "./browserFiles";
import { createBrowserLifecycle } from "./browserLifecycle";

const passwordStore: PasswordStore = {
  readPassword: async (bleId) => localStorage.getItem(`password.${bleId}`),
  writePassword: async (bleId, password) =>
    localStorage.setItem(`password.${bleId}`, password),
  deletePassword: async (bleId) => localStorage.removeItem(`password.${bleId}`),
};

const logStore: LogStore = {
  readLog: (name) => localStorage.getItem(`log.${name}`) ?? "",
  writeLog: (name, text) => localStorage.setItem(`log.${name}`, text),
};

const system: SystemService = {
  description: navigator.userAgent,
  setTheme: () => undefined,
  addCrashListener(listener) {
    const handleError = ({ error }: ErrorEvent) => listener(error);
    window.addEventListener("error", handleError);
    return () => window.removeEventListener("error", handleError);
  },
};

export function createBrowserServices(simulation: Simulation): Services {
  return {
    createBleClient: () => new SimulatedBleClient(simulation),
    openSqlConnection: openBrowserDatabase,
    getRandomBytes: (byteCount) =>
      crypto.getRandomValues(new Uint8Array(byteCount)),
    permissions: createSimulatedPermissions(simulation),
    passwordStore,
    databaseFiles: browserDatabaseFiles,
    logStore,
    system,
    files: browserFileService,
    lifecycle: createBrowserLifecycle(simulation),
  };
}

import { randomBytes } from "node:crypto";
import { createSimulatedPermissions } from "@/dev/simulator/phone/adapter";
import { SimulatedBleClient } from "@/dev/simulator/phone/SimulatedBleClient";
import type { Simulation } from "@/dev/simulator/Simulation";
import type { SqlConnection } from "@/types/platform/database.types";
import type { FileService, Services } from "@/types/platform/services.types";
import { openNodeSqlite } from "./nodeSqlite";

interface NodeServiceOptions {
  simulation: Simulation;
  sql: SqlConnection;
  files: FileService;
  passwords?: Map<string, string>;
}

/** Builds the platform services for tests and benchmarks, with handles to inspect and drive them. */
export function createNodeServices({
  simulation,
  sql,
  files,
  passwords = new Map(),
}: NodeServiceOptions) {
  const bleClient = new SimulatedBleClient(simulation);
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  const wakeLocks = new Set<string>();
  const logs = new Map<string, string>();
  let currentSql = sql;
  let replacementSql = sql;
  let oldestSql = sql;
  const services: Services = {
    files,
    createBleClient: () => bleClient,
    openSqlConnection: async () => currentSql,
    databaseFiles: {
      openCopyWithHeader: async () => currentSql,
      async openReplacement() {
        // Closing would discard an in-memory database.
        replacementSql = { ...openNodeSqlite(), close: async () => undefined };
        return replacementSql;
      },
      activateReplacement: async () => void (currentSql = replacementSql),
      hasDamagedFiles: () => oldestSql !== currentSql,
      deleteDamagedFiles: async () => void (oldestSql = currentSql),
    },
    logStore: {
      readLog: (name) => logs.get(name) ?? "",
      writeLog: (name, text) => void logs.set(name, text),
    },
    system: {
      description: `node ${process.version}`,
      setTheme: () => undefined,
      addCrashListener: () => () => undefined,
    },
    getRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
    permissions: createSimulatedPermissions(simulation),
    passwordStore: {
      readPassword: async (bleId) => passwords.get(bleId) ?? null,
      writePassword: async (bleId, password) =>
        void passwords.set(bleId, password),
      deletePassword: async (bleId) => void passwords.delete(bleId),
    },
    lifecycle: {
      addForegroundListener(listener) {
        foregroundListeners.add(listener);
        return () => void foregroundListeners.delete(listener);
      },
      acquireWakeLock(tag) {
        wakeLocks.add(tag);
        return () => void wakeLocks.delete(tag);
      },
    },
  };
  const setForeground = (isForeground: boolean) =>
    foregroundListeners.forEach((listener) => listener(isForeground));
  return { services, bleClient, wakeLocks, setForeground };
}

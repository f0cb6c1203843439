import type { Peripheral } from "@/dev/simulator/peripheral.types";
import type { Simulation } from "@/dev/simulator/Simulation";
import type { BleFailure } from "@/types/platform/services.types";
import { createBleError } from "./adapter";

/** iOS has no such timeout: it waits for an absent device indefinitely. */
const ANDROID_CONNECT_TIMEOUT_MS = 30_000;

/** `connectDelayMs` is the time to connect at this advertising interval or a shorter one. */
const BASE_INTERVAL_MS = 1000;
/** The slope between two pvvx field reports: 15 s at an interval of 2.5 s, and 27 s at 10 s. */
const DELAY_PER_INTERVAL = 1.6;

function getIntervalDelayMs(peripheral: Peripheral | undefined): number {
  const intervalMs = peripheral?.advertIntervalMs ?? BASE_INTERVAL_MS;
  return DELAY_PER_INTERVAL * Math.max(0, intervalMs - BASE_INTERVAL_MS);
}

/** Runs one connection attempt. While it is pending, `pendingAttempts` holds a function that fails it. */
export function waitForPeripheral(
  { peripherals, phone }: Simulation,
  id: string,
  pendingAttempts: Map<string, (error: BleFailure) => void>,
): Promise<Peripheral> {
  const peripheral = peripherals.find((candidate) => candidate.id === id);
  const isAndroid = phone.platform === "android";
  const deadlineMs = isAndroid
    ? Date.now() + ANDROID_CONNECT_TIMEOUT_MS
    : Infinity;
  const reachableAtMs = Date.now() + getIntervalDelayMs(peripheral);
  return new Promise((resolve, reject) => {
    function endAttempt() {
      clearInterval(timer);
      pendingAttempts.delete(id);
    }
    function failAttempt(error: BleFailure) {
      endAttempt();
      reject(error);
    }
    const timer = setInterval(() => {
      const isReachable =
        Date.now() >= reachableAtMs &&
        peripheral?.isPowered &&
        peripheral.isConnectable;
      if (isReachable && peripheral.acceptsConnection()) {
        endAttempt();
        resolve(peripheral);
      } else if (isReachable || Date.now() >= deadlineMs) {
        failAttempt(
          createBleError(isAndroid ? "disconnected" : "connectionFailed"),
        );
      }
    }, phone.connectDelayMs);
    pendingAttempts.set(id, failAttempt);
  });
}

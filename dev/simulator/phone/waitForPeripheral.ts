import type { Peripheral } from "@/dev/simulator/peripheral.types";
import type { Simulation } from "@/dev/simulator/Simulation";
import type { BleFailure } from "@/types/platform/services.types";
import { createBleError } from "./adapter";

/** iOS has no such timeout: it waits for an absent device indefinitely. */
const ANDROID_CONNECT_TIMEOUT_MS = 30_000;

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
      const isReachable = peripheral?.isPowered && peripheral.isConnectable;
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

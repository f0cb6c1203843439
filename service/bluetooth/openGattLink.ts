import type { Subscription } from "react-native-ble-plx";
import type { GattClient } from "@/types/bluetooth/gatt.types";
import type { ConnectOptions } from "@/types/bluetooth/link.types";
import type { BleClient } from "@/types/platform/services.types";
import type { LinkProfile } from "@/types/sensor/family.types";
import {
  AppError,
  assertNotAborted,
  createAbortError,
  hasErrorCode,
  ignoreError,
} from "@/utils/async/appError";
import { awaitWithTimeout } from "@/utils/async/timeout";
import { convertBleError } from "./bleErrors";
import { BleGattClient } from "./BleGattClient";
import { discoverServices } from "./discoverServices";

/** On Android, a few percent of attempts fail with GATT status 133 and succeed when repeated. */
const MAX_CONNECT_ATTEMPTS = 3;
const DISCONNECT_TIMEOUT_MS = 3000;

export interface GattLink {
  gatt: GattClient;
  closeLink(): Promise<void>;
}

/** Connects and discovers the services, each within its own timeout. */
export async function openGattLink(
  client: BleClient,
  bleId: string,
  profile: LinkProfile,
  { signal, onLinkLost }: ConnectOptions,
): Promise<GattLink> {
  assertNotAborted(signal);
  const gatt = new BleGattClient(client, bleId);
  const subscriptions: Subscription[] = [];
  let closing: Promise<void> | undefined;

  async function cancelConnection(): Promise<void> {
    const options = {
      timeoutMs: DISCONNECT_TIMEOUT_MS,
      createTimeoutError: createAbortError,
    };
    // Both platforms reject this call when there is nothing to cancel.
    await awaitWithTimeout(client.cancelDeviceConnection(bleId), options).catch(
      ignoreError,
    );
  }

  function releaseLink(reason: Error): Promise<void> {
    if (closing) return closing;
    signal.removeEventListener("abort", closeLink);
    subscriptions.forEach((subscription) => subscription.remove());
    gatt.closeClient(reason);
    closing = cancelConnection();
    return closing;
  }

  function closeLink(): Promise<void> {
    return releaseLink(createAbortError());
  }

  function handleLinkLoss(error: AppError): void {
    void releaseLink(error);
    onLinkLost(error);
  }

  async function connectWithRetry(): Promise<void> {
    for (
      let attempt = 1;
      attempt <= MAX_CONNECT_ATTEMPTS && !closing;
      attempt++
    ) {
      try {
        await client.connectToDevice(bleId, {});
        if (!closing) return;
        // On Android a cancel can overtake its connect, which then succeeds.
        await cancelConnection();
      } catch (error) {
        if (
          !hasErrorCode(convertBleError(error), "connectFailed", "disconnected")
        )
          throw error;
      }
    }
    throw new AppError(
      "connectFailed",
      `connectToDevice did not succeed in ${MAX_CONNECT_ATTEMPTS} attempts`,
    );
  }

  async function establishLink(): Promise<void> {
    if ((await client.state()) === "PoweredOff")
      throw new AppError("bluetoothOff", "The adapter state is PoweredOff");
    await connectWithRetry();
    // Subscribed only now, because Android also reports failed attempts as disconnects.
    subscriptions.push(
      client.onDeviceDisconnected(bleId, () =>
        handleLinkLoss(
          new AppError("disconnected", "onDeviceDisconnected fired"),
        ),
      ),
      client.onStateChange((state) => {
        if (state !== "PoweredOn")
          handleLinkLoss(
            new AppError("bluetoothOff", `The adapter state is ${state}`),
          );
      }, false),
    );
  }

  function awaitStep(
    step: Promise<void>,
    timeoutName: "connectTimeoutMs" | "discoveryTimeoutMs",
  ): Promise<void> {
    const timeoutMs = profile[timeoutName];
    const createTimeoutError = () =>
      new AppError("connectTimeout", `Exceeded ${timeoutName}=${timeoutMs}`);
    return awaitWithTimeout(step, { timeoutMs, signal, createTimeoutError });
  }

  try {
    await awaitStep(establishLink(), "connectTimeoutMs");
    await awaitStep(
      discoverServices(client, bleId, gatt, profile),
      "discoveryTimeoutMs",
    );
    assertNotAborted(signal);
  } catch (error) {
    await closeLink();
    throw convertBleError(error);
  }
  signal.addEventListener("abort", closeLink);
  return { gatt, closeLink };
}

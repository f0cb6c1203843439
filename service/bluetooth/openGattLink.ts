import type { Subscription } from "react-native-ble-plx";
import { CONNECT_TIMEOUT_MS } from "@/constants/bluetooth";
import type { GattClient } from "@/types/bluetooth/gatt.types";
import type { ConnectOptions } from "@/types/bluetooth/link.types";
import type { BleClient } from "@/types/platform/services.types";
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

/** On Android, a few percent of attempts fail with GATT status 133 and succeed when repeated. */
const MAX_CONNECT_ATTEMPTS = 3;
const PREFERRED_MTU = 517;
const HIGH_CONNECTION_PRIORITY = 1;
const DISCONNECT_TIMEOUT_MS = 3000;

interface GattLink {
  gatt: GattClient;
  closeLink(): Promise<void>;
}

/** Connects, negotiates the MTU and discovers the services, within the connect timeout. */
export async function openGattLink(
  client: BleClient,
  bleId: string,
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
    // These two only affect throughput, so their failure is tolerated.
    await client
      .requestConnectionPriorityForDevice(bleId, HIGH_CONNECTION_PRIORITY)
      .catch(ignoreError);
    gatt.mtu =
      (
        await client
          .requestMTUForDevice(bleId, PREFERRED_MTU)
          .catch(ignoreError)
      )?.mtu ?? gatt.mtu;

    await client.discoverAllServicesAndCharacteristicsForDevice(bleId);
    const services = await client.servicesForDevice(bleId);
    if (services.length === 0)
      throw new AppError("connectFailed", "Discovery returned no services");
    gatt.serviceUuids = services.map(({ uuid }) => uuid.toLowerCase());
  }

  try {
    await awaitWithTimeout(establishLink(), {
      timeoutMs: CONNECT_TIMEOUT_MS,
      signal,
      createTimeoutError: () =>
        new AppError(
          "connectTimeout",
          `Connecting exceeded ${CONNECT_TIMEOUT_MS} ms`,
        ),
    });
    assertNotAborted(signal);
  } catch (error) {
    await closeLink();
    throw convertBleError(error);
  }
  signal.addEventListener("abort", closeLink);
  return { gatt, closeLink };
}

import { fromByteArray, toByteArray } from "base64-js";
import type { Subscription } from "react-native-ble-plx";
import type {
  CharacteristicHandler,
  GattServer,
  Notification,
  Peripheral,
  PeripheralLink,
} from "@/dev/simulator/peripheral.types";
import type { PhoneSpec } from "@/dev/simulator/scenario";
import type {
  BleFailure,
  BleListener,
  BleValue,
} from "@/types/platform/services.types";
import { createBleError, type BleErrorName } from "./adapter";
import { NotificationScheduler } from "./NotificationScheduler";

const DEFAULT_MTUS = { android: 247, ios: 185 };
const ROUND_TRIP_MS = 8;
const SUPERVISION_TIMEOUT_MS = 1000;

interface Monitor {
  characteristicUuid: string;
  listener: BleListener<BleValue>;
}

function callHandler<Result>(
  invokeHandler: () => Result,
  errorName: BleErrorName,
): Result {
  try {
    return invokeHandler();
  } catch {
    throw createBleError(errorName);
  }
}

/** One established link between the phone and a peripheral. */
export class SimulatedConnection implements PeripheralLink {
  mtu: number;
  readonly monitors = new Set<Monitor>();
  readonly scheduler: NotificationScheduler;
  private readonly server: GattServer;
  private readonly pendingDelays = new Map<
    ReturnType<typeof setTimeout>,
    (error: BleFailure) => void
  >();
  private readonly pairedAtMs: number;
  private isDiscovered = false;
  private supervisionTimer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly peripheral: Peripheral,
    private readonly phone: PhoneSpec,
    private readonly onClose: () => void,
  ) {
    // Android stays at the minimum until asked. iOS negotiates by itself.
    this.mtu = phone.platform === "android" ? 23 : this.getMaxMtu();
    this.pairedAtMs = Date.now() + peripheral.pairingDelayMs;
    this.scheduler = new NotificationScheduler(
      phone.bytesPerSecond,
      (notification) => this.deliverNotification(notification),
    );
    this.server = peripheral.firmware.acceptConnection(this);
  }

  sendNotification(characteristicUuid: string, value: Uint8Array): void {
    this.scheduler.enqueueNotification({ characteristicUuid, value });
  }

  startStream(stream: Iterator<Notification>): void {
    this.scheduler.startStream(stream);
  }

  stopStream(): void {
    this.scheduler.stopStream();
  }

  async requestMtu(requestedMtu: number): Promise<number> {
    await this.waitForRoundTrip();
    if (this.phone.platform === "android")
      this.mtu = Math.min(requestedMtu, this.getMaxMtu());
    // Just after connecting, iOS can still report the minimum.
    return this.phone.platform === "android" ? this.mtu : 23;
  }

  async discoverServices(): Promise<void> {
    await this.waitForRoundTrip();
    this.isDiscovered = true;
  }

  listServices(): { uuid: string }[] {
    return this.isDiscovered
      ? Object.keys(this.server.services).map((uuid) => ({ uuid }))
      : [];
  }

  async readValue(
    serviceUuid: string,
    characteristicUuid: string,
  ): Promise<BleValue> {
    const { handleRead } = this.getHandler(serviceUuid, characteristicUuid);
    await this.waitForRoundTrip(this.pairedAtMs - Date.now());
    if (!handleRead) throw createBleError("readFailed");
    return { value: fromByteArray(callHandler(handleRead, "readFailed")) };
  }

  async writeValue(
    serviceUuid: string,
    characteristicUuid: string,
    base64Value: string,
    withResponse: boolean,
  ): Promise<void> {
    const { handleWrite } = this.getHandler(serviceUuid, characteristicUuid);
    if (!handleWrite) throw createBleError("writeFailed");
    const value = toByteArray(base64Value).subarray(0, this.mtu - 3);
    const isReceived =
      this.supervisionTimer === undefined && Date.now() >= this.pairedAtMs;
    if (isReceived)
      callHandler(() => handleWrite(value, withResponse), "writeFailed");
    // The firmware's response is therefore delivered before this promise resolves.
    if (withResponse) await this.waitForRoundTrip();
  }

  addMonitor(
    serviceUuid: string,
    characteristicUuid: string,
    listener: BleListener<BleValue>,
  ): Subscription {
    const monitor = { characteristicUuid, listener };
    try {
      const { handleSubscribe } = this.getHandler(
        serviceUuid,
        characteristicUuid,
      );
      callHandler(() => handleSubscribe?.(), "subscribeFailed");
      this.monitors.add(monitor);
    } catch (error) {
      void Promise.resolve().then(() => listener(error as BleFailure, null));
    }
    return {
      remove: () => {
        if (!this.monitors.delete(monitor)) return;
        this.getHandler(serviceUuid, characteristicUuid).handleUnsubscribe?.();
        if (this.phone.platform === "android")
          void Promise.resolve().then(() =>
            listener(createBleError("cancelled"), null),
          );
      },
    };
  }

  /** A power loss is silence at first. The phone notices only after the supervision timeout. */
  handlePowerLoss(): void {
    this.scheduler.cancelDelivery();
    this.supervisionTimer ??= setTimeout(
      () => this.closeConnection(),
      SUPERVISION_TIMEOUT_MS,
    );
  }

  closeConnection(): void {
    const monitors = [...this.monitors];
    clearTimeout(this.supervisionTimer);
    this.monitors.clear();
    this.scheduler.cancelDelivery();
    this.server.handleDisconnect?.();
    this.peripheral.handleDisconnect?.();
    for (const [timer, reject] of this.pendingDelays) {
      clearTimeout(timer);
      reject(createBleError("disconnected"));
    }
    for (const { listener } of monitors)
      listener(createBleError("disconnected"), null);
    this.onClose();
  }

  private getMaxMtu(): number {
    return this.phone.mtu ?? DEFAULT_MTUS[this.phone.platform];
  }

  private getHandler(
    serviceUuid: string,
    characteristicUuid: string,
  ): CharacteristicHandler {
    const service = this.isDiscovered
      ? this.server.services[serviceUuid]
      : undefined;
    const handler = service?.[characteristicUuid];
    if (handler) return handler;
    throw createBleError(
      !service && this.phone.platform === "android"
        ? "serviceNotFound"
        : "characteristicNotFound",
    );
  }

  /** Never resolves after a power loss; it rejects when the link closes. */
  private waitForRoundTrip(minDelayMs = 0): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => {
          if (this.supervisionTimer !== undefined) return;
          this.pendingDelays.delete(timer);
          resolve();
        },
        Math.max(ROUND_TRIP_MS, minDelayMs),
      );
      this.pendingDelays.set(timer, reject);
    });
  }

  private deliverNotification({
    characteristicUuid,
    value,
  }: Notification): void {
    for (const monitor of this.monitors) {
      if (monitor.characteristicUuid === characteristicUuid)
        monitor.listener(null, {
          value: fromByteArray(value.subarray(0, this.mtu - 3)),
        });
    }
  }
}

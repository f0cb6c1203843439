import { Mutex } from "async-mutex";
import { fromByteArray } from "base64-js";
import type { Subscription } from "react-native-ble-plx";
import { DEFAULT_MTU, RESPONSE_TIMEOUT_MS } from "@/constants/bluetooth";
import type {
  CharacteristicId,
  GattClient,
  GattSubscription,
  RequestChannel,
  WritableCharacteristic,
} from "@/types/bluetooth/gatt.types";
import type { BleClient } from "@/types/platform/services.types";
import { AppError, createAbortError } from "@/utils/async/appError";
import { awaitWithTimeout } from "@/utils/async/timeout";
import { convertBleError } from "./bleErrors";
import { NotificationQueue } from "./NotificationQueue";
import { decodeBase64 } from "./parseScanResult";

export class BleGattClient implements GattClient {
  mtu = DEFAULT_MTU;
  serviceUuids: string[] = [];
  /** Set once the link is closed. */
  closeError: Error | null = null;
  private readonly operationMutex = new Mutex();
  private readonly closeController = new AbortController();
  private readonly monitors = new Map<NotificationQueue, Subscription>();

  constructor(
    private readonly client: BleClient,
    private readonly bleId: string,
  ) {}

  async readValue(
    { serviceUuid, characteristicUuid }: CharacteristicId,
    timeoutMs?: number,
  ): Promise<DataView> {
    const { value } = await this.runOperation(
      () =>
        this.client.readCharacteristicForDevice(
          this.bleId,
          serviceUuid,
          characteristicUuid,
        ),
      timeoutMs,
    );
    return decodeBase64(value ?? "");
  }

  async writeValue(
    { serviceUuid, characteristicUuid, withResponse }: WritableCharacteristic,
    value: Uint8Array,
  ): Promise<void> {
    const method = withResponse
      ? "writeCharacteristicWithResponseForDevice"
      : "writeCharacteristicWithoutResponseForDevice";
    await this.runOperation(() =>
      this.client[method](
        this.bleId,
        serviceUuid,
        characteristicUuid,
        fromByteArray(value),
      ),
    );
  }

  openSubscription({
    serviceUuid,
    characteristicUuid,
  }: CharacteristicId): GattSubscription {
    if (this.closeError) throw this.closeError;
    const queue = new NotificationQueue();
    const monitor = this.client.monitorCharacteristicForDevice(
      this.bleId,
      serviceUuid,
      characteristicUuid,
      (error, characteristic) => {
        if (error) queue.closeQueue(convertBleError(error));
        else if (characteristic?.value)
          queue.pushValue(decodeBase64(characteristic.value));
      },
    );
    this.monitors.set(queue, monitor);
    return {
      readNext: (parse, options) => queue.readNext(parse, options),
      discardBuffered: () => queue.discardBuffered(),
      closeSubscription: () => {
        if (!this.monitors.delete(queue)) return;
        queue.closeQueue(createAbortError());
        monitor.remove();
      },
    };
  }

  openChannel(
    request: WritableCharacteristic,
    response: CharacteristicId = request,
  ): RequestChannel {
    // Subscribed before any write, because a response can precede the write's acknowledgement.
    const reader = this.openSubscription(response);
    return {
      ...reader,
      writeValue: (value) => this.writeValue(request, value),
      sendRequest: async (value, parse, options) => {
        reader.discardBuffered();
        await this.writeValue(request, value);
        return reader.readNext(parse, options);
      },
    };
  }

  /** Removes all monitors, and rejects pending and future operations with `error`. */
  closeClient(error: Error): void {
    this.closeError = error;
    this.closeController.abort();
    for (const [queue, monitor] of this.monitors) {
      queue.closeQueue(error);
      monitor.remove();
    }
    this.monitors.clear();
  }

  /** iOS has no operation timeout and matches responses by characteristic only. */
  private runOperation<Result>(
    startOperation: () => Promise<Result>,
    timeoutMs = RESPONSE_TIMEOUT_MS,
  ): Promise<Result> {
    return this.operationMutex.runExclusive(async () => {
      if (this.closeError) throw this.closeError;
      try {
        return await awaitWithTimeout(startOperation(), {
          timeoutMs,
          signal: this.closeController.signal,
          createTimeoutError: () =>
            new AppError(
              "responseTimeout",
              `GATT operation exceeded timeoutMs=${timeoutMs}`,
            ),
        });
      } catch (error) {
        throw this.closeError ?? convertBleError(error);
      }
    });
  }
}

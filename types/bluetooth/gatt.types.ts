export interface CharacteristicId {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface WritableCharacteristic extends CharacteristicId {
  withResponse: boolean;
}

/** Returns undefined for a notification that is to be discarded. */
export type NotificationParser<Result> = (
  value: DataView,
) => Result | undefined;

export interface WaitOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface NotificationReader {
  /** Discards notifications until `parse` accepts one. Discarded ones do not extend the timeout. */
  readNext<Result>(
    parse: NotificationParser<Result>,
    options?: WaitOptions,
  ): Promise<Result>;
  discardBuffered(): void;
}

export interface GattSubscription extends NotificationReader {
  closeSubscription(): void;
}

/** A write characteristic paired with the subscription that carries its responses. */
export interface RequestChannel extends NotificationReader {
  writeValue(value: Uint8Array): Promise<void>;
  /** Discards stale notifications, writes `value` and waits for the response. */
  sendRequest<Result>(
    value: Uint8Array,
    parse: NotificationParser<Result>,
    options?: WaitOptions,
  ): Promise<Result>;
}

/** Byte-level GATT access. Runs one operation at a time, each with a timeout. */
export interface GattClient {
  mtu: number;
  /** The discovered services, in lower case. */
  serviceUuids: string[];
  readValue(
    characteristic: CharacteristicId,
    timeoutMs?: number,
  ): Promise<DataView>;
  writeValue(
    characteristic: WritableCharacteristic,
    value: Uint8Array,
  ): Promise<void>;
  openSubscription(characteristic: CharacteristicId): GattSubscription;
  openChannel(
    request: WritableCharacteristic,
    response?: CharacteristicId,
  ): RequestChannel;
}

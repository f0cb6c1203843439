export interface AdvertPayload {
  localName: string | null;
  manufacturerSections?: Uint8Array[];
  serviceData?: Record<string, Uint8Array>;
  serviceUuids?: string[];
}

/** A handler throws to answer with an ATT error. */
export interface CharacteristicHandler {
  handleRead?(): Uint8Array;
  handleWrite?(value: Uint8Array, withResponse: boolean): void;
  handleSubscribe?(): void;
  handleUnsubscribe?(): void;
}

/** One connection's view of a device: characteristics by UUID, within services by UUID. */
export interface GattServer {
  services: Partial<
    Record<string, Partial<Record<string, CharacteristicHandler>>>
  >;
  handleDisconnect?(): void;
}

export interface Notification {
  characteristicUuid: string;
  value: Uint8Array;
}

/** What firmware can do with its connection. */
export interface PeripheralLink {
  readonly mtu: number;
  sendNotification(characteristicUuid: string, value: Uint8Array): void;
  /** Replaces the running stream. It is pulled at the link's speed, after queued notifications. */
  startStream(stream: Iterator<Notification>): void;
  /** A few notifications that were already buffered still arrive. */
  stopStream(): void;
  /** Ends the link from the sensor's side. Notifications that are still queued are lost. */
  closeConnection(): void;
}

export interface Firmware {
  buildAdvert(): AdvertPayload;
  acceptConnection(link: PeripheralLink): GattServer;
}

export interface Peripheral {
  readonly id: string;
  readonly firmware: Firmware;
  readonly isConnectable: boolean;
  readonly isPowered: boolean;
  readonly advertIntervalMs: number;
  /** How long the system's pairing dialog blocks the first access. */
  readonly pairingDelayMs: number;
  sampleRssi(): number;
  /** Returns false to fail one connection attempt. */
  acceptsConnection(): boolean;
  handleDisconnect?(): void;
}

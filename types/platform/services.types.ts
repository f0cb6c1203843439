import type {
  BleError,
  BleManager,
  Characteristic,
  ConnectionOptions,
  Device,
  ScanOptions,
  State,
  Subscription,
} from "react-native-ble-plx";
import type { SqlConnection } from "./database.types";
import type { DatabaseFiles } from "./databaseFiles.types";
import type { LogStore, SystemService } from "./system.types";

export type BleAdapterState = `${State}`;

export type BleFailure = Error & Pick<BleError, "errorCode">;

export type BleScanResult = Pick<
  Device,
  | "id"
  | "name"
  | "localName"
  | "rssi"
  | "isConnectable"
  | "manufacturerData"
  | "rawScanRecord"
  | "serviceData"
  | "serviceUUIDs"
>;

export type BleValue = Pick<Characteristic, "value">;

export type BleListener<Value> = (
  error: BleFailure | null,
  value: Value | null,
) => void;

type BleWrite = (
  id: string,
  serviceUuid: string,
  characteristicUuid: string,
  base64Value: string,
) => Promise<unknown>;

/** The subset of `BleManager` that the app calls, with results narrowed to the fields it reads. */
export interface BleClient extends Pick<BleManager, "stopDeviceScan"> {
  state(): Promise<BleAdapterState>;
  onStateChange(
    listener: (state: BleAdapterState) => void,
    emitCurrentState: boolean,
  ): Subscription;
  startDeviceScan(
    serviceUuids: null,
    options: ScanOptions,
    listener: BleListener<BleScanResult>,
  ): Promise<void>;
  connectToDevice(id: string, options: ConnectionOptions): Promise<unknown>;
  cancelDeviceConnection(id: string): Promise<unknown>;
  onDeviceDisconnected(id: string, listener: () => void): Subscription;
  requestMTUForDevice(id: string, mtu: number): Promise<Pick<Device, "mtu">>;
  requestConnectionPriorityForDevice(
    id: string,
    priority: number,
  ): Promise<unknown>;
  discoverAllServicesAndCharacteristicsForDevice(id: string): Promise<unknown>;
  servicesForDevice(id: string): Promise<{ uuid: string }[]>;
  readCharacteristicForDevice(
    id: string,
    serviceUuid: string,
    characteristicUuid: string,
  ): Promise<BleValue>;
  writeCharacteristicWithResponseForDevice: BleWrite;
  writeCharacteristicWithoutResponseForDevice: BleWrite;
  monitorCharacteristicForDevice(
    id: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: BleListener<BleValue>,
  ): Subscription;
}

export type SettingsPage = "app" | "bluetooth" | "location";

export interface PermissionService {
  /** Whether scanning needs the location permission too, as on Android. */
  isLocationRequired: boolean;
  checkPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSettings(page: SettingsPage): Promise<void>;
}

export interface PasswordStore {
  readPassword(bleId: string): Promise<string | null>;
  writePassword(bleId: string, password: string): Promise<void>;
  deletePassword(bleId: string): Promise<void>;
}

export interface OutputFile {
  writeBytes(bytes: Uint8Array): void;
  /** Closes the file and opens the system share sheet. Resolves when the user cancels, too. */
  shareFile(mimeType: string): Promise<void>;
  deleteFile(): void;
}

export interface InputFile {
  byteLength: number;
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  closeFile(): void;
}

export interface PickedFile extends InputFile {
  name: string;
}

export type PaperSize = "A4" | "Letter";

export interface FileService {
  createFile(fileName: string): OutputFile;
  sharePdf(html: string, fileName: string, paperSize: PaperSize): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface LifecycleService {
  /** Returns a function that removes the listener. */
  addForegroundListener(listener: (isForeground: boolean) => void): () => void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(tag: string): () => void;
}

/** The platform dependencies that an entry point passes to the app. */
export interface Services {
  /** Called lazily: on iOS, constructing the manager shows the permission prompt. */
  createBleClient(): BleClient;
  openSqlConnection(): Promise<SqlConnection>;
  getRandomBytes(byteCount: number): Uint8Array;
  permissions: PermissionService;
  passwordStore: PasswordStore;
  files: FileService;
  lifecycle: LifecycleService;
  databaseFiles: DatabaseFiles;
  logStore: LogStore;
  system: SystemService;
}

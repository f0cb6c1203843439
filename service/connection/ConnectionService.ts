import { Mutex } from "async-mutex";
import { DISCONNECTED_STATE } from "@/constants/bluetooth";
import type {
  ConnectionState,
  SensorConnection,
} from "@/types/bluetooth/link.types";
import type { SignedLimitOptions } from "@/types/place/change.types";
import type { DeviceSettings } from "@/types/sensor/config.types";
import type { NearbySensor, StoredSensor } from "@/types/sensor/sensor.types";
import type { SensorWrite, SettingName } from "@/types/sensor/write.types";
import {
  AppError,
  assertNotAborted,
  getErrorInfo,
  hasErrorCode,
} from "@/utils/async/appError";
import { createObservable } from "@/utils/async/observable";
import type { ConnectRequest } from "./authenticator";
import {
  establishConnection,
  storeConfig,
  type ActiveConnection,
  type ConnectionDependencies,
} from "./establishConnection";
import { readClockAfterRename } from "./readClockAfterRename";
import { WriteQueue } from "./WriteQueue";

type ConnectionOperation<Result> = (
  active: ActiveConnection,
) => Promise<Result>;

/** Owns the app's single connection: opening, authentication, settings writes and closing. */
export class ConnectionService {
  readonly state = createObservable(DISCONNECTED_STATE);
  /** Held while connecting, so that a cancelled attempt ends before the next starts. */
  private readonly connectMutex = new Mutex();
  /** Held during each operation, also one that reconnects, so that requests never interleave. */
  private readonly operationMutex = new Mutex();
  readonly writeQueue = new WriteQueue(this.operationMutex);
  private abortController = new AbortController();
  private connection: SensorConnection | null = null;
  private sensorId: number | null = null;

  constructor(private readonly dependencies: ConnectionDependencies) {
    dependencies.registry.sensors.addListener((sensors) =>
      this.disconnectMergedSensor(sensors),
    );
  }

  /** Closes any other connection first. A failure is both published and thrown. */
  async connectSensor(
    sensor: NearbySensor,
    request: ConnectRequest = {},
  ): Promise<void> {
    const closing = this.disconnectSensor();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.state.setValue({
      ...DISCONNECTED_STATE,
      deviceId: sensor.deviceId,
      status: "connecting",
    });
    await closing;
    let linkError: unknown;
    try {
      const { sensorId, connection, ...details } =
        await this.connectMutex.runExclusive(() =>
          establishConnection(this.dependencies, sensor, request, {
            signal,
            onAuthenticating: () =>
              this.updateState({ status: "authenticating" }),
            onLinkLost: (error) => {
              linkError = error;
              void this.disconnectSensor(error);
            },
          }),
        );
      assertNotAborted(signal);
      this.connection = connection;
      // Throws after a merge that `disconnectMergedSensor` could not yet see.
      this.sensorId = this.dependencies.registry.getSensor(sensorId).id;
      this.updateState({ ...details, status: "connected" });
    } catch (error) {
      if (!signal.aborted) await this.disconnectSensor(error);
      // A lost link aborts `signal` too, but is a failure and not a cancellation.
      throw linkError && hasErrorCode(error, "cancelled") ? linkError : error;
    }
  }

  /** Opens a new link to a sensor that was connected. Its name may have changed since `advert`. */
  reconnectSensor(advert: NearbySensor, password?: string): Promise<void> {
    const sensor =
      this.dependencies.nearby.findSensor(advert.deviceId) ?? advert;
    return this.connectSensor(sensor, { password, isAutomatic: true });
  }

  /** Cancels an attempt or closes the link. With an `error`, the state becomes `failed`. */
  async disconnectSensor(error?: unknown): Promise<void> {
    const { deviceId, status } = this.state.getValue();
    this.sensorId = null;
    this.abortController.abort();
    this.writeQueue.dropWaitingWrites();
    if (deviceId && status === "connected")
      this.dependencies.nearby.markContact(deviceId);
    this.state.setValue(
      error
        ? {
            ...DISCONNECTED_STATE,
            deviceId,
            status: "failed",
            error: getErrorInfo(error),
          }
        : DISCONNECTED_STATE,
    );
    await this.connection?.disconnect();
  }

  getActiveConnection(): ActiveConnection {
    const { sensorId, connection } = this;
    const { deviceId, status } = this.state.getValue();
    if (sensorId === null || !connection || !deviceId)
      throw new AppError("notConnected", `The connection status is ${status}`);
    return { sensorId, deviceId, connection };
  }

  waitForPendingWrites(): Promise<void> {
    return this.operationMutex.waitForUnlock();
  }

  /** Runs `operation` with exclusive use of the connection to `deviceId`. */
  async runExclusive<Result>(
    deviceId: string,
    operation: ConnectionOperation<Result>,
  ): Promise<Result> {
    return this.operationMutex.runExclusive(
      this.bindOperation(deviceId, operation),
    );
  }

  /** Like `runExclusive`, but as an entry of the write queue. */
  async runWrite<Result>(
    write: SensorWrite,
    operation: ConnectionOperation<Result>,
  ): Promise<Result> {
    const runOperation = this.bindOperation(write.deviceId, operation);
    return this.writeQueue.enqueueWrite(write, () =>
      runOperation().catch((error: unknown) => {
        // `cancelled` is never shown, and here it means that the link was closed under the write.
        if (!hasErrorCode(error, "cancelled")) throw error;
        throw new AppError(
          "disconnected",
          `The link closed during the write of kind=${write.kind}`,
        );
      }),
    );
  }

  /**
   * Writes one setting and reads it back. Rejects with `readBackMismatch` when the sensor holds other values.
   * With `limitOptions`, confirmed alarms also become the limits of its place.
   */
  writeSettings(
    deviceId: string,
    settings: DeviceSettings,
    limitOptions?: SignedLimitOptions,
  ): Promise<void> {
    const [kind] = Object.keys(settings) as SettingName[];
    return this.runWrite({ deviceId, kind }, async (active) => {
      const { config, isConfirmed } =
        await active.connection.writeSettings(settings);
      if (isConfirmed && settings.alarms)
        this.dependencies.nearby.clearAlarmFlag(deviceId);
      await storeConfig(
        this.dependencies,
        active,
        config,
        isConfirmed ? limitOptions : undefined,
      );
      if (this.sensorId === active.sensorId) this.updateState({ config });
      if (settings.name)
        await readClockAfterRename(this.dependencies.registry, active);
      if (isConfirmed) return;
      throw new AppError("readBackMismatch", `Read-back differs for ${kind}`, {
        [kind]: config[kind],
      });
    });
  }

  /** Throws unless `deviceId` is connected. The result uses the link to that device that is open when it runs. */
  private bindOperation<Result>(
    deviceId: string,
    operation: ConnectionOperation<Result>,
  ): () => Promise<Result> {
    this.assertConnected(deviceId);
    return async () => {
      this.assertConnected(deviceId);
      const { signal } = this.abortController;
      try {
        return await operation(this.getActiveConnection());
      } catch (error) {
        // After a timeout, a late response could be mistaken for that of the next request.
        if (hasErrorCode(error, "responseTimeout") && !signal.aborted)
          await this.disconnectSensor(error);
        throw error;
      }
    };
  }

  private assertConnected(deviceId: string): void {
    if (this.getActiveConnection().deviceId !== deviceId)
      throw new AppError(
        "notConnected",
        `deviceId=${deviceId} is not the connected device`,
      );
  }

  /** A restore or a scan can merge the connected sensor into an older entry. Its id must then not be used again. */
  private disconnectMergedSensor(sensors: StoredSensor[]): void {
    const { sensorId } = this;
    if (sensorId === null || sensors.some(({ id }) => id === sensorId)) return;
    void this.disconnectSensor(
      new AppError("disconnected", `sensorId=${sensorId} is no longer stored`),
    );
  }

  private updateState(changes: Partial<ConnectionState>): void {
    this.state.setValue({ ...this.state.getValue(), ...changes });
  }
}

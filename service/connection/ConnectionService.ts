import { Mutex } from "async-mutex";
import { updateSensorProfile } from "@/service/database/sensor.queries";
import { findFamily } from "@/service/families/familyRegistry";
import { recordLimits } from "@/service/limits/recordLimits";
import type { NearbyTracker } from "@/service/scan/NearbyTracker";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type {
  ConnectionState,
  SensorConnection,
  SensorLink,
} from "@/types/bluetooth/link.types";
import type { Backdate, LimitChange } from "@/types/history/excursion.types";
import type { DeviceConfig, DeviceSettings } from "@/types/sensor/config.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import {
  AppError,
  assertNotAborted,
  getErrorInfo,
  hasErrorCode,
} from "@/utils/async/appError";
import { createObservable } from "@/utils/async/observable";
import { createAuthenticator, type ConnectRequest } from "./authenticator";
import type { PasswordService } from "./password.service";

export const DISCONNECTED_STATE: ConnectionState = {
  deviceId: null,
  status: "disconnected",
  error: null,
  config: null,
  requiresDownloadConsent: false,
};

export interface ActiveConnection {
  sensorId: number;
  deviceId: string;
  connection: SensorConnection;
}

interface ConnectionDependencies {
  link: SensorLink;
  registry: SensorRegistry;
  nearby: NearbyTracker;
  passwords: PasswordService;
}

/** Owns the app's single connection: opening, authentication, settings writes and closing. */
export class ConnectionService {
  readonly state = createObservable(DISCONNECTED_STATE);
  /** Held while connecting and during each operation, so that requests never interleave. */
  private readonly mutex = new Mutex();
  private abortController = new AbortController();
  private connection: SensorConnection | null = null;
  private sensorId: number | null = null;

  constructor(private readonly dependencies: ConnectionDependencies) {}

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
    try {
      await this.mutex.runExclusive(() =>
        this.openConnection(sensor, request, signal),
      );
    } catch (error) {
      if (!signal.aborted) await this.disconnectSensor(error);
      throw error;
    }
  }

  /** Cancels an attempt or closes the link. With an `error`, the state becomes `failed`. */
  async disconnectSensor(error?: unknown): Promise<void> {
    const { deviceId, status } = this.state.getValue();
    this.sensorId = null;
    this.abortController.abort();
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

  async waitForPendingWrites(): Promise<void> {
    if (this.sensorId !== null) await this.mutex.waitForUnlock();
  }

  /** Runs `operation` with exclusive use of the connection to `deviceId`. */
  async runExclusive<Result>(
    deviceId: string,
    operation: (active: ActiveConnection) => Promise<Result>,
  ): Promise<Result> {
    // Resolved before queueing, so that a queued write can never reach another sensor.
    const active = this.getActiveConnection();
    if (active.deviceId !== deviceId)
      throw new AppError(
        "notConnected",
        `deviceId=${deviceId} is not the connected device`,
      );
    const { signal } = this.abortController;
    try {
      return await this.mutex.runExclusive(() => operation(active));
    } catch (error) {
      // After a timeout, a late response could be mistaken for that of the next request.
      if (hasErrorCode(error, "responseTimeout") && !signal.aborted)
        await this.disconnectSensor(error);
      throw error;
    }
  }

  /** Writes and reads back. Rejects with `readBackMismatch` when the sensor holds other values. */
  writeSettings(
    deviceId: string,
    settings: DeviceSettings,
    backdate?: Backdate,
  ): Promise<void> {
    return this.runExclusive(deviceId, async (active) => {
      const { config, isConfirmed } =
        await active.connection.writeSettings(settings);
      if (isConfirmed && settings.alarms)
        await this.storeConfig(active, config, "user", backdate);
      else await this.storeConfig(active, config, "sensor");
      if (this.sensorId === active.sensorId)
        this.state.setValue({ ...this.state.getValue(), config });
      if (isConfirmed) return;
      const actualSettings = Object.fromEntries(
        Object.entries(config).filter(([key]) => key in settings),
      );
      throw new AppError(
        "readBackMismatch",
        `Read-back differs for ${Object.keys(settings).join()}`,
        actualSettings,
      );
    });
  }

  /** Also replaces the remembered password, if there is one. */
  changePassword(deviceId: string, password: string): Promise<void> {
    const { passwords } = this.dependencies;
    return this.runExclusive(deviceId, async ({ connection }) => {
      if (!connection.changePassword)
        throw new AppError(
          "requestRefused",
          "The driver has no changePassword",
        );
      await connection.changePassword(password);
      if (await passwords.readPassword(deviceId))
        await passwords.rememberPassword(deviceId, password);
    });
  }

  private async openConnection(
    sensor: NearbySensor,
    request: ConnectRequest,
    signal: AbortSignal,
  ): Promise<void> {
    const { link, registry, passwords } = this.dependencies;
    const { deviceId, familyId } = sensor;
    const driver = findFamily(familyId)?.driver;
    if (!driver)
      throw new AppError(
        "serviceMissing",
        `familyId=${familyId} has no driver`,
      );
    const stored = await registry.registerSensor(sensor);
    const passwordRule = driver.capabilities.password;
    const authenticate =
      passwordRule &&
      (await createAuthenticator(registry, passwords).prepareAuthentication(
        stored,
        passwordRule,
        request,
      ));

    const onLinkLost = (error: Error) => void this.disconnectSensor(error);
    const connection = await link
      .connect(deviceId, driver, { signal, onLinkLost })
      .catch(async (error: unknown) => {
        if (hasErrorCode(error, "serviceMissing"))
          await registry.updateProfile(stored.id, { lacksService: true });
        throw error;
      });
    this.connection = connection;
    assertNotAborted(signal);
    if (authenticate) {
      this.state.setValue({
        ...DISCONNECTED_STATE,
        deviceId,
        status: "authenticating",
      });
      await authenticate(connection);
    }

    const {
      hardwareKey,
      firmware,
      erasesLogOnDisconnect = false,
    } = await connection.readIdentity();
    const isKnownKey =
      hardwareKey === null || stored.keys.includes(hardwareKey);
    const sensorId = isKnownKey
      ? stored.id
      : (await registry.registerSensor(sensor, hardwareKey)).id;
    const config = await connection.readConfig();
    await registry.updateProfile(sensorId, { firmware, lacksService: false });
    await this.storeConfig(
      { sensorId, deviceId, connection },
      config,
      "sensor",
    );

    assertNotAborted(signal);
    this.sensorId = sensorId;
    this.state.setValue({
      deviceId,
      status: "connected",
      error: null,
      config,
      requiresDownloadConsent: erasesLogOnDisconnect,
    });
  }

  private storeConfig(
    { sensorId, deviceId }: ActiveConnection,
    config: DeviceConfig,
    source: LimitChange["source"],
    backdate?: Backdate,
  ): Promise<void> {
    const { name, unit, radio, alarms } = config;
    this.dependencies.nearby.markContact(deviceId, name);
    return this.dependencies.registry.updateHistory(sensorId, async (sql) => {
      await updateSensorProfile(sql, sensorId, {
        settings: { name, unit, radio, alarms },
        ...(name && { deviceName: name }),
      });
      if (alarms) await recordLimits(sql, sensorId, alarms, source, backdate);
    });
  }
}

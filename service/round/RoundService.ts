import { greatest } from "d3-array";
import { readSetting, writeSetting } from "@/service/database/setting.queries";
import type { RadioContext } from "@/service/radioContext";
import { getCapabilities, isLoggerBusy } from "@/service/sensors/capabilities";
import type { StorageContext } from "@/service/storageContext";
import type { RoundState } from "@/types/round/round.types";
import type { Credentials } from "@/types/sensor/password.types";
import type { NearbySensor, StoredSensor } from "@/types/sensor/sensor.types";
import { createObservable } from "@/utils/async/observable";
import { isAwaitingVisit, isRoundMember } from "@/utils/sensor/roundStatus";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { visitSensor, type Visit } from "./visitSensor";

/** A sensor counts as in range for this long after its last advert. */
const IN_RANGE_SECONDS = 10;

/** Downloads each member of the round as it comes into range. */
export class RoundService {
  readonly state = createObservable<RoundState | null>(null);
  private readonly advertsByDeviceId = new Map<string, NearbySensor>();
  private completion: Promise<void> | null = null;
  private isStopRequested = false;
  private resumeQueue: (() => void) | null = null;

  constructor(
    private readonly storage: StorageContext,
    private readonly radio: RadioContext,
  ) {}

  async loadRound(): Promise<void> {
    const stored = await this.storage.database.runRead((sql) =>
      readSetting(sql, "round"),
    );
    this.state.setValue(
      stored?.status === "running"
        ? { ...stored, status: "interrupted", activeSensorId: null }
        : stored,
    );
  }

  async addSensors(
    sensors: NearbySensor[],
    credentials: Credentials,
  ): Promise<void> {
    await this.addPasswords(
      sensors.filter((sensor) => getCapabilities(sensor, undefined)?.password),
      credentials,
    );
    await this.storage.registry.registerSensors(sensors, {
      isRoundMember: true,
    });
  }

  /** The sensor's history is kept. */
  async removeSensor(sensorId: number): Promise<void> {
    await this.storage.registry.updateProfile(sensorId, {
      isRoundMember: false,
    });
    this.resumeQueue?.();
  }

  /** Queues the sensors again with new credentials, and continues the round. */
  async retryWithPassword(
    sensorIds: number[],
    credentials: Credentials,
  ): Promise<void> {
    await this.addPasswords(
      this.storage.registry.getSensors(sensorIds),
      credentials,
    );
    const results = { ...this.getState().results };
    for (const sensorId of sensorIds) results[sensorId] = undefined;
    this.updateState({ results });
    return this.continueRound();
  }

  /** Starts a new round. Resolves when it has finished or was stopped. */
  startRound(): Promise<void> {
    if (!this.completion) this.state.setValue(null);
    return this.continueRound();
  }

  /** Continues with the sensors that are not done. Failed ones get new attempts. */
  continueRound(): Promise<void> {
    this.resumeQueue?.();
    this.completion ??= this.executeRound();
    return this.completion;
  }

  async stopRound(): Promise<void> {
    if (!this.completion) return;
    this.isStopRequested = true;
    this.resumeQueue?.();
    if (this.getState().activeSensorId !== null) {
      await this.radio.downloads.cancelDownload();
      await this.radio.connections.disconnectSensor();
    }
    await this.completion;
  }

  private async addPasswords(
    sensors: { deviceId: string }[],
    { password, shouldRemember }: Credentials,
  ): Promise<void> {
    if (!password) return;
    for (const { deviceId } of sensors)
      await this.radio.passwords.addCandidate(
        deviceId,
        password,
        shouldRemember ? "remembered" : "launch",
      );
  }

  private async executeRound(): Promise<void> {
    const { results } = this.getState();
    const retriedResults = Object.entries(results).map(([sensorId, result]) => [
      sensorId,
      result?.status === "failed"
        ? { ...result, status: "retrying", failedAttemptCount: 0 }
        : result,
    ]);
    this.isStopRequested = false;
    this.updateState({
      status: "running",
      results: Object.fromEntries(retriedResults),
    });
    const removeListener = this.radio.nearby.readings.addListener((sensors) => {
      for (const sensor of sensors)
        this.advertsByDeviceId.set(sensor.deviceId, sensor);
      this.resumeQueue?.();
    });
    try {
      await this.radio.runBatch(() => this.processQueue());
    } finally {
      removeListener();
      const remainingSensors = this.getRemainingSensors();
      const undiscoveredSensorIds = remainingSensors
        .filter(({ deviceId }) => !this.advertsByDeviceId.has(deviceId))
        .map(({ id }) => id);
      this.advertsByDeviceId.clear();
      this.completion = null;
      this.updateState({
        status: remainingSensors.length > 0 ? "stopped" : "finished",
        activeSensorId: null,
        undiscoveredSensorIds,
      });
    }
    await this.saveState();
  }

  private async processQueue(): Promise<void> {
    await this.saveState();
    while (!this.isStopRequested && this.getRemainingSensors().length > 0) {
      const visit = this.selectNextVisit();
      if (!visit) {
        await new Promise<void>((resolve) => (this.resumeQueue = resolve));
        continue;
      }
      this.updateState({ activeSensorId: visit.sensor.id });
      const { sensorId, result } = await visitSensor(
        this.storage,
        this.radio,
        visit,
      );
      // A retry must wait for a new advert.
      this.advertsByDeviceId.delete(visit.nearby.deviceId);
      this.updateState({
        activeSensorId: null,
        results: { ...this.getState().results, [sensorId]: result },
      });
      await this.saveState();
    }
  }

  private getRemainingSensors(): StoredSensor[] {
    const { results } = this.getState();
    return this.storage.registry.sensors
      .getValue()
      .filter(
        (sensor) =>
          isRoundMember(sensor) && isAwaitingVisit(results[sensor.id]),
      );
  }

  /** Prefers a sensor that has not failed yet, then the strongest signal. */
  private selectNextVisit(): Visit | undefined {
    const { results } = this.getState();
    const visits = [...this.advertsByDeviceId.values()].flatMap(
      (nearby): Visit[] => {
        const sensor = this.storage.registry.findByAdvert(nearby);
        const isInRange =
          getCurrentTime() - nearby.lastSeenAt <= IN_RANGE_SECONDS;
        if (
          !sensor ||
          !isInRange ||
          !isRoundMember(sensor) ||
          !isAwaitingVisit(results[sensor.id])
        )
          return [];
        // "Keep readings" is the user's word that this sensor never accepts a connection.
        if (isLoggerBusy(nearby, sensor) && !sensor.keepsSpotReadings)
          return [];
        return [
          {
            sensor,
            nearby,
            previousResult: results[sensor.id],
          },
        ];
      },
    );
    const firstVisits = visits.filter((visit) => !visit.previousResult);
    return greatest(
      firstVisits.length > 0 ? firstVisits : visits,
      (visit) => visit.nearby.rssi ?? -Infinity,
    );
  }

  private getState(): RoundState {
    return (
      this.state.getValue() ?? {
        startedAt: getCurrentTime(),
        status: "running",
        activeSensorId: null,
        undiscoveredSensorIds: [],
        results: {},
      }
    );
  }

  private updateState(changes: Partial<RoundState>): void {
    this.state.setValue({ ...this.getState(), ...changes });
  }

  private saveState(): Promise<void> {
    return this.storage.database.runTransaction((sql) =>
      writeSetting(sql, "round", this.getState()),
    );
  }
}

import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import {
  getSensorQueue,
  readPendingQueues,
} from "@/service/database/job.queries";
import {
  markHistoryChanged,
  takeChangedSensors,
  trackChangedSensors,
} from "@/service/database/sensors/changedSensor.queries";
import { readSensorIds } from "@/service/database/sensors/sensor.queries";
import { updateSensorProfile } from "@/service/database/sensors/sensorProfile.queries";
import { JobRunner } from "@/service/jobs/JobRunner";
import type { Job } from "@/types/common/job.types";
import type {
  Database,
  SqlOperation,
  TransactionOptions,
} from "@/types/platform/database.types";
import type {
  NearbySensor,
  SensorProfile,
  StoredSensor,
} from "@/types/sensor/sensor.types";
import { AppError } from "@/utils/async/appError";
import { createObservable } from "@/utils/async/observable";
import { createSensorLookup, sortByName } from "@/utils/sensor/sensorLookup";
import { readStoredSensors } from "./readStoredSensors";
import { saveNearbySensor } from "./saveNearbySensor";

/** Called after a transaction has committed and its sensors are published. */
export type CommitListener = (
  sensors: ReadonlyMap<number, StoredSensor>,
  changes: { sensorIds: number[]; historyIds: number[] },
) => void;

/** An in-memory copy of the devices in the `sensor` table. Every write to a sensor goes through it. */
export class SensorRegistry {
  readonly sensors = createObservable<StoredSensor[]>([]);
  /** Emits a sensor's id when its records change. */
  readonly historyChanges = createObservable(0);
  /** Runs each slice through `updateSensors`. */
  readonly jobs: JobRunner;
  findByAdvert = createSensorLookup([]);
  private readonly sensorsById = new Map<number, StoredSensor>();

  /** `beforeCommit` ends every transaction, to update what other layers derive from history. */
  constructor(
    private readonly database: Database,
    jobs: Job<unknown>[],
    private readonly beforeCommit: SqlOperation<CommitListener>,
  ) {
    this.jobs = new JobRunner(
      {
        runRead: database.runRead,
        runTransaction: (...call) => this.updateSensors(...call),
      },
      jobs,
    );
  }

  async loadSensors(): Promise<void> {
    await this.database.runRead(async (sql) => {
      await trackChangedSensors(sql);
      const sensorIds = await readSensorIds(sql, "device");
      this.publishSensors(sensorIds, await readStoredSensors(sql, sensorIds));
    });
  }

  getSensor(sensorId: number): StoredSensor {
    const sensor = this.sensorsById.get(sensorId);
    if (!sensor)
      throw new AppError("unexpected", `No sensor has sensorId=${sensorId}`);
    return sensor;
  }

  /** Returns the sensors in order of name. */
  getSensors(sensorIds: number[]): StoredSensor[] {
    return sortByName(sensorIds.map((sensorId) => this.getSensor(sensorId)));
  }

  /** Resolves to the stored sensor for a scan result, creating or merging entries as needed. */
  async registerSensor(
    nearby: NearbySensor,
    hardwareKey?: string | null,
  ): Promise<StoredSensor> {
    const sensorId = await this.updateSensors((sql) =>
      saveNearbySensor(sql, nearby, hardwareKey),
    );
    await this.finishJobs([sensorId]);
    return this.getSensor(sensorId);
  }

  /** Stores scan results in one transaction. */
  async registerSensors(sensors: NearbySensor[]): Promise<void> {
    const sensorIds: number[] = [];
    await this.updateSensors(async (sql) => {
      for (const nearby of sensors)
        sensorIds.push(await saveNearbySensor(sql, nearby));
    });
    await this.finishJobs(sensorIds);
  }

  /** Resolves when no job, such as a merge or a deletion, is pending for these sensors. */
  async finishJobs(sensorIds: number[]): Promise<void> {
    const pendingQueues = await this.database.runRead(readPendingQueues);
    for (const queue of sensorIds.map(getSensorQueue))
      if (pendingQueues.includes(queue)) await this.jobs.runQueue(queue);
  }

  updateProfile(
    sensorId: number,
    changes: Partial<SensorProfile>,
  ): Promise<void> {
    return this.updateSensors((sql) =>
      updateSensorProfile(sql, sensorId, changes),
    );
  }

  /** Runs a transaction that changes one sensor's records. */
  updateHistory<Result>(
    sensorId: number,
    operation: SqlOperation<Result>,
  ): Promise<Result> {
    return this.updateSensors(async (sql) => {
      await markHistoryChanged(sql, sensorId);
      return operation(sql);
    });
  }

  /** Runs a transaction that may add, change or remove any sensor, and reloads those that it did. */
  async updateSensors<Result>(
    operation: SqlOperation<Result>,
    options?: TransactionOptions,
  ): Promise<Result> {
    const committed = await this.database.runTransaction(async (sql) => {
      const result = await operation(sql);
      const onCommit = await this.beforeCommit(sql);
      const changes = await takeChangedSensors(sql);
      const sensors = await readStoredSensors(sql, changes.sensorIds);
      return { ...changes, result, sensors, onCommit };
    }, options);
    this.publishSensors(committed.sensorIds, committed.sensors);
    committed.onCommit(this.sensorsById, committed);
    for (const sensorId of committed.historyIds)
      this.historyChanges.setValue(sensorId);
    return committed.result;
  }

  /** An id that is missing from `sensors` is no longer a device. */
  private publishSensors(
    sensorIds: number[],
    sensors: Map<number, StoredSensor>,
  ): void {
    let hasChanges = false;
    for (const sensorId of sensorIds) {
      const previous = this.sensorsById.get(sensorId);
      // An unchanged sensor keeps its identity, so that its card does not render again.
      const sensor = copyWithStructuralSharing(previous, sensors.get(sensorId));
      hasChanges ||= sensor !== previous;
      if (sensor) this.sensorsById.set(sensorId, sensor);
      else this.sensorsById.delete(sensorId);
    }
    if (!hasChanges) return;
    const allSensors = [...this.sensorsById.values()];
    this.findByAdvert = createSensorLookup(allSensors);
    this.sensors.setValue(allSensors);
  }
}

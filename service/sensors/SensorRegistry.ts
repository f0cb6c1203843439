import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { index } from "d3-array";
import { NO_LIMITS } from "@/constants/limits";
import { readLatestLimitChanges } from "@/service/database/limit.queries";
import {
  readSensorRows,
  updateSensorProfile,
} from "@/service/database/sensor.queries";
import type {
  Database,
  SqlConnection,
  SqlOperation,
} from "@/types/platform/database.types";
import type {
  NearbySensor,
  SensorProfile,
  StoredSensor,
} from "@/types/sensor/sensor.types";
import { AppError } from "@/utils/async/appError";
import { createObservable } from "@/utils/async/observable";
import { pickLimits } from "@/utils/sensor/limits";
import { createSensorLookup, sortByName } from "@/utils/sensor/sensorLookup";
import { resolveSensorId } from "./sensorIdentity";

async function readStoredSensors(
  sql: SqlConnection,
  sensorId: number | null,
): Promise<StoredSensor[]> {
  const changes = await readLatestLimitChanges(sql, sensorId);
  const limitsBySensorId = new Map(
    changes.map((change) => [change.sensorId, pickLimits(change)]),
  );
  return (await readSensorRows(sql, sensorId)).map((row) => ({
    ...row,
    name: row.customName ?? row.deviceName,
    limits: limitsBySensorId.get(row.id) ?? NO_LIMITS,
  }));
}

/** Stores what a scan has shown about a sensor, and resolves to its id. */
export async function saveNearbySensor(
  sql: SqlConnection,
  nearby: NearbySensor,
  hardwareKey: string | null = null,
): Promise<number> {
  const {
    deviceId,
    addressKey,
    familyId,
    name,
    isNameAdvertised,
    lastSeenAt,
    battery,
    hasLowBatteryFlag,
  } = nearby;
  const keys = [deviceId, addressKey, hardwareKey].filter(
    (key) => key !== null,
  );
  const sensorId = await resolveSensorId(sql, keys, {
    deviceId,
    familyId,
    deviceName: name,
  });
  await updateSensorProfile(sql, sensorId, {
    deviceId,
    familyId,
    lastSeenAt,
    hasLowBatteryFlag,
    isFromBackup: false,
    ...(battery && { battery }),
    ...(isNameAdvertised && { deviceName: name }),
  });
  return sensorId;
}

/** An in-memory copy of the `sensor` table. Every write to a sensor goes through it. */
export class SensorRegistry {
  readonly sensors = createObservable<StoredSensor[]>([]);
  /** Emits a sensor's id when its records, limits or notes change. */
  readonly historyChanges = createObservable(0);
  findByAdvert = createSensorLookup([]);

  constructor(private readonly database: Database) {}

  async loadSensors(): Promise<void> {
    this.publishSensors(
      await this.database.runRead((sql) => readStoredSensors(sql, null)),
    );
  }

  getSensor(sensorId: number): StoredSensor {
    const sensor = this.sensors.getValue().find(({ id }) => id === sensorId);
    if (!sensor)
      throw new AppError("unexpected", `No sensor has sensorId=${sensorId}`);
    return sensor;
  }

  /** Returns the sensors in order of name. */
  getSensors(sensorIds: number[]): StoredSensor[] {
    return sortByName(sensorIds.map((sensorId) => this.getSensor(sensorId)));
  }

  /** Resolves to the stored sensor for a scan result, creating or joining entries as needed. */
  async registerSensor(
    nearby: NearbySensor,
    hardwareKey?: string | null,
  ): Promise<StoredSensor> {
    const sensorId = await this.updateSensors((sql) =>
      saveNearbySensor(sql, nearby, hardwareKey),
    );
    this.historyChanges.setValue(sensorId);
    return this.getSensor(sensorId);
  }

  updateProfile(
    sensorId: number,
    changes: Partial<SensorProfile>,
  ): Promise<void> {
    return this.updateSensor(sensorId, (sql) =>
      updateSensorProfile(sql, sensorId, changes),
    );
  }

  /** Runs a transaction that changes one sensor's records, limits or notes. */
  async updateHistory<Result>(
    sensorId: number,
    operation: SqlOperation<Result>,
  ): Promise<Result> {
    const result = await this.updateSensor(sensorId, operation);
    this.historyChanges.setValue(sensorId);
    return result;
  }

  /** Runs a transaction that may add, change or remove any sensor. */
  async updateSensors<Result>(
    operation: SqlOperation<Result>,
  ): Promise<Result> {
    const { result, sensors } = await this.runAndReload(null, operation);
    const previousById = index(this.sensors.getValue(), ({ id }) => id);
    // An unchanged sensor keeps its identity, so that its card does not render again.
    this.publishSensors(
      sensors.map((sensor) =>
        copyWithStructuralSharing(previousById.get(sensor.id), sensor),
      ),
    );
    return result;
  }

  /** Runs a transaction that changes only one sensor's own row. */
  async updateSensor<Result>(
    sensorId: number,
    operation: SqlOperation<Result>,
  ): Promise<Result> {
    const { result, sensors } = await this.runAndReload(sensorId, operation);
    this.publishSensors(
      this.sensors
        .getValue()
        .map((sensor) => (sensor.id === sensorId ? sensors[0] : sensor)),
    );
    return result;
  }

  private runAndReload<Result>(
    sensorId: number | null,
    operation: SqlOperation<Result>,
  ) {
    return this.database.runTransaction(async (sql) => ({
      result: await operation(sql),
      sensors: await readStoredSensors(sql, sensorId),
    }));
  }

  private publishSensors(sensors: StoredSensor[]): void {
    this.findByAdvert = createSensorLookup(sensors);
    this.sensors.setValue(sensors);
  }
}

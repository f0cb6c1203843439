import { sum } from "d3-array";
import {
  MAX_BATCH_PAGE_COUNT,
  MAX_BATCH_RECORD_COUNT,
  RECORD_PAGE_SIZE,
} from "@/constants/history";
import { isJobPending } from "@/service/database/job.queries";
import { readKeyOwners } from "@/service/database/sensors/sensorKey.queries";
import { createFileHistory } from "@/service/history/fileHistory";
import { inheritMembership } from "@/service/places/inheritMembership";
import { mergeProfile } from "@/service/sensors/mergeProfile";
import { MERGE_SENSORS_JOB } from "@/service/sensors/mergeSensors";
import { resolveSensorId } from "@/service/sensors/sensorIdentity";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { SharedScope } from "@/types/backup/section.types";
import type { Place } from "@/types/place/place.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { AppError } from "@/utils/async/appError";
import type { BackupSensor } from "./backupFormat";
import type { BackupItem } from "./backupItem.types";
import { mergeDownloadState } from "./mergeDownloadState";

type SensorPage = Extract<BackupItem, { type: "sensorPage" }>;

/** A page that counts no dated records may be full of others. */
function estimateRecordCount({ section, page }: SensorPage): number {
  return section.countItems?.(page).recordCount || RECORD_PAGE_SIZE;
}

async function mergeSensor(
  sql: SqlConnection,
  { kind, keys, profile }: BackupSensor,
): Promise<number> {
  const { deviceId, deviceName } = profile;
  if (kind === "file")
    return createFileHistory(sql, { key: deviceId, name: deviceName });
  const seed = { ...profile, isFromBackup: true };
  const sensorId = await resolveSensorId(sql, [deviceId, ...keys], seed);
  await mergeProfile(sql, sensorId, seed);
  return sensorId;
}

/** Ids are looked up by key in every transaction, because a scan can merge entries during a restore. */
async function readSensorIdLookup(
  sql: SqlConnection,
  sensors: BackupSensor[],
): Promise<SharedScope["getLocalSensorId"]> {
  const keysById = new Map(
    sensors.map(({ id, profile }) => [id, profile.deviceId]),
  );
  const owners = await readKeyOwners(sql, [...keysById.values()]);
  const localIdsByKey = new Map(owners.map((row) => [row.key, row.sensorId]));
  return (idInFile) => {
    const sensorId = localIdsByKey.get(keysById.get(idInFile) ?? "");
    if (!sensorId)
      throw new AppError("backupDamaged", `No sensor line has id=${idInFile}`);
    return sensorId;
  };
}

/** Merges a backup's items in file order, each in one transaction. Consecutive pages of a sensor share theirs. */
export class BackupMerger {
  /** The devices whose lines have all been merged. */
  restoredSensorCount = 0;
  private readonly sensors: BackupSensor[] = [];
  private currentSensor: BackupSensor | null = null;
  private batch: SensorPage[] = [];

  constructor(
    private readonly registry: SensorRegistry,
    private readonly roundPlaces: Place[],
    private readonly renumberEntry: SharedScope["renumberEntry"],
    private readonly onDatingProgress: (fraction: number) => void,
  ) {}

  async mergeItem(item: BackupItem): Promise<void> {
    if (item.type === "sensorPage") return this.addToBatch(item);
    await this.finishSensor();
    if (item.type === "sensor") return this.startSensor(item);
    await this.registry.updateSensors(async (sql) => {
      await item.section.mergePage(
        sql,
        {
          getLocalSensorId: await readSensorIdLookup(sql, this.sensors),
          renumberEntry: this.renumberEntry,
        },
        item.page,
      );
      await inheritMembership(sql, this.roundPlaces);
    });
  }

  async finishSensor(): Promise<void> {
    await this.mergeBatch();
    const sensor = this.currentSensor;
    this.currentSensor = null;
    if (sensor?.kind !== "device") return;
    // Its records must be dated before its last download counts, and before any note refers to them.
    await this.registry.jobs.runAllQueues(this.onDatingProgress);
    this.onDatingProgress(1);
    await this.registry.updateSensors(async (sql) => {
      const sensorId = await mergeSensor(sql, sensor);
      await mergeDownloadState(sql, sensorId, sensor.hasUnfinishedDownload);
    });
    this.restoredSensorCount++;
  }

  private async startSensor(sensor: BackupSensor): Promise<void> {
    // The last download counts only once its records are here.
    const profile = { ...sensor.profile, lastDownloadAt: null };
    const sensorId = await this.registry.updateSensors((sql) =>
      mergeSensor(sql, { ...sensor, profile }),
    );
    await this.registry.finishJobs([sensorId]);
    this.sensors.push(sensor);
    this.currentSensor = sensor;
  }

  private async addToBatch(page: SensorPage): Promise<void> {
    const { batch } = this;
    batch.push(page);
    const hasRoomForPage =
      batch.length < MAX_BATCH_PAGE_COUNT &&
      sum(batch, estimateRecordCount) + RECORD_PAGE_SIZE <=
        MAX_BATCH_RECORD_COUNT;
    if (!hasRoomForPage) await this.mergeBatch();
  }

  private async mergeBatch(): Promise<void> {
    const { batch, currentSensor: sensor } = this;
    if (batch.length === 0) return;
    if (!sensor)
      throw new AppError("backupDamaged", "A page follows no sensor line");
    const isMerged = await this.registry.updateSensors(
      async (sql) => {
        // A page refers to earlier ones, which a merge may still be moving to their new sensor.
        if (await isJobPending(sql, MERGE_SENSORS_JOB)) return false;
        const getLocalSensorId = await readSensorIdLookup(sql, [sensor]);
        const sensorId = getLocalSensorId(sensor.id);
        for (const { section, page } of batch)
          await section.mergePage(sql, { sensorId }, page);
        return true;
      },
      { isDurable: false },
    );
    if (isMerged) {
      this.batch = [];
    } else {
      await this.registry.jobs.runAllQueues();
      await this.mergeBatch();
    }
  }
}

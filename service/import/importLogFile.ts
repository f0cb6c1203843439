import { groups, sum } from "d3-array";
import { generateRandomIds } from "@/service/database/places/logbook.queries";
import { insertSensor } from "@/service/database/sensors/sensor.queries";
import { commitFileHistory } from "@/service/history/fileHistory";
import { writeRecordColumns } from "@/service/history/writeRecords";
import { appendEntries } from "@/service/logbook/logbookStore";
import { attachImport } from "@/service/places/attachImport";
import { draftDestination } from "@/service/places/draftChange";
import { discardStagedHistories } from "@/service/sensors/stagedHistories";
import type { StorageContext } from "@/service/storageContext";
import type { TaskControl } from "@/types/common/task.types";
import type {
  MeasurementColumns,
  RecordColumns,
} from "@/types/history/record.types";
import type {
  ImportDestination,
  ImportOutcome,
  ImportPreview,
  ImportTarget,
  PlaceImport,
} from "@/types/import/import.types";
import type { LogBatch } from "@/types/import/logFile.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { PickedFile } from "@/types/platform/services.types";
import { assertNotAborted, ignoreError } from "@/utils/async/appError";
import { RANGE_CLOCK_SHIFT } from "@/utils/time/recordSpan";
import { readLogFile } from "./readLogFile";

interface ImportRequest {
  file: PickedFile;
  preview: ImportPreview;
  targets: ImportTarget[];
}

interface StagedChannel extends ImportTarget {
  sensorId: number;
  recordCount: number;
}

function addDefaultColumns(columns: MeasurementColumns): RecordColumns {
  return {
    ...columns,
    batteryPercents: columns.timestamps.map(() => null),
    clockShifts: columns.timestamps.map((_time, index) =>
      columns.highs?.[index] ? RANGE_CLOCK_SHIFT : 0,
    ),
  };
}

/** A failed reading becomes a record without values, so that the reading before it does not cover its time. */
async function writeLogBatch(
  sql: SqlConnection,
  sensorId: number,
  { columns, failedTimes }: LogBatch,
): Promise<void> {
  const nulls = failedTimes.map(() => null);
  const failures = {
    timestamps: failedTimes,
    temperatures: nulls,
    humidities: nulls,
  };
  for (const part of [columns, failures])
    await writeRecordColumns(sql, sensorId, addDefaultColumns(part));
}

/** Writes each target's records to a staged history, one batch a transaction. */
async function stageChannels(
  { database }: StorageContext,
  { file, preview, targets }: ImportRequest,
  control: TaskControl,
): Promise<StagedChannel[]> {
  const channels = new Map<string, StagedChannel>();
  await database.runTransaction(async (sql) => {
    for (const target of targets) {
      const sensorId = await insertSensor(sql, "staged");
      channels.set(target.channelId, { ...target, sensorId, recordCount: 0 });
    }
  });
  await readLogFile(file, preview, control, async (batch) => {
    const channel = channels.get(batch.channelId);
    if (!channel) return;
    channel.recordCount += batch.columns.timestamps.length;
    await database.runTransaction(
      (sql) => writeLogBatch(sql, channel.sensorId, batch),
      // A staged history is deleted after a power cut, and the last commit flushes it.
      { isDurable: false },
    );
  });
  return [...channels.values()];
}

function getDestinationKey(destination: ImportDestination): string {
  return typeof destination === "string"
    ? destination
    : JSON.stringify([destination.name, destination.site]);
}

/** `channels` share their destination. One that adds no record stays staged. */
async function commitChannels(
  sql: SqlConnection,
  channels: StagedChannel[],
  { file, preview }: ImportRequest,
): Promise<PlaceImport> {
  const { placeId, drafts } = await draftDestination(
    sql,
    channels[0].destination,
  );
  await appendEntries(sql, drafts);
  let addedRecordCount = 0;
  for (const { sensorId, recordCount } of channels) {
    const addedCount = await attachImport(sql, {
      sensorId,
      recordCount,
      placeId,
      fileName: file.name,
      isUnverified: preview.isUnverified,
    });
    if (addedCount === 0) continue;
    const [key] = await generateRandomIds(sql, 1);
    await commitFileHistory(sql, sensorId, { key, name: file.name });
    addedRecordCount += addedCount;
  }
  const recordCount = sum(channels, (channel) => channel.recordCount);
  return { placeId, recordCount, addedRecordCount };
}

/** Imports all targets or none: no place and no backup has the records before the last transaction. */
export async function importLogFile(
  storage: StorageContext,
  request: ImportRequest,
  control: TaskControl,
): Promise<ImportOutcome> {
  // Records that an interrupted deletion has yet to remove would make the file look redundant.
  await storage.jobs.runAllQueues();
  try {
    const staged = await stageChannels(storage, request, control);
    return await storage.registry.updateSensors(async (sql) => {
      assertNotAborted(control.signal);
      // Throws for a place that a merge has removed in the meantime.
      storage.placeRegistry.getPlaces(
        staged
          .map(({ destination }) => destination)
          .filter((destination) => typeof destination === "string"),
      );
      const places = [];
      for (const [, channels] of groups(staged, ({ destination }) =>
        getDestinationKey(destination),
      ))
        places.push(await commitChannels(sql, channels, request));
      return { fileName: request.file.name, places };
    });
  } finally {
    // After a failure here, the next import or the next start deletes them.
    await discardStagedHistories(storage).catch(ignoreError);
  }
}

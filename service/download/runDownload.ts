import { max } from "d3-array";
import { readLogs } from "@/service/database/logs/log.queries";
import { markSegmentsReported } from "@/service/database/logs/segment.queries";
import { addToDownloadTotal } from "@/service/database/records/receivedRecord.queries";
import { updateSensorProfile } from "@/service/database/sensors/sensorProfile.queries";
import {
  countLogRecords,
  getLatestReading,
  isLogComplete,
} from "@/service/log/receivedRanges";
import type { StorageContext } from "@/service/storageContext";
import type { DownloadOutcome } from "@/types/history/download.types";
import type { SensorLog } from "@/types/history/log.types";
import type { TransferProgress } from "@/types/sensor/history.types";
import { assertNotAborted } from "@/utils/async/appError";
import { DownloadProgress } from "./DownloadProgress";
import { LogTransfer, type TransferContext } from "./LogTransfer";
import { selectRequestBase } from "./planRequest";
import { createProgressGuard } from "./progressGuard";
import { readOutcome } from "./readOutcome";

interface DownloadRequest extends TransferContext {
  onProgress(progress: TransferProgress): void;
}

/** Runs one "Download all" for any family: it requests what is missing until nothing is. */
export async function runDownload(
  { database, registry }: StorageContext,
  request: DownloadRequest,
): Promise<DownloadOutcome> {
  const { sensorId, connection, signal } = request;
  const progress = new DownloadProgress(request.onProgress);
  const transfer = new LogTransfer(database, request, progress);
  const assertProgress = createProgressGuard();

  /** Joins and dates what has arrived. Logs of other firmware, from before a reflash, are left out. */
  async function reconcileLogs(): Promise<SensorLog[]> {
    await registry.finishJobs([sensorId]);
    const allLogs = await database.runRead((sql) => readLogs(sql, sensorId));
    const { numbering } = connection.history.traits;
    return allLogs.filter(({ traits }) => traits.numbering === numbering);
  }

  let logs = await reconcileLogs();
  const initialCount = countLogRecords(logs);
  const lastSegmentId =
    max(
      logs.flatMap((log) => log.segments),
      ({ id }) => id,
    ) ?? 0;
  let current: SensorLog | undefined;
  while (!current || !isLogComplete(current)) {
    assertNotAborted(signal);
    assertProgress(current ? countLogRecords([current]) : 0);
    try {
      await transfer.runRequest(selectRequestBase(logs, current));
    } finally {
      logs = await reconcileLogs();
      progress.finishRequest(countLogRecords(logs) - initialCount);
    }
    current = logs.find(({ readings }) =>
      readings.some(({ id }) => id === transfer.readingIds.at(-1)),
    );
  }

  const completeLog = current;
  return registry.updateHistory(sensorId, async (sql) => {
    const outcome = await readOutcome(
      sql,
      sensorId,
      completeLog,
      lastSegmentId,
    );
    await markSegmentsReported(sql, sensorId);
    await addToDownloadTotal(sql, outcome.addedCount);
    await updateSensorProfile(sql, sensorId, {
      // What the sensor logged during the transfer is left for the next download.
      lastDownloadAt: getLatestReading(completeLog).phoneTime,
      unfinishedJob: null,
    });
    return outcome;
  });
}

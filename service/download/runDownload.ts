import { readHistoryInfo } from "@/service/database/historyInfo.queries";
import {
  readSensorColumn,
  writeSensorColumn,
} from "@/service/database/sensor.queries";
import { updateSensorProfile } from "@/service/database/sensorProfile.queries";
import {
  combineInsertResults,
  EMPTY_INSERT_RESULT,
} from "@/service/history/insertRecords";
import { findGaps } from "@/service/statistics/gaps";
import type { StorageContext } from "@/service/storageContext";
import type { SensorConnection } from "@/types/bluetooth/link.types";
import type {
  DownloadOutcome,
  InsertResult,
} from "@/types/history/download.types";
import type { TimeSpan } from "@/types/history/record.types";
import type {
  SqlConnection,
  SqlOperation,
} from "@/types/platform/database.types";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { BatchingSink, type TransferProgress } from "./BatchingSink";
import { ClockMonitor } from "./ClockMonitor";
import { commitPendingRecords, storeReceivedRecords } from "./storeRecords";

interface DownloadRequest {
  sensorId: number;
  connection: Pick<SensorConnection, "clock" | "history" | "driver">;
  signal: AbortSignal;
  onProgress(progress: TransferProgress): void;
}

async function countNewGaps(
  sql: SqlConnection,
  sensorId: number,
  addedSpan: TimeSpan | null,
): Promise<number> {
  if (!addedSpan) return 0;
  // Starting one second early includes a gap between the previous download and this one.
  const gaps = await findGaps(sql, await readHistoryInfo(sql, sensorId), {
    from: addedSpan.from - 1,
    to: addedSpan.to,
  });
  return gaps.length;
}

/** Runs one "Download all" for any family: read the clock, transfer, date the records, set the clock. */
export async function runDownload(
  { database, registry }: StorageContext,
  { sensorId, connection, signal, onProgress }: DownloadRequest,
): Promise<DownloadOutcome> {
  const { sendsNewestFirst, hasTimestampJitter } = connection.driver;
  const clock = new ClockMonitor(registry, sensorId, connection.clock);
  let total = EMPTY_INSERT_RESULT;

  async function runInsert(
    operation: SqlOperation<InsertResult>,
  ): Promise<void> {
    const result = await registry.updateHistory(sensorId, operation);
    total = combineInsertResults(result, total);
  }

  const commitPending = () =>
    runInsert((sql) => commitPendingRecords(sql, sensorId, sendsNewestFirst));

  async function transferRecords(
    reportProgress: DownloadRequest["onProgress"],
  ): Promise<void> {
    const requiresDating = clock.hasObservedShift();
    const sink = new BatchingSink({
      onProgress: reportProgress,
      storeBatch: (records, checkpoint) =>
        runInsert(async (sql) => {
          if (checkpoint !== undefined)
            await writeSensorColumn(sql, sensorId, "checkpoint", checkpoint);
          return storeReceivedRecords(sql, records, {
            sensorId,
            requiresDating,
            sendsNewestFirst,
            hasTimestampJitter,
          });
        }),
    });
    const checkpoint = await database.runRead((sql) =>
      readSensorColumn(sql, sensorId, "checkpoint"),
    );
    try {
      await connection.history.transferRecords({ checkpoint, sink, signal });
    } finally {
      await sink.flushRecords();
      sink.reportProgress();
      // Newest-first records are adjacent to the clock reading, so even a partial transfer can be dated.
      if (requiresDating && sendsNewestFirst) await commitPending();
    }
    if (!requiresDating || sendsNewestFirst) return;
    // A long transfer can end with records that were logged after the first clock reading.
    await clock.observeClock();
    await commitPending();
  }

  /** Fetches any record that was logged under the old clock setting since the transfer ended. */
  const transferLateRecords = () => transferRecords(() => undefined);

  await registry.finishJobs([sensorId]);
  // Left over when the app was killed during a transfer.
  if (sendsNewestFirst) await commitPending();
  const clockOffsetSeconds = await clock.observeClock();
  await transferRecords(onProgress);
  // Every record is stored at this point, so a failure to set the clock does not fail the job.
  const clockStatus = await clock
    .correctClock(clockOffsetSeconds, transferLateRecords)
    .catch(() => "notSet" as const);

  const gapCount = await registry.updateHistory(sensorId, async (sql) => {
    if (clockStatus !== "notSet")
      await writeSensorColumn(
        sql,
        sensorId,
        "clock_observations",
        clock.observations.slice(-1),
      );
    await updateSensorProfile(sql, sensorId, {
      lastDownloadAt: getCurrentTime(),
      unfinishedJob: null,
    });
    return countNewGaps(sql, sensorId, total.span);
  });
  return { ...total, gapCount, clockOffsetSeconds, clockStatus };
}

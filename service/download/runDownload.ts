import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import {
  readHistoryInfo,
  readSensorColumn,
  updateSensorProfile,
  writeSensorColumn,
} from "@/service/database/sensor.queries";
import { findFamily } from "@/service/families/familyRegistry";
import { setHistoryKind } from "@/service/history/importHistory";
import {
  combineInsertResults,
  EMPTY_INSERT_RESULT,
} from "@/service/history/insertRecords";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import { findGaps } from "@/service/statistics/gaps";
import type { SensorConnection } from "@/types/bluetooth/link.types";
import type {
  ClockObservation,
  DownloadOutcome,
  InsertResult,
} from "@/types/history/download.types";
import type { SqlOperation } from "@/types/platform/database.types";
import type { SensorClock } from "@/types/sensor/family.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { BatchingSink, type TransferProgress } from "./BatchingSink";
import { storeClockObservation } from "./storeClockObservation";
import { commitPendingRecords, storeReceivedRecords } from "./storeRecords";

interface DownloadRequest {
  sensorId: number;
  connection: Pick<SensorConnection, "clock" | "history">;
  signal: AbortSignal;
  onProgress(progress: TransferProgress): void;
}

/** Runs one "Download all" for any family: read the clock, transfer, date the records, set the clock. */
export async function runDownload(
  registry: SensorRegistry,
  { sensorId, connection, signal, onProgress }: DownloadRequest,
): Promise<DownloadOutcome> {
  const { clock, history } = connection;
  const { sendsNewestFirst, hasTimestampJitter } =
    findFamily(registry.getSensor(sensorId).familyId)?.driver ?? {};
  const runTransaction = <Result>(operation: SqlOperation<Result>) =>
    registry.updateHistory(sensorId, operation);
  let total = EMPTY_INSERT_RESULT;
  let observations: ClockObservation[] = [];

  async function runInsert(
    operation: SqlOperation<InsertResult>,
  ): Promise<void> {
    total = combineInsertResults(await runTransaction(operation), total);
  }

  const commitPending = () =>
    runInsert((sql) => commitPendingRecords(sql, sensorId, sendsNewestFirst));

  const observeClock = async (sensorClock: SensorClock) =>
    storeObservation(await sensorClock.readTime());

  /** Resolves to phone time minus sensor time. */
  async function storeObservation(sensorTime: UnixSeconds): Promise<number> {
    observations = await storeClockObservation(registry, sensorId, sensorTime);
    return observations[observations.length - 1].offsetSeconds;
  }

  async function transferRecords(
    reportProgress: DownloadRequest["onProgress"],
  ): Promise<void> {
    const requiresDating = observations.some(
      ({ clockShift }) => clockShift !== 0,
    );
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
    const checkpoint = await runTransaction((sql) =>
      readSensorColumn(sql, sensorId, "checkpoint"),
    );
    try {
      await history.transferRecords({ checkpoint, sink, signal });
    } finally {
      await sink.flushRecords();
      sink.reportProgress();
      // Newest-first records are adjacent to the clock reading, so even a partial transfer can be dated.
      if (requiresDating && sendsNewestFirst) await commitPending();
    }
    if (!requiresDating || sendsNewestFirst || !clock) return;
    // A long transfer can end with records that were logged after the first clock reading.
    await observeClock(clock);
    await commitPending();
  }

  async function correctClock(sensorClock: SensorClock): Promise<void> {
    await observeClock(sensorClock);
    // Stored in advance, because the write can succeed without being confirmed.
    await storeObservation(getCurrentTime());
    await sensorClock.writeTime(getCurrentTime());
    await observeClock(sensorClock);
    // Fetches any record that was logged under the old setting since the transfer ended.
    await transferRecords(() => undefined);
  }

  async function finishClock(
    offsetSeconds: number | null,
  ): Promise<DownloadOutcome["clockStatus"]> {
    if (
      !clock ||
      offsetSeconds === null ||
      Math.abs(offsetSeconds) <= CLOCK_TOLERANCE_SECONDS
    )
      return "accurate";
    if (clock.isLocalTime?.(offsetSeconds)) return "localTime";
    await correctClock(clock);
    return observations.at(-1)?.clockShift === 0 ? "set" : "notSet";
  }

  await runTransaction((sql) => setHistoryKind(sql, sensorId, false));
  // Left over when the app was killed during a transfer.
  if (sendsNewestFirst) await commitPending();
  const clockOffsetSeconds = clock ? await observeClock(clock) : null;
  await transferRecords(onProgress);

  // Every record is stored at this point, so a failure to set the clock does not fail the job.
  const clockStatus = await finishClock(clockOffsetSeconds).catch(
    () => "notSet" as const,
  );
  const gaps = await runTransaction(async (sql) => {
    if (clockStatus !== "notSet")
      await writeSensorColumn(
        sql,
        sensorId,
        "clock_observations",
        observations.slice(-1),
      );
    await updateSensorProfile(sql, sensorId, {
      lastDownloadAt: getCurrentTime(),
      unfinishedJob: null,
    });
    // Starting one second early includes a gap between the previous download and this one.
    return total.span
      ? findGaps(sql, await readHistoryInfo(sql, sensorId), {
          from: total.span.from - 1,
          to: total.span.to,
        })
      : [];
  });
  return { ...total, gapCount: gaps.length, clockOffsetSeconds, clockStatus };
}

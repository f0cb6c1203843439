import { greatest } from "d3-array";
import { readLogs } from "@/service/database/logs/log.queries";
import { readSensorRows } from "@/service/database/sensors/sensor.queries";
import { updateSensorProfile } from "@/service/database/sensors/sensorProfile.queries";
import { NEW_JOB } from "@/service/download/newJob";
import { getLatestReading, isLogComplete } from "@/service/log/receivedRanges";
import type { DownloadJob } from "@/types/history/download.types";
import type { SqlConnection } from "@/types/platform/database.types";

/** A backup does not say why a download ended. */
const RESTORED_JOB: DownloadJob = { ...NEW_JOB, state: "cancelled" };

/** Either phone's unfinished download stays unfinished, unless the merged log is complete. */
export async function mergeDownloadState(
  sql: SqlConnection,
  sensorId: number,
  isUnfinishedInBackup: boolean,
): Promise<void> {
  const [{ unfinishedJob }] = await readSensorRows(sql, [sensorId]);
  if (!unfinishedJob && !isUnfinishedInBackup) return;
  const latestLog = greatest(
    await readLogs(sql, sensorId),
    (log) => getLatestReading(log).sequence,
  );
  const isComplete = latestLog !== undefined && isLogComplete(latestLog);
  await updateSensorProfile(sql, sensorId, {
    unfinishedJob: isComplete ? null : (unfinishedJob ?? RESTORED_JOB),
  });
}

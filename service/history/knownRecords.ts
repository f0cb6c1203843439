import { readClockCorrections } from "@/service/database/clockCorrection.queries";
import { readExcludedRecordsAt } from "@/service/database/excludedRecord.queries";
import { readRecordsAt } from "@/service/database/record.queries";
import { readHistoryInfo } from "@/service/database/historyInfo.queries";
import type { HistoryRecord } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { getRecordKey } from "@/utils/sensor/recordKey";
import { containsTime } from "@/utils/time/timeSpan";

/** Returns the key that a dated record had when the sensor sent it. */
export function getOriginalKey({
  timestamp,
  clockShift,
  temperature,
  humidity,
}: HistoryRecord): string {
  return getRecordKey({
    timestamp: timestamp - clockShift,
    temperature,
    humidity,
  });
}

/** Finds stored records by their timestamp in the sensor's clock, whichever shift they were given. */
export async function findKnownRecords(
  sql: SqlConnection,
  sensorId: number,
  sensorTimes: UnixSeconds[],
) {
  const history = await readHistoryInfo(sql, sensorId);
  const candidateTimes = sensorTimes.filter((time) =>
    containsTime(history.span, time),
  );
  for (const correction of await readClockCorrections(sql, sensorId)) {
    for (const sensorTime of sensorTimes) {
      const time = sensorTime + correction.clockShift;
      if (containsTime(correction, time)) candidateTimes.push(time);
    }
  }
  return {
    dated: await readRecordsAt(sql, sensorId, candidateTimes),
    excluded:
      history.excludedCount > 0
        ? await readExcludedRecordsAt(sql, sensorId, sensorTimes)
        : [],
  };
}

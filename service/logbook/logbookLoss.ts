import { ALL_TIME } from "@/constants/time";
import { readSetting, writeSetting } from "@/service/database/setting.queries";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { containsTime, getCurrentTime } from "@/utils/time/timeSpan";

/** Reads the span whose entries may have been lost to damage. It ends at the recovery. */
export function readLogbookLoss(sql: SqlConnection) {
  return readSetting(sql, "logbookLoss");
}

/** Nothing is known about a lost entry, so it may concern any place and any earlier time. */
export function recordLogbookLoss(sql: SqlConnection): Promise<void> {
  return writeSetting(sql, "logbookLoss", {
    from: ALL_TIME.from,
    to: getCurrentTime() - 1,
  });
}

/** A restored backup from before the recovery brings back the entries up to its own time. */
export async function narrowLogbookLoss(
  sql: SqlConnection,
  backupCreatedAt: UnixSeconds,
): Promise<void> {
  const loss = await readLogbookLoss(sql);
  if (loss && containsTime(loss, backupCreatedAt))
    await writeSetting(sql, "logbookLoss", {
      from: backupCreatedAt + 1,
      to: loss.to,
    });
}

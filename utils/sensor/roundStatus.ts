import { DAY_SECONDS } from "@/constants/time";
import type { VisitResult } from "@/types/round/round.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { isBatteryLow } from "./battery";

/** One day more than a weekly round. */
const OVERDUE_SECONDS = 8 * DAY_SECONDS;

export function hasStoredRecords({ history }: StoredSensor): boolean {
  return history.recordCount + history.excludedCount > 0;
}

export function isRoundMember(sensor: StoredSensor): boolean {
  return sensor.isRoundMember ?? hasStoredRecords(sensor);
}

export function isAwaitingVisit(result: VisitResult | undefined): boolean {
  return !result || result.status === "retrying";
}

/** Returns the time of the last download, or of the last spot reading. */
export function getLastCollectionTime({
  lastDownloadAt,
  history,
}: StoredSensor): UnixSeconds | null {
  return history.isSpotData ? (history.span?.to ?? null) : lastDownloadAt;
}

export function isOverdue(sensor: StoredSensor, now: UnixSeconds): boolean {
  const collectedAt = getLastCollectionTime(sensor);
  return collectedAt !== null && now - collectedAt > OVERDUE_SECONDS;
}

/** Returns a sort rank: lower means that the sensor needs attention sooner. */
export function getAttentionRank(
  sensor: StoredSensor,
  isOutstanding: boolean,
  now: UnixSeconds,
): number {
  const conditions = [
    isOutstanding,
    sensor.history.unnotedExcursionCount > 0,
    isOverdue(sensor, now),
    sensor.unfinishedJob !== null,
    isBatteryLow(sensor),
    true,
  ];
  return conditions.indexOf(true);
}

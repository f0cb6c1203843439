import { DAY_SECONDS } from "@/constants/time";
import type {
  RoundEntry,
  RoundState,
  VisitResult,
  VisitStatus,
} from "@/types/round/round.types";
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

export function getVisitStatus(
  sensor: StoredSensor,
  round: RoundState | null,
): VisitStatus | null {
  if (!round) return null;
  if (round.activeSensorId === sensor.id) return "active";
  // A download from Details counts too.
  if ((sensor.lastDownloadAt ?? 0) > round.startedAt) return "done";
  const status = round.results[sensor.id]?.status;
  if (round.status === "running") return status ?? "waiting";
  if (status) return status === "retrying" ? "failed" : status;
  return round.undiscoveredSensorIds.includes(sensor.id)
    ? "undiscovered"
    : "waiting";
}

/** Returns a sort rank: lower means that the sensor needs attention sooner. */
export function getAttentionRank(entry: RoundEntry): number {
  const { sensor, status } = entry;
  const conditions = [
    status === "active",
    status !== null && status !== "done" && status !== "waiting",
    (entry.place?.unnotedExcursionCount ?? 0) > 0,
    entry.isOverdue,
    sensor.unfinishedJob !== null,
    isBatteryLow(sensor),
    status === "waiting",
    true,
  ];
  return conditions.indexOf(true);
}

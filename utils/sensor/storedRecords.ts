import type { StoredSensor } from "@/types/sensor/sensor.types";

export function hasStoredRecords({ history }: StoredSensor): boolean {
  return history.recordCount + history.excludedCount > 0;
}

export function isRoundMember(sensor: StoredSensor): boolean {
  return sensor.isRoundMember ?? hasStoredRecords(sensor);
}

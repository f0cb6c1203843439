import { readMeasurements } from "@/service/database/records/record.queries";
import type { RecordWindow, TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { CONTEXT_RECORD_COUNT } from "./readingDurations";

export function readRecordWindow(
  sql: SqlConnection,
  sensorId: number,
  span: TimeSpan,
): Promise<RecordWindow> {
  return readMeasurements(sql, sensorId, span, CONTEXT_RECORD_COUNT);
}

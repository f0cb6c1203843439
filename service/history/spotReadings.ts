import { readSpotHistoryInfo } from "@/service/database/records/historyInfo.queries";
import { readRecordsAt } from "@/service/database/records/record.queries";
import { insertSensor } from "@/service/database/sensors/sensor.queries";
import type { HistoryRecord } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { writeRecords } from "./writeRecords";

const VALUE_FIELDS = ["temperature", "humidity", "batteryPercent"] as const;

/** Two phones can keep different adverts of one second. Both then choose the same one. */
function takesPrecedence(record: HistoryRecord, stored: HistoryRecord) {
  const field = VALUE_FIELDS.find((name) => record[name] !== stored[name]);
  return (
    field !== undefined &&
    (record[field] ?? -Infinity) > (stored[field] ?? -Infinity)
  );
}

/** Adds readings, in ascending order, to a device's spot history. Resolves to the number added. */
export async function addSpotReadings(
  sql: SqlConnection,
  sensorId: number,
  records: HistoryRecord[],
): Promise<number> {
  const historyId =
    (await readSpotHistoryInfo(sql, sensorId))?.sensorId ??
    (await insertSensor(sql, "spot", sensorId));
  const storedRecords = await readRecordsAt(
    sql,
    historyId,
    records.map((record) => record.timestamp),
  );
  const storedByTime = new Map(
    storedRecords.map((record) => [record.timestamp, record]),
  );
  const newRecords = records.filter((record) => {
    const stored = storedByTime.get(record.timestamp);
    return !stored || takesPrecedence(record, stored);
  });
  return writeRecords(sql, historyId, newRecords);
}

import type {
  HistoryRecord,
  RecordColumns,
} from "@/types/history/record.types";

export function convertColumnsToRecords(
  columns: RecordColumns,
): HistoryRecord[] {
  return columns.timestamps.map((timestamp, index) => ({
    timestamp,
    temperature: columns.temperatures[index],
    humidity: columns.humidities[index],
    batteryPercent: columns.batteryPercents[index],
    clockShift: columns.clockShifts[index],
  }));
}

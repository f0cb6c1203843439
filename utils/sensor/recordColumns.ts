import type {
  HistoryRecord,
  MeasurementColumns,
  RecordColumns,
} from "@/types/history/record.types";

export function convertColumnsToRecords(
  columns: RecordColumns,
): HistoryRecord[] {
  return columns.timestamps.map((timestamp, index) => {
    const record = {
      timestamp,
      temperature: columns.temperatures[index],
      humidity: columns.humidities[index],
      batteryPercent: columns.batteryPercents[index],
      clockShift: columns.clockShifts[index],
    };
    const high = columns.highs?.[index];
    return high ? { ...record, high } : record;
  });
}

/** Returns a copy of `columns` with `records` inserted at `index`. */
export function spliceRecords(
  { timestamps, temperatures, humidities, highs }: MeasurementColumns,
  index: number,
  records: HistoryRecord[],
): MeasurementColumns {
  const spliceColumn = <Value>(
    column: Value[],
    getValue: (record: HistoryRecord) => Value,
  ) =>
    column.slice(0, index).concat(records.map(getValue), column.slice(index));
  const hasRanges = highs !== undefined || records.some(({ high }) => high);
  return {
    timestamps: spliceColumn(timestamps, (record) => record.timestamp),
    temperatures: spliceColumn(temperatures, (record) => record.temperature),
    humidities: spliceColumn(humidities, (record) => record.humidity),
    ...(hasRanges && {
      highs: spliceColumn(
        highs ?? timestamps.map(() => null),
        (record) => record.high ?? null,
      ),
    }),
  };
}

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

export function convertRecordsToColumns(
  records: HistoryRecord[],
): RecordColumns {
  return {
    timestamps: records.map((record) => record.timestamp),
    temperatures: records.map((record) => record.temperature),
    humidities: records.map((record) => record.humidity),
    batteryPercents: records.map((record) => record.batteryPercent),
    clockShifts: records.map((record) => record.clockShift),
    ...(records.some((record) => record.high) && {
      highs: records.map((record) => record.high ?? null),
    }),
  };
}

export function sliceColumns(
  columns: RecordColumns,
  start: number,
  end?: number,
): RecordColumns {
  return {
    timestamps: columns.timestamps.slice(start, end),
    temperatures: columns.temperatures.slice(start, end),
    humidities: columns.humidities.slice(start, end),
    batteryPercents: columns.batteryPercents.slice(start, end),
    clockShifts: columns.clockShifts.slice(start, end),
    highs: columns.highs?.slice(start, end),
  };
}

/** Returns a copy of `columns` with `added` inserted at `index`. */
export function spliceColumns(
  columns: MeasurementColumns,
  index: number,
  added: MeasurementColumns,
): MeasurementColumns {
  const spliceColumn = <Value>(column: Value[], addedValues: Value[]) =>
    column.slice(0, index).concat(addedValues, column.slice(index));
  const listHighs = ({ timestamps, highs }: MeasurementColumns) =>
    highs ?? timestamps.map(() => null);
  return {
    timestamps: spliceColumn(columns.timestamps, added.timestamps),
    temperatures: spliceColumn(columns.temperatures, added.temperatures),
    humidities: spliceColumn(columns.humidities, added.humidities),
    ...((columns.highs || added.highs) && {
      highs: spliceColumn(listHighs(columns), listHighs(added)),
    }),
  };
}

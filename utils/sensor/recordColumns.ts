import type {
  HistoryRecord,
  MeasurementColumns,
  RecordColumns,
  SensorRecord,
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

/** Returns the columns that dated and undated records have in common. */
export function collectValueColumns(
  records: Omit<SensorRecord, "timestamp">[],
) {
  return {
    temperatures: records.map((record) => record.temperature),
    humidities: records.map((record) => record.humidity),
    batteryPercents: records.map((record) => record.batteryPercent),
    ...(records.some((record) => record.high) && {
      highs: records.map((record) => record.high ?? null),
    }),
  };
}

export function convertRecordsToColumns(
  records: HistoryRecord[],
): RecordColumns {
  return {
    timestamps: records.map((record) => record.timestamp),
    ...collectValueColumns(records),
    clockShifts: records.map((record) => record.clockShift),
  };
}

export function sliceColumns<Columns extends object>(
  columns: Columns,
  start: number,
  end?: number,
): Columns {
  return Object.fromEntries(
    Object.entries(columns).map(([name, values]) => [
      name,
      values.slice(start, end),
    ]),
  ) as Columns;
}

/** Joins at least one part. A column that a part lacks is null for its records. */
export function concatColumns<Columns extends MeasurementColumns>(
  parts: Columns[],
): Columns {
  const joined = Object.assign({}, ...parts);
  for (const name of Object.keys(joined) as (keyof Columns)[])
    joined[name] = ([] as unknown[]).concat(
      ...parts.map((part) => part[name] ?? part.timestamps.map(() => null)),
    );
  return joined;
}

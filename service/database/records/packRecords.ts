// SQLite parses a JSON array once for each column taken from it, which doubles the cost of an insert.
// So each record travels as one integer, in which a field has only the bits that its range in the batch needs.
import { cumsum } from "d3-array";
import type { RecordColumns } from "@/types/history/record.types";
import type { SqlValue } from "@/types/platform/database.types";

const SAFE_INTEGER_BIT_COUNT = 53;

/** A value is encoded as its difference from `base`, and null as 0. */
interface Field {
  values: (number | null)[];
  base: number;
  bitCount: number;
}

/** Returns SQL that decodes a field. Its bit offset, mask and base are three consecutive parameters. */
function selectField(index: number, isNullable = true): string {
  const [offset, mask, base] = [4, 5, 6].map((first) => first + 3 * index);
  const code = `(value >> ?${offset} & ?${mask})`;
  return `?${base} + ${isNullable ? `nullif(${code}, 0)` : code}`;
}

// OFFSET keeps SQLite from flattening the subquery, which would parse `value` again for every field.
export const INSERT_PACKED_RECORDS = `
  INSERT INTO record (sensor_id, timestamp, temperature, humidity, battery_percent, clock_shift)
  SELECT ?1, key * ?3 + ${selectField(0, false)}, ${selectField(1)}, ${selectField(2)}, ${selectField(3)}, ${selectField(4, false)}
  FROM (SELECT key, value FROM json_each(?2) LIMIT -1 OFFSET 0)`;

function measureField(values: Field["values"]): Field {
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value === null) continue;
    if (!Number.isInteger(value))
      throw new RangeError(`value=${value} is not an integer`);
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return min > max
    ? { values, base: 0, bitCount: 0 }
    : { values, base: min - 1, bitCount: (max - min + 1).toString(2).length };
}

/** Returns the parameters of `INSERT_PACKED_RECORDS`, or null when the records vary too much to share a statement. */
export function packRecords(
  sensorId: number,
  columns: RecordColumns,
): SqlValue[] | null {
  const { timestamps } = columns;
  const stepSeconds = Math.round(
    (timestamps[timestamps.length - 1] - timestamps[0]) /
      Math.max(1, timestamps.length - 1),
  );
  const fields = [
    timestamps.map((timestamp, index) => timestamp - index * stepSeconds),
    columns.temperatures,
    columns.humidities,
    columns.batteryPercents,
    columns.clockShifts,
  ].map(measureField);
  const offsets = [0, ...cumsum(fields, (field) => field.bitCount)];
  if (offsets[fields.length] > SAFE_INTEGER_BIT_COUNT) return null;

  const codes = timestamps.map(() => 0);
  fields.forEach(({ values, base }, fieldIndex) => {
    const scale = 2 ** offsets[fieldIndex];
    for (let index = 0; index < values.length; index++)
      codes[index] += ((values[index] ?? base) - base) * scale;
  });
  return [
    sensorId,
    JSON.stringify(codes),
    stepSeconds,
    ...fields.flatMap(({ base, bitCount }, fieldIndex) => [
      offsets[fieldIndex],
      2 ** bitCount - 1,
      base,
    ]),
  ];
}
